import { initializeApp } from 'firebase/app';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import type { Settings } from '@config/settings';
import { openAuth } from '@services/device/authPersistence';
import type { FirebaseClients } from './firebaseBackend';

export function openFirebase({
  firebase,
  functionsUrl,
}: Settings): FirebaseClients {
  const app = initializeApp(firebase);
  return {
    auth: openAuth(app),
    db: getFirestore(app),
    functions: getFunctions(app, functionsUrl),
    functionsUrl,
  };
}
