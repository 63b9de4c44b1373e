import { useState } from 'react';
import { omit } from 'es-toolkit';
import { previewImport } from '@models/imports/ImportOperations';
import {
  type ImportField,
  type ImportKind,
  type ImportOptions,
  listUnmappedFields,
} from '@models/imports/ImportOptions';
import {
  hasOpenQuestion,
  type ImportPreview,
} from '@models/imports/ImportPreview';
import {
  type Requested,
  useRequest,
} from '@viewmodels/common/RequestViewModel';

export interface ImportOptionsEditor {
  request: Requested<ImportPreview>;
  /** The latest preview of this file. It stays while the next one loads. */
  preview: ImportPreview | null;
  /** The user's choices, over the server's guesses. */
  options: ImportOptions;
  isComplete: boolean;
  selectSheet(sheetIndex: number): void;
  selectHeaderLine(headerLine: number): void;
  selectColumn(field: ImportField, columnIndex: number | null): void;
  answerQuestion(answer: ImportOptions): void;
  resetOptions(): void;
}

/** An answer is about one column, so it is asked for again when that column changes. */
const DEPENDENT_ANSWERS: Partial<Record<ImportField, (keyof ImportOptions)[]>> =
  {
    installDate: ['dateOrder'],
    price: ['decimalMark', 'currency'],
    stock: ['decimalMark'],
  };

export function useImportOptions(
  kind: ImportKind,
  fileKey: string | null,
): ImportOptionsEditor {
  const [chosen, setChosen] = useState<ImportOptions>({});
  const [preview, setPreview] = useState<ImportPreview | null>(null);
  const request = useRequest(
    previewImport,
    fileKey ? { kind, fileKey, options: chosen } : null,
  );
  if (request.result && request.result !== preview) {
    setPreview(request.result);
  }
  const options = { ...preview?.layout, ...chosen };

  return {
    request,
    preview,
    options,
    isComplete:
      preview !== null &&
      listUnmappedFields(kind, preview.layout.columns).length === 0 &&
      !hasOpenQuestion(preview.questions, options),
    selectSheet: sheetIndex => setChosen({ sheetIndex }),
    selectHeaderLine: headerLine =>
      setChosen({ sheetIndex: options.sheetIndex, headerLine }),
    selectColumn: (field, columnIndex) =>
      setChosen({
        ...omit(options, DEPENDENT_ANSWERS[field] ?? []),
        columns: { ...options.columns, [field]: columnIndex },
      }),
    answerQuestion: answer => setChosen({ ...chosen, ...answer }),
    resetOptions() {
      setChosen({});
      setPreview(null);
    },
  };
}
