import { MINUTE } from '@models/common/Time';
import type { Machine } from '@models/machines/Machine';
import {
  getActiveAlarmIds,
  isStale,
  type MachineTelemetry,
  machineTelemetry,
  type Sensor,
} from '@models/telemetry/Sensor';
import type { RefusalCode } from '@models/common/Refusal';
import { useNavigator } from '@navigation/hooks';
import { type LiveRecord, useRecord } from '@viewmodels/common/LiveViewModel';
import { useNow } from '@viewmodels/common/SessionViewModel';
import { useModuleBarrier } from '@viewmodels/machines/MachineViewModel';

export interface SensorStatus extends Sensor {
  isStale: boolean;
  alarmIds: string[];
}

export interface TelemetryStatus
  extends Omit<LiveRecord<MachineTelemetry>, 'record'> {
  /** Why this member cannot use the module on the machine. */
  barrier: RefusalCode | null;
  sensors: SensorStatus[];
  alarmCount: number;
  staleCount: number;
  lastReadingAt: number | null;
  openPanel(): void;
}

export function useTelemetryStatus(machine: Machine): TelemetryStatus {
  const navigator = useNavigator();
  const now = useNow(MINUTE);
  const barrier = useModuleBarrier(machine, 'iot');
  const { record, ...loading } = useRecord(
    machineTelemetry,
    barrier ? null : machine.id,
  );
  const sensors = (record?.sensors ?? []).map(sensor => ({
    ...sensor,
    isStale: isStale(sensor, now),
    alarmIds: getActiveAlarmIds(sensor),
  }));
  const times = sensors.map(({ latest }) => latest.at);
  return {
    ...loading,
    barrier,
    sensors,
    alarmCount: sensors.flatMap(({ alarmIds }) => alarmIds).length,
    staleCount: sensors.filter(sensor => sensor.isStale).length,
    lastReadingAt: times.length > 0 ? Math.max(...times) : null,
    openPanel: () => navigator.navigate('Telemetry', { machineId: machine.id }),
  };
}
