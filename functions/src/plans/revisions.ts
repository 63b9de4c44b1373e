import { randomUUID } from 'node:crypto';
import { Refusal } from '@models/common/Refusal';
import type { Revised } from '@models/plans/Subscription';

/** Refuses an edit that did not begin from the stored record. */
export function nextRevision(
  stored: Revised | null,
  begunFrom: string | null,
): string {
  if (stored && stored.revision !== begunFrom) {
    throw new Refusal('editedMeanwhile');
  }
  return randomUUID();
}
