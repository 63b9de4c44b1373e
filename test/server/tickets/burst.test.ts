import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { expect, onTestFinished, test } from 'vitest';
import { openTicket, sendMessage } from '@models/tickets/TicketOperations';
import { connectDevice } from '../../support/headlessApp';
import { raise, sendUntilAnswered, threadOf } from '../../support/tickets';
import { openWorkshop } from '../../support/workshop';
import { expectSoundHistory } from './support';

test('50 commands at once on one machine, each sent twice, are each applied once', async () => {
  const { operator, agent, machineId } = await openWorkshop();
  const ticketId = await raise(operator, machineId);
  const devices = await Promise.all(
    [operator, agent].map(actor => connectDevice(actor)),
  );
  devices.forEach(({ disconnect }) => onTestFinished(disconnect));

  const answers = await Promise.all(
    range(50).map(n => {
      const { api } = devices[n % 2];
      const id = randomUUID();
      const [operation, payload] =
        n % 5 === 0
          ? [openTicket, { ticketId: id, machineId, title: `${n}` }]
          : [sendMessage, { ticketId, machineId, messageId: id, body: `${n}` }];
      const send = () =>
        sendUntilAnswered(() => api.call(operation, payload, id));
      return Promise.all([send(), send()]);
    }),
  );

  answers.forEach(([first, second]) => expect(second).toEqual(first));
  expect(new Set(answers.map(([{ number }]) => number))).toEqual(
    new Set(range(1, 12)),
  );
  const written = (await expectSoundHistory(machineId))
    .slice(2)
    .flatMap(({ texts }) => texts.title?.value ?? texts.body?.value ?? []);
  expect(written.map(Number).sort((a, b) => a - b)).toEqual(range(50));
  const thread = await threadOf(agent, ticketId);
  expect(thread).toHaveLength(40);
  expect(new Set(thread.map(({ createdAt }) => createdAt)).size).toBe(40);
});
