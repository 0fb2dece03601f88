import { formatEndpoint } from '../input/index.js';
import { getDaysLeft } from '../time.js';
import {
  describeCheckFailing,
  describeExpired,
  describeExpiryDay,
  describeExpiryReminder,
  describeInvalid,
  describeRecovered,
  describeRenewalStalled,
  describeRenewed,
} from './alertText.js';

/**
 * Every alert type, most urgent first. name follows a host or a count in a
 * summary, and icon is a Material Design Icons name.
 */
const ALERT_TYPES = {
  expired: {
    name: 'expired',
    severity: 'danger',
    icon: 'clock-alert-outline',
    describeAlert: describeExpired,
  },
  invalid: {
    name: 'invalid',
    severity: 'danger',
    icon: 'link-variant-off',
    describeAlert: describeInvalid,
  },
  expiryDay: {
    name: 'on the last day',
    severity: 'danger',
    icon: 'alarm',
    describeAlert: describeExpiryDay,
  },
  checkFailing: {
    name: 'failing',
    severity: 'danger',
    icon: 'lan-disconnect',
    describeAlert: describeCheckFailing,
  },
  renewalStalled: {
    name: 'not renewed yet',
    severity: 'warning',
    icon: 'timer-sand',
    describeAlert: describeRenewalStalled,
  },
  expiryReminder: {
    name: 'expiring',
    severity: 'warning',
    icon: 'clock-outline',
    describeAlert: describeExpiryReminder,
  },
  recovered: {
    name: 'recovered',
    severity: 'ok',
    icon: 'check-circle-outline',
    describeAlert: describeRecovered,
  },
  renewed: {
    name: 'renewed',
    severity: 'ok',
    icon: 'autorenew',
    isSilent: true,
    describeAlert: describeRenewed,
  },
};

/** Stands for a type that the backend added after this app was released. */
const UNKNOWN_ALERT_TYPE = {
  name: 'with an update',
  severity: 'neutral',
  icon: 'bell-outline',
};

const ALERT_TYPES_BY_URGENCY = [
  ...Object.values(ALERT_TYPES),
  UNKNOWN_ALERT_TYPE,
];

/** Returns {name, severity, icon, isSilent?} for the type of an event. */
export function getAlertType({ type }) {
  return ALERT_TYPES[type] ?? UNKNOWN_ALERT_TYPE;
}

/** Returns 0 for an event of the most urgent type. */
export function getUrgencyRank(event) {
  return ALERT_TYPES_BY_URGENCY.indexOf(getAlertType(event));
}

/** Returns the {message, summary, hint} that the user reads for alert. */
export function describeAlert(alert, certificate, settings, nowMs) {
  return ALERT_TYPES[alert.type].describeAlert({
    alert,
    certificate,
    settings,
    endpoint: formatEndpoint(certificate),
    daysLeft: getDaysLeft(certificate.expiresAt, nowMs),
  });
}
