import { MINUTE_MS } from '@certleaf/domain';

import { callFunction } from './client.js';

// Each of them does only what is due, so running it early changes nothing.
export const SCHEDULED_FUNCTION_NAMES = [
  'runChecks',
  'dispatchAlerts',
  'recheckPurchases',
];

async function runScheduledFunctions() {
  for (const functionName of SCHEDULED_FUNCTION_NAMES) {
    try {
      await callFunction('runScheduledFunction', { functionName });
    } catch (error) {
      console.error(`${functionName} failed: ${error.message}`);
    }
  }
}

/** Runs the scheduled functions every minute; the emulator never fires them. */
export function startSchedules() {
  let pendingRun = null;
  // Overlapping runs could use up FUNCTIONS_EMULATOR_PARALLEL and block their jobs.
  const timer = setInterval(() => {
    pendingRun ??= runScheduledFunctions().then(() => {
      pendingRun = null;
    });
  }, MINUTE_MS);
  return { stop: () => clearInterval(timer) };
}
