import { formatOutdatedAddresses } from '../addresses.js';

export const RELOAD_STEP = 'Reload the server so that it reads the new files.';
export const RENEW_STEP =
  'Renew the certificate with your provider. With Certbot, run “sudo certbot renew”.';
export const INSTALL_STEP =
  'Install it with its full chain on every server, load balancer and CDN, then reload them.';
export const DOWNLOAD_CHAIN_STEP =
  'Download the current chain for this certificate from its issuer. Certbot saves it as fullchain.pem.';
export const INSTALL_CHAIN_STEP =
  'Point the server at one file with your certificate first and the intermediates after it: “ssl_certificate” in nginx, “SSLCertificateFile” in Apache.';
export const REPLACE_CHAIN_STEPS = [
  DOWNLOAD_CHAIN_STEP,
  'If the issuer has no newer chain, have the certificate reissued.',
  INSTALL_CHAIN_STEP,
  RELOAD_STEP,
];
const RENEWAL_STEPS = [
  RENEW_STEP,
  INSTALL_STEP,
  'If it should have renewed by itself, look in the renewal log for a failed HTTP or DNS challenge.',
];

export function getDeploymentSteps(context) {
  const addressList = formatOutdatedAddresses(context);
  return [
    `Reload the server${addressList && ` on ${addressList}`}.`,
    'Check that it points at the renewed file.',
    'If a load balancer or CDN is in front of it, install the certificate there too.',
  ];
}

/** A leaf that another address has already renewed only needs replacing. */
export function getRenewalSteps(context) {
  return formatOutdatedAddresses(context)
    ? getDeploymentSteps(context)
    : RENEWAL_STEPS;
}
