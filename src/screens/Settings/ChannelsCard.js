import { ProBadge } from '../../components/ui/Badge.js';
import { ListCard } from '../../components/ui/Card.js';
import { ListRow } from '../../components/ui/ListRow.js';
import { useEntitlements } from '../../hooks/data/useEntitlements.js';
import { useProNavigation } from '../../hooks/ui/useProNavigation.js';

export function ChannelsCard() {
  const { proOwned } = useEntitlements();
  const openProScreen = useProNavigation();

  return (
    <ListCard>
      <ListRow
        icon="webhook"
        title="Email and webhooks"
        trailing={!proOwned && <ProBadge isLocked />}
        hasChevron={proOwned}
        accessibilityLabel={
          proOwned ? 'Email and webhooks' : 'Email and webhooks, needs PRO'
        }
        onPress={() => openProScreen('Channels')}
      />
    </ListCard>
  );
}
