import { DAY_MS, RUN_INTERVAL_MS } from '@certleaf/domain';

import { pressButton } from '../driver/userActions.js';
import { setStandInHost } from '../servers/index.js';
import { seedSampleCertificates } from './support/certificates.js';
import { scrollToText, waitForText } from './support/page.js';

const HOST = 'shop.delta-outfitters.example.com';
const OTHER_HOST = 'mail.birch-dental-practice.example.net';
const OLD_LEAF = { daysLeft: 15, lifetimeDays: 90 };
const NEW_LEAF = { daysLeft: 88, lifetimeDays: 90 };
const INCOMPLETE_CHAIN = { ...NEW_LEAF, omitsIntermediate: true };
const OUTAGE = { failure: 'connection' };

/** Runs one scheduled check per scenario of host, intervalMs apart. */
async function checkScenarios(app, host, scenarios, intervalMs = DAY_MS) {
  for (const scenario of scenarios) {
    setStandInHost(host, scenario);
    await app.advanceClock(intervalMs);
    await app.runScheduledFunction('runChecks');
  }
  await app.syncNow();
}

/** Returns the route parameters of each of entries. */
async function seedEntries(app, entries) {
  const certificates = await seedSampleCertificates(app, {
    entries,
    productIds: [],
  });
  return entries.map(({ host }) => ({ certificateId: certificates[host].id }));
}

export async function captureReturningFault(app, capture) {
  const { page } = app;
  const [params] = await seedEntries(app, [{ host: HOST, scenario: OLD_LEAF }]);
  await checkScenarios(app, HOST, [
    OLD_LEAF,
    { failure: 'nonTlsResponse' },
    INCOMPLETE_CHAIN,
    NEW_LEAF,
    NEW_LEAF,
    INCOMPLETE_CHAIN,
    INCOMPLETE_CHAIN,
  ]);
  await app.openRoute('History', params);
  await capture('history');

  await app.openRoute('Alerts');
  await capture('alerts-resolved');
  await page.getByRole('checkbox', { name: 'Unresolved' }).click();
  await capture('alerts-unresolved');

  await checkScenarios(app, HOST, [NEW_LEAF], RUN_INTERVAL_MS);
  await app.openRoute('Details', params);
  await waitForText(page, 'Not confirmed as fixed');
  await capture('unconfirmed-fix');

  await app.callFunction('checkNow', params);
  await app.syncNow();
  await app.openRoute('Alerts', { isUnresolvedOnly: true });
  await waitForText(page, 'All resolved');
  await capture('alerts-all-resolved');
}

export async function captureLastKnownExpiry(app, capture) {
  const { page } = app;
  const scenario = { daysLeft: 1, lifetimeDays: 90 };
  const [unreachableParams, pausedParams] = await seedEntries(app, [
    { host: OTHER_HOST, port: 993, scenario },
    { host: HOST, scenario, isPausedAfterCheck: true },
  ]);
  await checkScenarios(app, OTHER_HOST, [OUTAGE, OUTAGE, OUTAGE]);
  await app.openRoute('Alerts');
  await capture('last-known-alerts');

  await app.openRoute('Details', pausedParams);
  await waitForText(page, 'Last known trust chain');
  await capture('last-known-paused');

  await app.openRoute('Details', unreachableParams);
  await waitForText(page, 'Last known trust chain');
  await capture('last-known-unreachable');
  await scrollToText(page, /Last known connection/);
  await capture('last-known-connection');

  await app.setOffline(true);
  await pressButton(page, 'History');
  await capture('history-offline');
}
