import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createCrl } from '../../../../dev/servers/certificateRevocationList.js';
import { splitIntoChunks } from '../../../../functions/adapters/firestore/documents.js';
import { scanCrl } from '../../../../functions/adapters/tls/revocation/crlScan.js';
import { intermediate } from './support/chains.js';

const REVOCATION = {
  revokedAt: Date.UTC(2026, 11, 24, 13, 45, 59),
  reason: 'keyCompromise',
};

function scanBytes(der, chunkSize = der.length) {
  const chunks = splitIntoChunks(der, chunkSize).values();
  return scanCrl(chunks, intermediate.keyPair.publicKey);
}

function buildCrl(entries, fillerCount) {
  return createCrl({ issuer: intermediate, entries, fillerCount });
}

for (const chunkSize of [1, 7, 100, 65536]) {
  test(`a CRL in chunks of ${chunkSize} bytes lists exactly its serials`, async () => {
    const serials = Array.from({ length: 100 }, (_, index) =>
      (0x1000 + index).toString(16),
    );
    const listedSerials = serials.filter((_, index) => index % 2 === 0);
    const crl = buildCrl(
      listedSerials.map(serial => ({ ...REVOCATION, serial })),
    );

    const { findRevocation } = await scanBytes(crl, chunkSize);

    assert.deepEqual(serials.filter(findRevocation), listedSerials);
  });
}

for (const expected of [
  REVOCATION,
  { revokedAt: Date.UTC(1999, 0, 1), reason: 'aACompromise' },
  { revokedAt: Date.UTC(2051, 5, 30), reason: 'superseded' },
]) {
  test(`an entry keeps its time and the reason ${expected.reason}`, async () => {
    const crl = buildCrl([{ ...expected, serial: '00f1e2' }]);

    const { findRevocation } = await scanBytes(crl);

    assert.deepEqual(findRevocation('F1E2'), expected);
  });
}

test('a CRL with a changed entry is rejected', async () => {
  const crl = buildCrl([{ ...REVOCATION, serial: '7a7b7c7d' }], 100);
  crl[crl.indexOf('7a7b7c7d', 'hex')] = 0x11;

  assert.equal(await scanBytes(crl, 1000), null);
});

test('the index takes under a third of the size of the CRL', async () => {
  const crl = buildCrl([], 1000);

  const { indexByteCount } = await scanBytes(crl);

  assert.ok(indexByteCount < crl.length / 3);
});
