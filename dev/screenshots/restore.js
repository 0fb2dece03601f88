import { DAY_MS, DEFAULT_SETTINGS } from '@certleaf/domain';

import { serializeBackup } from '../../src/domain/export/backup.js';
import { pressButton } from '../driver/userActions.js';
import {
  SAMPLE_ENTRIES,
  SAMPLE_HOSTS,
  seedSampleCertificates,
} from './support/certificates.js';
import { waitForSnackbarToClose, waitForText } from './support/page.js';

const BACKUP_CERTIFICATES = [
  { host: 'storefront.northwind-traders.example.com', label: 'Northwind' },
  { host: 'orders-database.northwind-traders.example.com', port: 8443 },
  ...SAMPLE_ENTRIES.slice(5),
  { host: 'backup-storage.head-office.local' },
];

async function pickBackup({ page }, certificates, settingChanges) {
  const text = serializeBackup(
    { certificates, settings: { ...DEFAULT_SETTINGS, ...settingChanges } },
    Date.now() - 7 * DAY_MS,
  );
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Restore a backup'),
  ]);
  await fileChooser.setFiles({
    name: 'certleaf-backup-2027-01-02.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });
}

export async function captureRestore(app, capture) {
  await seedSampleCertificates(app, {
    entries: [{ host: SAMPLE_HOSTS.healthy }],
  });
  await app.openRoute('Settings');
  await pickBackup(app, BACKUP_CERTIFICATES, { reminderDays: [45, 10] });
  await capture('preview');

  await app.setOffline(true);
  await capture('offline');
  await app.setOffline(false);

  const removeFault = await app.injectFault('importBatch', 'lostResponse');
  await pressButton(app.page, 'Restore 8 certificates');
  await waitForText(app.page, 'Can’t reach Certleaf');
  await capture('failed');
  await removeFault();
  await app.syncNow();

  await pressButton(app.page, 'Restore 8 certificates');
  await waitForText(app.page, 'Restore finished');
  await waitForSnackbarToClose(app.page);
  await capture('summary');
}

export async function captureRestoreWithoutSlots(app, capture) {
  await app.openRoute('Settings');
  await pickBackup(app, BACKUP_CERTIFICATES);
  await capture('preview-over-limit');

  await pressButton(app.page, 'Restore 3 certificates');
  await waitForText(app.page, 'Partly restored');
  await capture('summary-over-limit');

  await seedSampleCertificates(app, { entries: [] });
  await capture('summary-more-slots');
}

export async function captureUnusualBackups(app, capture) {
  await app.openRoute('Settings');
  await pickBackup(app, [], { reminderDays: [0] });
  await capture('damaged');
  await waitForSnackbarToClose(app.page);

  await pickBackup(app, [], {
    reminderDays: [],
    expiryDayAlert: false,
    failAlertAfter: 5,
  });
  await capture('settings-only');
}
