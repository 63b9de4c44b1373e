import { captureException, init, setTag, setUser } from '@sentry/browser';
import { appInfo } from '@services/device/appInfo';
import { scrubEvent } from './scrubEvent';
import type { CrashReporter } from './types';

const isBundleFile = (filename: string): boolean =>
  /^\/assets\/[\w.-]+\.js$/.test(filename.replace(window.location.origin, ''));

export const crashReporter: CrashReporter = {
  start(dsn) {
    if (!dsn) {
      return;
    }
    init({
      dsn,
      release: `serialwright@${appInfo.version}`,
      beforeSend: (event, hint) =>
        scrubEvent(event, hint.originalException, isBundleFile),
      maxBreadcrumbs: 0,
      // Sessions would be sent on every page load, with no error.
      integrations: defaults =>
        defaults.filter(({ name }) => name !== 'BrowserSession'),
    });
  },
  setUser(userId, orgId) {
    setUser(userId ? { id: userId } : null);
    setTag('orgId', orgId ?? undefined);
  },
  captureError: error => captureException(error),
};
