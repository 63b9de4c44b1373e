export const LOOPBACK = '127.0.0.1';

// With a project that starts with demo-, Firebase's tools reach no real service.
export const PROJECT_ID = 'demo-serialwright';
export const REGION = 'europe-west1';

export interface StackAddresses {
  projectId: string;
  /** Where the links in mails lead. */
  appUrl: string;
  authUrl: string;
  firestore: { host: string; port: number };
  /** Each Function is at `${functionsUrl}/NAME`. */
  functionsUrl: string;
  mailboxUrl: string;
  smsInboxUrl: string;
  /** What a process needs to use firebase-admin and `openServer()` on this stack. */
  env: Record<string, string>;
}

export function loopbackUrl(port: number): string {
  return `http://${LOOPBACK}:${port}`;
}
