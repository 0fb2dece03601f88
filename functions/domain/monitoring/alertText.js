import {
  describeProblems,
  formatOutdatedAddresses,
  getProblemScope,
  hasCheckFailed,
  isFaultFinding,
} from '../diagnosis/index.js';
import { listDistinct } from '../listDistinct.js';
import { formatCount, formatList, formatUtcDateTime } from '../text.js';
import { getFaults } from './certificateState.js';
import { isAutoRenewEnabled } from './thresholds.js';

export const ROUTINE_RENEWAL_HINT =
  'Renew the certificate, install it and reload the server.';

function getRenewalAction(certificate, settings) {
  if (certificate.expiringIntermediate !== null) {
    return 'Install your certificate authority’s current chain file and reload the server.';
  }
  return isAutoRenewEnabled(certificate, settings)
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
    ({ code, isAccepted }) => code === 'caaForbidsIssuer' && !isAccepted,
  );
  return (
    getOutdatedAddressHint(certificate) ??
    (caaProblem ? `${renewalHint} ${caaProblem.hint}` : renewalHint)
  );
}

/** Says how to renew, and which one is due of several served certificates. */
export function getRenewalHint(certificate, settings) {
  const scope = getProblemScope('renewalDue', certificate);
  const hint = getRenewalAction(certificate, settings);
  return scope ? `${hint} Start with ${scope.text}.` : hint;
}

/** Returns the items of describeProblems for the findings codes alone. */
function describeFindings(codes, certificate) {
  return describeProblems({
    ...certificate,
    failureReason: 'none',
    findings: codes,
  });
}

/** Returns "The", or "The last known" after a failed check. */
function getArticle(certificate) {
  return hasCheckFailed(certificate) ? 'The last known' : 'The';
}

function getExpirySummary(certificate) {
  const { expiringIntermediate } = certificate;
  if (expiringIntermediate === null) {
    return hasCheckFailed(certificate)
      ? 'Last known certificate expires'
      : 'Expires';
  }
  const subject = hasCheckFailed(certificate)
    ? 'Last known intermediate'
    : 'Intermediate';
  return `${subject} “${expiringIntermediate}” expires`;
}

function describeExpiry(
  { certificate, settings, endpoint },
  shortTime,
  fullTime,
) {
  const { expiringIntermediate } = certificate;
  const subject =
    expiringIntermediate === null
      ? 'certificate'
      : `intermediate certificate “${expiringIntermediate}”`;
  return {
    summary: `${getExpirySummary(certificate)} ${shortTime}`,
    message: `${getArticle(certificate)} ${subject} for ${endpoint} expires ${fullTime}.`,
    hint: getExpiryHint(certificate, getRenewalHint(certificate, settings)),
  };
}

export function describeExpiryDay(context) {
  const time = formatUtcDateTime(context.certificate.expiresAt);
  return describeExpiry(
    context,
    `within 24 hours (${time})`,
    `within 24 hours, on ${time}`,
  );
}

export function describeExpiryReminder(context) {
  const { certificate, daysLeft } = context;
  if (daysLeft < 1) {
    return describeExpiryDay(context);
  }
  const time = `in ${formatCount(daysLeft, 'day')}`;
  const date = formatUtcDateTime(certificate.expiresAt);
  return describeExpiry(context, time, `${time}, on ${date}`);
}

export function describeExpired({ certificate, endpoint }) {
  const [problem] = describeFindings(['expired'], certificate);
  return {
    summary: problem.title,
    message: `${getArticle(certificate)} certificate for ${endpoint} expired on ${formatUtcDateTime(certificate.notAfter)}.`,
    hint: getExpiryHint(certificate, problem.hint),
  };
}

/** Names only the new faults, and gives the fix of the worst of them. */
export function describeInvalid({ alert, certificate, endpoint }) {
  const problems = describeFindings(
    listDistinct(alert.incidents, 'code'),
    certificate,
  );
  const summary = listDistinct(problems, 'title').join('. ');
  return {
    summary,
    message: `The certificate for ${endpoint} isn’t valid. ${summary}.`,
    hint: problems[0].hint,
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

export function describeRecovered({ alert, certificate, endpoint }) {
  if (alert.isValidAgain && certificate.findings.some(isFaultFinding)) {
    return {
      summary: 'OK again',
      message: `${endpoint} is OK again, apart from what is marked as expected.`,
      hint: null,
    };
  }
  if (alert.isValidAgain) {
    return {
      summary: 'Valid again',
      message: `${endpoint} serves a valid certificate again.`,
      hint: null,
    };
  }
  const hasFault = getFaults(certificate, certificate.lastCheckedAt).length > 0;
  const caveat = hasFault ? ', but its certificate isn’t valid' : '';
  return {
    summary: `Reachable again${caveat}`,
    message: `${endpoint} is reachable again${caveat}.`,
    hint: null,
  };
}

export function describeRenewed({ alert, endpoint }) {
  const date = formatUtcDateTime(alert.newLeaf.notAfter);
  return {
    summary: `Renewed until ${date}`,
    message: `The certificate for ${endpoint} was renewed until ${date}.`,
    hint: null,
  };
}

function getStalledHint(certificate) {
  const { status, lastKnownLeaves, renewalWatch } = certificate;
  if (status === 'error' || status === 'invalid') {
    return describeProblems(certificate)[0].hint;
  }
  const unverifiedLeaf = lastKnownLeaves.find(
    ({ sha256 }) => sha256 === renewalWatch.oldSha256,
  );
  if (unverifiedLeaf && certificate.sha256 !== renewalWatch.oldSha256) {
    return `${formatList(unverifiedLeaf.addresses)} last served the old certificate and can’t be checked now.`;
  }
  return (
    getOutdatedAddressHint(certificate) ??
    'Check that the server points at the renewed file, and reload it.'
  );
}

export function describeRenewalStalled({ certificate, endpoint }) {
  const date = formatUtcDateTime(certificate.renewalWatch.startedAt);
  const isReopened = certificate.renewalLog.at(-1).type === 'reopened';
  return {
    summary: 'Renewal still not confirmed',
    message: isReopened
      ? `The renewal of ${endpoint} was undone on ${date}, and still isn’t confirmed again.`
      : `You marked ${endpoint} as renewed on ${date}, but the renewal still isn’t confirmed.`,
    hint: getStalledHint(certificate),
  };
}
