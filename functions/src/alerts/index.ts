import type { Subject } from '@server/pipeline/subject';
import { deliverDueAlerts } from './deliverySweep';
import {
  acknowledgeTicketHandler,
  escalateDueTickets,
} from './ticketEscalationHandlers';
import {
  acknowledgeTriageHandler,
  escalateDueTriageItems,
} from './triageEscalation';

export const alerts: Subject = {
  handlers: [acknowledgeTicketHandler, acknowledgeTriageHandler],
  sweeps: [deliverDueAlerts, escalateDueTickets, escalateDueTriageItems],
};
