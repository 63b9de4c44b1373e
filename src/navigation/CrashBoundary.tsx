import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useCrashHandling } from '@viewmodels/common/CrashViewModel';
import CrashScreen from '@views/common/CrashScreen';

/** Reports an error thrown during rendering, and replaces the screens. The session and its outbox keep running. */
export default function CrashBoundary({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { userId, reportError, prepareRestart } = useCrashHandling();
  return (
    <ErrorBoundary
      FallbackComponent={CrashScreen}
      onError={reportError}
      onReset={prepareRestart}
      resetKeys={[userId]}
    >
      {children}
    </ErrorBoundary>
  );
}
