import { STAFF_ROLES } from '@models/accounts/User';
import type { RouteTable } from '@navigation/Route';
import AlarmScreen from '@views/telemetry/AlarmScreen';
import AlarmsScreen from '@views/telemetry/AlarmsScreen';
import LimitFormScreen from '@views/telemetry/LimitFormScreen';
import LimitsScreen from '@views/telemetry/LimitsScreen';
import TelemetryScreen from '@views/telemetry/TelemetryScreen';

export type TelemetryParams = {
  Telemetry: { machineId: string; tab?: string };
  Alarms: undefined;
  Alarm: { alarmId: string };
  Limits: undefined;
  /** With `targetId` it edits that limit. `modelId` and `machineId` are suggested for a new one. */
  LimitForm:
    | {
        sensor: string;
        targetId?: string;
        modelId?: string;
        machineId?: string;
      }
    | undefined;
};

const staffOnly = { module: 'iot', roles: STAFF_ROLES } as const;

export const telemetryRoutes: RouteTable<TelemetryParams> = {
  Telemetry: {
    screen: TelemetryScreen,
    path: 'machines/:machineId/sensors',
    module: 'iot',
  },
  Alarm: { screen: AlarmScreen, path: 'alarms/:alarmId', module: 'iot' },
  Alarms: { screen: AlarmsScreen, path: 'alarms', ...staffOnly },
  Limits: { screen: LimitsScreen, path: 'limits', ...staffOnly },
  LimitForm: { screen: LimitFormScreen, path: 'limits/form', ...staffOnly },
};
