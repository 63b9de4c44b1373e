import * as Sentry from '@sentry/react-native';
import { scrubEvent } from './scrubEvent';
import type { CrashReporter } from './types';

/** The names that the SDK gives to the release bundles. */
const BUNDLE_FILES = ['app:///index.android.bundle', 'app:///main.jsbundle'];

const isBundleFile = (filename: string): boolean =>
  BUNDLE_FILES.includes(filename);

export const crashReporter: CrashReporter = {
  start(dsn) {
    if (!dsn) {
      return;
    }
    Sentry.init({
      dsn,
      beforeSend: (event, hint) =>
        scrubEvent(event, hint.originalException, isBundleFile),
      maxBreadcrumbs: 0,
      attachScreenshot: false,
      attachViewHierarchy: false,
      // Events of the native SDKs bypass `beforeSend`, and a native exception's message can quote the
      // arguments of a call. Those SDKs therefore only store and deliver JavaScript events.
      enableNativeCrashHandling: false,
      enableNdk: false,
      enableAppHangTracking: false,
      enableWatchdogTerminationTracking: false,
      enableAutoSessionTracking: false,
      enableAutoPerformanceTracing: false,
    });
  },
  setUser(userId, orgId) {
    Sentry.setUser(userId ? { id: userId } : null);
    Sentry.setTag('orgId', orgId ?? undefined);
  },
  captureError: error => Sentry.captureException(error),
};
