import { getImportSummary } from '../../../../src/screens/ImportSummary/importSummary.js';
import { buildCertificate } from '../../support/records.js';

function getListedStatuses(statuses) {
  const certificates = statuses.map(status => buildCertificate({ status }));
  const rows = certificates.map(({ id }) => ({
    outcome: 'added',
    certificateId: id,
  }));
  return getImportSummary(rows, certificates)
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
