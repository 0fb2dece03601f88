import { createTransport } from 'nodemailer';

import { toMailFailure } from './mailFailure.js';

const IMPLICIT_TLS_PORT = 465;

/** A server may be silent for timeoutMs, and an attempt ends after twice that. */
export function createMailer(getMailConfig, timeoutMs) {
  function getUnsubscribeUrl(token) {
    return `${getMailConfig().unsubscribeUrl}?token=${token}`;
  }

  /** Returns {failureCause}, which is null once the server accepted the mail. */
  async function sendMail({
    id,
    address,
    subject,
    text,
    html,
    unsubscribeUrl,
  }) {
    const { host, port, auth, tls, senderAddress } = getMailConfig();
    const transport = createTransport({
      host,
      port,
      auth,
      tls,
      secure: port === IMPLICIT_TLS_PORT,
      requireTLS: true,
      dnsTimeout: timeoutMs,
      connectionTimeout: timeoutMs,
      greetingTimeout: timeoutMs,
      socketTimeout: timeoutMs,
      disableFileAccess: true,
      disableUrlAccess: true,
    });

    try {
      await transport.sendMail({
        // Equal on every attempt, so that a mailbox can drop a repeated mail.
        messageId: `<${id}@${senderAddress.split('@')[1]}>`,
        from: { name: 'Certleaf', address: senderAddress },
        to: { address },
        subject,
        text,
        html,
        headers: { 'Auto-Submitted': 'auto-generated' },
        list: unsubscribeUrl && {
          unsubscribe: unsubscribeUrl,
          unsubscribePost: true,
        },
        signal: AbortSignal.timeout(2 * timeoutMs),
      });
      return { failureCause: null };
    } catch (error) {
      return toMailFailure(error);
    }
  }

  return { getUnsubscribeUrl, sendMail };
}
