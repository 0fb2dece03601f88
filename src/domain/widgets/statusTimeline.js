import {
  DAY_MS,
  getCertificateState,
  getDaysLeft,
  getOverdueAt,
} from '@certleaf/domain';

import { STATUS_APPEARANCES } from '../certificates/certificateText.js';
import { memoizeByObject } from '../memoize.js';

/** Returns the first time after timeMs at which days left, status or risk can change. */
export function getNextChangeTime(certificate, settings, timeMs) {
  const { expiresAt } = certificate;
  const decrementAt = expiresAt - getDaysLeft(expiresAt, timeMs) * DAY_MS + 1;
  const overdueAt = getOverdueAt(certificate, settings) ?? decrementAt;
  return overdueAt > timeMs ? Math.min(overdueAt, decrementAt) : decrementAt;
}

function getStatusTone(certificate, settings, timeMs) {
  const { status } = getCertificateState(certificate, settings, timeMs);
  return STATUS_APPEARANCES[status].tone;
}

/**
 * Returns the tone of certificate at startsAt, and {startsAt, previousTone,
 * tone} for each of its changes up to endsAt.
 */
const getToneHistory = memoizeByObject(
  (certificate, settings, startsAt, endsAt) => {
    const initialTone = getStatusTone(certificate, settings, startsAt);
    const finalTone = getStatusTone(certificate, settings, endsAt);
    const changes = [];
    let previousTone = initialTone;
    let timeMs = startsAt;
    while (previousTone !== finalTone) {
      timeMs = getNextChangeTime(certificate, settings, timeMs);
      const tone = getStatusTone(certificate, settings, timeMs);
      if (tone !== previousTone) {
        changes.push({ startsAt: timeMs, previousTone, tone });
      }
      previousTone = tone;
    }
    return { initialTone, changes };
  },
);

/**
 * Returns {startsAt, countsByTone} for startsAt, and for each time up to endsAt
 * at which a certificate's status changes by its dates alone.
 */
export function getStatusTimeline(certificates, settings, startsAt, endsAt) {
  const counts = { ok: 0, warning: 0, danger: 0, neutral: 0 };
  const changes = [];
  for (const certificate of certificates) {
    const history = getToneHistory(certificate, settings, startsAt, endsAt);
    counts[history.initialTone] += 1;
    changes.push(...history.changes);
  }
  changes.sort((first, second) => first.startsAt - second.startsAt);

  const timeline = [{ startsAt, countsByTone: { ...counts } }];
  for (const change of changes) {
    counts[change.previousTone] -= 1;
    counts[change.tone] += 1;
    timeline.push({ startsAt: change.startsAt, countsByTone: { ...counts } });
  }
  return timeline;
}
