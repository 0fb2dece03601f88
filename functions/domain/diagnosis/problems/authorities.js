import { formatList, formatUtcDateTime } from '../../text.js';
import { COMMANDS } from '../commands.js';
import {
  DOWNLOAD_CHAIN_STEP,
  INSTALL_CHAIN_STEP,
  INSTALL_STEP,
  RELOAD_STEP,
  REPLACE_CHAIN_STEPS,
} from './steps.js';

/** By the name of a CRLReason in RFC 5280. */
const REVOCATION_REASONS = {
  keyCompromise: 'key compromise',
  cACompromise: 'authority compromise',
  affiliationChanged: 'owner details changed',
  superseded: 'superseded',
  cessationOfOperation: 'no longer in use',
  certificateHold: 'on hold',
  privilegeWithdrawn: 'privilege withdrawn',
};

function getRevokedHint({ details: { revokedAt, reason, intermediateName } }) {
  const dateAndReason = `on ${formatUtcDateTime(revokedAt)} (${REVOCATION_REASONS[reason] ?? 'no reason given'})`;
  return intermediateName
    ? `The intermediate “${intermediateName}” was revoked ${dateAndReason}, so install the issuer’s current chain or have the certificate reissued.`
    : `Its issuer revoked this certificate ${dateAndReason}, so replace it with a new one.`;
}

function getIncompleteChainHint({ details: { missingIssuerNames } }) {
  if (!missingIssuerNames) {
    return 'Either the server doesn’t send its intermediate, or a private authority issued the certificate. Install the full chain file, or switch to a public authority.';
  }
  const noun =
    missingIssuerNames.length === 1 ? 'intermediate' : 'intermediates';
  const names = formatList(missingIssuerNames.map(name => `“${name}”`));
  return `The server doesn’t send the ${noun} ${names}, so install the full chain file and reload the server.`;
}

function getPrivateAuthorityStep(host) {
  return `If a private, staging, retired or CDN origin authority issued it, get a publicly trusted certificate for ${host}.`;
}

/** Text for findings about the authorities above a leaf. */
export const AUTHORITY_PROBLEMS = {
  revoked: {
    shortTitle: 'Revoked',
    title: 'Not trusted: revoked',
    getHint: getRevokedHint,
    getSteps: ({ details }) =>
      details.intermediateName
        ? REPLACE_CHAIN_STEPS
        : [
            'Get a new certificate with a new private key. With Certbot, run “sudo certbot renew --force-renewal --new-key”.',
            INSTALL_STEP,
            'If you didn’t ask for the revocation, ask the issuer why, and find out who could read the old key.',
          ],
    command: COMMANDS.chain,
  },
  distrustedRoot: {
    shortTitle: 'Distrusted authority',
    title: 'Not trusted: distrusted authority',
    getHint: ({ details: { name, distrustAfter } }) =>
      `Browsers don’t trust certificates issued under “${name}” after ${formatUtcDateTime(distrustAfter)}, so get one under another root.`,
    getSteps: ({ host }) => [
      `Ask the issuer for a chain to one of its current roots, or get a certificate for ${host} from another authority.`,
      INSTALL_STEP,
    ],
    command: COMMANDS.chain,
  },
  incompleteChain: {
    shortTitle: 'Incomplete chain',
    title: 'Not trusted: incomplete chain',
    getHint: getIncompleteChainHint,
    getSteps: ({ details, host }) => [
      ...(details.rootName ? [] : [getPrivateAuthorityStep(host)]),
      DOWNLOAD_CHAIN_STEP,
      INSTALL_CHAIN_STEP,
      RELOAD_STEP,
    ],
    command: COMMANDS.chain,
  },
  unknownRoot: {
    shortTitle: 'Unknown authority',
    title: 'Not trusted: unknown authority',
    getHint: ({ details: { rootName } }) =>
      rootName
        ? `The chain ends at “${rootName}”, a private or retired root that browsers don’t trust, so install the issuer’s current chain or switch to a public authority.`
        : 'The chain doesn’t reach an authority that browsers trust, so add any missing intermediate or switch to a public authority.',
    getSteps: ({ host }) => [
      'If a public authority issued it, install its whole current chain. Some need two intermediates.',
      getPrivateAuthorityStep(host),
      RELOAD_STEP,
    ],
    command: COMMANDS.chain,
  },
};
