import { expect, test } from 'vitest';
import { localMediaStore } from '../../../dev/app/localMediaStore';
import { memoryDisk } from '../../support/memoryStorage';

test('the local store keeps, gives and removes a file with no server', async () => {
  const disk = memoryDisk();
  const store = localMediaStore(disk.files);
  await store.put(
    'key',
    disk.pick('plate.jpg', 'image/jpeg', Uint8Array.of(1, 2)),
  );
  expect(disk.bytesAt.get(await store.getUrl('key'))).toEqual(
    Uint8Array.of(1, 2),
  );

  await store.remove('key');
  await expect(store.getUrl('key')).rejects.toMatchObject({
    reason: { code: 'notFound' },
  });
});
