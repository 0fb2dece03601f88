import { COMMANDS } from '../commands.js';
import { getStartTlsProtocol } from '../ports.js';
import { INSTALL_STEP, RELOAD_STEP } from './steps.js';

const TLS_SETTINGS_BY_PROTOCOL = {
  ftp: '“ssl_enable=YES” in vsftpd, “TLSEngine on” in ProFTPD',
  imap: '“ssl = yes” in Dovecot',
  ldap: '“olcTLSCertificateFile” and “olcTLSCertificateKeyFile” in OpenLDAP',
  mysql: '“ssl_cert” and “ssl_key” in MySQL or MariaDB',
  pop3: '“ssl = yes” in Dovecot',
  postgres:
    '“ssl = on” in PostgreSQL, “client_tls_sslmode = require” in PgBouncer',
  smtp: '“smtpd_tls_security_level = may” in Postfix',
};

/** Replaces the text of a timeout or a refused connection on port 25. */
export const BLOCKED_PORT_PROBLEM = {
  shortTitle: 'Port 25 blocked',
  title: 'Port 25 can’t be checked',
  getHint: () =>
    'Port 25 is blocked from the cloud that Certleaf checks from, so add this server with port 587 or 465 instead.',
  getSteps: ({ host }) => [
    `Add ${host} with port 587 or 465. Mail servers usually use one certificate on every port.`,
    'Delete this entry to free its slot.',
  ],
  command: COMMANDS.dates,
};

/** Text for checks that obtained no certificate. */
export const FAILURE_PROBLEMS = {
  dns: {
    shortTitle: 'DNS lookup failed',
    title: 'DNS lookup failed',
    getHint: ({ targetHost }) =>
      `Public DNS gave no address for ${targetHost}, so check its spelling, its DNS records and that the domain is still registered.`,
    getSteps: ({ targetHost }) => [
      `Check that ${targetHost} is spelled correctly and that the domain hasn’t lapsed at your registrar.`,
      'At your DNS provider, make sure the name has an A record, or a CNAME that leads to one.',
      'If you recently changed name servers, update or remove the DNSSEC (DS) record at your registrar.',
    ],
    command: COMMANDS.dns,
  },
  privateAddress: {
    shortTitle: 'Private address',
    title: 'Not publicly reachable',
    getHint: ({ targetHost }) =>
      `${targetHost} points only to a private address, and Certleaf can’t check LAN or VPN hosts from the cloud.`,
    getSteps: () => [
      'If the site should be public, point its A record at the server’s public address.',
      'If it’s meant to be internal, pause or delete it here and monitor it from inside your network.',
    ],
    command: COMMANDS.dns,
  },
  timeout: {
    shortTitle: 'Timed out',
    title: 'Timed out',
    getHint: ({ port }) =>
      `The server didn’t answer in time, so check that it’s running and that your firewall allows port ${port}.`,
    getSteps: ({ targetHost, port }) => [
      'Check that the server is running and isn’t overloaded.',
      `Allow inbound TCP port ${port} in your firewall or security group. Checks come from Google Cloud, with no fixed address.`,
      `Check that ${targetHost} still points to the right server.`,
    ],
    command: COMMANDS.handshake,
  },
  connection: {
    shortTitle: 'Can’t connect',
    title: 'Connection failed',
    getHint: ({ port }) =>
      `Nothing accepted the connection on port ${port}, so check that the service is running and the port is right.`,
    getSteps: ({ targetHost, port }) => [
      'Start the service. If it won’t start, look in its log for a certificate or key error.',
      `Make sure it listens on port ${port} on its public address, and that the firewall allows that port.`,
      `Check that ${targetHost} still points to the right server.`,
    ],
    command: COMMANDS.handshake,
  },
  ipv6Only: {
    shortTitle: 'IPv6 only',
    title: 'Connection failed: IPv6 only',
    getHint: () =>
      'This host has no IPv4 address and couldn’t be reached over IPv6, so give it an IPv4 address to have it checked.',
    getSteps: ({ port }) => [
      'Add an A record with a public IPv4 address. Visitors without IPv6 need it too.',
      `Check that the service listens on IPv6 and that the IPv6 firewall allows port ${port}.`,
    ],
    command: COMMANDS.handshake,
  },
  handshake: {
    shortTitle: 'Handshake failed',
    title: 'TLS handshake failed',
    getHint: ({ host }) =>
      `The server broke off the secure connection, so check its TLS versions and that it has a certificate for ${host} (SNI).`,
    getSteps: ({ host }) => [
      'Turn on TLS 1.2 and 1.3 with the server’s default cipher suites.',
      `Make sure the server, load balancer or CDN has a certificate for the name ${host} (SNI), with its matching private key.`,
      'Check that a firewall or bot filter isn’t cutting off connections from cloud providers.',
    ],
    command: COMMANDS.handshake,
  },
  nonTlsResponse: {
    shortTitle: 'No TLS on this port',
    title: 'Handshake failed: no TLS on this port',
    getHint: ({ port }) =>
      `Port ${port} answers without encryption, so turn on TLS there or watch the port that has it.`,
    getSteps: ({ port }) => [
      'Check the port: HTTPS usually uses 443, and mail uses 465, 587, 993 or 995.',
      `Turn on TLS for this port: “listen ${port} ssl” in nginx, “SSLEngine on” in Apache.`,
      'If the port is forwarded, make sure it leads to the TLS port and not to port 80.',
    ],
    command: COMMANDS.handshake,
  },
  malformedCertificate: {
    shortTitle: 'Damaged certificate',
    title: 'Handshake failed: damaged certificate',
    getHint: () =>
      'The server sends a certificate that can’t be read, so download the certificate and its chain again and reinstall them.',
    getSteps: () => [
      'Download the certificate and its chain again, or have it reissued if you made it yourself.',
      INSTALL_STEP,
    ],
    command: COMMANDS.chain,
  },
  startTlsRefused: {
    shortTitle: 'STARTTLS refused',
    title: 'Handshake failed: STARTTLS refused',
    getHint: ({ port }) =>
      `The server on port ${port} wouldn’t switch to encryption, so check that it offers TLS, can read its certificate and admits cloud addresses.`,
    getSteps: ({ port }) => [
      `Turn on TLS: ${TLS_SETTINGS_BY_PROTOCOL[getStartTlsProtocol(port) ?? 'smtp']}.`,
      'Look in the server’s log for a certificate or key that can’t be read, or a rule that turns away cloud addresses.',
      RELOAD_STEP,
    ],
    command: COMMANDS.handshake,
  },
};
