import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import type { Settings } from '@config/settings';
import { createServices } from '@services/createServices';
import { openFirebase } from '@services/server/openFirebase';
import type { Services } from '@services/types';
import { localMediaStore } from './localMediaStore';

interface DevSettings extends Settings {
  emulators: { auth: string; firestore: { host: string; port: number } };
  mediaStore?: 'local';
}

/** The app's own services, pointed at the emulators. */
export function devServices(json: unknown): Services {
  const { emulators, mediaStore, ...settings } = json as DevSettings;
  const firebase = openFirebase(settings);
  connectAuthEmulator(firebase.auth, emulators.auth, { disableWarnings: true });
  connectFirestoreEmulator(
    firebase.db,
    emulators.firestore.host,
    emulators.firestore.port,
  );

  const services = createServices(firebase);
  return mediaStore === 'local'
    ? { ...services, media: localMediaStore(services.files, services.media) }
    : services;
}
