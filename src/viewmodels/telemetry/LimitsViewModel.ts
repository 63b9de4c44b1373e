import { machines } from '@models/machines/Machine';
import { machineModels } from '@models/machines/MachineModel';
import {
  type LimitSet,
  limitSetsInOrganization,
} from '@models/telemetry/SensorLimit';
import { useNavigator } from '@navigation/hooks';
import {
  type LiveList,
  useList,
  useRecord,
} from '@viewmodels/common/LiveViewModel';
import { useMember } from '@viewmodels/common/SessionViewModel';

export function useLimitsPage(): {
  sets: LiveList<LimitSet>;
  addLimit(): void;
  editLimit(targetId: string, sensor: string): void;
  goBack(): void;
} {
  const navigator = useNavigator();
  return {
    sets: useList(limitSetsInOrganization({ orgId: useMember().orgId })),
    addLimit: () => navigator.navigate('LimitForm'),
    editLimit: (targetId, sensor) =>
      navigator.navigate('LimitForm', { targetId, sensor }),
    goBack: navigator.goBack,
  };
}

/** The model's name or the machine's serial. Empty while it loads. */
export function useTargetName({ id, targetType }: LimitSet): string {
  const isModel = targetType === 'model';
  const model = useRecord(machineModels, isModel ? id : null).record;
  const machine = useRecord(machines, isModel ? null : id).record;
  return model?.name ?? machine?.serial ?? '';
}
