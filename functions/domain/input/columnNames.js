// Each list is in order of precedence, without spaces and plural endings.
const HOST_NAMES = `hostname fqdn host domain domainname subdomain url uri
  endpoint website webaddress dnsname commonname cn link address site server
  servername target ip ipaddress webseite adresse domaine hôte dominio
  域名 主机 主机名 网址 地址 ドメイン ホスト`.split(/\s+/);
const PORT_NAMES = `port portnumber portno tlsport sslport httpsport tcpport
  puerto porta 端口 ポート`.split(/\s+/);
const LABEL_NAMES = `label name displayname friendlyname sitename nickname alias
  title client clientname customer customername company project projectname
  service site website description bezeichnung kunde nom libellé nombre etiqueta
  cliente 标签 名称 备注 客户 ラベル 名前`.split(/\s+/);
const SUBDOMAIN_NAMES = ['subdomain', 'hostname'];
const HOST_WORD_PATTERN = /(host|hostname|domain|url|website|endpoint)$/;

/** Reduces "Domain Names (required)" and "domain_name" to "domainname". */
function normalizeName(title) {
  const [name] = title.toLowerCase().split('(', 1);
  return name.replace(/\P{L}/gu, '').replace(/([^sa])s$/, '$1');
}

function getRank(names, name) {
  const index = names.indexOf(name);
  return index === -1 ? Infinity : index;
}

/**
 * Returns how well a header cell names each field, as ranks where lower is
 * better and Infinity is no match. isHostName is false for a partial match
 * such as "Production URL".
 */
export function rankColumnTitle(title) {
  const name = normalizeName(title);
  const isHostName = HOST_NAMES.includes(name);
  const isPartialHostName = !isHostName && HOST_WORD_PATTERN.test(name);
  const isPartialPortName =
    !PORT_NAMES.includes(name) && /(\b|_)port(\b|_)/i.test(title);
  return {
    isHostName,
    isDomainName: name === 'domain' || name === 'domainname',
    subdomainRank: getRank(SUBDOMAIN_NAMES, name),
    hostRank: isPartialHostName ? HOST_NAMES.length : getRank(HOST_NAMES, name),
    portRank: isPartialPortName ? PORT_NAMES.length : getRank(PORT_NAMES, name),
    labelRank: getRank(LABEL_NAMES, name),
  };
}
