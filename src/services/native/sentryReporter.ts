import { captureException, init, setUser } from '@sentry/react-native';

import type { CrashReporterAdapter } from '../adapters';

/** Without `dsn` the SDK is not initialized, and its functions do nothing. */
export function createSentryReporter(dsn: string | undefined): CrashReporterAdapter {
  if (dsn) {
    init({
      dsn,
      sendDefaultPii: false,
      // Breadcrumbs contain request URLs, and therefore searched addresses and positions.
      maxBreadcrumbs: 0,
      enableAutoSessionTracking: false,
      enableAutoPerformanceTracing: false,
    });
  }
  return {
    setUserId: (id) => setUser(id ? { id } : null),
    reportError: (error) => void captureException(error),
  };
}
