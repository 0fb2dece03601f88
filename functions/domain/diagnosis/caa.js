import { getSanMatch } from './sanMatch.js';

const AMAZON_DOMAINS = [
  'amazon.com',
  'amazontrust.com',
  'awstrust.com',
  'amazonaws.com',
];

/**
 * The domains by which a CAA record can name each authority, preferred one
 * first. organizationPattern matches the organization of a leaf's issuer.
 */
const CAA_AUTHORITIES = [
  {
    name: 'Let’s Encrypt',
    organizationPattern: /^Let['’]s Encrypt/,
    domains: ['letsencrypt.org'],
  },
  {
    name: 'Google Trust Services',
    organizationPattern: /^Google Trust Services/,
    domains: ['pki.goog'],
  },
  {
    name: 'Sectigo',
    organizationPattern: /^(Sectigo|COMODO CA)\b/,
    domains: [
      'sectigo.com',
      'comodoca.com',
      'comodo.com',
      'usertrust.com',
      'trust-provider.com',
    ],
  },
  {
    name: 'DigiCert',
    organizationPattern: /^DigiCert\b/,
    domains: [
      'digicert.com',
      'www.digicert.com',
      'digicert.ne.jp',
      'cybertrust.ne.jp',
      'digitalcertvalidation.com',
      'geotrust.com',
      'quovadisglobal.com',
      'rapidssl.com',
      'symantec.com',
      'thawte.com',
      ...AMAZON_DOMAINS,
    ],
  },
  {
    name: 'GoDaddy',
    organizationPattern: /^(GoDaddy|Starfield Technologies)\b/,
    domains: ['godaddy.com', 'starfieldtech.com'],
  },
  { name: 'Amazon', organizationPattern: /^Amazon$/, domains: AMAZON_DOMAINS },
  {
    name: 'GlobalSign',
    organizationPattern: /^GlobalSign\b/,
    domains: ['globalsign.com'],
  },
  {
    name: 'SSL.com',
    organizationPattern: /^SSL(\.com| Corp)/,
    domains: ['ssl.com'],
  },
];

const KNOWN_TAGS = [
  'contactemail',
  'contactphone',
  'iodef',
  'issue',
  'issuemail',
  'issuevmc',
  'issuewild',
];
const CRITICAL_FLAG = 128;

/** Returns undefined for an issuer whose CAA domains are not known. */
export function getCaaAuthority(issuerOrganization) {
  return CAA_AUTHORITIES.find(({ organizationPattern }) =>
    organizationPattern.test(issuerOrganization),
  );
}

/** Returns those of dnsNames that cover host or its direct subdomains. */
export function getCaaNames(host, dnsNames) {
  return dnsNames
    .map(name => name.toLowerCase())
    .filter(name => getSanMatch(host, name) || name === `*.${host}`);
}

/**
 * Returns the details of caaForbidsIssuer, or null when authority may issue for
 * name (RFC 8659). records are the {flags, tag, value} of domain, the closest
 * one to name that has any.
 */
export function getCaaConflict({ domain, records }, name, authority) {
  const selectRecords = tag =>
    records.filter(record => record.tag.toLowerCase() === tag);
  const details = { domain, authorityName: authority.name };

  const unknownCriticalRecord = records.find(
    ({ flags, tag }) =>
      flags >= CRITICAL_FLAG && !KNOWN_TAGS.includes(tag.toLowerCase()),
  );
  if (unknownCriticalRecord) {
    return { ...details, unknownTag: unknownCriticalRecord.tag };
  }

  const hasWildcardRule =
    name.startsWith('*.') && selectRecords('issuewild').length > 0;
  const tag = hasWildcardRule ? 'issuewild' : 'issue';
  // Parameters, such as an account URI, follow a semicolon.
  const allowedDomains = selectRecords(tag).map(({ value }) =>
    value.split(';')[0].trim().toLowerCase(),
  );
  const isAllowed =
    allowedDomains.length === 0 ||
    allowedDomains.some(allowedDomain =>
      authority.domains.includes(allowedDomain),
    );
  return isAllowed
    ? null
    : {
        ...details,
        missingRecord: `${domain}. CAA 0 ${tag} "${authority.domains[0]}"`,
      };
}
