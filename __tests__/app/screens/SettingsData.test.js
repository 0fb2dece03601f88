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
import { loseNextResponse } from '../support/loseNextResponse.js';
import { buildCertificate, NOW_MS } from '../support/records.js';
import { renderApp } from '../support/renderApp.js';
import { pressLabel, pressText, setSwitch } from './support/userActions.js';

const BACKUP_SETTINGS = {
  ...DEFAULT_SETTINGS,
  reminderDays: [45, 10],
  autoRenewEnabled: false,
};

function renderSettings(options) {
  return renderApp({
    route: { name: 'Settings' },
    certificates: [buildCertificate()],
    ...options,
  });
}

/** Picks a backup of hosts, with BACKUP_SETTINGS, on a phone with example.org. */
async function renderRestore(hosts, handlers) {
  const app = await renderSettings({
    handlers: { importBatch: createImportHandler(2), ...handlers },
  });
  const certificates = hosts.map(host => buildCertificate({ host }));
  app.services.files.setPickedText(
    serializeBackup({ certificates, settings: BACKUP_SETTINGS }, NOW_MS),
    'backup.json',
  );
  await pressText('Restore a backup');
  return app;
}

function listWriteCalls(backend) {
  return backend.calls.filter(call =>
    ['importBatch', 'updateSettings'].includes(call.functionName),
  );
}

test.each([
  ['Export status as CSV', /^Nothing to export yet/],
  ['Back up as JSON', /^Nothing to back up yet/],
])('%s without certificates says so', async (title, expected) => {
  const { services } = await renderSettings({ certificates: [] });

  await pressText(title);

  expect(screen.getByText(expected)).toBeOnTheScreen();
  expect(services.files.sharedFiles).toEqual([]);
});

test('a backup can be shared offline', async () => {
  const { services } = await renderSettings({ isOnline: false });

  await pressText('Back up as JSON');

  const [{ text }] = services.files.sharedFiles;
  expect(parseBackup(text).entries).toMatchObject([{ host: 'example.org' }]);
});

test('a picked backup is previewed before anything changes', async () => {
  const { backend } = await renderRestore(['a.test', 'nas.lan', 'example.org']);

  expect(screen.getByText('backup.json')).toBeVisible();
  expect(screen.getByText('3 certificates · saved Jan 9, 2027')).toBeVisible();
  expect(screen.getByText('Preview · 1 new, 2 skipped')).toBeVisible();
  expect(listWriteCalls(backend)).toEqual([]);
});

test('a restore sends its settings and entries in one request', async () => {
  const { backend } = await renderRestore(['a.test']);

  await pressText('Restore 1 certificate');

  expect(listWriteCalls(backend)).toMatchObject([
    { request: { entries: [{ host: 'a.test' }], settings: BACKUP_SETTINGS } },
  ]);
});

test('a restore can leave the settings out', async () => {
  const { backend } = await renderRestore(['a.test']);
  await setSwitch('Also restore its settings', false);

  await pressText('Restore 1 certificate');

  expect(backend.getRequests('importBatch')[0].settings).toBeUndefined();
});

test('a backup without certificates can restore its settings', async () => {
  await renderRestore([]);

  await pressText('Restore the settings');

  expect(screen.getByText('Your settings were restored.')).toBeVisible();
});

test('a restore after a lost response repeats its request', async () => {
  const { backend, syncNow } = await renderRestore(['a.test', 'b.test']);
  loseNextResponse(backend, 'importBatch');
  await pressText('Restore 2 certificates');
  await syncNow();

  await pressText('Restore 2 certificates');

  const [firstRequest, secondRequest] = backend.getRequests('importBatch');
  expect(secondRequest).toEqual(firstRequest);
});

test('a restore reports what it skipped and why', async () => {
  await renderRestore(['a.test', 'nas.lan', 'b.test', 'c.test']);

  await pressText('Restore 2 certificates');

  expect(screen.getByLabelText('2 Not added')).toBeVisible();
  expect(screen.getByText(/^Not publicly reachable/)).toBeOnTheScreen();
  expect(screen.getByText('Over limit')).toBeOnTheScreen();
});

describe('a restore that lacks slots', () => {
  beforeEach(async () => {
    const { services } = await renderRestore(['a.test', 'b.test', 'c.test'], {
      verifyPurchase: createGrantingHandler(),
    });
    await services.billing.addOrder('slots_5', 'finished');
  });

  test('offers to restore purchases in its preview', async () => {
    await pressText('Restore purchases');

    expect(screen.getByLabelText('Restore 3 certificates')).toBeEnabled();
  });

  test('offers to restore purchases in its summary', async () => {
    await pressText('Restore 2 certificates');

    await pressLabel('Restore purchases');

    expect(screen.getByLabelText('Import 1 more')).toBeEnabled();
  });
});

test('restoring a file that is no backup says so', async () => {
  const { services } = await renderSettings();
  services.files.setPickedText('a.test');

  await pressText('Restore a backup');

  expect(screen.getByText(/^Not a Certleaf backup/)).toBeOnTheScreen();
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
