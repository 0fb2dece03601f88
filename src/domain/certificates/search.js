import { formatEndpoint, parseEndpoint, splitEndpoint } from '@certleaf/domain';
import deburr from 'lodash/deburr.js';

import { memoizeByObject } from '../memoize.js';

const PLAIN_TERM_PATTERN = /^[\w.:-]*$/;

/** Removes case and accents. Phones type a curly apostrophe in "Let’s". */
export function foldText(text) {
  return deburr(text.normalize('NFD').toLowerCase()).replaceAll('’', "'");
}

const getSearchableText = memoizeByObject(certificate => {
  const { label, issuer, tags } = certificate;
  return foldText(
    [formatEndpoint(certificate), label, issuer, ...tags].join(' '),
  );
});

/** A URL or a Unicode domain also matches host or connectHost, on its port if it names one. */
function createTermPredicate(term) {
  const foldedTerm = foldText(term);
  const host = PLAIN_TERM_PATTERN.test(term)
    ? undefined
    : splitEndpoint(term).host;
  // With no default port, only a term that names its own port parses.
  const port = host && parseEndpoint(term, '').port;
  return certificate =>
    getSearchableText(certificate).includes(foldedTerm) ||
    ([certificate.host, certificate.connectHost].includes(host) &&
      (!port || certificate.port === port));
}

/** Returns the certificates whose endpoint, label, issuer and tags hold every word of searchText. */
export function searchCertificates(certificates, searchText) {
  const terms = searchText.match(/\S+/g) ?? [];
  return terms.reduce(
    (matches, term) => matches.filter(createTermPredicate(term)),
    certificates,
  );
}
