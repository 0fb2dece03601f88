import { Badge } from '../../components/Badge.js';
import { ListRow } from '../../components/ListRow.js';
import {
  formatDeliverySubtitle,
  getDeliveryBadge,
} from '../../domain/channels/deliveryLog.js';
import { useNowMs } from '../../hooks/useNowMs.js';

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
