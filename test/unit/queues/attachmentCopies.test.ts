import { expect, test, vi } from 'vitest';
import { keepAttachmentCopies } from '@store/attachmentCopies';
import { liveUpdated } from '@store/recordsSlice';
import { createStore } from '@store/store';
import { memoryDisk } from '../../support/memoryStorage';

const PLATE = { key: 'plate', name: 'plate.jpg' };
const BADGE = { key: 'badge', name: 'badge.jpg' };

function openDevice() {
  const store = createStore();
  const { files, bytesAt } = memoryDisk();
  files.download = async (_url, path) => {
    bytesAt.set(path, new Uint8Array(1));
  };
  const media = {
    getUrl: vi.fn(async key => key),
    put: vi.fn(),
    remove: vi.fn(),
  };
  const receive = (message: { id: string; files: object[] } | null) =>
    store.dispatch(
      liveUpdated({
        key: 'thread',
        collection: 'ticketMessages',
        changed: message ? [message] : [],
        goneIds: message ? [] : ['message'],
      }),
    );
  receive({ id: 'message', files: [PLATE, BADGE] });
  return {
    media,
    receive,
    copies: keepAttachmentCopies(store, { files, media }, 'user'),
    onDisk: () => [...bytesAt.keys()],
  };
}

test('a photo is asked for once, however often it is shown', async () => {
  const { copies, media } = openDevice();
  await Promise.all([copies.fetch(PLATE), copies.fetch(PLATE)]);

  expect(await copies.fetch(PLATE)).toBe('cache/user/attachments/plate.jpg');
  expect(media.getUrl).toHaveBeenCalledOnce();
});

test('a failed download can be tried again', async () => {
  const { copies, media, onDisk } = openDevice();
  media.getUrl.mockRejectedValueOnce(new Error('offline'));

  await expect(copies.fetch(PLATE)).rejects.toThrow('offline');
  expect([await copies.fetch(PLATE)]).toEqual(onDisk());
});

test('a copy goes when it is redacted, and when access to its record is lost', async () => {
  const { copies, receive, onDisk } = openDevice();
  const [plate] = await Promise.all([PLATE, BADGE].map(copies.fetch));

  receive({ id: 'message', files: [PLATE] });
  expect(onDisk()).toEqual([plate]);
  receive(null);
  expect(onDisk()).toEqual([]);
});

test.each(['redaction', 'sign-out'])(
  'a download that a %s overtakes is not kept',
  async event => {
    const { copies, receive, onDisk } = openDevice();
    const fetching = copies.fetch(PLATE);
    if (event === 'redaction') {
      receive({ id: 'message', files: [] });
    } else {
      copies.stop();
    }

    await expect(fetching).rejects.toThrow('notFound');
    expect(onDisk()).toEqual([]);
  },
);

test('a copy that is marked as damaged is downloaded again, once', async () => {
  const { copies, media } = openDevice();
  await copies.fetch(PLATE);
  for (let errorCount = 0; errorCount < 3; errorCount++) {
    copies.markDamaged(PLATE);
    await copies.fetch(PLATE);
  }

  expect(media.getUrl).toHaveBeenCalledTimes(2);
});

test('a copy that is marked as damaged stays until it can be replaced', async () => {
  const { copies, media } = openDevice();
  const uri = await copies.fetch(PLATE);
  copies.markDamaged(PLATE);
  media.getUrl.mockRejectedValue(new Error('offline'));

  expect(await copies.fetch(PLATE)).toBe(uri);
});
