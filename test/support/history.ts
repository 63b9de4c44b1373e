import { chunk } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { MINUTE } from '@models/common/Time';
import type { HistoryEvent } from '@models/history/HistoryEvent';
import {
  discloseEvent,
  EXPORT_FORMAT,
  EXPORT_VERSION,
  type HistoryExport,
} from '@models/history/HistoryExport';
import { type EventDraft, newLog, openLog } from '@server/history/machineLog';
import { atomically } from '@server/pipeline/atomically';
import type { Context } from '@server/pipeline/context';
import { UnitOfWork } from '@server/pipeline/unitOfWork';
import type { Workshop } from './workshop';

export const LOG_START = Date.UTC(2026, 2, 2, 9);

const createContext = (
  work: UnitOfWork,
  caller: { id: string; orgId: string },
  now: number,
) => ({ work, caller, now, actorType: 'user', channel: 'app' } as Context);

export const createMachineDraft = (serial = 'SN-001'): EventDraft => ({
  kind: 'machine.edited',
  refId: 'machine-1',
  customerId: null,
  changes: { serial: { from: null, to: serial } },
  facts: { serial },
});

export const createMessageDraft = (body: string): EventDraft => ({
  kind: 'message.sent',
  refId: 'ticket-1',
  customerId: null,
  facts: { number: 1, side: 'staff' },
  texts: { body },
});

export const createMessageDrafts = (count: number) =>
  Array.from({ length: count }, (_, index) =>
    createMessageDraft(
      `Reading ${index}: the pressure at the main valve is 180 bar after warm-up.`,
    ),
  );

/** A machine's log in memory, hashed by the server's own `append`. It starts with one machine event. */
export function createMemoryLog(drafts: EventDraft[] = []) {
  // Appending only buffers writes, so the unit of work needs no database.
  const work = new UnitOfWork({} as Firestore);
  const caller = { id: 'agent-1', orgId: 'org-1' };
  const events: HistoryEvent[] = [];

  function append(draft: EventDraft) {
    const now = LOG_START + events.length * MINUTE;
    events.push(
      newLog(createContext(work, caller, now), 'machine-1').append(draft),
    );
  }

  const toExport = (): HistoryExport => ({
    format: EXPORT_FORMAT,
    version: EXPORT_VERSION,
    machineId: 'machine-1',
    serial: 'SN-001',
    head: { seq: events.length, hash: events[events.length - 1].hash },
    unverified: {
      exportedAt: LOG_START,
      organization: 'Example Machines',
      model: 'Press P200',
      customer: 'North Plant',
      names: { [caller.id]: 'Field Technician' },
    },
    events: structuredClone(events.map(discloseEvent)),
  });

  [createMachineDraft(), ...drafts].forEach(append);
  return { events, append, toExport };
}

export const createExport = (eventCount: number) =>
  createMemoryLog(createMessageDrafts(eventCount - 1)).toExport();

/** Appends to the stored log of the workshop's machine, much faster than commands would. */
export async function appendEvents(
  { server, agent, machineId, customerId }: Workshop,
  drafts: EventDraft[],
) {
  for (const batch of chunk(drafts, 400)) {
    await atomically(server.db, async work => {
      const log = await openLog(
        createContext(work, agent, Date.now()),
        machineId,
      );
      batch.forEach(draft => log.append({ ...draft, customerId }));
    });
  }
}
