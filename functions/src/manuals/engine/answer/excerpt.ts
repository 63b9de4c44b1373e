import { isEqual, range, takeWhile } from 'es-toolkit';
import {
  onSamePage,
  passageAt,
  type Place,
  placeIn,
} from '@server/manuals/engine/ranking/Place';
import type { Ranking } from '@server/manuals/engine/ranking/Ranking';
import { isTitleOnly } from '@server/manuals/engine/ranking/Scene';

/** About one phone screen. */
const SCREEN_CHARACTERS = 800;
/** A passage that scores this far below the best is about something else. Rows resemble each other more. */
const RIVAL_MARGIN = { row: 1.5, other: 3.5 };
const MOST_FURTHER_STEPS = 4;

const inSameSection = (a: Place, b: Place): boolean =>
  isEqual(passageAt(a).headings, passageAt(b).headings);

/** The rows of a table have its caption as a further heading. */
const isInSectionOf = (lead: Place, place: Place): boolean =>
  inSameSection(place, lead) ||
  (place.span.kind === 'row' &&
    isEqual(passageAt(place).headings.slice(0, -1), passageAt(lead).headings));

const isFirstStep = (place: Place): boolean =>
  /^\D{0,8}1\b/.test(passageAt(place).text);

function goesOn(before: Place, after: Place): boolean {
  return (
    [before, after].every(({ span }) => span.kind === 'steps') &&
    inSameSection(before, after) &&
    !isFirstStep(after)
  );
}

/** The steps after these (1) or before them (-1), over a page break too: half a procedure is not safe to follow. */
export function adjoiningSteps(
  { source, passageNumber }: Place,
  direction: 1 | -1,
): Place[] {
  const numbers = range(1, MOST_FURTHER_STEPS + 1).map(
    distance => passageNumber + direction * distance,
  );
  const adjoining = takeWhile(numbers, number => {
    const first = Math.min(number, number - direction);
    return (
      number in source.segment.spans &&
      goesOn(placeIn(source, first), placeIn(source, first + 1))
    );
  });
  return adjoining.sort((a, b) => a - b).map(number => placeIn(source, number));
}

function rivalsOf(lead: Place, { candidates }: Ranking): Place[] {
  const [best] = candidates;
  const margin = RIVAL_MARGIN[lead.span.kind === 'row' ? 'row' : 'other'];
  return candidates.filter(
    other =>
      best?.passageNumber === lead.passageNumber &&
      onSamePage(other, lead) &&
      !isTitleOnly(other.scene) &&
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
    .filter(place => isInSectionOf(lead, place))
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
