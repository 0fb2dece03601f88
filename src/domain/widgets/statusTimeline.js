import { DAY_MS, getCertificateState, getDaysLeft } from '@certleaf/domain';

import { STATUS_APPEARANCES } from '../certificates/certificateText.js';

/** Returns the first time after timeMs at which days left decreases. */
export function getNextDecrementTime({ expiresAt }, timeMs) {
  return expiresAt - getDaysLeft(expiresAt, timeMs) * DAY_MS + 1;
}

function getStatusTone(certificate, settings, timeMs) {
  const { status } = getCertificateState(certificate, settings, timeMs);
  return STATUS_APPEARANCES[status].tone;
}

/** Returns {startsAt, previousTone, tone} for each change in the period. */
function listToneChanges(certificate, settings, { startsAt, endsAt }) {
  const finalTone = getStatusTone(certificate, settings, endsAt);
  const changes = [];
  let previousTone = getStatusTone(certificate, settings, startsAt);
  let timeMs = startsAt;
  while (previousTone !== finalTone) {
    timeMs = getNextDecrementTime(certificate, timeMs);
    const tone = getStatusTone(certificate, settings, timeMs);
    if (tone !== previousTone) {
      changes.push({ startsAt: timeMs, previousTone, tone });
    }
    previousTone = tone;
  }
  return changes;
}

/**
 * Returns {startsAt, countsByTone} for the start of period, and for each later
 * time in it at which a certificate's status changes by its dates alone.
 */
export function getStatusTimeline(certificates, settings, period) {
  const { startsAt } = period;
  const counts = { ok: 0, warning: 0, danger: 0, neutral: 0 };
  for (const certificate of certificates) {
    counts[getStatusTone(certificate, settings, startsAt)] += 1;
  }
  const changes = certificates
    .flatMap(certificate => listToneChanges(certificate, settings, period))
    .sort((first, second) => first.startsAt - second.startsAt);

  const timeline = [{ startsAt, countsByTone: { ...counts } }];
  for (const change of changes) {
    counts[change.previousTone] -= 1;
    counts[change.tone] += 1;
    timeline.push({ startsAt: change.startsAt, countsByTone: { ...counts } });
  }
  return timeline;
}
