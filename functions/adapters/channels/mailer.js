import { createTransport } from 'nodemailer';

const IMPLICIT_TLS_PORT = 465;
const CONFIGURATION_ERROR_CODES = ['EAUTH', 'ENOAUTH', 'ETLS'];

function getFailureCause({ code, command, permanent, responseCode }) {
  if (command === 'RCPT TO' && responseCode) {
    return permanent ? 'addressRejected' : 'mailDeferred';
  }
  if (code === 'EMESSAGE' && responseCode) {
    return permanent ? 'messageRejected' : 'mailDeferred';
  }
  return 'mailUnavailable';
}

/** Omits error.message, which can quote the recipient's address. */
function toFailure(error) {
  return {
    failureCause: getFailureCause(error),
    providerCode: error.responseCode,
    errorCode: error.code,
    isPermanent: error.responseCode
      ? error.permanent
      : CONFIGURATION_ERROR_CODES.includes(error.code),
  };
}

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
      });
      return { failureCause: null };
    } catch (error) {
      return toFailure(error);
    }
  }

  return { getUnsubscribeUrl, sendMail };
}
