/**
 * @jest-environment ./__tests__/app/support/timeZoneEnvironment.cjs
 * @time-zone Pacific/Kiritimati
 */
// At UTC+14, NOW_MS is Jan 10, 02:00, and 14:00 UTC is 04:00 of the next day.
import { buildAlertItems, DAY_MS, DEFAULT_SETTINGS } from '@certleaf/domain';
import { screen } from '@testing-library/react-native';
import Papa from 'papaparse';

import { serializeStatusCsv } from '../../../src/domain/export/csv.js';
import { buildItemNotifications } from '../../../src/domain/notifications/eventNotifications.js';
import { createCertificateReport } from '../../../src/domain/report/certificateReport.js';
import { createSummaryReport } from '../../../src/domain/report/summaryReport.js';
import {
  buildCertificate,
  buildCertificateView,
  buildEvent,
  NOW_MS,
} from '../support/records.js';
import { renderApp } from '../support/renderApp.js';
import { renderCertificateScreen } from './support/renderCertificateScreen.js';

describe('Details', () => {
  const certificate = {
    failureReason: 'untrusted',
    findings: ['revoked'],
    findingDetails: { revoked: { revokedAt: Date.parse('2027-01-07T14:00Z') } },
  };

  test.each([
    /60 days left\W+Mar 11, 2027/,
    'Mar 11, 2027, 04:00',
    /revoked this certificate on Jan 8, 2027 \(/,
  ])('shows the local date in %s', async expected => {
    await renderCertificateScreen('Details', { certificate });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('shows no UTC time', async () => {
    await renderCertificateScreen('Details', { certificate });

    expect(screen.queryByText(/UTC/)).toBeNull();
  });
});

describe('an alert that the backend worded in UTC', () => {
  const certificate = buildCertificate();
  const event = buildEvent(certificate, {
    type: 'expiryDay',
    summary: 'Expires within 24 hours (Jan 9, 2027, 14:00 UTC)',
    daysLeft: 0,
  });
  const records = { certificates: [certificate], events: [event] };
  const expected = 'Expires within 24 hours (Jan 10, 04:00)';

  test.each(['Alerts', 'History'])('has the local time in %s', async name => {
    const route = { name, params: { certificateId: certificate.id } };

    await renderApp({ ...records, route });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('has the local time in its notification', () => {
    const items = buildAlertItems({ ...records, settings: DEFAULT_SETTINGS });

    expect(buildItemNotifications(items)[0].body).toBe(expected);
  });
});

describe.each([
  {
    subject: 'a leaf',
    certificate: { daysLeft: -3, findings: ['expired'] },
    expectedText: 'Expired 3 days ago',
    expectedDaysLeft: '-3',
  },
  {
    subject: 'a leaf after its intermediate',
    certificate: {
      daysLeft: -3,
      findings: ['expired', 'intermediateExpired'],
      expiresAt: NOW_MS - 9.5 * DAY_MS,
      expiringIntermediate: 'Example CA 1',
    },
    expectedText: 'Chain expired 10 days ago',
    expectedDaysLeft: '-10',
  },
])(
  'the expiry of $subject',
  ({ certificate, expectedText, expectedDaysLeft }) => {
    const certificateView = buildCertificateView(certificate);

    test.each(['Certificates', 'Details', 'Health'])(
      `is "${expectedText}" in %s`,
      async routeName => {
        await renderCertificateScreen(routeName, { certificate });

        expect(screen.getByText(new RegExp(expectedText))).toBeOnTheScreen();
      },
    );

    test('is the same in the PDF of the certificate', () => {
      expect(
        createCertificateReport(certificateView, null, NOW_MS).html,
      ).toContain(expectedText);
    });

    test('is the same in the PDF of all certificates', () => {
      expect(createSummaryReport([certificateView], NOW_MS).html).toContain(
        expectedText,
      );
    });

    test(`is ${expectedDaysLeft} days left in the CSV`, () => {
      const csv = serializeStatusCsv([certificateView]);

      const [row] = Papa.parse(csv, { header: true }).data;
      expect(row['Days left']).toBe(expectedDaysLeft);
    });
  },
);
