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

/** issuer signs the leaf, which is served with servedIssuers and extraIssuers. */
const FAULTS = [
  {
    description: 'only the leaf',
    finding: 'incompleteChain',
    servedIssuers: [],
  },
  {
    description: 'an unrelated intermediate',
    finding: 'incompleteChain',
    servedIssuers: [createAuthority({ issuer: root })],
  },
  {
    description: 'an intermediate with the right name and another key',
    finding: 'incompleteChain',
    servedIssuers: [createIntermediate()],
  },
  {
    description: 'an intermediate with another key and no key identifier',
    finding: 'invalidSignature',
    servedIssuers: [createIntermediate({ hasKeyIds: false })],
  },
  {
    description: 'an unserved private root',
    finding: 'unknownRoot',
    issuer: privateIssuer,
  },
  {
    description: 'a served private root',
    finding: 'unknownRoot',
    issuer: privateIssuer,
    servedIssuers: [privateIssuer, privateRoot],
  },
  {
    description: 'a private root with the name of a trusted root',
    finding: 'unknownRoot',
    issuer: createIntermediate({
      issuer: createAuthority({ subject: root.subject }),
    }),
  },
  {
    description: 'a missing second intermediate',
    finding: 'unknownRoot',
    issuer: createAuthority({ issuer: intermediate }),
  },
  {
    description: 'a forged leaf',
    finding: 'invalidSignature',
    leafOptions: { isSignatureForged: true },
  },
  {
    description: 'a forged intermediate',
    finding: 'invalidSignature',
    issuer: createIntermediate({ isSignatureForged: true }),
  },
  {
    description: 'an issuer that is not a CA',
    finding: 'unauthorizedIssuer',
    issuer: createIntermediate({ isAuthority: false }),
  },
  {
    description: 'an issuer without keyCertSign',
    finding: 'unauthorizedIssuer',
    issuer: createIntermediate({ keyUsages: ['digitalSignature'] }),
  },
  {
    description: 'an exceeded path length',
    finding: 'unauthorizedIssuer',
    issuer: createIntermediate({ issuer: lastAllowedIssuer }),
    extraIssuers: [lastAllowedIssuer],
  },
  {
    description: 'a name that is not permitted',
    finding: 'unauthorizedIssuer',
    issuer: createIntermediate({ permittedNames: ['ample.com'] }),
  },
  {
    description: 'an excluded name',
    finding: 'unauthorizedIssuer',
    issuer: createIntermediate({ excludedNames: ['.example.com'] }),
  },
  {
    description: 'an excluded host under a wildcard',
    finding: 'unauthorizedIssuer',
    issuer: createIntermediate({ excludedNames: [HOST] }),
    leafOptions: { sans: ['*.example.com'] },
  },
  {
    description: 'a leaf for clients',
    finding: 'wrongKeyUsage',
    leafOptions: { extendedKeyUsages: ['clientAuth'] },
  },
  {
    description: 'an intermediate for clients',
    finding: 'wrongKeyUsage',
    issuer: createIntermediate({ extendedKeyUsages: ['clientAuth'] }),
  },
  {
    description: 'an unknown critical extension in the leaf',
    finding: 'unknownCriticalExtension',
    leafOptions: { hasUnknownCriticalExtension: true },
  },
  {
    description: 'an unknown critical extension in the intermediate',
    finding: 'unknownCriticalExtension',
    issuer: createIntermediate({ hasUnknownCriticalExtension: true }),
  },
  {
    description: 'an expired intermediate',
    finding: 'intermediateExpired',
    issuer: createIntermediate({ notAfter: getTimeInDays(-2) }),
  },
  {
    description: 'an intermediate that is not yet valid',
    finding: 'notYetValid',
    issuer: createIntermediate({ notBefore: getTimeInDays(2) }),
  },
  {
    description: 'a SHA-1 leaf',
    finding: 'weakSignature',
    leafOptions: { hash: 'sha1' },
  },
  {
    description: 'an MD5 leaf',
    finding: 'weakSignature',
    issuer: createIntermediate({ key: RSA_KEY }),
    leafOptions: { hash: 'md5' },
  },
  {
    description: 'a SHA-1 intermediate',
    finding: 'weakSignature',
    issuer: createIntermediate({ hash: 'sha1' }),
  },
];

function createFaultyChain(fault, leafOptions) {
  const {
    issuer = intermediate,
    servedIssuers = [issuer],
    extraIssuers = [],
  } = fault;
  const [faultyLeaf] = createChain([issuer], {
    ...fault.leafOptions,
    ...leafOptions,
  });
  return [faultyLeaf, ...servedIssuers, ...extraIssuers];
}

for (const fault of FAULTS) {
  test(`${fault.description} is untrusted with ${fault.finding}`, async t => {
    const probeResult = await probeChain(t, createFaultyChain(fault));

    assertUntrusted(probeResult, [fault.finding]);
  });

  test(`${fault.description} is found behind an expired leaf`, async t => {
    const chain = createFaultyChain(fault, { notAfter: getTimeInDays(-1) });

    assertVerdict(await probeChain(t, chain), {
      status: 'expired',
      failureReason: 'untrusted',
      findings: ['expired', fault.finding],
    });
  });

  test(`${fault.description} is found without a verdict from OpenSSL`, async t => {
    const probeResult = await probeChain(t, createFaultyChain(fault), {
      serverOptions: ABORTED_HANDSHAKE,
    });

    assertUntrusted(probeResult, [fault.finding, 'clientCertificateRequired']);
  });
}
