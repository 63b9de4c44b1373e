import type { TableCell } from '@models/manuals/Passage';
import { plainForm, wordsOf } from '@server/manuals/engine/text/words';

const spaced = (text: string): string =>
  ` ${wordsOf(plainForm(text)).join(' ')} `;

/** How much of a header, or of one of the names it lists, is in the text; 0 unless whole. */
function namedLength(header: string, text: string): number {
  const names = [header, ...header.split(/[,/]/)].map(spaced);
  return Math.max(
    0,
    ...names
      .filter(name => name.trim() && spaced(text).includes(name))
      .map(name => name.length),
  );
}

/** The longest name wins, so that "X200 S" does not get the column of "X200". */
function columnsNamedIn(text: string, columns: TableCell[]): TableCell[] {
  const longest = Math.max(
    ...columns.map(cell => namedLength(cell.header, text)),
  );
  return longest > 0
    ? columns.filter(cell => namedLength(cell.header, text) === longest)
    : [];
}

/**
 * Where a row has a column per model, keeps that of the model named in the
 * question, else that of the asker's machine. Failing both, it names them all.
 */
export function forModel(
  cells: TableCell[],
  question: string,
  modelName: string,
): { cells: TableCell[]; variants: string[] } {
  const columns = cells
    .slice(1)
    .filter(({ header }) => /\d/.test(header) && /\p{L}/u.test(header));
  const headers = [...new Set(columns.map(cell => cell.header))];
  if (headers.length < 2) {
    return { cells, variants: [] };
  }
  const own = [question, modelName]
    .map(text => columnsNamedIn(text, columns))
    .find(named => named.length > 0);
  return own
    ? {
        cells: cells.filter(
          cell => own.includes(cell) || !columns.includes(cell),
        ),
        variants: [],
      }
    : { cells, variants: headers };
}
