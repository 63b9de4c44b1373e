import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { Refusal } from '@models/common/Refusal';
import { MINUTE } from '@models/common/Time';
import { Outbox } from '@services/offline/outbox';
import { OutboxStorage } from '@services/offline/outboxStorage';
import { memoryDisk } from '../../support/memoryStorage';

beforeEach(() => {
  vi.useFakeTimers();
});
afterEach(() => {
  vi.useRealTimers();
});

const settle = () => vi.advanceTimersByTimeAsync(0);
const offline = () => Promise.reject(new Refusal('unreachable'));

function start(
  answer,
  { disk = memoryDisk(), userId = 'user', now = Date.now } = {},
) {
  const seen = { entries: [], sent: [] };
  const deliver = vi.fn(answer);
  const storage = new OutboxStorage(disk.texts, disk.files, userId);
  const outbox = new Outbox({
    storage,
    now,
    deliver,
    onChange: entries => Object.assign(seen, { entries }),
    onSent: ({ payload }) => seen.sent.push(payload),
  });
  const add = (id, lane = 'a', more = {}) =>
    outbox.add({ type: 'note' }, { id, lane, payload: id, ...more });
  return { outbox, storage, disk, deliver, seen, add };
}

test('an entry is on disk when saving resolves, and gone with its files once sent', async () => {
  const { add, disk, deliver, outbox, storage, seen } = start(offline);
  const file = await storage.keepFile({
    key: 'k',
    ...disk.pick('leak.jpg', 'image/jpeg', new Uint8Array(3)),
  });
  await add('one', 'a', { files: [file] });
  expect(
    JSON.parse(disk.textAt.get('unsent/user/outbox/one.json')),
  ).toMatchObject({ version: 1, data: { payload: 'one' } });
  expect(disk.bytesAt.has('unsent/user/files/k.jpg')).toBe(true);

  await settle();
  deliver.mockResolvedValue(null);
  outbox.wake();
  await settle();
  expect(seen.sent).toEqual(['one']);
  expect([...disk.textAt.keys(), ...disk.bytesAt.keys()]).toEqual([
    'picked/leak.jpg',
  ]);
});

test('a full disk refuses the entry instead of pretending to save it', async () => {
  const { add, disk, deliver } = start(offline);
  disk.isFull = true;

  await expect(add('one')).rejects.toMatchObject({
    reason: { code: 'storageFailed' },
  });
  expect(deliver).not.toHaveBeenCalled();
});

test('after a restart, old entries go first, even if added to before loading and with the clock set back', async () => {
  const before = start(offline);
  await Promise.all([before.add('z'), before.add('y')]);
  before.outbox.stop();

  const { add, seen } = start(async () => null, {
    disk: before.disk,
    now: () => 0,
  });
  await add('x');
  await settle();
  expect(seen.sent).toEqual(['z', 'y', 'x']);
});

test('a refused entry stays with its reason, holds up only its lane, and keeps its place when edited', async () => {
  const { add, seen } = start(
    async ({ payload }) =>
      payload === 'bad' && Promise.reject(new Refusal('forbidden')),
  );
  await Promise.all([add('bad'), add('after'), add('other', 'b')]);
  await vi.advanceTimersByTimeAsync(MINUTE);
  expect(seen.sent).toEqual(['other']);
  expect(seen.entries).toMatchObject([
    { refusal: { code: 'forbidden' } },
    { refusal: null },
  ]);

  await add('bad', 'a', { payload: 'mended' });
  await settle();
  expect(seen.sent).toEqual(['other', 'mended', 'after']);
});

test('discarding a refused entry frees its lane', async () => {
  const { add, outbox, seen } = start(
    async ({ id }) => id === 'bad' && Promise.reject(new Refusal('forbidden')),
  );
  await Promise.all([add('bad'), add('after')]);
  await settle();
  await outbox.discard(['bad']);
  await settle();

  expect(seen).toEqual({ entries: [], sent: ['after'] });
});

test('retries slow down to one in 15 to 30 seconds, and never give up', async () => {
  const { add, deliver } = start(offline);
  await add('one');
  await vi.advanceTimersByTimeAsync(5 * MINUTE);
  deliver.mockClear();
  await vi.advanceTimersByTimeAsync(10 * MINUTE);

  expect(deliver.mock.calls.length).toBeGreaterThanOrEqual(20);
  expect(deliver.mock.calls.length).toBeLessThanOrEqual(40);
});

test('a request that hangs on the old network is sent again on the new one', async () => {
  const { add, deliver, outbox, seen } = start(
    () => new Promise(() => undefined),
  );
  await add('one');
  deliver.mockResolvedValue(null);
  outbox.wake({ networkChanged: true });
  await settle();

  expect(seen.sent).toEqual(['one']);
});

test("another user's entries, a damaged one and a later release's are left alone, and block nothing", async () => {
  const first = start(offline, { userId: 'other' });
  await first.add('theirs');
  first.outbox.stop();
  first.disk.textAt.set('unsent/user/outbox/damaged.json', '{"version":1,"da');
  first.disk.textAt.set(
    'unsent/user/outbox/later.json',
    '{"version":99,"data":{}}',
  );

  const { add, seen, disk } = start(async () => null, { disk: first.disk });
  await add('mine');
  await settle();
  expect(seen.sent).toEqual(['mine']);
  expect(disk.textAt.size).toBe(3);
});
