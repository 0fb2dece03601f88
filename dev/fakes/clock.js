/** A clock that moves only through advance. */
export function createFakeClock(startMs) {
  let nowMs = startMs;
  return {
    getNowMs: () => nowMs,
    advance(durationMs) {
      nowMs += durationMs;
    },
  };
}
