import { test } from 'node:test';

import { assertUntrusted, assertVerdict } from './support/assertions.js';
import {
  createAuthority,
  createChain,
  createIntermediate,
  getTimeInDays,
  HOST,
  intermediate,
  root,
} from './support/chains.js';
import { probeChain } from './support/probe.js';

const RSA_KEY = { type: 'rsa', modulusLength: 2048 };
const ABORTED_HANDSHAKE = {
  maxVersion: 'TLSv1.2',
  requestCert: true,
  rejectUnauthorized: true,
};

const privateRoot = createAuthority();
const privateIssuer = createIntermediate({ issuer: privateRoot });
const lastAllowedIssuer = createAuthority({ issuer: root, pathLength: 0 });

/** Each fault has the leaf's issuer, its options and what follows the leaf. */
const FAULTS = [
  { name: 'only the leaf', finding: 'incompleteChain', served: [] },
  {
    name: 'an unrelated intermediate',
    finding: 'incompleteChain',
    served: [createAuthority({ issuer: root })],
  },
  {
    name: 'an intermediate with the right name and another key',
    finding: 'incompleteChain',
    served: [createIntermediate()],
  },
  {
    name: 'an intermediate with another key and no key identifier',
    finding: 'invalidSignature',
    served: [createIntermediate({ hasKeyIds: false })],
  },
  {
    name: 'an unserved private root',
    finding: 'unknownRoot',
    issuer: privateIssuer,
  },
  {
    name: 'a served private root',
    finding: 'unknownRoot',
    issuer: privateIssuer,
    served: [privateIssuer, privateRoot],
  },
  {
    name: 'a private root with the name of a trusted root',
    finding: 'unknownRoot',
    issuer: createIntermediate({
      issuer: createAuthority({ subject: root.subject }),
    }),
  },
  {
    name: 'a missing second intermediate',
    finding: 'unknownRoot',
    issuer: createAuthority({ issuer: intermediate }),
  },
  {
    name: 'a forged leaf',
    finding: 'invalidSignature',
    leafOptions: { isSignatureForged: true },
  },
  {
    name: 'a forged intermediate',
    finding: 'invalidSignature',
    issuer: createIntermediate({ isSignatureForged: true }),
  },
  {
    name: 'an issuer that is not a CA',
    finding: 'unauthorizedIssuer',
    issuer: createIntermediate({ isAuthority: false }),
  },
  {
    name: 'an issuer without keyCertSign',
    finding: 'unauthorizedIssuer',
    issuer: createIntermediate({ keyUsages: ['digitalSignature'] }),
  },
  {
    name: 'an exceeded path length',
    finding: 'unauthorizedIssuer',
    issuer: createIntermediate({ issuer: lastAllowedIssuer }),
    extras: [lastAllowedIssuer],
  },
  {
    name: 'a name that is not permitted',
    finding: 'unauthorizedIssuer',
    issuer: createIntermediate({ permittedNames: ['ample.com'] }),
  },
  {
    name: 'an excluded name',
    finding: 'unauthorizedIssuer',
    issuer: createIntermediate({ excludedNames: ['.example.com'] }),
  },
  {
    name: 'an excluded host under a wildcard',
    finding: 'unauthorizedIssuer',
    issuer: createIntermediate({ excludedNames: [HOST] }),
    leafOptions: { sans: ['*.example.com'] },
  },
  {
    name: 'a leaf for clients',
    finding: 'wrongKeyUsage',
    leafOptions: { extendedKeyUsages: ['clientAuth'] },
  },
  {
    name: 'an intermediate for clients',
    finding: 'wrongKeyUsage',
    issuer: createIntermediate({ extendedKeyUsages: ['clientAuth'] }),
  },
  {
    name: 'an unknown critical extension in the leaf',
    finding: 'unknownCriticalExtension',
    leafOptions: { hasUnknownCriticalExtension: true },
  },
  {
    name: 'an unknown critical extension in the intermediate',
    finding: 'unknownCriticalExtension',
    issuer: createIntermediate({ hasUnknownCriticalExtension: true }),
  },
  {
    name: 'an expired intermediate',
    finding: 'intermediateExpired',
    issuer: createIntermediate({ notAfter: getTimeInDays(-2) }),
  },
  {
    name: 'an intermediate that is not yet valid',
    finding: 'notYetValid',
    issuer: createIntermediate({ notBefore: getTimeInDays(2) }),
  },
  {
    name: 'a SHA-1 leaf',
    finding: 'weakSignature',
    leafOptions: { hash: 'sha1' },
  },
  {
    name: 'an MD5 leaf',
    finding: 'weakSignature',
    issuer: createIntermediate({ key: RSA_KEY }),
    leafOptions: { hash: 'md5' },
  },
  {
    name: 'a SHA-1 intermediate',
    finding: 'weakSignature',
    issuer: createIntermediate({ hash: 'sha1' }),
  },
];

function createFaultyChain(fault, leafOptions) {
  const { issuer = intermediate, served = [issuer], extras = [] } = fault;
  const [faultyLeaf] = createChain([issuer], {
    ...fault.leafOptions,
    ...leafOptions,
  });
  return [faultyLeaf, ...served, ...extras];
}

for (const fault of FAULTS) {
  test(`${fault.name} is untrusted with ${fault.finding}`, async t => {
    const result = await probeChain(t, createFaultyChain(fault));

    assertUntrusted(result, [fault.finding]);
  });

  test(`${fault.name} is found behind an expired leaf`, async t => {
    const chain = createFaultyChain(fault, { notAfter: getTimeInDays(-1) });

    assertVerdict(await probeChain(t, chain), {
      status: 'expired',
      failureReason: 'untrusted',
      findings: ['expired', fault.finding],
    });
  });

  test(`${fault.name} is found without a verdict from OpenSSL`, async t => {
    const result = await probeChain(t, createFaultyChain(fault), {
      serverOptions: ABORTED_HANDSHAKE,
    });

    assertUntrusted(result, [fault.finding, 'clientCertificateRequired']);
  });
}
