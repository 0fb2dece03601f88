import { DAY_MS } from '@certleaf/domain';

import {
  getHealthHeadline,
  getHealthReport,
} from '../../../../src/domain/certificates/healthReport.js';
import { describeIssue } from '../../../../src/screens/Health/issueRow.js';
import {
  buildCertificateView,
  buildPendingCertificate,
  toCertificateView,
  NOW_MS,
} from '../../support/records.js';

const TIMEOUT = { failureReason: 'timeout', statusSince: NOW_MS - DAY_MS };
const NEVER_REACHED = { ...TIMEOUT, sha256: null, expiresAt: null };
const INCOMPLETE_CHAIN = {
  failureReason: 'untrusted',
  findings: ['incompleteChain'],
};

function getReport(fieldSets) {
  return getHealthReport(fieldSets.map(buildCertificateView));
}

function getSummary(issue) {
  return describeIssue(issue, NOW_MS).summary;
}

function getSummaries(report) {
  return report.priorityIssues.map(getSummary);
}

test('counts each status', () => {
  const report = getReport([
    {},
    {},
    { daysLeft: 20 },
    { daysLeft: -3 },
    TIMEOUT,
  ]);

  expect(report.statusCounts).toEqual({
    ok: 2,
    expiring: 1,
    expired: 1,
    invalid: 0,
    error: 1,
    pending: 0,
  });
  expect(report.countsByTone).toEqual({
    ok: 2,
    warning: 1,
    danger: 2,
    neutral: 0,
  });
});

test('a paused expired certificate is neutral in the counts and the chart', () => {
  const report = getReport([{ daysLeft: -3, paused: true }]);

  const countsByTone = { danger: 0, neutral: 1 };
  expect(report).toMatchObject({
    statusCounts: { expired: 0 },
    countsByTone,
    priorityIssues: [],
  });
  expect(report.distribution[0]).toMatchObject({ count: 1, countsByTone });
});

test.each([
  [{ findings: ['legacyTls'] }, 'Outdated TLS'],
  [{ findings: ['weakKey'] }, 'Weak key'],
  [{ findings: ['addressUnreachable'] }, 'Address unreachable'],
  [{ daysLeft: 3, findings: ['weakKey'] }, 'Weak key'],
  [{ daysLeft: 20 }, 'Expires in 20 days'],
  [{ daysLeft: -3, paused: true }, 'Paused · last known expiry Jan 6'],
  [{ ...TIMEOUT, paused: true }, 'Paused · last check: Timed out'],
])('%j is worth a look as "%s"', (fields, expected) => {
  expect(getReport([fields]).reviewIssues.map(getSummary)).toEqual([expected]);
});

test.each([
  ['a leaf and a problem', [2], { daysLeft: 6 }, { daysLeft: 6 }],
  ['only a problem', [1, 1], { daysLeft: 6 }, { daysLeft: 6, sha256: 'b2' }],
  ['only a leaf', [1, 1], INCOMPLETE_CHAIN, TIMEOUT],
  ['a failure and no leaf', [1, 1], NEVER_REACHED, NEVER_REACHED],
])(
  'two hosts that share %s are in issues of %j hosts',
  (_, expectedHostCounts, firstFields, secondFields) => {
    const { priorityIssues } = getReport([firstFields, secondFields]);

    expect(priorityIssues.map(issue => issue.certificateViews.length)).toEqual(
      expectedHostCounts,
    );
  },
);

test('a shared issue says only what is true of all its hosts', () => {
  const report = getReport([TIMEOUT, { ...TIMEOUT, statusSince: NOW_MS }]);

  expect(getSummaries(report)).toEqual(['Timed out']);
});

describe('when one of three hosts has renewed their leaf', () => {
  const OLD_LEAF = { sha256: 'a1' };
  const RENEWED_LEAF = {
    sha256: 'b2',
    previousSha256: 'a1',
  };

  test('its expiry counts the hosts that are left', () => {
    const expiringFields = { ...OLD_LEAF, daysLeft: 6 };

    const report = getReport([expiringFields, expiringFields, RENEWED_LEAF]);

    expect(getSummaries(report)).toEqual([
      'Expires in 6 days · 2 of 3 hosts left',
    ]);
  });

  test('another problem does not count the renewed host', () => {
    const invalidFields = { ...OLD_LEAF, ...INCOMPLETE_CHAIN };

    const report = getReport([invalidFields, invalidFields, RENEWED_LEAF]);

    expect(getSummaries(report)).toEqual(['Incomplete chain']);
  });
});

test('issues are ordered by status, then by expiry', () => {
  const report = getReport([
    { daysLeft: 7 },
    TIMEOUT,
    { daysLeft: 2 },
    INCOMPLETE_CHAIN,
    { daysLeft: -3 },
  ]);

  expect(getSummaries(report)).toEqual([
    'Expired 3 days ago',
    'Incomplete chain',
    'Timed out · since yesterday',
    'Expires in 2 days',
    'Expires in 7 days',
  ]);
});

test('8 days left is not a priority issue', () => {
  expect(getReport([{ daysLeft: 8 }]).priorityIssues).toEqual([]);
});

test('a failure does not hide an imminent expiry', () => {
  expect(getSummaries(getReport([{ ...TIMEOUT, daysLeft: 3 }]))).toEqual([
    'Timed out · since yesterday · Expires in 3 days',
  ]);
});

test('an imminent expiry is an issue with reminders off', () => {
  const report = getReport([{ daysLeft: 3, reminderDays: [] }]);

  expect(getSummaries(report)).toEqual(['Expires in 3 days']);
});

test('a new 6-day certificate that renews automatically is neither an issue nor red', () => {
  const report = getReport([
    { daysLeft: 6, notBefore: NOW_MS, autoRenewEnabled: true },
  ]);

  expect(report.priorityIssues).toEqual([]);
  expect(report.distribution[1].countsByTone).toMatchObject({
    danger: 0,
    ok: 1,
  });
});

test('attentionCount includes an imminent expiry with reminders off', () => {
  const report = getReport([
    { daysLeft: 20 },
    { daysLeft: 3, reminderDays: [] },
  ]);

  expect(report.attentionCount).toBe(2);
});

test.each([
  [-1, 'Past'],
  [0, '0–7'],
  [7, '0–7'],
  [8, '8–30'],
  [30, '8–30'],
  [31, '31–60'],
  [61, '61–90'],
  [90, '61–90'],
  [91, '90+'],
])('%i days left falls in the bucket %s', (daysLeft, label) => {
  const { distribution } = getReport([{ daysLeft }]);

  expect(distribution.filter(({ count }) => count > 0)).toMatchObject([
    { label, count: 1 },
  ]);
});

test('a certificate without a known expiry falls in no bucket', () => {
  const report = getHealthReport([
    toCertificateView(buildPendingCertificate()),
  ]);

  expect(report.distribution.filter(({ count }) => count > 0)).toEqual([]);
});

test.each([
  ['All healthy', [{}]],
  ['1 needs attention', [{}, TIMEOUT]],
  ['2 need attention', [{ daysLeft: 20 }, TIMEOUT]],
  ['1 worth a look', [{}, { findings: ['weakKey', 'legacyTls'] }]],
  ['Nothing needs attention', [{}, { paused: true }]],
  ['Monitoring is paused', [{ paused: true }]],
  ['Waiting for the first checks', [{ lastCheckedAt: null }]],
])('the headline can be "%s"', (expected, fieldSets) => {
  expect(getHealthHeadline(getReport(fieldSets))).toBe(expected);
});
