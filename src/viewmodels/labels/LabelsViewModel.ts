import { useState } from 'react';
import { isUndefined, omitBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useServices } from '@context/ServicesContext';
import { supportedLanguage } from '@models/common/Language';
import type { ResultOf } from '@models/common/Operation';
import {
  type LabelSelection,
  printLabels,
} from '@models/labels/LabelOperations';
import type { LabelStockCode } from '@models/labels/LabelStock';
import { useNavigator, useParams } from '@navigation/hooks';
import { useDraft } from '@viewmodels/common/KeptViewModel';
import { useTask } from '@viewmodels/common/OperationViewModel';
import { useServerFileSharing } from '@viewmodels/media/ServerFileViewModel';

export interface LabelsForm {
  selection: LabelSelection;
  /** An undefined id removes that filter. */
  changeSelection(change: LabelSelection): void;
  stockCode: LabelStockCode;
  selectStock(stockCode: LabelStockCode): void;
  skipCount: number;
  setSkipCount(skipCount: number): void;
  /** The last file for this selection. While it has a `nextSerial`, `createPdf` continues from there. */
  result: ResultOf<typeof printLabels> | null;
  createPdf(): void;
  busy: boolean;
  error: string | undefined;
  goBack(): void;
}

export function useLabelsForm(): LabelsForm {
  const { api } = useServices();
  const { i18n } = useTranslation();
  const shareServerFile = useServerFileSharing('labels');
  const [selection, setSelection] = useState<LabelSelection>(
    useParams<'Labels'>(),
  );
  const [storedStockCode, storeStockCode] = useDraft('labelStock');
  const stockCode = storedStockCode ?? 'L7160';
  const [skipCount, setSkipCount] = useState(0);
  const [result, setResult] = useState<LabelsForm['result']>(null);

  const { run, busy, error, clearError } = useTask(async () => {
    const printed = await api.call(printLabels, {
      // A callable would send `undefined` as null.
      selection: omitBy(selection, isUndefined),
      stockCode,
      skipCount,
      language: supportedLanguage(i18n.language),
      fromSerial: result?.nextSerial ?? null,
    });
    await shareServerFile(printed.file);
    setResult(printed);
    if (printed.nextSerial) {
      setSkipCount(0);
    }
  });

  return {
    selection,
    changeSelection(change) {
      setSelection(change.machineId ? change : { ...selection, ...change });
      setResult(null);
      clearError();
    },
    stockCode,
    selectStock(selected) {
      storeStockCode(selected);
      setSkipCount(0);
      setResult(null);
    },
    skipCount,
    setSkipCount,
    result,
    createPdf: run,
    busy,
    error,
    goBack: useNavigator().goBack,
  };
}
