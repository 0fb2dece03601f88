import assert from 'node:assert/strict';
import { X509Certificate } from 'node:crypto';
import { test } from 'node:test';

import { MOZILLA_ROOTS } from '../../../../functions/adapters/network/mozillaRoots.js';
import { getAlgorithms } from '../../../../functions/adapters/tls/certificates/algorithms.js';
import { readFields } from '../../../../functions/adapters/tls/certificates/fields.js';
import { getTrustFindings } from '../../../../functions/adapters/tls/chain/trustFindings.js';
import { createTrustStore } from '../../../../functions/adapters/tls/chain/trustStore.js';
import { HOST, leaf } from './support/chains.js';

function readPem(pem) {
  return readFields(new X509Certificate(pem).toLegacyObject());
}

const roots = MOZILLA_ROOTS.map(({ pem }) => readPem(pem));

test('every public root passes path validation as an anchor', () => {
  const trustStore = createTrustStore(MOZILLA_ROOTS);
  const leafFields = readPem(leaf.pem);

  const rejectedRoots = roots.filter(
    root =>
      getTrustFindings([leafFields, root], 1, { trustStore, host: HOST })
        .length > 0,
  );

  assert.deepEqual(
    rejectedRoots.map(root => root.name),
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
