import { z } from 'zod';
import type { Stored } from '@models/common/Collection';
import { SECOND } from '@models/common/Time';
import type { UnreadableFile } from '@models/common/UnreadableFile';
import type { TextStorage } from '@services/device/types';
import { getDraftsPath, loadDrafts } from '@services/offline/draftStorage';
import {
  readStored,
  readStoredDirectory,
  writeStored,
} from '@services/offline/storedFormat';
import { cacheFolder } from '@services/offline/userFolders';
import type { Services } from '@services/types';
import { type KeptValues, type Shelf, shelfReplaced } from './keptSlice';
import { tablesReplaced } from './recordsSlice';
import { storageChanged } from './storageSlice';
import type { State, Store } from './store';

const tableSchema = z.object({
  collection: z.string().regex(/^\w+$/),
  // Not `z.looseObject`, which would copy every record at each start.
  records: z.array(
    z.custom<Stored>(record => typeof Object(record).id === 'string'),
  ),
});
type StoredTable = z.output<typeof tableSchema>;

const copiesSchema = z.record(z.string(), z.unknown());

/** The most recently received are kept. */
export const RECORDS_PER_COLLECTION = 5000;
const SAVE_DELAY = 250;
export const SAVE_RETRY_DELAY = 5 * SECOND;
const SHELVES: Shelf[] = ['drafts', 'copies'];

const tablesFolder = (userId: string): string =>
  `${cacheFolder(userId)}/records`;

const shelfPath = (userId: string, shelf: Shelf): string =>
  shelf === 'drafts'
    ? getDraftsPath(userId)
    : `${cacheFolder(userId)}/${shelf}.json`;

/** Returns the drafts that could not be read. An unreadable cache file is skipped, and the listeners replace it. */
export async function restoreState(
  { dispatch }: Store,
  texts: TextStorage,
  userId: string,
): Promise<UnreadableFile[]> {
  const [tables, copies, { drafts, unreadableFiles }] = await Promise.all([
    readStoredDirectory(texts, tablesFolder(userId), tableSchema),
    readStored(texts, shelfPath(userId, 'copies'), copiesSchema),
    loadDrafts(texts, userId),
  ]);
  dispatch(
    tablesReplaced(
      Object.fromEntries(
        tables.readableFiles.map(({ data: { collection, records } }) => [
          collection,
          Object.fromEntries(records.map(record => [record.id, record])),
        ]),
      ),
    ),
  );
  dispatch(shelfReplaced({ shelf: 'copies', values: copies ?? {} }));
  dispatch(shelfReplaced({ shelf: 'drafts', values: drafts }));
  return unreadableFiles;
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
  { texts, onBackground }: Pick<Services, 'texts' | 'onBackground'>,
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
    const isSaveFailing = outcomes.some(({ status }) => status === 'rejected');
    if (!isSaveFailing) {
      saved = state;
    }
    // The dispatch also schedules the next save, which retries the same files.
    if (isSaveFailing || store.getState().storage.isSaveFailing) {
      store.dispatch(storageChanged({ isSaveFailing }));
    }
  }

  const unsubscribe = store.subscribe(() => {
    const { isSaveFailing } = store.getState().storage;
    timer ??= setTimeout(save, isSaveFailing ? SAVE_RETRY_DELAY : SAVE_DELAY);
  });
  const stopSavingOnBackground = onBackground(save);
  return () => {
    unsubscribe();
    stopSavingOnBackground();
    return save();
  };
}
