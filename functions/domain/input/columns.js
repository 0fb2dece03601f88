/**
 * The titles of each column that an import reads, best first and as
 * normalizeTitle returns them. A title that only matches pattern ranks last.
 */
const COLUMN_BY_NAME = {
  host: {
    titles: `hostname fqdn host domain domainname subdomain url uri endpoint
      website webaddress dnsname commonname cn link address site server
      servername target ip ipaddress webseite adresse domaine hôte dominio
      域名 主机 主机名 网址 地址 ドメイン ホスト`.split(/\s+/),
    pattern: /(host|hostname|domain|url|website|endpoint)s?\W*(\(|$)/i,
  },
  port: {
    titles: `port portnumber portno tlsport sslport httpsport tcpport puerto
      porta 端口 ポート`.split(/\s+/),
    pattern: /(\b|_)port(\b|_)/i,
  },
  connectHost: {
    titles: ['connectto', 'connecthost'],
    pattern: /^connect[\W_]*to(\b|_)/i,
  },
  label: {
    titles: `label name displayname friendlyname sitename nickname alias title
      client clientname customer customername company project projectname
      service site website description bezeichnung kunde nom libellé nombre
      etiqueta cliente 标签 名称 备注 客户 ラベル 名前`.split(/\s+/),
  },
  tag: { titles: ['tag', 'tagname', 'タグ'] },
  client: {
    titles: `client clientname customer customername kunde cliente 客户
      顧客`.split(/\s+/),
  },
  project: {
    titles: `project projectname projekt projet proyecto 项目
      プロジェクト`.split(/\s+/),
  },
  group: {
    titles: 'group groupname gruppe groupe grupo 分组 グループ'.split(' '),
  },
  service: { titles: ['protocol', 'scheme', 'service'] },
  subdomain: { titles: ['subdomain'] },
};

/** Reduces "Domain Names (required)" and "domain_name" to "domainname". */
function normalizeTitle(title) {
  const [name] = title.normalize().toLowerCase().split('(', 1);
  return name.replace(/\P{L}/gu, '').replace(/([^sa])s$/, '$1');
}

/** Returns the indexes of the cells that match the column best, if any does. */
export function findColumnIndexes(cells, columnName) {
  const { titles, pattern } = COLUMN_BY_NAME[columnName];
  const names = cells.map(normalizeTitle);
  const bestName = titles.find(title => names.includes(title));
  return [...cells.keys()].filter(index =>
    bestName ? names[index] === bestName : pattern?.test(cells[index]),
  );
}

/** Returns the value of findColumnIndexes for each column, by its name. */
export function findColumns(titles, excludedIndexes) {
  const cells = titles.map((title, index) =>
    excludedIndexes.includes(index) ? '' : title,
  );
  return Object.fromEntries(
    Object.keys(COLUMN_BY_NAME).map(name => [
      name,
      findColumnIndexes(cells, name),
    ]),
  );
}

export function isKnownTitle(text) {
  const columns = Object.values(COLUMN_BY_NAME);
  return columns.some(({ titles }) => titles.includes(normalizeTitle(text)));
}
