import { formatUtcDateTime } from '../../text.js';
import { formatOutdatedAddresses } from '../addresses.js';
import { COMMANDS } from '../commands.js';
import {
  getDeploymentSteps,
  getRenewalSteps,
  INSTALL_STEP,
  RENEW_STEP,
  REPLACE_CHAIN_STEPS,
} from './steps.js';

function getCaaFix({ missingRecord, unknownTag }) {
  return missingRecord
    ? `add this DNS record: ${missingRecord}`
    : `remove the critical “${unknownTag}” record.`;
}

/** Text for findings that leave the status unchanged. */
export const ADVICE_PROBLEMS = {
  caaForbidsIssuer: {
    shortTitle: 'CAA blocks renewal',
    title: 'DNS (CAA) blocks the renewal',
    hintNamesScope: true,
    getHint: ({ details }) =>
      `The CAA records of ${details.domain} don’t allow ${details.authorityName}, so the renewal will fail until you ${getCaaFix(details)}`,
    getSteps: ({ details }) => [
      `At your DNS provider, ${getCaaFix(details)}`,
      `If ${details.domain} is a CNAME, the records of its target count. Change those, or use an authority that they allow.`,
      RENEW_STEP,
    ],
    command: COMMANDS.caa,
  },
  intermediateExpiresBeforeLeaf: {
    shortTitle: 'Chain expires first',
    title: 'The chain expires first',
    getHint: ({ details, expiringIntermediate, expiresAt }) =>
      `${details.name ?? expiringIntermediate} in the chain expires on ${formatUtcDateTime(details.notAfter ?? expiresAt)}, before your certificate does, so install the issuer’s current chain by then.`,
    getSteps: () => REPLACE_CHAIN_STEPS,
    command: COMMANDS.chain,
  },
  addressCertificateMismatch: {
    shortTitle: 'Servers differ',
    title: 'Servers send different certificates',
    hintNamesScope: true,
    getHint: context =>
      context.scope
        ? `An older certificate is still served by ${formatOutdatedAddresses(context)}, so install the newest one there and reload.`
        : 'This host’s addresses serve different certificates, so remember to renew each of them.',
    getSteps: context =>
      context.scope
        ? getDeploymentSteps(context)
        : [
            'If each server has a certificate of its own, there’s nothing to fix. Reminders follow the one that expires first.',
            'If they should share one, install it on each of them and reload.',
          ],
    command: COMMANDS.dates,
  },
  addressUnreachable: {
    shortTitle: 'Address unreachable',
    title: 'Not every server answers',
    hintNamesScope: true,
    getHint: ({ scope }) =>
      `No certificate came from ${scope?.text ?? 'one address'}, so some visitors may not get through until you fix the server or its DNS record.`,
    getSteps: ({ scope, targetHost, port }) => [
      `Check that the service on ${scope?.text ?? 'each address'} is running, with TLS on port ${port} open to the internet.`,
      `If a server was retired, remove its address from the DNS records of ${targetHost}.`,
    ],
    command: COMMANDS.handshake,
  },
  weakKey: {
    shortTitle: 'Weak key',
    title: 'Weak key',
    getHint: () =>
      'A key in the chain is too short to be safe, so have the certificate reissued with RSA 2048 or ECDSA P-256.',
    getSteps: () => [
      'Create a new private key: RSA with at least 2048 bits, or ECDSA P-256.',
      'Have the certificate reissued for that key. If the weak key is the issuer’s, choose another issuer.',
      INSTALL_STEP,
    ],
    command: COMMANDS.leaf,
  },
  legacyTls: {
    shortTitle: 'Outdated TLS',
    title: 'Outdated TLS version',
    getHint: () =>
      'The server offers nothing newer than TLS 1.0 or 1.1, which current browsers refuse, so turn on TLS 1.2 and 1.3.',
    getSteps: () => [
      'Turn on TLS 1.2 and 1.3: “ssl_protocols TLSv1.2 TLSv1.3” in nginx, “SSLProtocol -all +TLSv1.2 +TLSv1.3” in Apache.',
      'Reload the server. If it doesn’t know these versions, update it first.',
    ],
    command: COMMANDS.modernHandshake,
  },
  clientCertificateRequired: {
    shortTitle: 'Client certificate',
    title: 'Client certificate required',
    getHint: () =>
      'The server only admits visitors who have a client certificate, which is fine if you meant it to.',
    getSteps: () => [
      'If that’s intended, there’s nothing to fix. Certleaf still reads the server’s certificate.',
      'If not, turn it off and reload: “ssl_verify_client off” in nginx, “SSLVerifyClient none” in Apache.',
    ],
    command: COMMANDS.handshake,
  },
};

/** Troubleshooting guides for the states of a renewal watch. */
export const RENEWAL_GUIDES = {
  renewalDue: {
    getSteps: getRenewalSteps,
    command: COMMANDS.dates,
  },
  renewalStalled: { getSteps: getDeploymentSteps, command: COMMANDS.dates },
};
