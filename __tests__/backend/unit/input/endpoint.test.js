import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  formatEndpoint,
  getEndpointErrorMessage,
  isIpAddress,
  isPublicAddress,
  parseEndpoint,
} from '@certleaf/domain';

const LONGEST_HOST = `${'a'.repeat(63)}.`.repeat(3) + `${'b'.repeat(57)}.org`;

const VALID_INPUTS = [
  [' Example.ORG. ', 'example.org', 443],
  ['host:8443', 'host', 8443],
  ['HTTPS://User:p@w@Shop.Example.com:8443/a?b=1#c', 'shop.example.com', 8443],
  ['user:password@example.org', 'example.org', 443],
  ['http://example.org', 'example.org', 443],
  ['https:/example.org', 'example.org', 443],
  ['https//example.org', 'example.org', 443],
  ['//example.org/path', 'example.org', 443],
  ['example.org/@user?next=https://example.net', 'example.org', 443],
  ['example.org?email=ops@example.net', 'example.org', 443],
  ['imaps://mail.example.org', 'mail.example.org', 993],
  ['smtp://mail.example.org', 'mail.example.org', 587],
  ['FTP://files.example.org/pub', 'files.example.org', 21],
  ['ldap://directory.example.org', 'directory.example.org', 389],
  ['mysql://user:password@db.example.org/shop', 'db.example.org', 3306],
  ['smtp://mail.example.org:465', 'mail.example.org', 465],
  ['rediss://cache.example.org:6380', 'cache.example.org', 6380],
  ['mail.example.org:imaps', 'mail.example.org', 993],
  ['https://https://shop.example.org', 'shop.example.org', 443],
  ['http://https//shop.example.org', 'shop.example.org', 443],
  ['https://imaps://mail.example.org', 'mail.example.org', 993],
  ['example.org:65535', 'example.org', 65535],
  ['exam\u200bple.org\ufeff', 'example.org', 443],
  ['ｅｘａｍｐｌｅ。org：８４４３', 'example.org', 8443],
  ['Bücher.example', 'xn--bcher-kva.example', 443],
  ['my_app.example.org', 'my_app.example.org', 443],
  ['8.8.8.8:853', '8.8.8.8', 853],
  ['[2606:4700:0:0::1111]:8443', '2606:4700::1111', 8443],
  ['2606:4700::1111', '2606:4700::1111', 443],
  [LONGEST_HOST, LONGEST_HOST, 443],
];

for (const [input, host, port] of VALID_INPUTS) {
  test(`parseEndpoint reads ${JSON.stringify(input)}`, () => {
    assert.deepEqual(parseEndpoint(input), { host, port });
  });
}

const INPUTS_BY_ERROR = {
  empty: ['', ' \u200b\n'],
  invalidHost: [
    'https://',
    'two words.org',
    'example.org\nexample.net',
    'https://example.org/ https://example.net/',
    'https://www.https://example.org',
    'https://example.orghttps://example.net',
    'example..org',
    '.example.org',
    '-a.example.org',
    'a-.example.org',
    'exa!mple.org',
    'ops@example.org',
    'mailto:ops@example.org',
    '1.2.3',
    '256.1.1.1',
    `${'a'.repeat(64)}.org`,
    `a${LONGEST_HOST.slice(1)}x`,
  ],
  invalidPort: ['a.org:0', 'a.org:65536', 'a.org:-1', 'a.org:1e3', 'a.org:tls'],
  unknownService: ['redis://example.org', 'htps://example.org'],
  wildcard: ['*.example.org', 'https://*.example.org:8443', 'w*.example.org'],
  notPublic: [
    'localhost:8443',
    'app.localhost',
    'Printer.LOCAL.',
    'db.internal',
    'nas.lan',
    'router.home.arpa',
    '0.0.0.0',
    '10.0.0.1',
    '100.64.0.1',
    '169.254.1.1',
    '172.31.255.255',
    '192.168.1.1',
    '203.0.113.1',
    '224.0.0.1',
    '127.1',
    '0x7f.0.0.1',
    '0177.0.0.1',
    '2130706433',
    '１２７。0。0。1',
    '%31%30.0.0.1',
    '::1',
    '[fd00::1]:443',
    'fe80::1%eth0',
    '[::ffff:10.0.0.1]',
    '[::10.0.0.1]',
    '[64:ff9b::a00:1]',
    '[2002:a00:1::]',
    '[2001:db8::1]',
  ],
};

for (const [error, inputs] of Object.entries(INPUTS_BY_ERROR)) {
  for (const input of inputs) {
    test(`parseEndpoint returns ${error} for ${JSON.stringify(input)}`, () => {
      assert.deepEqual(parseEndpoint(input), { error });
    });
  }
}

test('parseEndpoint uses defaultPort when input has no port', () => {
  assert.equal(parseEndpoint('https://example.org', '993').port, 993);
});

test('a port in input overrides defaultPort, even a scheme default', () => {
  assert.equal(parseEndpoint('https://example.org:443', 993).port, 443);
  assert.equal(parseEndpoint('http://example.org:80', 993).port, 80);
});

test('parseEndpoint validates defaultPort', () => {
  assert.deepEqual(parseEndpoint('a.org', 44.3), { error: 'invalidPort' });
});

test('formatEndpoint brackets an IPv6 host', () => {
  const endpoint = { host: '2606:4700::1111', port: 443 };

  assert.equal(formatEndpoint(endpoint), '[2606:4700::1111]:443');
});

test('isIpAddress accepts addresses and rejects names', () => {
  const hosts = ['8.8.8.8', '::1', '8.8.8.8.example.org', 'abc', '123'];

  assert.deepEqual(hosts.filter(isIpAddress), ['8.8.8.8', '::1']);
});

test('isPublicAddress accepts the addresses beside a private range', () => {
  const addresses = ['172.15.255.255', '172.16.0.0', '172.32.0.0'];

  assert.deepEqual(addresses.map(isPublicAddress), [true, false, true]);
});

test('the message for an email address names that cause', () => {
  const message = getEndpointErrorMessage('invalidHost', 'ops@example.org');

  assert.match(message, /email address/);
});
