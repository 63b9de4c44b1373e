import { withoutAccents } from '@server/manuals/engine/text/languages';

export interface LexiconEntry {
  term: string;
  /** As the manual spells it. */
  word: string;
  unaccented: string;
}

const ROOT_LETTERS = 6;

/** The start of a word, with the spellings that differ between languages levelled: "Kalibrierung", "calibration". */
export function rootOf(word: string): string {
  return withoutAccents(word)
    .replace(/^e(?=s[cpt])/, '')
    .replaceAll('ph', 'f')
    .replaceAll('h', '')
    .replace(/[jy]/g, 'i')
    .replace(/[cz]+(?=ion)/, 't')
    .replace(/qu|[kz]/g, 'c')
    .replace(/[cp]t/g, 't')
    .replaceAll('x', 's')
    .replace(/(.)\1/g, '$1')
    .slice(0, ROOT_LETTERS);
}

const shapeOf = (word: string, length: number): number =>
  length * 0x10000 + word.charCodeAt(0);

function lettersLacking(word: string, other: string): number {
  let lacking = 0;
  for (let at = 1; at < word.length; at++) {
    lacking += Number(!other.includes(word.charAt(at)));
  }
  return lacking;
}

function groupBy<Key>(
  entries: LexiconEntry[],
  keyOf: (entry: LexiconEntry) => Key,
): Map<Key, LexiconEntry[]> {
  const groups = new Map<Key, LexiconEntry[]>();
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
  private readonly byShape: Map<number, LexiconEntry[]>;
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
      shapeOf(unaccented, unaccented.length),
    );
    this.byRoot = groupBy(entries, ({ word }) => rootOf(word));
  }

  /** Words that may be within a few slips of this unaccented one. They share its first letter. */
  lookalikes(word: string, slips: number): LexiconEntry[] {
    const found: LexiconEntry[] = [];
    for (const length of [word.length - 1, word.length, word.length + 1]) {
      const entries = this.byShape.get(shapeOf(word, length)) ?? [];
      found.push(
        ...entries.filter(
          entry => lettersLacking(word, entry.unaccented) <= slips,
        ),
      );
    }
    return found;
  }

  withRoot(root: string): LexiconEntry[] {
    return root.length === ROOT_LETTERS ? this.byRoot.get(root) ?? [] : [];
  }
}
