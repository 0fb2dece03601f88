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
const SAMPLE_LINES = [
  ...['Our sites', 'Host,Port', 'Label;URL', '|---|---|', '```', '- ', '{}'],
  ...['a.test', 'exa mple.org', 'a.test,993', 'Shop;a.test', ',Shop'],
  ...['a.test,"open', 'closed",993'],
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

test('a header is a skipped entry', () => {
  const [entry] = parseImportText('Host,Port\na.test,443');

  assert.deepEqual(entry, {
    lineNumber: 1,
    input: 'Host,Port',
    error: 'heading',
    isSkipped: true,
  });
});

test('no line that is neither blank nor a comment is missing', () => {
  const isBlankOrComment = line => /^([\s",;]*$|\s*(#|\/\/))/.test(line);
  const lineArbitrary = fc.oneof(
    fc.constantFrom(...SAMPLE_LINES),
    fc.string({ unit: fc.constantFrom(...FRAGMENTS), maxLength: 8 }),
  );

  fc.assert(
    fc.property(fc.array(lineArbitrary), lineTexts => {
      const lines = lineTexts.flatMap(text => text.split(/[\n\r]/));

      const entries = parseImportText(lines.join('\n'));

      const lineNumbers = entries.map(entry => entry.lineNumber);
      const missingLines = lines.filter(
        (line, index) =>
          !isBlankOrComment(line) && !lineNumbers.includes(index + 1),
      );
      assert.deepEqual(missingLines, []);
    }),
    PROPERTY_OPTIONS,
  );
});

test('text at the entry limit is read, not counting its title', () => {
  const text = `Domains\n${createHostList(LIMITS.maxImportEntryCount, '\n')}`;

  const validEntries = parseImportText(text).filter(entry => !entry.error);

  assert.equal(validEntries.length, LIMITS.maxImportEntryCount);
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
