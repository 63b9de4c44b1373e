// The server applies these rules to the stored work order, and the app to its cached copy.
import { unionBy } from 'es-toolkit';
import type { StoredFile } from '@models/media/StoredFile';
import { getUncheckedItems, type PartUsage, type WorkOrder } from './WorkOrder';
import type { FieldChange, SignOff } from './WorkOrderOperations';

function setPartUsage(partsUsed: PartUsage[], usage: PartUsage): PartUsage[] {
  return unionBy(partsUsed, [usage], ({ partId }) => partId)
    .map(existing => (existing.partId === usage.partId ? usage : existing))
    .filter(({ quantity }) => quantity > 0);
}

function getChangedFields(
  { checklistDone, partsUsed, files }: WorkOrder,
  change: FieldChange,
  addedFiles: readonly StoredFile[],
): Partial<WorkOrder> {
  switch (change.kind) {
    case 'start':
      return {};
    case 'setChecked':
      return {
        checklistDone: checklistDone.map((checked, index) =>
          index === change.index ? change.checked : checked,
        ),
      };
    case 'setMinutes':
      return { minutes: change.minutes };
    case 'setPart':
      return { partsUsed: setPartUsage(partsUsed, change.part) };
    case 'addFile':
      return { files: unionBy(files, addedFiles, ({ key }) => key) };
    case 'removeFile':
      return { files: files.filter(({ key }) => key !== change.key) };
  }
}

/** Any change starts the work, and assigns an unassigned work order to `userId`. */
export const applyFieldChange = (
  workOrder: WorkOrder,
  change: FieldChange,
  userId: string,
  addedFiles: readonly StoredFile[] = [],
): WorkOrder => ({
  ...workOrder,
  ...getChangedFields(workOrder, change, addedFiles),
  status: 'in_progress',
  assigneeId: workOrder.assigneeId ?? userId,
});

export const applySignOff = (
  workOrder: WorkOrder,
  { doneDate, signedAt, uncheckedReason, notes }: SignOff,
  userId: string,
): WorkOrder => ({
  ...workOrder,
  status: 'done',
  assigneeId: workOrder.assigneeId ?? userId,
  signedBy: userId,
  completedAt: signedAt,
  remindAt: null,
  doneDate,
  notes,
  uncheckedReason:
    getUncheckedItems(workOrder).length > 0 ? uncheckedReason : '',
});
