import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  BaseCRLNumber,
  id_ce_deltaCRLIndicator,
  Reason,
} from '@peculiar/asn1-x509';

import { buildExtension } from '../../../../dev/servers/certificateExtensions.js';
import { createCrl } from '../../../../dev/servers/certificateRevocationList.js';
import { assertRevocationStatus, getHint } from './support/assertions.js';
import {
  createAuthority,
  createChain,
  createIntermediate,
  getTimeInDays,
  intermediate,
  root,
} from './support/chains.js';
import { serveChain, startProber } from './support/probe.js';
import {
  getUrl,
  probeWithResources,
  startRepository,
} from './support/repository.js';

const CRL_URL = getUrl('crl');
// DER gives a serial with its high bit set a leading zero byte.
const LEAF_OPTIONS = { crlUrls: [CRL_URL], serial: '00f1e2d3' };
const ENTRY = {
  serial: LEAF_OPTIONS.serial,
  revokedAt: Date.UTC(2026, 11, 24),
  reason: 'keyCompromise',
};
const chain = createChain([intermediate], LEAF_OPTIONS);

function buildCrl(options) {
  return createCrl({ issuer: intermediate, fillerCount: 100, ...options });
}

function probeWithCrl(t, options) {
  return probeWithResources(t, chain, { crl: buildCrl(options) });
}

for (const [description, options, expected] of [
  ['that lists it', { entries: [ENTRY] }, 'revoked'],
  [
    'that lists it without a reason',
    { entries: [{ ...ENTRY, reason: undefined }] },
    'revoked',
  ],
  [
    'that lists other serials',
    { entries: [{ ...ENTRY, serial: '00f1e2d300' }] },
    'good',
  ],
  ['without entries', { fillerCount: 0 }, 'good'],
  [
    'for its partition',
    { scope: { url: CRL_URL, onlyContainsUserCerts: true } },
    'good',
  ],
  [
    'for some reasons that lists it',
    { entries: [ENTRY], scope: { onlySomeReasons: new Reason(2) } },
    'revoked',
  ],
  [
    'for some reasons that omits it',
    { scope: { onlySomeReasons: new Reason(2) } },
    'unknown',
  ],
]) {
  test(`a leaf is ${expected} by a CRL ${description}`, async t => {
    assertRevocationStatus(await probeWithCrl(t, options), expected);
  });
}

for (const [description, options] of Object.entries({
  'is signed with another key': { issuer: createIntermediate() },
  'names another issuer': {
    issuer: { ...intermediate, subject: { CN: 'Other' } },
  },
  'is stale': { thisUpdate: getTimeInDays(-8) },
  'is not valid yet': { thisUpdate: getTimeInDays(1) },
  'covers another partition': { scope: { url: getUrl('other') } },
  'covers only authorities': { scope: { onlyContainsCACerts: true } },
  'is indirect': { scope: { indirectCRL: true } },
  'is a delta': {
    extensions: [buildExtension(id_ce_deltaCRLIndicator, new BaseCRLNumber(1))],
  },
  'has an unknown critical extension': {
    extensions: [
      buildExtension('1.3.6.1.4.1.32473.1', new BaseCRLNumber(1), {
        critical: true,
      }),
    ],
  },
})) {
  test(`a CRL that ${description} does not count`, async t => {
    assertRevocationStatus(
      await probeWithCrl(t, { entries: [ENTRY], ...options }),
      'unknown',
    );
  });
}

for (const [description, crl] of Object.entries({
  'answers 404': undefined,
  'gives a web page': '<html>Moved</html>',
  'gives half a CRL': buildCrl({ entries: [ENTRY] }).subarray(0, 2000),
  'closes the connection': response => response.destroy(),
})) {
  test(`a CRL URL that ${description} leaves the revocation unknown`, async t => {
    assertRevocationStatus(
      await probeWithResources(t, chain, { crl }),
      'unknown',
    );
  });
}

for (const key of [
  { type: 'rsa', modulusLength: 2048 },
  { type: 'rsa-pss', modulusLength: 2048 },
  { type: 'ed25519' },
]) {
  test(`the CRL of an ${key.type} issuer is verified`, async t => {
    const issuer = createIntermediate({ key });

    const probeResult = await probeWithResources(
      t,
      createChain([issuer], LEAF_OPTIONS),
      { crl: buildCrl({ issuer }) },
    );

    assertRevocationStatus(probeResult, 'good');
  });
}

test('the second CRL URL is tried when the first fails', async t => {
  const crlUrls = [getUrl('missing'), CRL_URL];

  const probeResult = await probeWithResources(
    t,
    createChain([intermediate], { crlUrls }),
    { crl: buildCrl() },
  );

  assertRevocationStatus(probeResult, 'good');
});

test('the hint gives the date and the reason', async t => {
  const probeResult = await probeWithCrl(t, { entries: [ENTRY] });

  assert.match(
    getHint(probeResult, 'revoked'),
    /Dec 24, 2026, 00:00 UTC \(key compromise\)/,
  );
});

const revocableIssuer = createIntermediate({
  crlUrls: [getUrl('rootCrl')],
  serial: ENTRY.serial,
});
const revocableChain = createChain([revocableIssuer], { crlUrls: [CRL_URL] });

test('an intermediate on the CRL of its root is named as revoked', async t => {
  const probeResult = await probeWithResources(t, revocableChain, {
    rootCrl: buildCrl({ issuer: root, entries: [ENTRY] }),
  });

  assertRevocationStatus(probeResult, 'revoked');
  assert.match(getHint(probeResult, 'revoked'), /intermediate “Intermediate”/);
});

test('a good leaf under an intermediate without an answer is unknown', async t => {
  const probeResult = await probeWithResources(t, revocableChain, {
    crl: buildCrl({ issuer: revocableIssuer }),
  });

  assertRevocationStatus(probeResult, 'unknown');
});

test('no CRL is downloaded for a path to an untrusted root', async t => {
  const repository = await startRepository(t, {});
  const privateChain = createChain([createAuthority()], LEAF_OPTIONS);
  const { checkHost } = await startProber(t, [serveChain(privateChain)], {
    repository,
  });

  await checkHost();

  assert.deepEqual(repository.requestedNames, []);
});

for (const [description, crl] of [
  ['can no longer be fetched', undefined],
  ['no longer lists it', buildCrl()],
]) {
  test(`a revoked leaf stays revoked when its CRL ${description}`, async t => {
    const repository = await startRepository(t, {
      crl: buildCrl({ entries: [ENTRY] }),
    });
    const { checkHost } = await startProber(t, [serveChain(chain)], {
      repository,
    });
    await checkHost();
    repository.resources.crl = crl;

    const { certificate } = await checkHost({ nowMs: getTimeInDays(1) });

    assert.deepEqual(certificate.findings, ['revoked']);
  });
}
