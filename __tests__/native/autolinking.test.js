import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import { before, describe, test } from 'node:test';

import {
  readProjectFile,
  resolveProjectPath,
  runNode,
} from './support/project.js';

const { dependencies } = JSON.parse(readProjectFile('package.json'));

function runAutolinking(directory, command, platform) {
  const output = runNode(directory, [
    '--eval',
    "require('expo/bin/autolinking')",
    'expo-modules-autolinking',
    command,
    '--json',
    `--platform=${platform}`,
  ]);
  return JSON.parse(output);
}

function hasNativeCode(packageName, nativeDirectories) {
  return nativeDirectories.some(directory =>
    existsSync(resolveProjectPath(`node_modules/${packageName}/${directory}`)),
  );
}

for (const [platform, expoPlatform] of [
  ['android', 'android'],
  ['ios', 'apple'],
]) {
  describe(`autolinking on ${platform}`, () => {
    let linkedNames;
    const isUnlinked = name => !linkedNames.includes(name);

    before(() => {
      const reactNativeConfig = runAutolinking(
        platform,
        'react-native-config',
        platform,
      );
      const { modules } = runAutolinking(platform, 'resolve', expoPlatform);
      linkedNames = [
        ...Object.keys(reactNativeConfig.dependencies),
        ...modules.map(({ packageName }) => packageName),
      ];
    });

    test('finds every dependency that has native code', () => {
      const nativeDependencies = Object.keys(dependencies).filter(name =>
        hasNativeCode(name, [platform, expoPlatform]),
      );

      assert.ok(nativeDependencies.includes('react-native-notify-kit'));
      assert.deepEqual(nativeDependencies.filter(isUnlinked), []);
    });

    test('finds every local module', () => {
      const localModules = readdirSync(resolveProjectPath('modules')).filter(
        name => existsSync(resolveProjectPath(`modules/${name}/${platform}`)),
      );

      assert.deepEqual(localModules.filter(isUnlinked), []);
    });
  });
}
