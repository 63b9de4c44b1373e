import { randomBytes } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { version } from '../../../package.json';
import { expect } from '../support/test';
import { test } from './harness/test';

test('texts keep their order and outlast a reload', async ({ page }) => {
  await page.evaluate(() => {
    const { textStorage } = window.device;
    return Promise.all([
      textStorage.write('cache/ada/tickets/1', 'removed'),
      textStorage.write('cache/adam/2', 'first'),
      textStorage.remove('cache/ada'),
      textStorage.write('cache/ada/3', 'kept'),
      textStorage.write('cache/ada/3', 'Öl 🔧'),
    ]);
  });
  await page.reload();

  const found = await page.evaluate(() => {
    const { textStorage } = window.device;
    return Promise.all([
      textStorage.list('cache'),
      textStorage.read('cache/ada/3'),
      textStorage.read('cache/ada/tickets/1'),
    ]);
  });
  expect(found).toEqual([['cache/ada/3', 'cache/adam/2'], 'Öl 🔧', null]);
});

test('a picked file can be kept, and read in parts after a reload', async ({
  page,
}) => {
  const manual = {
    name: 'Prüfung.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('%PDF-1.7'),
  };
  page.once('filechooser', chooser => chooser.setFiles(manual));
  const picked = await page.evaluate(async () => {
    const { filePicker, fileStorage } = window.device;
    const [file] = await filePicker.pickFiles({ pdfOnly: true });
    await fileStorage.keep(file, 'outbox/1.pdf');
    return file;
  });
  expect(picked).toMatchObject({
    name: 'Prüfung.pdf',
    contentType: 'application/pdf',
    size: 8,
  });

  await page.reload();
  const part = await page.evaluate(async () => {
    const { fileStorage } = window.device;
    return fileStorage.readBase64(
      await fileStorage.uriOf('outbox/1.pdf'),
      1,
      4,
    );
  });
  expect(atob(part)).toBe('PDF');
});

test('a large photo is scaled down, and a video is left alone', async ({
  page,
}) => {
  await page.setViewportSize({ width: 3072, height: 768 });
  const photo = await page.screenshot({ type: 'jpeg' });
  page.once('filechooser', chooser =>
    chooser.setFiles([
      { name: 'leak.jpeg', mimeType: 'image/jpeg', buffer: photo },
      { name: 'noise.mp4', mimeType: 'video/mp4', buffer: Buffer.alloc(9) },
    ]),
  );
  const picked = await page.evaluate(async () => {
    const [image, video] =
      await window.device.mediaPicker.pickPhotosAndVideos();
    const { width, height } = await createImageBitmap(
      await (await fetch(image.uri)).blob(),
    );
    return [{ ...image, width, height }, video];
  });
  expect(picked).toMatchObject([
    { name: 'leak.jpg', contentType: 'image/jpeg', width: 2048, height: 512 },
    { name: 'noise.mp4', contentType: 'video/mp4', size: 9 },
  ]);
});

test('a file downloads in ranges, and is saved intact under its name', async ({
  page,
  site,
}) => {
  const manual = randomBytes(17_000_000);
  await writeFile(`${site.folder}/manual.pdf`, manual);
  const statuses = [];
  page.on('response', response => {
    if (response.url().endsWith('.pdf')) {
      statuses.push(response.status());
    }
  });

  const saving = page.waitForEvent('download');
  await page.evaluate(async () => {
    const { fileStorage, fileSharing } = window.device;
    await fileStorage.download('/manual.pdf', 'manuals/1.pdf');
    const uri = await fileStorage.uriOf('manuals/1.pdf');
    await fileSharing.shareFile({ uri, name: 'Drive manual.pdf' });
  });
  const saved = await saving;

  expect(statuses).toEqual([206, 206, 206]);
  expect(saved.suggestedFilename()).toBe('Drive manual.pdf');
  expect(manual.equals(await readFile(await saved.path()))).toBe(true);
});

test('a refused download stores nothing', async ({ page }) => {
  await page.route('/expired', route => route.fulfill({ status: 403 }));
  const outcome = await page.evaluate(async () => {
    const { fileStorage } = window.device;
    const error = await fileStorage
      .download('/expired', 'a.pdf')
      .catch(thrown => thrown);
    return [error.status, await fileStorage.uriOf('a.pdf')];
  });
  expect(outcome).toEqual([403, null]);
});

test('shared text goes to the clipboard', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const outcome = await page.evaluate(async () => [
    await window.device.textSharing.shareText('K7-Q2'),
    await navigator.clipboard.readText(),
  ]);
  expect(outcome).toEqual(['copied', 'K7-Q2']);
});

test('the connection is reported at once, then on change', async ({
  page,
  context,
  heard,
}) => {
  await page.evaluate(() => window.device.watchConnection());
  await context.setOffline(true);
  await expect.poll(heard).toEqual([true, false]);
  await context.setOffline(false);
  await expect.poll(heard).toEqual([true, false, true]);
});

test('the version is that of the package', async ({ page }) => {
  expect(await page.evaluate(() => window.device.appInfo.version)).toBe(
    version,
  );
});
