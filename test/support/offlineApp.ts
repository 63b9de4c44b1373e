import { noop } from 'es-toolkit';
import { onTestFinished } from 'vitest';
import type { Stored } from '@models/common/Collection';
import { Refusal } from '@models/common/Refusal';
import { Api } from '@services/server/api';
import type { Transport } from '@services/server/backend';
import { ServerClock } from '@services/server/serverClock';
import { SessionKeeper } from '@store/sessionKeeper';
import { createStore } from '@store/store';
import type { memoryDisk } from './memoryStorage';

const rejectAsUnreachable = () => Promise.reject(new Refusal('unreachable'));

interface Backend {
  /** By `COLLECTION/ID`. Every other listener gets no answer. */
  records?: Record<string, Stored>;
  transport?: Transport;
  putMedia?(key: string, file: object): Promise<void>;
}

/** Starts the store and a session on `disk`, without screens or Firebase. By default no server answers. */
export async function startOfflineApp(
  { texts, files }: ReturnType<typeof memoryDisk>,
  userId: string,
  {
    records = {},
    transport = rejectAsUnreachable,
    putMedia = rejectAsUnreachable,
  }: Backend = {},
) {
  const store = createStore();
  const clock = new ServerClock(texts);
  let sessionStart;
  const sessions = new SessionKeeper(store, {
    texts,
    files,
    clock,
    api: new Api(transport, clock),
    media: { put: putMedia, getUrl: async key => key },
    database: {
      listenToRecord(collection, id, observer) {
        const record = records[`${collection}/${id}`];
        if (record) {
          const snapshot = { records: [record], confirmed: true };
          Promise.resolve(snapshot).then(observer.next);
        }
        return noop;
      },
    },
    identity: {
      subscribe(listener) {
        sessionStart = listener(userId);
        return noop;
      },
      userId: async () => userId,
    },
    connectivity: { subscribe: () => noop },
    onForeground: () => noop,
    onBackground: () => noop,
  });
  onTestFinished(() => sessions.close());
  await sessionStart;
  return { store, sessions, clock };
}
