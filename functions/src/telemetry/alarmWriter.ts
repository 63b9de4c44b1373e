import { randomUUID } from 'node:crypto';
import { isEqual } from 'es-toolkit';
import { profilesByName } from '@models/accounts/AccountQueries';
import {
  type Profile,
  type Role,
  ROLES,
  STAFF_ROLES,
} from '@models/accounts/User';
import { DAY } from '@models/common/Time';
import type { HistoryEvent } from '@models/history/HistoryEvent';
import type { Machine } from '@models/machines/Machine';
import { type Alarm, alarms, type Episode } from '@models/telemetry/Alarm';
import { formatAlarmTitle } from '@models/telemetry/AlarmText';
import type { SensorLimit } from '@models/telemetry/SensorLimit';
import { loadStaffRoster } from '@server/accounts/staffRoster';
import { raiseAlert } from '@server/alerts/raiseAlert';
import { loadOrganization } from '@server/pipeline/context';
import { type Desk, loadCase } from '@server/tickets/desk';
import {
  cancelPlannedWorkOrder,
  createWorkOrder,
} from '@server/workOrders/workOrderRecords';
import { appendAlarmEvent } from './alarmEvents';
import { attachTicket, openAlarmTicket } from './alarmTickets';
import type { Detection, SensorUpdate } from './detectAlarms';

type Recipient = Pick<Profile, 'id' | 'role'>;

const WORK_ORDER_DUE_MS = 3 * DAY;

/** Writes one machine's alarms with their events, alerts, work orders and tickets. Calls must not overlap. */
export class AlarmWriter {
  private recipients?: Promise<Recipient[]>;

  constructor(private readonly desk: Desk, private readonly machine: Machine) {}

  /** Leaves exactly one alarm for the detected episode, and returns its id. */
  async writeEpisode(
    update: SensorUpdate,
    detection: Detection,
  ): Promise<string | null> {
    const [first, ...duplicates] = detection.existing;
    let alarm = first ?? (await this.raiseAlarm(update, detection));
    if (!alarm) {
      return null;
    }
    for (const duplicate of duplicates) {
      alarm = await this.mergeAlarm(duplicate, alarm);
    }
    await this.updateAlarm(alarm, detection.episode);
    return alarm.id;
  }

  /** Returns null where the limit has been deleted since the episode's readings arrived. */
  private async raiseAlarm(
    { sensor, limit }: SensorUpdate,
    { seriesKey, rule: { direction, threshold }, episode }: Detection,
  ): Promise<Alarm | null> {
    if (!limit || threshold === null) {
      return null;
    }
    const { desk, machine } = this;
    const alarm: Alarm = {
      ...episode,
      id: randomUUID(),
      orgId: machine.orgId,
      customerId: machine.customerId,
      machineId: machine.id,
      sensor: sensor.name,
      unit: sensor.unit,
      direction,
      threshold,
      status: 'active',
      seriesKey,
      mergedInto: null,
      ticketId: null,
      workOrderId: null,
      createdAt: desk.now,
    };
    const event = await appendAlarmEvent(desk, machine, alarm, 'alarm.raised', {
      reading: alarm.triggerValue,
      happenedAt: alarm.triggeredAt,
    });
    await this.alertRoles(
      event,
      event.audience === 'staff' ? STAFF_ROLES : ROLES,
    );
    alarm.workOrderId = await this.planWorkOrder(alarm, limit);
    const { ticketPriority: priority, language } = limit;
    if (priority) {
      alarm.ticketId = await openAlarmTicket(desk, alarm, priority, language);
    }
    desk.work.put(alarms, alarm);
    return alarm;
  }

  private async planWorkOrder(
    alarm: Alarm,
    { checklist, language }: SensorLimit,
  ): Promise<string | null> {
    const { desk, machine } = this;
    const { enabledModules } = await loadOrganization(desk);
    if (!enabledModules.includes('maintenance')) {
      return null;
    }
    const { workOrder, event } = await createWorkOrder(desk, machine, {
      type: 'predictive',
      title: formatAlarmTitle(alarm, language),
      planId: null,
      alarmId: alarm.id,
      ticketId: null,
      dueAt: desk.now + WORK_ORDER_DUE_MS,
      checklist,
    });
    await this.alertRoles(event, ['admin']);
    return workOrder.id;
  }

  private async updateAlarm(alarm: Alarm, episode: Episode): Promise<void> {
    const { desk, machine } = this;
    const status = episode.recoveredAt === null ? 'active' : 'recovered';
    const updated: Alarm = { ...alarm, ...episode, status };
    if (!isEqual(updated, alarm)) {
      desk.work.put(alarms, updated);
    }
    if (status !== alarm.status) {
      const kind = status === 'active' ? 'alarm.resumed' : 'alarm.recovered';
      await appendAlarmEvent(desk, machine, updated, kind, {
        happenedAt: episode.recoveredAt ?? episode.lastBreach.at,
      });
    }
  }

  /** Returns `survivor`, which takes over the duplicate's ticket if it has none. */
  private async mergeAlarm(duplicate: Alarm, survivor: Alarm): Promise<Alarm> {
    const { desk, machine } = this;
    desk.work.put(alarms, {
      ...duplicate,
      status: 'merged',
      seriesKey: null,
      mergedInto: survivor.id,
    });
    await appendAlarmEvent(desk, machine, duplicate, 'alarm.merged', {
      mergedInto: survivor.id,
    });
    if (duplicate.workOrderId && survivor.workOrderId) {
      await cancelPlannedWorkOrder(desk, machine, duplicate.workOrderId);
    }
    if (!duplicate.ticketId) {
      return survivor;
    }
    if (!survivor.ticketId) {
      return attachTicket(desk, survivor, duplicate.ticketId);
    }
    await this.closeUntouchedTicket(duplicate.ticketId);
    return survivor;
  }

  /** A ticket that has been assigned or written on is left for staff to merge. */
  private async closeUntouchedTicket(ticketId: string): Promise<void> {
    const ticketCase = await loadCase(this.desk, ticketId);
    const { status, lastActivity, createdAt } = ticketCase.ticket;
    if (status === 'open' && lastActivity.at === createdAt) {
      ticketCase.advance(ticketCase.plan({ kind: 'closeDuplicate' }));
    }
  }

  private async alertRoles(
    event: HistoryEvent,
    roles: readonly Role[],
  ): Promise<void> {
    this.recipients ??= this.loadRecipients();
    const userIds = (await this.recipients)
      .filter(profile => roles.some(role => role === profile.role))
      .map(({ id }) => id);
    raiseAlert(this.desk, event, userIds);
  }

  private async loadRecipients(): Promise<Recipient[]> {
    const { work } = this.desk;
    const { orgId, customerId } = this.machine;
    const [roster, customerUsers] = await Promise.all([
      loadStaffRoster(work, orgId),
      customerId
        ? work.query(profilesByName({ orgId, customerId, active: true }))
        : [],
    ]);
    return [...roster.members, ...customerUsers];
  }
}
