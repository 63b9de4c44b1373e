import { isEqual, range, takeWhile } from 'es-toolkit';
import {
  onSamePage,
  passageAt,
  type Place,
  placeIn,
} from '@server/manuals/engine/ranking/Place';
import type { Ranking } from '@server/manuals/engine/ranking/Ranking';

/** About one phone screen. */
const SCREEN_CHARACTERS = 800;
/** A passage that scores this far below the best is about something else. Rows resemble each other more. */
const RIVAL_MARGIN = { row: 1.5, other: 3.5 };
const MOST_FURTHER_STEPS = 4;

const inSameSection = (a: Place, b: Place): boolean =>
  isEqual(passageAt(a).headings, passageAt(b).headings);

/** The rest of a procedure, over a page break too: half of one is not safe to follow. */
export function furtherSteps(lead: Place): Place[] {
  const { source, passageNumber, span } = lead;
  const end = Math.min(
    passageNumber + 1 + MOST_FURTHER_STEPS,
    source.segment.passageCount,
  );
  const following = range(passageNumber + 1, end).map(number =>
    placeIn(source, number),
  );
  const goesOn = (next: Place): boolean =>
    next.span.kind === 'steps' &&
    inSameSection(next, lead) &&
    !/^\D{0,8}1\b/.test(passageAt(next).text);
  return span.kind === 'steps' ? takeWhile(following, goesOn) : [];
}

function rivalsOf(lead: Place, { candidates }: Ranking): Place[] {
  const [best] = candidates;
  const margin = RIVAL_MARGIN[lead.span.kind === 'row' ? 'row' : 'other'];
  return candidates.filter(
    other =>
      best?.passageNumber === lead.passageNumber &&
      onSamePage(other, lead) &&
      other.score > best.score - margin &&
      other.features.codeEntry === best.features.codeEntry &&
      (other.namesModel || !best.namesModel),
  );
}

/** Nearest first, and what follows before what precedes. */
function sectionAround(lead: Place): Place[] {
  const { first, last } = lead.source.segment.pageAround(lead.passageNumber);
  const distance = (number: number): number =>
    Math.abs(number - lead.passageNumber - 0.75);
  return range(first, last + 1)
    .map(number => placeIn(lead.source, number))
    .filter(place => inSameSection(place, lead))
    .sort((a, b) => distance(a.passageNumber) - distance(b.passageNumber));
}

/**
 * What fills the screen after the lead: its close rivals on the page, then its
 * section. The neighbours of one entry in a list or table are about other things.
 */
export function contextOf(
  lead: Place,
  shown: Place[],
  ranking: Ranking,
  isEntry: boolean,
): Place[] {
  const chosen = [...shown];
  const filled = (): number =>
    chosen.reduce((sum, place) => sum + passageAt(place).text.length, 0);
  for (const place of [
    ...rivalsOf(lead, ranking),
    ...(isEntry ? [] : sectionAround(lead)),
  ]) {
    if (
      filled() < SCREEN_CHARACTERS &&
      chosen.every(each => each.passageNumber !== place.passageNumber)
    ) {
      chosen.push(place);
    }
  }
  return chosen.slice(shown.length);
}
