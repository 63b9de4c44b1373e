import { randomBytes, randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import type { Stored } from '@models/common/Collection';
import type { Envelope } from '@models/common/Operation';
import type { Query } from '@models/common/Query';
import { Refusal } from '@models/common/Refusal';
import { eventsInOrder } from '@models/history/HistoryQueries';
import { addMachine } from '@models/machines/MachineOperations';
import {
  openTicket,
  sendMessage,
  type TicketReference,
} from '@models/tickets/TicketOperations';
import { threadQuery } from '@models/tickets/TicketQueries';
import { openServer } from '@server/openServer';
import { readPage } from '@server/pipeline/runQuery';
import { handlerFor } from '@server/subjects';
import { Outbox } from '@services/offline/outbox';
import { OutboxStorage } from '@services/offline/outboxStorage';
import type { Actor } from '../../../dev/sample/actors';
import { connectDevice, until } from '../../support/headlessApp';
import { isolatedDatabase } from '../../support/isolatedDatabase';
import { memoryDisk } from '../../support/memoryStorage';
import { eventsOf, threadOf, ticketOf } from '../../support/tickets';
import { unreliableLink } from '../../support/unreliableLink';
import { openWorkshop } from '../../support/workshop';

const queueCommand = (outbox: Outbox, operation, payload, files = []) =>
  outbox.add(operation, {
    id: randomUUID(),
    lane: payload.ticketId,
    payload,
    files,
  });
const queueMessage = (outbox: Outbox, ticket: TicketReference, body: string) =>
  queueCommand(outbox, sendMessage, {
    ...ticket,
    messageId: randomUUID(),
    body,
  });

test('fault 17: a ticket with a photo and two messages go out unprompted after a restart, once each, ticket first', async () => {
  const { operator, machineId } = await openWorkshop();
  const link = await unreliableLink();
  const device = await connectDevice(operator, { addresses: link.addresses });
  onTestFinished(() => device.disconnect().then(link.close));
  const [ticketId, key, bytes] = [
    randomUUID(),
    randomUUID(),
    randomBytes(2000),
  ];

  const offline = await device.launch();
  link.cut();
  const photo = await offline.sessions.latest.unsent.keepFile({
    key,
    ...device.disk.pick('leak.jpg', 'image/jpeg', bytes),
  });
  const { outbox } = offline.sessions.latest;
  await queueCommand(
    outbox,
    openTicket,
    { ticketId, machineId, title: 'Oil leak', attachmentKeys: [key] },
    [photo],
  );
  await queueMessage(outbox, { ticketId }, 'First');
  await queueMessage(outbox, { ticketId }, 'Second');
  await offline.sessions.close();

  const restarted = await device.launch();
  link.mend();
  await until(restarted.store, state => state.outbox.unsent.length === 0);
  await restarted.sessions.close();

  expect((await eventsOf(ticketId)).map(({ kind }) => kind)).toEqual([
    'ticket.opened',
    'message.sent',
    'message.sent',
  ]);
  expect((await threadOf(operator, ticketId)).map(({ body }) => body)).toEqual([
    'First',
    'Second',
  ]);
  expect((await ticketOf(ticketId)).attachmentKeys).toEqual([key]);
  expect(
    Buffer.from(
      await (await fetch(await device.media.getUrl(key))).arrayBuffer(),
    ),
  ).toEqual(bytes);
});

/** Delivers straight into the pipeline, dropping a tenth of the requests and a tenth of the responses. */
function createLossyNetwork(sender: Actor, onLoss: () => void) {
  const samples = fc.sample(fc.nat(9), {
    seed: 7,
    numRuns: 5000,
    unbiased: true,
  });
  const network = {
    isOnline: false,
    lostRequests: 0,
    lostResponses: 0,
    deliver,
  };
  let serverTime = Date.now();

  function dropPacket(counter: 'lostRequests' | 'lostResponses'): never {
    network[counter] += 1;
    onLoss();
    throw new Refusal('unreachable');
  }

  async function deliver({ id, type, payload }: Envelope) {
    if (!network.isOnline) {
      throw new Refusal('unreachable');
    }
    const sample = samples.pop();
    if (sample === 0) {
      dropPacket('lostRequests');
    }
    // Spaces the commands on the server's clock, to stay within its rate limit.
    serverTime += 200;
    const { operation } = handlerFor(type);
    const result = await sender.run(operation, payload, { id, at: serverTime });
    if (sample === 1) {
      dropPacket('lostResponses');
    }
    return result;
  }
  return network;
}

test('1,000 queued commands survive lost requests, lost answers and restarts: none lost, none doubled, in order', async () => {
  const [ticketCount, messagesPerTicket] = [20, 49];
  // Other tests' listeners and triggers would slow each of these commits.
  const server = openServer({ db: isolatedDatabase() });
  const { admin, agent, modelId, customerId } = await openWorkshop(server);
  const lanes: { ticketId: string; machineId: string }[] = [];
  for (const index of range(ticketCount)) {
    const machine = { serial: `L-${index}`, modelId, customerId };
    const { machineId } = await admin.run(addMachine, machine);
    lanes.push({ ticketId: randomUUID(), machineId });
  }
  const bodies = range(messagesPerTicket).map(index => `Message ${index}`);

  const disk = memoryDisk();
  const skipBackoff = () => setTimeout(() => outbox.wake());
  const network = createLossyNetwork(agent, skipBackoff);
  let unsentCount = 0;
  const startOutbox = () =>
    new Outbox({
      storage: new OutboxStorage(disk.texts, disk.files, agent.id),
      now: Date.now,
      deliver: network.deliver,
      onChange(entries) {
        unsentCount = entries.length;
      },
      onSent: () => undefined,
    });

  let outbox = startOutbox();
  await Promise.all([
    ...lanes.map(lane =>
      queueCommand(outbox, openTicket, { ...lane, title: 'Stopped' }),
    ),
    ...bodies.flatMap(body =>
      lanes.map(lane => queueMessage(outbox, lane, body)),
    ),
  ]);
  expect(unsentCount).toBe(1000);

  network.isOnline = true;
  for (const remainingCount of range(950, -1, -50)) {
    // Requests that are in flight still reach the server, as after a kill.
    outbox.stop();
    outbox = startOutbox();
    await expect
      .poll(() => unsentCount, { interval: 10, timeout: 120_000 })
      .toBeLessThanOrEqual(remainingCount);
  }
  outbox.stop();

  expect(network.lostRequests).toBeGreaterThan(80);
  expect(network.lostResponses).toBeGreaterThan(80);
  const readAll = <T extends Stored>(query: Query<T>) =>
    readPage(server.db, { ...query, pageSize: 200 });
  for (const { ticketId, machineId } of lanes) {
    const messages = await readAll(threadQuery(agent, ticketId));
    expect(messages.map(({ body }) => body).reverse()).toEqual(bodies);
    const events = await readAll(eventsInOrder({ machineId }));
    expect(events.map(({ seq }) => seq)).toEqual(range(1, events.length + 1));
    expect(
      events.flatMap(
        ({ texts }) => texts.title?.value ?? texts.body?.value ?? [],
      ),
    ).toEqual(['Stopped', ...bodies]);
  }
}, 600_000);
