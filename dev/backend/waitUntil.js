import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;

/** Polls getValue until its result is truthy, and returns that result. */
export async function waitUntil(
  getValue,
  { description = getValue.toString(), timeoutMs = 60_000 } = {},
) {
  const deadline = performance.now() + timeoutMs;
  while (performance.now() < deadline) {
    const value = await getValue();
    if (value) {
      return value;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(
    `Timed out after ${timeoutMs} ms waiting until ${description}`,
  );
}
