import { DAY_MS } from '@certleaf/domain';

import {
  getHealthHeadline,
  getHealthReport,
} from '../../../../src/domain/certificates/healthReport.js';
import {
  buildCertificateView,
  buildPendingCertificate,
  toCertificateView,
  NOW_MS,
} from '../../support/records.js';

const TIMEOUT = { failureReason: 'timeout', statusSince: NOW_MS - DAY_MS };
const INCOMPLETE_CHAIN = {
  failureReason: 'untrusted',
  findings: ['incompleteChain'],
};

function getReport(fieldSets) {
  return getHealthReport(fieldSets.map(buildCertificateView), NOW_MS);
}

function getSummaries(report) {
  return report.priorityIssues.map(issue => issue.summary);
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
  expect(report.severityCounts).toEqual({ ok: 2, warning: 1, danger: 2 });
});

test('a paused certificate is counted but is no issue', () => {
  expect(getReport([{ daysLeft: -3, paused: true }])).toMatchObject({
    pausedCount: 1,
    statusCounts: { expired: 1 },
    attentionCount: 0,
    priorityIssues: [],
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
    'Expired 2 days ago',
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

test('a new 6-day certificate that renews automatically is no issue', () => {
  const report = getReport([
    { daysLeft: 6, notBefore: NOW_MS, autoRenewEnabled: true },
  ]);

  expect(report.priorityIssues).toEqual([]);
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
  const report = getHealthReport(
    [toCertificateView(buildPendingCertificate())],
    NOW_MS,
  );

  expect(report.distribution.filter(({ count }) => count > 0)).toEqual([]);
});

test.each([
  ['All healthy', [{}]],
  ['1 needs attention', [{}, TIMEOUT]],
  ['2 need attention', [{ daysLeft: 20 }, TIMEOUT]],
  ['Nothing needs attention', [{}, { ...TIMEOUT, paused: true }]],
  ['Monitoring is paused', [{ paused: true }]],
  ['Waiting for the first checks', [{ lastCheckedAt: null }]],
])('the headline can be "%s"', (expected, fieldSets) => {
  expect(getHealthHeadline(getReport(fieldSets))).toBe(expected);
});
