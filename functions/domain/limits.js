import { DAY_MS, MINUTE_MS, SECOND_MS } from './time.js';

export const LIMITS = {
  checkTimeoutMs: 10 * SECOND_MS,
  maxAddressCount: 8,
  maxRecentCheckCount: 30,

  // Per installation. The app's edit queue sends one call at a time.
  maxCallsPerMinute: {
    channel: 60,
    deletion: 10,
    edit: 600,
    onDemand: 60,
    purchase: 60,
    recovery: 10,
    resume: 120,
  },
  idCountPerCall: 100,

  maxImportEntryCount: 5000,
  maxImportByteCount: 2 * 1024 * 1024,
  maxLabelLength: 80,
  maxTagCount: 5,
  maxTagLength: 30,

  maxReminderDayCount: 10,
  maxReminderDay: 365,
  maxFailAlertAfter: 10,

  maxEmailCount: 20,
  maxWebhookCount: 20,

  verificationCodeLength: 6,
  verificationCodeLifetimeMs: 15 * MINUTE_MS,
  verificationCodeIntervalMs: MINUTE_MS,
  maxVerificationAttemptCount: 5,
  maxVerificationCodesPerDay: 10,

  deliveryRetentionMs: 90 * DAY_MS,
  eventRetentionMs: 365 * DAY_MS,
  jobRetentionMs: 7 * DAY_MS,

  jobTimeoutSeconds: 540,
  // Per function. The CPU quota of a new project can reject a higher value.
  maxInstanceCount: 10,
};
