import { z } from 'zod';
import { getTimeZone } from '@models/accounts/Organization';
import { alerts, type AlertSource } from '@models/alerts/Alert';
import { idSchema } from '@models/common/Fields';
import { defineCommand } from '@models/common/Operation';
import { defineQuery } from '@models/common/Query';
import { toZonedDate } from '@models/maintenance/CalendarDate';
import {
  getDueDate,
  type WorkOrder,
  workOrders,
} from '@models/workOrders/WorkOrder';
import { getAlertId, idsWithRole, raiseAlert } from '@server/alerts/raiseAlert';
import { createPlannerSender } from '@server/maintenance/planSchedule';
import { type Context, loadOrganization } from '@server/pipeline/context';
import { handle } from '@server/pipeline/handler';
import { perform } from '@server/pipeline/perform';
import type { Server } from '@server/server';
import { forEachDue } from '@server/sweep/forEachDue';
import { getReminderTime } from './reminderTime';

export const workOrdersByReminder = defineQuery(workOrders, {
  where: [],
  orderBy: 'remindAt',
  pageSize: 100,
});

const buildAlertSource = (
  { caller, actorType, now }: Context,
  fields: Pick<AlertSource, 'id' | 'kind' | 'machineId' | 'refId' | 'facts'>,
): AlertSource => ({
  ...fields,
  orgId: caller.orgId,
  customerId: null,
  audience: 'staff',
  actor: { type: actorType, id: caller.id },
  at: now,
  changes: {},
});

/** Skips users who already have the alert for `source.id`. */
async function raiseAlertOnce(
  context: Context,
  source: AlertSource,
  userIds: string[],
): Promise<void> {
  const existing = await Promise.all(
    userIds.map(userId => context.work.get(alerts, getAlertId(userId, source))),
  );
  const newRecipientIds = userIds.filter((_, index) => !existing[index]);
  raiseAlert(context, source, newRecipientIds);
}

/** Admins get one alert a day for all unassigned work, since a model plan can make thousands due at once. */
async function alertDueWork(
  context: Context,
  workOrder: WorkOrder,
  today: string,
): Promise<void> {
  const { id, orgId, machineId, number, assigneeId } = workOrder;
  if (assigneeId) {
    const source = buildAlertSource(context, {
      id: `${id}_due_${today}`,
      kind: 'workOrder.due',
      machineId,
      refId: id,
      facts: { workOrderNumber: number, dueDate: getDueDate(workOrder) },
    });
    return raiseAlertOnce(context, source, [assigneeId]);
  }
  const source = buildAlertSource(context, {
    id: `unassignedDue_${today}`,
    kind: 'planner.unassignedDue',
    machineId: '',
    refId: orgId,
    facts: {},
  });
  return raiseAlertOnce(context, source, await idsWithRole(context, ['admin']));
}

const remindCommand = defineCommand({
  type: 'workOrder.remind',
  roles: ['system'],
  payload: z.object({ workOrderId: idSchema }),
  result: z.null(),
});

const remindHandler = handle(remindCommand, {
  async apply(context, { workOrderId }) {
    const [workOrder, organization] = await Promise.all([
      context.work.get(workOrders, workOrderId),
      loadOrganization(context),
    ]);
    if (
      !workOrder?.dueAt ||
      !workOrder.remindAt ||
      workOrder.remindAt > context.now
    ) {
      return null;
    }
    const zone = getTimeZone(organization);
    const remindAt = getReminderTime(workOrder.dueAt, zone);
    const isDue = remindAt <= context.now;
    context.work.put(workOrders, {
      ...workOrder,
      remindAt: isDue ? null : remindAt,
    });
    if (isDue && organization.enabledModules.includes('maintenance')) {
      await alertDueWork(context, workOrder, toZonedDate(context.now, zone));
    }
    return null;
  },
});

export const sweepDueWork = (server: Server): Promise<void> =>
  forEachDue(server, workOrdersByReminder, ({ id: workOrderId, orgId }) =>
    perform(server, remindHandler, createPlannerSender(orgId), {
      id: null,
      payload: { workOrderId },
    }),
  );
