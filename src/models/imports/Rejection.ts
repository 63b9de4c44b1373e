import type { Language } from '@models/common/Language';
import type { ImportField } from './ImportOptions';
import { IMPORT_STRINGS, type ImportStrings } from './ImportStrings';

export interface RejectionReason {
  code: keyof ImportStrings['reasons'];
  field?: ImportField;
  values?: Record<string, string | number>;
}

export interface Rejection extends RejectionReason {
  /** Counted from 1: the row of a sheet, or the line on which a CSV record starts. */
  line: number;
}

export function describeRejection(
  { code, field, values }: RejectionReason,
  language: Language,
): string {
  const { reasons, fields } = IMPORT_STRINGS[language];
  const replacements: Record<string, unknown> = {
    ...values,
    field: field && fields[field],
  };
  return reasons[code].replace(/\{\{(\w+)\}\}/g, (_match, name: string) =>
    String(replacements[name]),
  );
}
