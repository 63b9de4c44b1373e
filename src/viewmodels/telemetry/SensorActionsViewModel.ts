import type { InputOf } from '@models/common/Operation';
import type { Machine } from '@models/machines/Machine';
import { findLimit, limitSets } from '@models/telemetry/SensorLimit';
import { removeSensor } from '@models/telemetry/TelemetryOperations';
import { useNavigator } from '@navigation/hooks';
import {
  type Confirmation,
  useConfirmation,
} from '@viewmodels/common/ConfirmationViewModel';
import { useRecord } from '@viewmodels/common/LiveViewModel';

interface SensorActions {
  hasLimit: boolean;
  openLimitForm(): void;
  removal: Confirmation<InputOf<typeof removeSensor>>;
}

/** For staff. */
export function useSensorActions(
  machine: Machine,
  sensor: string,
): SensorActions {
  const navigator = useNavigator();
  const machineSet = useRecord(limitSets, machine.id).record;
  const modelSet = useRecord(limitSets, machine.modelId).record;
  const sets = [machineSet, modelSet].filter(set => set !== null);
  const limit = findLimit(sets, sensor);
  return {
    hasLimit: limit !== null,
    openLimitForm: () =>
      navigator.navigate(
        'LimitForm',
        limit
          ? { sensor, targetId: limit.targetId }
          : { sensor, machineId: machine.id, modelId: machine.modelId },
      ),
    removal: useConfirmation(removeSensor),
  };
}
