import { scopeOf } from '@models/accounts/Access';
import type { EventTopic, HistoryEvent } from '@models/history/HistoryEvent';
import { eventsNewestFirst } from '@models/history/HistoryQueries';
import { useCount } from '@viewmodels/common/CountViewModel';
import { type LiveList, useList } from '@viewmodels/common/LiveViewModel';
import { useMember } from '@viewmodels/common/SessionViewModel';

interface EventFilter {
  topic?: EventTopic;
  from?: number;
  to?: number;
}

/** Newest first. */
export function useMachineEvents(
  machineId: string,
  { topic, ...period }: EventFilter = {},
): LiveList<HistoryEvent> {
  const scope = scopeOf(useMember());
  return useList(eventsNewestFirst({ ...scope, machineId, topic }, period));
}

export function useMachineEventCount(machineId: string): number | null {
  const query = eventsNewestFirst({ ...scopeOf(useMember()), machineId });
  return useCount(`history/${machineId}`, query);
}

/** Newest first, from every machine that the ticket has been on. */
export function useTicketEvents(refId: string | null): LiveList<HistoryEvent> {
  const scope = scopeOf(useMember());
  return useList(refId ? eventsNewestFirst({ ...scope, refId }) : null);
}
