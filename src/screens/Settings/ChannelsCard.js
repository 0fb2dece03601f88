import { useIsFocused } from '@react-navigation/native';

import { Badge, ProBadge } from '../../components/ui/Badge.js';
import { ListCard } from '../../components/ui/Card.js';
import { ListRow } from '../../components/ui/ListRow.js';
import { isChannelFailing } from '../../domain/channels/channelText.js';
import { useEntitlements } from '../../hooks/data/useEntitlements.js';
import { useChannelsQuery } from '../../hooks/data/useQueries.js';
import { useIsForeground } from '../../hooks/ui/useIsForeground.js';
import { useProNavigation } from '../../hooks/ui/useProNavigation.js';

const TITLE = 'Email and webhooks';

export function ChannelsCard() {
  const { proOwned } = useEntitlements();
  const openProScreen = useProNavigation();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const { data } = useChannelsQuery({
    isEnabled: proOwned && isFocused && isForeground,
  });
  const failingCount = data?.channels.filter(isChannelFailing).length ?? 0;
  const failingLabel =
    proOwned && failingCount > 0 && `${failingCount} failing`;
  const status = proOwned ? failingLabel : 'needs PRO';

  return (
    <ListCard>
      <ListRow
        icon="webhook"
        title={TITLE}
        badge={failingLabel && <Badge label={failingLabel} tone="danger" />}
        trailing={!proOwned && <ProBadge isLocked />}
        hasChevron={proOwned}
        accessibilityLabel={status ? `${TITLE}, ${status}` : TITLE}
        onPress={() => openProScreen('Channels')}
      />
    </ListCard>
  );
}
