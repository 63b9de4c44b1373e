import type { WorkOrderStatus } from '@models/workOrders/WorkOrder';
import { glyphs, type IconName, type Tone } from '@ui';

export const MAINTENANCE_ICONS = {
  planner: 'calendar-month-outline',
  plan: 'calendar-sync-outline',
  workOrder: 'clipboard-text-outline',
  type: 'wrench-outline',
  checklist: 'format-list-checks',
  hours: 'counter',
  signOff: 'draw-pen',
} as const satisfies Record<string, IconName>;

export const STATUS_STYLES: Record<
  WorkOrderStatus,
  { icon: IconName; tone: Tone }
> = {
  planned: { icon: glyphs.date, tone: 'neutral' },
  in_progress: { icon: 'progress-wrench', tone: 'info' },
  done: { icon: glyphs.success, tone: 'success' },
  cancelled: { icon: 'cancel', tone: 'danger' },
};

export const OVERDUE_STYLE = { icon: glyphs.error, tone: 'danger' } as const;
