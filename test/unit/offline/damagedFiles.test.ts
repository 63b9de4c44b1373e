import { describe, expect, test, vi } from 'vitest';
import { extractTypedText } from '@models/common/UnreadableFile';
import { openTicket, sendMessage } from '@models/tickets/TicketOperations';
import { ManualFile } from '@services/documents/manualFile';
import { serializeStored } from '@services/offline/storedFormat';
import { valueKept } from '@store/keptSlice';
import { selectUser } from '@store/selectors';
import { memoryDisk } from '../../support/memoryStorage';
import { startOfflineApp } from '../../support/offlineApp';

const USER = { id: 'user', orgId: 'org', role: 'agent', active: true };
const USERS_PATH = 'cache/user/records/users.json';
const DRAFTS_PATH = 'unsent/user/drafts.json';
const ENTRY_PATH = 'unsent/user/outbox/leak.json';
const QUESTION_DRAFT = { 'question/press': 'What does E04 mean?' };

const createEntry = (id, { type }, payload) => ({
  id,
  type,
  payload,
  lane: payload.ticketId,
  order: 1,
  writtenAt: 1,
  files: [],
  refusal: null,
});
const createTicketEntry = (ticketId, title) =>
  createEntry(ticketId, openTicket, { ticketId, machineId: 'press', title });

const INTACT_FILES = {
  'lastUser.json': USER.id,
  'clock.json': 0,
  [USERS_PATH]: { collection: 'users', records: [USER] },
  'cache/user/copies.json': { 'count/open': 3 },
  [DRAFTS_PATH]: QUESTION_DRAFT,
  [ENTRY_PATH]: createTicketEntry('leak', 'Oil leak'),
  'unsent/user/outbox/noise.json': createTicketEntry('noise', 'Pump noise'),
};

const DAMAGES = {
  truncated: text => text.slice(0, -10),
  empty: () => '',
  garbage: () => '\0\0\ufffd\x7fELF',
  'without an envelope': () => '[1, 2]',
  'with null data': () => serializeStored(null),
  'of the wrong shape': () => serializeStored([{ records: 7 }]),
  'of a newer version': text => text.replace('"version":1', '"version":99'),
};

function createDisk(files = {}) {
  const disk = memoryDisk();
  for (const [path, data] of Object.entries({ ...INTACT_FILES, ...files })) {
    disk.textAt.set(path, serializeStored(data));
  }
  return disk;
}

function createDamagedDisk(path, damageText, files = {}) {
  const disk = createDisk(files);
  disk.textAt.set(path, damageText(disk.textAt.get(path)));
  return disk;
}

/** Resolves once the outbox is empty. */
async function startOnline(disk) {
  const sentIds = [];
  const app = await startOfflineApp(disk, USER.id, {
    records: { 'users/user': USER },
    async transport(endpoint, { id }) {
      if (endpoint === 'command') {
        sentIds.push(id);
      }
      return { result: null, serverTime: Date.now() };
    },
  });
  await expect.poll(() => app.store.getState().outbox.unsent).toEqual([]);
  return { ...app, ...app.store.getState(), sentIds };
}

describe.each(Object.entries(DAMAGES))('a file %s', (_name, damageText) => {
  test.each(Object.keys(INTACT_FILES))(
    'at %s does not prevent the start',
    async path => {
      const app = await startOnline(createDamagedDisk(path, damageText));
      expect(selectUser(app.store.getState())).toEqual(USER);
    },
  );

  test('at clock.json leaves the clock a number', async () => {
    const disk = createDamagedDisk('clock.json', damageText);
    const { clock } = await startOfflineApp(disk, USER.id);
    expect(Number.isFinite(clock.now())).toBe(true);
  });

  test('in the cache is replaced from the server', async () => {
    const disk = createDamagedDisk(USERS_PATH, damageText);
    await (await startOnline(disk)).sessions.close();
    expect(disk.textAt.get(USERS_PATH)).toBe(
      serializeStored(INTACT_FILES[USERS_PATH]),
    );
  });

  test('in the outbox blocks no other entry', async () => {
    const disk = createDamagedDisk(ENTRY_PATH, damageText);
    expect((await startOnline(disk)).sentIds).toEqual(['noise']);
  });

  test.each([ENTRY_PATH, DRAFTS_PATH])(
    'at %s is still reported after another draft and a restart',
    async path => {
      const disk = createDamagedDisk(path, damageText);
      const text = disk.textAt.get(path);
      const { store, sessions } = await startOnline(disk);
      store.dispatch(
        valueKept({ shelf: 'drafts', key: 'question/pump', value: 'Which' }),
      );
      await sessions.close();

      const { storage } = await startOnline(disk);
      expect(storage.unreadableFiles).toMatchObject([{ text }]);
    },
  );
});

describe('an outbox entry', () => {
  test('whose payload has the wrong shape is reported and not sent', async () => {
    const disk = createDisk({ [ENTRY_PATH]: createTicketEntry('leak', [7]) });
    expect(await startOnline(disk)).toMatchObject({
      sentIds: ['noise'],
      storage: { unreadableFiles: [{ path: ENTRY_PATH, cause: 'damaged' }] },
    });
  });

  test('whose payload only exceeds a limit is left to the server', async () => {
    const entry = createTicketEntry('leak', 'x'.repeat(5000));
    const { sentIds } = await startOnline(createDisk({ [ENTRY_PATH]: entry }));
    expect(sentIds).toContain('leak');
  });

  test('that cannot be read as text is reported', async () => {
    const disk = createDisk();
    const { read } = disk.texts;
    disk.texts.read = path =>
      path === ENTRY_PATH ? Promise.reject(new Error('EIO')) : read(path);
    const { storage } = await startOnline(disk);
    expect(storage.unreadableFiles).toMatchObject([{ path: ENTRY_PATH }]);
  });

  test('is reported with its ticket if that is unreadable', async () => {
    const message = { ticketId: 'leak', messageId: 'reply', body: 'It drips' };
    const disk = createDamagedDisk(ENTRY_PATH, DAMAGES.truncated, {
      'unsent/user/outbox/reply.json': createEntry(
        'reply',
        sendMessage,
        message,
      ),
    });
    const { storage } = await startOnline(disk);
    expect(storage.unreadableFiles.map(extractTypedText)).toEqual([
      'Oil leak',
      'It drips',
    ]);
  });
});

test('typed text is extracted up to where the file is cut', () => {
  const text = '{"title":"The \\"B\\" pump","description":"Line 1\\nLine';
  expect(extractTypedText({ text })).toBe('The "B" pump\nLine 1\nLine');
});

describe('a draft', () => {
  test('of the wrong shape leaves the other drafts', async () => {
    const drafts = { ...QUESTION_DRAFT, carts: { press: { lines: 7 } } };
    const app = await startOnline(createDisk({ [DRAFTS_PATH]: drafts }));
    expect(app.kept.drafts).toEqual(QUESTION_DRAFT);
    expect(app.storage.unreadableFiles).toHaveLength(1);
  });

  test('of an unknown kind is kept', async () => {
    const drafts = { 'survey/press': { score: 4 } };
    const { kept } = await startOnline(createDisk({ [DRAFTS_PATH]: drafts }));
    expect(kept.drafts).toEqual(drafts);
  });

  test('returns from the quarantine once it is readable', async () => {
    const path = 'unsent/user/quarantine/earlier.json';
    const disk = createDisk({ [path]: { 'question/pump': 'Which oil?' } });
    await (await startOnline(disk)).sessions.close();

    expect(disk.textAt.has(path)).toBe(false);
    expect((await startOnline(disk)).kept.drafts).toEqual({
      ...QUESTION_DRAFT,
      'question/pump': 'Which oil?',
    });
  });
});

test('a malformed cached record does not stop the outbox', async () => {
  const disk = createDisk({
    'cache/user/copies.json': { attachments: [{ key: 'k', name: 'k.jpg' }] },
    'cache/user/records/tickets.json': {
      collection: 'tickets',
      records: [{ id: 'ticket', files: null }],
    },
  });
  expect((await startOnline(disk)).sentIds).toEqual(['leak', 'noise']);
});

test('the app starts if its storage cannot be opened', async () => {
  const disk = createDisk();
  const rejectCall = () => Promise.reject(new Error('EIO'));
  Object.assign(disk.texts, { read: rejectCall, list: rejectCall });
  const { store } = await startOnline(disk);
  expect(selectUser(store.getState())).toEqual(USER);
});

test('an outbox that cannot be listed is reported as inaccessible', async () => {
  const disk = createDisk();
  disk.texts.list = () => Promise.reject(new Error('EIO'));
  const { store } = await startOnline(disk);
  expect(store.getState().storage.unreadableFiles).toContainEqual({
    path: 'unsent/user/outbox',
    text: '',
    cause: 'inaccessible',
  });
});

describe('a truncated manual', () => {
  const PDF = Buffer.from('%PDF-1.7 with all of its pages');
  const PATH = 'cache/user/manuals/key.pdf';
  const RANGES = [{ start: 0, end: PDF.length }];
  const SNIPPETS = [{ start: 0, base64: PDF.toString('base64') }];

  function openManual(call) {
    const disk = memoryDisk();
    disk.bytesAt.set(PATH, PDF.subarray(0, 8));
    disk.fetchBytes = async () => PDF;
    const services = { ...disk, api: { call }, media: { getUrl: vi.fn() } };
    return { disk, file: new ManualFile(services, USER.id, 'key') };
  }

  test('is read from the server and downloaded again', async () => {
    const { disk, file } = openManual(async () => SNIPPETS);
    expect(await file.read(RANGES)).toEqual(SNIPPETS);
    await expect.poll(() => disk.bytesAt.get(PATH)).toEqual(PDF);
  });

  test('is not deleted while the server is unreachable', async () => {
    const { disk, file } = openManual(vi.fn().mockRejectedValue(new Error()));
    await expect(file.read(RANGES)).rejects.toThrow();
    expect(disk.bytesAt.has(PATH)).toBe(true);
  });
});
