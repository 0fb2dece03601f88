export const CLOCK_OFFSET_KEY = 'dev.clockOffsetMs';

/** The real time plus the offset that the driver puts in localStorage. */
export function createPreviewClock() {
  return {
    getNowMs: () => Date.now() + Number(localStorage.getItem(CLOCK_OFFSET_KEY)),
  };
}
