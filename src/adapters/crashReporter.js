import * as Sentry from '@sentry/react-native';

import { scrubCrashReport } from '../domain/errors/crashReport.js';

/** Starts Sentry. Without sentryDsn it is never started, and reportError sends nothing. */
export function createCrashReporter({ sentryDsn }) {
  if (sentryDsn) {
    Sentry.init({
      dsn: sentryDsn,
      sendDefaultPii: false,
      // Breadcrumbs hold request URLs, deep links and console output.
      maxBreadcrumbs: 0,
      beforeSend: scrubCrashReport,
      // Reports that the native SDKs create bypass beforeSend, and a native
      // exception message can quote a host. The stores collect native crashes.
      // No option covers ANRs on Android 11 and later; AndroidManifest.xml does.
      enableNativeCrashHandling: false,
      enableAppHangTracking: false,
      enableWatchdogTerminationTracking: false,
      enableAutoSessionTracking: false,
    });
  }
  return {
    reportError(error) {
      Sentry.captureException(error);
    },
  };
}
