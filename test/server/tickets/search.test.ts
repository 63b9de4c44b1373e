import { range } from 'es-toolkit';
import { beforeAll, expect, test } from 'vitest';
import { editMachine } from '@models/machines/MachineOperations';
import { tickets } from '@models/tickets/Ticket';
import {
  moveTicket,
  searchTickets,
  tagTicket,
} from '@models/tickets/TicketOperations';
import { atomically } from '@server/pipeline/atomically';
import { indexTicket } from '@server/tickets/search/wordIndex';
import type { Actor } from '../../../dev/sample/actors';
import { note, raise, reply, ticketOf } from '../../support/tickets';
import { openWorkshop, type Workshop } from '../../support/workshop';
import { anotherMachine } from './support';

async function numbersFound(actor: Actor, text: string) {
  const numbers: number[] = [];
  let before: number | null = null;
  do {
    const page = await actor.run(searchTickets, { text, before });
    numbers.push(...page.tickets.map(({ number }) => number));
    before = page.next;
  } while (before);
  return numbers;
}

let shop: Workshop;
beforeAll(async () => {
  shop = await openWorkshop();
  const { operator, agent, other, machineId } = shop;
  const ticketId = await raise(operator, machineId, {
    title: 'Ölpumpe leaks',
    description: 'Hydraulic pressure drops, fault E-42',
  });
  await reply(agent, ticketId, 'Please replace the gasket');
  await note(agent, ticketId, 'Goodwill this time');
  await agent.run(tagTicket, { ticketId, add: ['warranty'] });
  await raise(other.operator, other.machineId, { title: 'Hydraulic hose 1' });
  const moved = await raise(operator, machineId, { title: 'Hydrant noise' });
  const toMachineId = await anotherMachine(shop, 'AB/0077');
  await agent.run(moveTicket, { ticketId: moved, toMachineId });
});

test.each([
  ['hydr', [3, 2, 1], [3, 1]],
  ['HYDRAU', [2, 1], [1]],
  ['hydraulics', [], []],
  ['olpumpe', [1], [1]],
  ['ÖLP', [1], [1]],
  ['e42', [1], [1]],
  ['gasket pressure', [1], [1]],
  ['gasket hose', [], []],
  ['#2', [2], []],
  ['1', [1, 2], [1]],
  [' sn-001 ', [1], [1]],
  ['SN-00', [2, 1], [1]],
  ['0077', [3], [3]],
  ['goodwill', [1], []],
  ['goodwill gasket', [1], []],
  ['warranty', [1], []],
  ['?!', [], []],
])('"%s" finds %j for staff and %j for a customer', async (text, all, own) => {
  expect(await numbersFound(shop.agent, text)).toEqual(all);
  expect(await numbersFound(shop.operator, text)).toEqual(own);
});

test('a corrected serial finds the tickets opened before it', async () => {
  const { agent, machineId, modelId, customerId } = await openWorkshop();
  const id = await raise(agent, machineId);
  await agent.run(editMachine, {
    machineId,
    modelId,
    customerId,
    serial: 'XK-9',
  });

  expect((await ticketOf(id)).serial).toBe('XK-9');
  expect(await numbersFound(agent, 'xk-9')).toEqual([1]);
  expect(await numbersFound(agent, 'sn-001')).toEqual([]);
});

test('a corrected serial reaches all 450 tickets of a machine', async () => {
  const { server, agent, machineId, modelId, customerId } =
    await openWorkshop();
  const template = await ticketOf(await raise(agent, machineId));
  await atomically(server.db, async work => {
    for (const number of range(2, 451)) {
      const id = `${template.id}-${number}`;
      work.put(tickets, { ...template, id, number, nextCheckAt: null });
    }
  });

  const serial = 'XK-9';
  await agent.run(editMachine, { machineId, modelId, customerId, serial });

  const corrected = await server.db
    .collection(tickets.name)
    .where('machineId', '==', machineId)
    .where('serial', '==', serial)
    .count()
    .get();
  expect(corrected.data().count).toBe(450);
});

test('pages hold every match once, newest first, and nothing of another organisation', async () => {
  const { server, agent, machineId } = await openWorkshop();
  const first = await ticketOf(await raise(agent, machineId));
  // The copies are only for finding, so the sweep must pass them by.
  const pattern = { ...first, nextCheckAt: null };
  const numbers = range(400, 1, -1);
  const titleOf = (number: number) =>
    [
      number % 2 ? 'odd' : 'even',
      number % 3 ? '' : 'third',
      number % 150 ? '' : 'rare',
      number % 190 ? 'hydraulic' : 'hydraulik',
    ].join(' ');
  await atomically(server.db, async work => {
    for (const number of numbers) {
      const id = `${pattern.id}-${number}`;
      const ticket = { ...pattern, id, number, title: titleOf(number) };
      work.put(tickets, ticket);
      indexTicket({ work }, ticket);
    }
  });

  expect(await numbersFound(agent, 'even third')).toEqual(
    numbers.filter(number => number % 6 === 0),
  );
  expect(await numbersFound(agent, 'hydraulik')).toEqual([380, 190]);
  expect(await numbersFound(agent, 'even hydraulik')).toEqual([380, 190]);
  expect(await numbersFound(agent, 'hyd rare')).toEqual([300, 150]);
  expect(await numbersFound(agent, 'od odd ev eve even hy hyd')).toEqual([]);
  expect(await numbersFound(agent, 'gasket')).toEqual([]);
});
