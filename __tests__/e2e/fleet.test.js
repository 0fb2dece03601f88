import assert from 'node:assert/strict';

import { getButton } from '../../dev/driver/userActions.js';
import { testApp } from './support/testApp.js';

const SETUP_ENTRIES = [
  {
    host: 'api.example.org',
    port: 8443,
    label: 'Bücher & Söhne',
    paused: false,
    reminderDays: [45, 5],
    expiryDayAlert: false,
    autoRenewEnabled: false,
  },
  {
    host: 'example.org',
    port: 443,
    label: null,
    paused: false,
    reminderDays: null,
    expiryDayAlert: null,
    autoRenewEnabled: true,
  },
  {
    host: 'mail.example.net',
    port: 993,
    label: '=Mail',
    paused: true,
    reminderDays: [],
    expiryDayAlert: true,
    autoRenewEnabled: false,
  },
];

function getVisibleText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

/** Returns the backend's certificates with the fields of SETUP_ENTRIES. */
async function listSetupEntries(app) {
  const { certificates } = await app.callFunction('listCertificates');
  const fieldNames = Object.keys(SETUP_ENTRIES[0]);
  return certificates
    .sort((first, second) => first.host.localeCompare(second.host))
    .map(certificate =>
      Object.fromEntries(fieldNames.map(name => [name, certificate[name]])),
    );
}

async function deleteCloudData(page) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await getButton(page, 'Delete cloud data').click();
  await getButton(page, 'Delete all').click();
  await page.getByText('Your cloud data was deleted.').waitFor();
}

testApp(
  'an import marks duplicate and invalid lines and stops at the slot limit',
  async app => {
    const { page } = app;
    const lines = [
      'https://www.example.com/pricing',
      'api.example.org:8443',
      'example.org',
      'printer.local',
      'blog.example.net',
    ];
    await app.callFunction('addCertificate', { host: 'example.org' });
    await app.syncNow();

    await getButton(page, 'Import a list').click();
    await page.getByLabel('Domains or URLs').fill(lines.join('\n'));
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

    await getButton(page, 'Import 2 domains').click();
    await page.getByText('Import finished').waitFor();
    await page.getByLabel('2 Added').waitFor();
    await page.getByLabel('3 Not added').waitFor();
    await getButton(page, 'Done').click();

    await getVisibleText(page, '3/3 used').waitFor();
    assert.deepEqual(
      (await listSetupEntries(app)).map(({ host }) => host),
      ['api.example.org', 'example.org', 'www.example.com'],
    );
  },
);

testApp(
  'a backup restores the same hosts, ports, overrides and settings',
  async app => {
    const { page } = app;
    const settings = {
      reminderDays: [60, 2],
      expiryDayAlert: false,
      failAlertAfter: 5,
    };
    await app.callFunction('importBatch', { entries: SETUP_ENTRIES });
    await app.callFunction('updateSettings', settings);
    await app.syncNow();

    await page.getByRole('tab', { name: 'Settings' }).click();
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      getButton(page, 'Back up as JSON').click(),
    ]);
    await deleteCloudData(page);
    const [fileChooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      getButton(page, 'Restore a backup').click(),
    ]);
    await fileChooser.setFiles(await download.path());
    await page.getByText('Restore finished').waitFor();

    assert.deepEqual(await listSetupEntries(app), SETUP_ENTRIES);
    assert.deepEqual(
      (await app.callFunction('getInstallation')).settings,
      settings,
    );
  },
);

testApp(
  'deleting cloud data empties the list and removes the installation',
  async app => {
    await app.callFunction('addCertificate', { host: 'expired.example.com' });
    await app.syncNow();

    await deleteCloudData(app.page);
    await app.page.getByRole('tab', { name: 'Certificates' }).click();
    await app.syncNow();

    await app.page.getByText('Add your first domain').waitFor();
    await assert.rejects(app.callFunction('getInstallation'), {
      reason: 'notFound',
    });
  },
);
