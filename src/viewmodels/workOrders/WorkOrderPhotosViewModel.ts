import {
  WORK_ORDER_LIMITS,
  type WorkOrder,
} from '@models/workOrders/WorkOrder';
import {
  type AttachmentPicker,
  useAttachmentPicker,
} from '@viewmodels/media/AttachmentPickerViewModel';
import type { FieldWork } from './FieldWorkViewModel';

/** There is no draft: each picked file is queued at once. */
export function useWorkOrderPhotoPicker(
  { files }: WorkOrder,
  fieldWork: FieldWork,
): AttachmentPicker {
  const picker = useAttachmentPicker([], getPickedFiles =>
    getPickedFiles([]).forEach(file =>
      fieldWork.run({ kind: 'addFile', key: file.key }, file),
    ),
  );
  return { ...picker, isFull: files.length >= WORK_ORDER_LIMITS.files };
}
