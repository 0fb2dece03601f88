/** Part of the installation record, whose schemaVersion applies to it. */
export const DEFAULT_SETTINGS = {
  // The days before expiry at which a reminder is raised.
  reminderDays: [30, 14, 7, 3, 1],
  // Whether day 0 raises an alert.
  expiryDayAlert: true,
  // The number of consecutive failed checks that raises checkFailing.
  failAlertAfter: 3,
  // Whether every certificate of up to 100 days counts as renewing
  // automatically. null until the app has asked.
  autoRenewEnabled: null,
  // The hours between two checks of a healthy certificate: 24 or 6.
  checkIntervalHours: 24,
};

export function readSettings(storedSettings) {
  return { ...DEFAULT_SETTINGS, ...storedSettings };
}
