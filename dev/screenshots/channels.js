import { DAY_MS, MINUTE_MS } from '@certleaf/domain';

import { pressButton } from '../driver/userActions.js';
import {
  listReceivedMails,
  readVerificationCode,
} from '../servers/channelServers.js';
import { seedSampleCertificates } from './support/certificates.js';
import { waitForSnackbarToClose, waitForText } from './support/page.js';

const RECEIVER_URL = 'https://hooks.example.com';
const LONG_ADDRESS =
  'site-reliability-engineering-oncall@infrastructure.eu-west.example.com';

async function unlockPro(app) {
  await app.grantProduct('pro');
  await app.syncNow();
}

async function addVerifiedEmail(app, address) {
  const { channel } = await app.callFunction('addEmail', { address });
  const code = await readVerificationCode(address);
  await app.callFunction('verifyEmail', { channelId: channel.id, code });
}

async function addWebhook(app, format, path, secret) {
  const url = `${RECEIVER_URL}/${path}?token=c2VjcmV0k9Qz`;
  return (await app.callFunction('addWebhook', { url, format, secret })).channel
    .id;
}

async function dispatchAlerts(app) {
  await app.advanceClock(MINUTE_MS);
  await app.runScheduledFunction('dispatchAlerts');
}

export async function captureEmptyChannels(app, capture) {
  await unlockPro(app);
  const removeLogFault = await app.injectFault('listDeliveries', 'serverError');
  let removeFault = await app.injectFault('listChannels', 'noResponse');
  await app.openRoute('Channels');
  await capture('loading');
  await removeFault();

  removeFault = await app.injectFault('listChannels', 'serverError');
  await app.launch();
  await app.openRoute('Channels');
  await waitForText(app.page, 'Couldn’t load your channels');
  await capture('error');
  await removeFault();

  await pressButton(app.page, 'Try again');
  await waitForText(app.page, 'Couldn’t load the log');
  await capture('log-error');
  await removeLogFault();

  await pressButton(app.page, 'Try again');
  await waitForText(app.page, 'Nothing sent yet');
  await capture('empty');
}

export async function captureChannelLimit(app, capture) {
  await unlockPro(app);
  for (const name of ['ops', 'oncall', 'security', 'billing', 'admin']) {
    await app.callFunction('addEmail', { address: `${name}@example.com` });
  }
  await addWebhook(app, 'generic', 'alerts');
  await app.openRoute('Channels');
  await waitForText(app.page, 'Remove one to add another');
  await capture('limit');

  await app.injectFault('listChannels', 'serverError');
  await app.openRoute('Settings');
  await app.openRoute('Channels');
  await waitForText(app.page, 'Couldn’t sync');
  await capture('refresh-error');
}

export async function captureChannelList(app, capture) {
  await unlockPro(app);
  const channelId = await addWebhook(
    app,
    'dingtalk',
    'dingtalk-rejected',
    'SEC1',
  );
  await app.callFunction('sendTestWebhook', { channelId });
  await app.callFunction('updateChannel', { channelId, enabled: false });
  await app.advanceClock(2 * DAY_MS);
  await addVerifiedEmail(app, 'ops@example.com');
  await app.callFunction('addEmail', { address: LONG_ADDRESS });
  await addWebhook(app, 'slack', 'unavailable');
  await app.callFunction('addCertificate', {
    host: 'expired.example.com',
    port: 443,
  });
  await dispatchAlerts(app);

  await app.launch();
  await app.openRoute('Channels');
  await waitForText(app.page, 'Retrying');
  await capture('list');

  await pressButton(app.page, /^Failed: DingTalk/);
  await capture('delivery-sheet');
  await pressButton(app.page, 'Close sheet');

  await pressButton(app.page, 'ops@example.com, Verified');
  await capture('edit-email');
  await pressButton(app.page, 'Remove this address');
  await capture('remove-dialog');
  await pressButton(app.page, 'Remove');

  await pressButton(app.page, 'DingTalk, Turned off');
  await waitForSnackbarToClose(app.page);
  await capture('edit-webhook');

  await app.setOffline(true);
  await app.launch();
  await app.openRoute('Channels');
  await waitForText(app.page, 'Alerts are still sent');
  await capture('offline');
}

export async function captureAddEmail(app, capture) {
  const { page } = app;
  await unlockPro(app);
  await app.openRoute('Channels');
  await pressButton(page, 'Add email');
  await capture('add-email');

  await page.getByLabel('Email address').fill('oncall@example');
  await pressButton(page, 'Send code');
  await capture('add-email-invalid');

  await page.getByLabel('Email address').fill('oncall@example.com');
  await pressButton(page, 'Send code');
  await page.getByLabel('Verification code').fill('481');
  await capture('verify');

  await app.advanceClock(3 * MINUTE_MS);
  await page.getByLabel('Verification code').fill('481902');
  await waitForText(page, '4 tries left');
  await capture('verify-wrong-code');
}

export async function captureAddWebhook(app, capture) {
  const urlField = app.page.getByLabel('Webhook URL');
  await unlockPro(app);
  await app.openRoute('WebhookChannel');
  await capture('add-webhook');

  await urlField.fill('https://discord.com/api/webhooks/132968347105/k9Qz');
  await capture('add-webhook-discord');

  await app.page.getByRole('radio', { name: 'Generic JSON' }).click();
  await urlField.fill('http://hooks.example.com/alerts');
  await pressButton(app.page, 'Generate a secret');
  await pressButton(app.page, 'Save webhook');
  await capture('add-webhook-invalid');
}

export async function captureMail(app, capture) {
  await unlockPro(app);
  await addVerifiedEmail(app, 'ops@example.com');
  await seedSampleCertificates(app);
  await dispatchAlerts(app);
  const [codeMail, alertMail] = (
    await listReceivedMails('ops@example.com')
  ).slice(-2);

  await app.page.goto('about:blank');
  await app.page.setContent(codeMail.html);
  await capture('mail-code');
  await app.page.setContent(alertMail.html);
  await capture('mail-alert');
  await app.page.goto(alertMail.headers.get('list').unsubscribe.url);
  await capture('mail-unsubscribe');
  await pressButton(app.page, 'Unsubscribe');
  await waitForText(app.page, 'You’re unsubscribed');
  await capture('mail-unsubscribed');
}
