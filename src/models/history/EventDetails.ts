import type { Scalar } from '@models/common/Query';
import { MINUTE } from '@models/common/Time';
import { fileNameIn, isFileText } from '@models/tickets/TicketEvents';
import { type Happening, type Voice, wordFor } from './Voice';

export interface Detail {
  label: string;
  /** The value that this one replaced. */
  from: string | null;
  value: string;
}

const CODED = [
  'state',
  'status',
  'mapOutcome',
  'priority',
  'clock',
  'part',
  'callType',
  'escalationLevel',
  'escalationReason',
] as const;
/** Listed even if one of them is the event's actor. */
const CALL_PARTICIPANTS = ['agentId', 'operatorId'];
const NAMED = [
  ...CALL_PARTICIPANTS,
  'assigneeId',
  'requesterId',
  'recipientId',
  'claimantCustomerId',
];
const MEASURED = ['reading', 'threshold'];
const TOLD_FACTS = [
  'transferDate',
  'sensor',
  ...MEASURED,
  'claimantCustomerId',
  'requesterId',
  'recipientId',
  'arrivedAt',
  'mapOutcome',
  'mapVersion',
  'priority',
  'clock',
  'dueAt',
  'dueDate',
  'doneDate',
  'checklist',
  'operatingHours',
  'responseDueAt',
  'resolveDueAt',
  'score',
  'part',
  'callType',
  ...CALL_PARTICIPANTS,
  'durationMinutes',
  'frameCount',
  'escalationReason',
  'escalationLevel',
  'writtenAt',
  'happenedAt',
];

/** The text that stands for the whole event, and so needs no label. */
export const QUOTED_TEXTS = ['title', 'body', 'question', 'ratingComment'];

/** A longer gap between happening and being recorded is worth telling. */
const USUAL_DELAY_MS = 2 * MINUTE;

function valueText(field: string, value: Scalar, voice: Voice): string {
  const { words } = voice;
  const coded = CODED.find(name => name === field);
  if (value === null) {
    return words.none;
  }
  if (coded || typeof value === 'boolean') {
    return wordFor(words[coded ?? 'truth'], value);
  }
  if (typeof value === 'number') {
    const plain = field === 'score' ? words.score(value) : String(value);
    return field.endsWith('At') ? voice.dateTime(value) : plain;
  }
  if (NAMED.includes(field)) {
    return voice.nameOf(value) ?? words.someone;
  }
  return field.endsWith('Date') ? voice.date(value) : value;
}

function changeDetails({ changes }: Happening, voice: Voice): Detail[] {
  // A first assignee is in the title, and other ids come with a name of their own.
  const isTold = (field: string, from: Scalar): boolean =>
    NAMED.includes(field) ? from !== null : !field.endsWith('Id');
  return inFieldOrder(changes, voice)
    .filter(([field, { from }]) => isTold(field, from))
    .map(([field, { from, to }]) => ({
      label: wordFor(voice.words.field, field),
      from: from === null ? null : valueText(field, from, voice),
      value: valueText(field, to, voice),
    }));
}

function isNews({ facts, actor, at }: Happening, field: string): boolean {
  const value = facts[field] ?? null;
  if (
    value === null ||
    (value === actor.id && !CALL_PARTICIPANTS.includes(field))
  ) {
    return false;
  }
  return field === 'writtenAt' || field === 'happenedAt'
    ? at - Number(value) > USUAL_DELAY_MS && value !== facts.dueAt
    : true;
}

function formatFact({ facts }: Happening, field: string, voice: Voice): string {
  const value = facts[field] ?? null;
  const unit = typeof facts.unit === 'string' ? facts.unit : null;
  return MEASURED.includes(field)
    ? voice.words.measurement(Number(value), unit)
    : valueText(field, value, voice);
}

const factDetails = (event: Happening, voice: Voice): Detail[] =>
  TOLD_FACTS.filter(field => isNews(event, field)).map(field => ({
    label: wordFor(voice.words.field, field),
    from: null,
    value: formatFact(event, field, voice),
  }));

function textDetails({ kind, texts = {} }: Happening, voice: Voice): Detail[] {
  const { words } = voice;
  return inFieldOrder(texts, voice)
    .filter(([name]) => !QUOTED_TEXTS.includes(name))
    .filter(([, { value }]) => value !== '' || kind !== 'ticket.tagged')
    .map(([name, { value }]) => {
      const isFile = isFileText(name);
      const shown = value && isFile ? fileNameIn(value) : value;
      return {
        label: wordFor(words.field, isFile ? 'file' : name),
        from: null,
        value: (shown ?? words.redacted) || words.none,
      };
    });
}

/** Firestore keeps no order within a map. */
function inFieldOrder<T>(
  fields: Record<string, T>,
  { words }: Voice,
): [string, T][] {
  const order = [...Object.keys(words.field), ...Object.keys(fields).sort()];
  return Object.entries(fields).sort(
    ([one], [other]) => order.indexOf(one) - order.indexOf(other),
  );
}

export const detailsOf = (event: Happening, voice: Voice): Detail[] => [
  ...changeDetails(event, voice),
  ...textDetails(event, voice),
  ...factDetails(event, voice),
];

export const detailValue = ({ from, value }: Detail): string =>
  from === null ? value : `${from} → ${value}`;
