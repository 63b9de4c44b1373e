import { doc, getDoc } from 'firebase/firestore';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { DAY, MINUTE } from '@models/common/Time';
import { linkToMedia } from '@models/media/MediaOperations';
import { assignPlan } from '@models/plans/PlanOperations';
import { getReport } from '@models/reports/ReportOperations';
import {
  createAlarmTicket,
  getSensorChart,
} from '@models/telemetry/TelemetryOperations';
import { searchTickets } from '@models/tickets/TicketOperations';
import { createApiClient } from '../../support/api';
import { connectDevice } from '../../support/headlessApp';
import { isAllowed } from '../../support/isAllowed';
import {
  createPack,
  listAlarms,
  listWorkOrders,
  openMonitoredWorkshop,
  sendPack,
} from '../../support/telemetry';
import { raise, reply, resolve, upload } from '../../support/tickets';
import { completeTransfer } from '../../support/transfer';
import { historyOf, refusalOf } from '../../support/workshop';
import { exportJson, verifyAs } from '../history/support';
import { addPlan } from '../plans/support';
import { edit } from './support';

const SELLER_SECRETS = /Secret|North Plant|North Operator|Premium/;
const SELLER_VALUE = 41;
const LATE_SELLER_VALUE = 42;
const BUYER_VALUE = 43;

/** The seller has a plan, a site, a conversation and an active alarm. The buyer then gets an alarm and a ticket. */
async function createResoldMachine() {
  const workshop = await openMonitoredWorkshop();
  const { admin, agent, operator: seller, machineId, api, other } = workshop;
  const sendValue = (value: number, at: number) =>
    sendPack(api, createPack([{ at, value }]));
  await admin.run(assignPlan, { machineId, planId: await addPlan(admin) });
  await edit(admin, machineId, { site: 'Secret hall' });
  const fileKey = await upload(seller, 'Secret.txt');
  const ticketId = await raise(seller, machineId, {
    title: 'Secret fault',
    attachmentKeys: [fileKey],
  });
  await reply(agent, ticketId, 'Secret price: 900 EUR');
  await resolve(agent, ticketId);
  await sendValue(SELLER_VALUE, Date.now() - 2 * MINUTE);

  await completeTransfer(workshop);
  const resaleSeq = (await historyOf(machineId)).length;
  await sendValue(LATE_SELLER_VALUE, Date.now() - MINUTE);
  await sendValue(BUYER_VALUE, Date.now());
  await raise(other.operator, machineId, { title: 'Guard rattles' });
  return {
    ...workshop,
    seller,
    buyer: other.operator,
    fileKey,
    ticketId,
    resaleSeq,
    sellerDevice: await connectDevice(seller),
    buyerDevice: await connectDevice(other.operator),
    sellerApi: await createApiClient(workshop, {
      customerId: seller.customerId,
    }),
    buyerApi: await createApiClient(workshop, { customerId: other.customerId }),
  };
}

let resale: Awaited<ReturnType<typeof createResoldMachine>>;
beforeAll(async () => {
  resale = await createResoldMachine();
});
afterAll(() =>
  Promise.all([
    resale.sellerDevice.disconnect(),
    resale.buyerDevice.disconnect(),
  ]),
);

/** The machine's documents, in every collection, that firestore.rules lets the device read. */
async function listReadableDocuments({ clients }: typeof resale.buyerDevice) {
  const { server, machineId } = resale;
  const readable = [];
  for (const collection of await server.db.listCollections()) {
    const { docs } = await collection.where('machineId', '==', machineId).get();
    const sameId = await collection.doc(machineId).get();
    for (const snapshot of sameId.exists ? [sameId, ...docs] : docs) {
      if (await isAllowed(getDoc(doc(clients.db, snapshot.ref.path)))) {
        readable.push({ collection: collection.id, ...snapshot.data() });
      }
    }
  }
  return readable;
}

test("the rules give the buyer none of the seller's data", async () => {
  const text = JSON.stringify(await listReadableDocuments(resale.buyerDevice));

  expect(text).toContain('Guard rattles');
  expect(text).not.toMatch(SELLER_SECRETS);
  expect(text).not.toContain(resale.ticketId);
});

test('the rules give the seller their conversation and nothing since the resale', async () => {
  const documents = await listReadableDocuments(resale.sellerDevice);

  expect(new Set(documents.map(({ collection }) => collection))).toEqual(
    new Set(['alerts', 'historyEvents', 'ticketMessages', 'tickets']),
  );
  expect(documents.filter(({ seq }) => seq >= resale.resaleSeq)).toEqual([]);
  expect(JSON.stringify(documents)).not.toContain(resale.buyer.customerId);
});

test("the buyer's history export verifies and holds none of the seller's data", async () => {
  const { buyer, machineId } = resale;
  const { text } = await exportJson(buyer, machineId);

  expect(text).toContain('workOrder.created');
  expect(text).not.toMatch(SELLER_SECRETS);
  expect(await verifyAs(buyer, machineId)).toMatchObject({ valid: true });
});

test('the seller cannot export the history', async () => {
  expect(await refusalOf(exportJson(resale.seller, resale.machineId))).toBe(
    'notFound',
  );
});

test.each([
  ['seller', 'Secret fault'],
  ['buyer', 'Guard rattles'],
] as const)(
  'search and the API give the %s only their own ticket',
  async (party, title) => {
    const { tickets } = await resale[party].run(searchTickets, {
      text: 'SN-001',
    });
    const { body } = await resale[`${party}Api`].get('/tickets');

    expect(tickets).toMatchObject([{ title }]);
    expect(body.items).toMatchObject([{ title }]);
  },
);

test("the buyer's report omits the seller", async () => {
  const formatDay = (at: number) => new Date(at).toISOString().slice(0, 10);
  const report = await resale.buyer.run(getReport, {
    from: formatDay(Date.now() - DAY),
    to: formatDay(Date.now()),
    timeZone: 'UTC',
  });

  expect(report.groups.customerId).toMatchObject([
    { key: resale.buyer.customerId },
  ]);
});

test("the seller's attachment opens for the seller only", async () => {
  const { seller, buyer, fileKey: key } = resale;

  expect(await refusalOf(seller.run(linkToMedia, { key }))).toBeNull();
  expect(await refusalOf(buyer.run(linkToMedia, { key }))).toBe('notFound');
});

test('the API gives readings from before the resale to staff only', async () => {
  const path = '/readings?serial=SN-001&sensor=temperature';

  expect((await resale.api.get(path)).body.items).toHaveLength(3);
  expect((await resale.buyerApi.get(path)).body.items).toMatchObject([
    { value: BUYER_VALUE },
  ]);
  expect((await resale.sellerApi.get(path)).status).toBe(404);
});

test("the buyer's chart starts at the resale", async () => {
  const { segments } = await resale.buyer.run(getSensorChart, {
    machineId: resale.machineId,
    sensor: 'temperature',
    spanMs: DAY,
    endAt: null,
  });

  expect(segments.flat()).toMatchObject([{ value: BUYER_VALUE }]);
});

test("the seller's alarm ends, and a lasting fault raises a new one for the buyer", async () => {
  const { seller, buyer, machineId } = resale;

  expect(await listAlarms(machineId)).toMatchObject([
    {
      customerId: seller.customerId,
      status: 'dismissed',
      lastBreach: { value: SELLER_VALUE },
    },
    {
      customerId: buyer.customerId,
      status: 'active',
      triggerValue: BUYER_VALUE,
    },
  ]);
});

test("the seller's alarm cannot become a ticket of the buyer", async () => {
  const { agent, machineId } = resale;
  const [{ id: alarmId }] = await listAlarms(machineId);

  expect(
    await refusalOf(
      agent.run(createAlarmTicket, { machineId, alarmId, priority: 'high' }),
    ),
  ).toBe('previousCustomer');
});

test("a work order follows the machine without its link to the seller's alarm", async () => {
  expect((await listWorkOrders(resale.machineId))[0]).toMatchObject({
    customerId: resale.buyer.customerId,
    alarmId: null,
  });
});
