/** Cloud Functions cannot open outbound connections to this port. */
export const BLOCKED_SMTP_PORT = 25;

const STARTTLS_PROTOCOLS_BY_PORT = {
  21: 'ftp',
  [BLOCKED_SMTP_PORT]: 'smtp',
  110: 'pop3',
  143: 'imap',
  389: 'ldap',
  587: 'smtp',
  2525: 'smtp',
  3306: 'mysql',
  5432: 'postgres',
  6432: 'postgres',
};

/**
 * Returns the protocol of port as "openssl s_client -starttls" names it, or
 * null when port starts with TLS.
 */
export function getStartTlsProtocol(port) {
  return STARTTLS_PROTOCOLS_BY_PORT[port] ?? null;
}
