import assert from 'node:assert/strict';
import { Resolver } from 'node:dns/promises';
import { test } from 'node:test';

import {
  createChain,
  createIntermediate,
  getTimeInDays,
  HOST,
  intermediate,
} from './support/chains.js';
import { startDnsServer } from './support/dnsServer.js';
import { serveChain, startProber } from './support/probe.js';

const PARENT_DOMAIN = 'example.com';
const OWN_ISSUER_RECORD = ['issue', 'letsencrypt.org'];
const OTHER_ISSUER_RECORD = ['issue', 'pki.goog'];
const FORBIDDING_ZONE = { [PARENT_DOMAIN]: { caa: [OTHER_ISSUER_RECORD] } };
const WILDCARD_OPTIONS = { sans: [`*.${PARENT_DOMAIN}`] };
const knownIssuer = createIntermediate({
  subject: { O: "Let's Encrypt", CN: 'E1' },
});

/** Checks a leaf with 10 days left, with the CAA records of zone. */
async function checkZone(
  t,
  zone,
  { issuer = knownIssuer, ...leafOptions } = {},
) {
  const chain = createChain([issuer], {
    notAfter: getTimeInDays(10),
    ...leafOptions,
  });
  const { checkHost, network } = await startProber(t, [serveChain(chain)]);
  const resolver = new Resolver({ tries: 1 });
  resolver.setServers([await startDnsServer(t, zone)]);
  const resolveCaa = t.mock.fn(domain => resolver.resolveCaa(domain));
  Object.assign(network.resolver, { resolveCaa });
  return { ...(await checkHost()), queryCount: resolveCaa.mock.callCount() };
}

for (const [description, zone, expectedRecord, leafOptions] of [
  [
    'a parent allows only another authority',
    FORBIDDING_ZONE,
    `${PARENT_DOMAIN}. CAA 0 issue`,
  ],
  [
    'a parent allows nobody',
    { [PARENT_DOMAIN]: { caa: [['issue', ';']] } },
    `${PARENT_DOMAIN}. CAA 0 issue`,
  ],
  [
    'the host overrides its parent',
    {
      [HOST]: { caa: [OTHER_ISSUER_RECORD] },
      [PARENT_DOMAIN]: { caa: [OWN_ISSUER_RECORD] },
    },
    `${HOST}. CAA 0 issue`,
  ],
  [
    'a CNAME target has no records',
    {
      [HOST]: { cname: 'cdn.example.net' },
      'cdn.example.net': {},
      'example.net': { caa: [OWN_ISSUER_RECORD] },
      ...FORBIDDING_ZONE,
    },
    `${PARENT_DOMAIN}. CAA 0 issue`,
  ],
  [
    'issuewild forbids a wildcard',
    { [PARENT_DOMAIN]: { caa: [OWN_ISSUER_RECORD, ['issuewild', ';']] } },
    `${PARENT_DOMAIN}. CAA 0 issuewild`,
    WILDCARD_OPTIONS,
  ],
  [
    'only the host allows a wildcard above it',
    { [HOST]: { caa: [OWN_ISSUER_RECORD] }, ...FORBIDDING_ZONE },
    `${PARENT_DOMAIN}. CAA 0 issue`,
    WILDCARD_OPTIONS,
  ],
  [
    'the leaf has expired',
    FORBIDDING_ZONE,
    `${PARENT_DOMAIN}. CAA 0 issue`,
    { notAfter: getTimeInDays(-1) },
  ],
]) {
  test(`the alert gives the record to add when ${description}`, async t => {
    const { events } = await checkZone(t, zone, leafOptions);

    assert.equal(
      events[0].hint.split('record: ')[1],
      `${expectedRecord} "letsencrypt.org"`,
    );
  });
}

for (const [description, zone] of Object.entries({
  'there are no records': {},
  'the issuer is one of several': {
    [PARENT_DOMAIN]: { caa: [OTHER_ISSUER_RECORD, OWN_ISSUER_RECORD] },
  },
  'the issuer has parameters': {
    [PARENT_DOMAIN]: {
      caa: [OTHER_ISSUER_RECORD, ['ISSUE', ' LetsEncrypt.org ; a=b']],
    },
  },
  'the host allows what its parent forbids': {
    [HOST]: { caa: [OWN_ISSUER_RECORD] },
    ...FORBIDDING_ZONE,
  },
  'the closest records restrict nothing': {
    [HOST]: { caa: [['iodef', 'mailto:a@example.com']] },
    ...FORBIDDING_ZONE,
  },
  'a CNAME target allows the issuer': {
    [HOST]: { cname: 'cdn.example.net' },
    'cdn.example.net': { caa: [OWN_ISSUER_RECORD] },
    ...FORBIDDING_ZONE,
  },
  'only wildcards are forbidden': {
    [PARENT_DOMAIN]: { caa: [['issuewild', ';']] },
  },
  'a query fails': { [HOST]: { error: 'SERVFAIL' }, ...FORBIDDING_ZONE },
})) {
  test(`there is no finding when ${description}`, async t => {
    assert.deepEqual((await checkZone(t, zone)).certificate.findings, []);
  });
}

test('an unknown critical tag forbids every issuer', async t => {
  const { events } = await checkZone(t, {
    [PARENT_DOMAIN]: { caa: [OWN_ISSUER_RECORD, ['future', 'x', 128]] },
  });

  assert.match(events[0].hint, /remove the critical “future” record/);
});

for (const [description, leafOptions] of Object.entries({
  'a leaf that is not expiring': { notAfter: getTimeInDays(60) },
  'an unknown issuer': { issuer: intermediate },
})) {
  test(`CAA is not looked up for ${description}`, async t => {
    assert.equal(
      (await checkZone(t, FORBIDDING_ZONE, leafOptions)).queryCount,
      0,
    );
  });
}
