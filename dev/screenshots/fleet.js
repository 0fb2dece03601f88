import { DEFAULT_SETTINGS, LIMITS } from '@certleaf/domain';

import { serializeBackup } from '../../src/domain/backup.js';
import { getButton } from '../driver/userActions.js';
import {
  FLEET,
  LONGEST_HOST,
  LONGEST_LABEL,
  seedFleet,
} from './support/fleet.js';
import { waitForSnackbarToClose } from './support/waitForSnackbarToClose.js';

const SHORT_LIST = [
  'https://www.example.com/pricing',
  'expiring.example.com:8443',
  'example.org',
  'printer.local',
  'blog.example.net',
];

/** 60 rows, of which 3 are invalid and every 8th never answers. */
const LONG_TABLE = [
  'Host,Port,Label',
  `${LONGEST_HOST},443,"${LONGEST_LABEL}"`,
  ...Array.from({ length: 56 }, (_, index) =>
    index % 8 === 0
      ? `timeout.example.com,${8000 + index},`
      : `site-${index}.example.com,443,Client ${index}`,
  ),
  '*.example.org,443,',
  'ops@example.org,443,',
  'example.net,70000,',
];

function pasteLines({ page }, lines) {
  return page.getByLabel('Domains or URLs').fill(lines.join('\n'));
}

async function restoreText(app, text) {
  const [fileChooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    getButton(app.page, 'Restore a backup').click(),
  ]);
  await fileChooser.setFiles({
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });
}

export async function captureHealth(app, capture) {
  await app.openRoute('Health');
  await app.page.getByText('Nothing to report yet').waitFor();
  await capture('health-empty');

  await seedFleet(app, { entries: FLEET.slice(5, 8) });
  await capture('health-healthy');

  await seedFleet(app, { entries: FLEET.toSpliced(5, 3), productIds: [] });
  await capture('health');

  await getButton(app.page, 'Share report').click();
  await capture('health-share');
  await getButton(app.page, 'Close sheet').click();

  await app.setOffline(true);
  await capture('health-offline');
}

async function launchWithoutCache(app, faultName) {
  await app.quit();
  await app.page.evaluate(() => localStorage.clear());
  await app.injectFault('getInstallation', faultName);
  await app.launch();
  await app.openRoute('Health');
}

export async function captureHealthLoading(app, capture) {
  await launchWithoutCache(app, 'noResponse');
  await capture('health-loading');
}

export async function captureHealthError(app, capture) {
  await launchWithoutCache(app, 'serverError');
  await app.page.getByText('Couldn’t load the report').waitFor();
  await capture('health-error');
}

export async function captureImport(app, capture) {
  await seedFleet(app, { entries: [{ host: 'example.org' }], productIds: [] });
  await app.openRoute('Import');
  await capture('import-empty');

  await pasteLines(app, [
    'example.org '.repeat(LIMITS.maxImportEntryCount + 1),
  ]);
  await app.page.getByText('the most Certleaf reads').waitFor();
  await capture('import-too-many');

  await pasteLines(app, SHORT_LIST);
  await capture('import-preview');

  await app.setOffline(true);
  await capture('import-offline');
  await app.setOffline(false);

  await getButton(app.page, 'Import 2 domains').click();
  await app.page.getByText('Import finished').waitFor();
  await capture('import-summary');
}

export async function captureLongImport(app, capture) {
  await seedFleet(app, { entries: [], productIds: ['slots_500'] });
  await app.openRoute('Import');
  await pasteLines(app, LONG_TABLE);
  await capture('import-long');

  await app.page.getByLabel('Invalid 3').click();
  await capture('import-long-invalid');

  await getButton(app.page, 'Import 57 domains').click();
  await app.page.getByText('Running the first checks').waitFor();
  const removeFault = await app.injectFault('listCertificates', 'serverError');
  await capture('import-checking');
  await removeFault();

  await app.page.getByText('Import finished').waitFor({ timeout: 120_000 });
  await getButton(app.page, 'Done').click();
  await app.openRoute('Health');
  await capture('health-large');
}

export async function captureBackupAndDeletion(app, capture) {
  const certificates = FLEET.slice(1, 6);
  const backupText = serializeBackup(
    { certificates, settings: DEFAULT_SETTINGS },
    Date.now(),
  );
  await app.openRoute('Settings');
  await getButton(app.page, 'Delete cloud data').click();
  await capture('delete-confirmation');
  await getButton(app.page, 'Cancel').click();

  await restoreText(app, backupText.slice(0, 200));
  await capture('restore-damaged');

  await restoreText(app, backupText);
  await app.page.getByText('Partly restored').waitFor();
  await waitForSnackbarToClose(app.page);
  await capture('restore-summary');

  await seedFleet(app, { entries: [], productIds: ['slots_5'] });
  await capture('restore-more-slots');
}
