import assert from 'node:assert/strict';
import { X509Certificate } from 'node:crypto';
import { test } from 'node:test';

import { MOZILLA_ROOTS } from '../../../../functions/adapters/network/mozillaRoots.js';
import { getAlgorithms } from '../../../../functions/adapters/tls/certificates/algorithms.js';
import { readFields } from '../../../../functions/adapters/tls/certificates/fields.js';
import { getTrustFindings } from '../../../../functions/adapters/tls/chain/trustFindings.js';
import { createTrustStore } from '../../../../functions/adapters/tls/chain/trustStore.js';
import { parseCertdata } from '../../../../scripts/roots/parseCertdata.js';
import { HOST, leaf } from './support/chains.js';

function readPem(pem) {
  return readFields(new X509Certificate(pem).toLegacyObject());
}

const roots = MOZILLA_ROOTS.map(({ pem }) => readPem(pem));

test('every public root passes path validation as an anchor', () => {
  const trustStore = createTrustStore(MOZILLA_ROOTS);
  const leafFields = readPem(leaf.pem);

  const rejected = roots.filter(
    root =>
      getTrustFindings([leafFields, root], 1, { trustStore, host: HOST })
        .length > 0,
  );

  assert.deepEqual(
    rejected.map(root => root.name),
    [],
  );
});

test('every public root has named algorithms and a key length', () => {
  for (const root of roots) {
    const { keyAlgorithm, keyBits, signatureAlgorithm } = getAlgorithms(root);

    assert.match(
      `${keyAlgorithm} ${keyBits}, ${signatureAlgorithm}`,
      /^(RSA|ECDSA) \d+, (RSA|ECDSA) with SHA-\d+$/,
    );
  }
});

for (const [name, expected] of [
  ['ISRG Root X1', true],
  ['DigiCert Global Root CA', false],
  ['Entrust Root Certification Authority - G2', false],
]) {
  test(`${name} is ${expected ? 'trusted' : 'not trusted'}`, () => {
    assert.equal(
      roots.some(root => root.name === name),
      expected,
    );
  });
}

function buildCertdata(serverTrust) {
  const formatOctal = (attributeName, bytes) => {
    const octets = Array.from(
      Buffer.from(bytes),
      byte => `\\${byte.toString(8).padStart(3, '0')}`,
    );
    return `${attributeName} MULTILINE_OCTAL\n${octets.join('')}\nEND`;
  };
  const identity = [
    formatOctal('CKA_ISSUER', 'issuer'),
    formatOctal('CKA_SERIAL_NUMBER', '1'),
  ];
  return [
    'CKA_CLASS CK_OBJECT_CLASS CKO_CERTIFICATE',
    'CKA_LABEL UTF8 "Example Root"',
    ...identity,
    formatOctal('CKA_VALUE', new X509Certificate(leaf.pem).raw),
    formatOctal('CKA_NSS_SERVER_DISTRUST_AFTER', '241130235959Z'),
    'CKA_CLASS CK_OBJECT_CLASS CKO_NSS_TRUST',
    ...identity,
    `CKA_TRUST_SERVER_AUTH CK_TRUST ${serverTrust}`,
  ].join('\n');
}

test('parseCertdata reads a server root with its distrust date', () => {
  assert.deepEqual(parseCertdata(buildCertdata('CKT_NSS_TRUSTED_DELEGATOR')), [
    {
      name: 'Example Root',
      distrustAfter: '2024-11-30T23:59:59Z',
      pem: leaf.pem,
    },
  ]);
});

test('parseCertdata skips a root that is not trusted for servers', () => {
  assert.deepEqual(
    parseCertdata(buildCertdata('CKT_NSS_MUST_VERIFY_TRUST')),
    [],
  );
});
