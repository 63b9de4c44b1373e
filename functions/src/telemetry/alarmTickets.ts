import { randomUUID } from 'node:crypto';
import { users } from '@models/accounts/User';
import { type Language, supportedLanguage } from '@models/common/Language';
import { Refusal } from '@models/common/Refusal';
import type { Priority } from '@models/sla/SlaPolicy';
import { type Alarm, alarms } from '@models/telemetry/Alarm';
import {
  formatAlarmDescription,
  formatAlarmTitle,
} from '@models/telemetry/AlarmText';
import { createAlarmTicket } from '@models/telemetry/TelemetryOperations';
import { TICKET_LIMITS } from '@models/tickets/TicketLimits';
import { openTicket } from '@models/tickets/TicketOperations';
import {
  loadMachineWithLog,
  machineReads,
  requireModule,
} from '@server/machines/loadMachine';
import { loadVisible } from '@server/pipeline/context';
import { type Desk, handleAtDesk } from '@server/tickets/desk';
import { openCase } from '@server/tickets/opening';
import { linkWorkOrderToTicket } from '@server/workOrders/workOrderRecords';

/** Stores `alarm` with its ticket, and links its work order to that ticket. */
export async function attachTicket(
  desk: Desk,
  alarm: Alarm,
  ticketId: string,
): Promise<Alarm> {
  const linked = { ...alarm, ticketId };
  desk.work.put(alarms, linked);
  await linkWorkOrderToTicket(desk, alarm.workOrderId, ticketId);
  return linked;
}

export async function openAlarmTicket(
  desk: Desk,
  alarm: Alarm,
  priority: Priority,
  language: Language,
): Promise<string> {
  const title = formatAlarmTitle(alarm, language);
  const opening = openTicket.payload.parse({
    ticketId: randomUUID(),
    machineId: alarm.machineId,
    title: title.slice(0, TICKET_LIMITS.titleLength),
    description: formatAlarmDescription(alarm, language),
    priority,
    channel: 'iot',
  });
  await openCase(desk, opening);
  await attachTicket(desk, alarm, opening.ticketId);
  return opening.ticketId;
}

async function loadSurvivingAlarm(desk: Desk, alarmId: string): Promise<Alarm> {
  const alarm = await loadVisible(desk, alarms, alarmId);
  return alarm.mergedInto ? loadSurvivingAlarm(desk, alarm.mergedInto) : alarm;
}

export const alarmTicketHandler = handleAtDesk(createAlarmTicket, {
  reads: payload => [...machineReads(payload), [alarms, payload.alarmId]],
  async apply(desk, { machineId, alarmId, priority }) {
    const [{ machine }, alarm] = await Promise.all([
      loadMachineWithLog(desk, machineId),
      loadSurvivingAlarm(desk, alarmId),
    ]);
    if (alarm.machineId !== machineId) {
      throw new Refusal('notFound');
    }
    await requireModule(desk, machine, 'iot');
    if (alarm.ticketId) {
      return { ticketId: alarm.ticketId };
    }
    if (alarm.customerId && alarm.customerId !== machine.customerId) {
      throw new Refusal('previousCustomer');
    }
    const user = desk.work.current(users, desk.caller.id);
    const language = supportedLanguage(user?.language ?? '');
    return { ticketId: await openAlarmTicket(desk, alarm, priority, language) };
  },
});
