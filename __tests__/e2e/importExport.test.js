import assert from 'node:assert/strict';

import {
  fillField,
  getButton,
  openTab,
  pressButton,
} from '../../dev/driver/userActions.js';
import {
  listSavedCertificates,
  listSavedHosts,
  seedCertificates,
} from './support/certificates.js';
import { testApp } from './support/testApp.js';

const SETUP_ENTRIES = [
  {
    host: 'api.example.org',
    port: 8443,
    connectHost: 'self-signed.example.com',
    acceptedFindings: ['selfSigned'],
    label: 'Bücher & Söhne',
    tags: ['Bücher', 'EU'],
    paused: false,
    reminderDays: [45, 5],
    expiryDayAlert: false,
    autoRenewEnabled: false,
  },
  {
    host: 'example.org',
    port: 443,
    connectHost: null,
    acceptedFindings: [],
    label: null,
    tags: [],
    paused: false,
    reminderDays: null,
    expiryDayAlert: null,
    autoRenewEnabled: true,
  },
  {
    host: 'mail.example.net',
    port: 993,
    connectHost: null,
    acceptedFindings: [],
    label: '=Mail',
    tags: ['EU'],
    paused: true,
    reminderDays: [],
    expiryDayAlert: true,
    autoRenewEnabled: false,
  },
];

/** Returns the backend's certificates with the fields of SETUP_ENTRIES. */
async function listSetupEntries(app) {
  const fieldNames = Object.keys(SETUP_ENTRIES[0]);
  return (await listSavedCertificates(app)).map(certificate =>
    Object.fromEntries(fieldNames.map(name => [name, certificate[name]])),
  );
}

async function deleteCloudData(page) {
  await openTab(page, 'Settings');
  await pressButton(page, 'Delete cloud data');
  await pressButton(page, 'Delete all');
  await page.getByText('Your cloud data was deleted.').waitFor();
}

testApp(
  'acceptance 3: an import marks lines and fills the slots',
  async app => {
    const { page } = app;
    const lines = [
      'https://www.example.com/pricing',
      'api.example.org:8443',
      'example.org',
      'printer.local',
      'blog.example.net',
    ];
    await seedCertificates(app, ['example.org']);

    await pressButton(page, 'Import a list');
    await fillField(page, 'Domains or URLs', lines.join('\n'));
    await page.getByText('Preview · 5 entries').waitFor();
    const badges = page.getByText(/^(New|Duplicate|Invalid|Over limit)$/);
    await badges.nth(4).waitFor();
    assert.deepEqual(await badges.allTextContents(), [
      'New',
      'New',
      'Duplicate',
      'Invalid',
      'Over limit',
    ]);

    await pressButton(page, 'Import 2 domains');
    await page.getByText('Import finished').waitFor();
    await page.getByLabel('2 Added').waitFor();
    await page.getByLabel('3 Not added').waitFor();
    await pressButton(page, 'Done');

    await getButton(page, /slots used$/)
      .getByText('3/3 used')
      .waitFor();
    assert.deepEqual(await listSavedHosts(app), [
      'api.example.org',
      'example.org',
      'www.example.com',
    ]);
  },
);

testApp('acceptance 11: a backup restores the same setup', async app => {
  const { page } = app;
  const settings = {
    reminderDays: [60, 2],
    expiryDayAlert: false,
    failAlertAfter: 5,
    autoRenewEnabled: true,
    checkIntervalHours: 6,
  };
  await app.callFunction('importBatch', { entries: SETUP_ENTRIES });
  await app.callFunction('updateSettings', settings);
  await app.syncNow();

  await openTab(page, 'Settings');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Back up as JSON'),
  ]);
  await deleteCloudData(page);
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Restore a backup'),
  ]);
  await fileChooser.setFiles(await download.path());
  await pressButton(page, 'Restore 3 certificates');
  await page.getByText('Restore finished').waitFor();

  assert.deepEqual(await listSetupEntries(app), SETUP_ENTRIES);
  assert.deepEqual(
    (await app.callFunction('getInstallation')).settings,
    settings,
  );
});

testApp('acceptance 12: deleting cloud data leaves no record', async app => {
  await seedCertificates(app, ['expired.example.com']);

  await deleteCloudData(app.page);
  await openTab(app.page, 'Certificates');
  await app.syncNow();

  await app.page.getByText('Add your first domain').waitFor();
  await assert.rejects(app.callFunction('getInstallation'), {
    code: 'not-found',
  });
});
