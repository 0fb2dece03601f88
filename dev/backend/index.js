import { constants } from 'node:os';
import path from 'node:path';

import { EMULATOR_PORTS, PROJECT_ID } from '../emulators.js';
import { devClock } from '../functions/clock.js';
import { startChannelServers } from '../servers/channelServers.js';
import { resetStandInHosts, startStandInServers } from '../servers/index.js';
import { clearFirestore } from './client.js';
import { startEmulators } from './emulatorProcess.js';
import { isPortListening } from './ports.js';
import {
  assertSavedDataClosed,
  openSavedData,
  SAVED_DATA_DIRECTORIES,
} from './savedData.js';
import { startSchedules } from './schedules.js';

export { callFunction, signInAnonymously } from './client.js';
export { waitUntil } from './waitUntil.js';

// Shortens the wait for a silent host, and still covers a busy machine.
export const TEST_CHECK_TIMEOUT_MS = 3000;

const EXIT_SIGNALS = ['SIGHUP', 'SIGINT', 'SIGTERM'];

/** The functions run in another directory, so file paths become absolute. */
function getFunctionsEnvironment({ publicDns, checkTimeoutMs }) {
  const { DEV_CA_FILE, DEV_CHECK_TIMEOUT_MS, DEV_HOSTS_FILE } = process.env;
  return {
    DEV_CA_FILE: DEV_CA_FILE && path.resolve(DEV_CA_FILE),
    DEV_HOSTS_FILE: DEV_HOSTS_FILE && path.resolve(DEV_HOSTS_FILE),
    DEV_CHECK_TIMEOUT_MS: checkTimeoutMs ?? DEV_CHECK_TIMEOUT_MS,
    DEV_PUBLIC_DNS: publicDns ? '1' : undefined,
  };
}

/** Starts each service in turn, and appends its {stop} to services. */
async function startServices(
  services,
  {
    keepsData = false,
    publicDns = false,
    runSchedules = false,
    printLogs = false,
    checkTimeoutMs,
  },
) {
  const { certificateDirectory, exportDirectory } = keepsData
    ? SAVED_DATA_DIRECTORIES
    : {};
  devClock.reset();
  services.push(await startStandInServers({ certificateDirectory }));
  services.push(
    await startChannelServers({ printLogs: printLogs || runSchedules }),
  );
  services.push(
    await startEmulators({
      environment: getFunctionsEnvironment({ publicDns, checkTimeoutMs }),
      exportDirectory,
      printLogs,
    }),
  );
  if (keepsData) {
    services.push(await openSavedData());
  }
  if (runSchedules) {
    services.push(startSchedules());
  }
}

/**
 * Starts the stand-in servers and the emulators, and resolves {stop}. A signal
 * such as Ctrl-C stops them too, and then ends this process.
 */
export async function startBackend(options = {}) {
  await assertBackendStopped();
  const services = [];
  const pendingStart = startServices(services, options);

  async function stopServices() {
    // Emulators that stop during their import would export incomplete data.
    await Promise.allSettled([pendingStart]);
    for (const service of services.toReversed()) {
      await service.stop();
    }
  }
  let pendingStop = null;
  const stop = () => (pendingStop ??= stopServices());

  for (const signal of EXIT_SIGNALS) {
    process.on(signal, async () => {
      await stop();
      process.exit(128 + constants.signals[signal]);
    });
  }

  try {
    await pendingStart;
  } catch (error) {
    await stop();
    throw error;
  }
  // After a signal during the start, the process ends here.
  await pendingStop;
  return { stop };
}

export function isBackendRunning() {
  return isPortListening(EMULATOR_PORTS.functions);
}

export async function assertBackendStopped() {
  if (await isBackendRunning()) {
    throw new Error(
      `Port ${EMULATOR_PORTS.functions} is in use. Stop "npm run dev" or "npm run backend" first.`,
    );
  }
}

/** Deletes all data, and restores the clock and the stand-in hosts. */
export async function resetBackend() {
  await assertSavedDataClosed();
  await clearFirestore(PROJECT_ID);
  devClock.reset();
  resetStandInHosts();
}
