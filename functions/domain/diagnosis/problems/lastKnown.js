import { hasCheckFailed } from '../addresses.js';

const TEXT_BY_FINDING = {
  expired: {
    dateField: 'notAfter',
    title: 'Last known certificate expired',
    fix: 'If it hasn’t been renewed, renew it and reload the server.',
  },
  intermediateExpired: {
    dateField: 'expiresAt',
    title: 'Last known chain expired',
    fix: 'If it hasn’t been replaced, install the issuer’s current chain and reload the server.',
  },
};

/** Returns why no check shows what is served since expiredAt, or null if one does. */
function describeMissingCheck(certificate, expiredAt) {
  if (hasCheckFailed(certificate)) {
    return 'Certleaf can’t get the current one from this server.';
  }
  if (certificate.paused) {
    return 'While monitoring is paused, Certleaf won’t see a new one.';
  }
  return certificate.lastCheckedAt <= expiredAt
    ? 'It expired after the last check.'
    : null;
}

/**
 * Returns the {title, hint} of an expiry finding that rests only on the last
 * known dates; otherwise null.
 */
export function describeLastKnownExpiry(code, certificate) {
  const text = TEXT_BY_FINDING[code];
  const reason =
    text && describeMissingCheck(certificate, certificate[text.dateField]);
  return reason ? { title: text.title, hint: `${reason} ${text.fix}` } : null;
}
