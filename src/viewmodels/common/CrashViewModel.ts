import { useServices } from '@context/ServicesContext';
import { forgetOpeningLink } from '@services/accounts/openingLink';
import { crashReporter } from '@services/crashReports/crashReporter';
import { useStoreSelector } from '@store/hooks';
import { selectIsOnline } from '@store/selectors';

interface CrashHandling {
  userId: string | null;
  reportError(error: unknown): void;
  /** Otherwise the restarted app would follow the link to the screen that failed. */
  prepareRestart(): void;
  /** For a crash that a damaged cache causes. Null while the data could not be fetched again. */
  clearCache: (() => Promise<void>) | null;
}

export function useCrashHandling(): CrashHandling {
  const { sessions } = useServices();
  const isOnline = useStoreSelector(selectIsOnline);
  return {
    userId: useStoreSelector(state => state.session.userId),
    reportError: crashReporter.captureError,
    prepareRestart: forgetOpeningLink,
    clearCache: isOnline ? () => sessions.clearCache() : null,
  };
}
