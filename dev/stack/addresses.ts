export { REGION } from '@server/region';

export const LOOPBACK = '127.0.0.1';

// With a project that starts with demo-, Firebase's tools reach no real service.
export const PROJECT_ID = 'demo-serialwright';

export interface StackAddresses {
  projectId: string;
  /** Where the links in mails lead. */
  appUrl: string;
  authUrl: string;
  /** The Emulator Hub, which can turn triggers off. */
  hubUrl: string;
  firestore: { host: string; port: number };
  /** For the SDK's browser and phone builds. It does not carry the Node build's gRPC. */
  firestoreProxy: { host: string; port: number };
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
