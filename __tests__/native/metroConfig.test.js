import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseEnv } from 'node:util';

import { readProjectFile, runNode } from './support/project.js';

function getCacheVersion(env) {
  return runNode(
    '.',
    ['--print', "require('./metro.config.cjs').cacheVersion"],
    env,
  );
}

test('a release build without configuration fails and names the variable', () => {
  assert.throws(
    () => getCacheVersion({ NODE_ENV: 'production' }),
    /EXPO_PUBLIC_FIREBASE_API_KEY is not set/,
  );
});

test('a changed configuration value invalidates the release cache', () => {
  const env = {
    ...parseEnv(readProjectFile('.env.example')),
    NODE_ENV: 'production',
  };

  assert.notEqual(
    getCacheVersion({ ...env, EXPO_PUBLIC_FIREBASE_API_KEY: 'another-key' }),
    getCacheVersion(env),
  );
});

test('a debug build needs no configuration', () => {
  assert.doesNotThrow(() => getCacheVersion({ NODE_ENV: 'development' }));
});
