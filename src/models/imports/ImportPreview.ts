import type {
  DateOrder,
  DecimalMark,
  ImportOptions,
  TableLayout,
} from './ImportOptions';
import type { ImportCounts } from './ImportRun';
import type { Rejection } from './Rejection';

export interface MachineRow {
  serial: string;
  model: string;
  customer: string | null;
  /** YYYY-MM-DD. */
  installDate: string | null;
  site: string;
}

export interface PartRow {
  number: string;
  name: string;
  price: string | null;
  currency: string | null;
  stock: number | null;
}

export type ImportRow = MachineRow | PartRow;

/** A cell that has a different value under each convention, such as 01/02/2024. */
export interface Ambiguity<Convention extends string> {
  line: number;
  text: string;
  values: Record<Convention, string>;
}

/** What the file leaves open. Each is answered by the option of the same name. */
export interface ImportQuestions {
  dateOrder?: Ambiguity<DateOrder>;
  decimalMark?: Ambiguity<DecimalMark>;
  currency?: { line: number; text: string; proposed: string | null };
}

export interface ImportPreview {
  sheetNames: string[];
  layout: TableLayout;
  /** The first rows of the sheet, any of which can be chosen as the header. */
  leadingRows: { line: number; text: string }[];
  columns: { name: string; sample: string }[];
  questions: ImportQuestions;
  counts: ImportCounts;
  /** Rows that count as added without having been compared with stored records. */
  uncomparedCount: number;
  sampleRows: { line: number; row: ImportRow }[];
  sampleRejections: Rejection[];
}

export const hasOpenQuestion = (
  { dateOrder, decimalMark, currency }: ImportQuestions,
  options: ImportOptions,
): boolean =>
  Boolean(
    (dateOrder && !options.dateOrder) ||
      (decimalMark && !options.decimalMark) ||
      (currency && !currency.proposed && !options.currency),
  );
