import { pressButton } from '../driver/userActions.js';
import {
  SAMPLE_HOSTS,
  seedSampleCertificates,
} from './support/certificates.js';

export async function captureReports(app, capture) {
  const certificates = await seedSampleCertificates(app, {
    productIds: ['slots_20', 'pro'],
  });
  async function openReport(host) {
    await app.openRoute('Certificates');
    await app.openRoute('Report', { certificateId: certificates[host]?.id });
  }

  await openReport();
  await capture('all-certificates');

  await openReport(SAMPLE_HOSTS.invalid);
  await app.page.getByLabel('Share PDF').waitFor();
  await capture('one-certificate');

  await app.setOffline(true);
  await capture('offline');

  await openReport(SAMPLE_HOSTS.healthy);
  await app.page.getByLabel('Try again').waitFor();
  await capture('offline-not-cached');

  await app.evaluateServices(({ crashReporter, printer }) => {
    crashReporter.reportError = () => {};
    printer.printToPdf = () => Promise.reject(new Error('ENOSPC'));
  });
  await openReport();
  await capture('print-error');

  await app.evaluateServices(({ printer }) => {
    printer.printToPdf = () => new Promise(() => {});
  });
  await pressButton(app.page, 'Try again');
  await capture('printing');
}

export async function captureEmptyReport(app, capture) {
  await app.openRoute('Report');
  await capture('locked');

  await seedSampleCertificates(app, { entries: [], productIds: ['pro'] });
  await capture('empty');
}
