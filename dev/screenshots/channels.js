import { DAY_MS, LIMITS, MINUTE_MS } from '@certleaf/domain';

import { pressButton } from '../driver/userActions.js';
import {
  listReceivedMails,
  readVerificationCode,
} from '../servers/channelServers.js';
import {
  seedAgencyCertificates,
  seedSampleCertificates,
} from './support/certificates.js';
import {
  scrollToText,
  waitForSnackbarToClose,
  waitForText,
} from './support/page.js';

const RECEIVER_URL = 'https://hooks.example.com';
const LONG_ADDRESS =
  'site-reliability-engineering-oncall@infrastructure.eu-west.example.com';

async function unlockPro(app) {
  await app.grantProduct('pro');
  await app.syncNow();
}

async function addVerifiedEmail(app, address, fields) {
  const { channel } = await app.callFunction('addEmail', {
    address,
    ...fields,
  });
  const code = await readVerificationCode(address);
  await app.callFunction('verifyEmail', { channelId: channel.id, code });
}

async function addWebhook(app, format, path, fields) {
  const url = `${RECEIVER_URL}/${path}?token=c2VjcmV0k9Qz`;
  return (await app.callFunction('addWebhook', { url, format, ...fields }))
    .channel.id;
}

async function dispatchAlerts(app) {
  await app.advanceClock(MINUTE_MS);
  await app.runScheduledFunction('dispatchAlerts');
}

export async function captureEmptyChannels(app, capture) {
  await app.openRoute('Channels');
  await capture('locked');
  await app.openRoute('Settings');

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
  for (let index = 0; index < LIMITS.maxWebhookCount; index += 1) {
    await addWebhook(app, 'generic', `alerts-${index}`);
  }
  await app.openRoute('Channels');
  await scrollToText(app.page, 'Remove one to add another');
  await capture('limit');

  await app.injectFault('listChannels', 'serverError');
  await app.openRoute('Settings');
  await app.openRoute('Channels');
  await waitForText(app.page, 'Couldn’t sync');
  await capture('refresh-error');
}

export async function captureChannelList(app, capture) {
  await unlockPro(app);
  const channelId = await addWebhook(app, 'dingtalk', 'dingtalk-rejected', {
    secret: 'SEC1',
  });
  await app.callFunction('sendTestWebhook', { channelId });
  await app.callFunction('updateChannel', { channelId, enabled: false });
  await app.advanceClock(2 * DAY_MS);
  await addVerifiedEmail(app, 'ops@example.com');
  await app.callFunction('addEmail', { address: LONG_ADDRESS });
  await addWebhook(app, 'slack', 'unavailable');
  await app.callFunction('addCertificate', {
    host: 'expired.northwind-traders.example.com',
    port: 8443,
  });
  await dispatchAlerts(app);

  await app.launch();
  await app.openRoute('Channels');
  await waitForText(app.page, 'Retrying');
  await capture('list');

  await pressButton(app.page, /^Failed: DingTalk/);
  await capture('delivery-sheet');
  await pressButton(app.page, 'Close sheet');

  await pressButton(app.page, /^ops@example.com, Verified/);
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

export async function captureClientChannels(app, capture) {
  const { page } = app;
  await unlockPro(app);
  await addVerifiedEmail(app, 'ops@example.com');
  await addVerifiedEmail(app, 'it@birchdental.example.net', {
    tags: ['Birch Dental'],
  });
  await addWebhook(app, 'slack', 'slack', {
    name: '#acme-shared',
    tags: ['Acme'],
  });
  const channelId = await addWebhook(app, 'dingtalk', 'dingtalk-rejected', {
    name: 'Kestrel on-call',
    tags: ['Kestrel Air', 'Iris Optics'],
    secret: 'SEC1',
  });
  await seedAgencyCertificates(app);
  await dispatchAlerts(app);
  await app.callFunction('sendTestWebhook', { channelId });

  await app.openRoute('Settings');
  await waitForText(page, '1 failing');
  await scrollToText(page, 'Alerts elsewhere');
  await capture('settings-failing');
  await pressButton(page, /^Email and webhooks/);
  await waitForText(page, 'Signature rejected');
  await capture('clients');
  await pressButton(page, /Failing$/);
  await capture('failing-webhook');
  await page.getByRole('radio', { name: 'Slack' }).click();
  await scrollToText(page, 'It gets the alerts of');
  await capture('webhook-tags');
  await pressButton(page, 'Save webhook');
  await capture('secret-dialog');

  await page.goto('about:blank');
  await page.setContent(
    (await listReceivedMails('ops@example.com')).at(-1).html,
  );
  await scrollToText(page, 'Expires in 6 days');
  await capture('mail-merged');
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
