import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { test } from 'node:test';
import configPlugins from 'expo/config-plugins.js';

import { LINKING } from '../../src/navigation/linking.js';
import {
  listNativeFiles,
  readProjectFile,
  resolveProjectPath,
} from './support/project.js';

const PACKAGE_DIRECTORY = 'android/app/src/main/java/com/certleaf/app';
// Resources of AppCompat and react-native-android-widget.
const LIBRARY_RESOURCE_PATTERN = /\/(abc_|rn_widget$)/;

async function readManifest(filePath) {
  const { manifest } = await configPlugins.XML.parseXMLAsync(
    readProjectFile(filePath),
  );
  return manifest;
}

function getElementNames(elements = []) {
  return elements.map(element => element.$['android:name']);
}

/** Returns the resources that a file defines, as "type/name". */
function getDefinedResources(filePath) {
  const [, directoryType, fileName] = filePath.match(
    /res\/([a-z]+)[^/]*\/(\w+)/,
  );
  if (directoryType !== 'values') {
    return [`${directoryType}/${fileName}`];
  }
  const definitions = readProjectFile(filePath).matchAll(
    /<(\w+) name="([\w.]+)"/g,
  );
  return [...definitions].map(([, type, name]) => `${type}/${name}`);
}

function getReferencedResources(filePath) {
  return readProjectFile(filePath).match(/(?<=@)\w+\/[\w.]+/g) ?? [];
}

const appManifest = await readManifest(
  'android/app/src/main/AndroidManifest.xml',
);
const [application] = appManifest.application;

test('the manifest keeps or removes every permission that a dependency requests', async () => {
  const { dependencies } = JSON.parse(readProjectFile('package.json'));
  const manifestPaths = Object.keys(dependencies)
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(filePath => existsSync(resolveProjectPath(filePath)));
  const manifests = await Promise.all(manifestPaths.map(readManifest));
  const listedPermissions = getElementNames(appManifest['uses-permission']);

  const unlistedPermissions = manifests
    .flatMap(manifest => getElementNames(manifest['uses-permission']))
    .filter(permission => !listedPermissions.includes(permission));

  assert.deepEqual(unlistedPermissions, []);
});

test('every resource that an XML file references is defined', () => {
  const definedResources = listNativeFiles(
    /^android\/.*\/res\/.*\.\w+$/,
  ).flatMap(getDefinedResources);

  const missingResources = listNativeFiles(/^android\/.*\.xml$/)
    .flatMap(getReferencedResources)
    .filter(resource => !LIBRARY_RESOURCE_PATTERN.test(resource))
    .filter(resource => !definedResources.includes(resource));

  assert.deepEqual(missingResources, []);
});

for (const className of getElementNames([
  application,
  ...application.activity,
  ...application.receiver,
])) {
  test(`the manifest's class ${className} exists`, () => {
    const filePath = `${PACKAGE_DIRECTORY}${className.replaceAll('.', '/')}.kt`;

    assert.ok(existsSync(resolveProjectPath(filePath)));
  });
}

test('MainActivity starts the component that app.json names', () => {
  const { name } = JSON.parse(readProjectFile('app.json'));

  assert.ok(
    readProjectFile(`${PACKAGE_DIRECTORY}/MainActivity.kt`).includes(
      `getMainComponentName(): String = "${name}"`,
    ),
  );
});

test('the app registers the scheme that the navigation handles', () => {
  const prefixes = application.activity[0]['intent-filter']
    .flatMap(intentFilter => intentFilter.data ?? [])
    .map(element => `${element.$['android:scheme']}://`);

  assert.deepEqual(prefixes, LINKING.prefixes);
});

async function readResource(resourcePath) {
  const rootByName = await configPlugins.XML.parseXMLAsync(
    readProjectFile(`android/app/src/main/res/${resourcePath}.xml`),
  );
  return Object.values(rootByName)[0];
}

function getAttributes(elements) {
  return elements.map(element => ({ ...element.$ }));
}

const IDENTITY_RULE = { domain: 'file', path: 'identity' };

test('from Android 12, a transfer and an encrypted backup hold only the identity', async () => {
  const rules = await readResource(
    application.$['android:dataExtractionRules'].slice(1),
  );
  const [cloudBackup] = rules['cloud-backup'];
  const [deviceTransfer] = rules['device-transfer'];

  assert.equal(cloudBackup.$.disableIfNoEncryptionCapabilities, 'true');
  assert.deepEqual(getAttributes(cloudBackup.include), [IDENTITY_RULE]);
  assert.deepEqual(getAttributes(deviceTransfer.include), [IDENTITY_RULE]);
});

test('on Android 9 to 11, a transfer and an encrypted backup hold only the identity', async () => {
  const rules = await readResource(
    application.$['android:fullBackupContent'].replace('@xml', 'xml-v28'),
  );

  assert.deepEqual(getAttributes(rules.include), [
    { ...IDENTITY_RULE, requireFlags: 'clientSideEncryption' },
    { ...IDENTITY_RULE, requireFlags: 'deviceToDeviceTransfer' },
  ]);
});
