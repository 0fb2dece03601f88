import { LIMITS } from '@certleaf/domain';

import {
  pickBackup,
  pickTextFile,
} from '../../../../src/application/import/pickFiles.js';
import { serializeBackup } from '../../../../src/domain/export/backup.js';
import { createTestServices } from '../../support/createTestServices.js';
import { buildCertificate, NOW_MS } from '../../support/records.js';

const JPEG_TEXT = Buffer.from('ffd8ffe000104a464946', 'hex').toString();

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

test.each([
  ['a photo', 'unreadableBackup', JPEG_TEXT],
  ['over 2 MB', 'unreadableBackup', 'a'.repeat(LIMITS.maxImportByteCount + 1)],
  ['a list', 'notBackup', 'a.test'],
])(
  'a picked backup that is %s is rejected with %s',
  async (_, reason, text) => {
    const { services } = await createTestServices();
    services.files.setPickedText(text);

    await expect(pickBackup(services)).rejects.toMatchObject({ reason });
  },
);

test('a backup whose label has a replacement character can be picked', async () => {
  const label = 'B\ufffdcher';
  const { services } = await createTestServices({
    certificates: [buildCertificate({ label })],
  });
  services.files.setPickedText(
    serializeBackup(services.localStore.getOptimisticData(), NOW_MS),
  );

  const { entries } = await pickBackup(services);

  expect(entries).toMatchObject([{ label }]);
});
