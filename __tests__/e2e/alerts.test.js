import assert from 'node:assert/strict';

import { DAY_MS, RUN_INTERVAL_MS } from '@certleaf/domain';

import { setStandInHost } from '../../dev/servers/index.js';
import { testApp } from './support/testApp.js';

const HOST = 'shop.example.com';

async function addDomain({ page }) {
  await page.getByRole('button', { name: 'Add domain' }).click();
  await page.getByRole('textbox', { name: 'Domain or URL' }).fill(HOST);
  await page.getByRole('button', { name: 'Check and add' }).click();
  await page.getByRole('button', { name: `${HOST}:443` }).waitFor();
}

async function runChecksAfter(app, durationMs) {
  await app.advanceClock(durationMs);
  await app.runScheduledFunction('runChecks');
}

/** Opens the alerts center and returns the summary of each row, top first. */
async function readAlertSummaries({ page }) {
  await page.getByRole('tab', { name: /^Alerts, \d+ unread/ }).click();
  const subtitles = page.getByText(/ · \d\d:\d\d$/);
  await subtitles.first().waitFor();
  const texts = await subtitles.allTextContents();
  return texts.map(text => text.split(' · ')[0]);
}

testApp(
  'a certificate set to 5 days gets one reminder, and none at the global 30',
  async app => {
    const { page } = app;
    setStandInHost(HOST, { daysLeft: 40 });
    await app.callFunction('updateSettings', { reminderDays: [30] });
    await addDomain(app);
    await page.getByRole('button', { name: `${HOST}:443` }).click();
    await page.getByRole('button', { name: 'Reminders', exact: true }).click();
    await page.getByLabel('Custom for this certificate').click();
    await page.getByLabel('Reminder 30 days before expiry').click();
    await page.getByRole('textbox', { name: 'Days before expiry' }).fill('5');
    await page.getByLabel('Save reminder').click();
    await app.syncNow();
    await app.quit();

    // Checks at 30, 5, 5 and 4 days left.
    for (const durationMs of [
      10 * DAY_MS,
      25 * DAY_MS,
      RUN_INTERVAL_MS,
      DAY_MS,
    ]) {
      await runChecksAfter(app, durationMs);
    }
    await app.launch();

    assert.deepEqual(await readAlertSummaries(app), ['Expires in 5 days']);
  },
);

testApp(
  'three timeouts raise one failing alert, and a success one recovered alert',
  async app => {
    setStandInHost(HOST, { failure: 'timeout' });
    await addDomain(app);
    await runChecksAfter(app, RUN_INTERVAL_MS);
    await runChecksAfter(app, RUN_INTERVAL_MS);

    setStandInHost(HOST, { daysLeft: 80 });
    await runChecksAfter(app, RUN_INTERVAL_MS);
    await app.evaluateServices(({ pushGateway }) =>
      pushGateway.emitMessage({ type: 'poll' }),
    );

    assert.deepEqual(await readAlertSummaries(app), [
      'Reachable again',
      'Timed out 3 times in a row',
    ]);
    const notificationCount = await app.evaluateServices(
      ({ notifications }) => notifications.state.displayed.length,
    );
    assert.equal(notificationCount, 2);
  },
);
