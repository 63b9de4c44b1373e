import { DateTime } from 'luxon';
import { expect } from 'vitest';
import { MINUTE } from '@models/common/Time';
import {
  contentDigest,
  emptyHead,
  linkHash,
  textDigest,
} from '@models/history/HistoryChain';
import { addMachine } from '@models/machines/MachineOperations';
import { slaBadge } from '@models/sla/SlaBadge';
import type { Actor } from '../../../dev/sample/actors';
import { alertsOf, eventsOf, ticketOf } from '../../support/tickets';
import { historyOf, type Workshop } from '../../support/workshop';

/** A Monday at 09:00 UTC, far enough ahead that no real sweep reaches these tickets. */
const START = DateTime.utc().startOf('week').plus({ weeks: 2, hours: 9 });

export const DAY = 1440;
export const at = (minute: number) => START.toMillis() + minute * MINUTE;

export const badgeAt = async (ticketId: string, minute: number) =>
  slaBadge((await ticketOf(ticketId)).clocks, at(minute)).state;

/** The ticket's events by kind, and a change of status by the new status. */
export const storyOf = async (ticketId: string) =>
  (await eventsOf(ticketId)).map(
    ({ kind, changes }) => changes.status?.to ?? kind,
  );

export const toldOf = async (actor: Actor, ticketId: string) =>
  (await alertsOf(actor))
    .filter(({ refId }) => refId === ticketId)
    .map(({ kind, changes }) => changes.status?.to ?? kind);

export const anotherMachine = async (
  { admin, modelId, customerId }: Workshop,
  serial: string,
) => (await admin.run(addMachine, { serial, modelId, customerId })).machineId;

/** Gapless, every hash right, and each erased text accounted for in the same log. */
export async function expectSoundHistory(machineId: string) {
  const events = await historyOf(machineId);
  const erased = events.flatMap(({ erases }) => erases);
  let { hash } = emptyHead(machineId);
  events.forEach((event, index) => {
    hash = linkHash(hash, index + 1, contentDigest(event.salt, event));
    expect(event).toMatchObject({ seq: index + 1, hash });
    for (const { salt, value, digest } of Object.values(event.texts)) {
      expect(salt ? [textDigest(salt, value ?? '')] : erased).toContain(digest);
    }
  });
  return events;
}
