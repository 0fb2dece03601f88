import { formatEndpoint, parseEndpoint } from '@certleaf/domain';

import { RISK_APPEARANCES, STATUS_APPEARANCES } from './certificateText.js';

export const DEFAULT_LIST_OPTIONS = {
  /** null, a status, 'attention' or 'paused'. */
  statusFilter: null,
  riskFilter: null,
  sortKey: 'expiry',
  isGroupedByIssuer: false,
};

const UNKNOWN_ISSUER = 'Issuer not known yet';
export const STATUS_ORDER = Object.keys(STATUS_APPEARANCES);
const RISK_ORDER = Object.keys(RISK_APPEARANCES);

const SORT_VALUE_GETTERS = {
  expiry: ({ expiresAt }) => expiresAt,
  domain: ({ host }) => host,
  issuer: ({ issuer }) => issuer?.toLowerCase() ?? null,
  status: ({ status }) => STATUS_ORDER.indexOf(status),
  risk: ({ risk }) => RISK_ORDER.indexOf(risk),
};

/** With reminders off, a certificate can be ok and at high risk. */
export function needsAttention({ paused, risk, status }) {
  const hasProblemStatus = status !== 'ok' && status !== 'pending';
  return !paused && (hasProblemStatus || risk === 'high');
}

/** Phone keyboards type a curly apostrophe in "Let’s Encrypt". */
function normalizeText(text) {
  return text.toLowerCase().replaceAll('’', "'");
}

/**
 * Returns a predicate for the certificates whose endpoint, label and issuer
 * hold every word of searchText. A pasted URL or a Unicode domain matches its host.
 */
function createSearchPredicate(searchText) {
  const terms = normalizeText(searchText).split(/\s+/);
  const searchedHost = /[^\w.:-]/.test(searchText.trim())
    ? parseEndpoint(searchText).host
    : null;
  return certificateView => {
    const { host, label, issuer } = certificateView;
    const text = normalizeText(
      [formatEndpoint(certificateView), label, issuer].join(' '),
    );
    return host === searchedHost || terms.every(term => text.includes(term));
  };
}

export function matchesStatusFilter(certificateView, statusFilter) {
  switch (statusFilter) {
    case null:
      return true;
    case 'attention':
      return needsAttention(certificateView);
    case 'paused':
      return certificateView.paused;
    default:
      return certificateView.status === statusFilter;
  }
}

export function matchesRiskFilter({ risk }, riskFilter) {
  return riskFilter === null || risk === riskFilter;
}

/** Orders ascending, with null last. */
function compareValues(first, second) {
  if (first === second) {
    return 0;
  }
  return second === null || (first !== null && first < second) ? -1 : 1;
}

/** Returns a copy of certificates ordered by each of sortKeys in turn. */
export function sortCertificates(certificateViews, sortKeys) {
  return [...certificateViews].sort((first, second) => {
    for (const sortKey of sortKeys) {
      const getValue = SORT_VALUE_GETTERS[sortKey];
      const order = compareValues(getValue(first), getValue(second));
      if (order !== 0) {
        return order;
      }
    }
    return first.port - second.port;
  });
}

export function sortByExpiry(certificateViews) {
  return sortCertificates(certificateViews, ['expiry', 'domain']);
}

/** Returns the matching certificates in display order. */
export function queryCertificates(certificateViews, searchText, options) {
  const { statusFilter, riskFilter, sortKey, isGroupedByIssuer } = options;
  const matchesSearch = createSearchPredicate(searchText);
  const matches = certificateViews.filter(
    certificateView =>
      matchesStatusFilter(certificateView, statusFilter) &&
      matchesRiskFilter(certificateView, riskFilter) &&
      matchesSearch(certificateView),
  );
  const sortKeys = [sortKey, 'expiry', 'domain'];
  return sortCertificates(
    matches,
    isGroupedByIssuer ? ['issuer', ...sortKeys] : sortKeys,
  );
}

function createRowItems(certificateViews) {
  return certificateViews.map((certificateView, index) => ({
    type: 'row',
    key: certificateView.id,
    certificateView,
    isFirst: index === 0,
    isLast: index === certificateViews.length - 1,
  }));
}

/** Returns the flat items of the virtualized list: rows, and a header per issuer. */
export function createListItems(certificateViews, isGroupedByIssuer) {
  if (!isGroupedByIssuer) {
    return createRowItems(certificateViews);
  }
  const groups = new Map();
  for (const certificateView of certificateViews) {
    const issuer = certificateView.issuer ?? UNKNOWN_ISSUER;
    if (!groups.has(issuer)) {
      groups.set(issuer, []);
    }
    groups.get(issuer).push(certificateView);
  }
  return [...groups].flatMap(([issuer, members]) => [
    {
      type: 'header',
      key: `issuer:${issuer}`,
      title: `${issuer} · ${members.length}`,
    },
    ...createRowItems(members),
  ]);
}
