import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/app';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { exportHistory } from '@models/history/HistoryOperations';
import { linkToMedia } from '@models/media/MediaOperations';
import { createServiceReport } from '@models/workOrders/WorkOrderOperations';
import { createApiClient } from '../../support/api';
import {
  CONFIDENTIAL,
  downloadFile,
  type FullWorkshop,
  openFullWorkshop,
} from '../../support/fullWorkshop';
import { isAllowed } from '../../support/isAllowed';
import { extractPdfText } from '../../support/pdfText';
import { exportData } from '../../support/privacy';
import { stack } from '../../support/stack';
import { resolve } from '../../support/tickets';
import { completeTransfer } from '../../support/transfer';
import { refusalOf } from '../../support/workshop';

/** The seller's texts, names, plan, order and part price. */
const SELLER_DATA = new RegExp(
  `${CONFIDENTIAL}|North Plant|North Operator|Premium care|ORD-1|\\b48\\.90\\b`,
  'i',
);

let workshop: FullWorkshop;
let buyer;

beforeAll(async () => {
  workshop = await openFullWorkshop();
  buyer = workshop.other.operator;
  await resolve(workshop.agent, workshop.ticketId);
  await resolve(workshop.agent, workshop.alarmTicketId);
  await completeTransfer(workshop);
});

/** Every document of the database that firestore.rules lets `user` read. */
async function listReadableDocuments(user) {
  const { db } = workshop.server;
  setLogLevel('silent');
  const environment = await initializeTestEnvironment({
    projectId: db.toJSON().projectId,
    firestore: {
      ...stack().firestore,
      rules: readFileSync('firestore.rules', 'utf8'),
    },
  });
  onTestFinished(() => environment.cleanup());
  const client = environment.authenticatedContext(user.id).firestore();
  const snapshots = await Promise.all(
    (await db.listCollections()).map(collection => collection.get()),
  );
  const documents = snapshots.flatMap(({ docs }) => docs);
  const areReadable = await Promise.all(
    documents.map(({ ref }) => isAllowed(client.doc(ref.path).get())),
  );
  return documents
    .filter((_, index) => areReadable[index])
    .map(document => document.data());
}

test("the rules give the buyer the maintenance record and none of the seller's data", async () => {
  const documents = await listReadableDocuments(buyer);

  const {
    workOrderId,
    maintenancePlanId,
    ticketId,
    orderId,
    sessionId,
    alarmId,
  } = workshop;
  expect(documents.map(({ id }) => id)).toEqual(
    expect.arrayContaining([workOrderId, maintenancePlanId]),
  );
  expect(documents.map(({ kind }) => kind)).toContain('workOrder.completed');
  expect(documents.map(({ id }) => id)).not.toContain(alarmId);
  const sellerIds = new RegExp([ticketId, orderId, sessionId].join('|'));
  expect(
    documents
      .map(document => JSON.stringify(document))
      .filter(text => SELLER_DATA.test(text) || sellerIds.test(text)),
  ).toEqual([]);
});

test.each([
  ['json', String],
  ['pdf', extractPdfText],
])(
  "the buyer's %s history verifies, with the repair and none of the seller's data",
  async (fileType, extractText) => {
    const { file, verification } = await buyer.run(exportHistory, {
      machineId: workshop.machineId,
      fileType,
      includeInternal: true,
    });

    const text = await extractText(await downloadFile(workshop, buyer, file));
    expect(verification).toMatchObject({ valid: true });
    expect(text).toContain('1 × HF-2040 Return filter');
    expect(text).not.toMatch(SELLER_DATA);
  },
);

test("the buyer's service report lists the part without its price", async () => {
  const { machineId, workOrderId } = workshop;

  const file = await buyer.run(createServiceReport, {
    machineId,
    workOrderId,
    language: 'en',
  });

  const text = await extractPdfText(await downloadFile(workshop, buyer, file));
  expect(text).toContain('1 × HF-2040 Return filter');
  expect(text).not.toMatch(SELLER_DATA);
});

test.each([
  ['photoKey', null],
  ['attachmentKey', 'notFound'],
  ['recordingKey', 'notFound'],
])(
  "the buyer's link to the %s gets the refusal %s",
  async (keyName, expected) => {
    expect(
      await refusalOf(buyer.run(linkToMedia, { key: workshop[keyName] })),
    ).toBe(expected);
  },
);

test("the buyer's API key reaches none of the seller's records", async () => {
  const { ticketId, orderId } = workshop;

  const api = await createApiClient(workshop, { customerId: buyer.customerId });

  for (const path of ['/tickets', '/orders', '/alarms?serial=SN-001']) {
    expect((await api.get(path)).body.items).toEqual([]);
  }
  for (const path of [`/tickets/${ticketId}/messages`, `/orders/${orderId}`]) {
    expect((await api.get(path)).status).toBe(404);
  }
});

test("the buyer's data export holds none of the seller's data", async () => {
  expect((await exportData(workshop, buyer, 'user')).text).not.toMatch(
    SELLER_DATA,
  );
});

test('the seller keeps their order and loses the maintenance record', async () => {
  const { operator: seller, customerId, orderId, photoKey } = workshop;

  const api = await createApiClient(workshop, { customerId });

  expect((await api.get(`/orders/${orderId}`)).status).toBe(200);
  expect(await refusalOf(seller.run(linkToMedia, { key: photoKey }))).toBe(
    'notFound',
  );
});
