import { isStaff, scopeOf } from '@models/accounts/Access';
import { mayRun } from '@models/common/Operation';
import { IN_SERVICE, type Machine } from '@models/machines/Machine';
import { decideClaim } from '@models/machines/MachineOperations';
import { machinesBySerial } from '@models/machines/MachineQueries';
import type { Queue } from '@models/tickets/TicketQueues';
import { useNavigator } from '@navigation/hooks';
import { useStoreSelector } from '@store/hooks';
import { selectUser } from '@store/selectors';
import { useUnreadAlertCount } from '@viewmodels/alerts/AlertsViewModel';
import { type LiveList, useList } from '@viewmodels/common/LiveViewModel';
import {
  useMember,
  useOrganization,
} from '@viewmodels/common/SessionViewModel';
import {
  type MachineGroup,
  useMachineCount,
} from '@viewmodels/machines/MachinesViewModel';
import {
  type TicketRow,
  useQueueCount,
  useTicketRows,
} from '@viewmodels/tickets/TicketRowsViewModel';

type SummedQueue = Exclude<Queue, 'mine' | 'finished'>;

export interface QueueFigure {
  queue: SummedQueue;
  count: number | null;
}

export interface Home {
  organizationName: string;
  userName: string;
  unreadAlerts: number;
  figures: QueueFigure[];
  tickets: LiveList<TicketRow>;
  machines: LiveList<Machine>;
  claimsToConfirm: number;
  open(
    screen:
      | 'Scanner'
      | 'Alerts'
      | 'Privacy'
      | 'Settings'
      | 'OnCall'
      | 'Notifications',
  ): void;
  openQueue(queue: Queue): void;
  openTicket(row: TicketRow): void;
  openMachines(group?: MachineGroup): void;
  openMachine(machine: Machine): void;
}

// Home reads this many rows and a few counts, however large the organisation is.
const TICKETS_SHOWN = 3;
const MACHINES_SHOWN = 4;

/** Offline, a list holds everything that is cached and not just one page. */
const firstOf = <T>(list: LiveList<T>, count: number): LiveList<T> => ({
  ...list,
  items: list.items.slice(0, count),
});

function useQueueFigure(queue: SummedQueue, isShown = true): QueueFigure[] {
  const count = useQueueCount(isShown ? queue : null);
  return isShown ? [{ queue, count }] : [];
}

export function useHome(): Home {
  const navigator = useNavigator();
  const member = useMember();
  const claims = useMachineCount(mayRun(member, decideClaim) ? 'claims' : null);
  const tickets = useTicketRows({ pageSize: TICKETS_SHOWN });
  const unsent = tickets.items.filter(row => row.queued).length;
  const machines = useList({
    ...machinesBySerial({ ...scopeOf(member), state: IN_SERVICE }),
    pageSize: MACHINES_SHOWN,
  });
  return {
    organizationName: useOrganization()?.name ?? '',
    userName: useStoreSelector(state => selectUser(state)?.displayName ?? ''),
    unreadAlerts: useUnreadAlertCount(),
    figures: [
      ...useQueueFigure('open'),
      ...useQueueFigure('atRisk', isStaff(member)),
      ...useQueueFigure(isStaff(member) ? 'unassigned' : 'waiting'),
    ],
    tickets: firstOf(tickets, unsent + TICKETS_SHOWN),
    machines: firstOf(machines, MACHINES_SHOWN),
    claimsToConfirm: claims ?? 0,
    open: screen => navigator.navigate(screen),
    openQueue: queue => navigator.navigate('Tickets', { queue }),
    openTicket: ({ id }) => navigator.navigate('Ticket', { ticketId: id }),
    openMachines: group => navigator.navigate('Machines', group && { group }),
    openMachine: ({ id }) => navigator.navigate('Machine', { machineId: id }),
  };
}
