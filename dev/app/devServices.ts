import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import type { Settings } from '@config/settings';
import { crashReporter } from '@services/crashReports/crashReporter';
import { createServices } from '@services/createServices';
import { openFirebase } from '@services/server/openFirebase';
import type { Services } from '@services/types';
import { localMediaStore } from './localMediaStore';
import { loopbackArTransport } from './loopbackArTransport';

interface DevSettings extends Settings {
  emulators: { auth: string; firestore: { host: string; port: number } };
  mediaStore?: 'local';
  arTransport?: 'loopback';
}

/** The app's own services, pointed at the emulators. */
export function devServices(json: unknown): Services {
  const { emulators, mediaStore, arTransport, ...settings } =
    json as DevSettings;
  crashReporter.start(settings.sentryDsn);
  const firebase = openFirebase(settings);
  connectAuthEmulator(firebase.auth, emulators.auth, { disableWarnings: true });
  connectFirestoreEmulator(
    firebase.db,
    emulators.firestore.host,
    emulators.firestore.port,
  );

  const services = createServices(firebase);
  return {
    ...services,
    ...(mediaStore === 'local' && {
      media: localMediaStore(services.files, services.media),
    }),
    ...(arTransport === 'loopback' && { arTransport: loopbackArTransport }),
  };
}
