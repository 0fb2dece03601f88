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

const PARENT = 'example.com';
const OWN = ['issue', 'letsencrypt.org'];
const OTHER = ['issue', 'pki.goog'];
const FORBIDDING_ZONE = { [PARENT]: { caa: [OTHER] } };
const WILDCARD = { sans: [`*.${PARENT}`] };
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

for (const [name, zone, expectedRecord, leafOptions] of [
  [
    'a parent allows only another authority',
    FORBIDDING_ZONE,
    `${PARENT}. CAA 0 issue`,
  ],
  [
    'a parent allows nobody',
    { [PARENT]: { caa: [['issue', ';']] } },
    `${PARENT}. CAA 0 issue`,
  ],
  [
    'the host overrides its parent',
    { [HOST]: { caa: [OTHER] }, [PARENT]: { caa: [OWN] } },
    `${HOST}. CAA 0 issue`,
  ],
  [
    'a CNAME target has no records',
    {
      [HOST]: { cname: 'cdn.example.net' },
      'cdn.example.net': {},
      'example.net': { caa: [OWN] },
      ...FORBIDDING_ZONE,
    },
    `${PARENT}. CAA 0 issue`,
  ],
  [
    'issuewild forbids a wildcard',
    { [PARENT]: { caa: [OWN, ['issuewild', ';']] } },
    `${PARENT}. CAA 0 issuewild`,
    WILDCARD,
  ],
  [
    'only the host allows a wildcard above it',
    { [HOST]: { caa: [OWN] }, ...FORBIDDING_ZONE },
    `${PARENT}. CAA 0 issue`,
    WILDCARD,
  ],
  [
    'the leaf has expired',
    FORBIDDING_ZONE,
    `${PARENT}. CAA 0 issue`,
    { notAfter: getTimeInDays(-1) },
  ],
]) {
  test(`the alert gives the record to add when ${name}`, async t => {
    const { events } = await checkZone(t, zone, leafOptions);

    assert.equal(
      events[0].hint.split('record: ')[1],
      `${expectedRecord} "letsencrypt.org"`,
    );
  });
}

for (const [name, zone] of Object.entries({
  'there are no records': {},
  'the issuer is one of several': { [PARENT]: { caa: [OTHER, OWN] } },
  'the issuer has parameters': {
    [PARENT]: { caa: [OTHER, ['ISSUE', ' LetsEncrypt.org ; a=b']] },
  },
  'the host allows what its parent forbids': {
    [HOST]: { caa: [OWN] },
    ...FORBIDDING_ZONE,
  },
  'the closest records restrict nothing': {
    [HOST]: { caa: [['iodef', 'mailto:a@example.com']] },
    ...FORBIDDING_ZONE,
  },
  'a CNAME target allows the issuer': {
    [HOST]: { cname: 'cdn.example.net' },
    'cdn.example.net': { caa: [OWN] },
    ...FORBIDDING_ZONE,
  },
  'only wildcards are forbidden': { [PARENT]: { caa: [['issuewild', ';']] } },
  'a query fails': { [HOST]: { error: 'SERVFAIL' }, ...FORBIDDING_ZONE },
})) {
  test(`there is no finding when ${name}`, async t => {
    assert.deepEqual((await checkZone(t, zone)).certificate.findings, []);
  });
}

test('an unknown critical tag forbids every issuer', async t => {
  const { events } = await checkZone(t, {
    [PARENT]: { caa: [OWN, ['future', 'x', 128]] },
  });

  assert.match(events[0].hint, /remove the critical “future” record/);
});

for (const [name, leafOptions] of Object.entries({
  'a leaf that is not expiring': { notAfter: getTimeInDays(60) },
  'an unknown issuer': { issuer: intermediate },
})) {
  test(`CAA is not looked up for ${name}`, async t => {
    assert.equal(
      (await checkZone(t, FORBIDDING_ZONE, leafOptions)).queryCount,
      0,
    );
  });
}
