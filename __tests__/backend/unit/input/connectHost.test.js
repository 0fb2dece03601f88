import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  formatEndpoint,
  parseConnectHost,
  parseImportText,
} from '@certleaf/domain';

const ENDPOINT = { host: 'shop.example.com', port: 443 };

for (const [input, expected] of [
  ['Origin.Example.com.', 'origin.example.com'],
  ['https://origin.example.com/health', 'origin.example.com'],
  ['origin.example.com:443', 'origin.example.com'],
  ['8.8.8.8', '8.8.8.8'],
  ['[2606:4700::1111]', '2606:4700::1111'],
  ['SHOP.example.com', null],
  [' ', null],
  [undefined, null],
]) {
  test(`parseConnectHost reduces "${input}" to ${expected}`, () => {
    assert.deepEqual(parseConnectHost(input, ENDPOINT), {
      connectHost: expected,
    });
  });
}

for (const [input, error] of [
  ['10.0.0.5', 'notPublic'],
  ['::ffff:127.0.0.1', 'notPublic'],
  ['0x7f.1', 'notPublic'],
  ['origin.internal', 'notPublic'],
  ['*.example.com', 'wildcard'],
  ['origin', 'invalidHost'],
  ['a.example.com; reboot', 'invalidHost'],
  ['origin.example.com:8443', 'portMismatch'],
]) {
  test(`parseConnectHost rejects "${input}" as ${error}`, () => {
    assert.deepEqual(parseConnectHost(input, ENDPOINT), {
      error,
      field: 'connectHost',
    });
  });
}

test('formatEndpoint names the connectHost', () => {
  assert.equal(
    formatEndpoint({ ...ENDPOINT, connectHost: 'origin.example.com' }),
    'shop.example.com:443 via origin.example.com',
  );
});

for (const text of [
  'Host,Connect to\na.test,origin.a.test',
  'connectHost;Domain\norigin.a.test;a.test',
  'Domain,Connect to (host)\na.test,origin.a.test',
  'Domain,Connect to server\na.test,origin.a.test',
  'Public hostname,Connect host\na.test,origin.a.test',
  'Connect to,Machine,Port\norigin.a.test,a.test,443',
  'Name,Connect to\na.test,origin.a.test',
]) {
  test(`parseImportText reads the connectHost of ${JSON.stringify(text)}`, () => {
    const [, ...entries] = parseImportText(text);

    assert.deepEqual(entries.map(formatEndpoint), [
      'a.test:443 via origin.a.test',
    ]);
  });
}

test('parseImportText rejects a row with a private connectHost', () => {
  const [, entry] = parseImportText('Host,Connect to\na.test,10.0.0.5');

  assert.deepEqual(entry, {
    lineNumber: 2,
    input: '10.0.0.5',
    error: 'notPublic',
    field: 'connectHost',
  });
});
