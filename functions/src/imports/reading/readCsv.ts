import './textDecoderPolyfill';
import { CsvError, parse } from 'csv-parse/sync';
import { ensureString } from 'ensure-string';
import { countBy, maxBy } from 'es-toolkit';
import { Refusal } from '@models/common/Refusal';
import { IMPORT_LIMITS } from '@models/imports/ImportLimits';
import { hasContent, type Sheet, type SheetRow } from './sheet';

/** On a tie the first wins: commas also occur inside the fields of the other formats. */
const DELIMITERS = ['\t', ';', ',', '|'] as const;
const SAMPLE_LINE_COUNT = 100;
const SAMPLE_LENGTH = 100_000;
/** Bounds the parser's work, while leaving room for empty lines and multi-line fields. */
const MAX_LINE_COUNT = 4 * IMPORT_LIMITS.rowCount;
/** Leaves room for title rows. `locateTable` applies the exact limit. */
const MAX_ROW_COUNT = IMPORT_LIMITS.rowCount + 100;

const countLineBreaks = (text: string): number => text.split('\n').length - 1;

/**
 * Selects the delimiter that splits the most lines into the same number of fields.
 * Title rows and ragged lines therefore do not affect the choice.
 */
function detectDelimiter(text: string): string {
  const lines = text
    .slice(0, SAMPLE_LENGTH)
    .replace(/(?<=^|[\n\t;,|] ?)"(?:[^"]|"")*"/g, '')
    .split('\n', SAMPLE_LINE_COUNT);
  return maxBy(DELIMITERS, delimiter => {
    const fieldCounts = lines
      .map(line => line.split(delimiter).length)
      .filter(fieldCount => fieldCount > 1);
    return Math.max(0, ...Object.values(countBy(fieldCounts, String)));
  });
}

export function readCsv(bytes: Buffer): Sheet {
  const text = ensureString(bytes).replace(/\r\n?/g, '\n');
  // eslint-disable-next-line no-control-regex -- These occur only in binary files.
  if (/[\x01-\x08]/.test(text.slice(0, 1024))) {
    throw new Refusal('importUnreadable');
  }
  if (countLineBreaks(text) > MAX_LINE_COUNT) {
    throw new Refusal('importTooManyRows', { limit: IMPORT_LIMITS.rowCount });
  }

  const rows: SheetRow[] = [];
  let line = 1;

  function collectRecord(cells: string[]): null {
    // `relax_quotes` keeps a stray opening quote, and joins all lines up to the next quote.
    if (cells.some(cell => cell.startsWith('"') && cell.includes('\n'))) {
      throw new Refusal('importUnclosedQuote', { line });
    }
    if (hasContent({ line, cells })) {
      rows.push({ line, cells });
    }
    if (rows.length > MAX_ROW_COUNT) {
      throw new Refusal('importTooManyRows', { limit: IMPORT_LIMITS.rowCount });
    }
    line += 1 + countLineBreaks(cells.join(''));
    return null;
  }

  try {
    parse(text, {
      delimiter: detectDelimiter(text),
      record_delimiter: '\n',
      ltrim: true,
      relax_column_count: true,
      relax_quotes: true,
      on_record: collectRecord,
    });
  } catch (error) {
    throw error instanceof CsvError
      ? new Refusal('importUnclosedQuote', { line })
      : error;
  }
  return { name: '', isDelimited: true, rows };
}
