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

const WEAK_KEY = { type: 'rsa', modulusLength: 1024 };

test('a fault that only OpenSSL detects is chainRejected', async t => {
  const issuer = createIntermediate({
    excludedNames: [{ rfc822Name: 'example.com' }],
  });
  const sans = [HOST, { rfc822Name: 'admin@example.com' }];

  const probeResult = await probeChain(t, createChain([issuer], { sans }));

  assertUntrusted(probeResult, ['chainRejected']);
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
  const selfSignedLeaf = createLeaf({
    sans: ['other.example.net'],
    notAfter: getTimeInDays(-1),
  });

  assertVerdict(await probeChain(t, [selfSignedLeaf]), {
    status: 'expired',
    failureReason: 'selfSigned',
    findings: ['expired', 'selfSigned', 'hostnameMismatch'],
  });
});

test('a self-signed leaf stays selfSigned when a trusted chain follows it', async t => {
  const chain = [createLeaf({ sans: [HOST] }), intermediate, root];

  assertVerdict(await probeChain(t, chain), {
    status: 'invalid',
    failureReason: 'selfSigned',
    findings: ['selfSigned'],
  });
});

test('a self-signed leaf in the trust store is ok', async t => {
  const selfSignedLeaf = createLeaf({ sans: [HOST] });

  assertOk(await probeChain(t, [selfSignedLeaf], { roots: [selfSignedLeaf] }));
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
  const unusedAuthority = createAuthority({ hasMalformedExtension: true });

  assertOk(await probeChain(t, [leaf, unusedAuthority, intermediate]));
});

test('each chain item carries the findings that it causes', async t => {
  const issuer = createIntermediate({ hash: 'sha1' });
  const chain = createChain([issuer], { sans: ['other.example.net'] });

  const { servedLeaf } = await probeChain(t, chain);

  assert.deepEqual(
    servedLeaf.chain.map(item => item.findings),
    [['hostnameMismatch'], ['weakSignature'], []],
  );
});
