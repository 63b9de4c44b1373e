import { latestActivityAt, markId, readMarks } from '@models/tickets/ReadMark';
import { ticketMessages } from '@models/tickets/TicketMessage';
import { assignTicket } from '@models/tickets/TicketOperations';
import { raise, reply, threadOf, ticketOf } from '../../support/tickets';
import { openWorkshop, stored } from '../../support/workshop';
import { everythingStored } from '../accounts/support';
import { button, field, signIn } from '../support/signIn';
import { expect, test } from '../support/test';
import {
  entryField,
  expectStatus,
  kindTab,
  message,
  moveStatus,
  send,
  write,
} from './support';

test('acceptance 5: a reply arrives live and is the first response; a note is neither', async ({
  page: agentPage,
  openPhone,
}) => {
  const { agent, operator, machineId } = await openWorkshop();
  const ticketId = await raise(operator, machineId);
  const operatorPage = await openPhone();
  await Promise.all([
    signIn(agentPage, agent, `/tickets/${ticketId}`),
    signIn(operatorPage, operator, `/tickets/${ticketId}`),
  ]);
  await expect(agentPage.getByText('North Operator is viewing')).toBeVisible();

  await send(agentPage, 'staff', 'They skipped the last service.');
  await expect.poll(() => threadOf(agent, ticketId)).toHaveLength(1);
  await expect(message(agentPage, 'skipped')).toContainText('Internal note');
  expect(await ticketOf(ticketId)).toMatchObject({
    status: 'open',
    firstResponseAt: null,
  });

  await send(agentPage, 'everyone', 'Please check the oil level.');
  await expect(message(operatorPage, 'check the oil level')).toBeInViewport();
  await expectStatus(operatorPage, 'in_progress');
  await expect(operatorPage.getByText(/skipped|Internal note/)).toHaveCount(0);
  const ticket = await ticketOf(ticketId);
  expect(ticket.firstResponseAt).toBeGreaterThan(ticket.createdAt);
  await expect
    .poll(() => stored(readMarks, markId(operator.id, ticketId)))
    .toMatchObject({ readThrough: latestActivityAt(ticket, null) });

  await write(operatorPage, 'customer', 'The oil');
  await expect(agentPage.getByText('North Operator is typing')).toBeVisible();
  await button(operatorPage, 'Back').click();
  await expect(agentPage.getByText('North Operator is')).toBeHidden();
});

test("fault 15: a reply and a note stay apart, and survive a colleague's edit, leaving and a restart", async ({
  page,
}) => {
  const { admin, agent, operator, machineId } = await openWorkshop();
  const ticketId = await raise(operator, machineId);
  await signIn(page, agent, `/tickets/${ticketId}`);
  await write(page, 'staff', 'Probably their own fault.');
  await kindTab(page, 'everyone').click();
  await expect(entryField(page, 'everyone')).toHaveValue('');
  await entryField(page, 'everyone').pressSequentially('We are');

  await admin.run(assignTicket, { ticketId, assigneeId: admin.id });
  await expect(button(page, 'Assignee Service Lead')).toBeVisible();
  await page.keyboard.type(' on it');

  async function expectBothDrafts() {
    await expect(entryField(page, 'staff')).toHaveValue(/their own fault/);
    await kindTab(page, 'everyone').click();
    await expect(entryField(page, 'everyone')).toHaveValue('We are on it');
  }
  await button(page, 'Back').click();
  await page.getByTestId('ticket-card').click();
  await expectBothDrafts();
  await expect.poll(() => everythingStored(page)).toContain('We are on it');
  await page.reload();
  await expectBothDrafts();
});

test('a ticket is resolved, reopened, resolved again, confirmed and rated', async ({
  page: agentPage,
  openPhone,
}) => {
  const { agent, operator, machineId } = await openWorkshop();
  const path = `/tickets/${await raise(operator, machineId)}`;
  const operatorPage = await openPhone();
  await Promise.all([
    signIn(agentPage, agent, path),
    signIn(operatorPage, operator, path),
  ]);

  await write(agentPage, 'everyone', 'We reset the light curtain.');
  await button(agentPage, 'Status after sending').click();
  await agentPage.getByRole('radio', { name: 'Resolved' }).click();
  await button(agentPage, 'Send and resolve').click();
  await expectStatus(agentPage, 'resolved');
  await button(operatorPage, 'No, reopen').click();
  await expectStatus(agentPage, 'in_progress');

  await moveStatus(agentPage, 'Resolve');
  await expectStatus(agentPage, 'resolved');
  await button(operatorPage, 'Yes, close it').click();
  await operatorPage.getByRole('radio', { name: '4 stars of 5' }).click();
  await field(operatorPage, 'Comment').fill('Quick, at the second try.');
  await button(operatorPage, 'Send rating').click();

  await expect(
    agentPage.getByRole('img', { name: '4 stars of 5' }),
  ).toBeVisible();
  await expectStatus(agentPage, 'closed');
  await expect(agentPage.getByTestId('ticket-status')).not.toHaveRole('button');
  await expect(operatorPage.getByText('How was the service?')).toHaveCount(0);
});

test('a thread of 400 opens at its newest message and pages back to its first', async ({
  page,
}) => {
  const { server, agent, operator, machineId } = await openWorkshop();
  const openedAt = Date.now() - 10_000;
  const ticketId = await raise(operator, machineId, { at: openedAt });
  await reply(operator, ticketId, 'Reading 400.');
  const [newest] = await threadOf(agent, ticketId);
  const batch = server.db.batch();
  for (let index = 1; index < 400; index++) {
    const id = `${ticketId}-${index}`;
    const createdAt = openedAt + index;
    batch.set(server.db.doc(`${ticketMessages.name}/${id}`), {
      ...newest,
      ...{ id, createdAt, writtenAt: createdAt, body: `Reading ${index}.` },
    });
  }
  await batch.commit();

  await signIn(page, agent, `/tickets/${ticketId}`);
  await expect(message(page, 'Reading 400.')).toBeInViewport();
  await expect(page.getByTestId('ticket-summary')).toContainText('Ram stops');
  await expect(async () => {
    await page.getByTestId('thread').evaluate(list => {
      list.scrollTop = list.scrollTop === 800 ? 900 : 800;
    });
    await expect(message(page, 'Reading 2.')).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0] });
  expect(await page.getByTestId(/^message-/).count()).toBeLessThan(60);

  await reply(operator, ticketId, 'One more.');
  await button(page, 'New message').click();
  await expect(message(page, 'One more.')).toBeInViewport();

  await test.step('the newest message stays in view when the viewport shrinks', async () => {
    await expect(button(page, 'New message')).toBeHidden();
    await page.setViewportSize({ width: 390, height: 500 });
    await expect(message(page, 'One more.')).toBeInViewport();
  });
});

test('a ticket without messages opens at its description', async ({ page }) => {
  const { agent, operator, machineId } = await openWorkshop();
  const description = 'The panel shows E14.';
  const ticketId = await raise(operator, machineId, { description });

  await signIn(page, agent, `/tickets/${ticketId}`);

  await expect(page.getByText(description)).toBeInViewport();
});
