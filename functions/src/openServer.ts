import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { smtpMailer } from './mail/smtpMailer';
import { httpModelServer } from './manuals/modelServer/httpModelServer';
import type { Server } from './server';
import { readSettings } from './settings';
import { createHttpSmsSender } from './sms/httpSmsSender';

/** The server's composition root: real adapters, unless others are handed in. */
export function openServer(adapters: Partial<Server> = {}): Server {
  const app = initializeApp();
  const settings = adapters.settings ?? readSettings(process.env);
  return {
    db: getFirestore(app),
    auth: getAuth(app),
    mailer: smtpMailer(settings),
    modelServer: httpModelServer(settings),
    smsSender: createHttpSmsSender(settings),
    now: Date.now,
    settings,
    ...adapters,
  };
}
