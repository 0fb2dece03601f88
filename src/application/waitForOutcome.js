import pTimeout from 'p-timeout';

/**
 * Resolves once pendingCall resolves or hasTakenEffect() resolves true. A long
 * call can lose its response, so hasTakenEffect is polled every intervalMs
 * while pendingCall is pending, and once after it has rejected.
 */
export async function waitForOutcome(pendingCall, hasTakenEffect, intervalMs) {
  const settlement = Promise.allSettled([pendingCall]);
  for (;;) {
    const [{ status, reason }] = await pTimeout(settlement, {
      milliseconds: intervalMs,
      fallback: () => [{ status: 'pending' }],
    });
    if (status === 'fulfilled' || (await hasTakenEffect())) {
      return;
    }
    if (status === 'rejected') {
      throw reason;
    }
  }
}
