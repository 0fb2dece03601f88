import { LIMITS } from '@certleaf/domain';

import { pressButton } from '../driver/userActions.js';
import {
  LONGEST_HOST,
  LONGEST_LABEL,
  SAMPLE_HOSTS,
  seedSampleCertificates,
} from './support/certificates.js';
import {
  scrollToText,
  waitForSnackbarToClose,
  waitForText,
} from './support/page.js';

const SHORT_LIST = [
  'https://www.northwind-traders.example.com/pricing',
  'expiring.northwind-traders.example.com:8443',
  SAMPLE_HOSTS.healthy,
  'printer-second-floor.office.local',
  SAMPLE_HOSTS.expiring,
];

const UNCLEAR_LINES = [
  'Client servers, January',
  'mail.northwind-traders.example.com, Mail, 993',
  'storefront.northwind-traders.example.com,30',
  'Please watch portal.birchdental.example.net too',
  'smtp://relay.northwind-traders.example.com',
];

/** 60 rows: 3 are invalid, 1 is private, and every 8th never answers. */
const LONG_TABLE = [
  'Host,Port,Label',
  `${LONGEST_HOST},443,"${LONGEST_LABEL}"`,
  ...Array.from({ length: 55 }, (_, index) =>
    index % 8 === 0
      ? `timeout.northwind-traders.example.com,${8000 + index},`
      : `storefront-${index}.northwind-traders.example.com,443,Client ${index}`,
  ),
  'private-address.northwind-traders.example.com,443,Intranet',
  '*.northwind-traders.example.org,443,',
  'ops@northwind-traders.example.org,443,',
  'orders-database.northwind-traders.example.net,70000,',
];

function pasteLines({ page }, lines) {
  return page.getByLabel('Domains or URLs').fill(lines.join('\n'));
}

export async function captureImport(app, capture) {
  await seedSampleCertificates(app, {
    entries: [{ host: SAMPLE_HOSTS.healthy }],
    productIds: [],
  });
  await app.openRoute('Import');
  await capture('empty');

  await pasteLines(app, [
    `${SAMPLE_HOSTS.healthy} `.repeat(LIMITS.maxImportEntryCount + 1),
  ]);
  await waitForText(app.page, 'the most Certleaf reads');
  await capture('too-many');

  await pasteLines(app, SHORT_LIST);
  await capture('preview');

  await app.setOffline(true);
  await capture('offline');
  await app.setOffline(false);

  await pressButton(app.page, 'Import 2 domains');
  await waitForText(app.page, 'Import finished');
  await capture('summary');
}

export async function captureLongImport(app, capture) {
  await seedSampleCertificates(app, { entries: [], productIds: ['slots_500'] });
  await app.openRoute('Import');
  await pasteLines(app, LONG_TABLE);
  await capture('long');

  await app.page.getByLabel('Invalid 3').click();
  await capture('long-invalid');

  await pressButton(app.page, 'Import 57 domains');
  await waitForText(app.page, 'Running the first checks');
  const removeFault = await app.injectFault('listCertificates', 'serverError');
  await capture('checking');
  await removeFault();

  await app.page.getByText('Import finished').waitFor({ timeout: 120_000 });
  await capture('problems');

  await app.page.getByText('Remove it').click();
  await pressButton(app.page, 'Delete');
  await waitForSnackbarToClose(app.page);
  await scrollToText(app.page, 'Removed');
  await capture('removed');
}

export async function captureUnclearLines(app, capture) {
  await seedSampleCertificates(app, { entries: [] });
  await app.openRoute('Import');
  await pasteLines(app, UNCLEAR_LINES);
  await capture('unclear');
}
