import { isEqual } from 'es-toolkit';
import type { Passage } from '@models/manuals/Passage';
import {
  onSamePage,
  type RankedCandidate,
} from '@server/manuals/engine/ranking/rank';
import type { Candidate } from '@server/manuals/engine/ranking/retrieve';

/** About one phone screen. */
const SCREEN_CHARACTERS = 800;
/** A row scoring this far below the leading one is about something else. */
const RIVAL_ROW_MARGIN = 1;

export type Lead = Pick<Candidate, 'source' | 'passageNumber' | 'span'>;

/** The passages to show after the leading one: its close rivals on the page, then its section around it. */
export function contextOf(
  lead: Lead,
  ranked: RankedCandidate[],
  asksForCode: boolean,
): Passage[] {
  const { segment } = lead.source;
  const leading = segment.passage(lead.passageNumber);
  const bestScore = ranked[0]?.score ?? 0;

  const rivals = ranked
    .filter(
      other =>
        onSamePage(other, lead) && other.score > bestScore - RIVAL_ROW_MARGIN,
    )
    .map(other => other.passageNumber);
  const distance = (number: number): number =>
    Math.abs(number - lead.passageNumber - 0.75);
  const section = segment
    .pageOf(lead.passageNumber)
    .filter(number =>
      isEqual(segment.passage(number).headings, leading.headings),
    )
    .sort((a, b) => distance(a) - distance(b));
  const standsAlone = leading.kind === 'row' || asksForCode;

  const context: Passage[] = [];
  let room = SCREEN_CHARACTERS - leading.text.length;
  for (const number of new Set([...rivals, ...(standsAlone ? [] : section)])) {
    if (room > 0 && number !== lead.passageNumber) {
      context.push(segment.passage(number));
      room -= segment.passage(number).text.length;
    }
  }
  return context;
}
