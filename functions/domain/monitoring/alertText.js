import {
  describeProblems,
  formatOutdatedAddresses,
  getProblemScope,
} from '../diagnosis/index.js';
import { formatCount, formatUtcDate, formatUtcDateTime } from '../text.js';

export const ROUTINE_RENEWAL_HINT =
  'Renew the certificate, install it and reload the server.';

function getRenewalAction({ expiringIntermediate, autoRenewEnabled }) {
  if (expiringIntermediate !== null) {
    return 'Install your certificate authority’s current chain file and reload the server.';
  }
  return autoRenewEnabled
    ? 'Check that automatic renewal is running, and that the server reloads after it.'
    : ROUTINE_RENEWAL_HINT;
}

/** Names the servers to update when the others have a newer certificate. */
function getOutdatedAddressHint(certificate) {
  const addressList = formatOutdatedAddresses(certificate);
  return addressList
    ? `Install the new certificate on ${addressList} too, and reload the server.`
    : null;
}

/** Returns the hint of an expiry alert; renewalHint applies to a routine one. */
function getExpiryHint(certificate, renewalHint) {
  const caaProblem = describeProblems(certificate).find(
    ({ code }) => code === 'caaForbidsIssuer',
  );
  return (
    getOutdatedAddressHint(certificate) ??
    (caaProblem ? `${renewalHint} ${caaProblem.hint}` : renewalHint)
  );
}

/** Says how to renew, and which one is due of several served certificates. */
export function getRenewalHint(certificate) {
  const scope = getProblemScope('renewalDue', certificate);
  const hint = getRenewalAction(certificate);
  return scope ? `${hint} Start with ${scope.text}.` : hint;
}

function describeExpiry(certificate, endpoint, shortTime, fullTime) {
  const { expiringIntermediate } = certificate;
  const hint = getExpiryHint(certificate, getRenewalHint(certificate));
  if (expiringIntermediate === null) {
    return {
      summary: `Expires ${shortTime}`,
      message: `The certificate for ${endpoint} expires ${fullTime}.`,
      hint,
    };
  }
  return {
    summary: `Intermediate “${expiringIntermediate}” expires ${shortTime}`,
    message: `The intermediate certificate “${expiringIntermediate}” for ${endpoint} expires ${fullTime}.`,
    hint,
  };
}

export function describeExpiryDay({ certificate, endpoint }) {
  const time = formatUtcDateTime(certificate.expiresAt);
  return describeExpiry(
    certificate,
    endpoint,
    `within 24 hours (${time})`,
    `within 24 hours, on ${time}`,
  );
}

export function describeExpiryReminder({ certificate, endpoint, daysLeft }) {
  if (daysLeft < 1) {
    return describeExpiryDay({ certificate, endpoint });
  }
  const time = `in ${formatCount(daysLeft, 'day')}`;
  const date = formatUtcDate(certificate.expiresAt);
  return describeExpiry(certificate, endpoint, time, `${time}, on ${date}`);
}

export function describeExpired({ certificate, endpoint }) {
  const subject =
    certificate.status === 'error' ? 'last known certificate' : 'certificate';
  const [problem] = describeProblems({
    ...certificate,
    failureReason: 'none',
    findings: ['expired'],
  });
  return {
    summary: problem.title,
    message: `The ${subject} for ${endpoint} expired on ${formatUtcDateTime(certificate.notAfter)}.`,
    hint: getExpiryHint(certificate, problem.hint),
  };
}

export function describeInvalid({ certificate, endpoint }) {
  const [problem] = describeProblems(certificate);
  return {
    summary: problem.title,
    message: `The certificate for ${endpoint} isn’t valid. ${problem.title}.`,
    hint: problem.hint,
  };
}

export function describeCheckFailing({ certificate, endpoint }) {
  const [problem] = describeProblems(certificate);
  const failureCount = certificate.consecutiveFailureCount;
  const isRepeated = failureCount > 1;
  const repetition = isRepeated ? ` ${failureCount} times in a row` : '';
  return {
    summary: isRepeated
      ? `${problem.shortTitle} (${failureCount} checks in a row)`
      : problem.shortTitle,
    message: `The check of ${endpoint} failed${repetition}. ${problem.title}.`,
    hint: problem.hint,
  };
}

export function describeRecovered({ alert, endpoint }) {
  return alert.isValidAgain
    ? {
        summary: 'Valid again',
        message: `${endpoint} serves a valid certificate again.`,
        hint: null,
      }
    : {
        summary: 'Reachable again',
        message: `${endpoint} is reachable again.`,
        hint: null,
      };
}

export function describeRenewed({ certificate, endpoint }) {
  const date = formatUtcDate(certificate.notAfter);
  return {
    summary: `Renewed until ${date}`,
    message: `The certificate for ${endpoint} was renewed until ${date}.`,
    hint: null,
  };
}

export function describeRenewalStalled({ certificate, endpoint }) {
  const hasProblem = ['error', 'invalid'].includes(certificate.status);
  const hint = hasProblem
    ? describeProblems(certificate)[0].hint
    : getOutdatedAddressHint(certificate);
  return {
    summary: 'Renewal still not confirmed',
    message: `You marked ${endpoint} as renewed on ${formatUtcDate(certificate.renewalWatch.startedAt)}, but the renewal still isn’t confirmed.`,
    hint:
      hint ??
      'Check that the server points at the renewed file, and reload it.',
  };
}
