// Maintenance is due on calendar dates (YYYY-MM-DD), which are the same in every time zone.
import { DateTime } from 'luxon';
import { z } from 'zod';
import { DAY, HOUR } from '@models/common/Time';

const MAX_UTC_OFFSET_MS = 14 * HOUR;

export const calendarDateSchema = z.iso
  .date()
  .refine(date => date >= '1980' && date < '2200');

/** Noon UTC, the instant that represents `date` in a timestamp field. */
export const toTimestamp = (date: string): number =>
  Date.parse(`${date}T12:00:00Z`);

export const toUtcDate = (timestamp: number): string =>
  new Date(timestamp).toISOString().slice(0, 10);

export const toZonedDate = (timestamp: number, zone: string): string =>
  DateTime.fromMillis(timestamp, { zone }).toISODate() as string;

export const addDays = (date: string, dayCount: number): string =>
  toUtcDate(toTimestamp(date) + dayCount * DAY);

/** Whether `date` has not begun in any time zone. */
export const isFutureDate = (date: string, now: number): boolean =>
  date > toUtcDate(now + MAX_UTC_OFFSET_MS);
