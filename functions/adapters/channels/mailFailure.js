const SERVICE_UNAVAILABLE_CODE = 421;
const MAILBOX_REJECTION_CODES = [501, 550, 551, 552, 553];
// Servers answer RCPT TO with those codes also for a fault of the sender: its
// address (5.1.7, 5.1.8), its quota (5.4.5), its login or a policy (5.7.x).
const SENDER_FAULT_PATTERN =
  /\b5\.(1\.[78]|4\.5|7\.\d+)\b|relay(ing)? (not|denied)|sender/i;

function classifyError({ command, response, responseCode }) {
  const isRecipientReply =
    command === 'RCPT TO' && responseCode !== SERVICE_UNAVAILABLE_CODE;
  if (responseCode >= 400 && responseCode < 500) {
    return { failureCause: 'mailDeferred', isThrottled: !isRecipientReply };
  }
  if (
    isRecipientReply &&
    MAILBOX_REJECTION_CODES.includes(responseCode) &&
    !SENDER_FAULT_PATTERN.test(response)
  ) {
    return { failureCause: 'addressRejected', isPermanent: true };
  }
  return { failureCause: 'mailUnavailable' };
}

/**
 * Returns the failure of a Nodemailer error. Only the recipient's own rejection
 * is permanent. It omits error.message, which can quote the address.
 */
export function toMailFailure(error) {
  return {
    isPermanent: false,
    isThrottled: false,
    ...classifyError(error),
    providerCode: error.responseCode,
    errorCode: error.code,
  };
}
