import {
  type Language,
  LANGUAGES,
  perLanguage,
  withoutAccents,
} from '@server/manuals/engine/text/languages';
import { termOf, termsOf } from '@server/manuals/engine/text/terms';

/**
 * One meaning in five languages: "fuse | sicherung | fusible | fusible | fusibile".
 * Commas separate synonyms, and "~" marks a lay or merely related word.
 */
export type PhraseLine = string;

export interface Phrase {
  text: string;
  terms: string[];
  loose: boolean;
}

export interface PhraseMatch<Meaning> {
  meaning: Meaning;
  phrase: Phrase;
  /** The words it spans; `end` is excluded. */
  start: number;
  end: number;
}

export function phrasesOf(line: PhraseLine, language: Language): Phrase[] {
  const column = line.split('|')[LANGUAGES.indexOf(language)] ?? '';
  return (column.match(/[^,\s][^,]*/g) ?? []).map(written => {
    const text = written.replace('~', '').trim();
    return {
      text,
      terms: termsOf(text, language),
      loose: written.startsWith('~'),
    };
  });
}

type Listing<Meaning> = Pick<PhraseMatch<Meaning>, 'meaning' | 'phrase'>;

/** Finds listed phrases in a run of words, in any inflection. */
export class Phrasebook<Meaning> {
  constructor(
    private readonly meanings: Meaning[],
    private readonly lineOf: (meaning: Meaning) => PhraseLine,
  ) {}

  private readonly byFirstTerm = perLanguage(language => {
    const listings = new Map<string, Listing<Meaning>[]>();
    for (const meaning of this.meanings) {
      for (const phrase of phrasesOf(this.lineOf(meaning), language).flatMap(
        each => withUnaccented(each, language),
      )) {
        const [first = ''] = phrase.terms;
        listings.set(first, [
          ...(listings.get(first) ?? []),
          { meaning, phrase },
        ]);
      }
    }
    return listings;
  });

  phrases(language: Language): Phrase[] {
    return [...this.byFirstTerm(language).values()]
      .flat()
      .map(({ phrase }) => phrase);
  }

  hasTerm(term: string, language: Language): boolean {
    const listings = this.byFirstTerm(language).get(term);
    return listings?.some(({ phrase }) => phrase.terms.length === 1) ?? false;
  }

  find(words: string[], language: Language): PhraseMatch<Meaning>[] {
    const terms = words.map(word => termOf(word, language));
    return terms.flatMap((term, start) =>
      (this.byFirstTerm(language).get(term) ?? [])
        .filter(({ phrase }) =>
          phrase.terms.every((each, offset) => each === terms[start + offset]),
        )
        .map(listing => ({
          ...listing,
          start,
          end: start + listing.phrase.terms.length,
        })),
    );
  }
}

/** A word typed without its accents can have another stem. */
function withUnaccented(phrase: Phrase, language: Language): Phrase[] {
  const text = withoutAccents(phrase.text);
  const terms = text === phrase.text ? phrase.terms : termsOf(text, language);
  return terms.join() === phrase.terms.join()
    ? [phrase]
    : [phrase, { ...phrase, terms }];
}
