import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { Mailer } from './mail/mailer';
import type { ModelServer } from './manuals/modelServer/modelServer';
import type { S3Bucket } from './media/s3Bucket';
import type { SpeechServer } from './remote/engines/speechServer';
import type { TranslationServer } from './remote/engines/translationServer';
import type { Settings } from './settings';
import type { SmsSender } from './sms/smsSender';

/** Everything outside the process that the server's code uses. */
export interface Server {
  db: Firestore;
  auth: Auth;
  /** Null unless SMTP_URL is set. */
  mailer: Mailer | null;
  /** Null where the host has entered none. */
  modelServer: ModelServer | null;
  /** Null unless S3_BUCKET_URL is set. */
  s3Bucket: S3Bucket | null;
  /** Null unless SMS_GATEWAY_URL is set. */
  smsSender: SmsSender | null;
  /** Null unless SPEECH_SERVER_URL is set. */
  speechServer: SpeechServer | null;
  /** Null unless TRANSLATION_SERVER_URL is set. */
  translationServer: TranslationServer | null;
  settings: Settings;
  now: () => number;
}
