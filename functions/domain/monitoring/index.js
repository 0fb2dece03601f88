export {
  describeAlert,
  getRenewalHint,
  ROUTINE_RENEWAL_HINT,
} from './alertText.js';
export { applyCertificateEdit, createCertificate } from './certificate.js';
export { getCertificateState, updateStatus } from './certificateState.js';
export { evaluateCheck } from './evaluateCheck.js';
export { forecastReminders } from './expiryAlerts.js';
export { startRenewalWatch } from './renewalWatch.js';
export {
  isCheckOverdue,
  RUN_GRACE_PERIOD_MS,
  RUN_INTERVAL_MS,
} from './schedule.js';
export {
  DEFAULT_SETTINGS,
  getDaysLeft,
  getOverdueThreshold,
  getReminderDays,
  shouldSuggestAutoRenew,
} from './thresholds.js';
