import type { Page } from '@playwright/test';
import { closeAsDuplicate } from '@models/tickets/TicketOperations';
import { shown } from '../../journeys/queues/support';
import { picture } from '../../journeys/support/picture';
import { button, field, signIn } from '../../journeys/support/signIn';
import { t } from '../../journeys/support/strings';
import { expect, test } from '../../journeys/support/test';
import {
  dialog,
  message,
  moveStatus,
  send,
  startAction,
  write,
} from '../../journeys/thread/support';
import { raise, reply } from '../../support/tickets';
import { openWorkshop } from '../../support/workshop';
import { addSavedReplies, openConversation } from './conversation';

async function shoot(page: Page, name: string, text: string) {
  await expect(shown(page, text).last()).toBeVisible();
  await picture(page, `thread/${name}`);
}

async function shootDialog(page: Page, name: string, text: string) {
  await expect(dialog(page)).toContainText(text);
  await picture(page, `thread/${name}`);
  await page.keyboard.press('Escape');
}

test("an agent's ticket", async ({ page }) => {
  const { agent, ticketId, path } = await openConversation();
  await signIn(page, agent, path);
  await expect(message(page, 'Here are the readings')).toBeInViewport();
  await shoot(page, 'agent-thread', 'readings.txt');
  await write(page, 'staff', 'Check the stock of filter elements first.');
  await shoot(page, 'agent-note', t('thread:composer.staff.send'));
  await write(page, 'everyone', '');
  await button(page, t('thread:showDetails')).click();
  await shoot(page, 'agent-header', 'hydraulics');

  await button(page, t('thread:actions.title')).click();
  await shootDialog(page, 'dialog-actions', t('thread:actions.merge'));
  for (const [action, text] of [
    ['status', t('thread:status.resolve.detail')],
    ['priority', t('thread:reason.hint')],
    ['rename', t('thread:rename.hint')],
    ['tags', 'hydraulics'],
    ['link', t('thread:picker.noneOpen')],
    ['move', 'SN-003'],
    ['redact', 'plate.png'],
  ] as const) {
    await startAction(page, t(`thread:actions.${action}`));
    await shootDialog(page, `dialog-${action}`, text);
  }
  for (const move of ['wait', 'closeDuplicate'] as const) {
    await moveStatus(page, t(`thread:status.${move}.label`));
    await shootDialog(page, `dialog-${move}`, t('cancel'));
  }
  await startAction(page, t('thread:actions.merge'));
  await dialog(page).getByText('Pump is louder').click();
  await shootDialog(page, 'dialog-merge-confirm', t('cancel'));
  await shootDialog(page, 'dialog-merge', '#1 Pump is louder');

  await button(page, t('thread:saved.insert')).click();
  await shoot(page, 'dialog-saved', 'Visit booked');
  await dialog(page).getByText('Ask for a photo').click();
  await button(page, t('thread:thread.newest')).click();
  await shoot(page, 'agent-reply', 'readings.txt');

  await page.getByRole('button', { name: /^Operating manual/ }).click();
  await expect(page).toHaveURL(/\/manuals\/.*page=1/);
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto(`/tickets?ticketId=${ticketId}`);
  await shoot(page, 'side-by-side', 'readings.txt');
});

test("an operator's ticket", async ({ page }) => {
  const { agent, operator, ticketId, path } = await openConversation();
  await signIn(page, operator, path);
  await shoot(page, 'operator-thread', 'readings.txt');
  await reply(agent, ticketId, 'A new filter element is fitted.', {
    status: 'resolved',
  });
  await shoot(page, 'operator-resolved', t('thread:resolution.question'));
  await button(page, t('thread:resolution.close')).click();
  await shoot(page, 'operator-closed', t('thread:rating.question'));
  await page.getByRole('radio').nth(3).click();
  await field(page, t('thread:rating.comment')).fill('Fixed the same day.');
  await shoot(page, 'operator-rating', t('thread:rating.send'));
  await button(page, t('thread:rating.send')).click();
  await button(page, t('thread:showDetails')).click();
  await shoot(page, 'operator-header', 'Fixed the same day.');
});

test('unsent, refused and absent', async ({ page, context }) => {
  const { admin, agent, operator, machineId } = await openWorkshop();
  const ticketId = await raise(operator, machineId);
  await signIn(page, agent, `/tickets/${ticketId}`);
  await shoot(page, 'state-new', t('thread:thread.opened'));
  await context.setOffline(true);
  await send(page, 'everyone', 'We will call you in ten minutes.');
  await shoot(page, 'state-unsent', t('tickets:outbox.waiting'));
  await admin.run(closeAsDuplicate, { ticketId, reason: 'Reported twice.' });
  await context.setOffline(false);
  await shoot(page, 'state-refused', t('tickets:refusals.wrongStatus'));
  await button(page, t('edit')).click();
  await shootDialog(page, 'state-correction', t('thread:correction.asNote'));

  await page.goto('/tickets/unknown');
  await shoot(page, 'state-missing', t('notFound'));
  await page.goto(`/new-ticket?machineId=${machineId}`);
  await field(page, t('tickets:form.title')).fill('Oil under the press');
  await context.setOffline(true);
  await button(page, t('tickets:form.send')).click();
  await shoot(page, 'state-unsent-ticket', t('tickets:outbox.waiting'));

  await context.setOffline(false);
  await page.route('**/Listen/**', () => undefined);
  await page.goto('/tickets/unknown');
  await shoot(page, 'state-loading', t('ui:loading'));
  await context.setOffline(true);
  await shoot(page, 'state-offline', t('ui:offline.message'));
});

test('saved replies', async ({ page }) => {
  const workshop = await openWorkshop();
  await signIn(page, workshop.agent, '/saved-replies');
  await shoot(page, 'saved-empty', t('thread:saved.emptyTitle'));
  await addSavedReplies(workshop);
  await shoot(page, 'saved-list', 'Visit booked');
  await page.getByText('Ask for a photo').click();
  await shoot(page, 'saved-form', t('thread:saved.placeholdersHint'));
  await page.route('**/command', route => route.abort());
  await button(page, t('delete')).click();
  await button(dialog(page), t('delete')).click();
  await shoot(page, 'saved-error', t('refusals.unreachable'));
});
