import { testImportCases } from './support/importCases.js';

testImportCases(
  ['\t', ',', ', ', ';', '，', ' | ', ' ', '   '].map(delimiter => [
    `a row delimited by ${JSON.stringify(delimiter)}`,
    ['shop.example.org', '8443', 'Client A'].join(delimiter),
    'shop.example.org:8443 Client A',
  ]),
);

testImportCases(
  [
    ['a.test,443,"Acme, Inc."', 'Acme, Inc.'],
    ['a.test, 443, "Acme, Inc."', 'Acme, Inc.'],
    ['a.test,443,Acme, Inc.', 'Acme, Inc.'],
    ['a.test,443,Smith, Jones, and Co.', 'Smith, Jones, and Co.'],
    ['a.test;443;Acme, Inc.', 'Acme, Inc.'],
    ['a.test,443,Shop; EU | old', 'Shop; EU | old'],
    ['"a.test","443","The ""big"" shop"', 'The "big" shop'],
    ['a.test,443,Booking.com', 'Booking.com'],
    ['a.test,443,mirror of b.test', 'mirror of b.test'],
    ['a.test,"mirror of b.test"', 'mirror of b.test'],
    ['a.test\tmirror of b.test', 'mirror of b.test'],
    ['a.test,ASP.NET portal', 'ASP.NET portal'],
    ['a.test,443,Store # 2', 'Store # 2'],
    ['a.test,443,1042', '1042'],
    ["'a.test','443','Client A'", 'Client A'],
    ['#1 shop,a.test', '#1 shop'],
    ['a.test,,Client A', 'Client A'],
    ['a.test,443,客户，北京 👩‍💻', '客户，北京 👩‍💻'],
    ['a.test,443,Client A,ops@a.test,2027-03-01', 'Client A'],
    ['a.test\tClient A\tops@a.test', 'Client A'],
    ['Client A,a.test', 'Client A'],
    ['URL,https://a.test/x', 'URL'],
    ['1,a.test,Client A', 'Client A'],
  ].map(([text, label]) => [
    `the label in ${JSON.stringify(text)}`,
    text,
    `a.test:443 ${label}`,
  ]),
);

testImportCases([
  [
    'a URL after a port',
    'a.test,993,https://b.test',
    'a.test:993',
    'b.test:443',
  ],
  ['a port after the label', 'a.test,Shop,8443', 'a.test:8443 Shop'],
  ['a port written as a decimal', 'a.test;8443,00;Shop', 'a.test:8443 Shop'],
  [
    'a row that starts with a URL',
    'https://a.test/?x=1,8443,Shop',
    'a.test:8443 Shop',
  ],
  [
    'pairs of host and port',
    'a.test,8443,b.test,993',
    'a.test:8443',
    'b.test:993',
  ],
  ['a port cell out of range as invalid', 'a.test,70000,Shop', 'invalidPort'],
  ['a mistyped port cell as invalid', 'a.test,84a3,Shop', 'invalidPort'],
  ['a number before the host as ambiguous', '8443,a.test', 'ambiguousPort'],
  [
    'a label over the limit as invalid',
    `a.test,443,${'x'.repeat(81)}`,
    'labelTooLong',
  ],
]);

testImportCases(
  [
    ['a header', 'host,port,label\na.test,8443,Shop'],
    [
      'synonyms in another order',
      'Client name;TLS Port;Domain_Name\nShop;8443;a.test',
    ],
    ['Chinese titles', '备注，域名，端口\nShop，a.test，8443'],
    ['titles with remarks', 'URL (required),Port #,Name\na.test,8443,Shop'],
    ['an unknown title over its hosts', 'Machine,Port,Label\na.test,8443,Shop'],
    [
      'title rows',
      'Our sites, 2027,,\nExported 09.01.2027,,\n\nHost,Port,Label\na.test,8443,Shop',
    ],
    [
      'a title that is a column name',
      'Domains,,\nHost,Port,Label\na.test,8443,Shop',
    ],
    [
      'a title that mentions a host',
      'Inventory of acme.test, by ops@acme.test\nHost,Port,Label\na.test,8443,Shop',
    ],
    [
      'extra columns',
      '#\tOwner\tHost\tIP\tDays\tPort\tLabel\n7\tbo@a.test\ta.test\t8.8.8.8\t30\t8443\tShop',
    ],
    [
      'empty rows and columns',
      ',,,\n,Host,Port,Label\n,,,\n,a.test,8443,Shop,,',
    ],
    ['a sep= line', 'sep=;\r\nHost;Port;Label\r\na.test;8443;Shop'],
    [
      'a host column that names a company',
      'Site,Host,URL\nShop,Hetzner,https://a.test:8443',
    ],
    ['a port in the host cell', 'Host,Port,Label\na.test:8443,443,Shop'],
    [
      'an unquoted comma in a URL',
      'URL,Label\nhttps://a.test:8443/?b=1,2,Shop',
    ],
    [
      'a line break in a quoted cell',
      'Host,Notes,Port,Label\na.test,"see\nb.test",8443,Shop',
    ],
    [
      'Markdown markup',
      '## Sites\n| **Name** | Host | Port |\n|:--|---|--:|\n| Shop | `a.test` | 8443 |',
    ],
    [
      'Markdown links',
      '| Site | Owner |\n|---|---|\n| [Shop](https://a.test:8443) | Bo |',
    ],
    [
      'columns aligned with spaces',
      'NAME   HOSTS    ADDRESS   PORT\nShop   a.test   8.8.8.8   8443',
    ],
    ['single spaces', 'host port label\na.test 8443 Shop'],
  ].map(([description, text]) => [
    `a table with ${description}`,
    text,
    'a.test:8443 Shop',
  ]),
);

testImportCases([
  [
    'a subdomain column',
    'Subdomain,Domain\nwww,a.test\n@,a.test',
    'www.a.test:443',
    'a.test:443',
  ],
  ['a header without rows as nothing', 'Host,Port,Label\n'],
  [
    'a label column that holds host names',
    'Label,Host\nb.test,a.test',
    'a.test:443 b.test',
  ],
  [
    'unquoted commas in a final label column',
    'Host,Label\na.test,Acme, Inc.',
    'a.test:443 Acme, Inc.',
  ],
  [
    'several hosts in one cell',
    'Domains,Client\n"a.test\nb.test",Shop',
    'a.test:443 Shop',
    'b.test:443 Shop',
  ],
  [
    'several host columns',
    'Client,Live URL,Staging URL\nShop,a.test,b.test',
    'a.test:443 Shop',
    'b.test:443 Shop',
  ],
  [
    'a second table with other columns',
    'Host,Port\na.test,993\n\nMore\nLabel;URL\nShop;b.test',
    'a.test:993',
    'b.test:443 Shop',
  ],
  [
    'hosts above and below a table',
    'a.test\nLabel,Host\nShop,b.test\nc.test',
    'a.test:443',
    'b.test:443 Shop',
    'c.test:443',
  ],
  [
    'a row without a host as invalid',
    'Host,Label\n,Shop\na.test,',
    'empty',
    'a.test:443',
  ],
  [
    'a placeholder in the host column as invalid',
    'Host,Label\nbad host,Shop\nTBD,Blog\na.test,',
    'invalidHost',
    'invalidHost',
    'a.test:443',
  ],
  [
    'a space inside a host cell as invalid',
    'Host,Label\nmy shop.test,Shop',
    'invalidHost',
  ],
  [
    'a word in the port column as invalid',
    'Host,Port\na.test,imap',
    'invalidPort',
  ],
]);
