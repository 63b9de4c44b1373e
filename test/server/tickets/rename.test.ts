import { expect, test } from 'vitest';
import {
  redact,
  renameTicket,
  searchTickets,
} from '@models/tickets/TicketOperations';
import { eventsOf, raise, ticketOf } from '../../support/tickets';
import { openWorkshop } from '../../support/workshop';

async function createTicket() {
  const { operator, agent, machineId } = await openWorkshop();
  return {
    agent,
    ticketId: await raise(operator, machineId, { title: 'Help' }),
  };
}

test('the history holds each distinct title once', async () => {
  const { agent, ticketId } = await createTicket();
  await agent.run(renameTicket, { ticketId, title: 'Pump leaks' });
  await agent.run(renameTicket, { ticketId, title: 'Pump leaks' });

  expect(await eventsOf(ticketId)).toMatchObject([
    { kind: 'ticket.opened', texts: { title: { value: 'Help' } } },
    { kind: 'ticket.renamed', texts: { title: { value: 'Pump leaks' } } },
  ]);
});

test('search matches only the current title', async () => {
  const { agent, ticketId } = await createTicket();
  await agent.run(renameTicket, { ticketId, title: 'Pump leaks' });

  const searchFor = async (text: string) =>
    (await agent.run(searchTickets, { text })).tickets;
  expect(await searchFor('pump')).toMatchObject([{ title: 'Pump leaks' }]);
  expect(await searchFor('help')).toEqual([]);
});

test('a redacted title can be replaced', async () => {
  const { agent, ticketId } = await createTicket();
  await agent.run(redact, { ticketId, target: { part: 'title' } });
  await agent.run(renameTicket, { ticketId, title: 'Pump leaks' });

  expect(await ticketOf(ticketId)).toMatchObject({
    title: 'Pump leaks',
    redactedTexts: [],
  });
});
