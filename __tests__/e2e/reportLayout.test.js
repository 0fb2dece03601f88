import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { launchChromium } from '../../dev/driver/chromium.js';
import {
  LONGEST_HOST,
  LONGEST_LABEL,
} from '../../dev/screenshots/support/certificates.js';
import { createCertificateReport } from '../../src/domain/report/certificateReport.js';
import { PAGE } from '../../src/domain/report/pageLayout.js';
import { createSummaryReport } from '../../src/domain/report/summaryReport.js';
import {
  buildCertificate,
  buildSnapshot,
  NOW_MS,
} from '../app/support/records.js';

// The printable area on iOS, which is smaller in CSS pixels than on Android.
const IOS_PIXELS_PER_POINT = 1.25;
const toPrintablePixels = points =>
  Math.floor((points - 2 * PAGE.margin) * IOS_PIXELS_PER_POINT);
const viewport = {
  width: toPrintablePixels(PAGE.width),
  height: toPrintablePixels(PAGE.height),
};

const LONGEST_CERTIFICATE = buildCertificate({
  host: LONGEST_HOST,
  label: LONGEST_LABEL,
  status: 'invalid',
  failureReason: 'hostnameMismatch',
  findings: ['hostnameMismatch'],
});
const CERTIFICATE_VIEWS = [
  LONGEST_CERTIFICATE,
  ...Array.from({ length: 199 }, (_, index) =>
    buildCertificate({
      host: `host${index}.example.org`,
      label: index % 3 === 0 ? 'Storefront' : null,
    }),
  ),
].map(certificate => ({ ...certificate, daysLeft: 60 }));
const REPORTS = {
  certificate: createCertificateReport(
    LONGEST_CERTIFICATE,
    buildSnapshot(LONGEST_CERTIFICATE),
    NOW_MS,
  ),
  summary: createSummaryReport(CERTIFICATE_VIEWS, NOW_MS),
};

const browser = await launchChromium();
const page = await browser.newPage({ viewport });
after(() => browser.close());

test('each table of 200 certificates fits one page', async () => {
  await page.setContent(REPORTS.summary.html);

  const heights = await page
    .locator('div:has(> table)')
    .evaluateAll(blocks => blocks.map(block => block.offsetHeight));

  assert.ok(heights.length > 1);
  assert.deepEqual(
    heights.filter(height => height > viewport.height),
    [],
  );
});

for (const [reportName, { html }] of Object.entries(REPORTS)) {
  test(`the longest host stays inside the margins of the ${reportName} report`, async () => {
    await page.setContent(html);

    const width = await page.evaluate(() => document.body.scrollWidth);

    assert.equal(width, viewport.width);
  });
}
