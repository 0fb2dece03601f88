import {
  describeProblems,
  isMissingIssuerFinding,
  updateExpiryFindings,
} from '@certleaf/domain';

import { formatDate, joinParts } from '../format.js';
import { CHAIN_ROLE_LABELS, getProblemIcon } from './certificateText.js';

const ICONS_BY_ROLE = {
  leaf: 'leaf',
  intermediate: 'link-variant',
  anchor: 'anchor',
  unused: 'certificate-outline',
};

/** Returns the problems that an item of snapshot causes, worst first. */
export function getChainItemProblems(
  chainItem,
  { certificateView, snapshot, nowMs },
) {
  const { findings, notAfter, role } = chainItem;
  if (role === 'unused') {
    return [];
  }
  return describeProblems({
    ...certificateView,
    addresses: [],
    failureReason: 'none',
    findings: updateExpiryFindings(
      findings,
      { notAfter, isLeaf: role === 'leaf' },
      nowMs,
    ),
    findingDetails: snapshot.findingDetails,
  });
}

/** context is {certificateView, snapshot, nowMs}. */
export function createChainLink(chainItem, context) {
  const { role, name, notAfter, sha256 } = chainItem;
  // A missing issuer has a link of its own.
  const problems = getChainItemProblems(chainItem, context).filter(
    ({ code }) => role === 'anchor' || !isMissingIssuerFinding(code),
  );
  const [worstProblem] = problems;
  const isBroken = worstProblem?.severity === 'danger';
  const verb = notAfter < context.nowMs ? 'expired' : 'expires';
  return {
    sha256,
    icon: isBroken ? getProblemIcon(worstProblem.code) : ICONS_BY_ROLE[role],
    tone: worstProblem?.severity ?? (role === 'unused' ? 'neutral' : 'ok'),
    title: name || 'Unnamed certificate',
    caption: joinParts([
      CHAIN_ROLE_LABELS[role],
      problems.map(({ shortTitle }) => shortTitle.toLowerCase()).join(', '),
      !isBroken && `${verb} ${formatDate(notAfter)}`,
    ]),
  };
}

/** Returns the links above the last certificate that the server sent. */
function createMissingLinks({ chain, findingDetails }, { acceptedFindings }) {
  const { role, findings, issuerName } = chain.at(-1);
  const code = findings.find(isMissingIssuerFinding);
  if (!code || role === 'anchor') {
    return [];
  }
  const createMissingLink = (title, caption) => ({
    icon: 'link-variant-off',
    tone: acceptedFindings.includes(code) ? 'neutral' : 'danger',
    title: title || 'Unnamed issuer',
    caption,
  });
  if (!findingDetails[code]) {
    return [
      createMissingLink(
        issuerName,
        'Issuer · not sent, and not a trusted root',
      ),
    ];
  }
  const { missingIssuerNames, rootName } = findingDetails[code];
  return [
    ...missingIssuerNames.map(name =>
      createMissingLink(name, 'Intermediate · not sent by the server'),
    ),
    code === 'unknownRoot'
      ? createMissingLink(rootName, 'Root · not a trusted authority')
      : {
          icon: ICONS_BY_ROLE.anchor,
          tone: 'ok',
          title: rootName,
          caption: CHAIN_ROLE_LABELS.anchor,
        },
  ];
}

/**
 * Returns the links of context.snapshot from leaf to anchor. A link that the
 * server did not send has no sha256.
 */
export function getChainLinks(context) {
  const { certificateView, snapshot } = context;
  return [
    ...snapshot.chain.map(chainItem => createChainLink(chainItem, context)),
    ...createMissingLinks(snapshot, certificateView),
  ];
}
