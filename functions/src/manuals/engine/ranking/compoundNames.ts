import { type Hit, within } from './hits';
import type { WeighedMatch } from './retrieve';
import type { Search } from './search';

/** The parts of one name stand at most this many terms apart: "pump for the coolant". */
const MAX_DISTANCE = 4;
const MAX_SHORT_QUESTION_NEEDS = 3;

/** A part that a direct question names in two words, such as "coolant pump". */
interface CompoundName {
  modifier: WeighedMatch;
  head: WeighedMatch;
}

function findCompoundNames({ question, matches }: Search): CompoundName[] {
  if (question.isNarrative) {
    return [];
  }
  const questionText = question.text.toLowerCase();
  return matches.flatMap((head, index) => {
    const modifier = matches[index - 1];
    const isCompound =
      head.need.sort === 'thing' &&
      (modifier?.need.sort === 'thing' || modifier?.need.sort === 'word') &&
      questionText.includes(`${modifier.need.text} ${head.need.text}`);
    return isCompound ? { modifier, head } : [];
  });
}

/** True where `hits` have the two words of a name only far apart, or lack one of them. */
export function isCompoundSplit(search: Search, hits: Hit[]): boolean {
  const isAdjacent = ({ modifier, head }: CompoundName): boolean =>
    hits.some(
      ({ match, position }) =>
        match === head &&
        within(hits, position - MAX_DISTANCE, position + MAX_DISTANCE + 1).some(
          hit => hit.match === modifier,
        ),
    );
  return !findCompoundNames(search).every(isAdjacent);
}

/** True where a short question is about a name of two glossary words and `hits` lack one: an oil pump is no coolant pump. */
export function isCompoundIncomplete(search: Search, hits: Hit[]): boolean {
  const isShort =
    search.matches.length <= MAX_SHORT_QUESTION_NEEDS &&
    search.question.codes.length === 0;
  return (
    isShort &&
    findCompoundNames(search)
      .map(({ modifier, head }) => [modifier, head])
      .filter(parts =>
        parts.every(({ need }) => need.technical && need.weight === 1),
      )
      .flat()
      .some(part => !hits.some(hit => hit.match === part))
  );
}
