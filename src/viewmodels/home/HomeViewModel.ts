import { isStaff, scopeOf } from '@models/accounts/Access';
import { alertsNewestFirst } from '@models/alerts/Alert';
import { mayRun } from '@models/common/Operation';
import { MINUTE } from '@models/common/Time';
import { IN_SERVICE, type Machine } from '@models/machines/Machine';
import { decideClaim } from '@models/machines/MachineOperations';
import { machinesBySerial } from '@models/machines/MachineQueries';
import { type Queue, queueQuery } from '@models/tickets/TicketQueues';
import { useNavigator } from '@navigation/hooks';
import { useStoreSelector } from '@store/hooks';
import { selectUser } from '@store/selectors';
import { useCount } from '@viewmodels/common/CountViewModel';
import { type LiveList, useList } from '@viewmodels/common/LiveViewModel';
import {
  useMember,
  useNow,
  useOrganization,
} from '@viewmodels/common/SessionViewModel';
import {
  type MachineGroup,
  useMachineCount,
} from '@viewmodels/machines/MachinesViewModel';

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
  machines: LiveList<Machine>;
  claimsToConfirm: number;
  open(screen: 'Scanner' | 'Alerts' | 'Account' | 'NewTicket'): void;
  openQueue(queue: Queue): void;
  openMachines(group?: MachineGroup): void;
  openMachine(machine: Machine): void;
}

// Home reads this many rows and a few counts, however large the organisation is.
const MACHINES_SHOWN = 4;

/** Offline, a list holds everything that is cached and not just one page. */
const firstOf = <T>(list: LiveList<T>, count: number): LiveList<T> => ({
  ...list,
  items: list.items.slice(0, count),
});

function useQueueFigure(queue: SummedQueue, isShown = true): QueueFigure[] {
  const query = queueQuery(queue, useMember(), useNow(MINUTE));
  const count = useCount(`home/${queue}`, isShown ? query : null);
  return isShown ? [{ queue, count }] : [];
}

function useUnreadAlerts(): number {
  const { orgId, id: userId } = useMember();
  const unread = alertsNewestFirst({ orgId, userId, read: false });
  // Counts have no listener: following the newest alert has them taken again when one arrives.
  useList({ ...unread, pageSize: 1 });
  return useCount('home/alerts', unread) ?? 0;
}

export function useHome(): Home {
  const navigator = useNavigator();
  const member = useMember();
  const claims = useMachineCount('claims') ?? 0;
  const machines = useList({
    ...machinesBySerial({ ...scopeOf(member), state: IN_SERVICE }),
    pageSize: MACHINES_SHOWN,
  });
  return {
    organizationName: useOrganization()?.name ?? '',
    userName: useStoreSelector(state => selectUser(state)?.displayName ?? ''),
    unreadAlerts: useUnreadAlerts(),
    figures: [
      ...useQueueFigure('open'),
      ...useQueueFigure('atRisk', isStaff(member)),
      ...useQueueFigure(isStaff(member) ? 'unassigned' : 'waiting'),
    ],
    machines: firstOf(machines, MACHINES_SHOWN),
    claimsToConfirm: mayRun(member, decideClaim) ? claims : 0,
    open: screen => navigator.navigate(screen),
    openQueue: queue => navigator.navigate('Tickets', { queue }),
    openMachines: group => navigator.navigate('Machines', group && { group }),
    openMachine: ({ id }) => navigator.navigate('Machine', { machineId: id }),
  };
}
