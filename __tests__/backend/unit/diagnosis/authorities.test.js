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
const upperIssuer = createAuthority({ subject: { CN: 'Upper' }, issuer: root });
const lowerIssuer = createAuthority({
  subject: { CN: 'Lower' },
  issuer: upperIssuer,
  issuerUrl: getUrl('upper'),
});
const lowerLeaf = createHostLeaf({
  issuer: lowerIssuer,
  issuerUrl: getUrl('lower'),
});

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
  DER: getDer(upperIssuer),
  'PKCS #7': buildPkcs7Bundle([reissueAuthority(upperIssuer), upperIssuer]),
})) {
  test(`a missing second intermediate is named from its ${format} download`, async t => {
    const probeResult = await probeWithResources(t, [lowerLeaf, lowerIssuer], {
      upper: body,
    });

    assertUntrusted(probeResult, ['incompleteChain']);
    assert.match(
      getHint(probeResult, 'incompleteChain'),
      /the intermediate “Upper”/,
    );
  });
}

test('two missing intermediates are both named', async t => {
  const probeResult = await probeWithResources(t, [lowerLeaf], {
    lower: getDer(lowerIssuer),
    upper: getDer(upperIssuer),
  });

  assert.match(getHint(probeResult, 'incompleteChain'), /“Lower” and “Upper”/);
});

test('a downloaded root that is not trusted is named as unknownRoot', async t => {
  const privateLeaf = createHostLeaf({
    issuer: otherRoot,
    issuerUrl: getUrl('root'),
  });

  const probeResult = await probeWithResources(t, [privateLeaf], {
    root: getDer(otherRoot),
  });

  assertUntrusted(probeResult, ['unknownRoot']);
  assert.match(getHint(probeResult, 'unknownRoot'), /“Other Root”/);
});

for (const [description, servedLeaf, resources] of [
  ['has no caIssuers URL', createHostLeaf({ issuer: otherRoot }), {}],
  ['has a failing caIssuers URL', lowerLeaf, {}],
  ['points at a web page', lowerLeaf, { lower: '<html></html>' }],
  [
    'points at an issuer that did not sign it',
    lowerLeaf,
    {
      lower: getDer(
        createIntermediate({ subject: lowerIssuer.subject, hasKeyIds: false }),
      ),
    },
  ],
  [
    'points at a malformed issuer',
    lowerLeaf,
    {
      lower: getDer(
        reissueAuthority(lowerIssuer, { hasMalformedExtension: true }),
      ),
    },
  ],
]) {
  test(`the hint names both causes when a leaf without a chain ${description}`, async t => {
    const probeResult = await probeWithResources(t, [servedLeaf], resources);

    assert.match(
      getHint(probeResult, 'incompleteChain'),
      /its intermediate, or a private authority/,
    );
  });
}

test('a named missing intermediate stays named when its URL fails', async t => {
  const repository = await startRepository(t, { upper: getDer(upperIssuer) });
  const { checkHost } = await startProber(
    t,
    [serveChain([lowerLeaf, lowerIssuer])],
    {
      repository,
    },
  );
  await checkHost();
  delete repository.resources.upper;

  const { certificate } = await checkHost({ trigger: 'checkNow' });

  assert.deepEqual(certificate.findings, ['incompleteChain']);
});

const distrustedRoot = { ...root, distrustAfter: getTimeInDays(-20) };

test('a leaf issued after the distrust date of its root is untrusted', async t => {
  const probeResult = await probeChain(t, validChain, {
    roots: [distrustedRoot],
  });

  assertUntrusted(probeResult, ['distrustedRoot']);
});

test('a leaf issued before the distrust date of its root is ok', async t => {
  const chain = createChain([intermediate], { notBefore: getTimeInDays(-21) });

  assertOk(await probeChain(t, chain, { roots: [distrustedRoot] }));
});

test('a cross-sign leads from a distrusted root to a trusted one', async t => {
  const chain = [...validChain, reissueAuthority(root, { issuer: otherRoot })];

  const probeResult = await probeChain(t, chain, {
    roots: [distrustedRoot, otherRoot],
  });

  assertOk(probeResult);
  assertPath(probeResult, [...chain, otherRoot]);
});

const droppedCopy = reissueAuthority(intermediate, { issuer: otherRoot });

for (const [description, issuers] of Object.entries({
  before: [droppedCopy, intermediate],
  'with its root before': [droppedCopy, otherRoot, intermediate],
  after: [intermediate, droppedCopy],
})) {
  test(`a path to a dropped root ${description} a trusted path is ok`, async t => {
    const probeResult = await probeChain(t, [leaf, ...issuers]);

    assertOk(probeResult);
    assertPath(probeResult, [...validChain, root]);
  });
}
