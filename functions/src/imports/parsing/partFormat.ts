import { compact, uniq } from 'es-toolkit';
import { amountSchema, exactAmount } from '@models/common/Money';
import { DECIMAL_MARKS, type DecimalMark } from '@models/imports/ImportOptions';
import type { ImportQuestions, PartRow } from '@models/imports/ImportPreview';
import { nameKeyOf } from '@models/machines/Named';
import {
  hasSamePrice,
  onHandSchema,
  PART_LIMITS,
  partFields,
  type Priced,
} from '@models/parts/Part';
import type { NumericCell } from '@server/imports/reading/sheet';
import { type ColumnParser, createColumnParser } from './conventions';
import {
  canDenoteCurrency,
  findCurrencyLabel,
  identifyCurrency,
  isCurrencyLabel,
  proposeCurrency,
  splitPrice,
} from './currencies';
import { type FieldReader, toExcerpt } from './fieldReader';
import { parseNumber } from './numbers';
import type { RowFormat } from './rowFormat';

const NUMERIC_FIELDS = ['price', 'stock'] as const;
type NumericField = (typeof NUMERIC_FIELDS)[number];

/** Empty for a cell that stores a number, to which no decimal mark applies. */
function getNumberText(reader: FieldReader, field: NumericField): string {
  const text =
    typeof reader.getCell(field) === 'string' ? reader.getText(field) : '';
  return field === 'price' ? splitPrice(text).amount : text;
}

/** A computed price such as 12.3456 counts as the 12.35 that its cell displays. */
function getDisplayedValue({ value, formatted }: NumericCell): number {
  const [displayed] = /[\d,]*\.\d{2,}(?![\dE%])/.exec(formatted) ?? [];
  return displayed
    ? Math.sign(value) * Number(displayed.replaceAll(',', ''))
    : value;
}

function readNumber(
  reader: FieldReader,
  field: NumericField,
  numbers: ColumnParser<DecimalMark>,
): string | undefined {
  const cell = reader.getCell(field);
  const [value, otherValue] =
    typeof cell === 'string'
      ? numbers.listValues(getNumberText(reader, field))
      : [String(getDisplayedValue(cell))];
  return otherValue ? reader.rejectField(field, 'ambiguousNumber') : value;
}

/** From the currency column, the price itself and the price column's header. */
function listCurrencyLabels(reader: FieldReader): string[] {
  const price = reader.getCell('price');
  return compact([
    reader.getText('currency').toUpperCase(),
    typeof price === 'string'
      ? splitPrice(reader.getText('price')).label
      : findCurrencyLabel(price.formatted),
    findCurrencyLabel(reader.getHeader('price')),
  ]);
}

const findStatedCurrency = (labels: string[]): string | null =>
  labels.map(identifyCurrency).find(Boolean) ?? null;

/** Proposes a currency if the file suggests exactly one. */
function findCurrencyQuestion(
  readers: FieldReader[],
): ImportQuestions['currency'] {
  const prices = readers
    .filter(reader => reader.getText('price'))
    .map(reader => ({ reader, labels: listCurrencyLabels(reader) }));
  const unstated = prices.find(({ labels }) => !findStatedCurrency(labels));
  const [proposed = null, ...others] = uniq(
    prices.flatMap(({ labels }) => labels.map(proposeCurrency)),
  );
  return (
    unstated && {
      line: unstated.reader.line,
      text: toExcerpt(unstated.reader.getText('price')),
      proposed: others.length === 0 ? proposed : null,
    }
  );
}

function readCurrency(
  reader: FieldReader,
  defaultCurrency: string | null,
): string | null {
  const labels = listCurrencyLabels(reader);
  if (!labels.every(isCurrencyLabel)) {
    return reader.rejectField('currency', 'unknownCurrency');
  }
  const currency = findStatedCurrency(labels) ?? defaultCurrency;
  return currency && !labels.every(label => canDenoteCurrency(label, currency))
    ? reader.rejectField('price', 'currencyMismatch', { currency })
    : currency;
}

function readPrice(
  reader: FieldReader,
  numbers: ColumnParser<DecimalMark>,
  defaultCurrency: string | null,
): Priced {
  if (!reader.getText('price')) {
    return { price: null, currency: null };
  }
  const amount =
    amountSchema.safeParse(readNumber(reader, 'price', numbers)).data ??
    reader.rejectField('price', 'invalidPrice');
  const currency = readCurrency(reader, defaultCurrency);
  if (!currency) {
    return { price: amount, currency };
  }
  const price =
    exactAmount(amount, currency) ??
    reader.rejectField('price', 'tooManyDecimals', { currency });
  return { price, currency };
}

function readStock(
  reader: FieldReader,
  numbers: ColumnParser<DecimalMark>,
): number | null {
  if (!reader.getText('stock')) {
    return null;
  }
  return (
    onHandSchema.safeParse(Number(readNumber(reader, 'stock', numbers))).data ??
    reader.rejectField('stock', 'invalidStock', { limit: PART_LIMITS.onHand })
  );
}

export const partFormat: RowFormat<PartRow> = {
  createParser(readers, { decimalMark, currency }) {
    const numberCells = readers.flatMap(reader =>
      NUMERIC_FIELDS.map(field => ({
        line: reader.line,
        text: getNumberText(reader, field),
      })),
    );
    const numbers = createColumnParser(
      numberCells,
      DECIMAL_MARKS,
      parseNumber,
      decimalMark,
    );
    const currencyQuestion = findCurrencyQuestion(readers);
    const defaultCurrency = currency ?? currencyQuestion?.proposed ?? null;
    return {
      questions: { decimalMark: numbers.ambiguity, currency: currencyQuestion },
      parseRow: reader => ({
        number: reader.readKey('number', partFields.number),
        name: reader.readName('name', partFields.name),
        ...readPrice(reader, numbers, defaultCurrency),
        stock: readStock(reader, numbers),
      }),
    };
  },

  getKey: ({ number }) => number,

  // Stock is not compared, because it changes after the import.
  isConflict: (existing, incoming) =>
    nameKeyOf(existing.name) !== nameKeyOf(incoming.name) ||
    (incoming.price !== null && !hasSamePrice(existing, incoming)),

  describeRow: ({ name, price, currency }) =>
    compact([name, compact([price, currency]).join(' ')]).join(', '),
};
