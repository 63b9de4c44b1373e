import {
  type Language,
  perLanguage,
} from '@server/manuals/engine/text/languages';
import { termOf } from '@server/manuals/engine/text/terms';
import { germanParts } from '@server/manuals/engine/vocabulary/germanParts';

/** Numbers the terms of one source while it is indexed, and stems each word once. */
export class TermTable {
  readonly terms: string[] = [];
  readonly spellings: string[][] = [];
  private readonly ids = new Map<string, number>();
  private readonly wordIds = perLanguage(() => new Map<string, number>());
  private readonly partIds = new Map<string, number[]>();

  idOfTerm(term: string): number {
    let id = this.ids.get(term);
    if (id === undefined) {
      id = this.terms.push(term) - 1;
      this.spellings.push([]);
      this.ids.set(term, id);
    }
    return id;
  }

  idOfWord(word: string, language: Language): number {
    let id = this.wordIds(language).get(word);
    if (id === undefined) {
      const term = termOf(word, language);
      id = this.idOfTerm(term);
      this.wordIds(language).set(word, id);
      if (term.startsWith(`${language}:`)) {
        this.spellings[id]?.push(word);
      }
    }
    return id;
  }

  /** Parts are found among the words entered so far, so enter all German words first. */
  idsOfGermanParts(word: string): number[] {
    let ids = this.partIds.get(word);
    if (ids === undefined) {
      const parts = germanParts(word, term => this.ids.has(term));
      ids = parts.map(part => this.idOfTerm(termOf(part, 'de')));
      this.partIds.set(word, ids);
    }
    return ids;
  }
}
