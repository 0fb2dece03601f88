import assert from 'node:assert/strict';
import { X509Certificate } from 'node:crypto';
import { test } from 'node:test';
import tls from 'node:tls';

import { createChainReader } from '../../../../functions/adapters/tls/chain/chainReader.js';
import { assertUntrusted } from './support/assertions.js';
import {
  createAuthority,
  createChain,
  leaf,
  root,
  validChain,
} from './support/chains.js';
import { probeChain, serveChain, startProber } from './support/probe.js';

const extra = createAuthority({ subject: { CN: 'Extra' } });

function spyOnLeakingCall(t) {
  return t.mock.method(tls.TLSSocket.prototype, 'getPeerX509Certificate').mock;
}

for (const [name, chain] of [
  ['a valid chain', [...validChain, root, extra]],
  ['an incomplete chain', [leaf, extra]],
]) {
  test(`a certificate beside ${name} is listed as unused`, async t => {
    const { served } = await probeChain(t, chain);

    assert.deepEqual(
      served.unusedCertificates.map(item => item.name),
      ['Extra'],
    );
  });
}

test('Check now notices that an unused certificate was removed', async t => {
  let chain = [...validChain, extra];
  const { checkHost } = await startProber(t, [
    socket => serveChain(chain)(socket),
  ]);
  await checkHost();
  chain = validChain;

  const { snapshots } = await checkHost({ trigger: 'checkNow' });

  assert.deepEqual(snapshots[0].unusedCertificates, []);
});

test('a scheduled check of an unchanged chain keeps its snapshot without a leak', async t => {
  const { checkHost } = await startProber(t, [
    serveChain([...validChain, extra]),
  ]);
  await checkHost();
  const leakingCall = spyOnLeakingCall(t);

  const { snapshots } = await checkHost();

  assert.deepEqual([snapshots, leakingCall.callCount()], [[], 0]);
});

test('an untrusted chain of 30 certificates is judged without a leak', async t => {
  const issuers = [];
  while (issuers.length < 29) {
    issuers.unshift(createAuthority({ issuer: issuers[0] }));
  }
  const leakingCall = spyOnLeakingCall(t);

  assertUntrusted(await probeChain(t, createChain(issuers)), ['unknownRoot']);
  assert.equal(leakingCall.callCount(), 0);
});

test('the leak limit for display leaves room for path searches', () => {
  const nodeCertificate = new X509Certificate(leaf.pem);
  Object.defineProperty(nodeCertificate, 'issuerCertificate', {
    value: new X509Certificate(root.pem),
  });
  const tlsSocket = {
    authorized: true,
    getPeerX509Certificate: () => nodeCertificate,
  };
  const reader = createChainReader({ display: 1, search: 2 });

  const wereRead = ['display', 'display', 'search', 'search'].map(
    purpose => reader.readServedCertificates({ tlsSocket }, purpose) !== null,
  );

  assert.deepEqual(wereRead, [true, false, true, false]);
});
