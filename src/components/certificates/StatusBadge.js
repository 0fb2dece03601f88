import { STATUS_APPEARANCES } from '../../domain/certificates/certificateText.js';
import { Badge } from '../ui/Badge.js';

export function StatusBadge({
  certificateView: { status, paused },
  isCompact,
}) {
  const { label, tone } = STATUS_APPEARANCES[status];
  return (
    <Badge
      label={label}
      tone={paused ? 'neutral' : tone}
      isCompact={isCompact}
    />
  );
}
