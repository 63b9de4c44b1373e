import { withoutAccents } from '@server/manuals/engine/text/languages';

export interface LexiconEntry {
  term: string;
  /** As the manual spells it. */
  word: string;
  unaccented: string;
}

const ROOT_LETTERS = 6;

/** The start of a word, with the spellings that differ between languages levelled: "Kalibrierung", "calibration". */
function rootOf(word: string): string {
  return withoutAccents(word)
    .replace(/^e(?=s[cpt])/, '')
    .replaceAll('ph', 'f')
    .replaceAll('h', '')
    .replaceAll('y', 'i')
    .replace(/qu|[kz]/g, 'c')
    .replace(/[cp]t/g, 't')
    .replaceAll('x', 's')
    .replace(/(.)\1/g, '$1')
    .slice(0, ROOT_LETTERS);
}

const shapeOf = (initial: string, length: number): string =>
  `${initial}${length}`;

function groupBy(
  entries: LexiconEntry[],
  keyOf: (entry: LexiconEntry) => string,
): Map<string, LexiconEntry[]> {
  const groups = new Map<string, LexiconEntry[]>();
  for (const entry of entries) {
    const key = keyOf(entry);
    const group = groups.get(key) ?? [];
    group.push(entry);
    groups.set(key, group);
  }
  return groups;
}

/** The words of one source, arranged for finding those that look like another. */
export class Lexicon {
  private readonly byShape: Map<string, LexiconEntry[]>;
  private readonly byRoot: Map<string, LexiconEntry[]>;

  constructor(terms: string[], spellings: string[][]) {
    const entries = terms.flatMap((term, id) =>
      (spellings[id] ?? []).map(word => ({
        term,
        word,
        unaccented: withoutAccents(word),
      })),
    );
    this.byShape = groupBy(entries, ({ unaccented }) =>
      shapeOf(unaccented.charAt(0), unaccented.length),
    );
    this.byRoot = groupBy(entries, ({ word }) => rootOf(word));
  }

  /** Words that may be within a few slips of this unaccented one. They share its first letter. */
  lookalikes(word: string, slips: number): LexiconEntry[] {
    const letters = [...word];
    return [-1, 0, 1]
      .flatMap(
        longer =>
          this.byShape.get(shapeOf(word.charAt(0), word.length + longer)) ?? [],
      )
      .filter(
        ({ unaccented }) =>
          letters.filter(letter => !unaccented.includes(letter)).length <=
          slips,
      );
  }

  sharingRootWith(word: string): LexiconEntry[] {
    const root = rootOf(word);
    return root.length === ROOT_LETTERS ? this.byRoot.get(root) ?? [] : [];
  }
}
