import {
  DEFAULT_LIST_OPTIONS,
  queryCertificates,
} from '../../../../src/domain/certificates/listQuery.js';
import { createListItems } from '../../../../src/screens/Certificates/listItems.js';
import {
  buildCertificateView,
  buildPendingCertificate,
  NOW_MS,
} from '../../support/records.js';

const CERTIFICATES = [
  { id: 'new', host: 'new.example.org' },
  {
    id: 'shop',
    host: 'shop.example.org',
    status: 'expiring',
    risk: 'medium',
    expiresAt: 20,
    issuer: "Let's Encrypt",
    label: 'Client A',
    paused: true,
  },
  {
    id: 'api',
    host: 'api.example.org',
    port: 8443,
    connectHost: 'origin.example.net',
    status: 'invalid',
    risk: 'high',
    expiresAt: 60,
    issuer: 'digiCert',
    label: 'Café Sơn',
    tags: ['Brød'],
  },
  {
    id: 'books',
    host: 'xn--bcher-kva.example',
    status: 'ok',
    expiresAt: 40,
    issuer: "Let's Encrypt",
  },
].map(buildPendingCertificate);

function formatItem({ type, key, issuerName, rowCount }) {
  return type === 'header' ? `${issuerName} · ${rowCount}` : key;
}

function queryIds(searchText, options) {
  return queryCertificates(CERTIFICATES, searchText, {
    ...DEFAULT_LIST_OPTIONS,
    sortKey: 'expiry',
    ...options,
  }).map(({ id }) => id);
}

test.each([
  [' SHOP ', ['shop']],
  [':8443', ['api']],
  ['client a', ['shop']],
  ['Let’s', ['shop', 'books']],
  ['encrypt shop', ['shop']],
  ['https://shop.example.org/cart', ['shop']],
  ['bücher.example', ['books']],
  ['cafe son', ['api']],
  ['CAFE\u0301', ['api']],
  ['brod', ['api']],
  ['origin', ['api']],
  ['https://origin.example.net/', ['api']],
  ['null', []],
  ['.*', []],
])('the search "%s" finds %j', (searchText, expected) => {
  expect(queryIds(searchText)).toEqual(expected);
});

test.each([
  ['https://a.example.com:8443/', [8443]],
  ['https://a.example.com:443/', [443]],
  ['a.example.com:8443/login', [8443]],
  ['imaps://a.example.com', [993]],
  ['https://a.example.com/', [443, 993, 8443]],
])('the search "%s" finds the ports %j', (searchText, expected) => {
  const views = [443, 993, 8443].map(port =>
    buildCertificateView({ host: 'a.example.com', port }),
  );

  const matches = queryCertificates(views, searchText, DEFAULT_LIST_OPTIONS);

  expect(matches.map(({ port }) => port)).toEqual(expected);
});

test.each([
  [{ tagFilter: 'BRØD' }, ['api']],
  [{ statusFilter: 'ok' }, ['books']],
  [{ statusFilter: 'paused' }, ['shop']],
  [{ statusFilter: 'attention' }, ['api']],
  [{ riskFilter: 'low' }, ['books', 'new']],
  [{ statusFilter: 'ok', riskFilter: 'high' }, []],
])('the filter %j leaves %j', (options, expected) => {
  expect(queryIds('', options)).toEqual(expected);
});

test.each([
  ['expiry', ['shop', 'books', 'api', 'new']],
  ['domain', ['api', 'new', 'shop', 'books']],
  ['issuer', ['api', 'shop', 'books', 'new']],
  ['status', ['api', 'shop', 'new', 'books']],
  ['risk', ['api', 'shop', 'books', 'new']],
])('sorting by %s gives %j', (sortKey, expected) => {
  expect(queryIds('', { sortKey })).toEqual(expected);
});

test('grouping orders the issuers by name and keeps the sort within each', () => {
  const options = { sortKey: 'expiry', isGroupedByIssuer: true };

  const items = createListItems(
    queryCertificates(CERTIFICATES, '', options),
    true,
  );

  expect(items.map(formatItem)).toEqual([
    'digiCert · 1',
    'api',
    "Let's Encrypt · 2",
    'shop',
    'books',
    'Issuer not known yet · 1',
    'new',
  ]);
});

test('by default, broken hosts come first and paused ones last', () => {
  const expected = [
    { daysLeft: -3 },
    { daysLeft: 88, failureReason: 'selfSigned' },
    { daysLeft: 38, failureReason: 'timeout' },
    { daysLeft: 2, reminderDays: [] },
    { daysLeft: 20 },
    { daysLeft: 6, notBefore: NOW_MS, autoRenewEnabled: true },
    { daysLeft: 60 },
    { daysLeft: -9, paused: true },
  ].map(buildCertificateView);

  expect(
    queryCertificates(expected.toReversed(), '', DEFAULT_LIST_OPTIONS),
  ).toEqual(expected);
});

test.each([
  [['DigiCert Inc', 'DigiCert, Inc.', 'DIGICERT'], ['DigiCert · 3']],
  [
    ['Google Trust Services LLC', 'Google Trust Services'],
    ['Google Trust Services · 2'],
  ],
  [
    ['SECOM Trust Systems CO.,LTD.', 'SECOM Trust Systems Co., Ltd.'],
    ['SECOM Trust Systems · 2'],
  ],
  [
    ['Cisco', 'Visa'],
    ['Cisco · 1', 'Visa · 1'],
  ],
])('the issuers %j have the headers %j', (issuers, expected) => {
  const views = issuers.map(issuer => buildCertificateView({ issuer }));

  const headers = createListItems(views, true).filter(
    ({ type }) => type === 'header',
  );

  expect(headers.map(formatItem)).toEqual(expected);
});
