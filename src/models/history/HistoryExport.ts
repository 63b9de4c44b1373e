import { z } from 'zod';
import type { ChainLink, EventContent, HistoryEvent } from './HistoryEvent';

// docs/history.md specifies this format. An incompatible change needs a new version.
export const EXPORT_FORMAT = 'serialwright-history';
export const EXPORT_VERSION = 1;

/** The verifier supplies `machineId` and `seq` from the event's position. */
export interface DisclosedContent
  extends Omit<EventContent, 'machineId' | 'seq'> {
  salt: string;
}

export interface ExportedEvent extends ChainLink {
  /** Null if the event is withheld from the reader. */
  content: DisclosedContent | null;
}

export type Checkpoint = Pick<ChainLink, 'seq' | 'hash'>;

/** What the exporter claims about the log. Verification compares it with the events. */
export interface LogSummary {
  serial: string;
  head: Checkpoint;
}

/** Current display values. No hash covers them. */
export interface ExportLabels {
  exportedAt: number;
  organization: string;
  model: string;
  customer: string | null;
  /** Display names of people and customers, by id. */
  names: Record<string, string>;
}

export interface HistoryExport extends LogSummary {
  format: typeof EXPORT_FORMAT;
  version: typeof EXPORT_VERSION;
  machineId: string;
  unverified: ExportLabels;
  events: ExportedEvent[];
}

const scalarSchema = z.union([z.string(), z.number(), z.null(), z.boolean()]);

/**
 * Strict, because no hash would cover an unknown field. Kinds, channels and actor types are
 * open sets, so that exports of later releases still verify.
 */
const exportedEventSchema = z.strictObject({
  seq: z.int(),
  digest: z.string(),
  hash: z.string(),
  content: z
    .strictObject({
      salt: z.string(),
      at: z.number(),
      kind: z.string(),
      refId: z.string(),
      actor: z.strictObject({ type: z.string(), id: z.string() }),
      channel: z.string(),
      changes: z.record(
        z.string(),
        z.strictObject({ from: scalarSchema, to: scalarSchema }),
      ),
      facts: z.record(z.string(), scalarSchema),
      texts: z.record(
        z.string(),
        z.strictObject({
          digest: z.string(),
          value: z.string().nullable(),
          salt: z.string().nullable(),
        }),
      ),
      erases: z.array(z.string()),
    })
    .nullable(),
});

export function isExportedEvent(value: unknown): value is ExportedEvent {
  if (!exportedEventSchema.safeParse(value).success) {
    return false;
  }
  // Zod skips a record's `__proto__` key, so that entry has not been validated.
  const texts = (value as ExportedEvent).content?.texts ?? {};
  return !Object.keys(texts).includes('__proto__');
}

/** Leaves the events unparsed, so that verification can name a malformed one. */
export const exportEnvelopeSchema = z.strictObject({
  format: z.literal(EXPORT_FORMAT),
  version: z.literal(EXPORT_VERSION),
  machineId: z.string(),
  serial: z.string(),
  head: z.strictObject({ seq: z.int().nonnegative(), hash: z.string() }),
  unverified: z.unknown().optional(),
  events: z.array(z.unknown()),
});

/** A hash as a user pastes it: in any case, and possibly wrapped over several lines. */
export const enteredHashSchema = z
  .string()
  .overwrite(text => text.replace(/\s/g, '').toLowerCase())
  .regex(/^[0-9a-f]{64}$/, 'hash');

export const hashFormSchema = z.object({ hash: enteredHashSchema });

export function discloseEvent(event: HistoryEvent): ExportedEvent {
  const { seq, digest, hash, salt, at, kind, refId, actor, channel } = event;
  const { changes, facts, texts, erases } = event;
  return {
    seq,
    content: {
      at,
      kind,
      refId,
      actor,
      channel,
      changes,
      facts,
      texts,
      erases,
      salt,
    },
    digest,
    hash,
  };
}

export const withholdEvent = ({
  seq,
  digest,
  hash,
}: ChainLink): ExportedEvent => ({
  seq,
  content: null,
  digest,
  hash,
});

/** Writes one event per line, so that line-based tools can search and compare exports. */
export function serializeExport({ events, ...header }: HistoryExport): string {
  const headerLines = Object.entries(header).map(
    ([name, value]) => `"${name}":${JSON.stringify(value)},`,
  );
  const eventLines = events.map(event => JSON.stringify(event)).join(',\n');
  return ['{', ...headerLines, '"events":[', eventLines, ']}\n'].join('\n');
}
