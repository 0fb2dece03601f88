import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  formatEndpoint,
  getEndpointErrorMessage,
  LIMITS,
  parseEndpoint,
  parseImportText,
} from '@certleaf/domain';
import fc from 'fast-check';

const PROPERTY_OPTIONS = { seed: 20270109, numRuns: 2000 };
const FRAGMENTS = [
  ...['a.test', 'bü.test', 'https://', '8.8.8.8', '[2606:4700::1]', '::'],
  ...['Host', 'Port', 'Label', '443', '0', 'sep=', '](', 'xn--', '\ud800'],
  ...'\n\r\t ,;|:"\'.*#?@/%-[]()，',
];
const textArbitrary = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: fc.constantFrom(...FRAGMENTS), maxLength: 6 }),
  fc.string({ unit: fc.constantFrom(...FRAGMENTS), size: 'medium' }),
);

function createHostList(hostCount, separator) {
  return Array.from({ length: hostCount }, (_, index) => `h${index}.test`).join(
    separator,
  );
}

test('each entry has its line number and its input', () => {
  const entries = parseImportText('# Sites\r\nHTTP://A.test\r\n\r\nnas.lan');

  assert.deepEqual(entries, [
    {
      lineNumber: 2,
      input: 'HTTP://A.test',
      host: 'a.test',
      port: 443,
      label: null,
    },
    { lineNumber: 4, input: 'nas.lan', error: 'notPublic' },
  ]);
});

test('line numbers count the line breaks inside a quoted cell', () => {
  const entries = parseImportText('a.test,443,"two\nlines"\nb.test');

  assert.deepEqual(
    entries.map(entry => entry.lineNumber),
    [1, 3],
  );
});

test('text at the entry limit is read', () => {
  const text = createHostList(LIMITS.maxImportEntryCount, '\n');

  assert.equal(parseImportText(text).length, LIMITS.maxImportEntryCount);
});

for (const separator of ['\n', ' ']) {
  test(`too many entries separated by ${JSON.stringify(separator)} are rejected`, () => {
    const text = createHostList(LIMITS.maxImportEntryCount + 1, separator);

    assert.deepEqual(
      parseImportText(text).map(entry => entry.error),
      ['tooManyEntries'],
    );
  });
}

test('the size limit counts UTF-8 bytes', () => {
  const text = 'ü'.repeat(LIMITS.maxImportByteCount / 2 + 1);

  assert.deepEqual(
    parseImportText(text).map(entry => entry.error),
    ['tooLarge'],
  );
});

/** Asserts that result is an explained error or a canonical endpoint. */
function assertValidResult({ host, port, error }) {
  if (error) {
    assert.ok(getEndpointErrorMessage(error));
  } else {
    assert.deepEqual(parseEndpoint(host, port), { host, port });
    assert.deepEqual(parseEndpoint(formatEndpoint({ host, port })), {
      host,
      port,
    });
  }
}

test('parseEndpoint returns an endpoint or an error for any text', () => {
  fc.assert(
    fc.property(textArbitrary, text => assertValidResult(parseEndpoint(text))),
    PROPERTY_OPTIONS,
  );
});

test('parseImportText returns endpoints and errors for any text', () => {
  fc.assert(
    fc.property(textArbitrary, text =>
      parseImportText(text).forEach(assertValidResult),
    ),
    PROPERTY_OPTIONS,
  );
});
