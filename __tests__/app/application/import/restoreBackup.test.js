import { DEFAULT_SETTINGS, LIMITS } from '@certleaf/domain';

import { pickTextFile } from '../../../../src/application/import/pickTextFile.js';
import { restoreBackup } from '../../../../src/application/import/restoreBackup.js';
import { queueEdit } from '../../../../src/application/sync/queueEdit.js';
import { syncData } from '../../../../src/application/sync/syncData.js';
import {
  parseBackup,
  serializeBackup,
} from '../../../../src/domain/export/backup.js';
import { createTestServices } from '../../support/createTestServices.js';
import { createImportHandler } from '../../support/handlers.js';
import { buildCertificate, NOW_MS } from '../../support/records.js';

const BACKUP_TEXT = serializeBackup(
  {
    certificates: [buildCertificate()],
    settings: { ...DEFAULT_SETTINGS, reminderDays: [45] },
  },
  NOW_MS,
);

test('queued edits and the settings reach the backend before the import', async () => {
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

  await restoreBackup(services, BACKUP_TEXT);

  const writeNames = backend.calls
    .map(call => call.functionName)
    .filter(name => !/^(get|list)/.test(name));
  expect(writeNames).toEqual([
    'deleteCertificates',
    'updateSettings',
    'importBatch',
  ]);
});

test('a rejected backup sends no request', async () => {
  const { services, backend } = await createTestServices();

  await expect(
    restoreBackup(services, BACKUP_TEXT.slice(0, -20)),
  ).rejects.toMatchObject({ reason: 'damagedBackup' });
  expect(backend.calls).toEqual([]);
});

test.each([
  ['empty', 'emptyFile', '\ufeff\r\n'],
  ['Latin-1', 'notText', Buffer.from('Bücher', 'latin1').toString()],
  ['UTF-16', 'notText', Buffer.from('a.test', 'utf16le').toString()],
  ['over 2 MB', 'tooLarge', 'a'.repeat(LIMITS.maxImportByteCount + 1)],
])('a picked file that is %s is rejected with %s', async (_, reason, text) => {
  const { services } = await createTestServices();
  services.files.setPickedText(text);

  await expect(pickTextFile(services)).rejects.toMatchObject({ reason });
});

test('a backup whose label has a replacement character can be picked', async () => {
  const label = 'B\ufffdcher';
  const { services } = await createTestServices({
    certificates: [buildCertificate({ label })],
  });
  services.files.setPickedText(
    serializeBackup(services.localStore.getOptimisticData(), NOW_MS),
  );

  const text = await pickTextFile(services);

  expect(parseBackup(text).entries).toMatchObject([{ label }]);
});
