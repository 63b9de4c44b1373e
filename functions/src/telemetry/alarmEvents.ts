import type { HistoryEvent } from '@models/history/HistoryEvent';
import type { Machine } from '@models/machines/Machine';
import type { Alarm } from '@models/telemetry/Alarm';
import { newLog } from '@server/history/machineLog';
import { getModuleAudience } from '@server/machines/moduleAudience';
import type { Context } from '@server/pipeline/context';

type AlarmEventKind = `alarm.${
  | 'raised'
  | 'recovered'
  | 'resumed'
  | 'merged'
  | 'dismissed'}`;

/** Requires the machine's history head to be loaded. */
export async function appendAlarmEvent(
  context: Context,
  machine: Machine,
  { id, customerId, sensor, unit, direction, threshold }: Alarm,
  kind: AlarmEventKind,
  facts: HistoryEvent['facts'] = {},
): Promise<HistoryEvent> {
  return newLog(context, machine.id).append({
    kind,
    refId: id,
    customerId,
    audience: await getModuleAudience(context, machine, 'iot'),
    facts: { sensor, unit, direction, threshold, ...facts },
  });
}
