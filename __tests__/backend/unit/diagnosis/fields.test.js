import assert from 'node:assert/strict';
import { createHash, X509Certificate } from 'node:crypto';
import { test } from 'node:test';

import { assertOk, evaluateFirstCheck } from './support/assertions.js';
import {
  createChain,
  createHostLeaf,
  createIntermediate,
  HOST,
  intermediate,
  leaf,
  validChain,
} from './support/chains.js';
import {
  createRecord,
  probeChain,
  serveChain,
  startProber,
} from './support/probe.js';

test('a check reads every field of the leaf and the connection', async t => {
  const x509 = new X509Certificate(leaf.pem);

  const { servedLeaf } = await probeChain(t, validChain);

  const { chain, ...fields } = servedLeaf;
  assert.deepEqual(fields, {
    subject: 'CN=www.example.com',
    subjectCN: 'www.example.com',
    issuer: 'O=Issuer Inc, CN=Intermediate',
    issuerCN: 'Intermediate',
    issuerOrganization: 'Issuer Inc',
    notBefore: Date.parse(x509.validFrom),
    notAfter: Date.parse(x509.validTo),
    serial: x509.serialNumber,
    sha256: createHash('sha256').update(x509.raw).digest('hex'),
    publicKeySha256: createHash('sha256').update(leaf.spki).digest('hex'),
    keyAlgorithm: 'ECDSA',
    keyCurve: 'P-256',
    keyBits: 256,
    signatureAlgorithm: 'ECDSA with SHA-256',
    tlsVersion: 'TLSv1.3',
    cipher: 'TLS_AES_256_GCM_SHA384',
    sans: [HOST],
    emailSans: [],
    uriSans: [],
    unusedCertificates: [],
    findingDetails: {},
  });
});

test('the chain names each item with its role and issuer', async t => {
  const { servedLeaf } = await probeChain(t, validChain);

  assert.deepEqual(
    servedLeaf.chain.map(item => [item.role, item.name, item.issuerName]),
    [
      ['leaf', HOST, 'Intermediate'],
      ['intermediate', 'Intermediate', 'Root'],
      ['anchor', 'Root', 'Root'],
    ],
  );
});

for (const [key, hash, expected] of [
  [
    { type: 'rsa', modulusLength: 2048 },
    'sha256',
    ['RSA', 2048, 'RSA with SHA-256'],
  ],
  [
    { type: 'ec', namedCurve: 'P-384' },
    'sha384',
    ['ECDSA', 384, 'ECDSA with SHA-384'],
  ],
  [{ type: 'ed25519' }, null, ['Ed25519', 256, 'Ed25519']],
  [
    { type: 'rsa-pss', modulusLength: 2048 },
    'sha256',
    ['RSA-PSS', 2048, 'RSA-PSS with SHA-256'],
  ],
]) {
  test(`an ${expected[0]} chain is ok and reports its algorithms`, async t => {
    const chain = createChain([createIntermediate({ key })], { key, hash });

    const probeResult = await probeChain(t, chain);

    const { keyAlgorithm, keyBits, signatureAlgorithm } =
      probeResult.servedLeaf;
    assertOk(probeResult);
    assert.deepEqual([keyAlgorithm, keyBits, signatureAlgorithm], expected);
  });
}

for (const [description, subject, expected] of [
  ['an empty subject', {}, { subject: '', subjectCN: null, name: HOST }],
  [
    'a non-ASCII subject',
    { O: 'Bücher & Söhne', CN: '証明書' },
    {
      subject: 'O=Bücher & Söhne, CN=証明書',
      subjectCN: '証明書',
      name: '証明書',
    },
  ],
  [
    'repeated subject attributes',
    [
      ['OU', 'A + B'],
      ['CN', 'first'],
      ['OU', 'C\nD'],
      ['CN', 'last'],
    ],
    {
      subject: 'OU=A + B, CN=first, OU=C\nD, CN=last',
      subjectCN: 'last',
      name: 'last',
    },
  ],
  [
    'a subject value that imitates an attribute',
    { O: 'Shop, CN=bank' },
    { subject: 'O="Shop, CN=bank"', subjectCN: null, name: 'Shop, CN=bank' },
  ],
]) {
  test(`a leaf with ${description} is ok and keeps its text`, async t => {
    const probeResult = await probeChain(
      t,
      createChain([intermediate], { subject }),
    );

    const { servedLeaf } = probeResult;
    assertOk(probeResult);
    assert.deepEqual(
      {
        subject: servedLeaf.subject,
        subjectCN: servedLeaf.subjectCN,
        name: servedLeaf.chain[0].name,
      },
      expected,
    );
  });
}

test('email and URI names are listed apart from the host names', async t => {
  const sans = [
    HOST,
    { rfc822Name: 'ops@example.com' },
    { uniformResourceIdentifier: 'spiffe://example.com/a,b' },
  ];

  const { servedLeaf } = await probeChain(
    t,
    createChain([intermediate], { sans }),
  );

  assert.deepEqual(
    [servedLeaf.sans, servedLeaf.emailSans, servedLeaf.uriSans],
    [[HOST], ['ops@example.com'], ['spiffe://example.com/a,b']],
  );
});

test('a leaf with 1,000 SANs is ok and lists them all', async t => {
  const sans = Array.from(
    { length: 1000 },
    (_, index) => `${index}.example.com`,
  );
  const chain = createChain([intermediate], { sans });

  const probeResult = await probeChain(t, chain, { host: sans.at(-1) });

  assertOk(probeResult);
  assert.deepEqual(probeResult.servedLeaf.sans, sans);
});

/** Checks firstChain, then secondChain with the record of the first check. */
async function probeTwice(t, firstChain, secondChain) {
  let chain = firstChain;
  const { prober } = await startProber(t, [
    socket => serveChain(chain)(socket),
  ]);
  const firstResult = await prober.probeEndpoint(createRecord(), Date.now());
  chain = secondChain;
  const { certificate } = evaluateFirstCheck(firstResult);
  return [firstResult, await prober.probeEndpoint(certificate, Date.now())];
}

test('an unchanged certificate gives the same result again', async t => {
  const [firstResult, secondResult] = await probeTwice(
    t,
    validChain,
    validChain,
  );

  assert.deepEqual(secondResult.servedLeaf, {
    ...firstResult.servedLeaf,
    unusedCertificates: null,
  });
});

test('the second check reports a replaced certificate', async t => {
  const newLeaf = createHostLeaf({ key: { type: 'ed25519' } });

  const [, secondResult] = await probeTwice(t, validChain, [
    newLeaf,
    intermediate,
  ]);

  assert.equal(secondResult.servedLeaf.sha256, newLeaf.sha256);
  assert.equal(secondResult.servedLeaf.keyAlgorithm, 'Ed25519');
});

test('the second check reports a chain that broke under the same leaf', async t => {
  const [, secondResult] = await probeTwice(t, validChain, [leaf]);

  assert.deepEqual(secondResult.findings, ['incompleteChain']);
});
