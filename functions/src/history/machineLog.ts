import { randomBytes } from 'node:crypto';
import { cloneDeepWith, mapValues } from 'es-toolkit';
import {
  contentDigest,
  emptyHead,
  linkHash,
  textDigest,
} from '@models/history/HistoryChain';
import {
  type EventContent,
  eventId,
  type EventTopic,
  type HistoryEvent,
  historyEvents,
  type HistoryHead,
  historyHeads,
  type SealedText,
} from '@models/history/HistoryEvent';
import type { Context } from '@server/pipeline/context';
import { nativeSha256 } from './nativeSha256';

export interface EventDraft
  extends Pick<HistoryEvent, 'kind' | 'refId' | 'customerId'>,
    Partial<Pick<HistoryEvent, 'audience' | 'changes' | 'facts' | 'erases'>> {
  /** Free text, contact details and files go here, never in `changes` or `facts`. */
  texts?: Record<string, string>;
  /** The system rule that acted, where it was not the caller. */
  rule?: string;
}

export interface MachineLog {
  head(): HistoryHead;
  append(draft: EventDraft): HistoryEvent;
}

const newSalt = (): string => randomBytes(16).toString('hex');

function seal(value: string): SealedText {
  const salt = newSalt();
  return { value, salt, digest: textDigest(salt, value, nativeSha256) };
}

/** The same commit must append an event whose `erases` lists `digests`, or the log no longer verifies. */
export function clearSealedTexts(
  { work }: Context,
  event: HistoryEvent,
  digests: string[],
): void {
  const texts = mapValues(event.texts, text =>
    digests.includes(text.digest) ? { ...text, value: null, salt: null } : text,
  );
  work.put(historyEvents, { ...event, texts });
}

/** Firestore stores UTF-8, so it would alter a lone surrogate after it was hashed. */
const replaceLoneSurrogates = (draft: EventDraft): EventDraft =>
  cloneDeepWith(draft, value =>
    typeof value === 'string' ? value.toWellFormed() : undefined,
  );

/** Commands that append to one machine's log take effect one after another. */
export async function openLog(
  context: Context,
  machineId: string,
): Promise<MachineLog> {
  await context.work.get(historyHeads, machineId);
  return newLog(context, machineId);
}

/** For a machine that this command creates, which has no head to read. */
export function newLog(
  { work, caller, actorType, channel, now }: Context,
  machineId: string,
): MachineLog {
  const head = (): HistoryHead =>
    work.current(historyHeads, machineId) ?? emptyHead(machineId);

  function append({
    customerId,
    audience = 'everyone',
    texts = {},
    rule,
    ...draft
  }: EventDraft): HistoryEvent {
    const previous = head();
    const content: EventContent = {
      machineId,
      seq: previous.seq + 1,
      at: Math.max(now, previous.at),
      kind: draft.kind,
      refId: draft.refId,
      actor: {
        type: rule ? 'system' : actorType,
        id: rule ?? caller.id,
      },
      channel: rule ? 'system' : channel,
      changes: draft.changes ?? {},
      facts: draft.facts ?? {},
      texts: Object.fromEntries(
        Object.entries(texts).map(([name, text]) => [name, seal(text)]),
      ),
      erases: draft.erases ?? [],
    };
    const salt = newSalt();
    const digest = contentDigest(salt, content, nativeSha256);
    const event: HistoryEvent = {
      ...content,
      id: eventId(machineId, content.seq),
      topic: draft.kind.split('.')[0] as EventTopic,
      salt,
      digest,
      hash: linkHash(previous.hash, content.seq, digest, nativeSha256),
      orgId: caller.orgId,
      customerId,
      audience,
    };
    work.put(historyEvents, event);
    work.put(historyHeads, {
      id: machineId,
      seq: event.seq,
      hash: event.hash,
      at: event.at,
    });
    return event;
  }

  return { head, append: draft => append(replaceLoneSurrogates(draft)) };
}
