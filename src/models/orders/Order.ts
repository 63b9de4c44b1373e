import { sumBy } from 'es-toolkit';
import { type Audience, isStaff } from '@models/accounts/Access';
import type { Member } from '@models/accounts/User';
import { defineCollection } from '@models/common/Collection';
import { type Money, multiplyMoney, sumByCurrency } from '@models/common/Money';
import { defineQuery } from '@models/common/Query';
import { getUnitPrice, type Priced } from '@models/parts/Part';

/** A draft is a `Cart` on the device, so the server stores no such status. */
export const ORDER_STATUSES = [
  'submitted',
  'confirmed',
  'shipped',
  'cancelled',
] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

export const OPEN_STATUSES: readonly OrderStatus[] = ['submitted', 'confirmed'];

export const TARGET_STATUSES = ['confirmed', 'shipped', 'cancelled'] as const;
export type TargetStatus = (typeof TARGET_STATUSES)[number];

export const ORDER_LIMITS = {
  quantity: 999,
  lineCount: 100,
  deliverySiteLength: 500,
  referenceLength: 80,
} as const;

/** A quantity of a part, with the number, name and unit price that it had at the time. */
export interface PartLine extends Priced {
  partId: string;
  number: string;
  name: string;
  quantity: number;
}

/** What is neither reserved nor backordered has been shipped, used in the work order, or cancelled. */
export interface OrderLine extends PartLine {
  reserved: number;
  backordered: number;
}

/** The records that an order started from. */
export interface OrderSource {
  ticketId: string | null;
  workOrderId: string | null;
  mapRunId: string | null;
}

export interface Order extends OrderSource {
  /** Sorts by `number` within an organisation. */
  id: string;
  orgId: string;
  /** Never changes, so an order stays with the seller of a machine. */
  customerId: string | null;
  /** `staff` if the customer could not use the parts module on the machine when staff ordered. */
  audience: Audience;
  /** Counts from 1 in each organisation. */
  number: number;
  machineId: string;
  serial: string;
  status: OrderStatus;
  lines: OrderLine[];
  /** The `partId` of each line with that count above 0, for queries. */
  reservedPartIds: string[];
  backorderedPartIds: string[];
  deliverySite: string;
  /** The customer's own reference, such as a purchase order number. */
  reference: string;
  erpRef: string | null;
  orderedBy: string;
  createdAt: number;
}

export const orders = defineCollection<Order>('orders', {
  unindexed: ['lines', 'deliverySite', 'reference'],
});

export const ordersNewestFirst = defineQuery(orders, {
  where: ['orgId', 'customerId', 'audience', 'machineId', 'status'],
  orderBy: 'createdAt',
  direction: 'desc',
});

export const ordersBySource = defineQuery(orders, {
  where: ['orgId', 'customerId', 'audience', 'ticketId', 'workOrderId'],
  pageSize: 50,
});

export const formatOrderNumber = (number: number): string => `ORD-${number}`;

export const countBackordered = ({ lines }: Pick<Order, 'lines'>): number =>
  sumBy(lines, line => line.backordered);

export function getLineTotal(line: PartLine): Money | null {
  const unitPrice = getUnitPrice(line);
  return unitPrice && multiplyMoney(unitPrice, line.quantity);
}

/** One total per currency, without the lines that have no price. */
export const getTotals = (lines: readonly PartLine[]): Money[] =>
  sumByCurrency(lines.flatMap(line => getLineTotal(line) ?? []));

const NEXT_STATUSES: Record<OrderStatus, readonly TargetStatus[]> = {
  submitted: ['confirmed', 'shipped', 'cancelled'],
  confirmed: ['shipped', 'cancelled'],
  shipped: [],
  cancelled: [],
};

/** A customer may only cancel, and only until the order is confirmed. */
export function listNextStatuses(
  member: Pick<Member, 'role'>,
  { status }: Pick<Order, 'status'>,
): readonly TargetStatus[] {
  if (isStaff(member)) {
    return NEXT_STATUSES[status];
  }
  return status === 'submitted' ? ['cancelled'] : [];
}
