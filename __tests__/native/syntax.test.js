import assert from 'node:assert/strict';
import { test } from 'node:test';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import configPlugins from 'expo/config-plugins.js';

import { listNativeFiles, readProjectFile } from './support/project.js';

// The parser marks unexpected text with an ERROR node and a missing token with an empty node.
const SYNTAX_ERROR_RULE = {
  any: [{ kind: 'ERROR' }, { pattern: '$$NODE', regex: '^$' }],
};

registerDynamicLanguage({ kotlin, swift });

function findErrorLineNumbers(language, source) {
  return parse(language, source)
    .root()
    .findAll({ rule: SYNTAX_ERROR_RULE })
    .map(node => node.range().start.line + 1);
}

for (const [language, pathPattern] of [
  ['kotlin', /\.kt$/],
  ['swift', /\.swift$/],
]) {
  test(`the ${language} parser reports a missing brace`, () => {
    assert.notDeepEqual(findErrorLineNumbers(language, 'class A {'), []);
  });

  for (const filePath of listNativeFiles(pathPattern)) {
    test(`${filePath} parses`, () => {
      assert.deepEqual(
        findErrorLineNumbers(language, readProjectFile(filePath)),
        [],
      );
    });
  }
}

for (const filePath of listNativeFiles(
  /\.(xml|plist|entitlements|xcprivacy|storyboard)$/,
)) {
  test(`${filePath} is well-formed XML`, async () => {
    await assert.doesNotReject(
      configPlugins.XML.parseXMLAsync(readProjectFile(filePath)),
    );
  });
}
