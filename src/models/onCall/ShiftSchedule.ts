import { range } from 'es-toolkit';
import { DateTime } from 'luxon';
import { z } from 'zod';
import { idSchema, timeZoneSchema } from '@models/common/Fields';
import { phoneNumberSchema } from '@models/common/PhoneNumber';
import { type Period, SHIFT_LIMITS } from './OnCallShift';

export const RECURRENCES = ['none', 'daily', 'weekdays', 'weekly'] as const;

const FRIDAY = 5;

const timeSchema = z.iso.time({ precision: -1 });

const fieldsSchema = z.object({
  agentId: idSchema,
  phone: phoneNumberSchema,
  timeZone: timeZoneSchema,
  startDate: z.iso.date(),
  startTime: timeSchema,
  endDate: z.iso.date(),
  endTime: timeSchema,
  recurrence: z.enum(RECURRENCES).default('none'),
  /** The last date on which an occurrence may start. */
  repeatUntil: z.iso.date().nullable().default(null),
});

/** Wall-clock times in `timeZone`, so occurrences keep their local time across daylight-saving changes. */
export type ShiftSchedule = z.output<typeof fieldsSchema>;

/** Wall-clock values are held in UTC, where every day has 24 hours. */
const parseWallClock = (date: string, time: string): DateTime =>
  DateTime.fromISO(`${date}T${time}`, { zone: 'utc' });

/** A skipped local time moves forward by the gap. A repeated one resolves to its first occurrence. */
function resolveInstant(wallClock: DateTime, timeZone: string): number {
  const local = wallClock.setZone(timeZone, { keepLocalTime: true });
  return Math.min(...local.getPossibleOffsets().map(each => each.toMillis()));
}

/** Days from `startDate` to each occurrence. The list is cut off shortly past the series limit. */
function listDayOffsets(schedule: ShiftSchedule): number[] {
  const { startDate, recurrence, repeatUntil } = schedule;
  if (recurrence === 'none' || !repeatUntil) {
    return [0];
  }
  const firstDay = parseWallClock(startDate, '00:00');
  const lastOffset = Math.min(
    parseWallClock(repeatUntil, '00:00').diff(firstDay, 'days').days,
    7 * SHIFT_LIMITS.seriesLength,
  );
  return range(0, lastOffset + 1, recurrence === 'weekly' ? 7 : 1).filter(
    days =>
      recurrence !== 'weekdays' || firstDay.plus({ days }).weekday <= FRIDAY,
  );
}

/** Omits an occurrence that a daylight-saving gap reduces to nothing. */
export function expandSchedule(schedule: ShiftSchedule): Period[] {
  const start = parseWallClock(schedule.startDate, schedule.startTime);
  const end = parseWallClock(schedule.endDate, schedule.endTime);
  return listDayOffsets(schedule)
    .map(days => ({
      start: resolveInstant(start.plus({ days }), schedule.timeZone),
      end: resolveInstant(end.plus({ days }), schedule.timeZone),
    }))
    .filter(period => period.end > period.start);
}

function findScheduleIssue(
  schedule: ShiftSchedule,
): { field: keyof ShiftSchedule; message: string } | null {
  const { startDate, recurrence, repeatUntil } = schedule;
  const durationDays = parseWallClock(schedule.endDate, schedule.endTime).diff(
    parseWallClock(startDate, schedule.startTime),
    'days',
  ).days;
  if (durationDays > SHIFT_LIMITS.durationDays) {
    return { field: 'endDate', message: 'shiftTooLong' };
  }
  const occurrenceCount = listDayOffsets(schedule).length;
  if (recurrence !== 'none' && (!repeatUntil || occurrenceCount === 0)) {
    return { field: 'repeatUntil', message: 'repeatUntilAfterStart' };
  }
  if (occurrenceCount > SHIFT_LIMITS.seriesLength) {
    return { field: 'repeatUntil', message: 'seriesTooLong' };
  }
  if (durationDays <= 0 || expandSchedule(schedule).length === 0) {
    return { field: 'endDate', message: 'shiftEndAfterStart' };
  }
  return null;
}

export const shiftScheduleSchema = fieldsSchema.check(({ value, issues }) => {
  const issue = issues.length === 0 && findScheduleIssue(value);
  if (issue) {
    const { field, message } = issue;
    issues.push({ code: 'custom', path: [field], message, input: value });
  }
});
