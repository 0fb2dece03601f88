import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';

import { JOBS } from '../../../../functions/application/jobs.js';
import { createFunctions } from '../../../../functions/createFunctions.js';

const SCRIPT_PATH = path.resolve(
  import.meta.dirname,
  '../../../../scripts/deploy.js',
);

/** Returns the function names of each call that the script makes to a stub CLI. */
function listDeployedBatches() {
  const binDirectory = mkdtempSync(path.join(tmpdir(), 'certleaf-'));
  writeFileSync(path.join(binDirectory, 'firebase'), '#!/bin/sh\necho "$3"', {
    mode: 0o755,
  });
  const output = execFileSync(process.execPath, [SCRIPT_PATH], {
    env: { PATH: binDirectory },
    encoding: 'utf8',
  });
  rmSync(binDirectory, { recursive: true });
  return output
    .trim()
    .split('\n')
    .map(line => line.replaceAll('functions:', '').split(','));
}

const batches = listDeployedBatches();

test('the deploy covers every function once', () => {
  assert.deepEqual(
    batches.flat().sort(),
    Object.keys(createFunctions({})).sort(),
  );
});

test('a batch takes less than half of a 20-vCPU quota', () => {
  assert.ok(batches.every(functionNames => functionNames.length < 10));
});

test('the job functions are deployed before those that queue jobs', () => {
  assert.deepEqual(batches[0], Object.keys(JOBS));
});
