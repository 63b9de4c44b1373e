import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { redact } from '@models/tickets/TicketOperations';
import { raise, upload } from '../../support/tickets';
import { openWorkshop } from '../../support/workshop';
import { button, signIn } from '../support/signIn';
import { expect, test } from '../support/test';
import { cards, platePhoto } from './support';

async function recordVideo(page: Page) {
  const bytes = await page.evaluate(async () => {
    const canvas = document.body.appendChild(document.createElement('canvas'));
    const canvasContext = canvas.getContext('2d')!;
    const recorder = new MediaRecorder(canvas.captureStream(), {
      mimeType: 'video/webm',
    });
    const chunks: Blob[] = [];
    recorder.ondataavailable = ({ data }) => chunks.push(data);
    recorder.start(50);
    for (let frame = 0; new Blob(chunks).size < 2000; frame++) {
      canvasContext.fillStyle = `hsl(${frame * 40} 80% 50%)`;
      canvasContext.fillRect(frame % 200, 0, 100, 100);
      await new Promise(requestAnimationFrame);
    }
    await new Promise(resolve => {
      recorder.onstop = resolve;
      recorder.stop();
    });
    return [...new Uint8Array(await new Blob(chunks).arrayBuffer())];
  });
  return Buffer.from(bytes);
}

test('a video plays, a file downloads, and a photo stays for offline use until it is redacted', async ({
  page,
  context,
}) => {
  const { agent, operator, machineId } = await openWorkshop();
  const attachmentKeys = [
    await upload(
      operator,
      'plate.png',
      'image/png',
      (
        await platePhoto()
      ).buffer,
    ),
    await upload(operator, 'ram.webm', 'video/webm', await recordVideo(page)),
    await upload(operator, 'readings.txt'),
  ];
  const ticketId = await raise(operator, machineId, { attachmentKeys });
  await signIn(page, operator, '/tickets');
  await cards(page).click();

  await button(page, 'Play ram.webm').click();
  await expect(page.locator('video')).toHaveJSProperty('ended', true);
  await button(page.getByRole('dialog'), 'Close').click();

  const download = page.waitForEvent('download');
  await button(page, 'Save or share readings.txt').click();
  expect(readFileSync(await (await download).path(), 'utf8')).toBe('180 bar');

  await expect(button(page, 'Open plate.png').locator('img')).toBeAttached();
  await button(page, 'Back').click();
  await context.setOffline(true);
  await cards(page).click();
  await button(page, 'Open plate.png').click();
  await expect(button(page, 'Zoom in')).toBeVisible();

  await agent.run(redact, {
    ticketId,
    target: { part: 'file', messageId: null, key: attachmentKeys[0] },
  });
  await context.setOffline(false);
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(button(page, 'Open plate.png')).toBeHidden();
});
