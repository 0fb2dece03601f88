/** Cloud Functions cannot open outbound connections to this port. */
export const BLOCKED_SMTP_PORT = 25;

const STARTTLS_PROTOCOLS_BY_PORT = {
  [BLOCKED_SMTP_PORT]: 'smtp',
  110: 'pop3',
  143: 'imap',
  587: 'smtp',
};

/** Returns 'smtp', 'imap' or 'pop3', or null when port starts with TLS. */
export function getStartTlsProtocol(port) {
  return STARTTLS_PROTOCOLS_BY_PORT[port] ?? null;
}
