import {
  closeAsDuplicate,
  mergeTicket,
} from '@models/tickets/TicketOperations';
import { raise, resolve, threadOf } from '../../support/tickets';
import { openWorkshop } from '../../support/workshop';
import { attach, platePhoto } from '../queues/support';
import { button, field, signIn } from '../support/signIn';
import { expect, test } from '../support/test';
import { dialog, message, moveStatus, send } from './support';

test('fault 17: messages queue behind a ticket that is itself unsent', async ({
  page,
  context,
}) => {
  const { operator, machineId } = await openWorkshop();
  await signIn(page, operator, `/new-ticket?machineId=${machineId}`);
  await field(page, 'Title').fill('Oil on the floor');
  await context.setOffline(true);
  await button(page, 'Send ticket').click();
  await send(page, 'customer', 'It drips from the left.');
  await button(page, 'Attach').click();
  await attach(page, 'library', [await platePhoto()]);
  await expect(button(page, 'Remove plate.png')).toBeVisible();
  await send(page, 'customer', 'Here is the plate.');
  await expect(message(page, 'Here is the plate.')).toBeInViewport();
  const unsentRows = page.getByTestId('unsent-row').filter({ visible: true });
  await expect(unsentRows).toHaveText(Array(3).fill(/Not sent yet/));

  await context.setOffline(false);
  await expect(page.getByRole('heading', { name: 'Ticket #1' })).toBeVisible();
  await expect(unsentRows).toHaveCount(0);
  const ticketId = page.url().split('/').at(-1) ?? '';
  expect(await threadOf(operator, ticketId)).toMatchObject([
    { body: 'It drips from the left.', files: [] },
    { body: 'Here is the plate.', files: [{ name: 'plate.png' }] },
  ]);
});

test('a text over the limit stays in the composer, and a refused reply is edited and sent', async ({
  page,
  context,
}) => {
  const { admin, agent, operator, machineId } = await openWorkshop();
  const ticketId = await raise(operator, machineId);
  await signIn(page, agent, `/tickets/${ticketId}`);
  const oversizedBody = 'word '.repeat(4001);
  await field(page, 'Reply').fill(oversizedBody);
  await button(page, 'Send reply').click();
  await expect(page.getByText('Use at most 20,000 characters.')).toBeVisible();
  await expect(field(page, 'Reply')).toHaveValue(oversizedBody);

  await context.setOffline(true);
  await send(page, 'everyone', 'The seal is on its way.');
  await admin.run(closeAsDuplicate, { ticketId, reason: 'Reported twice.' });
  await context.setOffline(false);
  await expect(page.getByText('status does not allow this')).toBeVisible();
  await button(page, 'Edit').click();
  await field(dialog(page), 'Reply').fill('The seal was sent on Monday.');
  await page.getByRole('checkbox', { name: 'internal note' }).click();
  await button(page, 'Add internal note').click();

  await expect(page.getByTestId('unsent-row')).toHaveCount(0);
  expect(await threadOf(agent, ticketId)).toMatchObject([
    { body: 'The seal was sent on Monday.', audience: 'staff' },
  ]);
});

test('the author is notified when a queued reply is redirected and its status is skipped', async ({
  page,
  context,
}) => {
  const { admin, agent, operator, machineId } = await openWorkshop();
  const intoId = await raise(operator, machineId);
  const ticketId = await raise(operator, machineId);
  await signIn(page, agent, `/tickets/${ticketId}`);
  await moveStatus(page, 'Wait for the customer');
  await context.setOffline(true);
  await dialog(page).getByRole('textbox').fill('Which oil do you use?');
  await button(page, 'Send and wait').click();
  await admin.run(mergeTicket, { ticketId, intoId });
  await resolve(admin, intoId);
  await context.setOffline(false);

  await expect(
    page.getByText(/went to ticket #1\..*not set to “Waiting for customer”/),
  ).toBeVisible();
  await button(page, 'Got it').click();
  await button(page, 'Open #1').click();
  await expect(message(page, 'Which oil do you use?')).toBeVisible();
});
