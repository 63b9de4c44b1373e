import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth } from 'firebase/auth';
import {
  connectFirestoreEmulator,
  getFirestore,
  setLogLevel,
} from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import XMLHttpRequest from 'xhr2';
import { openServer } from '@server/openServer';
import { functionsMediaStore } from '@services/media/functionsMediaStore';
import { Api } from '@services/server/api';
import type { Transport } from '@services/server/backend';
import { firebaseBackend } from '@services/server/firebaseBackend';
import { ServerClock } from '@services/server/serverClock';
import type { Services } from '@services/types';
import { selectStage } from '@store/selectors';
import { SessionKeeper } from '@store/sessionKeeper';
import { createStore, type State, type Store } from '@store/store';
import { memoryDisk } from './memoryStorage';
import { getClientAddresses } from './stack';

// The Firestore SDK's browser build (see vitest.config.mts) sends counts through this global.
Object.assign(globalThis, { XMLHttpRequest });

export const until = (store: Store, holds: (state: State) => unknown) =>
  new Promise<void>(resolve => {
    const check = () => {
      if (holds(store.getState())) {
        stop();
        resolve();
      }
    };
    const stop = store.subscribe(check);
    check();
  });

/** The app's real services, signed in through the real SDK, on a disk in memory. */
export async function connectDevice(
  user: { id: string },
  {
    addresses = getClientAddresses(),
    network = (real: Transport) => real,
  } = {},
) {
  setLogLevel('silent');
  const { projectId, authUrl, firestore, functionsUrl } = addresses;
  const app = initializeApp({ projectId, apiKey: 'emulator' }, randomUUID());
  const clients = {
    auth: getAuth(app),
    db: getFirestore(app),
    functions: getFunctions(app, functionsUrl),
    functionsUrl,
  };
  connectAuthEmulator(clients.auth, authUrl, { disableWarnings: true });
  connectFirestoreEmulator(clients.db, firestore.host, firestore.port);

  const disk = memoryDisk();
  const { database, identity, transport } = firebaseBackend(clients);
  const clock = new ServerClock(disk.texts);
  const api = new Api(network(transport), clock);
  const networkListeners = new Set<(online: boolean) => void>();
  const services: Services = {
    api,
    clock,
    database,
    identity,
    media: functionsMediaStore(api, disk.files, functionsUrl),
    texts: disk.texts,
    files: disk.files,
    connectivity: {
      subscribe(listener) {
        networkListeners.add(listener);
        listener(true);
        return () => networkListeners.delete(listener);
      },
    },
    onForeground: () => () => undefined,
    onBackground: () => () => undefined,
  };
  const signIn = async ({ id }: { id: string }) =>
    identity.signIn(await openServer().auth.createCustomToken(id));
  await signIn(user);

  return {
    ...services,
    clients,
    disk,
    signIn,
    reportNetwork: (online: boolean) =>
      networkListeners.forEach(listener => listener(online)),
    /** Starts the app without its screens. */
    async launch() {
      const store = createStore();
      const sessions = new SessionKeeper(store, services);
      await until(store, state => selectStage(state) === 'member');
      return { store, sessions };
    },
    disconnect: () => deleteApp(app),
  };
}
