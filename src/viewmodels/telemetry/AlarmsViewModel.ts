import { useState } from 'react';
import { scopeOf } from '@models/accounts/Access';
import type { InputOf } from '@models/common/Operation';
import { type Machine, machines } from '@models/machines/Machine';
import {
  type Alarm,
  alarms,
  alarmsNewestFirst,
  LISTED_ALARM_STATUSES,
} from '@models/telemetry/Alarm';
import { machineTelemetry, type Sensor } from '@models/telemetry/Sensor';
import { createAlarmTicket } from '@models/telemetry/TelemetryOperations';
import { useNavigator, useParams } from '@navigation/hooks';
import {
  type Confirmation,
  useConfirmation,
} from '@viewmodels/common/ConfirmationViewModel';
import {
  type LiveList,
  type LiveRecord,
  useList,
  useRecord,
} from '@viewmodels/common/LiveViewModel';
import {
  useMember,
  useOrganization,
} from '@viewmodels/common/SessionViewModel';

export type AlarmFilter = 'active' | 'all';

export interface AlarmActions {
  ticketCreation: Confirmation<InputOf<typeof createAlarmTicket>>;
  requestTicket(alarm: Alarm): void;
  openAlarm(alarmId: string): void;
  openTicket(ticketId: string): void;
  openPanel(machineId: string): void;
  /** Null while the maintenance module is off. */
  openWorkOrder: ((workOrderId: string) => void) | null;
}

export function useAlarmActions(): AlarmActions {
  const { navigate } = useNavigator();
  const modules = useOrganization()?.enabledModules ?? [];
  const openTicket = (ticketId: string): void =>
    navigate('Ticket', { ticketId });
  const ticketCreation = useConfirmation(createAlarmTicket, ({ ticketId }) =>
    openTicket(ticketId),
  );
  return {
    ticketCreation,
    requestTicket: ({ id: alarmId, machineId }) =>
      ticketCreation.request({ alarmId, machineId, priority: 'high' }),
    openAlarm: alarmId => navigate('Alarm', { alarmId }),
    openTicket,
    openPanel: machineId => navigate('Telemetry', { machineId }, { pop: true }),
    openWorkOrder: modules.includes('maintenance')
      ? workOrderId => navigate('WorkOrder', { workOrderId }, { pop: true })
      : null,
  };
}

export function useMachineAlarms(machineId: string): LiveList<Alarm> {
  const scope = scopeOf(useMember());
  return useList(
    alarmsNewestFirst({ ...scope, machineId, status: LISTED_ALARM_STATUSES }),
  );
}

/** For staff: the alarms of every machine. */
export function useAlarmsPage(): {
  list: LiveList<Alarm>;
  filter: AlarmFilter;
  setFilter(filter: AlarmFilter): void;
  openLimits(): void;
  goBack(): void;
} {
  const navigator = useNavigator();
  const { orgId } = useMember();
  const [filter, setFilter] = useState<AlarmFilter>('active');
  const status = filter === 'active' ? filter : LISTED_ALARM_STATUSES;
  return {
    list: useList(alarmsNewestFirst({ orgId, status })),
    filter,
    setFilter,
    openLimits: () => navigator.navigate('Limits'),
    goBack: navigator.goBack,
  };
}

export const useAlarmMachine = (alarm: Alarm | null): Machine | null =>
  useRecord(machines, alarm?.machineId).record;

export function useAlarmPage(): {
  alarm: LiveRecord<Alarm>;
  machine: Machine | null;
  /** Null while it loads, and once it has been removed. */
  sensor: Sensor | null;
  goBack(): void;
} {
  const alarm = useRecord(alarms, useParams<'Alarm'>().alarmId);
  const telemetry = useRecord(machineTelemetry, alarm.record?.machineId).record;
  return {
    alarm,
    machine: useAlarmMachine(alarm.record),
    sensor:
      telemetry?.sensors.find(({ name }) => name === alarm.record?.sensor) ??
      null,
    goBack: useNavigator().goBack,
  };
}
