import {
  createFakePushGateway,
  FAKE_PUSH_TOKEN,
} from '../../../../dev/fakes/pushGateway.js';
import { LAST_BACKGROUND_SYNC_KEY } from '../../../../src/application/notifications/cachedValues.js';
import { syncData } from '../../../../src/application/sync/syncData.js';
import { createTestServices } from '../../support/createTestServices.js';
import {
  buildCertificate,
  buildEvent,
  buildInstallation,
} from '../../support/records.js';

function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

test('a message syncs and notifies without any screen mounted', async () => {
  const certificate = buildCertificate();
  const event = buildEvent(certificate);
  const pushGateway = createFakePushGateway({
    scriptedMessages: [{ type: 'poll' }],
  });
  const { services, backend } = await createTestServices({
    certificates: [certificate],
    permissionStatus: 'granted',
    adapters: { pushGateway },
  });
  backend.records.events = [event];

  await pushGateway.register();

  expect(services.notifications.state.displayed).toMatchObject([
    { id: event.id },
  ]);
});

test.each([
  ['that fails', { isOnline: false }, { isForeground: false }],
  ['while the app is open', { isOnline: true }, { isForeground: true }],
])('a sync %s is not the last background sync', async (_, options, message) => {
  const { services } = await createTestServices(options);

  await services.pushGateway.emitMessage(message);

  expect(
    services.localStore.getCachedValue(LAST_BACKGROUND_SYNC_KEY),
  ).toBeNull();
});

test('the token is sent to the backend once', async () => {
  const { services, backend } = await createTestServices();

  await services.pushGateway.register();
  await flushPromises();
  await syncData(services);
  await flushPromises();

  expect(backend.getRequests('registerPushToken')).toEqual([
    { pushToken: FAKE_PUSH_TOKEN },
  ]);
});

test('a rotated token replaces the stored one', async () => {
  const { services, backend } = await createTestServices({
    installation: { pushToken: 'old-token' },
  });

  await services.pushGateway.emitToken('new-token');
  await flushPromises();

  expect(backend.records.installation.pushToken).toBe('new-token');
});

test('the token is not sent while there is no installation', async () => {
  const { services, backend } = await createTestServices({
    installation: null,
  });

  await services.pushGateway.register();
  await flushPromises();

  expect(backend.getRequests('registerPushToken')).toEqual([]);
});

test('the token is sent when the installation is created later', async () => {
  const { services, backend } = await createTestServices({
    installation: null,
  });
  await services.pushGateway.register();
  backend.records.installation = buildInstallation();

  await syncData(services);
  await flushPromises();

  expect(backend.records.installation.pushToken).toBe(FAKE_PUSH_TOKEN);
});

test('a token that arrived offline is sent after the next sync', async () => {
  const { services, backend } = await createTestServices({ isOnline: false });
  await services.pushGateway.register();
  await flushPromises();
  services.connectivity.setConnected(true);

  await syncData(services);
  await flushPromises();

  expect(backend.records.installation.pushToken).toBe(FAKE_PUSH_TOKEN);
});
