import type { Stored } from '@models/common/Collection';
import type { TextStorage } from '@services/device/types';
import {
  readStored,
  readStoredFolder,
  writeStored,
} from '@services/offline/storedFormat';
import { cacheFolder, unsentFolder } from '@services/offline/userFolders';
import { type KeptValues, type Shelf, shelfReplaced } from './keptSlice';
import { tablesReplaced } from './recordsSlice';
import type { State, Store } from './store';

interface StoredTable {
  collection: string;
  records: Stored[];
}

/** The most recently received are kept. */
export const RECORDS_PER_COLLECTION = 5000;
const SAVE_DELAY = 250;
const SHELVES: Shelf[] = ['drafts', 'copies'];

const tablesFolder = (userId: string): string =>
  `${cacheFolder(userId)}/records`;

const shelfPath = (userId: string, shelf: Shelf): string =>
  `${
    shelf === 'drafts' ? unsentFolder(userId) : cacheFolder(userId)
  }/${shelf}.json`;

export async function restoreState(
  store: Store,
  texts: TextStorage,
  userId: string,
): Promise<void> {
  const tables = await readStoredFolder<StoredTable>(
    texts,
    tablesFolder(userId),
  );
  store.dispatch(
    tablesReplaced(
      Object.fromEntries(
        tables.map(({ collection, records }) => [
          collection,
          Object.fromEntries(records.map(record => [record.id, record])),
        ]),
      ),
    ),
  );
  for (const shelf of SHELVES) {
    const values = await readStored<KeptValues>(
      texts,
      shelfPath(userId, shelf),
    );
    store.dispatch(shelfReplaced({ shelf, values: values ?? {} }));
  }
}

function changedFiles(
  userId: string,
  was: State,
  is: State,
): [path: string, data: unknown][] {
  const collections = Object.keys({
    ...was.records.tables,
    ...is.records.tables,
  });
  return [
    ...collections
      .filter(
        collection =>
          was.records.tables[collection] !== is.records.tables[collection],
      )
      .map((collection): [string, StoredTable] => [
        `${tablesFolder(userId)}/${collection}.json`,
        {
          collection,
          records: Object.values(is.records.tables[collection] ?? {}).slice(
            -RECORDS_PER_COLLECTION,
          ),
        },
      ]),
    ...SHELVES.filter(shelf => was.kept[shelf] !== is.kept[shelf]).map(
      (shelf): [string, KeptValues] => [
        shelfPath(userId, shelf),
        is.kept[shelf],
      ],
    ),
  ];
}

/** Saves what changes from now on. The returned function saves the rest and stops. */
export function persistState(
  store: Store,
  texts: TextStorage,
  userId: string,
): () => Promise<void> {
  let saved = store.getState();
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function save(): Promise<void> {
    clearTimeout(timer);
    timer = undefined;
    const state = store.getState();
    const outcomes = await Promise.allSettled(
      changedFiles(userId, saved, state).map(([path, data]) =>
        writeStored(texts, path, data),
      ),
    );
    // On a full disk the same files are tried again with the next change.
    if (outcomes.every(({ status }) => status === 'fulfilled')) {
      saved = state;
    }
  }

  const unsubscribe = store.subscribe(() => {
    timer ??= setTimeout(save, SAVE_DELAY);
  });
  return () => {
    unsubscribe();
    return save();
  };
}
