import { finished } from 'node:stream/promises';
import { type CellObject, read, SSF, type WorkSheet } from '@e965/xlsx';
import { sumBy } from 'es-toolkit';
import { type Entry, fromBufferPromise } from 'yauzl';
import { Refusal } from '@models/common/Refusal';
import { IMPORT_LIMITS, MEGABYTE } from '@models/imports/ImportLimits';
import { type Cell, hasContent, type Sheet, type SheetRow } from './sheet';

/** SheetJS unpacks without a limit, so the archive is checked before it is passed on. */
async function checkArchive(bytes: Buffer): Promise<void> {
  const archive = await fromBufferPromise(bytes);
  const entries: Entry[] = [];
  for await (const entry of archive.eachEntry()) {
    entries.push(entry);
  }
  const megabytes = IMPORT_LIMITS.unpackedMegabytes;
  if (sumBy(entries, entry => entry.uncompressedSize) > megabytes * MEGABYTE) {
    throw new Refusal('importUnpackedTooLarge', { megabytes });
  }
  if (!entries.some(({ fileName }) => fileName === 'xl/workbook.xml')) {
    throw new Refusal('importUnreadable');
  }
  // yauzl fails the stream as soon as an entry exceeds its declared size.
  for (const entry of entries) {
    await finished((await archive.openReadStreamPromise(entry)).resume());
  }
}

function toCell(cell: CellObject | undefined, date1904: boolean): Cell {
  if (cell?.t !== 'n') {
    return cell?.t === 's' ? String(cell.v ?? '') : cell?.w ?? '';
  }
  const value = Number(cell.v);
  const numberFormat = String(cell.z ?? 'General');
  return SSF.is_date(numberFormat)
    ? SSF.format('yyyy-mm-dd', value, { date1904 }) || String(value)
    : { value, numberFormat, formatted: cell.w ?? String(value) };
}

/** A cell merged over several rows, such as the customer of a group of machines, applies to each. */
function fillMergedCells(worksheet: WorkSheet): void {
  const data = worksheet['!data'] ?? [];
  for (const { s: start, e: end } of worksheet['!merges'] ?? []) {
    const cell = data[start.r]?.[start.c];
    for (let rowIndex = start.r + 1; rowIndex <= end.r; rowIndex++) {
      const row = data[rowIndex];
      if (!cell || !row || row[start.c]) {
        break;
      }
      row[start.c] = cell;
    }
  }
}

function readRows(worksheet: WorkSheet, date1904: boolean): SheetRow[] {
  fillMergedCells(worksheet);
  const data: CellObject[][] = worksheet['!data'] ?? [];
  // `data` and its rows are sparse arrays.
  return data
    .map((cells, rowIndex) => ({
      line: rowIndex + 1,
      cells: Array.from(cells.slice(0, IMPORT_LIMITS.columnCount + 1), cell =>
        toCell(cell, date1904),
      ),
    }))
    .filter(hasContent);
}

/** Reads the visible sheets. A formula gives its stored result and is never evaluated. */
export async function readXlsx(bytes: Buffer): Promise<Sheet[]> {
  try {
    await checkArchive(bytes);
    const { SheetNames, Sheets, Workbook } = read(bytes, {
      dense: true,
      cellNF: true,
      cellFormula: false,
      cellHTML: false,
    });
    const date1904 = Workbook?.WBProps?.date1904 ?? false;
    return SheetNames.filter(
      (_name, index) => !Workbook?.Sheets?.[index]?.Hidden,
    ).map(name => ({
      name,
      isDelimited: false,
      rows: readRows(Sheets[name] ?? {}, date1904),
    }));
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('importUnreadable');
  }
}
