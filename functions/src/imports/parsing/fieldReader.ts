import type { z } from 'zod';
import type { ColumnMapping, ImportField } from '@models/imports/ImportOptions';
import type { RejectionReason } from '@models/imports/Rejection';
import {
  type Cell,
  getCellText,
  type SheetRow,
} from '@server/imports/reading/sheet';
import { truncateText } from '@server/truncateText';

const MAX_EXCERPT_LENGTH = 60;

/** What people and exports write in place of a missing value. */
const PLACEHOLDER =
  /^([-–—?]+|n\/[ad]|n\.[ad]\.|k\. ?a\.|null|0000-00-00|00[./]00[./]0000)$/i;
const SPREADSHEET_ERROR = /^#(N\/[AD]|NV|[¡¿]?[\p{Lu}/0]{3,10}[!?])$/u;
const EXPONENT_NOTATION = /^\d([.,]\d+)?E\+\d+$/i;
/** Exports write `="007"` to keep a spreadsheet from dropping the zeros. */
const TEXT_FORMULA = /^="([^"]*)"$/;

export class InvalidLineError extends Error {
  constructor(readonly reason: RejectionReason) {
    super(reason.code);
  }
}

export const toExcerpt = (text: string): string =>
  truncateText(text, MAX_EXCERPT_LENGTH);

/** The cells of one line by field. The `read` methods throw `InvalidLineError`. */
export class FieldReader {
  constructor(
    private readonly row: SheetRow,
    private readonly header: Cell[],
    private readonly columns: ColumnMapping,
  ) {}

  get line(): number {
    return this.row.line;
  }

  getCell(field: ImportField): Cell {
    return this.selectCell(this.row.cells, field);
  }

  getHeader(field: ImportField): string {
    return getCellText(this.selectCell(this.header, field));
  }

  /** Empty for an unmapped field and for a placeholder. */
  getText(field: ImportField): string {
    const text = getCellText(this.getCell(field)).replace(TEXT_FORMULA, '$1');
    return PLACEHOLDER.test(text) ? '' : text;
  }

  rejectField(
    field: ImportField,
    code: RejectionReason['code'],
    values?: RejectionReason['values'],
  ): never {
    const text = toExcerpt(this.getText(field));
    throw new InvalidLineError({ code, field, values: { text, ...values } });
  }

  /** Reads a serial or part number, whose inner spacing is significant. */
  readKey(field: ImportField, schema: z.ZodType<string>): string {
    const text = this.getText(field);
    return EXPONENT_NOTATION.test(text)
      ? this.rejectField(field, 'exponentNotation')
      : this.validateText(field, text, schema);
  }

  readName(field: ImportField, schema: z.ZodType<string>): string {
    const text = this.getText(field).replace(/\s+/g, ' ');
    return this.validateText(field, text, schema);
  }

  private selectCell(cells: Cell[], field: ImportField): Cell {
    const index = this.columns[field];
    return typeof index === 'number' ? cells[index] ?? '' : '';
  }

  private validateText(
    field: ImportField,
    text: string,
    schema: z.ZodType<string>,
  ): string {
    if (SPREADSHEET_ERROR.test(text)) {
      return this.rejectField(field, 'spreadsheetError');
    }
    const parsed = schema.safeParse(text);
    if (parsed.success) {
      return parsed.data;
    }
    const [issue] = parsed.error.issues;
    switch (issue?.code) {
      case 'too_small':
        return this.rejectField(field, 'missingValue');
      case 'too_big':
        return this.rejectField(field, 'tooLong', {
          limit: Number(issue.maximum),
        });
      default:
        return this.rejectField(field, 'controlCharacter');
    }
  }
}
