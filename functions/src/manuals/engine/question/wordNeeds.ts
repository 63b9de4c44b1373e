import type { Library } from '@server/manuals/engine/segment/Library';

import {
  type Language,
  withoutAccents,
} from '@server/manuals/engine/text/languages';
import { isIdeographic, isNumber } from '@server/manuals/engine/text/words';
import type { Cue } from '@server/manuals/engine/vocabulary/cues';
import { germanParts } from '@server/manuals/engine/vocabulary/germanParts';
import type { Need } from './Need';
import { describeWords, type QuestionWord } from './QuestionWord';
import { correctSpelling } from './spelling';
import { wordingsOf } from './wordings';

/** For "machine", for words like "until" that are rare in a manual and still say little, and for a found compound's parts. */
const MINOR_WEIGHT = 0.4;
const MINOR_CUES: Cue[] = ['machine', 'type', 'qualifier'];
/** For a word like "back" that is both everyday and of the trade. */
const MIDDLING_WEIGHT = 0.75;
const UNTRANSLATABLE_FACTOR = 0.7;
const CORRECTED_STRENGTH = 0.9;

function weightOf({ cues, concepts }: QuestionWord): number {
  // The "hoch" of "wie hoch" only asks for a value.
  const isValueRequest =
    cues.includes('amount') && concepts[0]?.meaning.sort === 'condition';
  if (cues.some(cue => MINOR_CUES.includes(cue)) || isValueRequest) {
    return MINOR_WEIGHT;
  }
  if (!cues.includes('everyday')) {
    return 1;
  }
  return concepts.length > 0 ? MIDDLING_WEIGHT : MINOR_WEIGHT;
}

function plainNeed(
  word: QuestionWord,
  asked: Language,
  library: Library,
): Need {
  const sorts = word.concepts
    .filter(match => !match.phrase.loose)
    .map(match => match.meaning.sort);
  return {
    text: word.text,
    sort: isNumber(word.text) ? 'number' : sorts[0] ?? 'word',
    weight: weightOf(word),
    technical: sorts.some(sort => sort !== 'condition'),
    required: false,
    wordings: wordingsOf(word, asked, library),
  };
}

const isInManuals = ({ wordings }: Need, library: Library): boolean =>
  wordings.some(
    ({ origin, terms }) =>
      origin !== 'root' && origin !== 'related' && library.has(terms),
  );

function correctedNeed(
  { text, concepts, cues }: QuestionWord,
  asked: Language,
  library: Library,
): Need | undefined {
  const isKnown =
    concepts.length > 0 ||
    isNumber(text) ||
    isIdeographic(text) ||
    cues.length > 0;
  const correction = isKnown
    ? undefined
    : correctSpelling(text, asked, library);
  const [word] = correction ? describeWords([correction], asked) : [];
  if (!word) {
    return undefined;
  }
  const need = plainNeed(word, asked, library);
  if (withoutAccents(word.text) === withoutAccents(text)) {
    return need;
  }
  const wordings = need.wordings.map(wording => ({
    ...wording,
    strength: wording.strength * CORRECTED_STRENGTH,
  }));
  return isInManuals(need, library)
    ? { ...need, text, wordings, correction }
    : undefined;
}

function partNeeds(compound: string, library: Library): Need[] {
  const parts = germanParts(compound, term => library.hasTerm(term));
  return describeWords(parts, 'de').map(part => plainNeed(part, 'de', library));
}

/** What one word of the question asks of a passage. A German compound asks for its parts too. */
export function wordNeeds(
  word: QuestionWord,
  asked: Language,
  library: Library,
): Need[] {
  const need = plainNeed(word, asked, library);
  const parts = asked === 'de' ? partNeeds(word.text, library) : [];
  if (isInManuals(need, library)) {
    const found =
      word.concepts.length > 0
        ? []
        : parts.filter(part => isInManuals(part, library));
    return [need, ...found.map(part => ({ ...part, weight: MINOR_WEIGHT }))];
  }
  const corrected = correctedNeed(word, asked, library);
  if (corrected) {
    return [corrected];
  }
  if (parts.length > 0) {
    return parts;
  }
  // A manual in another language lacks the word whether or not it covers the subject.
  const isUntranslatable =
    need.sort === 'word' && !library.languages.includes(asked);
  return [
    isUntranslatable
      ? { ...need, weight: need.weight * UNTRANSLATABLE_FACTOR }
      : need,
  ];
}
