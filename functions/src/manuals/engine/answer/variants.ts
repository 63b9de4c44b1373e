import type { TableCell } from '@models/manuals/Passage';
import { plainForm, wordsOf } from '@server/manuals/engine/text/words';

/** Letters with a number, as in "X200" and "FL 1703", or a rating such as "7.5 kW". */
const DESIGNATION = /\p{Lu}[ -]?\d|\d ?\p{L}/u;

const spaced = (text: string): string =>
  ` ${wordsOf(plainForm(text)).join(' ')} `;

/** The names in a header such as "Model X200 / X300 (mm)". */
function namesIn(header: string): string[] {
  const bare = header.replace(
    /[([].*?[)\]]|\b(?:mod[eè]l\p{L}*|t[yi]p[eo]?)\b/giu,
    '',
  );
  return [bare, ...bare.split(/, |\//)]
    .map(spaced)
    .filter(name => name.trim().length > 1);
}

/** The longest name wins, so that "X200 S" does not get the column of "X200". */
function columnsNamedIn(text: string, columns: TableCell[]): TableCell[] {
  const lengths = columns.map(({ header }) =>
    Math.max(
      0,
      ...namesIn(header).map(name =>
        spaced(text).includes(name) ? name.length : 0,
      ),
    ),
  );
  const longest = Math.max(1, ...lengths);
  return columns.filter((_, at) => lengths[at] === longest);
}

function modelColumns(
  [, ...cells]: TableCell[],
  modelName: string,
): TableCell[] {
  const designated = cells.filter(({ header }) => DESIGNATION.test(header));
  const valued = cells.filter(
    ({ header, text }) => header !== '' && /^\P{L}*\d/u.test(text),
  );
  const isNamedInWords =
    designated.length === 0 && columnsNamedIn(modelName, valued).length > 0;
  return isNamedInWords ? valued : designated;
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
  const columns = modelColumns(cells, modelName);
  const own = [question, modelName]
    .map(text => columnsNamedIn(text, columns))
    .find(named => named.length > 0);
  if (own) {
    return {
      cells: cells.filter(
        cell => own.includes(cell) || !columns.includes(cell),
      ),
      variants: [],
    };
  }
  const headers = [...new Set(columns.map(cell => cell.header))];
  const differ =
    headers.length > 1 && new Set(columns.map(cell => cell.text)).size > 1;
  return { cells, variants: differ ? headers : [] };
}
