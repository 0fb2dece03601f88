// What a phone shows when the app is not opened and cannot sync.
import { DAY_MS, HOUR_MS } from '@certleaf/domain';

import { createFakeBackgroundLimits } from '../../../../dev/fakes/backgroundLimits.js';
import { recordAppUse } from '../../../../src/application/notifications/systemStatus.js';
import { syncData } from '../../../../src/application/sync/syncData.js';
import { createTestServices } from '../../support/createTestServices.js';
import { buildCertificate, buildEvent, NOW_MS } from '../../support/records.js';

async function createFixture(certificateFields, options) {
  const certificate = buildCertificate(certificateFields);
  const fixture = await createTestServices({
    certificates: [certificate],
    permissionStatus: 'granted',
    ...options,
  });
  return {
    ...fixture,
    certificate,
    systemState: fixture.services.notifications.state,
  };
}

const getFirstLine = ({ body }) => body.split('\n')[0];

describe('a certificate that renews automatically', () => {
  test('gets one notification, when its renewal is overdue', async () => {
    const { systemState } = await createFixture(
      { daysLeft: 60 },
      { settings: { autoRenewEnabled: true } },
    );

    expect(systemState.scheduled).toMatchObject([
      {
        title: 'example.org',
        body: [
          'Certleaf couldn’t confirm the renewal',
          'Last known expiry: Mar 10 (in 22 days)',
          'As of Jan 9. Open Certleaf for the latest.',
        ].join('\n'),
      },
    ]);
  });

  test('gets none once another host of its leaf has raised the reminder', async () => {
    const otherCertificate = buildCertificate({ daysLeft: 22 });
    const { systemState } = await createFixture(
      {
        daysLeft: 22,
        lastCheckedAt: NOW_MS - 18 * HOUR_MS,
        remindedDaysLeft: [],
      },
      {
        settings: { autoRenewEnabled: true },
        events: [buildEvent(otherCertificate, { threshold: 22 })],
      },
    );

    expect(systemState.scheduled).toEqual([]);
  });

  test('gets none when it lasts 24 hours', async () => {
    const notAfter = NOW_MS + 20 * HOUR_MS;
    const { systemState } = await createFixture({
      autoRenewEnabled: true,
      notBefore: notAfter - DAY_MS,
      notAfter,
      expiresAt: notAfter,
    });

    expect(systemState.scheduled).toEqual([]);
  });

  test('is counted down once a check has found it overdue', async () => {
    const { systemState } = await createFixture({
      autoRenewEnabled: true,
      daysLeft: 5,
    });

    expect(systemState.scheduled.map(getFirstLine)).toEqual([
      'Last known expiry: Jan 14 (in 3 days)',
      'Last known expiry: Jan 14 (in 1 day)',
      'Last known expiry: Jan 14 at 14:00',
    ]);
  });

  test('still notifies the real alert of a late renewal', async () => {
    const { services, backend, certificate, systemState } = await createFixture(
      {
        autoRenewEnabled: true,
        daysLeft: 60,
      },
    );
    services.clock.advance(40 * DAY_MS);
    services.notifications.fireDueTriggers(services.clock.getNowMs());
    const event = buildEvent(certificate, { threshold: 22 });
    backend.records.events = [event];

    await syncData(services);

    expect(systemState.displayed.at(-1).id).toBe(event.id);
  });
});

test('a launch schedules every trigger again, although the system lists it', async () => {
  const { services, systemState, restartServices } = await createFixture();
  jest.spyOn(services.notifications, 'scheduleNotification');

  await syncData(await restartServices());

  expect(services.notifications.scheduleNotification).toHaveBeenCalledTimes(
    systemState.scheduled.length,
  );
});

test('a failed sync keeps a trigger that the system has delayed', async () => {
  const { services, systemState } = await createFixture(
    {},
    { isOnline: false },
  );
  const [firstTrigger] = systemState.scheduled;
  services.clock.advance(firstTrigger.triggerAt - NOW_MS);

  await syncData(services);

  expect(systemState.scheduled).toContainEqual(firstTrigger);
});

describe('the inactivity notification', () => {
  function createHibernatingFixture(certificateFields, options) {
    const backgroundLimits = createFakeBackgroundLimits({
      hibernationStatus: 'enabled',
    });
    return createFixture(certificateFields, {
      adapters: { backgroundLimits },
      ...options,
    });
  }

  /** Returns the days from NOW_MS to each of its triggers. */
  function listTriggerDays(systemState) {
    return systemState.scheduled
      .filter(({ title }) => title.startsWith('Tap to keep'))
      .map(({ triggerAt }) => (triggerAt - NOW_MS) / DAY_MS);
  }

  test('is due 60 days after the app was last opened', async () => {
    const { services, systemState } = await createHibernatingFixture();
    services.clock.advance(10 * DAY_MS);
    await recordAppUse(services);

    await syncData(services);

    expect(listTriggerDays(systemState)).toEqual([70]);
  });

  test('is not postponed by a background sync', async () => {
    const { services, systemState, restartServices } =
      await createHibernatingFixture();
    services.clock.advance(10 * DAY_MS);

    await syncData(await restartServices());

    expect(listTriggerDays(systemState)).toEqual([60]);
  });

  test('is not repeated', async () => {
    const { services, systemState } = await createHibernatingFixture();
    services.clock.advance(60 * DAY_MS);
    services.notifications.fireDueTriggers(services.clock.getNowMs());

    await syncData(services);

    expect(listTriggerDays(systemState)).toEqual([]);
  });

  test('is cancelled when hibernation is turned off', async () => {
    const { services, systemState } = await createHibernatingFixture();
    services.backgroundLimits.state.hibernationStatus = 'disabled';

    await syncData(services);

    expect(listTriggerDays(systemState)).toEqual([]);
  });

  test('is not made when nothing is monitored', async () => {
    const { systemState } = await createHibernatingFixture({ paused: true });

    expect(listTriggerDays(systemState)).toEqual([]);
  });

  test('is not displaced by earlier reminders', async () => {
    const certificates = Array.from({ length: 60 }, (_, daysLeft) =>
      buildCertificate({ daysLeft }),
    );

    const { systemState } = await createHibernatingFixture(
      {},
      { certificates },
    );

    expect(systemState.scheduled).toHaveLength(50);
    expect(listTriggerDays(systemState)).toEqual([60]);
  });
});
