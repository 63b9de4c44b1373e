import { useTranslation } from 'react-i18next';
import { IN_SERVICE } from '@models/machines/Machine';
import type { ManualDocument } from '@models/manuals/Document';
import {
  customerDirectory,
  machineDirectory,
  modelDirectory,
  useLabels,
} from '@viewmodels/machines/PickerViewModel';

export const useModelNames = ({
  modelIds,
}: Pick<ManualDocument, 'modelIds'>): string =>
  useLabels(modelDirectory, modelIds).join(', ');

/** Names the customer or the serials, where a document is limited to those. */
export function useReaderNames({
  audience,
  customerId,
  machineIds,
}: ManualDocument): string {
  const { t } = useTranslation('documents');
  const named = [
    ...useLabels(customerDirectory, customerId ? [customerId] : []),
    ...useLabels(machineDirectory(IN_SERVICE, {}), machineIds),
  ];
  return named.join(', ') || t(`audience.${audience}`);
}

export function useFailureText({ failure }: ManualDocument): string | null {
  const { t } = useTranslation('documents');
  if (failure?.page) {
    return t('failure.stuckAt', { page: failure.page });
  }
  return failure && t(`failure.${failure.reason}`);
}
