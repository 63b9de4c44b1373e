import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import type { ExternalSender } from '@server/pipeline/handler';
import { perform } from '@server/pipeline/perform';
import { openingHandler } from '@server/tickets/opening';
import { eventsOf } from '../../support/tickets';
import { openWorkshop, refusalOf } from '../../support/workshop';

async function createTicketSender() {
  const { server, orgId, machineId } = await openWorkshop();
  const sender: ExternalSender = {
    type: 'apiKey',
    id: randomUUID(),
    orgId,
    role: 'agent',
    customerId: null,
    channel: 'erp',
  };
  const sendTicket = (id: string, requestHash: string) =>
    perform(server, openingHandler, sender, {
      id,
      requestHash,
      payload: {
        ticketId: randomUUID(),
        machineId,
        title: 'Ram stops halfway',
        channel: 'erp',
      },
    });
  return { sender, sendTicket };
}

test('an external sender is the actor of its history events', async () => {
  const { sender, sendTicket } = await createTicketSender();
  const { ticketId } = await sendTicket('command', 'hash');

  expect(await eventsOf(ticketId)).toMatchObject([
    { actor: { type: 'apiKey', id: sender.id }, channel: 'erp' },
  ]);
});

test('a repeated id with the same request hash returns the first result', async () => {
  const { sendTicket } = await createTicketSender();
  const firstResult = await sendTicket('command', 'hash');

  expect(await sendTicket('command', 'hash')).toEqual(firstResult);
});

test('a repeated id with another request hash is refused', async () => {
  const { sendTicket } = await createTicketSender();
  await sendTicket('command', 'hash');

  expect(await refusalOf(sendTicket('command', 'other-hash'))).toBe(
    'idempotencyKeyReused',
  );
});
