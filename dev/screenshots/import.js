import { DEFAULT_SETTINGS, LIMITS } from '@certleaf/domain';

import { serializeBackup } from '../../src/domain/export/backup.js';
import { pressButton } from '../driver/userActions.js';
import {
  SAMPLE_ENTRIES,
  LONGEST_HOST,
  LONGEST_LABEL,
  seedSampleCertificates,
} from './support/certificates.js';
import { waitForSnackbarToClose, waitForText } from './support/page.js';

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
    pressButton(app.page, 'Restore a backup'),
  ]);
  await fileChooser.setFiles({
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });
}

export async function captureHealth(app, capture) {
  await app.openRoute('Health');
  await waitForText(app.page, 'Nothing to report yet');
  await capture('health-empty');

  await seedSampleCertificates(app, { entries: SAMPLE_ENTRIES.slice(5, 8) });
  await capture('health-healthy');

  await seedSampleCertificates(app, {
    entries: SAMPLE_ENTRIES.toSpliced(5, 3),
    productIds: [],
  });
  await capture('health');

  await pressButton(app.page, 'Share report');
  await capture('health-share');
  await pressButton(app.page, 'Close sheet');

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
  await waitForText(app.page, 'Couldn’t load the report');
  await capture('health-error');
}

export async function captureImport(app, capture) {
  await seedSampleCertificates(app, {
    entries: [{ host: 'example.org' }],
    productIds: [],
  });
  await app.openRoute('Import');
  await capture('import-empty');

  await pasteLines(app, [
    'example.org '.repeat(LIMITS.maxImportEntryCount + 1),
  ]);
  await waitForText(app.page, 'the most Certleaf reads');
  await capture('import-too-many');

  await pasteLines(app, SHORT_LIST);
  await capture('import-preview');

  await app.setOffline(true);
  await capture('import-offline');
  await app.setOffline(false);

  await pressButton(app.page, 'Import 2 domains');
  await waitForText(app.page, 'Import finished');
  await capture('import-summary');
}

export async function captureLongImport(app, capture) {
  await seedSampleCertificates(app, { entries: [], productIds: ['slots_500'] });
  await app.openRoute('Import');
  await pasteLines(app, LONG_TABLE);
  await capture('import-long');

  await app.page.getByLabel('Invalid 3').click();
  await capture('import-long-invalid');

  await pressButton(app.page, 'Import 57 domains');
  await waitForText(app.page, 'Running the first checks');
  const removeFault = await app.injectFault('listCertificates', 'serverError');
  await capture('import-checking');
  await removeFault();

  await app.page.getByText('Import finished').waitFor({ timeout: 120_000 });
  await pressButton(app.page, 'Done');
  await app.openRoute('Health');
  await capture('health-large');
}

export async function captureBackupAndDeletion(app, capture) {
  const certificates = SAMPLE_ENTRIES.slice(1, 6);
  const backupText = serializeBackup(
    { certificates, settings: DEFAULT_SETTINGS },
    Date.now(),
  );
  await app.openRoute('Settings');
  await pressButton(app.page, 'Delete cloud data');
  await capture('delete-confirmation');
  await pressButton(app.page, 'Cancel');

  await restoreText(app, backupText.slice(0, 200));
  await capture('restore-damaged');

  await restoreText(app, backupText);
  await waitForText(app.page, 'Partly restored');
  await waitForSnackbarToClose(app.page);
  await capture('restore-summary');

  await seedSampleCertificates(app, { entries: [], productIds: ['slots_5'] });
  await capture('restore-more-slots');
}
