import { defineCollection } from '@models/common/Collection';
import { SECOND } from '@models/common/Time';
import type { TicketMark } from './ReadMark';

/** A user has the ticket open. Anyone writes their own; only staff read them. */
export interface Presence extends TicketMark {
  typing: boolean;
  /** Server-corrected time, as a whole number. */
  seenAt: number;
}

export const presence = defineCollection<Presence>('presence');

export const PRESENCE_RENEWAL_MS = 30 * SECOND;

/** A killed app cannot remove its record, so one that is not renewed lapses. */
export const isPresent = (
  { seenAt }: Pick<Presence, 'seenAt'>,
  now: number,
): boolean => now - seenAt < 2.5 * PRESENCE_RENEWAL_MS;
