import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  assertFailure,
  assertOk,
  assertUntrusted,
  assertVerdict,
} from './support/assertions.js';
import {
  createAuthority,
  createChain,
  createIntermediate,
  createLeaf,
  getTimeInDays,
  HOST,
  intermediate,
  leaf,
  root,
} from './support/chains.js';
import { probeChain } from './support/probe.js';

const RSA_KEY = { type: 'rsa', modulusLength: 2048 };
const WEAK_KEY = { type: 'rsa', modulusLength: 1024 };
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

test('a fault that only OpenSSL detects is chainRejected', async t => {
  const issuer = createIntermediate({
    excludedNames: [{ rfc822Name: 'example.com' }],
  });
  const sans = [HOST, { rfc822Name: 'admin@example.com' }];

  const result = await probeChain(t, createChain([issuer], { sans }));

  assertUntrusted(result, ['chainRejected']);
});

for (const [range, expected] of [
  ['203.0.113.0/24', []],
  ['198.51.100.0/24', ['unauthorizedIssuer']],
]) {
  test(`203.0.113.1 under an issuer for ${range} has ${expected.length} findings`, async t => {
    const host = '203.0.113.1';
    const issuer = createIntermediate({
      permittedNames: [range],
      excludedNames: ['::/0'],
    });

    const { findings } = await probeChain(
      t,
      createChain([issuer], { sans: [host] }),
      { host },
    );

    assert.deepEqual(findings, expected);
  });
}

test('constraints that the chain satisfies add no finding', async t => {
  const issuer = createIntermediate({
    pathLength: 0,
    extendedKeyUsages: ['serverAuth', 'clientAuth'],
    permittedNames: ['EXAMPLE.com', '203.0.113.0/24'],
    excludedNames: ['internal.example.com', '::/0'],
  });
  const chain = createChain([issuer], {
    sans: [HOST, 'example.com', '203.0.113.1'],
    keyUsages: ['digitalSignature'],
    notAfter: getTimeInDays(-1),
  });

  assertVerdict(await probeChain(t, chain), {
    status: 'expired',
    findings: ['expired'],
  });
});

test('a self-signed, expired leaf for another name has all three findings', async t => {
  const selfSigned = createLeaf({
    sans: ['other.example.net'],
    notAfter: getTimeInDays(-1),
  });

  assertVerdict(await probeChain(t, [selfSigned]), {
    status: 'expired',
    failureReason: 'selfSigned',
    findings: ['expired', 'selfSigned', 'hostnameMismatch'],
  });
});

test('a self-signed leaf is not redeemed by a trusted chain after it', async t => {
  const chain = [createLeaf({ sans: [HOST] }), intermediate, root];

  assertVerdict(await probeChain(t, chain), {
    status: 'invalid',
    failureReason: 'selfSigned',
    findings: ['selfSigned'],
  });
});

test('a self-signed leaf in the trust store is ok', async t => {
  const selfSigned = createLeaf({ sans: [HOST] });

  assertOk(await probeChain(t, [selfSigned], { roots: [selfSigned] }));
});

test('a SHA-1 signature on the root is ok', async t => {
  const oldRoot = createAuthority({ hash: 'sha1' });
  const chain = createChain([createIntermediate({ issuer: oldRoot }), oldRoot]);

  assertOk(await probeChain(t, chain, { roots: [oldRoot] }));
});

for (const [role, chain] of [
  ['leaf', createChain([intermediate], { key: WEAK_KEY })],
  ['intermediate', createChain([createIntermediate({ key: WEAK_KEY })])],
]) {
  test(`a 1024-bit RSA ${role} is ok with weakKey`, async t => {
    assertOk(await probeChain(t, chain), ['weakKey']);
  });
}

test('a leaf that cannot be decoded fails with malformedCertificate', async t => {
  const chain = createChain([intermediate], { hasMalformedExtension: true });

  assertFailure(await probeChain(t, chain), 'handshake', [
    'malformedCertificate',
  ]);
});

test('an unrelated certificate that cannot be decoded is ignored', async t => {
  const extra = createAuthority({ hasMalformedExtension: true });

  assertOk(await probeChain(t, [leaf, extra, intermediate]));
});

test('each chain item carries the findings that it causes', async t => {
  const issuer = createIntermediate({ hash: 'sha1' });
  const chain = createChain([issuer], { sans: ['other.example.net'] });

  const { served } = await probeChain(t, chain);

  assert.deepEqual(
    served.chain.map(item => item.findings),
    [['hostnameMismatch'], ['weakSignature'], []],
  );
});
