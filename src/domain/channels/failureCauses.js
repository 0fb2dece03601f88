const TEXT_BY_CAUSE = {
  dns: {
    title: 'Host not found',
    hint: 'The host in the URL has no DNS record. Check its spelling.',
  },
  notPublic: {
    title: 'Host isn’t public',
    hint: 'The host in the URL points to a private address. Use one that the internet can reach.',
  },
  connection: {
    title: 'Connection failed',
    hint: 'Check that the receiver is running, and that its firewall allows the port.',
  },
  timeout: {
    title: 'No answer in time',
    hint: 'The receiver has 15 seconds to answer. Check that it is running and reachable.',
  },
  tls: {
    title: 'Secure connection failed',
    hint: 'The receiver needs a valid, publicly trusted certificate. Add its host to Certleaf to see what is wrong.',
  },
  redirect: {
    title: 'The URL redirects',
    hint: 'Certleaf follows no redirects. Use the final URL.',
  },
  accessDenied: {
    title: 'Access denied',
    hint: 'Check the token in the URL and the signing secret, and that the webhook may post there.',
  },
  webhookNotFound: {
    title: 'Webhook not found',
    hint: 'It was deleted, or its URL is incomplete. Copy the URL again.',
  },
  botDisabled: {
    title: 'The bot is turned off',
    hint: 'Turn it on again in the group’s settings.',
  },
  channelArchived: {
    title: 'The channel is archived',
    hint: 'Unarchive it in Slack, or create a webhook for another channel.',
  },
  signatureRejected: {
    title: 'Signature rejected',
    hint: 'Copy the signing secret from the bot’s security settings again.',
  },
  keywordMissing: {
    title: 'Keyword missing',
    hint: 'Add “Certleaf” to the keywords in the bot’s security settings.',
  },
  ipNotAllowed: {
    title: 'IP address not allowed',
    hint: 'Certleaf has no fixed IP address. Secure the bot with a signature instead.',
  },
  securityRejected: {
    title: 'Blocked by security settings',
    hint: 'Check the bot’s signing secret, allow the keyword “Certleaf”, and turn off its IP list.',
  },
  rateLimited: {
    title: 'Too many messages',
    hint: 'The receiver limits messages per minute. Give Certleaf a webhook of its own.',
  },
  quotaExceeded: {
    title: 'Message quota used up',
    hint: 'Ask your DingTalk administrator to raise the quota.',
  },
  messageTooLarge: {
    title: 'Message too large',
    hint: 'Raise the receiver’s limit on the size of a request.',
  },
  receiverError: {
    title: 'Server error',
    hint: 'Check the receiver’s own log or status page.',
  },
  unexpectedResponse: {
    title: 'Not confirmed',
    hint: 'The receiver didn’t answer as this service does. Check that the format matches the URL.',
  },
  messageRejected: {
    title: 'Message rejected',
    hint: 'Check the receiver’s filters, and that it expects this format.',
  },
  addressRejected: {
    title: 'Address rejected',
    hint: 'Check the spelling, and that the mailbox exists.',
  },
  mailDeferred: {
    title: 'Mail server busy',
    hint: 'The mail server asked to try again later.',
  },
  mailUnavailable: {
    title: 'Email service unavailable',
    hint: 'The problem is on Certleaf’s side, not with your address.',
  },
};

const UNKNOWN_CAUSE_TEXT = {
  title: 'Not delivered',
  hint: 'Update Certleaf to see the cause.',
};

/** Returns {title, hint}, also for a cause that is newer than this app. */
export function describeFailureCause(failureCause) {
  return TEXT_BY_CAUSE[failureCause] ?? UNKNOWN_CAUSE_TEXT;
}
