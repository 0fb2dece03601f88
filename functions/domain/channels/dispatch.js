import { MINUTE_MS, SECOND_MS } from '../time.js';

export const CHANNEL_KINDS = ['email', 'webhook'];

const DEBOUNCE_MS = MINUTE_MS;
const MAX_DEBOUNCE_MS = 5 * MINUTE_MS;
// Without it, a retry that is due just after a run starts waits a minute more.
const SCHEDULE_TOLERANCE_MS = 5 * SECOND_MS;

/** eventTimes holds the createdAt of an installation's pending events. */
export function isBurstReady(eventTimes, nowMs) {
  const agesMs = eventTimes.map(createdAt => nowMs - createdAt);

  return (
    agesMs.length > 0 &&
    (agesMs.every(ageMs => ageMs >= DEBOUNCE_MS) ||
      agesMs.some(ageMs => ageMs >= MAX_DEBOUNCE_MS))
  );
}

/**
 * Returns every installation's first message before any second one, and so on.
 * Within a round, the earliest nextAttemptAt comes first.
 */
function sortRoundRobin(messages) {
  const rounds = [];
  const countByInstallationId = new Map();
  const oldestFirst = [...messages].sort(
    (left, right) => left.nextAttemptAt - right.nextAttemptAt,
  );
  for (const message of oldestFirst) {
    const roundIndex = countByInstallationId.get(message.installationId) ?? 0;
    countByInstallationId.set(message.installationId, roundIndex + 1);
    rounds[roundIndex] ??= [];
    rounds[roundIndex].push(message);
  }
  return rounds.flat();
}

/** Returns up to maxCount due messages of channelKind, in the order to send them. */
export function selectDueMessages(messages, { channelKind, maxCount }, nowMs) {
  const dueMessages = messages.filter(
    message =>
      message.channelKind === channelKind &&
      message.nextAttemptAt <= nowMs + SCHEDULE_TOLERANCE_MS,
  );
  return sortRoundRobin(dueMessages).slice(0, maxCount);
}
