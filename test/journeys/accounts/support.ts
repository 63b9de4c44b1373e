import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { InputOf } from '@models/common/Operation';
import type { OutboxEntry } from '@models/common/OutboxEntry';
import { openTicket } from '@models/tickets/TicketOperations';
import { OutboxStorage } from '@services/offline/outboxStorage';
import { LOOPBACK } from '../../../dev/stack/addresses';
import { memoryDisk } from '../../support/memoryStorage';
import type { Workshop } from '../../support/workshop';
import { button } from '../support/signIn';
import { t } from '../support/strings';

/** The app's own files still load, as they do on a phone. */
export const cutBackend = (page: Page) =>
  page.route(
    ({ hostname }) => hostname === LOOPBACK,
    route => route.abort(),
  );

export async function reloadWithoutBackend(page: Page) {
  await cutBackend(page);
  await page.reload();
}

/** Cookies, local storage and every IndexedDB database, as one text. */
export const everythingStored = async (page: Page) =>
  JSON.stringify(await page.context().storageState({ indexedDB: true }));

export const writeText = ({ path, text }: { path: string; text: string }) =>
  new Promise<void>(resolve => {
    const opening = indexedDB.open('serialwright-texts');
    opening.onsuccess = () => {
      const writing = opening.result.transaction('texts', 'readwrite');
      writing.objectStore('texts').put(text, path);
      writing.oncomplete = () => resolve();
    };
  });

/** Leaves a ticket in the operator's outbox on disk, for the next start to find. */
export async function leaveUnsentTicket(
  page: Page,
  { operator, machineId }: Workshop,
  title: string,
) {
  const ticketId = randomUUID();
  const entry: OutboxEntry<InputOf<typeof openTicket>> = {
    id: ticketId,
    type: openTicket.type,
    payload: {
      ticketId,
      machineId,
      title,
      description: '',
      priority: 'normal',
    },
    lane: ticketId,
    order: 1,
    writtenAt: Date.now(),
    files: [],
    refusal: null,
  };
  const { texts, files } = memoryDisk();
  const write = (path: string, text: string) =>
    page.evaluate(writeText, { path, text });
  await new OutboxStorage({ ...texts, write }, files, operator.id).save(entry);
  return ticketId;
}

export async function askToSignOut(page: Page) {
  await button(page, t('accounts:signOut.action')).click();
  const dialog = page.getByRole('dialog');
  return {
    dialog,
    discard: () =>
      dialog
        .getByRole('checkbox', { name: t('accounts:signOut.discard') })
        .click(),
    confirm: () => button(dialog, t('accounts:signOut.action')).click(),
  };
}
