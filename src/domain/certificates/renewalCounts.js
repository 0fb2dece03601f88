import countBy from 'lodash/countBy.js';

/** Returns the number of certificates that have renewed each leaf, by its SHA-256. */
export function countRenewalsByLeaf(certificates) {
  const confirmedWatches = certificates
    .map(({ renewalWatch }) => renewalWatch)
    .filter(({ state }) => state === 'confirmed');
  return countBy(confirmedWatches, 'oldSha256');
}
