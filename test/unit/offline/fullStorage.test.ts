import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { MINUTE } from '@models/common/Time';
import { openTicket } from '@models/tickets/TicketOperations';
import { ManualFile } from '@services/documents/manualFile';
import { valueKept } from '@store/keptSlice';
import { SAVE_RETRY_DELAY } from '@store/persistence';
import { liveUpdated } from '@store/recordsSlice';
import { memoryDisk } from '../../support/memoryStorage';
import { startOfflineApp } from '../../support/offlineApp';

let disk;
beforeEach(() => {
  vi.useFakeTimers();
  disk = memoryDisk();
  disk.isFull = true;
});
afterEach(() => {
  vi.useRealTimers();
});

const waitForSave = () => vi.advanceTimersByTimeAsync(SAVE_RETRY_DELAY);

test('a user can sign in', async () => {
  const { store } = await startOfflineApp(disk, 'user');
  expect(store.getState().session.phase).toBe('signedIn');
});

describe.each([
  {
    name: 'a draft',
    action: valueKept({ shelf: 'drafts', key: 'question/press', value: 'E04' }),
    selectValue: state => state.kept.drafts['question/press'],
    expected: 'E04',
  },
  {
    name: 'a cached record',
    action: liveUpdated({
      collection: 'machines',
      changed: [{ id: 'press' }],
      goneIds: [],
    }),
    selectValue: state => state.records.tables.machines?.press,
    expected: { id: 'press' },
  },
])('$name', ({ action, selectValue, expected }) => {
  async function failSave() {
    const { store } = await startOfflineApp(disk, 'user');
    store.dispatch(action);
    await waitForSave();
    return store;
  }

  test('stays in memory, and the failure is reported', async () => {
    const state = (await failSave()).getState();
    expect(selectValue(state)).toEqual(expected);
    expect(state.storage.isSaveFailing).toBe(true);
  });

  test('is saved when space returns, without another change', async () => {
    const store = await failSave();
    await vi.advanceTimersByTimeAsync(MINUTE);
    disk.isFull = false;
    await waitForSave();

    expect(store.getState().storage.isSaveFailing).toBe(false);
    const restarted = await startOfflineApp(disk, 'user');
    expect(selectValue(restarted.store.getState())).toEqual(expected);
  });
});

test('entries that were queued before the disk filled up are still sent', async () => {
  disk.isFull = false;
  const { sessions } = await startOfflineApp(disk, 'user');
  const payload = { ticketId: 'leak', machineId: 'press', title: 'Oil leak' };
  const entry = { id: 'leak', lane: 'leak', payload };
  await sessions.latest.outbox.add(openTicket, entry);
  await sessions.close();

  disk.isFull = true;
  const transport = vi.fn(async () => ({ serverTime: Date.now() }));
  await startOfflineApp(disk, 'user', { transport });
  await vi.advanceTimersByTimeAsync(MINUTE);
  expect(transport.mock.calls).toMatchObject([['command', { payload }]]);
});

test.each([
  ['keep', [{ uri: 'picked/ram.jpg' }, 'copy.jpg']],
  ['writeBase64', ['report.csv', 'AAAA']],
])('files.%s is refused with storageFailed', async (method, args) => {
  await expect(disk.files[method](...args)).rejects.toMatchObject({
    reason: { code: 'storageFailed' },
  });
});

describe('the download of a manual', () => {
  function openManual() {
    disk.fetchBytes = async () => Buffer.from('%PDF-1.7');
    const services = { ...disk, media: { getUrl: vi.fn() } };
    return new ManualFile(services, 'user', 'key');
  }

  test('is refused, and leaves no copy', async () => {
    const file = openManual();
    await expect(file.keep()).rejects.toMatchObject({
      reason: { code: 'notDownloaded' },
    });
    expect(await file.uri()).toBeNull();
  });

  test('succeeds when space returns', async () => {
    const file = openManual();
    await expect(file.keep()).rejects.toThrow();
    disk.isFull = false;
    await file.keep();
    expect(await file.uri()).not.toBeNull();
  });
});
