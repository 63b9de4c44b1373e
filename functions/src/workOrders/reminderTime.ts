import { DateTime } from 'luxon';
import { getTimeZone } from '@models/accounts/Organization';
import { toTimestamp, toUtcDate } from '@models/maintenance/CalendarDate';
import type { WorkOrder } from '@models/workOrders/WorkOrder';
import { type Context, loadOrganization } from '@server/pipeline/context';

/** 06:00 on the due date in `zone`. */
export const getReminderTime = (dueAt: number, zone: string): number =>
  DateTime.fromISO(`${toUtcDate(dueAt)}T06:00`, { zone }).toMillis();

/**
 * The reminder time in the easternmost zone. The sweep then defers it to the organisation's zone,
 * so changing that zone rewrites no work order.
 */
export const getEarliestReminderTime = (dueAt: number | null): number | null =>
  dueAt === null ? null : getReminderTime(dueAt, 'UTC+14');

/** Work that was already reported as due is reported again only if `dueDate` is in the future. */
export async function withDueDate(
  context: Context,
  workOrder: WorkOrder,
  dueDate: string | null,
): Promise<WorkOrder> {
  const zone = getTimeZone(await loadOrganization(context));
  const dueAt = dueDate === null ? null : toTimestamp(dueDate);
  const wasReminded = workOrder.dueAt !== null && workOrder.remindAt === null;
  const isStillDue =
    dueAt !== null && getReminderTime(dueAt, zone) <= context.now;
  return {
    ...workOrder,
    dueAt,
    remindAt: wasReminded && isStillDue ? null : getEarliestReminderTime(dueAt),
  };
}
