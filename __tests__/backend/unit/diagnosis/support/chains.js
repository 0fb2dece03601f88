import { DAY_MS } from '@certleaf/domain';

import {
  createAuthority,
  createLeaf,
} from '../../../../../dev/servers/certificates.js';

export { createAuthority, createLeaf };

export const HOST = 'www.example.com';
export const root = createAuthority({ subject: { CN: 'Root' } });
export const intermediate = createIntermediate();
export const leaf = createHostLeaf();
export const validChain = [leaf, intermediate];

export function getTimeInDays(dayCount) {
  return Date.now() + dayCount * DAY_MS;
}

export function createIntermediate(options) {
  return createAuthority({
    subject: { O: 'Issuer Inc', CN: 'Intermediate' },
    issuer: root,
    ...options,
  });
}

export function createHostLeaf(options) {
  return createLeaf({ issuer: intermediate, sans: [HOST], ...options });
}

/** Returns a new leaf of issuers[0], followed by issuers. */
export function createChain(issuers, leafOptions) {
  return [createHostLeaf({ issuer: issuers[0], ...leafOptions }), ...issuers];
}

/** Returns another certificate with the subject and key of authority. */
export function reissueAuthority({ subject, keyPair }, options) {
  return createAuthority({ subject, keyPair, ...options });
}
