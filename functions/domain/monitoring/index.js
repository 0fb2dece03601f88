export { getRenewalHint, ROUTINE_RENEWAL_HINT } from './alertText.js';
export { getAlertType, getUrgencyRank } from './alertTypes.js';
export {
  applyCertificateEdit,
  applySettings,
  createCertificate,
} from './certificate.js';
export {
  getCertificateState,
  getFaults,
  HIGH_RISK_DAYS,
  isRenewalDue,
  MEDIUM_RISK_DAYS,
} from './certificateState.js';
export { updateCheckState } from './checkState.js';
export { evaluateCheck } from './evaluateCheck.js';
export { getIncidentAlertType, isIncidentAlert } from './incidentAlerts.js';
export { hasSecondKeyType, isKeyTypeCheckDue } from './keyTypes.js';
export { forecastReminders } from './reminders.js';
export { replaceEndpoint } from './replaceEndpoint.js';
export {
  isCheckOverdue,
  RUN_GRACE_PERIOD_MS,
  RUN_INTERVAL_MS,
} from './schedule.js';
export { isPrimarySnapshot } from './snapshots.js';
export {
  getLifetimeMs,
  getOverdueAt,
  isAutoRenewEnabled,
  isAutoRenewInherited,
  isExpiryDayAlertEnabled,
  isShortLived,
  listReminders,
  MAX_SHORT_LIFETIME_DAYS,
} from './thresholds.js';
export { cancelWatch, startRenewalWatch } from './watchActions.js';
export {
  getLastWatchChange,
  isWatchCancelled,
  isWatchOpen,
} from './watchTransitions.js';
