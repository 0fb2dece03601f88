import { isIpAddress } from '../../input/index.js';
import { formatOutdatedAddresses } from '../addresses.js';
import { COMMANDS } from '../commands.js';
import {
  getRenewalSteps,
  INSTALL_CHAIN_STEP,
  INSTALL_STEP,
  RELOAD_STEP,
  REPLACE_CHAIN_STEPS,
} from './steps.js';

function getPublicCertificateStep(host) {
  return `Get a certificate for ${host} from a public certificate authority. Let’s Encrypt is free.`;
}

/** Text for findings that make a certificate expired or invalid. */
export const CERTIFICATE_PROBLEMS = {
  expired: {
    shortTitle: 'Expired',
    title: 'Certificate expired',
    getHint: context =>
      `Visitors see a security warning, so ${formatOutdatedAddresses(context) ? 'install the new' : 'renew the'} certificate and reload the server.`,
    getSteps: getRenewalSteps,
    command: COMMANDS.dates,
  },
  selfSigned: {
    shortTitle: 'Self-signed',
    title: 'Not trusted: self-signed',
    getHint: () =>
      'No certificate authority signed this certificate, so replace it with one from a public authority such as Let’s Encrypt.',
    getSteps: ({ host }) => [
      getPublicCertificateStep(host),
      'If you already have one, point the server at it in place of its built-in default certificate.',
      RELOAD_STEP,
    ],
    command: COMMANDS.chain,
  },
  untrusted: {
    shortTitle: 'Not trusted',
    title: 'Not trusted',
    getHint: () =>
      'The certificate doesn’t lead to a trusted authority, so install the full chain from its issuer and reload the server.',
    getSteps: () => REPLACE_CHAIN_STEPS,
    command: COMMANDS.chain,
  },
  invalidSignature: {
    shortTitle: 'Bad signature',
    title: 'Not trusted: bad signature',
    getHint: () =>
      'A certificate in the chain wasn’t signed by the issuer it names, so download the certificate and its chain again.',
    getSteps: () => [
      'Download the certificate and its chain again. An older intermediate can have the same name but another key.',
      INSTALL_CHAIN_STEP,
      RELOAD_STEP,
      'If the files were right, check that DNS points to your server and that nothing intercepts its traffic.',
    ],
    command: COMMANDS.chain,
  },
  unauthorizedIssuer: {
    shortTitle: 'Issuer not allowed',
    title: 'Not trusted: issuer not allowed',
    getHint: () =>
      'A certificate in the chain isn’t allowed to issue the ones below it, so have yours reissued by a certificate authority.',
    getSteps: ({ host }) => [
      getPublicCertificateStep(host),
      'If you run the authority, each issuer needs CA:TRUE, the keyCertSign usage, a path length that covers the chain and name constraints that allow every name.',
      INSTALL_STEP,
    ],
    command: COMMANDS.chain,
  },
  intermediateExpired: {
    shortTitle: 'Chain expired',
    title: 'Not trusted: chain expired',
    getHint: ({ details, expiringIntermediate }) =>
      `${details.name ?? expiringIntermediate ?? 'An issuer'} in the chain has expired, so install the issuer’s current chain and reload the server.`,
    getSteps: () => REPLACE_CHAIN_STEPS,
    command: COMMANDS.chain,
  },
  notYetValid: {
    shortTitle: 'Not valid yet',
    title: 'Not trusted: not valid yet',
    getHint: () =>
      'The start date of a certificate in the chain is still ahead, so serve the previous one until then or have it reissued.',
    getSteps: () => [
      'Put the previous certificate back until the start date, or have this one reissued to start now.',
      'If you issued it yourself, correct the clock of the machine that signed it.',
      RELOAD_STEP,
    ],
    command: COMMANDS.dates,
  },
  weakSignature: {
    shortTitle: 'Weak signature',
    title: 'Not trusted: weak signature',
    getHint: () =>
      'Browsers reject the SHA-1 or MD5 signature in this chain, so have the certificate reissued with SHA-256.',
    getSteps: () => [
      'Have the certificate reissued with SHA-256 or stronger, and download the issuer’s current intermediates.',
      INSTALL_STEP,
    ],
    command: COMMANDS.chain,
  },
  wrongKeyUsage: {
    shortTitle: 'Not for servers',
    title: 'Not trusted: not a server certificate',
    getHint: () =>
      'This certificate or its issuer is meant for another use, such as client sign-in or email, so replace it with a TLS server certificate.',
    getSteps: ({ host }) => [
      'Check that the server isn’t pointed at a client, email or code-signing certificate.',
      `Get a certificate for ${host} with the “TLS Web Server Authentication” usage.`,
      INSTALL_STEP,
    ],
    command: COMMANDS.leaf,
  },
  unknownCriticalExtension: {
    shortTitle: 'Unknown extension',
    title: 'Not trusted: unknown extension',
    getHint: () =>
      'A certificate in the chain has a critical extension that browsers don’t understand, so have it reissued without it.',
    getSteps: () => [
      'Download the final certificate from its issuer. A precertificate copied from a transparency log won’t work.',
      'If the extension is your own, reissue the certificate without marking it critical.',
      INSTALL_STEP,
    ],
    command: COMMANDS.leaf,
  },
  chainRejected: {
    shortTitle: 'Chain rejected',
    title: 'Not trusted: chain rejected',
    getHint: () =>
      'The chain fails verification as the server sends it, so reinstall it from the issuer or have the certificate reissued.',
    getSteps: () => [
      'Remove everything from the chain file but your certificate and its current intermediates.',
      'If it still fails, send the “verify error” lines from the command below to the issuer and have it reissued.',
      RELOAD_STEP,
    ],
    command: COMMANDS.chain,
  },
  hostnameMismatch: {
    shortTitle: 'Name mismatch',
    title: 'Name doesn’t match',
    getHint: ({ host }) =>
      isIpAddress(host)
        ? `The certificate doesn’t cover ${host}, so have it reissued with that address, or watch the site’s domain with the address under “Connect to”.`
        : `The certificate doesn’t cover ${host}, so have it reissued with that name among its alternative names (SANs).`,
    getSteps: ({ host }) => [
      `Have the certificate reissued with ${host} in its alternative names (SANs). The common name doesn’t count, and a wildcard covers one level only.`,
      `If you already have one, make sure the site for ${host} uses it and not the server’s default certificate.`,
      RELOAD_STEP,
    ],
    command: COMMANDS.leaf,
  },
};
