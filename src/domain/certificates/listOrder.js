import {
  isFaultStatus,
  RISK_APPEARANCES,
  STATUS_APPEARANCES,
} from './certificateText.js';
import { getIssuerKey } from './issuers.js';

const STATUS_ORDER = Object.keys(STATUS_APPEARANCES);
const RISK_ORDER = Object.keys(RISK_APPEARANCES);
const URGENCY_ORDER = [
  'expired',
  'invalid',
  'error',
  'highRisk',
  'expiring',
  'pending',
  'ok',
  'paused',
];

function getUrgency({ paused, risk, status }) {
  if (paused) {
    return 'paused';
  }
  return risk === 'high' && !isFaultStatus(status) ? 'highRisk' : status;
}

const SORT_VALUE_GETTERS = {
  urgency: certificateView =>
    URGENCY_ORDER.indexOf(getUrgency(certificateView)),
  expiry: ({ expiresAt }) => expiresAt,
  domain: ({ host }) => host,
  issuer: getIssuerKey,
  status: ({ status }) => STATUS_ORDER.indexOf(status),
  risk: ({ risk }) => RISK_ORDER.indexOf(risk),
  port: ({ port }) => port,
};

/** Orders by the first value that differs: ascending, with null last. */
function compareValueLists(firstValues, secondValues) {
  for (let index = 0; index < firstValues.length; index += 1) {
    const first = firstValues[index];
    const second = secondValues[index];
    if (first !== second) {
      return second === null || (first !== null && first < second) ? -1 : 1;
    }
  }
  return 0;
}

/** Returns a copy of certificateViews ordered by each of sortKeys, then by port. */
export function sortCertificates(certificateViews, sortKeys) {
  const getters = [...sortKeys, 'port'].map(key => SORT_VALUE_GETTERS[key]);
  return certificateViews
    .map(certificateView => ({
      certificateView,
      values: getters.map(getValue => getValue(certificateView)),
    }))
    .sort((first, second) => compareValueLists(first.values, second.values))
    .map(({ certificateView }) => certificateView);
}

export function sortByExpiry(certificateViews) {
  return sortCertificates(certificateViews, ['expiry', 'domain']);
}
