import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { Mailer } from './mail/mailer';
import type { ModelServer } from './manuals/modelServer/modelServer';
import type { Settings } from './settings';
import type { SmsSender } from './sms/smsSender';

/** Everything outside the process that the server's code uses. */
export interface Server {
  db: Firestore;
  auth: Auth;
  mailer: Mailer;
  /** Null where the host has entered none. */
  modelServer: ModelServer | null;
  /** Null unless SMS_GATEWAY_URL is set. */
  smsSender: SmsSender | null;
  settings: Settings;
  now: () => number;
}
