import { range } from 'es-toolkit';
import type { Member } from '@models/accounts/User';
import { defineCollection } from '@models/common/Collection';
import { defineQuery, type Query } from '@models/common/Query';
import { DAY } from '@models/common/Time';

/** A half-open interval of epoch milliseconds: `end` is excluded. */
export interface Period {
  start: number;
  end: number;
}

export interface OnCallShift extends Period {
  id: string;
  orgId: string;
  agentId: string;
  /** E.164. Customers dial it; alerts are never sent to it. */
  phone: string;
  /** The IANA zone in which the times were entered. */
  timeZone: string;
  /** Shared by the shifts that one repeating entry created. Null for a single shift. */
  seriesId: string | null;
  /** See `listLookupDays`. */
  lookupDays: number[];
}

export const SHIFT_LIMITS = { durationDays: 31, seriesLength: 92 } as const;

/** The on-call status covers this much of the future, so a cached copy stays correct offline. */
export const STATUS_LOOKAHEAD_MS = DAY;

export const onCallShifts = defineCollection<OnCallShift>('onCallShifts');

export const shiftsByEnd = defineQuery(onCallShifts, {
  where: ['orgId', 'agentId'],
  orderBy: 'end',
  pageSize: 200,
});

export const shiftsInSeries = defineQuery(onCallShifts, {
  where: ['orgId', 'seriesId'],
  pageSize: SHIFT_LIMITS.seriesLength,
});

export const shiftsByLookupDay = defineQuery(onCallShifts, {
  where: ['orgId'],
  contains: 'lookupDays',
  pageSize: 500,
});

/** Agents manage their own shifts; admins manage everyone's. */
export const mayManageShifts = (member: Member, agentId: string): boolean =>
  member.role === 'admin' || member.id === agentId;

const getUtcDayIndex = (instant: number): number => Math.floor(instant / DAY);

/** The UTC days on which the shift is active or within the lookahead. They replace a two-field range query. */
export const listLookupDays = ({ start, end }: Period): number[] =>
  range(getUtcDayIndex(start - STATUS_LOOKAHEAD_MS), getUtcDayIndex(end) + 1);

/** Matches a superset of the shifts that are active at `now` or within the lookahead. */
export const buildStatusQuery = (
  orgId: string,
  now: number,
): Query<OnCallShift> =>
  shiftsByLookupDay({ orgId }, { containing: getUtcDayIndex(now) });

/** Matches a superset of the shifts that intersect the period. */
export const buildRotaQuery = (
  orgId: string,
  { start, end }: Period,
): Query<OnCallShift> =>
  shiftsByEnd(
    { orgId },
    // The extra day allows for a daylight-saving change within a shift.
    { from: start, to: end + (SHIFT_LIMITS.durationDays + 1) * DAY },
  );
