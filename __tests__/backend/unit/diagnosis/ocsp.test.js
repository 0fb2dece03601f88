import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createOcspResponse } from '../../../../dev/servers/certificateStatusResponse.js';
import { assertRevocationStatus, getHint } from './support/assertions.js';
import {
  createChain,
  createHostLeaf,
  createIntermediate,
  getTimeInDays,
  intermediate,
} from './support/chains.js';
import { getUrl, probeWithResources } from './support/repository.js';

const REVOKED = {
  status: 'revoked',
  revokedAt: Date.UTC(2026, 11, 24),
  reason: 'superseded',
};
const TRY_LATER_RESPONSE = Buffer.from('30030a0103', 'hex');
const ocspUrl = getUrl('ocsp');
const ocspChain = createChain([intermediate], { ocspUrl });

function createResponder(options) {
  return createHostLeaf({ extendedKeyUsages: ['ocspSigning'], ...options });
}

function probeWithResponse(t, options, chain = ocspChain) {
  return probeWithResources(t, chain, {
    ocsp: (response, requestBody) =>
      response.end(
        createOcspResponse(requestBody, { signer: intermediate, ...options }),
      ),
  });
}

for (const status of ['good', 'revoked', 'unknown']) {
  test(`a leaf is ${status} when its issuer responds so`, async t => {
    assertRevocationStatus(
      await probeWithResponse(t, { ...REVOKED, status }),
      status,
    );
  });
}

test('the response of a delegated responder counts', async t => {
  const probeResult = await probeWithResponse(t, {
    ...REVOKED,
    signer: createResponder(),
  });

  assertRevocationStatus(probeResult, 'revoked');
});

test('the hint gives the date and the reason', async t => {
  const probeResult = await probeWithResponse(t, REVOKED);

  assert.match(
    getHint(probeResult, 'revoked'),
    /Dec 24, 2026, 00:00 UTC \(superseded\)/,
  );
});

for (const [description, options] of Object.entries({
  'signed with another key': { signer: createIntermediate() },
  'from a server certificate of the issuer': { signer: createHostLeaf() },
  'from a responder of another issuer': {
    signer: createResponder({ issuer: createIntermediate() }),
  },
  'from an expired responder': {
    signer: createResponder({ notAfter: getTimeInDays(-1) }),
  },
  'about another certificate': { serial: '01' },
  'that is stale': { thisUpdate: getTimeInDays(-8) },
  'from the future': { thisUpdate: getTimeInDays(1) },
})) {
  test(`a response ${description} does not count`, async t => {
    assertRevocationStatus(
      await probeWithResponse(t, { ...REVOKED, ...options }),
      'unknown',
    );
  });
}

test('an unsigned error response leaves the revocation unknown', async t => {
  const probeResult = await probeWithResources(t, ocspChain, {
    ocsp: TRY_LATER_RESPONSE,
  });

  assertRevocationStatus(probeResult, 'unknown');
});

test('the responder is asked when the CRL is unavailable', async t => {
  const chain = createChain([intermediate], {
    ocspUrl,
    crlUrls: [getUrl('missing')],
  });

  assertRevocationStatus(await probeWithResponse(t, REVOKED, chain), 'revoked');
});
