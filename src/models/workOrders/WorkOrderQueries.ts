import type { Scoped } from '@models/accounts/Access';
import type { Member } from '@models/accounts/User';
import { defineQuery, type Query } from '@models/common/Query';
import {
  type DateRange,
  toInstantRange,
  UNBOUNDED_RANGE,
} from '@models/history/DateRange';
import { machines } from '@models/machines/Machine';
import { addDays } from '@models/maintenance/CalendarDate';
import {
  CLOSED_STATUSES,
  OPEN_STATUSES,
  type WorkOrder,
  workOrders,
} from './WorkOrder';

/** Firestore's limit on the combinations of a query's `in` filters. */
export const MAX_IN_VALUES = 30;
/** Home lists work that is due within this many days. */
export const DUE_SOON_DAYS = 14;
export const HOME_ROW_COUNT = 3;
/** The calendar lists this many overdue work orders before the month's. */
export const OVERDUE_PREVIEW_COUNT = 3;

export const workOrdersByDueDate = defineQuery(workOrders, {
  where: ['orgId', 'customerId', 'machineId', 'status', 'assigneeId'],
  orderBy: 'dueAt',
  pageSize: 30,
});

/** Cancelled work orders have no `completedAt`, so they come last. */
export const workOrdersByCompletion = defineQuery(workOrders, {
  where: ['orgId', 'customerId', 'machineId', 'status'],
  orderBy: 'completedAt',
  direction: 'desc',
});

export const workOrdersById = defineQuery(workOrders, {
  where: ['orgId', 'customerId', 'machineId', 'status', 'dueAt', 'ticketId'],
});

/** Open work orders due within `range`, earliest first. Those with no due date are excluded. */
export function buildDueQuery(
  filters: Scoped & { assigneeId?: string; machineId?: string[] },
  range: DateRange,
): Query<WorkOrder> {
  const { from = 0, to } = toInstantRange(range, 'utc');
  return workOrdersByDueDate(
    { ...filters, status: OPEN_STATUSES },
    { from, to },
  );
}

/** Finds at most one open work order that is due on `date`. */
export const buildDueProbe = (
  filters: Scoped,
  date: string,
): Query<WorkOrder> => ({
  ...buildDueQuery(filters, { from: date, to: date }),
  pageSize: 1,
});

export type PlannerList = 'mine' | 'overdue' | 'undated' | 'closed';

export const buildPlannerQueries = (
  { id, orgId }: Member,
  today: string,
): Record<PlannerList, Query<WorkOrder>> => ({
  mine: buildDueQuery({ orgId, assigneeId: id }, UNBOUNDED_RANGE),
  overdue: buildDueQuery({ orgId }, { from: null, to: addDays(today, -1) }),
  undated: workOrdersById({ orgId, status: OPEN_STATUSES, dueAt: null }),
  closed: workOrdersByCompletion({ orgId, status: CLOSED_STATUSES }),
});

export const machinesWithIds = defineQuery(machines, {
  where: ['orgId', 'id'],
  pageSize: MAX_IN_VALUES,
});
