import { scopeOf } from '@models/accounts/Access';
import { publishCatalogue } from '@models/catalogues/CatalogueOperations';
import { mayRun } from '@models/common/Operation';
import type { RefusalCode } from '@models/common/Refusal';
import type { Machine } from '@models/machines/Machine';
import { machineModels } from '@models/machines/MachineModel';
import { type Order, ordersNewestFirst } from '@models/orders/Order';
import { useNavigator } from '@navigation/hooks';
import {
  type LiveList,
  useList,
  useRecord,
} from '@viewmodels/common/LiveViewModel';
import { useMember } from '@viewmodels/common/SessionViewModel';
import { useModuleBarrier } from '@viewmodels/machines/MachineViewModel';

export function useMachineOrders(machine: Machine): {
  barrier: RefusalCode | null;
  list: LiveList<Order>;
} {
  const barrier = useModuleBarrier(machine, 'parts');
  const filters = { ...scopeOf(useMember()), machineId: machine.id };
  return {
    barrier,
    list: useList(barrier ? null : ordersNewestFirst(filters)),
  };
}

/** `openCatalogue` is null until one is published, and `openEditor` for all but admins. */
export function useCatalogueLinks({
  id: machineId,
  modelId,
}: Machine): Record<'openCatalogue' | 'openEditor', (() => void) | null> {
  const { navigate } = useNavigator();
  const model = useRecord(machineModels, modelId).record;
  return {
    openCatalogue: model?.catalogueId
      ? () => navigate('Catalogue', { machineId }, { pop: true })
      : null,
    openEditor: mayRun(useMember(), publishCatalogue)
      ? () => navigate('CatalogueEditor', { modelId })
      : null,
  };
}
