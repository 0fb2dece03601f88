import * as Sentry from '@sentry/react-native';
import { scrubCrashReport } from '../domain/crashReport.js';

/** Starts Sentry. Without sentryDsn it is never started, and reportError sends nothing. */
export function createCrashReporter({ sentryDsn }) {
  if (sentryDsn) {
    Sentry.init({
      dsn: sentryDsn,
      sendDefaultPii: false,
      // Breadcrumbs hold request URLs, deep links and console output.
      maxBreadcrumbs: 0,
      beforeSend: scrubCrashReport,
    });
  }
  return {
    reportError(error) {
      Sentry.captureException(error);
    },
  };
}
