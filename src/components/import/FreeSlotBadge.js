import { formatCount } from '@certleaf/domain';

import { Badge } from '../ui/Badge.js';
import { useEntitlements } from '../../hooks/data/useEntitlements.js';

export function FreeSlotBadge() {
  const { freeSlotCount } = useEntitlements();
  return (
    <Badge
      label={`${formatCount(freeSlotCount, 'slot')} free`}
      tone={freeSlotCount === 0 ? 'warning' : 'neutral'}
    />
  );
}
