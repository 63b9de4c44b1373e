import { noop } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { memoryDisk } from '../../support/memoryStorage';
import { startOfflineApp } from '../../support/offlineApp';

const PATH = 'cache/user/export.zip';

describe('a download that ends after its session', () => {
  async function restartDuringDownload() {
    const disk = memoryDisk();
    const { sessions } = await startOfflineApp(disk, 'user');
    disk.fetchBytes = async () => {
      await sessions.clearCache();
      return Uint8Array.of(1);
    };
    return { disk, download: sessions.latest.files.download('url', PATH) };
  }

  test('is refused', async () => {
    const { download } = await restartDuringDownload();

    await expect(download).rejects.toMatchObject({
      reason: { code: 'signedOut' },
    });
  });

  test('leaves no file', async () => {
    const { disk, download } = await restartDuringDownload();

    await download.catch(noop);

    expect(disk.bytesAt.has(PATH)).toBe(false);
  });
});

test('a write by a stopped session leaves no file', async () => {
  const disk = memoryDisk();
  const { sessions } = await startOfflineApp(disk, 'user');
  const { files } = sessions.latest;
  await sessions.clearCache();

  await files.writeBase64(PATH, 'AAAA').catch(noop);

  expect(disk.bytesAt.has(PATH)).toBe(false);
});

test('a write by a running session is kept', async () => {
  const disk = memoryDisk();
  const { sessions } = await startOfflineApp(disk, 'user');

  await sessions.latest.files.writeBase64(PATH, 'AAAA');

  expect(disk.bytesAt.has(PATH)).toBe(true);
});
