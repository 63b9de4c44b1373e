import { createSelector } from '@reduxjs/toolkit';
import { attempt, noop } from 'es-toolkit';
import { Refusal } from '@models/common/Refusal';
import { extensionOf } from '@models/media/LocalFile';
import type { StoredFile } from '@models/media/StoredFile';
import { type Ticket, tickets } from '@models/tickets/Ticket';
import {
  type TicketMessage,
  ticketMessages,
} from '@models/tickets/TicketMessage';
import { type WorkOrder, workOrders } from '@models/workOrders/WorkOrder';
import { cacheFolder } from '@services/offline/userFolders';
import type { Services } from '@services/types';
import { selectCatalogueFileHolders } from './catalogueFiles';
import { valueKept } from './keptSlice';
import { selectMapImageHolders } from './mapImages';
import { selectTable } from './selectors';
import type { State, Store } from './store';

type NamedFile = Pick<StoredFile, 'key' | 'name'>;

export interface AttachmentCopies {
  /** The URI of the device's copy, which is downloaded first if need be. */
  fetch(file: NamedFile): Promise<string>;
  /** Makes the next `fetch` replace a copy that could not be decoded. False if `file` was marked before. */
  markDamaged(file: NamedFile): boolean;
  stop(): void;
}

const INDEX = { shelf: 'copies', key: 'attachments' } as const;
const NONE: NamedFile[] = [];

function selectCopies({ kept }: State): NamedFile[] {
  const copies = kept[INDEX.shelf][INDEX.key];
  return Array.isArray(copies) ? copies : NONE;
}

const selectOrphans = createSelector(
  [
    selectCopies,
    (state: State) => selectTable<Ticket>(state, tickets.name),
    (state: State) => selectTable<TicketMessage>(state, ticketMessages.name),
    (state: State) => selectTable<WorkOrder>(state, workOrders.name),
    (state: State) => state.outbox.justSent,
    selectMapImageHolders,
    selectCatalogueFileHolders,
  ],
  (copies, ...holders) => {
    const held = new Set(
      holders
        .flatMap(group => Object.values<{ files: StoredFile[] }>(group))
        .flatMap(({ files }) => files.map(({ key }) => key)),
    );
    return copies.filter(({ key }) => !held.has(key));
  },
);

/**
 * Keeps the attachments that were opened, for offline use. A copy lasts as long as
 * a cached record holds its file, so a redaction or a loss of access deletes it.
 */
export function keepAttachmentCopies(
  store: Store,
  { files, media }: Pick<Services, 'files' | 'media'>,
  userId: string,
): AttachmentCopies {
  const downloads = new Map<string, Promise<string>>();
  const damageByKey = new Map<string, 'marked' | 'replaced'>();
  let stopped = false;

  const pathOf = ({ key, name }: NamedFile): string =>
    `${cacheFolder(userId)}/attachments/${key}${extensionOf(name)}`;
  const find = (file: NamedFile): Promise<string | null> =>
    files.uriOf(pathOf(file));
  const erase = (file: NamedFile): Promise<void> =>
    files.remove(pathOf(file)).catch(() => undefined);

  function index(added: NamedFile[], removed: NamedFile[]): void {
    const others = selectCopies(store.getState()).filter(
      ({ key }) => ![...added, ...removed].some(file => file.key === key),
    );
    store.dispatch(valueKept({ ...INDEX, value: [...others, ...added] }));
  }

  async function download({ key, name }: NamedFile): Promise<string> {
    const file = { key, name };
    await files.download(await media.getUrl(key), pathOf(file));
    if (stopped) {
      await erase(file);
    } else {
      index([file], []);
    }
    return (await find(file)) ?? Promise.reject(new Refusal('notFound'));
  }

  function downloadOnce(file: NamedFile): Promise<string> {
    const running =
      downloads.get(file.key) ??
      download(file).finally(() => downloads.delete(file.key));
    downloads.set(file.key, running);
    return running;
  }

  async function fetchCopy(file: NamedFile): Promise<string> {
    if (damageByKey.get(file.key) === 'marked') {
      // Offline, the copy stays marked and is tried again.
      await downloadOnce(file).then(
        () => damageByKey.set(file.key, 'replaced'),
        noop,
      );
    }
    return (await find(file)) ?? downloadOnce(file);
  }

  const unsubscribe = store.subscribe(() => {
    const state = store.getState();
    // A malformed cached record must not make every dispatch throw.
    const [, orphans] = attempt(() =>
      selectCopies(state).length > 0 ? selectOrphans(state) : [],
    );
    if (orphans?.length) {
      orphans.forEach(erase);
      index([], orphans);
    }
  });

  return {
    fetch: fetchCopy,
    markDamaged({ key }) {
      const isFirstReport = !damageByKey.has(key);
      if (isFirstReport) {
        damageByKey.set(key, 'marked');
      }
      return isFirstReport;
    },
    stop() {
      stopped = true;
      unsubscribe();
    },
  };
}
