import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as pkijs from 'pkijs';

import { getDer } from '../../../../dev/servers/certificates.js';
import {
  assertOk,
  assertPath,
  assertUntrusted,
  getHint,
} from './support/assertions.js';
import {
  createAuthority,
  createChain,
  createHostLeaf,
  createIntermediate,
  getTimeInDays,
  intermediate,
  leaf,
  reissueAuthority,
  root,
  validChain,
} from './support/chains.js';
import { probeChain, serveChain, startProber } from './support/probe.js';
import {
  getUrl,
  probeWithResources,
  startRepository,
} from './support/repository.js';

const otherRoot = createAuthority({ subject: { CN: 'Other Root' } });
const upper = createAuthority({ subject: { CN: 'Upper' }, issuer: root });
const lower = createAuthority({
  subject: { CN: 'Lower' },
  issuer: upper,
  issuerUrl: getUrl('upper'),
});
const lowerLeaf = createHostLeaf({ issuer: lower, issuerUrl: getUrl('lower') });

function buildPkcs7Bundle(x509Certificates) {
  const signedData = new pkijs.SignedData({
    encapContentInfo: new pkijs.EncapsulatedContentInfo({
      eContentType: pkijs.id_ContentType_Data,
    }),
    certificates: x509Certificates.map(item =>
      pkijs.Certificate.fromBER(getDer(item)),
    ),
  });
  const bundle = new pkijs.ContentInfo({
    contentType: pkijs.id_ContentType_SignedData,
    content: signedData.toSchema(),
  });
  return Buffer.from(bundle.toSchema().toBER());
}

for (const [format, body] of Object.entries({
  DER: getDer(upper),
  'PKCS #7': buildPkcs7Bundle([reissueAuthority(upper), upper]),
})) {
  test(`a missing second intermediate is named from its ${format} download`, async t => {
    const result = await probeWithResources(t, [lowerLeaf, lower], {
      upper: body,
    });

    assertUntrusted(result, ['incompleteChain']);
    assert.match(
      getHint(result, 'incompleteChain'),
      /the intermediate “Upper”/,
    );
  });
}

test('two missing intermediates are both named', async t => {
  const result = await probeWithResources(t, [lowerLeaf], {
    lower: getDer(lower),
    upper: getDer(upper),
  });

  assert.match(getHint(result, 'incompleteChain'), /“Lower” and “Upper”/);
});

test('a downloaded root that is not trusted is named as unknownRoot', async t => {
  const privateLeaf = createHostLeaf({
    issuer: otherRoot,
    issuerUrl: getUrl('root'),
  });

  const result = await probeWithResources(t, [privateLeaf], {
    root: getDer(otherRoot),
  });

  assertUntrusted(result, ['unknownRoot']);
  assert.match(getHint(result, 'unknownRoot'), /“Other Root”/);
});

for (const [name, servedLeaf, resources] of [
  ['has no caIssuers URL', createHostLeaf({ issuer: otherRoot }), {}],
  ['has a failing caIssuers URL', lowerLeaf, {}],
  ['points at a web page', lowerLeaf, { lower: '<html></html>' }],
  [
    'points at an issuer that did not sign it',
    lowerLeaf,
    {
      lower: getDer(
        createIntermediate({ subject: lower.subject, hasKeyIds: false }),
      ),
    },
  ],
  [
    'points at a malformed issuer',
    lowerLeaf,
    { lower: getDer(reissueAuthority(lower, { hasMalformedExtension: true })) },
  ],
]) {
  test(`the hint names both causes when a lone leaf ${name}`, async t => {
    const result = await probeWithResources(t, [servedLeaf], resources);

    assert.match(
      getHint(result, 'incompleteChain'),
      /its intermediate, or a private authority/,
    );
  });
}

test('a named missing intermediate stays named when its URL fails', async t => {
  const repository = await startRepository(t, { upper: getDer(upper) });
  const { checkHost } = await startProber(t, [serveChain([lowerLeaf, lower])], {
    repository,
  });
  await checkHost();
  delete repository.resources.upper;

  const { certificate } = await checkHost({ trigger: 'checkNow' });

  assert.deepEqual(certificate.findings, ['incompleteChain']);
});

const distrustedRoot = { ...root, distrustAfter: getTimeInDays(-20) };

test('a leaf issued after the distrust date of its root is untrusted', async t => {
  const result = await probeChain(t, validChain, { roots: [distrustedRoot] });

  assertUntrusted(result, ['distrustedRoot']);
});

test('a leaf issued before the distrust date of its root is ok', async t => {
  const chain = createChain([intermediate], { notBefore: getTimeInDays(-21) });

  assertOk(await probeChain(t, chain, { roots: [distrustedRoot] }));
});

test('a cross-sign leads from a distrusted root to a trusted one', async t => {
  const chain = [...validChain, reissueAuthority(root, { issuer: otherRoot })];

  const result = await probeChain(t, chain, {
    roots: [distrustedRoot, otherRoot],
  });

  assertOk(result);
  assertPath(result, [...chain, otherRoot]);
});

const droppedCopy = reissueAuthority(intermediate, { issuer: otherRoot });

for (const [name, issuers] of Object.entries({
  before: [droppedCopy, intermediate],
  'with its root before': [droppedCopy, otherRoot, intermediate],
  after: [intermediate, droppedCopy],
})) {
  test(`a path to a dropped root ${name} a trusted path is ok`, async t => {
    const result = await probeChain(t, [leaf, ...issuers]);

    assertOk(result);
    assertPath(result, [...validChain, root]);
  });
}
