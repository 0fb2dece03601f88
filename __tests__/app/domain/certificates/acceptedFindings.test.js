import { DEFAULT_SETTINGS } from '@certleaf/domain';

import { listIssues } from '../../../../src/domain/certificates/issues.js';
import { getRowCaption } from '../../../../src/domain/certificates/rowCaption.js';
import { serializeStatusCsv } from '../../../../src/domain/export/csv.js';
import { createCertificateReport } from '../../../../src/domain/report/certificateReport.js';
import { getChecklist } from '../../../../src/screens/Details/checklist.js';
import { getHistoryItems } from '../../../../src/screens/History/historyItems.js';
import { getGuides } from '../../../../src/screens/Renewal/guides.js';
import { buildCertificateView, NOW_MS } from '../../support/records.js';

const FINDINGS = ['selfSigned', 'legacyTls'];
const TITLE = 'Self-signed, as expected';

const certificateView = buildCertificateView({
  findings: FINDINGS,
  acceptedFindings: FINDINGS,
  addresses: [{ failureReason: 'selfSigned', findings: FINDINGS }],
  recentChecks: [
    {
      checkedAt: NOW_MS,
      status: 'ok',
      failureReason: 'none',
      finding: 'selfSigned',
    },
  ],
});

test('Health has no issue for an accepted finding', () => {
  expect(listIssues(certificateView)).toEqual([]);
});

test('Renewal has no steps for an accepted finding', () => {
  expect(getGuides(certificateView)).toEqual([]);
});

test.each([
  [
    'the row',
    () =>
      getRowCaption(certificateView, {
        settings: DEFAULT_SETTINGS,
        nowMs: NOW_MS,
      }).text,
  ],
  ['History', () => getHistoryItems(certificateView, [], NOW_MS)[0].title],
  ['the CSV', () => serializeStatusCsv([certificateView])],
  [
    'the PDF',
    () => createCertificateReport(certificateView, null, NOW_MS).html,
  ],
])('%s lists an accepted finding as expected', (_name, getText) => {
  expect(getText()).toContain(TITLE);
});

test('the checklist neither trusts nor fails an accepted certificate', () => {
  const checklist = getChecklist({
    certificateView,
    snapshot: null,
    nowMs: NOW_MS,
  });

  expect(checklist[0]).toEqual({
    outcome: 'accepted',
    label: 'Not trusted',
    value: TITLE,
  });
  expect(checklist.map(({ outcome }) => outcome)).not.toContain('failed');
});
