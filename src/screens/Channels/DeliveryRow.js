import { Badge } from '../../components/ui/Badge.js';
import { ListRow } from '../../components/ui/ListRow.js';
import {
  formatDeliverySubtitle,
  getDeliveryBadge,
} from '../../domain/channels/deliveryLog.js';
import { useNowMs } from '../../hooks/data/useNowMs.js';

export function DeliveryRow({ delivery, onPress }) {
  const subtitle = formatDeliverySubtitle(delivery, useNowMs());
  const badge = getDeliveryBadge(delivery);

  return (
    <ListRow
      title={delivery.channelName}
      subtitle={subtitle}
      badge={<Badge {...badge} />}
      accessibilityLabel={`${badge.label}: ${delivery.channelName}, ${subtitle}`}
      onPress={onPress}
    />
  );
}
