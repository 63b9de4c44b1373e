import { connectivity } from './device/connectivity';
import { fileStorage } from './device/fileStorage';
import { onBackground, onForeground } from './device/foreground';
import { textStorage } from './device/textStorage';
import { functionsMediaStore } from './media/functionsMediaStore';
import { addStorageRefusals } from './offline/storageRefusals';
import { createWebRtcTransport } from './remote/webRtcTransport';
import { Api } from './server/api';
import {
  firebaseBackend,
  type FirebaseClients,
} from './server/firebaseBackend';
import { ServerClock } from './server/serverClock';
import type { Services } from './types';

/** The app's composition root. */
export function createServices(firebase: FirebaseClients): Services {
  const { database, identity, transport } = firebaseBackend(firebase);
  const clock = new ServerClock(textStorage);
  const api = new Api(transport, clock);
  return {
    api,
    functionsUrl: firebase.functionsUrl,
    clock,
    database,
    identity,
    media: functionsMediaStore(api, fileStorage, firebase.functionsUrl),
    arTransport: createWebRtcTransport({ api, database, clock }),
    texts: textStorage,
    files: addStorageRefusals(fileStorage),
    connectivity,
    onForeground,
    onBackground,
  };
}
