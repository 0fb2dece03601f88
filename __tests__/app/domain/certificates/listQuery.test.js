import {
  createListItems,
  DEFAULT_LIST_OPTIONS,
  queryCertificates,
} from '../../../../src/domain/certificates/listQuery.js';
import { buildPendingCertificate } from '../../support/records.js';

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
    status: 'invalid',
    risk: 'high',
    expiresAt: 60,
    issuer: 'digiCert',
  },
  {
    id: 'books',
    host: 'xn--bcher-kva.example',
    status: 'ok',
    expiresAt: 40,
    issuer: "Let's Encrypt",
  },
].map(buildPendingCertificate);

function queryIds(searchText, options) {
  return queryCertificates(CERTIFICATES, searchText, {
    ...DEFAULT_LIST_OPTIONS,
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
  ['null', []],
  ['.*', []],
])('the search "%s" finds %j', (searchText, expected) => {
  expect(queryIds(searchText)).toEqual(expected);
});

test.each([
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
  const options = { ...DEFAULT_LIST_OPTIONS, isGroupedByIssuer: true };

  const items = createListItems(
    queryCertificates(CERTIFICATES, '', options),
    true,
  );

  expect(items.map(item => item.title ?? item.key)).toEqual([
    'digiCert · 1',
    'api',
    "Let's Encrypt · 2",
    'shop',
    'books',
    'Issuer not known yet · 1',
    'new',
  ]);
});
