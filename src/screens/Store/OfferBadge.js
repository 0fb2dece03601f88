import { Badge } from '../../components/ui/Badge.js';

const PENDING_BADGE = {
  label: 'Pending',
  tone: 'warning',
  icon: 'clock-outline',
};
const BADGE_BY_STATE = {
  owned: { label: 'Owned', tone: 'ok', icon: 'check' },
  paid: { label: 'Paid', tone: 'warning' },
  pending: PENDING_BADGE,
  requested: PENDING_BADGE,
  available: { label: 'One-time', tone: 'pro' },
  unavailable: { label: 'Unavailable', tone: 'neutral' },
};

export function OfferBadge({ offer }) {
  return <Badge {...BADGE_BY_STATE[offer.state]} />;
}
