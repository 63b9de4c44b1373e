import { compact, pickBy } from 'es-toolkit';
import { Refusal } from '@models/common/Refusal';
import type { StoredFile } from '@models/media/StoredFile';
import { parts } from '@models/parts/Part';
import { fileTextName } from '@models/tickets/TicketEvents';
import { applyFieldChange, applySignOff } from '@models/workOrders/FieldWork';
import {
  formatChecklistProgress,
  formatPartUsage,
  getUncheckedItems,
  WORK_ORDER_LIMITS,
  type WorkOrder,
  workOrders,
} from '@models/workOrders/WorkOrder';
import {
  completeWorkOrder,
  type FieldChange,
  recordFieldWork,
} from '@models/workOrders/WorkOrderOperations';
import {
  recordService,
  requireNotFuture,
} from '@server/maintenance/planSchedule';
import { attachUpload, discardUpload } from '@server/media/attachments';
import { fingerprintOf, uploads } from '@server/media/upload';
import { deductUsedParts } from '@server/parts/usedParts';
import { type Context, loadInOrganization } from '@server/pipeline/context';
import { handle } from '@server/pipeline/handler';
import {
  appendWorkOrderEvent,
  getWorkOrderReads,
  loadOpenWorkOrder,
} from './workOrderRecords';

/** Checks the records that `change` refers to, and attaches or discards its upload. */
async function resolveChange(
  context: Context,
  workOrder: WorkOrder,
  change: FieldChange,
): Promise<{ change: FieldChange; addedFiles?: StoredFile[] }> {
  if (
    change.kind === 'setChecked' &&
    change.index >= workOrder.checklist.length
  ) {
    throw new Refusal('invalid', { field: 'change.index' });
  }
  if (change.kind === 'setPart' && change.part.quantity > 0) {
    const { number, name } = await loadInOrganization(
      context,
      parts,
      change.part.partId,
    );
    return { change: { ...change, part: { ...change.part, number, name } } };
  }
  if (change.kind === 'addFile') {
    const { file } = await attachUpload(
      context,
      change.key,
      workOrders,
      workOrder.id,
    );
    return { change, addedFiles: [file] };
  }
  if (
    change.kind === 'removeFile' &&
    workOrder.files.some(({ key }) => key === change.key)
  ) {
    await discardUpload(context, change.key);
  }
  return { change };
}

function enforceLimits({ partsUsed, files }: WorkOrder): void {
  if (partsUsed.length > WORK_ORDER_LIMITS.parts) {
    throw new Refusal('tooManyWorkOrderParts', {
      limit: WORK_ORDER_LIMITS.parts,
    });
  }
  if (files.length > WORK_ORDER_LIMITS.files) {
    throw new Refusal('tooManyWorkOrderFiles', {
      limit: WORK_ORDER_LIMITS.files,
    });
  }
}

/** The free text and file fingerprints that the completion event seals. */
async function loadCompletionTexts(
  { work }: Context,
  workOrder: WorkOrder,
): Promise<Record<string, string>> {
  const attached = await Promise.all(
    workOrder.files.map(({ key }) => work.get(uploads, key)),
  );
  const texts = {
    title: workOrder.title,
    notes: workOrder.notes,
    uncheckedItems: getUncheckedItems(workOrder).join('\n'),
    reason: workOrder.uncheckedReason,
    partsUsed: workOrder.partsUsed.map(formatPartUsage).join('\n'),
  };
  return Object.fromEntries([
    ...Object.entries(pickBy(texts, Boolean)),
    ...compact(attached).map(upload => [
      fileTextName(upload.id),
      `${fingerprintOf(upload)} ${upload.name}`,
    ]),
  ]);
}

const recordHandler = handle(recordFieldWork, {
  reads: getWorkOrderReads,
  async apply(context, payload) {
    const loaded = await loadOpenWorkOrder(context, payload);
    const { workOrder } = loaded;
    const { change, addedFiles } = await resolveChange(
      context,
      workOrder,
      payload.change,
    );
    const updated = applyFieldChange(
      workOrder,
      change,
      context.caller.id,
      addedFiles,
    );
    enforceLimits(updated);
    context.work.put(workOrders, updated);
    if (workOrder.status === 'planned') {
      await appendWorkOrderEvent(context, loaded, 'workOrder.started');
    }
    return null;
  },
});

const completeHandler = handle(completeWorkOrder, {
  reads: getWorkOrderReads,
  async apply(context, payload) {
    const { work, caller, now } = context;
    const signOff = { ...payload, signedAt: Math.min(payload.signedAt, now) };
    requireNotFuture(context, signOff.doneDate);
    const { machine, workOrder: open } = await loadOpenWorkOrder(
      context,
      payload,
    );
    if (getUncheckedItems(open).length > 0 && !signOff.uncheckedReason) {
      throw new Refusal('uncheckedReasonRequired');
    }
    const workOrder = applySignOff(open, signOff, caller.id);
    const { checklist, minutes, partsUsed } = workOrder;
    work.put(workOrders, workOrder);
    await deductUsedParts(context, workOrder, partsUsed);
    await appendWorkOrderEvent(
      context,
      { machine, workOrder },
      'workOrder.completed',
      {
        facts: {
          doneDate: signOff.doneDate,
          checklist:
            checklist.length > 0 ? formatChecklistProgress(workOrder) : null,
          durationMinutes: minutes || null,
          writtenAt: signOff.signedAt,
        },
        texts: await loadCompletionTexts(context, workOrder),
      },
    );
    await recordService(context, { machine, workOrder }, signOff);
    return null;
  },
});

export const fieldWorkHandlers = [recordHandler, completeHandler];
