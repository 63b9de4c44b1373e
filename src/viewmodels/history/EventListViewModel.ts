import { scopeOf } from '@models/accounts/Access';
import type { EventTopic, HistoryEvent } from '@models/history/HistoryEvent';
import { eventsNewestFirst } from '@models/history/HistoryQueries';
import { useCount } from '@viewmodels/common/CountViewModel';
import { type LiveList, useList } from '@viewmodels/common/LiveViewModel';
import { useMember } from '@viewmodels/common/SessionViewModel';
import { useCheckpointRecorder } from './CheckpointsViewModel';

interface EventFilter {
  topic?: EventTopic;
  from?: number;
  to?: number;
}

/** Newest first. The newest event of the unfiltered list becomes a checkpoint for verification. */
export function useMachineEvents(
  machineId: string,
  { topic, ...period }: EventFilter = {},
): LiveList<HistoryEvent> {
  const scope = scopeOf(useMember());
  const events = useList(
    eventsNewestFirst({ ...scope, machineId, topic }, period),
  );
  const includesHead = topic === undefined && period.to === undefined;
  useCheckpointRecorder(machineId, includesHead ? events.items[0] : undefined);
  return events;
}

export function useMachineEventCount(machineId: string): number | null {
  const query = eventsNewestFirst({ ...scopeOf(useMember()), machineId });
  return useCount(`history/${machineId}`, query);
}
