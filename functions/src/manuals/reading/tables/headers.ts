import { countOf, pairsOf, shareOf } from '../lists';
import { COLUMN_TITLE, SENTENCE_END } from '../vocabulary';
import { phrasesIn, type Cell, type Row } from './table';

const MAX_HEADER_ROWS = 3;
/** A longer cell that runs across columns is an explanation, not their common value. */
const MAX_SHARED_VALUE = 70;

export type TextOf = (cell: Cell) => string;

const isQuantity = (text: string): boolean =>
  /^[-+±<>≤≥~]?\s?\d[\d\s.,/–-]*(?:\S{1,4})?$/.test(text);
const isBold = (row: Row): boolean =>
  shareOf(row, cell => cell.phrases[0]?.bold === true) > 0.6;

/** Set in bold or in a font of its own, unlike the values below. */
function standsOut(row: Row, body: Row[]): boolean {
  const values = body.slice(-8).flatMap(cells => phrasesIn(cells.slice(1)));
  if (isBold(row) && isBold(row.slice(1))) {
    return shareOf(values, phrase => phrase.bold) < 0.7;
  }
  const fonts = new Set(phrasesIn(row).map(phrase => phrase.font));
  return (
    fonts.size === 1 &&
    values.length > 1 &&
    !values.some(phrase => fonts.has(phrase.font))
  );
}

/** Whether the row is a header beyond doubt, by its type or its words. */
export function isEvidentHeader(
  row: Row,
  body: Row[],
  textOf: TextOf,
): boolean {
  const texts = row.map(textOf);
  if (row.length < 2 || texts.some(text => text.length > 70)) {
    return false;
  }
  if (row.length > 3 && contrastsWith(body, row, textOf)) {
    return true;
  }
  const titles = countOf(texts, text => COLUMN_TITLE.test(text));
  const keyAndValue =
    row.length === 2 &&
    row[0]?.first === 0 &&
    /^[-+±<>≤≥]?\s?\d/.test(texts[1] ?? '');
  const hasCode = /\d/.test(texts[0] ?? '');
  return (
    (titles > 1 && titles >= 0.4 * row.length && !hasCode) ||
    (!keyAndValue && !/^\d+\.?$/.test(texts[0] ?? '') && standsOut(row, body))
  );
}

/** 0 for a quantity, 1 for a code and 2 for words. */
const wordiness = (text: string): number =>
  Number(!isQuantity(text)) + Number(!/\d/.test(text));

/** Words over codes and numbers, or the names of models over their figures. */
function contrastsWith(body: Row[], row: Row, textOf: TextOf): boolean {
  const contrasts = (title: Cell) => {
    const below = body
      .slice(0, 12)
      .flatMap(cells =>
        cells.filter(
          cell =>
            cell !== title &&
            cell.first >= title.first &&
            cell.first <= title.last,
        ),
      );
    return (
      below.length > 1 &&
      shareOf(
        below,
        cell => wordiness(textOf(cell)) < wordiness(textOf(title)),
      ) >= 0.6
    );
  };
  return (
    row.every((cell, index) => textOf(cell).length < (index ? 40 : 70)) &&
    shareOf(row.length > 2 ? row.slice(1) : row, contrasts) > 0.6
  );
}

/** A plain first row of short names over three or more columns, or with an empty corner. */
function isLikelyHeader(
  row: Row,
  body: Row[],
  textOf: TextOf,
  ruled: boolean,
): boolean {
  const texts = row.map(textOf);
  const [corner = ''] = texts;
  const emptyCorner =
    row[0]?.first !== 0 && body.some(cells => cells[0]?.first === 0);
  const named = texts.every(
    text =>
      text.length < 40 &&
      !isQuantity(text) &&
      !(text.length > 12 && SENTENCE_END.test(text)),
  );
  if (body.length === 0 || row.length < 2) {
    return false;
  }
  if (
    contrastsWith(body, row, textOf) &&
    (row.length > 2 || !/\d/.test(texts.join('')))
  ) {
    return true;
  }
  if (emptyCorner || (row.length > 2 && COLUMN_TITLE.test(corner))) {
    return named || (ruled && row.length > 2);
  }
  const overNumbers = row.some(
    ({ first }) =>
      shareOf(body, cells =>
        cells.some(cell => cell.first === first && /\d/.test(textOf(cell))),
      ) > 0.7,
  );
  const sideBySide = texts.includes(corner, 2);
  const distinct = new Set(texts).size > (sideBySide ? 1 : 0.7 * texts.length);
  return (
    named &&
    distinct &&
    row.length > 2 &&
    (ruled ? !/\d/.test(corner) : overNumbers && !/\d/.test(texts.join('')))
  );
}

/** A header goes on where the next row gives units, divides its cells, or adds a second line of names. */
function extendsHeader(
  above: Row,
  row: Row,
  body: Row[],
  textOf: TextOf,
): boolean {
  const own = row.filter(cell => !above.includes(cell));
  const texts = own.map(textOf);
  if (
    body.length === 0 ||
    own.length < 2 ||
    texts.some(text => text.length > 45)
  ) {
    return false;
  }
  if (
    texts.every(text => /^[[(].*[\])]$/.test(text) && !/^.\d+.$/.test(text))
  ) {
    return true;
  }
  const counts = above.map(title =>
    countOf(own, cell => cell.first >= title.first && cell.first <= title.last),
  );
  const divided = countOf(counts, count => count > 1);
  const undivided = countOf(counts, count => count === 1);
  const sharesCorner = own.length < row.length || row[0]?.first !== 0;
  const named = !texts.some(isQuantity);
  if (
    shareOf(above, title => COLUMN_TITLE.test(textOf(title))) > 0.6 &&
    undivided > 0
  ) {
    return false;
  }
  if (divided > 0) {
    return sharesCorner || (named && !/\d/.test(texts[0] ?? ''));
  }
  return (
    (sharesCorner && named && own.length > above.length) ||
    (isBold(row) && standsOut(row, body))
  );
}

/** "Default:" followed by "4 kHz" is a labelled value, whatever its type. */
const hasLabelledValue = (row: Row, textOf: TextOf): boolean =>
  pairsOf(row.map(textOf)).some(
    ([label, value]) => /[:：]$/.test(label) && isQuantity(value),
  );

/** A header in several tiers has a grid of its own where a group's label interrupts the rules below it. */
const isDetachedHeader = (rows: Row[], textOf: TextOf): boolean =>
  rows.length <= MAX_HEADER_ROWS &&
  rows.every(
    row =>
      row.length > 2 &&
      row[0] === rows[0]?.[0] &&
      row.every(cell => cell.phrases[0]?.bold && !isQuantity(textOf(cell))),
  );

/** The rows at the top of a table that name its columns. */
export function headerRowsOf(
  all: Row[],
  textOf: TextOf,
  ruled: boolean,
): Row[] {
  if (isDetachedHeader(all, textOf)) {
    return all;
  }
  // A cell that runs down the table's side names no column.
  const side =
    all[0]?.filter(cell => all[MAX_HEADER_ROWS]?.includes(cell)) ?? [];
  const rows = all.map(row => row.filter(cell => !side.includes(cell)));
  const [first, ...body] = rows;
  if (
    !first ||
    hasLabelledValue(first, textOf) ||
    !(
      isEvidentHeader(first, body, textOf) ||
      isLikelyHeader(first, body, textOf, ruled)
    )
  ) {
    return [];
  }
  const end = rows.findIndex(
    (row, index) =>
      index > 0 &&
      (index === MAX_HEADER_ROWS ||
        !extendsHeader(
          rows[index - 1] ?? [],
          row,
          rows.slice(index + 1),
          textOf,
        )),
  );
  return rows.slice(0, end < 0 ? 1 : end);
}

/** For each column, the header cells above it from the top down. */
export function titlesOf(
  headerRows: Row[],
  columnCount: number,
  textOf: TextOf,
): string[][] {
  const cells = [...new Set(headerRows.flat())];
  return Array.from({ length: columnCount }, (_, column) =>
    cells
      .filter(cell => cell.first <= column && column <= cell.last)
      .map(cell =>
        textOf(cell)
          .replaceAll('\n', ' ')
          .replace(/\s*[:：]$/, ''),
      ),
  );
}

/** A cell merged across columns stands under all their headers: "Torque M1 / M2". */
export function headerOf(cell: Cell, text: string, titles: string[][]): string {
  if (cell.first === cell.last) {
    return titles[cell.first]?.join(' ') ?? '';
  }
  const covered = titles
    .slice(cell.first, cell.last + 1)
    .filter(column => column.length > 0)
    .slice(0, text.length > MAX_SHARED_VALUE ? 1 : undefined);
  return Array.from({ length: MAX_HEADER_ROWS }, (_, level) =>
    [...new Set(covered.flatMap(column => column[level] ?? []))].join(' / '),
  )
    .join(' ')
    .trim();
}
