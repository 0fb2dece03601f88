import { testImportCases } from './support/importCases.js';

const TWO_HOSTS = ['a.test:443', 'b.test:443'];
const THREE_HOSTS = [...TWO_HOSTS, 'c.test:443'];

testImportCases(
  [
    'http://a.test',
    'a.test.',
    '\ufeffa.test\r\n\r\n',
    '\u00a0a.\u200btest\u00a0',
    '# see b.test\na.test',
    '// see b.test\na.test',
    'a.test # was b.test',
    '- a.test',
    '* a.test',
    '•a.test',
    '•\ta.test',
    '> - [x] a.test',
    '1. a.test',
    '12)a.test',
    '7.\ta.test',
    '(3) a.test',
    'b) a.test',
    '"a.test"',
    "'a.test',",
    '“a.test”',
    '`a.test`',
    '**a.test**',
    '<https://a.test>',
    '[a.test](https://a.test)',
    '(a.test).',
    'https://a.test/wiki/TLS_(protocol)',
    'https://a.test/?ids=1,2',
  ].map(text => [`the host in ${JSON.stringify(text)}`, text, 'a.test:443']),
);

testImportCases(
  [
    ',',
    ', ',
    '，',
    '、',
    ';',
    '；',
    ' ',
    '\t',
    ' | ',
    ' / ',
    ' and ',
    '\r',
    '\u2028',
  ].map(separator => [
    `hosts separated by ${JSON.stringify(separator)}`,
    ['a.test', 'b.test', 'c.test'].join(separator),
    ...THREE_HOSTS,
  ]),
);

testImportCases([
  [
    'a URL with credentials, a port and a comma in its query',
    'HTTPS://User:pw@Shop.Example.com:8443/a?b=1,2#c',
    'shop.example.com:8443',
  ],
  [
    'URLs joined by commas',
    'https://a.test/?x=1,2,https://b.test/,c.test',
    ...THREE_HOSTS,
  ],
  [
    'a host after a URL with a comma',
    'https://a.test/?x=1,2 b.test',
    ...TWO_HOSTS,
  ],
  ['mixed separators', 'a.test, b.test;c.test', ...THREE_HOSTS],
  ['a JSON array', '["a.test","b.test"]', ...TWO_HOSTS],
  ['a Python list', "['a.test', 'b.test']", ...TWO_HOSTS],
  ['a JSON array under a key', '{"hosts": ["a.test", "b.test"]}', ...TWO_HOSTS],
  [
    'a JSON array on several lines',
    '[\n  "a.test",\n  "b.test"\n]',
    'heading',
    ...TWO_HOSTS,
    'heading',
  ],
  [
    'YAML lists',
    'live:\n  - a.test\nstaging:\n  - b.test',
    'heading',
    'a.test:443',
    'heading',
    'b.test:443',
  ],
  ['a code block', '```text\na.test\n```', 'heading', 'a.test:443', 'heading'],
  ['a SAN list', 'DNS:a.test, DNS:b.test', ...TWO_HOSTS],
  ['an internationalized name', 'bücher.example', 'xn--bcher-kva.example:443'],
  [
    'an IPv6 address with a port',
    '[2606:4700::1111]:8443',
    '[2606:4700::1111]:8443',
  ],
  ['a name that starts with a number', '1.a.test', '1.a.test:443'],
  ['a bare word with a port', 'host:8443', 'host:8443'],
  ['a repeated host', 'a.test\nA.test', 'a.test:443', 'a.test:443'],
  [
    'the lines after a stray quote',
    '"a.test\nb.test\n"c.test"',
    ...THREE_HOSTS,
  ],
  [
    'the title of a Markdown link',
    '- [Shop, EU](https://a.test/x)',
    'a.test:443 Shop, EU',
  ],
  ['a label before a colon', 'Client A: a.test', 'a.test:443 Client A'],
  ['a label after a dash', 'a.test - Acme, Inc.', 'a.test:443 Acme, Inc.'],
  ['a label after a space', 'a.test Client A', 'a.test:443 Client A'],
  ['a label in parentheses', 'a.test (staging)', 'a.test:443 staging'],
  [
    'a host with a remark in a list',
    'a.test, b.test (staging)',
    'a.test:443',
    'b.test:443 staging',
  ],
  ['a capitalized host in a list', 'A.test, B.test and C.test', ...THREE_HOSTS],
  [
    'a bare word between commas as invalid',
    'a.test, intranet, b.test',
    'a.test:443',
    'invalidHost',
    'b.test:443',
  ],
  [
    'a bare word in a JSON array as invalid',
    '["intranet", "a.test", "b.test"]',
    'invalidHost',
    ...TWO_HOSTS,
  ],
  [
    'a mistyped host in a list as invalid',
    'a.test, exa mple.org',
    'a.test:443',
    'invalidHost',
  ],
  [
    'a title below the first entry as invalid',
    'a.test\nOther sites\nb.test',
    'a.test:443',
    'invalidHost',
    'b.test:443',
  ],
]);

testImportCases(
  ['Our sites', '**Sites 2027**', 'domain', 'to do:', '---', '域名'].map(
    title => [
      `${title} above the first entry as a title`,
      `${title}\na.test`,
      'heading',
      'a.test:443',
    ],
  ),
);

testImportCases(
  [
    'examplecom',
    'not a host',
    'exa mple.org',
    'example.co m',
    'https://my shop.example.com/',
    'See README.md',
    'hosts.xlsx',
    'Contact: admin@example.com',
    'Please watch b.test, c.test and d.test.',
    'b.test expires in 30 days',
    'server_name b.test c.test;',
  ].map(line => [
    `${line} as invalid, even above the first entry`,
    `${line}\na.test`,
    'invalidHost',
    'a.test:443',
  ]),
);

testImportCases(
  [
    ['*.example.org', 'wildcard'],
    ['- *.example.org', 'wildcard'],
    ['example.org:0', 'invalidPort'],
    ['example.org:65536', 'invalidPort'],
    ['ops@example.org', 'invalidHost'],
    ['intranet', 'invalidHost'],
    ['server', 'invalidHost'],
    ['12345', 'invalidHost'],
    ['???', 'invalidHost'],
    ['example..org', 'invalidHost'],
    ['printer.local', 'notPublic'],
    ['localhost', 'notPublic'],
    ['192.168.1.10', 'notPublic'],
    ['[::1]:8443', 'notPublic'],
    ['fd00::', 'notPublic'],
  ].map(([text, error]) => [`${text} as ${error}`, text, error]),
);
