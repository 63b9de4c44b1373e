import { CALL_ICONS } from '@components/calls/callIcons';
import { STATUS_LOOKS } from '@components/tickets/ticketLooks';
import { MAINTENANCE_ICONS } from '@components/workOrders/workOrderStyles';
import { type Choice, glyphs, type IconName } from '@ui';
import type {
  StatusMove,
  TicketAction,
} from '@viewmodels/thread/TicketActionsViewModel';

export const ACTION_ICONS: Record<TicketAction, IconName> = {
  status: 'swap-horizontal',
  take: 'account-check-outline',
  assign: 'account-arrow-right-outline',
  priority: 'flag-outline',
  rename: 'pencil-outline',
  logCall: CALL_ICONS.log,
  workOrder: MAINTENANCE_ICONS.workOrder,
  tags: 'tag-outline',
  follow: glyphs.alerts,
  unfollow: 'bell-off-outline',
  article: glyphs.article,
  link: 'link-variant',
  merge: 'call-merge',
  move: glyphs.machine,
  redact: 'eraser',
};

export const MOVE_LOOKS: Record<StatusMove, Pick<Choice, 'icon' | 'tone'>> = {
  resume: STATUS_LOOKS.in_progress,
  wait: STATUS_LOOKS.waiting_customer,
  resolve: STATUS_LOOKS.resolved,
  reopen: { tone: 'info', icon: 'restore' },
  closeDuplicate: { tone: 'neutral', icon: 'content-duplicate' },
};

export const SAVED_REPLY_ICON: IconName = 'message-flash-outline';
