import { MINUTE_MS, SECOND_MS } from '@certleaf/domain';

/** The limits of one prober, and so of one function instance. */
export const TRAFFIC_LIMITS = {
  maxConnectionsPerAddress: 6,
  // Cloud Run allows an instance 700 a second and 5,000 a minute.
  connectionRates: [
    { count: 600, periodMs: SECOND_MS },
    { count: 4800, periodMs: MINUTE_MS },
  ],
  // A DNS lookup makes up to two of the 1,000 queries that it allows a second.
  dnsLookupRates: [{ count: 400, periodMs: SECOND_MS }],
  // The first attempts may have exceeded a server's rate limit, so second attempts
  // start after a delay, and at these rates per address.
  secondAttemptDelayMs: 2 * SECOND_MS,
  secondAttemptRates: [{ count: 1, periodMs: 100 }],
};
