import { randomUUID } from 'node:crypto';
import { profiles } from '@models/accounts/User';
import { Refusal } from '@models/common/Refusal';
import {
  addShifts,
  deleteShift,
  listTimeZones,
  updateShift,
} from '@models/onCall/OnCallOperations';
import {
  listLookupDays,
  mayManageShifts,
  type OnCallShift,
  onCallShifts,
  shiftsInSeries,
} from '@models/onCall/OnCallShift';
import {
  expandSchedule,
  type ShiftSchedule,
} from '@models/onCall/ShiftSchedule';
import { type Context, loadInOrganization } from '@server/pipeline/context';
import { handle } from '@server/pipeline/handler';
import { listZoneChoices } from '@server/plans/choices';
import { isActiveStaff } from '@server/tickets/ticketAlerts';

function requireShiftAccess({ caller }: Context, agentId: string): void {
  if (!mayManageShifts(caller, agentId)) {
    throw new Refusal('notOwnShift');
  }
}

async function loadEditableShift(
  context: Context,
  shiftId: string,
): Promise<OnCallShift> {
  const shift = await loadInOrganization(context, onCallShifts, shiftId);
  requireShiftAccess(context, shift.agentId);
  return shift;
}

async function buildShifts(
  context: Context,
  schedule: ShiftSchedule,
): Promise<Omit<OnCallShift, 'id' | 'seriesId'>[]> {
  const { orgId } = context.caller;
  const { agentId, phone, timeZone } = schedule;
  requireShiftAccess(context, agentId);
  if (!isActiveStaff(await context.work.get(profiles, agentId), orgId)) {
    throw new Refusal('notAnAgent');
  }
  return expandSchedule(schedule).map(period => ({
    ...period,
    orgId,
    agentId,
    phone,
    timeZone,
    lookupDays: listLookupDays(period),
  }));
}

export const shiftHandlers = [
  handle(listTimeZones, {
    apply: async ({ now }, { language }) => listZoneChoices(language, now),
  }),

  handle(addShifts, {
    reads: ({ schedule }) => [[profiles, schedule.agentId]],
    async apply(context, { schedule }) {
      const seriesId = schedule.recurrence === 'none' ? null : randomUUID();
      const shifts = (await buildShifts(context, schedule))
        .filter(({ end }) => end > context.now)
        .map(fields => ({ ...fields, id: randomUUID(), seriesId }));
      if (shifts.length === 0) {
        throw new Refusal('shiftInPast');
      }
      shifts.forEach(shift => context.work.put(onCallShifts, shift));
      return { shiftIds: shifts.map(({ id }) => id) };
    },
  }),

  handle(updateShift, {
    reads: ({ shiftId, schedule }) => [
      [onCallShifts, shiftId],
      [profiles, schedule.agentId],
    ],
    async apply(context, { shiftId, schedule }) {
      const shift = await loadEditableShift(context, shiftId);
      const [fields] = await buildShifts(context, schedule);
      context.work.put(onCallShifts, { ...shift, ...fields });
      return null;
    },
  }),

  handle(deleteShift, {
    reads: ({ shiftId }) => [[onCallShifts, shiftId]],
    async apply(context, { shiftId, includeFollowing }) {
      const { work } = context;
      const shift = await loadEditableShift(context, shiftId);
      const { orgId, seriesId } = shift;
      const series =
        includeFollowing && seriesId
          ? await work.query(shiftsInSeries({ orgId, seriesId }))
          : [shift];
      series
        .filter(({ agentId }) => agentId === shift.agentId)
        .filter(({ start }) => start >= shift.start)
        .forEach(({ id }) => work.remove(onCallShifts, id));
      return null;
    },
  }),
];
