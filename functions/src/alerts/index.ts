import type { Subject } from '@server/pipeline/subject';
import { deliverDueAlerts } from './deliverySweep';
import {
  acknowledgeTicketHandler,
  escalateDueTickets,
} from './ticketEscalationHandlers';

export const alerts: Subject = {
  handlers: [acknowledgeTicketHandler],
  sweeps: [deliverDueAlerts, escalateDueTickets],
};
