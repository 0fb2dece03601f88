import { waitWithDeadline } from './deadline.js';

/**
 * Every DNS query of the prober starts here. Waits for the rate limit, and
 * returns the non-null value of startLookup(), which may make two queries.
 * deadline runs only after the wait, and rejects.
 */
export async function runDnsLookup({ waitForDnsTurn }, deadline, startLookup) {
  await waitForDnsTurn();
  const value = await waitWithDeadline(startLookup(), deadline);
  if (value === null) {
    throw new Error('the DNS lookup timed out');
  }
  return value;
}
