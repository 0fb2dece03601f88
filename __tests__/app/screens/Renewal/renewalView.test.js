import {
  DAY_MS,
  DEFAULT_SETTINGS,
  RENEWAL_WATCH_DEFAULTS,
} from '@certleaf/domain';

import { describeWatch } from '../../../../src/screens/Renewal/renewalView.js';
import {
  buildCertificate,
  buildCertificateView,
  NOW_MS,
} from '../../support/records.js';

const SERVED_SHA256 = buildCertificate().sha256;
const NEW_ENTRY = {
  address: '203.0.113.11',
  sha256: 'new',
  notAfter: NOW_MS + 90 * DAY_MS,
};
const WATCHING = { state: 'watching', oldSha256: SERVED_SHA256 };
const CONFIRMED = {
  state: 'confirmed',
  confirmedAt: NOW_MS,
  oldSha256: 'old',
  newSha256: SERVED_SHA256,
};

function buildLogFields(type, createdAt = NOW_MS) {
  return { renewalLog: [{ type, createdAt }] };
}

function getWatchView(watchFields, fields) {
  const certificateView = buildCertificateView({
    ...fields,
    renewalWatch: { ...RENEWAL_WATCH_DEFAULTS, ...watchFields },
  });
  return describeWatch(certificateView, DEFAULT_SETTINGS, NOW_MS);
}

test.each([
  ['No renewal due', {}, {}],
  ['Renewal due', {}, { daysLeft: 16 }],
  ['Renewal due', {}, { daysLeft: -2, failureReason: 'timeout' }],
  [
    'Renewal due',
    CONFIRMED,
    { daysLeft: 30, ...buildLogFields('confirmed', NOW_MS - DAY_MS) },
  ],
  [
    'Renewal complete',
    CONFIRMED,
    { daysLeft: 6, ...buildLogFields('confirmed') },
  ],
  ['Renewal undone', WATCHING, buildLogFields('reopened')],
  ['Renewal undone', { ...CONFIRMED, oldSha256: SERVED_SHA256 }, {}],
  ['Replaced, not renewed', {}, buildLogFields('replaced')],
  ['Not renewed yet', { state: 'stalled', startedBy: 'automatic' }, {}],
  ['Renewal not confirmed', { state: 'stalled', startedBy: 'user' }, {}],
  ['Monitoring is paused', WATCHING, { paused: true }],
])('"%s" is the title of %j with %j', (expected, watchFields, fields) => {
  expect(getWatchView(watchFields, fields).title).toBe(expected);
});

test.each([
  [
    'The last check found the certificate that expires in 20 days (203.0.113.10).',
    WATCHING,
    { daysLeft: 20, addresses: [{}, NEW_ENTRY] },
  ],
  [
    '203.0.113.11 sent the new certificate. It’s valid until Apr 9, 2027.',
    { ...CONFIRMED, newSha256: 'new' },
    { addresses: [{}, NEW_ENTRY] },
  ],
  ['Every server that answered sent the new certificate.', CONFIRMED, {}],
  [
    'but the last check didn’t get it',
    CONFIRMED,
    { failureReason: 'dns', addresses: [] },
  ],
  [
    'Another certificate is served, but it has a problem.',
    { ...WATCHING, oldSha256: 'old' },
    { failureReason: 'selfSigned' },
  ],
  [
    '2001:db8::1 last served the old certificate',
    { ...WATCHING, oldSha256: 'old' },
    { lastKnownLeaves: [{ sha256: 'old', addresses: ['2001:db8::1'] }] },
  ],
  [
    'Not every server has the new certificate.',
    WATCHING,
    {
      addresses: [
        { isOutdated: true },
        NEW_ENTRY,
        { address: '203.0.113.12', sha256: 'own' },
      ],
    },
  ],
])('the watch says "%s"', (expected, watchFields, fields) => {
  expect(getWatchView(watchFields, fields).text).toContain(expected);
});
