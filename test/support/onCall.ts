import { randomInt } from 'node:crypto';
import { DateTime } from 'luxon';
import { addShifts } from '@models/onCall/OnCallOperations';
import type { Actor } from '../../dev/sample/actors';
import type { ReceivedSms } from '../../dev/stack/smsGateway';
import { stack } from './stack';

/** From a block that the German regulator reserves for fiction. */
export const HOTLINE = '+493023125000';

/** Random, because quotas per number are shared by all tests on a stack. No test SMS leaves loopback. */
export const generateMobileNumber = () => `+49176${randomInt(2e7, 1e8)}`;

/** A single shift in UTC, truncated to whole minutes. */
export function buildSchedule(agentId: string, start: number, end: number) {
  const formatUtc = (instant: number, format: string) =>
    DateTime.fromMillis(instant, { zone: 'utc' }).toFormat(format);
  return {
    agentId,
    phone: HOTLINE,
    timeZone: 'UTC',
    startDate: formatUtc(start, 'yyyy-MM-dd'),
    startTime: formatUtc(start, 'HH:mm'),
    endDate: formatUtc(end, 'yyyy-MM-dd'),
    endTime: formatUtc(end, 'HH:mm'),
  };
}

/** Returns the shift's id. */
export async function addOwnShift(agent: Actor, start: number, end: number) {
  const schedule = buildSchedule(agent.id, start, end);
  return (await agent.run(addShifts, { schedule })).shiftIds[0];
}

/** What the stack's gateway has received for `phone`, oldest first. */
export async function listSmsTo(phone: string) {
  const response = await fetch(stack().smsInboxUrl);
  const messages = (await response.json()) as ReceivedSms[];
  return messages.filter(({ to }) => to === phone);
}

export const extractCode = (text: string) => text.match(/\d{6}/)?.[0] ?? '';
