import { compoundParts } from '@server/manuals/engine/text/compounds';
import { isContentTerm, termOf } from '@server/manuals/engine/text/terms';
import { glossary } from './glossary';

/** A shorter run of letters is in most manuals by chance. */
const SHORTEST_UNLISTED_PART = 5;

/** Splits a German compound into words of the glossary or of the manual. */
export function germanParts(
  word: string,
  manualHas: (term: string) => boolean,
): string[] {
  return compoundParts(word, part => {
    const term = termOf(part, 'de');
    return (
      isContentTerm(term) &&
      (glossary.hasTerm(term, 'de') ||
        (part.length >= SHORTEST_UNLISTED_PART && manualHas(term)))
    );
  });
}
