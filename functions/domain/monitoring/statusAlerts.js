import { updateCheckState } from './checkState.js';

function evaluateFailure(certificate, settings) {
  // Not an equality: failAlertAfter can be lowered during an outage.
  const isDue =
    certificate.consecutiveFailureCount >= settings.failAlertAfter &&
    !certificate.checkState.isFailureAlertOpen;
  if (!isDue) {
    return { certificate, alerts: [] };
  }
  return {
    certificate: updateCheckState(certificate, { isFailureAlertOpen: true }),
    alerts: [{ type: 'checkFailing' }],
  };
}

function evaluateSuccess(certificate, isRenewed) {
  const { wasInvalid, isFailureAlertOpen, isValidityAlertOpen } =
    certificate.checkState;
  const isInvalid = certificate.status === 'invalid';
  const isValid = ['ok', 'expiring'].includes(certificate.status);
  const isValidAgain = isValid && isValidityAlertOpen && !isRenewed;

  const alerts = [];
  if (isFailureAlertOpen || isValidAgain) {
    alerts.push({ type: 'recovered', isValidAgain });
  }
  if (isInvalid && !wasInvalid) {
    alerts.push({ type: 'invalid' });
  }
  return {
    certificate: updateCheckState(certificate, {
      wasInvalid: isInvalid,
      isFailureAlertOpen: false,
      isValidityAlertOpen: isInvalid || (isValidityAlertOpen && !isValid),
    }),
    alerts,
  };
}

/**
 * Raises checkFailing, invalid and recovered. raisedAlerts are the alerts that
 * the other rules raised for the same check.
 */
export function evaluateStatusAlerts(certificate, settings, raisedAlerts) {
  const raisedTypes = raisedAlerts.map(alert => alert.type);
  const current = raisedTypes.includes('expired')
    ? updateCheckState(certificate, { isValidityAlertOpen: true })
    : certificate;
  return current.status === 'error'
    ? evaluateFailure(current, settings)
    : evaluateSuccess(current, raisedTypes.includes('renewed'));
}
