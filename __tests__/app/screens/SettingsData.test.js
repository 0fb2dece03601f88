import { DEFAULT_SETTINGS } from '@certleaf/domain';
import { screen } from '@testing-library/react-native';

import {
  parseBackup,
  serializeBackup,
} from '../../../src/domain/export/backup.js';
import {
  createGrantingHandler,
  createImportHandler,
  createErrorHandler,
} from '../support/handlers.js';
import { buildCertificate, NOW_MS } from '../support/records.js';
import { renderApp } from '../support/renderApp.js';
import { pressLabel, pressText } from './support/userActions.js';

function renderSettings(options) {
  return renderApp({
    route: { name: 'Settings' },
    certificates: [buildCertificate()],
    ...options,
  });
}

test('a CSV export without certificates says so', async () => {
  await renderSettings({ certificates: [] });

  await pressText('Export status as CSV');

  expect(screen.getByText(/^Nothing to export yet/)).toBeOnTheScreen();
});

test('a backup can be shared offline', async () => {
  const { services } = await renderSettings({ isOnline: false });

  await pressText('Back up as JSON');

  const [{ text }] = services.files.sharedFiles;
  expect(parseBackup(text).entries).toMatchObject([{ host: 'example.org' }]);
});

test('a restore reports what it skipped and why', async () => {
  const certificates = ['a.test', 'nas.lan', 'b.test'].map(host =>
    buildCertificate({ host }),
  );
  const { services } = await renderSettings({
    handlers: { importBatch: createImportHandler(1) },
  });
  services.files.setPickedText(
    serializeBackup({ certificates, settings: DEFAULT_SETTINGS }, NOW_MS),
  );

  await pressText('Restore a backup');

  expect(screen.getByLabelText('2 Not added')).toBeVisible();
  expect(screen.getByText(/^Not publicly reachable/)).toBeOnTheScreen();
  expect(screen.getByText('Over limit')).toBeOnTheScreen();
});

test('a restore that lacks slots offers to restore purchases first', async () => {
  const certificates = [1, 2, 3, 4].map(port => buildCertificate({ port }));
  const { services } = await renderSettings({
    handlers: {
      importBatch: createImportHandler(2),
      verifyPurchase: createGrantingHandler(),
    },
  });
  await services.billing.addOrder('slots_5', 'finished');
  services.files.setPickedText(
    serializeBackup({ certificates, settings: DEFAULT_SETTINGS }, NOW_MS),
  );
  await pressText('Restore a backup');

  await pressLabel('Restore purchases');

  expect(screen.getByLabelText('Import 2 more')).toBeEnabled();
});

test('restoring a file that is no backup says so', async () => {
  const { services } = await renderSettings();
  services.files.setPickedText('a.test');

  await pressText('Restore a backup');

  expect(screen.getByText(/isn’t a Certleaf backup/)).toBeOnTheScreen();
});

test('cancelling the confirmation deletes nothing', async () => {
  const { backend } = await renderSettings();

  await pressText('Delete cloud data');
  await pressText('Cancel');

  expect(backend.getRequests('deleteCloudData')).toEqual([]);
});

test('confirming deletes the cloud data', async () => {
  const { backend } = await renderSettings();

  await pressText('Delete cloud data');
  await pressText('Delete all');

  expect(backend.records.installation).toBeNull();
  expect(screen.getByText('Your cloud data was deleted.')).toBeOnTheScreen();
});

test('a failed deletion is shown and keeps the data', async () => {
  const deleteCloudData = createErrorHandler('serverError');
  const { services } = await renderSettings({ handlers: { deleteCloudData } });

  await pressText('Delete cloud data');
  await pressText('Delete all');

  expect(screen.getByText(/cloud had a problem/)).toBeOnTheScreen();
  expect(services.localStore.getOptimisticData().certificates).toHaveLength(1);
});
