// Usage: npm test [-- suite…]
import concurrently from 'concurrently';

import { startBackend, TEST_CHECK_TIMEOUT_MS } from '../backend/index.js';

const NODE_TEST_ARGUMENTS =
  '--test-reporter=spec dev/commands/testDirectory.js';

const COMMAND_BY_SUITE = {
  app: 'npx jest',
  native: `node ${NODE_TEST_ARGUMENTS} __tests__/native`,
  unit: `node ${NODE_TEST_ARGUMENTS} __tests__/backend/unit`,
  emulator: `node ${NODE_TEST_ARGUMENTS} __tests__/backend/emulator`,
  // Imported outside any suite, testApp.js keeps its browser for all files.
  e2e: `node --import ./__tests__/e2e/support/testApp.js ${NODE_TEST_ARGUMENTS} __tests__/e2e`,
};
const SUITES = Object.keys(COMMAND_BY_SUITE);

const selectedSuites = process.argv.length > 2 ? process.argv.slice(2) : SUITES;
const resultBySuite = new Map();

async function runSuite(suite) {
  if (!selectedSuites.includes(suite)) {
    return;
  }
  const startedAt = performance.now();
  const { result } = concurrently([
    { name: suite, command: COMMAND_BY_SUITE[suite] },
  ]);
  const [{ status }] = await Promise.allSettled([result]);
  resultBySuite.set(suite, {
    hasPassed: status === 'fulfilled',
    durationSeconds: Math.round((performance.now() - startedAt) / 1000),
  });
}

async function runStandaloneSuites() {
  await runSuite('app');
  await runSuite('native');
  await runSuite('unit');
}

async function runBackendSuites() {
  if (!selectedSuites.includes('emulator') && !selectedSuites.includes('e2e')) {
    return;
  }
  // In a short run of the Firestore emulator, the JVM's optimizing compiler and
  // concurrent collector cost more CPU time than they save.
  process.env.JDK_JAVA_OPTIONS ??= '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC';
  const backend = await startBackend({ checkTimeoutMs: TEST_CHECK_TIMEOUT_MS });
  try {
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

await Promise.all([
  runStandaloneSuites(),
  runBackendSuites().catch(console.error),
]);
printSummary();
process.exitCode = selectedSuites.every(hasSuitePassed) ? 0 : 1;
