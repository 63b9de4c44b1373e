import { capitalize, lowerCase } from 'es-toolkit';
import type { Language } from '@models/common/Language';
import { englishWords, type HistoryWords } from './EnglishWords';
import { frenchWords } from './FrenchWords';
import { germanWords } from './GermanWords';
import type { EventContent } from './HistoryEvent';
import { italianWords } from './ItalianWords';
import { spanishWords } from './SpanishWords';

export const HISTORY_WORDS: Record<Language, HistoryWords> = {
  en: englishWords,
  de: germanWords,
  es: spanishWords,
  fr: frenchWords,
  it: italianWords,
};

/** How one reader wants to be told. */
export interface Voice {
  words: HistoryWords;
  /** Of a person or a customer. */
  nameOf(id: string): string | undefined;
  /** Of a calendar day, given as YYYY-MM-DD. */
  date(day: string): string;
  dateTime(at: number): string;
}

/** An event, or an alert, which has neither its channel nor its texts. */
export type Happening = Pick<
  EventContent,
  'kind' | 'machineId' | 'refId' | 'actor' | 'at' | 'changes' | 'facts'
> &
  Partial<Pick<EventContent, 'channel' | 'texts'>>;

export const lookUp = <T>(
  table: Record<string, T>,
  key: unknown,
): T | undefined => table[String(key)];

/** A name from a later release is spelled out: `workOrder.signedOff` reads "Work order signed off". */
export const wordFor = (table: Record<string, string>, key: unknown): string =>
  lookUp(table, key) ?? capitalize(lowerCase(String(key)));
