import countBy from 'lodash/countBy.js';

/** Returns the number of certificates that have renewed each leaf, by its SHA-256. */
export function countRenewalsByLeaf(certificates) {
  return countBy(
    certificates.flatMap(({ previousSha256 }) => previousSha256 ?? []),
  );
}
