import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import { MINUTE_MS } from '@certleaf/domain';

import {
  fillField,
  getButton,
  openTab,
  pressAndAwaitCall,
  pressButton,
} from '../../dev/driver/userActions.js';
import { listReceivedWebhooks } from '../../dev/servers/channelServers.js';
import { testApp } from './support/testApp.js';

async function openChannels(page) {
  await openTab(page, 'Settings');
  await pressButton(page, /^Email and webhooks/);
}

testApp('a webhook added in Settings gets the next alert', async app => {
  const { page } = app;
  const urlPath = `/slack/${randomUUID()}`;
  await app.grantProduct('pro');
  await app.syncNow();
  await openChannels(page);
  await pressButton(page, 'Add webhook');
  await fillField(page, 'Webhook URL', `https://hooks.example.com${urlPath}`);
  await page.getByRole('radio', { name: 'Slack' }).click();
  await pressAndAwaitCall(page, 'Save webhook', 'addWebhook');

  await app.callFunction('addCertificate', { host: 'expired.example.com' });
  await app.advanceClock(MINUTE_MS);
  await app.runScheduledFunction('dispatchAlerts');

  const requests = listReceivedWebhooks(urlPath);
  assert.equal(requests.length, 1);
  assert.match(JSON.parse(requests[0].body).text, /expired\.example\.com/);
  await app.launch();
  await openChannels(page);
  await getButton(page, /^Sent: Slack, .*expired\.example\.com/).waitFor();
});
