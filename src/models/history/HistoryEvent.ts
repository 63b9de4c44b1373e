import type { Audience } from '@models/accounts/Access';
import { defineCollection } from '@models/common/Collection';
import type { Scalar } from '@models/common/Query';

export const CHANNELS = ['app', 'phone', 'email', 'iot', 'erp'] as const;
export type Channel = (typeof CHANNELS)[number];

/** The id of a user, contact or API key, or the name of the system rule that acted. */
export interface Actor {
  type: 'user' | 'contact' | 'apiKey' | 'system';
  id: string;
}

export const EVENT_TOPICS = [
  'machine',
  'ticket',
  'message',
  'sla',
  'manual',
  'mapRun',
  'alarm',
  'workOrder',
  'maintenance',
  'order',
] as const;
/** `triage`, `planner` and `privacy` occur only in alerts. */
export type EventTopic =
  | (typeof EVENT_TOPICS)[number]
  | 'triage'
  | 'planner'
  | 'privacy';
export type EventKind = `${EventTopic}.${string}`;

export const topicOf = (kind: EventKind): EventTopic =>
  kind.split('.')[0] as EventTopic;

export type Changes = Record<string, { from: Scalar; to: Scalar }>;

/** Free text or a file's fingerprint. Only `digest` is hashed, so the rest can be erased. */
export interface SealedText {
  digest: string;
  value: string | null;
  salt: string | null;
}

/** The part of an event that its digest covers. */
export interface EventContent {
  machineId: string;
  seq: number;
  at: number;
  kind: EventKind;
  refId: string;
  actor: Actor;
  channel: Channel | 'system';
  /** `changes` and `facts` hold ids, states and numbers. They can never be erased. */
  changes: Changes;
  facts: Record<string, Scalar>;
  texts: Record<string, SealedText>;
  /** Digests of the earlier texts whose erasure this event records. */
  erases: string[];
}

/** An event's place in the chain, which shows nothing of its content. */
export interface ChainLink {
  seq: number;
  digest: string;
  hash: string;
}

export interface HistoryEvent extends EventContent, ChainLink {
  id: string;
  salt: string;
  topic: EventTopic;
  orgId: string;
  customerId: string | null;
  audience: Audience;
}

/** The end of a machine's log; its id is the machine's. */
export interface HistoryHead {
  id: string;
  seq: number;
  hash: string;
  /** When the last event happened. No later event is dated before it. */
  at: number;
}

export const historyEvents = defineCollection<HistoryEvent>('historyEvents', {
  unindexed: ['changes', 'facts', 'texts', 'erases', 'salt', 'digest', 'hash'],
});
export const historyHeads = defineCollection<HistoryHead>('historyHeads');

/** Padded, so that events of the same instant sort in the order they happened. */
export const eventId = (machineId: string, seq: number): string =>
  `${machineId}_${String(seq).padStart(9, '0')}`;

/** The listed fields that differ, with their old and new values. */
export function changesBetween<Field extends string>(
  before: Record<NoInfer<Field>, Scalar> | null,
  after: Record<NoInfer<Field>, Scalar>,
  fields: readonly Field[],
): Changes {
  return Object.fromEntries(
    fields
      .map(
        field =>
          [field, { from: before?.[field] ?? null, to: after[field] }] as const,
      )
      .filter(([, { from, to }]) => from !== to),
  );
}
