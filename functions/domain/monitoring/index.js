export { getRenewalHint, ROUTINE_RENEWAL_HINT } from './alertText.js';
export { describeAlert, getAlertType, getUrgencyRank } from './alertTypes.js';
export { applyCertificateEdit, createCertificate } from './certificate.js';
export {
  getCertificateState,
  hasCheckFailed,
  HIGH_RISK_DAYS,
  isRenewalDue,
  MEDIUM_RISK_DAYS,
  updateStatus,
} from './certificateState.js';
export { updateCheckState } from './checkState.js';
export { evaluateCheck } from './evaluateCheck.js';
export { forecastReminders } from './expiryAlerts.js';
export { isKeyTypeCheckDue } from './keyTypes.js';
export { cancelWatch, startRenewalWatch } from './renewalWatch.js';
export {
  isCheckOverdue,
  RUN_GRACE_PERIOD_MS,
  RUN_INTERVAL_MS,
} from './schedule.js';
export { isPrimarySnapshot } from './snapshots.js';
export {
  getDaysLeft,
  getOverdueThreshold,
  getReminderDays,
  isAutoRenewEnabled,
  isExpiryDayAlertEnabled,
  isShortLived,
  shouldSuggestAutoRenew,
} from './thresholds.js';
