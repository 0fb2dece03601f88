import { HIGH_RISK_DAYS, MEDIUM_RISK_DAYS } from '@certleaf/domain';

import { RISK_APPEARANCES } from './certificateText.js';

/** label is for an axis, and title for a filter. */
const EXPIRY_BUCKETS = [
  { label: 'Past', title: 'Past expiry', maxDaysLeft: -1 },
  { label: '0–7', title: '0–7 days left', maxDaysLeft: HIGH_RISK_DAYS },
  { label: '8–30', title: '8–30 days left', maxDaysLeft: MEDIUM_RISK_DAYS },
  { label: '31–60', title: '31–60 days left', maxDaysLeft: 60 },
  { label: '61–90', title: '61–90 days left', maxDaysLeft: 90 },
  { label: '90+', title: 'Over 90 days left', maxDaysLeft: Infinity },
];

/** Returns an item of EXPIRY_BUCKETS, or null while the expiry is unknown. */
export function getExpiryBucket({ daysLeft }) {
  return daysLeft === null
    ? null
    : EXPIRY_BUCKETS.find(({ maxDaysLeft }) => daysLeft <= maxDaysLeft);
}

/** Returns the tone of the risk, as far as the days left explain it. */
function getExpiryTone({ daysLeft, paused, risk }) {
  if (paused) {
    return 'neutral';
  }
  if (daysLeft <= HIGH_RISK_DAYS) {
    return RISK_APPEARANCES[risk].tone;
  }
  return daysLeft <= MEDIUM_RISK_DAYS && risk !== 'low' ? 'warning' : 'ok';
}

/** Returns {label, count, countsByTone} for each of EXPIRY_BUCKETS. */
export function getDistribution(certificateViews) {
  const distribution = EXPIRY_BUCKETS.map(({ label }) => ({
    label,
    count: 0,
    countsByTone: { danger: 0, warning: 0, ok: 0, neutral: 0 },
  }));
  for (const certificateView of certificateViews) {
    const bucket = getExpiryBucket(certificateView);
    if (bucket !== null) {
      const bar = distribution[EXPIRY_BUCKETS.indexOf(bucket)];
      bar.count += 1;
      bar.countsByTone[getExpiryTone(certificateView)] += 1;
    }
  }
  return distribution;
}
