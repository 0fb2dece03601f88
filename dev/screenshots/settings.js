import { pressButton } from '../driver/userActions.js';
import {
  SAMPLE_ENTRIES,
  LONGEST_HOST,
  SAMPLE_HOSTS,
  seedSampleCertificates,
} from './support/certificates.js';
import { waitForText } from './support/page.js';

const FREE_SETUP = { entries: SAMPLE_ENTRIES.slice(1, 3), productIds: [] };

export async function captureSettings(app, capture) {
  const { page } = app;
  await seedSampleCertificates(app, FREE_SETUP);
  await app.openRoute('Settings');
  await capture('top');

  await pressButton(page, 'Reminder 14 days before expiry');
  await capture('edit-day');
  await pressButton(page, 'Close sheet');

  await pressButton(page, 'Add reminder');
  await page.getByRole('textbox', { name: 'Days before expiry' }).fill('400');
  await pressButton(page, 'Save reminder');
  await capture('new-day-invalid');
  await pressButton(page, 'Close sheet');

  await page.getByText('Check healthy sites').click();
  await capture('check-interval');
  await pressButton(page, 'Close sheet');

  await page.getByText('After 3 failed checks in a row').click();
  await capture('failure-alert');
  await pressButton(page, 'Close sheet');

  await page.getByText('There is no account').scrollIntoViewIfNeeded();
  await capture('bottom');
}

export async function captureOfflineSettings(app, capture) {
  await app.callFunction('updateSettings', { reminderDays: [] });
  await app.syncNow();
  await app.openRoute('Settings');
  await app.setOffline(true);
  await app.page
    .getByRole('switch', { name: 'Alert on the expiry day' })
    .click();
  await capture('offline-no-days');
}

export async function captureReminders(app, capture) {
  const { page } = app;
  const certificates = await seedSampleCertificates(app, {
    entries: [
      { host: SAMPLE_HOSTS.healthy },
      {
        host: LONGEST_HOST,
        scenario: { daysLeft: 10 },
        isPausedAfterCheck: true,
      },
    ],
    productIds: [],
  });
  await app.openRoute('Reminders', {
    certificateId: certificates[SAMPLE_HOSTS.healthy].id,
  });
  await page.getByRole('switch', { name: 'Renews automatically' }).click();
  await capture('reminders-auto-renew');

  await page.getByLabel('Custom for this certificate').click();
  await capture('reminders-custom');

  await app.openRoute('Reminders', {
    certificateId: certificates[LONGEST_HOST].id,
  });
  await capture('reminders-paused');
}

export async function captureAutoRenewQuestion(app, capture) {
  const host = 'www.birch-dental-practice.example.org';
  await app.callFunction('updateSettings', { autoRenewEnabled: null });
  const certificates = await seedSampleCertificates(app, {
    entries: [{ host, scenario: { lifetimeDays: 64, daysLeft: 12 } }],
    productIds: [],
  });
  await waitForText(app.page, 'Does it renew by itself?');
  await capture('auto-renew-question');

  await pressButton(app.page, 'Remind me only if renewal is late');
  await app.openRoute('Reminders', { certificateId: certificates[host].id });
  await capture('reminders-inherited');
}

export async function captureRenderError(app, capture) {
  await app.evaluateServices(services => {
    window.reportError = () => {};
    Object.defineProperty(services, 'appVersion', {
      get() {
        throw new Error('appVersion is unreadable.');
      },
    });
  });
  await app.openRoute('Settings');
  await capture('render-error');
}
