const ISSUERS = [
  "Let's Encrypt",
  'Google Trust Services',
  'DigiCert Inc',
  'Starfield Technologies, Inc.',
  'DigiCert, Inc.',
  'Hellenic Academic and Research Institutions CA',
];

const DOMAIN_BY_CLIENT = {
  'Birch Dental': 'birchdental.example.net',
  'Café Lumière': 'cafe-lumiere.example.org',
  'Delta Outdoor': 'deltaoutdoor.example.com',
  'Ember Hotels': 'emberhotels.example.org',
  'Fjord Logistics': 'fjord-logistics.example.com',
  'Granite & Stone, Inc.': 'granitestone.example.net',
  'Harbor Credit Union': 'harborcredit.example.org',
  'Iris Optics': 'iris-optics.example.com',
  'Juniper Schools': 'juniperschools.example.org',
  'Kestrel Air': 'kestrel-air.example.net',
  'Larch County Public Libraries': 'larchlibraries.example.org',
};

const SUBDOMAINS = [
  'www',
  'shop',
  'mail',
  'api',
  'blog',
  'legacy',
  'promo',
  'staging',
  'customer-portal',
  'checkout-api.payments.eu-west-1',
];

/** Where an entry differs from a healthy site on port 443. */
const FIELDS_BY_HOST = {
  'shop.deltaoutdoor.example.com': {
    scenario: { daysLeft: 88, omitsIntermediate: true },
  },
  'mail.birchdental.example.net': {
    port: 993,
    scenario: { failure: 'connection' },
  },
  'staging.fjord-logistics.example.com': {
    scenario: { daysLeft: 300, selfSigned: true },
  },
  'checkout-api.payments.eu-west-1.fjord-logistics.example.com': {
    port: 8443,
    label: 'Checkout',
    scenario: { daysLeft: 5 },
  },
  'blog.cafe-lumiere.example.org': { scenario: { daysLeft: 24 } },
  'legacy.emberhotels.example.org': {
    scenario: { tlsOptions: { minVersion: 'TLSv1', maxVersion: 'TLSv1' } },
  },
  'api.emberhotels.example.org': {
    scenario: { addresses: [{}, { failure: 'connection' }] },
  },
  'promo.emberhotels.example.org': {
    paused: true,
    scenario: { daysLeft: -7 },
  },
  'shop.emberhotels.example.org': {
    label: 'Storefront',
    autoRenewEnabled: true,
  },
};

export const WILDCARD_ENTRIES = Array.from({ length: 40 }, (_, index) => ({
  host: `storefront${index + 10}.acme.example.com`,
  tags: ['Acme'],
  scenario: {
    daysLeft: 6,
    lifetimeDays: 199,
    issuer: 'Sectigo Limited',
    sans: ['*.acme.example.com'],
    leaf: { subject: { CN: '*.acme.example.com' } },
  },
}));

function createClientEntries([client, domain], clientIndex) {
  return SUBDOMAINS.map((subdomain, index) => {
    const host = `${subdomain}.${domain}`;
    const { scenario, ...fields } = FIELDS_BY_HOST[host] ?? {};
    const issuer = ISSUERS[(clientIndex + index) % ISSUERS.length];
    return {
      host,
      tags: subdomain === 'staging' ? [client, 'staging'] : [client],
      scenario: { issuer, ...scenario },
      ...fields,
    };
  });
}

/** 150 hosts of 25 to 60 characters for 12 clients; 40 share one wildcard. */
export const AGENCY_ENTRIES = [
  ...WILDCARD_ENTRIES,
  ...Object.entries(DOMAIN_BY_CLIENT).flatMap(createClientEntries),
];
