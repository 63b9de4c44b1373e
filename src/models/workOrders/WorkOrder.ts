import { Duration } from 'luxon';
import { defineCollection } from '@models/common/Collection';
import { lineSchema } from '@models/common/Fields';
import { toUtcDate } from '@models/maintenance/CalendarDate';
import type { StoredFile } from '@models/media/StoredFile';

export const WORK_ORDER_TYPES = [
  'preventive',
  'corrective',
  'predictive',
] as const;
export type WorkOrderType = (typeof WORK_ORDER_TYPES)[number];

export type WorkOrderStatus = 'planned' | 'in_progress' | 'done' | 'cancelled';

export const OPEN_STATUSES: readonly WorkOrderStatus[] = [
  'planned',
  'in_progress',
];
export const CLOSED_STATUSES: readonly WorkOrderStatus[] = [
  'done',
  'cancelled',
];

export const WORK_ORDER_LIMITS = {
  textLength: 2000,
  minutes: 60_000,
  parts: 50,
  partQuantity: 999,
  files: 30,
};

export const workOrderTitleSchema = lineSchema(200).min(1);

/** The part's number and name are copied, because customers cannot read every part. */
export interface PartUsage {
  partId: string;
  number: string;
  name: string;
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
  /** Its UTC date is the due date. Null while a plan's operating hours give no estimate. */
  dueAt: number | null;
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
  /** Set once a user has chosen the due date, which its plan then no longer moves. */
  rescheduled?: boolean;
  /** When the sweep next checks whether to raise the due alert. Null once it is raised. */
  remindAt?: number | null;
  /** The technician's calendar date of the work. */
  doneDate?: string;
  notes?: string;
  cancelReason?: string;
}

export const workOrders = defineCollection<WorkOrder>('workOrders', {
  unindexed: ['checklist', 'checklistDone', 'partsUsed', 'files'],
});

export const formatWorkOrderNumber = (number: number): string => `WO-${number}`;

export const isOpen = ({ status }: WorkOrder): boolean =>
  OPEN_STATUSES.includes(status);

export const getDueDate = ({ dueAt }: WorkOrder): string | null =>
  dueAt === null ? null : toUtcDate(dueAt);

export const isOverdue = (workOrder: WorkOrder, today: string): boolean =>
  isOpen(workOrder) && (getDueDate(workOrder) ?? today) < today;

export const getUncheckedItems = ({
  checklist,
  checklistDone,
}: WorkOrder): string[] =>
  checklist.filter((_, index) => !checklistDone[index]);

/** For example "3/5". */
export const formatChecklistProgress = ({ checklistDone }: WorkOrder): string =>
  `${checklistDone.filter(Boolean).length}/${checklistDone.length}`;

export const formatPartUsage = ({
  quantity,
  number,
  name,
}: PartUsage): string => `${quantity} × ${number} ${name}`;

/** For example "1:30 h". Labour is not counted in 24-hour days. */
export const formatTimeSpent = ({ minutes }: WorkOrder): string =>
  Duration.fromObject({ minutes }).toFormat("h:mm 'h'");
