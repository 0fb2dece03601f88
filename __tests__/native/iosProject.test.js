import assert from 'node:assert/strict';
import { test } from 'node:test';
import { XcodeProject } from '@bacons/xcode';

import { LINKING } from '../../src/navigation/linking.js';
import {
  listNativeFiles,
  readProjectFile,
  resolveProjectPath,
} from './support/project.js';

const PLUGINS_SUBFOLDER_SPEC = 13;

const { targets } = XcodeProject.open(
  resolveProjectPath('ios/Certleaf.xcodeproj/project.pbxproj'),
).rootObject.props;
const appTarget = targets.find(({ props }) => props.name === 'Certleaf');
const widgetTarget = targets.find(
  ({ props }) => props.name === 'CertleafWidgets',
);
const appInfo = appTarget.getDefaultConfiguration().getInfoPlist();

function getFilePaths(buildPhase) {
  return buildPhase.props.files.map(({ props }) => props.fileRef.getRealPath());
}

test('the app embeds the widget extension', () => {
  const embedPhase = appTarget.props.buildPhases.find(
    ({ props }) => props.dstSubfolderSpec === PLUGINS_SUBFOLDER_SPEC,
  );

  assert.ok(embedPhase.includesFile(widgetTarget.props.productReference));
});

test('the app target depends on the widget target', () => {
  const targetIds = appTarget.props.dependencies.map(
    ({ props }) => props.target.uuid,
  );

  assert.deepEqual(targetIds, [widgetTarget.uuid]);
});

for (const target of [appTarget, widgetTarget]) {
  const { name } = target.props;

  test(`${name} compiles every Swift file of its directory`, () => {
    const compiledPaths = getFilePaths(target.getSourcesBuildPhase());

    const missingPaths = listNativeFiles(new RegExp(`^ios/${name}/.*\\.swift$`))
      .map(resolveProjectPath)
      .filter(filePath => !compiledPaths.includes(filePath));

    assert.deepEqual(missingPaths, []);
  });

  test(`${name} ships a privacy manifest`, () => {
    const resourcePaths = getFilePaths(target.getResourcesBuildPhase());

    assert.ok(
      resourcePaths.includes(
        resolveProjectPath(`ios/${name}/PrivacyInfo.xcprivacy`),
      ),
    );
  });
}

for (const filePath of [
  'ios/Certleaf/Certleaf.entitlements',
  'ios/CertleafWidgets/CertleafWidgets.entitlements',
  'ios/CertleafWidgets/SummaryProvider.swift',
  'modules/widget-bridge/ios/WidgetBridgeModule.swift',
]) {
  test(`${filePath} names the shared App Group`, () => {
    const bundleId = appTarget.getDefaultBuildSetting(
      'PRODUCT_BUNDLE_IDENTIFIER',
    );

    const [appGroupId] = readProjectFile(filePath).match(/group\.[\w.]+/);

    assert.equal(appGroupId, `group.${bundleId}`);
  });
}

test('the app registers the scheme that the navigation handles', () => {
  const [{ CFBundleURLSchemes }] = appInfo.CFBundleURLTypes;

  assert.deepEqual(
    CFBundleURLSchemes.map(scheme => `${scheme}://`),
    LINKING.prefixes,
  );
});

test('AppDelegate starts the component that app.json names', () => {
  const { name } = JSON.parse(readProjectFile('app.json'));

  assert.ok(
    readProjectFile('ios/Certleaf/AppDelegate.swift').includes(
      `ModuleName = "${name}"`,
    ),
  );
});
