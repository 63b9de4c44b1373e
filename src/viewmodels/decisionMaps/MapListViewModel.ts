import { useTranslation } from 'react-i18next';
import { refusalText } from '@i18n/messages';
import { mayRun } from '@models/common/Operation';
import type { RefusalCode } from '@models/common/Refusal';
import {
  type DecisionMap,
  decisionMapsByTitle,
} from '@models/decisionMaps/DecisionMap';
import { createMap, logMapRun } from '@models/decisionMaps/MapOperations';
import { IN_SERVICE, type Machine, machines } from '@models/machines/Machine';
import { machinesBySerial } from '@models/machines/MachineQueries';
import { moduleBarrier } from '@models/plans/Entitlement';
import { useNavigator, useParams } from '@navigation/hooks';
import {
  type LiveList,
  type LiveRecord,
  useList,
  useRecord,
} from '@viewmodels/common/LiveViewModel';
import {
  useMember,
  useOrganization,
} from '@viewmodels/common/SessionViewModel';
import { type Queued, useQueued } from '@viewmodels/outbox/QueuedViewModel';
import { useActiveRuns } from './ActiveRunsViewModel';

/** Why the member cannot run maps on `machine`. Null if they can, and while either is loading. */
export function useMapBarrier(
  machine: Machine | null,
): { code: RefusalCode; message: string } | null {
  const { i18n } = useTranslation();
  const member = useMember();
  const organization = useOrganization();
  if (!machine || !organization) {
    return null;
  }
  const code = IN_SERVICE.includes(machine.state)
    ? moduleBarrier(member, organization, machine, 'decisionMaps')
    : 'machineArchived';
  return code && { code, message: refusalText(i18n, { code, values: {} }) };
}

export interface MapRow {
  map: DecisionMap;
  isInProgress: boolean;
}

/** The unfinished runs on `machine`, then the other published maps of its model. */
export function useMachineMaps(machine: Machine | null): LiveList<MapRow> {
  const accessible = useMapBarrier(machine) ? null : machine;
  const list = useList(accessible && decisionMapsByTitle(accessible));
  const { runs } = useActiveRuns(accessible?.id);
  const notStarted = list.items.filter(
    ({ id }) => !runs.some(({ map }) => map.id === id),
  );
  return {
    ...list,
    items: [
      ...runs.map(({ map }) => ({ map, isInProgress: true })),
      ...notStarted.map(map => ({ map, isInProgress: false })),
    ],
  };
}

export interface MapList {
  machineId: string | undefined;
  machine: LiveRecord<Machine>;
  selectMachine(machineId: string): void;
  list: LiveList<MapRow>;
  barrier: string | undefined;
  /** Of every machine, so that a refused run can be discarded even if its machine is gone. */
  unsentRuns: Queued<typeof logMapRun>[];
  openMap(mapId: string): void;
  openRun(runId: string): void;
  /** Null for members who may not edit maps. */
  openDrafts: (() => void) | null;
  goBack(): void;
}

/** Undefined unless the member is a customer with exactly one machine. */
function useOnlyMachineId(): string | undefined {
  const { orgId, customerId } = useMember();
  const query = machinesBySerial({ orgId, customerId, state: IN_SERVICE });
  const [first, second] = useList(
    customerId ? { ...query, pageSize: 2 } : null,
  ).items;
  return second ? undefined : first?.id;
}

export function useMapList(): MapList {
  const navigator = useNavigator();
  const onlyMachineId = useOnlyMachineId();
  const { machineId = onlyMachineId } = useParams<'DecisionMaps'>();
  const machine = useRecord(machines, machineId);
  return {
    machineId,
    machine,
    selectMachine: id => navigator.setParams({ machineId: id }),
    list: useMachineMaps(machine.record),
    barrier: useMapBarrier(machine.record)?.message,
    unsentRuns: useQueued(logMapRun).filter(({ sent }) => !sent),
    openMap: mapId =>
      machineId && navigator.navigate('MapRunner', { machineId, mapId }),
    openRun: runId => navigator.navigate('MapRun', { runId }),
    openDrafts: mayRun(useMember(), createMap)
      ? () => navigator.navigate('MapDrafts')
      : null,
    goBack: navigator.goBack,
  };
}

export function useMachineMapsRow(machine: Machine): {
  rows: MapRow[];
  openList(): void;
} {
  const navigator = useNavigator();
  return {
    rows: useMachineMaps(machine).items,
    openList: () =>
      navigator.navigate('DecisionMaps', { machineId: machine.id }),
  };
}
