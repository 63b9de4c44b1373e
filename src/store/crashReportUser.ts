import { lruMemoize } from '@reduxjs/toolkit';
import { crashReporter } from '@services/crashReports/crashReporter';
import { selectUser } from './selectors';
import type { Store } from './store';

/** Keeps the user and organisation ids of crash reports equal to the session's. */
export function syncCrashReportUser(store: Store): void {
  const setUserOnChange = lruMemoize(crashReporter.setUser);
  store.subscribe(() => {
    const state = store.getState();
    setUserOnChange(state.session.userId, selectUser(state)?.orgId ?? null);
  });
}
