import { randomBytes, randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { Refusal } from '@models/common/Refusal';
import { addMachine } from '@models/machines/MachineOperations';
import { openTicket, sendMessage } from '@models/tickets/TicketOperations';
import { handlerFor } from '@server/subjects';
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
const unsentFallsTo = ({ store }, count) =>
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
  await unsentFallsTo(restarted, 0);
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

test('1,000 queued commands survive lost requests, lost answers and restarts: none lost, none doubled, in order', async () => {
  const [TICKETS, MESSAGES] = [20, 49];
  const { admin, operator, modelId, customerId } = await openWorkshop();
  const fates = fc.sample(fc.nat(9), {
    seed: 7,
    numRuns: 5000,
    unbiased: true,
  });
  const lost = { requests: 0, answers: 0 };
  let now = Date.now();
  let app;
  // Straight into the pipeline, at a pace within the rate limit by the server's clock.
  const lossyNetwork =
    () =>
    async (_endpoint, { id, type, payload }) => {
      const fate = fates.pop();
      const lose = what => {
        lost[what] += 1;
        setTimeout(() => app?.sessions.latest.outbox.wake());
        throw new Refusal('unreachable');
      };
      if (fate === 0) {
        lose('requests');
      }
      const result = await operator.run(handlerFor(type).operation, payload, {
        id,
        at: (now += 200),
      });
      return fate === 1 ? lose('answers') : { result, serverTime: Date.now() };
    };
  const device = await connectDevice(operator, { network: lossyNetwork });
  onTestFinished(device.disconnect);
  const lanes = await Promise.all(
    Array.from({ length: TICKETS }, async (_, serial) => ({
      ticketId: randomUUID(),
      ...(await admin.run(addMachine, {
        serial: `L-${serial}`,
        modelId,
        customerId,
      })),
    })),
  );
  const bodies = Array.from(
    { length: MESSAGES },
    (_, number) => `Message ${number}`,
  );

  app = await device.launch();
  await Promise.all(
    lanes.map(lane => queue(app, openTicket, { ...lane, title: 'Stopped' })),
  );
  await Promise.all(
    bodies.flatMap(body =>
      lanes.map(({ ticketId }) => queueMessage(app, ticketId, body)),
    ),
  );
  for (let left = 950; left >= 0; left -= 50) {
    await unsentFallsTo(app, left);
    await app.sessions.close();
    app = await device.launch();
  }
  await app.sessions.close();

  expect(Math.min(lost.requests, lost.answers)).toBeGreaterThan(80);
  for (const { ticketId, machineId } of lanes) {
    expect(
      (await threadOf(operator, ticketId)).map(({ body }) => body),
    ).toEqual(bodies);
    expect((await historyOf(machineId)).map(({ seq }) => seq)).toEqual(
      Array.from({ length: MESSAGES + 2 }, (_, index) => index + 1),
    );
  }
}, 600_000);
