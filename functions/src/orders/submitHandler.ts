import { isEqual } from 'es-toolkit';
import { maySee, type Scoped } from '@models/accounts/Access';
import {
  type Collection,
  defineCollection,
  type Stored,
} from '@models/common/Collection';
import type { PayloadOf } from '@models/common/Operation';
import { Refusal } from '@models/common/Refusal';
import { IN_SERVICE, type Machine, machines } from '@models/machines/Machine';
import {
  formatOrderNumber,
  type OrderLine,
  orders,
  type OrderSource,
} from '@models/orders/Order';
import { submitOrder } from '@models/orders/OrderOperations';
import { hasSamePrice, parts } from '@models/parts/Part';
import { tickets } from '@models/tickets/Ticket';
import { workOrders } from '@models/workOrders/WorkOrder';
import { idsWithRole, raiseAlert } from '@server/alerts/raiseAlert';
import { loadErpEndpoint } from '@server/erp/queueWebhook';
import { getModuleAudience } from '@server/history/moduleEvents';
import { machineReads, requireModule } from '@server/machines/loadMachine';
import {
  type Context,
  loadInOrganization,
  loadVisible,
} from '@server/pipeline/context';
import { handle, type Read } from '@server/pipeline/handler';
import { uniqueKeyId, uniqueKeys } from '@server/pipeline/uniqueKeys';
import { NO_ALLOCATION, reserveStock, setAllocation } from './allocation';
import { queueOrderWebhook, recordOrder } from './orderRecords';

type Submission = PayloadOf<typeof submitOrder>;
type SourceRecord = Stored & Scoped & { machineId: string };

/** The last order number. Its id is the organisation's. */
export const orderCounters = defineCollection<{ id: string; last: number }>(
  'orderCounters',
);

/** Leaves out the map run, which may still be in the device's outbox. */
function listSources(
  source: OrderSource,
): [Collection<SourceRecord>, string][] {
  const references: [Collection<SourceRecord>, string | null][] = [
    [tickets, source.ticketId],
    [workOrders, source.workOrderId],
  ];
  return references.flatMap(([collection, id]) =>
    id ? [[collection, id]] : [],
  );
}

function requireValidSources(
  { work, caller }: Context,
  source: OrderSource,
  machine: Machine,
): void {
  for (const [collection, id] of listSources(source)) {
    const record = work.current(collection, id);
    const isValid =
      record?.machineId === machine.id &&
      maySee(caller, record) &&
      (!record.customerId || record.customerId === machine.customerId);
    if (!isValid) {
      throw new Refusal('invalidOrderSource');
    }
  }
}

const getContent = ({
  lines,
  deliverySite,
  reference,
}: Pick<Submission, 'lines' | 'deliverySite' | 'reference'>): unknown[] => [
  lines.map(({ partId, quantity }) => [partId, quantity]),
  deliverySite,
  reference,
];

/** The reply to the first submission was lost. Edits made since then must not be dropped silently. */
async function requireSameContent(
  context: Context,
  orderId: string,
  submission: Submission,
): Promise<void> {
  const order = await loadVisible(context, orders, orderId);
  if (!isEqual(getContent(order), getContent(submission))) {
    throw new Refusal('cartAlreadyOrdered', {
      order: formatOrderNumber(order.number),
    });
  }
}

/** The line at the server's price, with its whole quantity on backorder. */
async function createLine(
  context: Context,
  requested: Submission['lines'][number],
): Promise<OrderLine> {
  const { partId, quantity } = requested;
  const part = await loadInOrganization(context, parts, partId);
  const { number, name, price, currency } = part;
  if (!hasSamePrice(part, requested)) {
    throw new Refusal('priceChanged', { number });
  }
  return setAllocation(
    context,
    { partId, number, name, price, currency, quantity, ...NO_ALLOCATION },
    { reserved: 0, backordered: quantity },
  );
}

export const submitHandler = handle(submitOrder, {
  reads: submission => [
    ...machineReads(submission),
    ...listSources(submission),
    ...submission.lines.map(({ partId }): Read => [parts, partId]),
  ],
  getContendedId: ({ lines }) => lines[0]?.partId,
  async apply(context, submission) {
    const { work, caller, now } = context;
    const { orgId } = caller;
    const { cartId, lines: requestedLines, ...fields } = submission;
    const cartKeyId = uniqueKeyId(orgId, orders, cartId);
    const machine = await loadVisible(context, machines, fields.machineId);
    const [cartKey, counter, audience, adminIds] = await Promise.all([
      work.get(uniqueKeys, cartKeyId),
      work.get(orderCounters, orgId),
      getModuleAudience(context, machine, 'parts'),
      idsWithRole(context, ['admin']),
      requireModule(context, machine, 'parts'),
      loadErpEndpoint(context),
    ]);
    if (cartKey) {
      await requireSameContent(context, cartKey.recordId, submission);
      return { orderId: cartKey.recordId };
    }
    if (!IN_SERVICE.includes(machine.state)) {
      throw new Refusal('machineArchived');
    }
    requireValidSources(context, submission, machine);

    const number = (counter?.last ?? 0) + 1;
    const id = `${orgId}-${String(number).padStart(9, '0')}`;
    const lines = await Promise.all(
      requestedLines.map(line => createLine(context, line)),
    );
    work.put(orderCounters, { id: orgId, last: number });
    work.put(uniqueKeys, { id: cartKeyId, orgId, recordId: id });
    const event = recordOrder(context, 'order.submitted', {
      ...fields,
      id,
      orgId,
      customerId: machine.customerId,
      audience,
      number,
      serial: machine.serial,
      status: 'submitted',
      lines: lines.map(line => reserveStock(context, { id, number }, line)),
      erpRef: null,
      orderedBy: caller.id,
      createdAt: now,
    });
    raiseAlert(context, event, adminIds);
    await queueOrderWebhook(context, { id, number }, 'created');
    return { orderId: id };
  },
});
