import { type App, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { smtpMailer } from './mail/smtpMailer';
import { httpModelServer } from './manuals/modelServer/httpModelServer';
import { createS3Bucket } from './media/s3Bucket';
import { createHttpSpeechServer } from './remote/engines/speechServer';
import { createHttpTranslationServer } from './remote/engines/translationServer';
import type { Server } from './server';
import { readSettings } from './settings';
import { createHttpSmsSender } from './sms/httpSmsSender';

/** The server's composition root: real adapters, unless others are handed in. */
export function openServer(
  adapters: Partial<Server> = {},
  app: App = initializeApp(),
): Server {
  const settings = adapters.settings ?? readSettings(process.env);
  return {
    db: getFirestore(app),
    auth: getAuth(app),
    mailer: smtpMailer(settings),
    modelServer: httpModelServer(settings),
    s3Bucket: createS3Bucket(settings),
    smsSender: createHttpSmsSender(settings),
    speechServer: createHttpSpeechServer(settings),
    translationServer: createHttpTranslationServer(settings),
    now: Date.now,
    settings,
    ...adapters,
  };
}
