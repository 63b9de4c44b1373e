import { deburr, once, uniq } from 'es-toolkit';
import { DateTime, Info } from 'luxon';
import { LANGUAGES } from '@models/common/Language';
import type { DateOrder } from '@models/imports/ImportOptions';

const MAX_DATE_LENGTH = 60;
/** Exports write 1900-01-01 and 9999-12-31 for a missing date. */
const [MIN_YEAR, MAX_YEAR] = [1901, 2099];
/** A two-digit year from this one on is in the twentieth century. */
const CENTURY_PIVOT = 50;

const TIME_OF_DAY = /[t\s]\d{1,2}:\d{2}.*$/;
const YEAR_FIRST = /^(\d{4})[-/. ]+(\d{1,2}|[a-z]+)[-/. ]+(\d{1,2})\.?$/;
const COMPACT = /^(\d{4})(\d{2})(\d{2})$/;
/** Excludes 24-03-15, which is as often year-first as day-first. */
const YEAR_LAST = /^(\d{1,2})[-/. ]+(\d{1,2})(?:[-/. ]+(\d{4})|[/.](\d{2}))$/;
const DAY_THEN_NAME = /^(\d{1,2})[-/. ]*([a-z]+)[-/. ]*(\d{4}|\d{2})$/;
const NAME_THEN_DAY = /^([a-z]+)[-/. ]+(\d{1,2})[-/. ]+(\d{4})$/;
/** A spreadsheet's day number, as in a date cell that has lost its format: 1954 to 2064. */
const DAY_NUMBER = /^[2-5]\d{4}$/;
const DAY_NUMBER_EPOCH = DateTime.utc(1899, 12, 30);

const listMonthNames = once(() =>
  LANGUAGES.flatMap(locale =>
    Info.months('long', { locale }).map((name, index) => ({
      name: deburr(name).toLowerCase(),
      month: index + 1,
    })),
  ).concat({ name: 'mrz', month: 3 }),
);

/** Accepts a number, a name, or a prefix that fits only one month. Otherwise returns 0. */
function parseMonth(text: string): number {
  if (/^\d+$/.test(text)) {
    return Number(text);
  }
  const [month = 0, ...others] = uniq(
    listMonthNames()
      .filter(({ name }) => name.startsWith(text))
      .map(match => match.month),
  );
  return text.length >= 3 && others.length === 0 ? month : 0;
}

function parseYear(text: string): number {
  const year = Number(text);
  const century = year < CENTURY_PIVOT ? 2000 : 1900;
  return text.length === 2 ? century + year : year;
}

function toIsoDate(year = '', month = '', day = ''): string | null {
  const date = DateTime.utc(parseYear(year), parseMonth(month), Number(day));
  return date.year >= MIN_YEAR && date.year <= MAX_YEAR
    ? date.toISODate()
    : null;
}

/** Returns YYYY-MM-DD. `order` applies only to numeric dates that end in the year. */
export function parseDate(text: string, order: DateOrder): string | null {
  if (text.length > MAX_DATE_LENGTH) {
    return null;
  }
  const date = deburr(text.normalize('NFKC'))
    .toLowerCase()
    .replace(TIME_OF_DAY, '')
    .replace(/(?<=\d)(st|nd|rd|th|er)\b|\b(de|del|of)\b|,/g, ' ')
    .trim();

  if (DAY_NUMBER.test(date)) {
    return DAY_NUMBER_EPOCH.plus({ days: Number(date) }).toISODate();
  }
  const yearFirst = YEAR_FIRST.exec(date) ?? COMPACT.exec(date);
  if (yearFirst) {
    const [, year, month, day] = yearFirst;
    return toIsoDate(year, month, day);
  }
  const yearLast = YEAR_LAST.exec(date);
  if (yearLast) {
    const [, first, second, longYear, shortYear] = yearLast;
    const [day, month] =
      order === 'dayFirst' ? [first, second] : [second, first];
    return toIsoDate(longYear ?? shortYear, month, day);
  }
  const named = DAY_THEN_NAME.exec(date.replace(NAME_THEN_DAY, '$2 $1 $3'));
  if (named) {
    const [, day, month, year] = named;
    return toIsoDate(year, month, day);
  }
  return null;
}
