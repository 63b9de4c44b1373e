import { DAY } from '@models/common/Time';
import { addDays, toTimestamp, toUtcDate } from './CalendarDate';
import {
  estimateTotalHours,
  getHoursPerDay,
  type HourMeter,
  interpolateSamples,
} from './HourMeter';

export const MAX_INTERVAL_DAYS = 3650;

/** At least one is set. */
export interface Intervals {
  intervalDays: number | null;
  intervalHours: number | null;
}

/** Where the current intervals count from: the last service, a cancelled one, or the plan's creation. */
export interface IntervalStart {
  startDate: string;
  /** In the hour meter's `totalHours`. Null until a reading covers `startDate`. */
  startHours: number | null;
}

export interface HoursForecast {
  /** `noRate`: the readings span less than a day. `idle`: the rate is zero, or too low to give a date. */
  state: 'reached' | 'estimated' | 'idle' | 'noRate' | 'noReadings';
  date: string | null;
  /** The reading of the fitted meter at which the work is due. */
  dueReading: number | null;
  hoursPerDay: number | null;
  latestReadingAt: number | null;
}

export interface NextDue {
  /** The earlier of `daysDate` and `hours.date`. */
  date: string | null;
  /** Which interval gives `date`. */
  limit: 'days' | 'hours' | null;
  daysDate: string | null;
  hours: HoursForecast | null;
}

export interface Schedule extends Intervals, IntervalStart {
  nextDue: NextDue;
}

/** For an interval that starts on `startDate`, as recorded at the instant `recordedAt`. */
export function createIntervalStart(
  startDate: string,
  recordedAt: number,
  meter: HourMeter,
): IntervalStart {
  // The date has ended in every time zone 24 hours after its noon in UTC.
  const startedAt = Math.min(recordedAt, toTimestamp(startDate) + DAY);
  return { startDate, startHours: estimateTotalHours(meter, startedAt) };
}

/** A start above the latest reading came from a reading that has since been corrected. */
function resolveStartHours(
  { startDate, startHours }: IntervalStart,
  meter: HourMeter,
): number | null {
  const latestHours = meter.samples.at(-1)?.totalHours ?? Infinity;
  return startHours !== null && startHours <= latestHours
    ? startHours
    : estimateTotalHours(meter, toTimestamp(startDate)) ?? startHours;
}

function forecastHours(
  { startDate, startHours }: IntervalStart,
  intervalHours: number,
  meter: HourMeter,
): HoursForecast {
  const latest = meter.samples.at(-1);
  const dueHours = startHours === null ? null : startHours + intervalHours;
  const hoursPerDay = getHoursPerDay(meter);
  const startedAt = toTimestamp(startDate);
  const createForecast = (
    state: HoursForecast['state'],
    dueAt: number | null = null,
  ): HoursForecast => ({
    state,
    date: dueAt === null ? null : toUtcDate(Math.max(dueAt, startedAt)),
    dueReading: dueHours === null ? null : Math.max(dueHours - meter.offset, 0),
    hoursPerDay,
    latestReadingAt: latest?.at ?? null,
  });

  if (!latest) {
    return createForecast('noReadings');
  }
  if (dueHours !== null && latest.totalHours >= dueHours) {
    return createForecast(
      'reached',
      interpolateSamples(meter.samples, 'totalHours', 'at', dueHours),
    );
  }
  if (hoursPerDay === null) {
    return createForecast('noRate');
  }
  const hasReadingSinceStart =
    startHours !== null && latest.totalHours >= startHours;
  const [countedAt, countedHours] = hasReadingSinceStart
    ? [latest.at, latest.totalHours - startHours]
    : [startedAt, 0];
  const remainingDays = (intervalHours - countedHours) / hoursPerDay;
  return remainingDays > MAX_INTERVAL_DAYS
    ? createForecast('idle')
    : createForecast('estimated', countedAt + remainingDays * DAY);
}

export function computeSchedule(
  plan: Intervals & IntervalStart,
  meter: HourMeter,
): Schedule {
  const { intervalDays, intervalHours, startDate } = plan;
  const start = { startDate, startHours: resolveStartHours(plan, meter) };
  const daysDate = intervalDays ? addDays(startDate, intervalDays) : null;
  const hours = intervalHours
    ? forecastHours(start, intervalHours, meter)
    : null;
  const nextDue = selectEarlierLimit(daysDate, hours);
  return { intervalDays, intervalHours, ...start, nextDue };
}

function selectEarlierLimit(
  daysDate: string | null,
  hours: HoursForecast | null,
): NextDue {
  return hours?.date && (!daysDate || hours.date < daysDate)
    ? { date: hours.date, limit: 'hours', daysDate, hours }
    : { date: daysDate, limit: daysDate ? 'days' : null, daysDate, hours };
}

/**
 * Recomputes `previous` with `changes`. Hours that were already reached keep their date,
 * which would otherwise move forward as old samples are dropped.
 */
export function updateSchedule(
  previous: Schedule,
  changes: Partial<Intervals & IntervalStart>,
  meter: HourMeter,
): Schedule {
  const schedule = computeSchedule({ ...previous, ...changes }, meter);
  const { daysDate, hours } = schedule.nextDue;
  const previousHours = previous.nextDue.hours;
  const isSameLimit =
    schedule.startDate === previous.startDate &&
    schedule.startHours === previous.startHours &&
    schedule.intervalHours === previous.intervalHours;
  if (
    isSameLimit &&
    hours?.state === 'reached' &&
    previousHours?.state === 'reached'
  ) {
    const reached = { ...hours, date: previousHours.date };
    return { ...schedule, nextDue: selectEarlierLimit(daysDate, reached) };
  }
  return schedule;
}
