import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import { MINUTE_MS } from '@certleaf/domain';

import {
  listReceivedMails,
  readVerificationCode,
} from '../../dev/servers/channelServers.js';
import { testApp } from './support/testApp.js';

async function triggerAlert(app, host) {
  await app.callFunction('addCertificate', { host, port: 443 });
  await app.advanceClock(MINUTE_MS);
  await app.runScheduledFunction('dispatchAlerts');
}

testApp(
  'an address gets no alert until it is verified; then a test and alerts are sent',
  async app => {
    const { page } = app;
    const address = `${randomUUID()}@example.com`;
    const pressButton = name => page.getByRole('button', { name }).click();
    const listSubjects = async () =>
      (await listReceivedMails(address)).map(mail => mail.subject);
    await app.grantProduct('pro');
    await app.syncNow();
    await page.getByRole('tab', { name: 'Settings' }).click();
    await pressButton('Email and webhooks');
    await pressButton('Add email');
    await page.getByLabel('Email address').fill(address);
    await pressButton('Send code');
    await page.getByText('Enter the 6-digit code').waitFor();
    const code = await readVerificationCode(address);

    await triggerAlert(app, 'self-signed.example.com');

    const { events } = await app.callFunction('listEvents');
    assert.ok(events.some(event => event.type === 'invalid'));
    assert.deepEqual(await listSubjects(), [`${code} is your Certleaf code`]);

    await page.getByLabel('Verification code').fill(code);
    await pressButton(`Send test to ${address}`);

    await page
      .getByRole('button', { name: `Sent: ${address}, Test message` })
      .waitFor();
    assert.equal((await listSubjects())[1], 'Certleaf: test message');

    await triggerAlert(app, 'expired.example.com');

    assert.match(
      (await listSubjects())[2],
      /expired\.example\.com:443 expired/,
    );
  },
);
