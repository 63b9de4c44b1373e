import { useState } from 'react';
import { isStaff, scopeOf } from '@models/accounts/Access';
import {
  IN_SERVICE,
  type Machine,
  type MachineState,
  OUT_OF_SERVICE,
} from '@models/machines/Machine';
import { machinesBySerial } from '@models/machines/MachineQueries';
import { useNavigator, useParams } from '@navigation/hooks';
import { useCount } from '@viewmodels/common/CountViewModel';
import { useMember } from '@viewmodels/common/SessionViewModel';
import {
  type DirectorySearch,
  machineDirectory,
  type MachineFilter,
  useDirectorySearch,
} from './PickerViewModel';

export const MACHINE_GROUPS = ['inService', 'claims', 'archived'] as const;
export type MachineGroup = (typeof MACHINE_GROUPS)[number];

const STATES: Record<MachineGroup, readonly MachineState[]> = {
  inService: IN_SERVICE,
  claims: ['claimed'],
  archived: OUT_OF_SERVICE,
};

export function useMachineCount(
  group: MachineGroup | null,
  filter: MachineFilter = {},
): number | null {
  const scope = scopeOf(useMember());
  return useCount(
    ['machines', group, filter.customerId, filter.modelId].join('/'),
    group && machinesBySerial({ ...filter, ...scope, state: STATES[group] }),
  );
}

export interface Machines extends DirectorySearch<Machine> {
  group: MachineGroup;
  setGroup(group: MachineGroup): void;
  counts: Partial<Record<MachineGroup, number | null>>;
  mayFilter: boolean;
  /** Null while the filters are put away. */
  filter: MachineFilter | null;
  setFilter(filter: MachineFilter | null): void;
  open(machine: Machine): void;
  scan(): void;
  goBack(): void;
}

export function useMachines(): Machines {
  const navigator = useNavigator();
  const params = useParams<'Machines'>();
  const group =
    MACHINE_GROUPS.find(known => known === params.group) ?? 'inService';
  const { customerId, modelId } = params;
  const mayFilter = isStaff(useMember());
  const [filter, setFilter] = useState<MachineFilter | null>(
    mayFilter && (customerId || modelId) ? { customerId, modelId } : null,
  );
  const applied = filter ?? {};

  return {
    ...useDirectorySearch(machineDirectory(STATES[group], applied)),
    group,
    setGroup: chosen => navigator.setParams({ group: chosen }),
    counts: {
      inService: useMachineCount('inService', applied),
      claims: useMachineCount('claims', applied),
    },
    mayFilter,
    filter,
    setFilter,
    open: ({ id }) => navigator.navigate('Machine', { machineId: id }),
    scan: () => navigator.navigate('Scanner'),
    goBack: navigator.goBack,
  };
}
