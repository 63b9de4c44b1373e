import type { HistoryEvent } from '@models/history/HistoryEvent';
import type { Machine } from '@models/machines/Machine';
import type { Alarm } from '@models/telemetry/Alarm';
import { appendModuleEvent } from '@server/history/moduleEvents';
import type { Context } from '@server/pipeline/context';

type AlarmEventKind = `alarm.${
  | 'raised'
  | 'recovered'
  | 'resumed'
  | 'merged'
  | 'dismissed'
  | 'transferred'}`;

/** Requires the machine's history head to be loaded. */
export function appendAlarmEvent(
  context: Context,
  machine: Machine,
  { id, customerId, sensor, unit, direction, threshold }: Alarm,
  kind: AlarmEventKind,
  facts: HistoryEvent['facts'] = {},
): Promise<HistoryEvent> {
  return appendModuleEvent(context, machine, 'iot', {
    kind,
    refId: id,
    customerId,
    facts: { sensor, unit, direction, threshold, ...facts },
  });
}
