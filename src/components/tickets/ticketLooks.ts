import type { Priority } from '@models/sla/SlaPolicy';
import type { TicketStatus } from '@models/tickets/TicketStatus';
import { glyphs, type IconName, type Tone } from '@ui';

interface Look {
  tone: Tone;
  icon: IconName;
}

export const STATUS_LOOKS: Record<TicketStatus, Look> = {
  open: { tone: 'neutral', icon: 'circle-outline' },
  in_progress: { tone: 'info', icon: 'progress-wrench' },
  waiting_customer: { tone: 'warning', icon: 'account-clock-outline' },
  resolved: { tone: 'success', icon: glyphs.check },
  closed: { tone: 'success', icon: glyphs.locked },
};

export const PRIORITY_LOOKS: Record<Priority, Look> = {
  low: { tone: 'neutral', icon: 'arrow-down' },
  normal: { tone: 'neutral', icon: 'equal' },
  high: { tone: 'warning', icon: 'arrow-up' },
  critical: { tone: 'danger', icon: 'fire' },
};
