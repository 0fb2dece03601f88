import { readRecord } from './record.js';

const COMMON_DEFAULTS = {
  // A uuid, which the app may choose.
  id: null,
  // Whether it gets alerts.
  enabled: true,
  // When it was added.
  createdAt: null,
  // The user's name for it, such as a chat channel's.
  name: null,
  // It gets only the alerts of certificates with one of these. Empty means all.
  tags: [],
  // {cause, at} if the last finished message failed all of its attempts.
  failure: null,
  // {key, certificateIds, sentAt} of each recent merged reminder or renewal
  // that it received. Backend only.
  sentItems: [],
  // The id of the last message that was held to collect more events. Backend only.
  heldMessageId: null,
};

export const EMAIL_CHANNEL_DEFAULTS = {
  ...COMMON_DEFAULTS,
  // Selects these defaults.
  kind: 'email',
  // The recipient.
  address: null,
  // Whether the user has entered the code that was mailed to address.
  verified: false,
  // When the last code was mailed.
  verifyCodeSentAt: null,
  // The bcrypt hash of the open code. Backend only.
  verifyCodeHash: null,
  // The number of wrong entries of the open code. Backend only.
  verifyAttemptCount: 0,
  // The token in each mail's unsubscribe link. Backend only.
  unsubscribeToken: null,
};

export const WEBHOOK_CHANNEL_DEFAULTS = {
  ...COMMON_DEFAULTS,
  // Selects these defaults.
  kind: 'webhook',
  // The https URL. The API returns it masked.
  url: null,
  // A key of WEBHOOK_FORMATS.
  format: 'generic',
  // The signing secret. The API returns only hasSecret.
  secret: null,
};

export function readChannel(storedChannel) {
  return readRecord(
    storedChannel.kind === 'email'
      ? EMAIL_CHANNEL_DEFAULTS
      : WEBHOOK_CHANNEL_DEFAULTS,
    storedChannel,
  );
}
