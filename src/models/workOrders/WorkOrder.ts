import { defineCollection } from '@models/common/Collection';
import type { StoredFile } from '@models/media/StoredFile';

export type WorkOrderType = 'preventive' | 'corrective' | 'predictive';
export type WorkOrderStatus = 'planned' | 'in_progress' | 'done' | 'cancelled';

export interface PartUsage {
  partId: string;
  quantity: number;
}

export interface WorkOrder {
  id: string;
  orgId: string;
  customerId: string | null;
  machineId: string;
  /** Counts from 1 in each organisation. */
  number: number;
  type: WorkOrderType;
  status: WorkOrderStatus;
  title: string;
  /** The records that it came from. */
  planId: string | null;
  alarmId: string | null;
  ticketId: string | null;
  dueAt: number;
  assigneeId: string | null;
  /** A copy made at creation: later edits of the source do not change it. */
  checklist: string[];
  /** One entry for each checklist item. */
  checklistDone: boolean[];
  /** Required to complete it with unchecked items. */
  uncheckedReason: string;
  minutes: number;
  partsUsed: PartUsage[];
  files: StoredFile[];
  signedBy: string | null;
  completedAt: number | null;
  createdAt: number;
}

export const workOrders = defineCollection<WorkOrder>('workOrders', {
  unindexed: ['checklist', 'checklistDone', 'partsUsed', 'files'],
});

export const formatWorkOrderNumber = (number: number): string => `WO-${number}`;
