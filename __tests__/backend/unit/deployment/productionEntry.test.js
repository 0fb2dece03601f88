import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { build } from 'esbuild';

import { createFunctions } from '../../../../functions/createFunctions.js';
import * as productionFunctions from '../../../../functions/index.js';

const FUNCTIONS_DIRECTORY = path.resolve(
  import.meta.dirname,
  '../../../../functions',
);

/** Returns the imports of a package's files that a copy of it could not resolve. */
async function listUnresolvableImports(packageDirectory) {
  const { dependencies } = JSON.parse(
    readFileSync(path.join(packageDirectory, 'package.json')),
  );
  const { metafile } = await build({
    absWorkingDir: packageDirectory,
    entryPoints: ['index.js'],
    external: Object.keys(dependencies),
    platform: 'node',
    format: 'esm',
    bundle: true,
    metafile: true,
    write: false,
  });
  return Object.keys(metafile.inputs).filter(filePath =>
    filePath.startsWith('..'),
  );
}

test('the production entry exports every function and no dev function', () => {
  assert.deepEqual(
    Object.keys(productionFunctions),
    Object.keys(createFunctions({})).sort(),
  );
});

test("no function asks for more instances than a new project's quota allows", () => {
  const unboundedNames = Object.entries(productionFunctions)
    .filter(([, { __endpoint }]) => !(__endpoint.maxInstances <= 10))
    .map(([name]) => name);

  assert.deepEqual(unboundedNames, []);
});

for (const packagePath of ['.', 'domain']) {
  test(`${path.join('functions', packagePath)} imports only its own files and declared dependencies`, async () => {
    assert.deepEqual(
      await listUnresolvableImports(
        path.join(FUNCTIONS_DIRECTORY, packagePath),
      ),
      [],
    );
  });
}
