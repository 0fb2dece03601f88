import { DAY_MS } from '@certleaf/domain';

import { createCertificateReport } from '../../../../src/domain/report/certificateReport.js';
import { getReportProblems } from '../../../../src/domain/report/reportProblems.js';
import { ESCAPED_MARKUP, MARKUP } from '../../support/markup.js';
import {
  buildCertificateView,
  buildPendingCertificate,
  buildSnapshot,
  NOW_MS,
  toCertificateView,
} from '../../support/records.js';

function buildReport(fields, snapshotFields) {
  const certificate = buildCertificateView(fields);
  const snapshot = buildSnapshot(certificate, snapshotFields);
  return createCertificateReport(certificate, snapshot, NOW_MS);
}

describe('createCertificateReport', () => {
  test('a long endpoint wraps at its dots', () => {
    const host = 'checkout.payments.production.example.com';

    expect(buildReport({ host, port: 8443 }).html).toContain(
      'checkout<wbr>.payments<wbr>.production<wbr>.example.com:8443',
    );
  });

  test.each([
    'No problems found',
    'Mar 10, 2027, 14:00 UTC',
    'ECDSA P-256',
    'A1A1 A1A1',
    'TLS 1.3 · TLS_AES_256_GCM_SHA384',
    'Exact match',
    'Example Root',
  ])('shows "%s" for a healthy certificate', expectedText => {
    expect(buildReport().html).toContain(expectedText);
  });

  test('gives a finding with the command that verifies its fix', () => {
    const { html } = buildReport({
      failureReason: 'untrusted',
      findings: ['incompleteChain'],
    });

    expect(html).toMatch(/Fix now.*-showcerts/s);
    expect(html).not.toContain('No problems found');
  });

  test('does not present the snapshot of a failing host as current', () => {
    const { html } = buildReport({ status: 'error', failureReason: 'timeout' });

    expect(html).toContain('Last certificate seen');
  });

  test('gives no assessment of a certificate that was never checked', () => {
    const certificate = toCertificateView(buildPendingCertificate());

    const { html } = createCertificateReport(certificate, null, NOW_MS);

    expect(html).toContain('Not checked yet');
    expect(html).not.toMatch(/No problems found|Low risk/);
  });

  test.each([
    ['label', { label: MARKUP }, {}],
    ['subject', {}, { subject: MARKUP }],
    ['issuer', {}, { issuer: MARKUP }],
    ['SAN', {}, { sans: [MARKUP] }],
  ])('escapes the %s', (_, fields, snapshotFields) => {
    const { html } = buildReport(fields, snapshotFields);

    expect(html).toContain(ESCAPED_MARKUP);
    expect(html).not.toContain('<img');
  });

  test('makes a file name of an IPv6 address and a port', () => {
    const { fileName } = buildReport({ host: '2606:4700::1', port: 8443 });

    expect(fileName).toBe('certleaf-2606-4700-1-8443-2027-01-09.pdf');
  });

  test('keeps the file name of the longest host within 255 bytes', () => {
    const { fileName } = buildReport({ host: 'a'.repeat(253) });

    expect(fileName.length).toBeLessThanOrEqual(255);
  });
});

describe('getReportProblems', () => {
  test.each([
    [{ daysLeft: 20 }, 'renewalDue', 'warning'],
    [{ daysLeft: 3 }, 'renewalDue', 'danger'],
    [{ daysLeft: 3, reminderDays: [] }, 'renewalDue', 'danger'],
    [
      {
        expiresAt: NOW_MS + 3 * DAY_MS,
        expiringIntermediate: 'Example CA 1',
        findings: ['intermediateExpiresBeforeLeaf'],
      },
      'intermediateExpiresBeforeLeaf',
      'danger',
    ],
  ])('reports the expiry of %j as %s (%s)', (fields, code, severity) => {
    const certificate = buildCertificateView(fields);

    expect(getReportProblems(certificate, NOW_MS)).toMatchObject([
      { code, severity },
    ]);
  });
});
