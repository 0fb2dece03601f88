import { describeProblems, updateExpiryFindings } from '@certleaf/domain';

import { formatDate, joinParts } from '../format.js';
import { CHAIN_ROLE_LABELS, getProblemIcon } from './certificateText.js';

const ICONS_BY_ROLE = {
  leaf: 'leaf',
  intermediate: 'link-variant',
  anchor: 'anchor',
};

/** Returns the problems of certificate that chainItem causes, worst first. */
export function getChainItemProblems(chainItem, certificateView, nowMs) {
  const { findings, notAfter, role } = chainItem;
  return describeProblems({
    ...certificateView,
    failureReason: 'none',
    findings: updateExpiryFindings(
      findings,
      { notAfter, isLeaf: role === 'leaf' },
      nowMs,
    ),
  });
}

export function createChainLink(chainItem, certificateView, nowMs) {
  const { role, name, notAfter, sha256 } = chainItem;
  // These findings are drawn on the missing link instead.
  const missingLinkCodes = [
    'incompleteChain',
    role !== 'anchor' && 'unknownRoot',
  ];
  const problems = getChainItemProblems(
    chainItem,
    certificateView,
    nowMs,
  ).filter(({ code }) => !missingLinkCodes.includes(code));
  const [worstProblem] = problems;
  const isBroken = worstProblem?.severity === 'danger';
  return {
    sha256,
    icon: isBroken ? getProblemIcon(worstProblem.code) : ICONS_BY_ROLE[role],
    tone: worstProblem?.severity ?? 'ok',
    title: name || 'Unnamed certificate',
    caption: joinParts([
      CHAIN_ROLE_LABELS[role],
      problems.map(({ shortTitle }) => shortTitle.toLowerCase()).join(', '),
      !isBroken && `expires ${formatDate(notAfter)}`,
    ]),
  };
}

function createMissingLinks({ role, findings, issuerName }) {
  const brokenLink = {
    sha256: null,
    icon: 'link-variant-off',
    tone: 'danger',
    title: issuerName || 'Unnamed issuer',
  };
  if (findings.includes('incompleteChain')) {
    return [
      { ...brokenLink, caption: 'Intermediate · not sent by the server' },
      {
        sha256: null,
        icon: ICONS_BY_ROLE.anchor,
        tone: 'neutral',
        title: CHAIN_ROLE_LABELS.anchor,
        caption: 'Can’t be reached without the intermediate',
      },
    ];
  }
  if (findings.includes('unknownRoot') && role !== 'anchor') {
    return [{ ...brokenLink, caption: 'Issuer · not a trusted authority' }];
  }
  return [];
}

/**
 * Returns the links of the chain view from leaf to anchor. A link that the
 * server did not send has a null sha256.
 */
export function getChainLinks(chain, certificateView, nowMs) {
  return [
    ...chain.map(chainItem =>
      createChainLink(chainItem, certificateView, nowMs),
    ),
    ...createMissingLinks(chain.at(-1)),
  ];
}
