import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseEnv } from 'node:util';
import { readProjectFile, runNode } from './support/project.js';

function loadMetroConfig(env) {
  runNode('.', ['metro.config.cjs'], env);
}

test('a release build without configuration fails and names the variable', () => {
  assert.throws(
    () => loadMetroConfig({ NODE_ENV: 'production' }),
    /EXPO_PUBLIC_FIREBASE_API_KEY is not set/,
  );
});

test('.env.example has every value that a release build needs', () => {
  const exampleValues = parseEnv(readProjectFile('.env.example'));

  assert.doesNotThrow(() =>
    loadMetroConfig({ ...exampleValues, NODE_ENV: 'production' }),
  );
});

test('a debug build needs no configuration', () => {
  assert.doesNotThrow(() => loadMetroConfig({ NODE_ENV: 'development' }));
});
