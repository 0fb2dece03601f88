import assert from 'node:assert/strict';
import { test } from 'node:test';

import { parseImportText } from '@certleaf/domain';

import { testImportCases } from './support/importCases.js';

testImportCases(
  [
    ['a.test:30', 'a.test:30'],
    ['a.test,993', 'a.test:993'],
    ['a.test，９９３', 'a.test:993'],
    ['a.test : 10443', 'a.test:10443'],
    ['a.test 8443 b.test 993', 'a.test:8443', 'b.test:993'],
    ['a.test,8443,b.test,993', 'a.test:8443', 'b.test:993'],
    ['a.test, b.test 993', 'a.test:443', 'b.test:993'],
    ['a.test,993,b.test', 'a.test:993', 'b.test:443'],
    ['a.test:443,30', 'a.test:443'],
    ['7,a.test,993,Mail', 'a.test:993 Mail'],
    [
      '[{"host": "a.test", "port": 8443}, {"host": "b.test", "port": 993}]',
      'a.test:8443',
      'b.test:993',
    ],
    ['smtp://a.test', 'a.test:587'],
    ['smtp://a.test,465', 'a.test:465'],
    ['a.test submission', 'a.test:587'],
    ['a.test\tIMAPS\tMail', 'a.test:993 Mail'],
    ['redis://a.test', 'unknownService'],
    ['a.test xmpp', 'invalidHost'],
    ['a.test,70443', 'invalidPort'],
    ['a.test\tBeta\t2027', 'a.test:443 Beta'],
    ['a.test\tGamma\t15.00', 'a.test:443 Gamma'],
    ['a.test,Mail,993', 'a.test:443 Mail'],
    ['Host,Port\na.test,143', 'heading', 'a.test:143'],
    ['Host,Port\na.test,imaps', 'heading', 'a.test:993'],
    ['Host,Port\na.test,xmpp', 'heading', 'invalidPort'],
    ['Host,Port\ntcp://a.test,8080', 'heading', 'a.test:8080'],
    [
      'Host,Protocol\na.test,LDAPS\nb.test,TCP',
      'heading',
      'a.test:636',
      'b.test:443',
    ],
  ].map(([text, ...expectedEntries]) => [
    `the port of ${JSON.stringify(text)}`,
    text,
    ...expectedEntries,
  ]),
);

testImportCases(
  [
    'a.test,30',
    'a.test,143',
    'a.test,8080,Shop',
    'a.test,84a3,Shop',
    'a.test\t995.00',
    'a.test,2027-03-12',
    'a.test 12 Mar 2027',
    'a.test 21 Mar 2027',
    'shop.a.test.\t300\tIN\tA\t8.8.8.8',
    'www.a.test. 3600 IN CNAME b.test.',
    'https://a.test/?page=1,8080',
    '465,a.test',
    '1 a.test',
    'IMAP: a.test',
    'a.test,IMAP,993',
    'a.test (port 8443)',
    'a.test,tcp/8080',
    'Port 993: a.test, b.test',
    '{"host": "a.test", "name": "Mail", "port": 993}',
  ].map(text => [
    `no port from ${JSON.stringify(text)}`,
    text,
    'ambiguousPort',
  ]),
);

testImportCases([
  [
    'no host of a YAML object without its port',
    '- host: a.test\n  port: 993',
    'ambiguousPort',
    'invalidHost',
  ],
  [
    'no host below a heading that names a port',
    'Port 993:\na.test',
    'heading',
    'ambiguousPort',
  ],
  [
    'a number before the host alike on every line',
    `465,a.test${'\n'.repeat(500)}465,a.test`,
    'ambiguousPort',
    'ambiguousPort',
  ],
]);

for (const [text, expectedPort] of [
  ['a.test,Mail,993', 993],
  ['a.test,Mail (IMAPS)', 993],
  ['Domain,Client\na.test,993', 993],
  ['a.test,Shop,443', undefined],
  ['a.test:443,Mail,993', undefined],
  ['Host,Port,Visitors\na.test,443,993', undefined],
]) {
  test(`unreadPort of ${JSON.stringify(text)} is ${expectedPort}`, () => {
    assert.equal(parseImportText(text).at(-1).unreadPort, expectedPort);
  });
}
