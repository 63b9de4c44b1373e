import { useState } from 'react';
import { useServices, useUserSession } from '@context/ServicesContext';
import { Refusal } from '@models/common/Refusal';
import {
  type DecisionMap,
  decisionMaps,
} from '@models/decisionMaps/DecisionMap';
import { logMapRun } from '@models/decisionMaps/MapOperations';
import {
  type ActiveRun,
  buildRunResult,
  type RunTrace,
  traceChoices,
} from '@models/decisionMaps/MapRun';
import { machines } from '@models/machines/Machine';
import { useNavigator, useParams } from '@navigation/hooks';
import { newId } from '@services/server/api';
import { type LiveRecord, useRecord } from '@viewmodels/common/LiveViewModel';
import { type Task, useTask } from '@viewmodels/common/OperationViewModel';
import { useQueued } from '@viewmodels/outbox/QueuedViewModel';
import { useActiveRuns } from './ActiveRunsViewModel';
import { useMapBarrier } from './MapListViewModel';
import {
  type FollowUps,
  useFollowUps,
  useQueuedResults,
} from './MapRunViewModel';

/** Each of `finishRun` and the follow-ups logs the run, and then leaves the runner. */
export interface MapRunner extends FollowUps {
  title: string | undefined;
  serial: string | undefined;
  /** Null if there is a `barrier`, and while `absence` applies. */
  trace: RunTrace | null;
  barrier: string | undefined;
  absence: Omit<LiveRecord<unknown>, 'record'>;
  /** What has happened to the map since the run began. */
  change: 'superseded' | 'withdrawn' | null;
  choices: number[];
  setChoices(choices: number[]): void;
  finishRun(): void;
  busy: boolean;
  error: string | undefined;
  close(): void;
}

/** Adds a finished run to the outbox under the run's id, so that a repeat is logged once. */
function useRunLogging(): Task<[ActiveRun], void> {
  const { clock } = useServices();
  const { outbox, userId } = useUserSession();
  const queuedIds = useQueued(logMapRun).map(({ id }) => id);
  const [, setResults] = useQueuedResults();
  return useTask(async run => {
    const finishedAt = Math.round(clock.now());
    const result = buildRunResult(run, { userId, finishedAt });
    if (!result) {
      throw new Refusal('pathNotInMap', { version: run.map.version });
    }
    const { id, machineId, mapId, version, path, choices } = result;
    await outbox.add(logMapRun, {
      id,
      lane: id,
      payload: {
        runId: id,
        machineId,
        mapId,
        version,
        path,
        choices,
        finishedAt,
      },
    });
    setResults(results => [
      result,
      ...(results ?? []).filter(other => queuedIds.includes(other.id)),
    ]);
  });
}

function getMapChange(
  { version }: DecisionMap,
  { record, phase }: LiveRecord<DecisionMap>,
): MapRunner['change'] {
  if (phase === 'missing') {
    return 'withdrawn';
  }
  return record && record.version > version ? 'superseded' : null;
}

export function useMapRunner(): MapRunner {
  const navigator = useNavigator();
  const { machineId, mapId } = useParams<'MapRunner'>();
  const machine = useRecord(machines, machineId);
  const barrier = useMapBarrier(machine.record);
  const published = useRecord(decisionMaps, barrier ? null : mapId);
  const { runs, saveRun, removeRun } = useActiveRuns(machineId);
  const active = runs.find(({ map }) => map.id === mapId);
  const [newRunId] = useState(newId);

  // The first answer stores the run, which pins its version.
  const { id, map, choices } = active ?? {
    id: newRunId,
    map: published.record,
    choices: [],
  };
  const canRun = map && !barrier && map.modelId === machine.record?.modelId;
  const run = canRun ? { id, machineId, map, choices } : null;
  const trace = run && traceChoices(run.map, choices);
  const part = trace?.current.part ?? null;
  const { openTicket, orderPart } = useFollowUps(
    { id, machineId },
    part,
    'replace',
  );
  const logging = useRunLogging();

  async function logRunAndLeave(leave: () => void): Promise<void> {
    if (run && (await logging.run(run)).ok) {
      leave();
      removeRun(id);
    }
  }

  const absent = [machine, published].find(({ record }) => !record);
  return {
    title: run?.map.title,
    serial: machine.record?.serial,
    trace,
    barrier: barrier?.message,
    absence: absent ?? { ...published, phase: 'missing' },
    change: map && getMapChange(map, published),
    choices,
    setChoices: next =>
      run && next.length > 0
        ? saveRun({ ...run, choices: next })
        : removeRun(id),
    finishRun: () =>
      logRunAndLeave(() => navigator.replace('MapRun', { runId: id })),
    openTicket: openTicket && (() => logRunAndLeave(openTicket)),
    orderPart: orderPart && (() => logRunAndLeave(orderPart)),
    busy: logging.busy,
    error: logging.error,
    close: navigator.goBack,
  };
}
