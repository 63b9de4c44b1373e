import { useTranslation } from 'react-i18next';
import { scopeOf } from '@models/accounts/Access';
import type { MapPart } from '@models/decisionMaps/DecisionMap';
import { logMapRun } from '@models/decisionMaps/MapOperations';
import {
  joinLastLines,
  mapRuns,
  type RunResult,
  traceChoices,
} from '@models/decisionMaps/MapRun';
import { IN_SERVICE, machines } from '@models/machines/Machine';
import { moduleBarrier } from '@models/plans/Entitlement';
import type { Ticket } from '@models/tickets/Ticket';
import { TICKET_LIMITS } from '@models/tickets/TicketLimits';
import { ticketsOfMapRun } from '@models/tickets/TicketQueries';
import { useNavigator } from '@navigation/hooks';
import { type Kept, useOfflineCopy } from '@viewmodels/common/KeptViewModel';
import {
  type LiveRecord,
  useList,
  useRecord,
} from '@viewmodels/common/LiveViewModel';
import {
  useMember,
  useOrganization,
} from '@viewmodels/common/SessionViewModel';
import { type Queued, useQueued } from '@viewmodels/outbox/QueuedViewModel';

/** The results of the runs in the outbox, whose payloads hold only ids. */
export const useQueuedResults = (): Kept<RunResult[]> =>
  useOfflineCopy('queuedMapRuns');

export interface LoadedRun extends LiveRecord<RunResult> {
  /** Set until shortly after the run is sent. */
  queued: Queued<typeof logMapRun> | undefined;
}

/** The server's record or, until that arrives, the device's. */
export function useMapRun(runId: string | undefined): LoadedRun {
  const queued = useQueued(logMapRun).find(({ id }) => id === runId);
  const stored = useRecord(mapRuns, queued?.sent === false ? null : runId);
  const [results] = useQueuedResults();
  const record = stored.record ?? results?.find(({ id }) => id === runId);
  return record
    ? { ...stored, record, phase: 'ready', queued }
    : { ...stored, queued };
}

export const useRunTickets = (mapRunId: string): Ticket[] =>
  useList(ticketsOfMapRun({ ...scopeOf(useMember()), mapRunId })).items;

export interface FollowUps {
  openTicket: (() => void) | null;
  /** Null without a part, and where parts cannot be ordered for the machine. */
  orderPart: (() => void) | null;
}

/** `mode` says whether the follow-up's screen replaces the current one. */
export function useFollowUps(
  { id: mapRunId, machineId }: Pick<RunResult, 'id' | 'machineId'>,
  part: MapPart | null,
  mode: 'push' | 'replace',
): FollowUps {
  const navigator = useNavigator();
  const member = useMember();
  const organization = useOrganization();
  const machine = useRecord(machines, machineId).record;
  if (!organization || !machine || !IN_SERVICE.includes(machine.state)) {
    return { openTicket: null, orderPart: null };
  }
  const canOrder =
    part &&
    machine.customerId !== null &&
    !moduleBarrier(member, organization, machine, 'parts');
  return {
    openTicket: () => navigator[mode]('NewTicket', { machineId, mapRunId }),
    orderPart: canOrder
      ? () => navigator[mode]('Cart', { machineId, mapRunId, partId: part.id })
      : null,
  };
}

/** What a ticket starts with when it is opened from a run. Null until the run has loaded. */
export function useRunTicketFields(
  runId: string | undefined,
): { title: string; description: string } | null {
  const { t } = useTranslation('decisionMaps');
  const run = useMapRun(runId).record;
  const trace = run && traceChoices(run, run.choices);
  if (!run || !trace) {
    return null;
  }
  const { text, part } = trace.current;
  const heading = t('ticket.heading', {
    title: run.title,
    version: run.version,
  });
  const lines = [
    ...trace.steps.map(
      ({ node, answer }, index) => `${index + 1}. ${node.text}\n→ ${answer}`,
    ),
    t('ticket.outcome', { text }),
    ...(part ? [`${part.number} ${part.name}`] : []),
  ];
  const maxLength = TICKET_LIMITS.textLength - heading.length - 1;
  return {
    title: run.title,
    description: `${heading}\n${joinLastLines(lines, maxLength)}`,
  };
}
