import { users } from '@models/accounts/User';
import type { FileStorage } from '@services/device/types';
import { LiveData } from '@services/live/liveData';
import type { Outbox } from '@services/offline/outbox';
import { OutboxStorage } from '@services/offline/outboxStorage';
import { openSessionFiles } from '@services/offline/sessionFiles';
import type { Services } from '@services/types';
import {
  type AttachmentCopies,
  keepAttachmentCopies,
} from './attachmentCopies';
import { keepConnected } from './connectionKeeper';
import { persistState, restoreState } from './persistence';
import { liveUpdated, watchClosed } from './recordsSlice';
import { selectTable } from './selectors';
import { storageChanged } from './storageSlice';
import type { Store } from './store';
import { openOutbox } from './userOutbox';

/** What runs while one user is signed in. */
export interface UserSession {
  userId: string;
  live: LiveData;
  outbox: Outbox;
  /** Keeps picked files, for drafts and the outbox. */
  unsent: OutboxStorage;
  attachments: AttachmentCopies;
  /** For files in the cache directory, which must not outlive the session. */
  files: FileStorage;
  reconnect(): void;
  stop(): Promise<void>;
}

export async function startUserSession(
  store: Store,
  services: Services,
  userId: string,
): Promise<UserSession> {
  const { database, texts } = services;
  const unsent = new OutboxStorage(texts, services.files, userId);
  const outbox = openOutbox(store, services, userId, unsent);
  const unreadable = await Promise.all([
    restoreState(store, texts, userId),
    outbox.ready,
  ]);
  store.dispatch(storageChanged({ unreadableFiles: unreadable.flat() }));

  const stopPersisting = persistState(store, services, userId);
  const live = new LiveData(database, {
    cached: collection => selectTable(store.getState(), collection),
    updated: update => store.dispatch(liveUpdated(update)),
    closed: key => store.dispatch(watchClosed(key)),
  });
  live.followRecord(users.name, userId);
  const connection = keepConnected(store, services, { userId, live, outbox });
  const attachments = keepAttachmentCopies(store, services, userId);
  const files = openSessionFiles(services.files);

  return {
    userId,
    live,
    outbox,
    unsent,
    attachments,
    files,
    reconnect: connection.reconnect,
    stop() {
      [connection, outbox, live, attachments, files].forEach(part =>
        part.stop(),
      );
      return stopPersisting();
    },
  };
}
