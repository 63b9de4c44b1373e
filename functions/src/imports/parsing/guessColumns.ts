import { deburr, mapValues, sortBy } from 'es-toolkit';
import {
  type ColumnMapping,
  IMPORT_FIELDS,
  type ImportField,
  type ImportKind,
} from '@models/imports/ImportOptions';
import { type Cell, getCellText } from '@server/imports/reading/sheet';
import { COLUMN_NAMES } from './columnNames';

const MAX_HEADER_LENGTH = 60;

/** Lower-case words without accents, units or prepositions. Every spelling of "number" becomes `no`. */
const normalizeHeader = (header: string): string =>
  deburr(header.normalize('NFKC'))
    .toLowerCase()
    .replace(/\(.*?\)|\[.*?\]/g, ' ')
    .replace(/#|\bn\.? ?°|^n\.(?!o)/g, ' no ')
    .replace(/[^a-z0-9]+/g, ' ')
    .replace(/(number|nummer|nr)\b|\b(numero|num|nro|n o)\b/g, ' no')
    .replace(/\b(of|d|de|del|du|di|la)\b/g, ' ')
    .replace(/ +/g, ' ')
    .trim();

const removeSpaces = (text: string): string => text.replaceAll(' ', '');

const parseNames = (list = ''): string[] =>
  list
    .split(',')
    .map(name => removeSpaces(normalizeHeader(name)))
    .filter(Boolean);

const MATCHERS = mapValues(COLUMN_NAMES, names => ({
  ...names,
  exact: parseNames(names.exact),
  generic: parseNames(names.generic),
}));

const PATTERN_RANK = 100;
const GENERIC_RANK = 200;

/** A lower rank is a better match. Null is no match. */
function rankHeader(header: string, field: ImportField): number | null {
  const { exact, pattern, excluded, generic } = MATCHERS[field];
  const name = removeSpaces(header);
  if (exact.includes(name)) {
    return exact.indexOf(name);
  }
  if (pattern?.test(header) && !excluded?.test(header)) {
    return PATTERN_RANK + header.length;
  }
  return generic.includes(name) ? GENERIC_RANK + generic.indexOf(name) : null;
}

/** Completes `chosen` with the best matching header for each other field. A column is guessed only once. */
export function guessColumns(
  kind: ImportKind,
  headerCells: Cell[],
  chosen: ColumnMapping = {},
): ColumnMapping {
  const headers = headerCells
    .map(getCellText)
    .map(text =>
      text.length > MAX_HEADER_LENGTH ? '' : normalizeHeader(text),
    );
  const matches = IMPORT_FIELDS[kind].flatMap(field =>
    headers.flatMap((header, index) => {
      const rank = rankHeader(header, field);
      return rank === null ? [] : { field, index, rank };
    }),
  );
  const columns = { ...chosen };
  for (const { field, index } of sortBy(matches, ['rank'])) {
    if (!(field in columns) && !Object.values(columns).includes(index)) {
      columns[field] = index;
    }
  }
  return columns;
}
