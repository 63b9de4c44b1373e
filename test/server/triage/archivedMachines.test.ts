import { beforeEach, expect, test } from 'vitest';
import { deleteMachine } from '@models/machines/MachineOperations';
import { convertTriageItem } from '@models/triage/TriageOperations';
import { createMessageId } from '../../support/mailSamples';
import {
  listMessages,
  listTickets,
  listTriageItems,
  type MailWorkshop,
  openMailWorkshop,
  receiveMail,
} from '../../support/serviceMailbox';
import { raise, reply, resolve } from '../../support/tickets';
import { sendTransfer } from '../../support/transfer';
import { refusalOf } from '../../support/workshop';
import { anotherMachine, at, DAY } from '../tickets/support';

const LATE = { at: at(8 * DAY) };

let workshop: MailWorkshop;
beforeEach(async () => {
  workshop = await openMailWorkshop();
});

const archiveMachine = () =>
  workshop.admin.run(
    deleteMachine,
    { machineId: workshop.machineId },
    { at: at(8 * DAY) },
  );

const transferMachine = () => sendTransfer(workshop, LATE);

async function openResolvedTicket() {
  const inReplyTo = createMessageId();
  await receiveMail(workshop, { messageId: inReplyTo, at: at(0) });
  const [{ id: ticketId }] = await listTickets(workshop);
  await resolve(workshop.agent, ticketId, at(10));
  return { ticketId, inReplyTo };
}

test.each([
  ['an archived', archiveMachine],
  ['a resold', transferMachine],
])('late replies for %s machine wait in triage', async (_, changeMachine) => {
  const { ticketId, inReplyTo } = await openResolvedTicket();
  await changeMachine();
  await reply(workshop.operator, ticketId, 'From the app.', LATE);
  await receiveMail(workshop, { inReplyTo, text: 'By mail.', at: LATE.at + 1 });

  const expected = {
    reason: 'machineUnavailable',
    ticketId,
    customerId: workshop.customerId,
  };
  expect(await listTriageItems(workshop)).toMatchObject([
    { ...expected, text: 'From the app.', audience: 'everyone' },
    { ...expected, text: 'By mail.', audience: 'staff' },
  ]);
  expect(await listMessages(workshop)).toEqual([]);
});

test("the seller's mail about a resold machine is not filed under their only other machine", async () => {
  await anotherMachine(workshop, 'SN-003');
  await transferMachine();
  await receiveMail(workshop, { text: 'SN-001 stops at 120 mm.' });

  expect(await listTickets(workshop)).toEqual([]);
  expect(await listTriageItems(workshop)).toMatchObject([
    { reason: 'machineUnavailable' },
  ]);
});

test('mail about a machine that has returned to its seller becomes a ticket', async () => {
  const { machineId, customerId, other } = workshop;
  await sendTransfer(workshop);
  await sendTransfer(workshop, {
    fromCustomerId: other.customerId,
    toCustomerId: customerId,
  });
  await receiveMail(workshop, { text: 'SN-001 stops at 120 mm.' });

  expect(await listTickets(workshop)).toMatchObject([{ machineId }]);
});

test('a queued ticket and its queued reply wait in triage', async () => {
  const { operator, machineId } = workshop;
  await openResolvedTicket();
  await archiveMachine();
  const ticketId = await raise(operator, machineId, {
    description: 'It leaks.',
    priority: 'high',
    ...LATE,
  });
  await reply(operator, ticketId, 'A lot.', { at: LATE.at + 1 });

  expect(await listTriageItems(workshop)).toMatchObject([
    { id: ticketId, text: 'SN-001\n\nIt leaks.', priority: 'high' },
    { ticketId, text: 'A lot.' },
  ]);
});

test('a diverted ticket keeps its id and author when staff convert it', async () => {
  const { agent, operator } = workshop;
  await openResolvedTicket();
  await archiveMachine();
  const itemId = await raise(operator, workshop.machineId, LATE);
  const machineId = await anotherMachine(workshop, 'SN-003');
  await agent.run(
    convertTriageItem,
    { itemId, machineId, title: 'Leak' },
    LATE,
  );

  expect((await listTickets(workshop))[1]).toMatchObject({
    id: itemId,
    machineId,
    channel: 'app',
    openedBy: operator.id,
  });
});

test("another customer's request for the archived machine is still refused", async () => {
  await openResolvedTicket();
  await archiveMachine();
  expect(
    await refusalOf(raise(workshop.other.operator, workshop.machineId)),
  ).toBe('notFound');
});
