import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';

import concurrently from 'concurrently';

import { startBackend, TEST_CHECK_TIMEOUT_MS } from '../backend/index.js';

function getNodeTestCommand(directory, concurrency) {
  const testFiles = readdirSync(directory, { recursive: true })
    .filter(fileName => fileName.endsWith('.test.js'))
    .map(fileName => path.join(directory, fileName));
  if (testFiles.length === 0) {
    throw new Error(`${directory} contains no test files.`);
  }
  return `node --test --test-reporter=spec --test-concurrency=${concurrency} ${testFiles.join(' ')}`;
}

const GET_COMMAND_BY_SUITE = {
  app: () => 'npx jest',
  native: () => getNodeTestCommand('__tests__/native', 1),
  unit: () =>
    getNodeTestCommand('__tests__/backend/unit', availableParallelism()),
  emulator: () =>
    getNodeTestCommand('__tests__/backend/emulator', availableParallelism()),
  // These tests share the backend's clock and data.
  e2e: () => getNodeTestCommand('__tests__/e2e', 1),
};
const SUITES = Object.keys(GET_COMMAND_BY_SUITE);

const selectedSuites = process.argv.length > 2 ? process.argv.slice(2) : SUITES;
const resultBySuite = new Map();

async function runSuite(suite) {
  if (!selectedSuites.includes(suite)) {
    return;
  }
  const startedAt = performance.now();
  const { result } = concurrently([
    { name: suite, command: GET_COMMAND_BY_SUITE[suite]() },
  ]);
  const [{ status }] = await Promise.allSettled([result]);
  resultBySuite.set(suite, {
    hasPassed: status === 'fulfilled',
    durationSeconds: Math.round((performance.now() - startedAt) / 1000),
  });
}

async function runAppSuites() {
  await runSuite('app');
  await runSuite('native');
}

/** Starts the backend at once, and its suites when unitRun has freed the CPU. */
async function runBackendSuites(unitRun) {
  if (!selectedSuites.includes('emulator') && !selectedSuites.includes('e2e')) {
    return;
  }
  const backend = await startBackend({ checkTimeoutMs: TEST_CHECK_TIMEOUT_MS });
  try {
    await unitRun;
    await runSuite('emulator');
    await runSuite('e2e');
  } finally {
    await backend.stop();
  }
}

function hasSuitePassed(suite) {
  return resultBySuite.get(suite)?.hasPassed ?? false;
}

function printSummary() {
  console.log();
  for (const suite of selectedSuites) {
    const result = resultBySuite.get(suite);
    const detail = result ? `${result.durationSeconds} s` : 'did not run';
    console.log(
      `${hasSuitePassed(suite) ? 'PASS' : 'FAIL'}  ${suite} (${detail})`,
    );
  }
}

const unknownSuite = selectedSuites.find(suite => !SUITES.includes(suite));
if (unknownSuite) {
  console.error(
    `Unknown suite "${unknownSuite}". Usage: npm test -- [${SUITES.join('] [')}]`,
  );
  process.exit(2);
}

const unitRun = runSuite('unit');
const runs = [runAppSuites(), unitRun, runBackendSuites(unitRun)];
await Promise.all(runs.map(run => run.catch(console.error)));
printSummary();
process.exitCode = selectedSuites.every(hasSuitePassed) ? 0 : 1;
