import { isFunctionWord } from '@server/manuals/engine/text/functionWords';
import {
  type Language,
  withoutAccents,
} from '@server/manuals/engine/text/languages';
import { isNumber } from '@server/manuals/engine/text/words';
import {
  type Cue,
  cues,
  quantityCues,
} from '@server/manuals/engine/vocabulary/cues';
import {
  type Concept,
  glossary,
} from '@server/manuals/engine/vocabulary/glossary';
import type { PhraseMatch } from '@server/manuals/engine/vocabulary/Phrasebook';

export interface QuestionWord {
  text: string;
  position: number;
  /** The word written as one with each of its neighbours. */
  runTogether: string[];
  /** False for function words and chatter. */
  meaningful: boolean;
  /** The glossary phrases that it is part of. */
  concepts: PhraseMatch<Concept>[];
  /** The quantities that it asks for. */
  quantities: string[];
  cues: Cue[];
}

/** Different words can share a stem. Where the glossary lists the very word, only that counts. */
function closestReadings(
  matches: PhraseMatch<Concept>[],
  word: string,
): PhraseMatch<Concept>[] {
  const isExact = ({ phrase }: PhraseMatch<Concept>): boolean =>
    withoutAccents(phrase.text) === withoutAccents(word);
  return matches.some(isExact)
    ? matches.filter(match => isExact(match) || match.phrase.terms.length > 1)
    : matches;
}

function runTogether(words: string[], position: number): string[] {
  return [position - 1, position]
    .map(first => words.slice(Math.max(first, 0), first + 2))
    .filter(
      pair =>
        pair.length === 2 &&
        pair.every(word => word.length > 1 && !isNumber(word)),
    )
    .map(pair => pair.join(''));
}

export function describeWords(
  words: string[],
  language: Language,
): QuestionWord[] {
  const conceptMatches = glossary.find(words, language);
  const cueMatches = cues.find(words, language);
  const quantityMatches = quantityCues.find(words, language);

  return words.map((text, position) => {
    const spansWord = ({ start, end }: PhraseMatch<unknown>): boolean =>
      start <= position && position < end;
    const concepts = closestReadings(conceptMatches.filter(spansWord), text);
    const wordCues = cueMatches.filter(spansWord).map(match => match.meaning);
    const isChatter =
      wordCues.includes('filler') &&
      !concepts.some(match => match.phrase.terms.length > 1);
    // The "pressure" of "pressure switch" asks for no value.
    const isPartOfName = concepts.some(
      ({ meaning, phrase }) =>
        meaning.sort === 'thing' && phrase.terms.length > 1,
    );
    return {
      text,
      position,
      runTogether: runTogether(words, position),
      meaningful: !isFunctionWord(text, language) && !isChatter,
      concepts,
      quantities: quantityMatches
        .filter(match => spansWord(match) && !isPartOfName)
        .map(match => match.meaning.name),
      cues: wordCues,
    };
  });
}
