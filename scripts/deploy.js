// Usage: npm run deploy [-- options of firebase deploy]
// Each function starts an instance with 1 vCPU when it is deployed, and the CLI
// deploys 40 at once. A new project's regional quota can be 20 vCPUs.
import { spawnSync } from 'node:child_process';

import { splitIntoChunks } from '../functions/adapters/firestore/documents.js';
import { JOBS } from '../functions/application/jobs.js';
import { createFunctions } from '../functions/createFunctions.js';

const BATCH_SIZE = 8;

// A job that is queued before its function exists triggers nothing.
const batches = [
  Object.keys(JOBS),
  Object.keys(createFunctions({})).filter(name => !(name in JOBS)),
].flatMap(functionNames => splitIntoChunks(functionNames, BATCH_SIZE));

for (const functionNames of batches) {
  const targets = functionNames.map(name => `functions:${name}`).join(',');
  const { error, status } = spawnSync(
    'firebase',
    ['deploy', '--only', targets, ...process.argv.slice(2)],
    { stdio: 'inherit' },
  );
  if (status !== 0) {
    throw error ?? new Error(`firebase deploy --only ${targets} failed.`);
  }
}
