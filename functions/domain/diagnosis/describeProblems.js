import { getTargetHost } from '../input/index.js';
import { getProblemScope } from './addresses.js';
import {
  isAdviceFinding,
  isReasonExplained,
  omitAcceptedFindings,
  sortFindings,
} from './findings.js';
import { BLOCKED_SMTP_PORT } from './ports.js';
import { ADVICE_PROBLEMS, RENEWAL_GUIDES } from './problems/advice.js';
import { AUTHORITY_PROBLEMS } from './problems/authorities.js';
import { CERTIFICATE_PROBLEMS } from './problems/certificates.js';
import { BLOCKED_PORT_PROBLEM, FAILURE_PROBLEMS } from './problems/failures.js';
import { describeLastKnownExpiry } from './problems/lastKnown.js';

const PROBLEMS = {
  ...FAILURE_PROBLEMS,
  ...CERTIFICATE_PROBLEMS,
  ...AUTHORITY_PROBLEMS,
  ...ADVICE_PROBLEMS,
  ...RENEWAL_GUIDES,
};

const UNKNOWN_PROBLEM_TEXT = {
  shortTitle: 'Other finding',
  title: 'Certleaf found something else',
  hint: 'Update the app to see what it is.',
};

/** Returns false for a code that the backend added after this app's release. */
export function isKnownProblem(code) {
  return code in PROBLEMS;
}

function getUnknownProblemText(code, { problemTextByCode }) {
  return problemTextByCode[code] ?? UNKNOWN_PROBLEM_TEXT;
}

/**
 * Returns {code, severity, shortTitle, title, hint} for each problem of a
 * Certificate record, worst first. A finding that explains failureReason
 * replaces it. The accepted findings come last, and have isAccepted.
 */
export function describeProblems(certificate) {
  const codes = getProblemCodes(certificate);
  return [
    ...omitAcceptedFindings(codes, certificate).map(code =>
      describeProblem(code, certificate),
    ),
    ...codes
      .filter(code => certificate.acceptedFindings.includes(code))
      .map(code => describeAcceptedProblem(code, certificate)),
  ];
}

function describeAcceptedProblem(code, certificate) {
  const title = getAcceptedProblemTitle(code, certificate);
  return {
    code,
    severity: 'neutral',
    shortTitle: title,
    title,
    hint: 'It raises no alert. Expiry reminders and other problems still do.',
    isAccepted: true,
  };
}

function describeProblem(code, certificate) {
  if (!isKnownProblem(code)) {
    return {
      code,
      severity: 'neutral',
      ...getUnknownProblemText(code, certificate),
    };
  }
  const problem = getProblem(code, certificate.port);
  return {
    code,
    severity: isAdviceFinding(code) ? 'warning' : 'danger',
    shortTitle: problem.shortTitle,
    title: problem.title,
    hint: buildHint(problem, createContext(code, certificate)),
    ...describeLastKnownExpiry(code, certificate),
  };
}

/** Needs no findingDetails, so it also names the problem of an earlier check. */
export function getProblemShortTitle(code, certificate) {
  const problem = isKnownProblem(code)
    ? getProblem(code, certificate.port)
    : getUnknownProblemText(code, certificate);
  return problem.shortTitle;
}

/** Returns "Self-signed, as expected". */
export function getAcceptedProblemTitle(code, certificate) {
  return `${getProblemShortTitle(code, certificate)}, as expected`;
}

/**
 * Returns {steps, command} for a failure reason, a finding, 'renewalDue' or
 * 'renewalStalled'. The last step introduces the command, which is null for
 * an unknown code.
 */
export function getTroubleshootingGuide(code, certificate) {
  if (!isKnownProblem(code)) {
    return {
      steps: [getUnknownProblemText(code, certificate).hint],
      command: null,
    };
  }
  const { getSteps, command } = getProblem(code, certificate.port);
  const context = createContext(code, certificate);
  return {
    steps: [...getSteps(context), command.step],
    command: command.buildCommand(context),
  };
}

function getProblemCodes(certificate) {
  const codes = sortFindings(certificate.findings);
  return isReasonExplained(certificate)
    ? codes
    : [certificate.failureReason, ...codes];
}

function getProblem(code, port) {
  const isBlocked =
    port === BLOCKED_SMTP_PORT && ['timeout', 'connection'].includes(code);
  return isBlocked ? BLOCKED_PORT_PROBLEM : PROBLEMS[code];
}

function createContext(code, certificate) {
  return {
    ...certificate,
    targetHost: getTargetHost(certificate),
    details: certificate.findingDetails[code] ?? {},
    scope: getProblemScope(code, certificate),
  };
}

function buildHint(problem, context) {
  const hint = problem.getHint(context);
  return context.scope && !problem.hintNamesScope
    ? `${hint} This affects only ${context.scope.text}.`
    : hint;
}
