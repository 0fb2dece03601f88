import { Badge } from '../../components/ui/Badge.js';

const BADGE_BY_STATE = {
  owned: { label: 'Owned', tone: 'ok', icon: 'check' },
  paid: { label: 'Paid', tone: 'warning' },
  pending: { label: 'Pending', tone: 'warning', icon: 'clock-outline' },
  available: { label: 'One-time', tone: 'pro' },
  unavailable: { label: 'Unavailable', tone: 'neutral' },
};

export function OfferBadge({ offer }) {
  return <Badge {...BADGE_BY_STATE[offer.state]} />;
}
