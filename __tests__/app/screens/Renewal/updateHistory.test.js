import { DAY_MS } from '@certleaf/domain';

import { getUpdateRecords } from '../../../../src/screens/Renewal/updateHistory.js';
import {
  buildCertificate,
  buildSnapshot,
  NOW_MS,
} from '../../support/records.js';

const certificate = buildCertificate({ daysLeft: 29 });
const oldSnapshot = buildSnapshot(certificate);

function getNewestRecord(fields) {
  const newSnapshot = {
    ...oldSnapshot,
    firstSeenAt: NOW_MS,
    notAfter: NOW_MS + 90 * DAY_MS,
    ...fields,
  };
  return getUpdateRecords([newSnapshot, oldSnapshot], [])[0];
}

test.each([
  ['Renewed with 29 days left', {}],
  ['Renewed after it expired', { firstSeenAt: NOW_MS + 31 * DAY_MS }],
  ['Replaced, not extended', { notAfter: NOW_MS + DAY_MS }],
  [
    'Replaced by an invalid certificate',
    { chain: [{ findings: ['selfSigned'] }] },
  ],
  ['Also served', { replacedSha256s: [] }],
])('an update record is titled "%s"', (expected, fields) => {
  expect(getNewestRecord(fields).title).toBe(expected);
});

test.each([
  ['Example Trust → Sectigo', { issuerOrganization: 'Sectigo' }],
  ['new key', { publicKeySha256: 'ff'.repeat(32) }],
  ['same key', {}],
])('an update record notes "%s"', (expected, fields) => {
  expect(getNewestRecord(fields).caption).toContain(expected);
});

test('a renewal is compared with the leaf that it replaced, not with a sibling', () => {
  const notAfter = NOW_MS + 90 * DAY_MS;
  const sibling = { ...oldSnapshot, sha256: 'sibling', notAfter };
  const renewal = {
    ...sibling,
    firstSeenAt: NOW_MS,
    replacedSha256s: [oldSnapshot.sha256],
  };

  const [{ title }] = getUpdateRecords([renewal, sibling, oldSnapshot], []);

  expect(title).toBe('Renewed with 29 days left');
});

test('each entry of renewalLog is ordered among the snapshots by time', () => {
  const renewalLog = [
    { type: 'marked', createdAt: NOW_MS - DAY_MS },
    { type: 'marked', createdAt: NOW_MS },
    { type: 'cancelled', createdAt: NOW_MS },
  ];

  const records = getUpdateRecords([oldSnapshot], renewalLog);

  expect(records.map(({ title }) => title)).toEqual([
    'You cancelled the watch',
    'You marked it renewed',
    'You marked it renewed',
    'First seen',
  ]);
});
