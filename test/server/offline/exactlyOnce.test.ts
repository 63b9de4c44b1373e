import { randomBytes, randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import type { Endpoint, Envelope } from '@models/common/Operation';
import { Refusal } from '@models/common/Refusal';
import { addMachine } from '@models/machines/MachineOperations';
import { openTicket, sendMessage } from '@models/tickets/TicketOperations';
import { handlerFor } from '@server/subjects';
import type { Actor } from '../../../dev/sample/actors';
import { connectDevice, until } from '../../support/headlessApp';
import { eventsOf, threadOf, ticketOf } from '../../support/tickets';
import { unreliableLink } from '../../support/unreliableLink';
import { historyOf, openWorkshop } from '../../support/workshop';

const queue = ({ sessions }, operation, payload, files = []) =>
  sessions.latest.outbox.add(operation, {
    id: randomUUID(),
    lane: payload.ticketId,
    payload,
    files,
  });
const queueMessage = (app, ticketId, body) =>
  queue(app, sendMessage, { ticketId, messageId: randomUUID(), body });
const waitForUnsentCount = ({ store }, count) =>
  until(store, ({ outbox }) => outbox.unsent.length <= count);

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
  await queue(
    offline,
    openTicket,
    { ticketId, machineId, title: 'Oil leak', attachmentKeys: [key] },
    [photo],
  );
  await queueMessage(offline, ticketId, 'First');
  await queueMessage(offline, ticketId, 'Second');
  await offline.sessions.close();

  const restarted = await device.launch();
  link.mend();
  await waitForUnsentCount(restarted, 0);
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

/** A transport straight into the pipeline that drops a tenth of the requests and a tenth of the responses. */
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
    transport,
  };
  let serverTime = Date.now();

  function dropPacket(counter: 'lostRequests' | 'lostResponses'): never {
    network[counter] += 1;
    onLoss();
    throw new Refusal('unreachable');
  }

  async function transport(
    endpoint: Endpoint,
    { id, type, payload }: Envelope,
  ) {
    if (!network.isOnline || endpoint !== 'command') {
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
    return { result, serverTime: Date.now() };
  }
  return network;
}

test('1,000 queued commands survive lost requests, lost answers and restarts: none lost, none doubled, in order', async () => {
  const [ticketCount, messagesPerTicket] = [20, 49];
  const { admin, operator, modelId, customerId } = await openWorkshop();
  const lanes: { ticketId: string; machineId: string }[] = [];
  for (const index of range(ticketCount)) {
    const machine = { serial: `L-${index}`, modelId, customerId };
    const { machineId } = await admin.run(addMachine, machine);
    lanes.push({ ticketId: randomUUID(), machineId });
  }
  const bodies = range(messagesPerTicket).map(index => `Message ${index}`);
  const skipBackoff = () =>
    setTimeout(() => app.sessions.latest?.outbox.wake());
  const network = createLossyNetwork(operator, skipBackoff);
  const device = await connectDevice(operator, {
    network: () => network.transport,
  });
  onTestFinished(device.disconnect);

  let app = await device.launch();
  await Promise.all([
    ...lanes.map(lane => queue(app, openTicket, { ...lane, title: 'Stopped' })),
    ...bodies.flatMap(body =>
      lanes.map(({ ticketId }) => queueMessage(app, ticketId, body)),
    ),
  ]);
  expect(app.store.getState().outbox.unsent).toHaveLength(1000);

  network.isOnline = true;
  for (const remainingCount of range(950, -1, -50)) {
    await app.sessions.close();
    app = await device.launch();
    await waitForUnsentCount(app, remainingCount);
  }
  await app.sessions.close();

  expect(network.lostRequests).toBeGreaterThan(80);
  expect(network.lostResponses).toBeGreaterThan(80);
  for (const { ticketId, machineId } of lanes) {
    const messages = await threadOf(operator, ticketId);
    expect(messages.map(({ body }) => body)).toEqual(bodies);
    // The machine's registration and the ticket's opening precede the messages.
    const events = await historyOf(machineId);
    expect(events.map(({ seq }) => seq)).toEqual(
      range(1, messagesPerTicket + 3),
    );
  }
}, 600_000);
