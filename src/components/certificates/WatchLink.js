import { useAddEndpoint } from '../../hooks/actions/useAddEndpoint.js';
import { useAsyncAction } from '../../hooks/actions/useAsyncAction.js';
import { useSyncStatus } from '../../hooks/data/useSyncStatus.js';
import { TextLink } from '../ui/TextLink.js';
import { formatShortEndpoint } from '@certleaf/domain';

/** Adds endpoint with one tap. */
export function WatchLink({ endpoint, tags = [] }) {
  const { isOnline } = useSyncStatus();
  const { runAction, isRunning } = useAsyncAction(useAddEndpoint());
  return (
    <TextLink
      label={isRunning ? 'Checking…' : 'Watch'}
      accessibilityLabel={`Watch ${formatShortEndpoint(endpoint)}`}
      disabled={isRunning || !isOnline}
      onPress={() => runAction({ ...endpoint, tags })}
    />
  );
}
