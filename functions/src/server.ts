import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { Mailer } from './mail/mailer';
import type { Settings } from './settings';

/** Everything outside the process that the server's code uses. */
export interface Server {
  db: Firestore;
  auth: Auth;
  mailer: Mailer;
  settings: Settings;
  now: () => number;
}
