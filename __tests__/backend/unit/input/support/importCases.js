import assert from 'node:assert/strict';
import { test } from 'node:test';

import { formatEndpoint, parseImportText } from '@certleaf/domain';

function formatEntry(entry) {
  return (
    entry.error ??
    [formatEndpoint(entry), entry.label].filter(Boolean).join(' ')
  );
}

/**
 * Defines one test per [description, text, ...expectedEntries], where an
 * expected entry is "host:port", "host:port label" or an error such as "heading".
 */
export function testImportCases(cases) {
  for (const [description, text, ...expectedEntries] of cases) {
    test(`parseImportText reads ${description}`, () => {
      assert.deepEqual(parseImportText(text).map(formatEntry), expectedEntries);
    });
  }
}
