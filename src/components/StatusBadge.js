import { STATUS_APPEARANCES } from '../domain/certificateText.js';
import { Badge } from './Badge.js';

export function StatusBadge({ certificate: { status, paused } }) {
  const { label, tone } = STATUS_APPEARANCES[status];
  return <Badge label={label} tone={paused ? 'neutral' : tone} />;
}
