/* eslint-env jest */
import { createFakeClipboard } from '../../../dev/fakes/clipboard.js';
import { createFakeClock } from '../../../dev/fakes/clock.js';
import { createFakeConnectivity } from '../../../dev/fakes/connectivity.js';
import { createFakeFiles } from '../../../dev/fakes/files.js';
import { createFakeNativeAdapters } from '../../../dev/fakes/nativeAdapters.js';
import { createFakeNotifications } from '../../../dev/fakes/notifications.js';
import { createFakeStorage } from '../../../dev/fakes/storage.js';
import { createServices } from '../../../src/application/createServices.js';
import { syncData } from '../../../src/application/sync/syncData.js';
import { createFakeBackend } from './fakeBackend.js';
import { createTestId, NOW_MS } from './records.js';

/**
 * Returns services on fakes, and the fake backend behind them. Other options go
 * to createFakeBackend. With isSynced (the default), one sync has filled the
 * cache before isOnline takes effect. adapters replaces single fakes.
 */
export async function createTestServices({
  isOnline = true,
  isSynced = true,
  nowMs = NOW_MS,
  permissionStatus,
  storage = createFakeStorage(),
  adapters: customAdapters = {},
  ...backendOptions
} = {}) {
  const clock = createFakeClock(nowMs);
  const connectivity = createFakeConnectivity();
  const backend = createFakeBackend({ clock, connectivity, ...backendOptions });
  const adapters = {
    ...createFakeNativeAdapters(storage),
    api: backend,
    appVersion: '1.2.3',
    clipboard: createFakeClipboard(),
    clock,
    connectivity,
    crashReporter: { reportError() {} },
    createId: createTestId,
    files: createFakeFiles(),
    notifications: createFakeNotifications({ permissionStatus }),
    privacyPolicyUrl: 'https://example.com/privacy',
    storage,
    ...customAdapters,
  };
  const services = createServices(adapters);

  if (isSynced) {
    await syncData(services);
    backend.calls.length = 0;
  }
  connectivity.setConnected(isOnline);
  jest.spyOn(services.api, 'callFunction');

  /** Returns the loaded services of a new process on the same phone. */
  async function restartServices() {
    const restartedServices = createServices(adapters);
    await restartedServices.localStore.loadCache();
    return restartedServices;
  }

  return { services, backend, restartServices };
}
