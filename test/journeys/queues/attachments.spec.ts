import { readFileSync } from 'node:fs';
import { redact } from '@models/tickets/TicketOperations';
import { raise, upload } from '../../support/tickets';
import { openWorkshop } from '../../support/workshop';
import { recordVideo } from '../support/recordVideo';
import { button, signIn } from '../support/signIn';
import { expect, test } from '../support/test';
import { cards, platePhoto } from './support';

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
