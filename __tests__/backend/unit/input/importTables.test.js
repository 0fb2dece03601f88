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
    ['a.test,3M', '3M'],
    ['Client A,a.test', 'Client A'],
    ['URL,https://a.test/x', 'URL'],
  ].map(([text, label]) => [
    `the label in ${JSON.stringify(text)}`,
    text,
    `a.test:443 ${label}`,
  ]),
);

testImportCases(
  [
    ['a header', 'host,port,label', 'a.test,8080,Shop'],
    ['synonyms', 'Client name;TLS Port;Domain_Name', 'Shop;8080;a.test'],
    ['Chinese titles', '备注，域名，端口', 'Shop，a.test，8080'],
    ['remarks', 'URL (e.g. b.test),Port #,Name', 'a.test,8080,Shop'],
    ['an unknown host title', 'Label,Machine,Port', 'Shop,a.test,8080'],
    [
      'title rows',
      'Our sites, 2027,,\nDomains,,\nHost,Port,Label',
      'a.test,8080,Shop',
    ],
    [
      'extra columns',
      '#\tOwner\tHost\tIP\tDays\tPort\tLabel',
      '7\tbo@a.test\ta.test\t8.8.8.8\t30\t8080\tShop',
    ],
    ['empty rows and columns', ',Host,Port,Label', ',,,\n,a.test,8080,Shop,,'],
    ['a sep= line', 'sep=;\nHost;Port;Label', 'a.test;8080,00;Shop'],
    [
      'a column of hosting companies',
      'Site,Host,URL',
      'Shop,Hetzner,https://a.test:8080',
    ],
    ['a port in the host cell', 'Host,Port,Label', 'a.test:8080,443,Shop'],
    [
      'an unquoted comma in a URL',
      'URL,Label',
      'https://a.test:8080/?b=1,2,Shop',
    ],
    [
      'Markdown markup',
      '| **Name** | Host | Port |\n|:--|---|--:|',
      '| Shop | `a.test` | 8080 |',
    ],
    [
      'Markdown links',
      '| Site | Owner |\n|---|---|',
      '| [Shop](https://a.test:8080) | Bo |',
    ],
    [
      'aligned columns',
      'NAME   HOSTS    ADDRESS   PORT',
      'Shop   a.test   8.8.8.8   8080',
    ],
  ].map(([description, headerText, rowText]) => [
    `a table with ${description}`,
    `${headerText}\n${rowText}`,
    ...headerText.split('\n').map(() => 'heading'),
    'a.test:8080 Shop',
  ]),
);

testImportCases(
  [
    [
      'a subdomain column',
      'Subdomain,Domain\nwww,a.test\n@,a.test\napi.a.test,a.test',
      'www.a.test:443',
      'a.test:443',
      'api.a.test:443',
    ],
    ['a header without rows', 'Host,Port,Label\n'],
    [
      'a label column that holds host names',
      'Label,Host\nb.test,a.test',
      'a.test:443 b.test',
    ],
    [
      'a long label truncated',
      `Host,Description\na.test,${'x'.repeat(81)}`,
      `a.test:443 ${'x'.repeat(79)}…`,
    ],
    [
      'a long label without cutting an emoji',
      `Host,Description\na.test,${'🌿'.repeat(41)}`,
      `a.test:443 ${'🌿'.repeat(39)}…`,
    ],
    [
      'a line break in a quoted cell',
      'Host,Notes,Port\na.test,"see\nb.test",8080',
      'a.test:8080',
      'continuedCell',
    ],
    [
      'several hosts in one cell',
      'Domains,Client\n"a.test, b.test",Shop',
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
      'Host,Port\na.test,993\n\nDomain,Days\nb.test,30',
      'a.test:993',
      'heading',
      'b.test:443',
    ],
    [
      'lines with more cells than the header on their own',
      'Domain,Client\nshop.test,Acme\n\nmail.test, 993, Mail\na.test, b.test, c.test',
      'shop.test:443 Acme',
      'mail.test:993 Mail',
      'a.test:443',
      'b.test:443',
      'c.test:443',
    ],
    [
      'lines without the separator of the header on their own',
      'Label,Host\na.test\nmail.test;993',
      'a.test:443',
      'mail.test:993',
    ],
    [
      'an aligned row with an empty cell on its own',
      'Host    Port  Days\na.test        30',
      'ambiguousPort',
    ],
    [
      'a row without a host as invalid',
      'Host,Label\n,Shop\na.test,',
      'empty',
      'a.test:443',
    ],
    [
      'a placeholder in the host column as invalid',
      'Host,Label\nNo domain,Shop\nTBD,Website\na.test,Blog',
      'invalidHost',
      'invalidHost',
      'a.test:443 Blog',
    ],
    [
      'a space inside a host cell as invalid',
      'Host,Label\nmy shop.test,Shop',
      'invalidHost',
    ],
  ].map(([description, text, ...expectedEntries]) => [
    description,
    text,
    'heading',
    ...expectedEntries,
  ]),
);

testImportCases([
  [
    'a mistyped host just above a header as invalid',
    'exa mple.org\nHost,Port\na.test,8080',
    'invalidHost',
    'heading',
    'a.test:8080',
  ],
]);
