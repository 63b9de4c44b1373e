import { act, render } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { type User, users } from '@models/accounts/User';
import type { Stored } from '@models/common/Collection';
import type { Envelope } from '@models/common/Operation';
import { matching } from '@models/common/QueryMatch';
import { Refusal } from '@models/common/Refusal';
import { getPrefetchBundle } from '@models/prefetch/PrefetchOperations';
import { onBackground, onForeground } from '@services/device/foreground';
import { Api } from '@services/server/api';
import type { Observer } from '@services/server/backend';
import { ServerClock } from '@services/server/serverClock';
import { createApp } from '../../../App';
import { loopbackArTransport } from '../../../dev/app/loopbackArTransport';
import { memoryDisk } from '../../support/memoryStorage';

export const OPERATOR: User = {
  id: 'operator',
  email: 'operator@example.test',
  displayName: 'North Operator',
  language: 'en',
  orgId: 'org',
  role: 'customer',
  customerId: 'north',
  active: true,
  phoneDialable: false,
  deletionRequestedAt: null,
  createdAt: 0,
};

export const ADMIN: User = { ...OPERATOR, role: 'admin', customerId: null };

/** For the requests that Home sends under every screen. */
const DEFAULT_RESULTS: Record<string, unknown> = {
  'onCall.getStatus': { shifts: [], validUntil: Number.MAX_SAFE_INTEGER },
};

interface Setup {
  /** The link that opens the app, such as `new-ticket?machineId=press`. */
  path?: string;
  /** Null starts the app signed out. */
  user?: User | null;
  /** What the server holds, by collection name. No access rules apply. */
  records?: Record<string, Stored[]>;
  /** The server's result for a command or request. It may throw a Refusal. */
  answer?(envelope: Envelope): unknown;
  /** The disk that an earlier run of the app left. */
  disk?: ReturnType<typeof memoryDisk>;
}

/** The whole app, signed in, on a disk and a server that live in memory. Use it with fake timers. */
export async function renderApp({
  path = '',
  user = OPERATOR,
  records = {},
  answer = () => null,
  disk = memoryDisk(),
}: Setup = {}) {
  const tables = { [users.name]: user ? [user] : [], ...records };
  const clock = new ServerClock(disk.texts);
  // By id and by key, since the server takes a repeat of either as the same one.
  const commands = new Map<string, Envelope>();
  const uploads = new Set<string>();
  const watchers = new Set<() => void>();
  let online = true;

  function watch(tell: () => void) {
    watchers.add(tell);
    Promise.resolve().then(() => watchers.has(tell) && tell());
    return () => watchers.delete(tell);
  }
  const listen = (observer: Observer, read: () => Stored[]) =>
    watch(() =>
      observer.next({ records: online ? read() : [], confirmed: online }),
    );
  async function overNetwork<Result>(work: () => Result) {
    if (!online) {
      throw new Refusal('unreachable');
    }
    return work();
  }
  const all = (collection: string) => tables[collection] ?? [];

  const App = createApp({
    ...disk,
    clock,
    api: new Api(
      (endpoint, envelope) =>
        overNetwork(() => {
          if (endpoint === 'command') {
            commands.set(envelope.id, envelope);
          }
          // No bundle is needed: each listener gives all of its records at once.
          const result =
            envelope.type === getPrefetchBundle.type
              ? null
              : answer(envelope) ?? DEFAULT_RESULTS[envelope.type];
          return { result: result ?? null, serverTime: Date.now() };
        }),
      clock,
    ),
    database: {
      listenToRecord: (collection, id, observer) =>
        listen(observer, () =>
          all(collection).filter(record => record.id === id),
        ),
      listenToList: (query, window, observer) =>
        listen(observer, () => matching(query, all(query.collection), window)),
      count: query =>
        overNetwork(() => matching(query, all(query.collection)).length),
      writeOwn: () => overNetwork(() => undefined),
      reconnect: async () => undefined,
    },
    identity: {
      subscribe: listener => watch(() => listener(user?.id ?? null)),
      userId: async () => user?.id ?? null,
      signIn: jest.fn(),
      signOut: jest.fn(),
    },
    media: {
      put: key =>
        overNetwork(() => {
          uploads.add(key);
        }),
      getUrl: key => overNetwork(() => `https://media.example/${key}`),
      remove: jest.fn(),
    },
    arTransport: loopbackArTransport,
    connectivity: { subscribe: listener => watch(() => listener(online)) },
    onForeground,
    onBackground,
  });

  jest
    .mocked(Linking.getInitialURL)
    .mockResolvedValue(`serialwright://${path}`);
  render(<App />);
  await act(async () => undefined);

  return {
    disk,
    commands: () => [...commands.values()],
    uploads: () => [...uploads],
    setOnline: (isOnline: boolean) =>
      act(async () => {
        online = isOnline;
        [...watchers].forEach(tell => tell());
      }),
  };
}
