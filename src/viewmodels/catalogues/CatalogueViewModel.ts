import { useState } from 'react';
import {
  type Catalogue,
  type CatalogueItem,
  cataloguesByModel,
} from '@models/catalogues/Catalogue';
import type { RefusalCode } from '@models/common/Refusal';
import { type Machine, machines } from '@models/machines/Machine';
import { useNavigator, useParams } from '@navigation/hooks';
import {
  type LiveRecord,
  useFirstRecord,
  useRecord,
} from '@viewmodels/common/LiveViewModel';
import { useModuleBarrier } from '@viewmodels/machines/MachineViewModel';

export function useCatalogueMachine(): LiveRecord<Machine> & {
  goBack(): void;
} {
  const { machineId } = useParams<'Catalogue'>();
  return { ...useRecord(machines, machineId), goBack: useNavigator().goBack };
}

export interface CataloguePage {
  barrier: RefusalCode | null;
  catalogue: LiveRecord<Catalogue>;
  /** The item whose sheet is open. */
  sheetItem: CatalogueItem | null;
  openSheet(item: CatalogueItem): void;
  closeSheet(): void;
  openTicket(title: string): void;
}

export function useCataloguePage(machine: Machine): CataloguePage {
  const { navigate } = useNavigator();
  const { id: machineId, orgId, modelId } = machine;
  const barrier = useModuleBarrier(machine, 'parts');
  const [sheetItem, setSheetItem] = useState<CatalogueItem | null>(null);
  return {
    barrier,
    catalogue: useFirstRecord(
      barrier ? null : cataloguesByModel({ orgId, modelId }),
    ),
    sheetItem,
    openSheet: setSheetItem,
    closeSheet: () => setSheetItem(null),
    openTicket(title) {
      setSheetItem(null);
      navigate('NewTicket', { machineId, title });
    },
  };
}
