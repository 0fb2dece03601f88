import assert from 'node:assert/strict';
import { X509Certificate } from 'node:crypto';
import { test } from 'node:test';

import { parseCertdata } from '../../../../scripts/roots/parseCertdata.js';
import { leaf } from './support/chains.js';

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
