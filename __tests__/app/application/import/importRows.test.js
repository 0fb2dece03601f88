import {
  assignRowIds,
  importRows,
} from '../../../../src/application/import/importRows.js';
import { queueEdit } from '../../../../src/application/sync/queueEdit.js';
import { syncData } from '../../../../src/application/sync/syncData.js';
import { createTestServices } from '../../support/createTestServices.js';
import {
  createErrorHandler,
  createImportHandler,
} from '../../support/handlers.js';
import { buildCertificate } from '../../support/records.js';

test('a queued deletion reaches the backend before the import', async () => {
  const certificate = buildCertificate();
  const { services, backend } = await createTestServices({
    certificates: [certificate],
    handlers: { importBatch: createImportHandler(3) },
    isOnline: false,
  });
  await queueEdit(services, 'deleteCertificates', {
    certificateIds: [certificate.id],
  });
  await syncData(services);
  services.connectivity.setConnected(true);

  await importRows(
    services,
    assignRowIds(services, [{ host: 'a.test', port: 443, outcome: 'new' }]),
  );

  const writeNames = backend.calls
    .map(call => call.functionName)
    .filter(name => !/^(get|list)/.test(name));
  expect(writeNames).toEqual(['deleteCertificates', 'importBatch']);
});

test('settings are not restored while an older edit could overwrite them', async () => {
  const { services } = await createTestServices({
    handlers: {
      importBatch: createImportHandler(3),
      updateSettings: createErrorHandler('serverError'),
    },
  });
  await queueEdit(services, 'updateSettings', { failAlertAfter: 5 });

  await expect(
    importRows(services, [], { failAlertAfter: 2 }),
  ).rejects.toMatchObject({ reason: 'serverError' });
});
