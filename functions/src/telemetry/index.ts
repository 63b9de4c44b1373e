import type { Subject } from '@server/pipeline/subject';
import { alarmTicketHandler } from './alarmTickets';
import { limitHandlers } from './limits';
import { sensorHandlers } from './sensors';

export const telemetry: Subject = {
  handlers: [...limitHandlers, ...sensorHandlers, alarmTicketHandler],
};
