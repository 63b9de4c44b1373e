import { memoize, uniq, uniqBy } from 'es-toolkit';
import type { Ambiguity } from '@models/imports/ImportPreview';

/** Returns a canonical value, or null if `text` is invalid under `convention`. */
type Parser<Convention> = (
  text: string,
  convention: Convention,
) => string | null;

export interface ColumnParser<Convention extends string> {
  /** The first ambiguous cell, unless the other cells prove the convention. */
  ambiguity: Ambiguity<Convention> | undefined;
  /** The distinct values that `text` can have: none if invalid, several if ambiguous. */
  listValues(text: string): string[];
}

/**
 * Parses a column that follows one of several conventions. A cell that is valid under only one, such
 * as 31/01/2024, proves it for the column unless another cell proves a different one.
 */
export function createColumnParser<Convention extends string>(
  cells: { line: number; text: string }[],
  conventions: readonly Convention[],
  parse: Parser<Convention>,
  chosen: Convention | undefined,
): ColumnParser<Convention> {
  const proven = new Set<Convention>();
  let ambiguity: Ambiguity<Convention> | undefined;
  for (const { line, text } of uniqBy(cells, cell => cell.text)) {
    const entries = conventions.flatMap(convention => {
      const value = parse(text, convention);
      return value === null ? [] : [[convention, value] as const];
    });
    if (entries.length === 1) {
      entries.forEach(([convention]) => proven.add(convention));
    } else if (uniq(entries.map(([, value]) => value)).length > 1) {
      const values = Object.fromEntries(entries) as Record<Convention, string>;
      ambiguity ??= { line, text, values };
    }
  }

  const isProven = proven.size === 1;
  const possible = isProven ? [...proven] : conventions;
  const applied = chosen ? [chosen] : possible;
  return {
    ambiguity: isProven ? undefined : ambiguity,
    listValues: memoize((text: string) =>
      uniq(applied.flatMap(convention => parse(text, convention) ?? [])),
    ),
  };
}
