import { expect, onTestFinished, test, vi } from 'vitest';
import { resendWebhooks } from '@models/erp/ErpOperations';
import { editCustomer } from '@models/machines/DirectoryOperations';
import { addCustomer } from '@models/machines/MachineOperations';
import { orders } from '@models/orders/Order';
import { restockPart } from '@models/parts/PartOperations';
import { assignTicket, renameTicket } from '@models/tickets/TicketOperations';
import { MAX_ATTEMPTS } from '@server/effects/deliverEffect';
import { connectErp } from '../../support/erp';
import {
  loadRecord,
  openPartsWorkshop,
  placeOrder,
} from '../../support/orders';
import { TRIGGER_TIMEOUT } from '../../support/stack';
import { note, raise, resolve } from '../../support/tickets';
import { historyOf, openWorkshop, stored } from '../../support/workshop';
import { openErpWorkshop } from './support';

const respondWith500 = (_, response) => response.sendStatus(500);

test('the trigger sends an order, and the ERP confirms it through the API', async () => {
  const workshop = await openPartsWorkshop(2);
  const erp = await connectErp(workshop, { confirmsOrders: true });
  onTestFinished(erp.stop);
  const orderId = await placeOrder(workshop, 1);

  await expect
    .poll(() => stored(orders, orderId), TRIGGER_TIMEOUT)
    .toMatchObject({ status: 'confirmed', erpRef: 'SO-1' });
  expect((await historyOf(workshop.machineId)).at(-1)).toMatchObject({
    kind: 'order.confirmed',
    channel: 'erp',
    actor: { type: 'apiKey' },
    changes: { erpRef: { from: null, to: 'SO-1' } },
  });
});

const OUTAGES = {
  connection({ erp }) {
    erp.stop();
    return erp.restart;
  },
  timeout({ erp, server }) {
    server.settings.WEBHOOK_TIMEOUT_MS = 50;
    erp.setFault(() => undefined);
    return () => {
      delete server.settings.WEBHOOK_TIMEOUT_MS;
      erp.setFault(null);
    };
  },
  errorStatus({ erp }) {
    erp.setFault(respondWith500);
    return () => erp.setFault(null);
  },
};

test.each(Object.entries(OUTAGES))(
  'after the failure %s, the order is kept and delivered under the same id',
  async (failure, startOutage) => {
    const workshop = await openErpWorkshop();
    const { erp, deliverDue, listDeliveries } = workshop;
    const endOutage = startOutage(workshop);
    const orderId = await placeOrder(workshop, 1);
    await deliverDue();
    const [pending] = await listDeliveries();
    expect(pending).toMatchObject({
      state: 'pending',
      lastAttempt: { failure },
    });
    expect((await loadRecord(workshop, orders, orderId)).status).toBe(
      'submitted',
    );

    await endOutage();
    await deliverDue();
    await deliverDue();
    expect(erp.listWebhooks()).toMatchObject([
      { id: pending.id, type: 'order.created', data: { id: orderId } },
    ]);
    expect(new Set(erp.attemptIds)).toEqual(new Set([pending.id]));
    expect(await listDeliveries()).toMatchObject([
      { state: 'delivered', attemptCount: 2, nextAttemptAt: null },
    ]);
  },
);

test('a delivery that was given up is resent under the same id', async () => {
  const workshop = await openErpWorkshop();
  const { admin, erp, deliverDue, listDeliveries } = workshop;
  erp.setFault(respondWith500);
  await placeOrder(workshop, 1);
  for (let day = 0; day <= MAX_ATTEMPTS; day++) {
    await deliverDue();
  }
  const [failed] = await listDeliveries();
  expect(failed).toMatchObject({ state: 'failed', attemptCount: MAX_ATTEMPTS });

  erp.setFault(null);
  await admin.run(resendWebhooks, {});
  await deliverDue();
  expect(erp.listWebhooks()).toMatchObject([{ id: failed.id }]);
});

test('resending a pending delivery replaces its retries', async () => {
  const workshop = await openErpWorkshop();
  await placeOrder(workshop, 1);
  const [{ id: deliveryId }] = await workshop.listDeliveries();
  await workshop.admin.run(resendWebhooks, { deliveryId });
  await workshop.deliverDue();
  expect(workshop.erp.attemptIds).toEqual([deliveryId]);
});

test('a filled backorder is announced', async () => {
  const workshop = await openErpWorkshop();
  await placeOrder(workshop, 5);
  await workshop.deliverDue();
  await workshop.agent.run(restockPart, {
    partId: workshop.partId,
    quantity: 3,
  });
  await workshop.deliverDue();
  expect(workshop.erp.listWebhooks()).toMatchObject([
    { type: 'order.created', data: { lines: [{ backordered: 3 }] } },
    { type: 'order.updated', data: { lines: [{ backordered: 0 }] } },
  ]);
});

test("a ticket's opening and status are announced, and its notes are not", async () => {
  const { operator, agent, machineId, erp, deliverDue } =
    await openErpWorkshop();
  const ticketId = await raise(operator, machineId);
  await note(agent, ticketId, 'Out of warranty');
  await deliverDue();
  await resolve(agent, ticketId);
  await deliverDue();
  expect(erp.listWebhooks()).toMatchObject([
    { type: 'ticket.created', data: { id: ticketId, status: 'open' } },
    { type: 'ticket.updated', data: { id: ticketId, status: 'resolved' } },
  ]);
});

test('a late delivery carries no text that has been replaced since', async () => {
  const { operator, agent, machineId, erp, deliverDue } =
    await openErpWorkshop();
  const ticketId = await raise(operator, machineId, {
    title: 'Door code 1234',
  });
  await agent.run(renameTicket, { ticketId, title: 'Door jams' });
  await deliverDue();
  expect(erp.listWebhooks().map(({ data }) => data.title)).toEqual([
    'Door jams',
    'Door jams',
  ]);
});

test('a customer is announced when added, and not when found again', async () => {
  const { admin, erp, deliverDue } = await openErpWorkshop();
  const { id } = await admin.run(addCustomer, { name: 'West Mill' });
  await admin.run(addCustomer, { name: 'west mill' });
  await deliverDue();
  expect(erp.listWebhooks()).toMatchObject([
    { type: 'customer.created', data: { id, name: 'West Mill', erpRef: null } },
  ]);
});

test('the same edit of a customer is announced once', async () => {
  const { agent, customerId, erp, deliverDue } = await openErpWorkshop();
  const data = { id: customerId, name: 'North Works', erpRef: 'D-1' };
  await agent.run(editCustomer, data);
  await agent.run(editCustomer, data);
  await deliverDue();
  expect(erp.listWebhooks()).toMatchObject([
    { type: 'customer.updated', data },
  ]);
});

test('only the chosen topics are sent', async () => {
  const workshop = await openErpWorkshop({ topics: ['order'] });
  await raise(workshop.operator, workshop.machineId);
  await placeOrder(workshop, 1);
  expect(await workshop.listDeliveries()).toMatchObject([{ topic: 'order' }]);
});

test('checking for an endpoint adds no round trip to a ticket command', async () => {
  const { server, admin, agent, operator, machineId } = await openWorkshop();
  const ticketId = await raise(operator, machineId);
  const getAll = vi.spyOn(server.db, 'getAll');
  onTestFinished(() => getAll.mockRestore());
  // A fixed `at` prevents a second read, of the next minute's rate window.
  await admin.run(
    assignTicket,
    { ticketId, machineId, assigneeId: agent.id },
    { at: Date.now() },
  );
  expect(getAll).toHaveBeenCalledOnce();
});
