import type { Connectivity, FileStorage, TextStorage } from './device/types';
import type { MediaStore } from './media/mediaStore';
import type { ArTransport } from './remote/arTransport';
import type { Api } from './server/api';
import type { Database, Identity, Stop } from './server/backend';
import type { ServerClock } from './server/serverClock';

/** Everything outside the app that the store and view-models use. */
export interface Services {
  api: Api;
  /** Each Function is at `/NAME` under this address. */
  functionsUrl: string;
  clock: ServerClock;
  database: Database;
  identity: Identity;
  media: MediaStore;
  arTransport: ArTransport;
  texts: TextStorage;
  files: FileStorage;
  connectivity: Connectivity;
  onForeground(listener: () => void): Stop;
  onBackground(listener: () => void): Stop;
}
