export interface CrashReporter {
  /** Installs the handlers for unhandled errors. Without a `dsn`, nothing is installed or sent. */
  start(dsn: string | undefined): void;
  setUser(userId: string | null, orgId: string | null): void;
  captureError(error: unknown): void;
}
