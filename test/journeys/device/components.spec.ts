import { buildSync } from 'esbuild';
import { projectPath } from '../../../scripts/projectPath';
import { expect } from '../support/test';
import { test } from './harness/test';

for (const symbology of ['qrcode', 'datamatrix', 'code128', 'code39']) {
  test(`the camera reads a ${symbology} plate, and is released afterwards`, async ({
    page,
    showPlate,
    heard,
  }) => {
    await showPlate(page, 'SN-001/A', symbology);
    await page.evaluate(() => window.device.showCamera(true));
    await expect
      .poll(async () => new Set(await heard()))
      .toEqual(new Set(['starting', 'ready', 'SN-001/A']));

    await page.evaluate(() => window.device.showCamera(false));
    await expect
      .poll(() =>
        page.locator('video').evaluate(video => video.srcObject.active),
      )
      .toBe(false);
  });
}

test('the camera says when it is denied', async ({ page, context, heard }) => {
  await context.grantPermissions([]);
  await page.evaluate(() => window.device.showCamera(true));
  await expect.poll(heard).toContain('denied');
});

const ECHO_PAGE = `
  import { onHostMessage, postToHost } from './viewers/hostBridge';
  onHostMessage(text =>
    text === 'leave' ? location.assign('about:blank') : postToHost('echo ' + text),
  );
  postToHost('origin ' + origin);`;

test('an embedded page talks to the app from a sandbox, and is removed if it leaves', async ({
  page,
  heard,
}) => {
  const [script] = buildSync({
    stdin: { contents: ECHO_PAGE, resolveDir: projectPath() },
    bundle: true,
    write: false,
  }).outputFiles;
  const post = message =>
    page.evaluate(text => window.device.embedded.current.post(text), message);

  await page.evaluate(
    html => window.device.showPage(html),
    `<script>${script.text}</script>`,
  );
  await expect.poll(heard).toEqual(['origin null']);

  await page.evaluate(() => window.postMessage('from another window'));
  await post('Öl');
  await expect.poll(heard).toEqual(['origin null', 'echo Öl']);

  await post('leave');
  await expect(page.getByTitle('Embedded')).toHaveCount(0);
  expect(await heard()).toContain('lost');
});
