import { getImportSummary } from '../../../../src/screens/ImportSummary/importSummary.js';
import { getSummaryHeadline } from '../../../../src/screens/ImportSummary/summaryHeadline.js';
import { buildCertificate } from '../../support/records.js';

/** Returns the summary of one added certificate per item of fieldsList. */
function summarizeAdded(fieldsList) {
  const certificates = fieldsList.map(buildCertificate);
  const rows = certificates.map(({ id }) => ({ id, outcome: 'added' }));
  return getImportSummary(rows, certificates);
}

function getListedStatuses(statuses) {
  return summarizeAdded(statuses.map(status => ({ status })))
    .items.filter(({ type }) => type === 'certificate')
    .map(({ value }) => value.status);
}

test('added certificates keep their order while a first check is pending', () => {
  const statuses = ['ok', 'pending', 'expired'];

  expect(getListedStatuses(statuses)).toEqual(statuses);
});

test('added certificates are listed worst first after the first checks', () => {
  expect(getListedStatuses(['ok', 'error', 'expired'])).toEqual([
    'expired',
    'error',
    'ok',
  ]);
});

test('the headline warns with the number of problems', () => {
  const statuses = ['ok', 'expiring', 'expired', 'invalid', 'error'];
  const summary = summarizeAdded(statuses.map(status => ({ status })));

  expect(getSummaryHeadline(summary, {})).toMatchObject({
    tone: 'warning',
    message: '3 certificates have a problem.',
  });
});

test('the headline waits for the first check of a paused certificate', () => {
  const summary = summarizeAdded([{ status: 'pending', paused: true }]);

  expect(getSummaryHeadline(summary, {}).title).toBe(
    'Running the first checks',
  );
});

test('the names that Add would reject are reported as not public', () => {
  const { nonPublicViews } = summarizeAdded([
    { host: 'vpn.test', failureReason: 'dns', findings: ['privateAddress'] },
    { host: 'nas', failureReason: 'dns' },
    { host: 'unresolved.test', failureReason: 'dns' },
  ]);

  expect(nonPublicViews.map(view => view.host)).toEqual(['vpn.test', 'nas']);
});

test('a row that a sync shows as saved counts as added', () => {
  const certificate = buildCertificate();
  const rows = [{ id: certificate.id, outcome: 'slotLimit' }];

  expect(getImportSummary(rows, [certificate])).toMatchObject({
    addedCount: 1,
    overLimitCount: 0,
  });
});

test('a header is listed, but is no failure', () => {
  const row = { input: 'Host,Port', outcome: 'skipped' };

  expect(getImportSummary([row], [])).toMatchObject({
    notAddedCount: 0,
    items: [{ value: 'Skipped lines' }, { value: row }],
  });
});
