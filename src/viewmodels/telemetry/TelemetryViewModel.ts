import { useState } from 'react';
import { createApiKey } from '@models/api/ApiKeyOperations';
import { mayRun } from '@models/common/Operation';
import { type Machine, machines } from '@models/machines/Machine';
import { saveLimit } from '@models/telemetry/TelemetryOperations';
import { useNavigator, useParams } from '@navigation/hooks';
import { type LiveRecord, useRecord } from '@viewmodels/common/LiveViewModel';
import { useMember } from '@viewmodels/common/SessionViewModel';
import {
  type TelemetryStatus,
  useTelemetryStatus,
} from './TelemetryStatusViewModel';

export type TelemetryTab = 'sensors' | 'alarms';

export interface TelemetryPanel {
  status: TelemetryStatus;
  tab: TelemetryTab;
  setTab(tab: TelemetryTab): void;
  /** The sensor whose chart is shown. */
  expandedName: string | null;
  toggleSensor(name: string): void;
  openLimits: (() => void) | null;
  openApiKeys: (() => void) | null;
}

export function useTelemetryPage(): {
  machine: LiveRecord<Machine>;
  goBack(): void;
} {
  const { machineId } = useParams<'Telemetry'>();
  return {
    machine: useRecord(machines, machineId),
    goBack: useNavigator().goBack,
  };
}

export function useTelemetryPanel(machine: Machine): TelemetryPanel {
  const navigator = useNavigator();
  const member = useMember();
  const params = useParams<'Telemetry'>();
  const status = useTelemetryStatus(machine);
  const [selection, setSelection] = useState<{ name: string | null }>();

  const { sensors } = status;
  const defaultSensor =
    sensors.find(({ alarmIds }) => alarmIds.length > 0) ?? sensors[0];
  const expandedName = (selection ?? defaultSensor)?.name ?? null;
  return {
    status,
    tab: params.tab === 'alarms' ? 'alarms' : 'sensors',
    setTab: tab => navigator.setParams({ tab }),
    expandedName,
    toggleSensor: name =>
      setSelection({ name: name === expandedName ? null : name }),
    openLimits: mayRun(member, saveLimit)
      ? () => navigator.navigate('Limits')
      : null,
    openApiKeys: mayRun(member, createApiKey)
      ? () => navigator.navigate('ApiKeys')
      : null,
  };
}
