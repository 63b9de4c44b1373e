import { isStaff } from '@models/accounts/Access';
import { mayRun } from '@models/common/Operation';
import type { Machine } from '@models/machines/Machine';
import { addDocument } from '@models/manuals/DocumentOperations';
import { useNavigator, useParams } from '@navigation/hooks';
import { concatLists, type LiveList } from '@viewmodels/common/LiveViewModel';
import {
  useMember,
  useOrganization,
} from '@viewmodels/common/SessionViewModel';
import {
  type TicketRow,
  useQueueCount,
  useTicketRows,
} from '@viewmodels/tickets/TicketRowsViewModel';
import { useModuleBarrier } from './MachineViewModel';

const TABS = ['tickets', 'maintenance', 'manuals', 'parts', 'history'] as const;
export type MachineTab = (typeof TABS)[number];

export function useMachineTabs(): {
  tabs: MachineTab[];
  tab: MachineTab;
  setTab(tab: MachineTab): void;
} {
  const navigator = useNavigator();
  const params = useParams<'Machine'>();
  const enabledModules = useOrganization()?.enabledModules ?? [];
  const tabs = TABS.filter(
    tab =>
      tab === 'tickets' || tab === 'history' || enabledModules.includes(tab),
  );
  return {
    tabs,
    tab: tabs.find(tab => tab === params.tab) ?? 'tickets',
    setTab: tab => navigator.setParams({ tab }),
  };
}

/** Open tickets by next deadline, then finished ones. */
export function useMachineTickets({ id: machineId }: Machine): {
  list: LiveList<TicketRow>;
  count: number | null;
  open(row: TicketRow): void;
} {
  const navigator = useNavigator();
  const filters = { machineId };
  const unfinished = useTicketRows({ filters });
  const finished = useTicketRows({ queue: 'finished', filters });
  const unfinishedCount = useQueueCount('open', filters);
  const finishedCount = useQueueCount('finished', filters);
  return {
    list: concatLists(unfinished, finished),
    count:
      unfinishedCount === null || finishedCount === null
        ? null
        : unfinishedCount + finishedCount,
    open: ({ id }) => navigator.navigate('Ticket', { ticketId: id }),
  };
}

/** The screens that hold more than a tab shows; null where one is closed to the member. */
export function useTabLinks(
  machine: Machine,
): Record<
  'upload' | 'documents' | 'articles' | 'fullHistory',
  (() => void) | null
> {
  const { navigate } = useNavigator();
  const member = useMember();
  const { id: machineId, modelId } = machine;
  return {
    upload: mayRun(member, addDocument)
      ? () => navigate('DocumentForm', { modelId })
      : null,
    documents: isStaff(member)
      ? () => navigate('Documents', { modelId })
      : null,
    articles: useModuleBarrier(machine, 'knowledge')
      ? null
      : () => navigate('Articles', { machineId }),
    fullHistory: () => navigate('History', { machineId }),
  };
}
