import { ACTIVE_RUNS_KEY, type ActiveRun } from '@models/decisionMaps/MapRun';
import { useOfflineCopy } from '@viewmodels/common/KeptViewModel';

const ACTIVE_RUN_LIMIT = 20;

export interface ActiveRuns {
  /** Most recently used first. */
  runs: ActiveRun[];
  saveRun(run: ActiveRun): void;
  removeRun(runId: string): void;
}

/** The machine's unfinished runs on this device. They survive a restart. */
export function useActiveRuns(machineId: string | undefined): ActiveRuns {
  const [stored, setStored] = useOfflineCopy<ActiveRun[]>(ACTIVE_RUNS_KEY);
  const omitRun = (runs: ActiveRun[] | null, runId: string): ActiveRun[] =>
    (runs ?? []).filter(({ id }) => id !== runId);
  return {
    runs: (stored ?? []).filter(run => run.machineId === machineId),
    saveRun: run =>
      setStored(runs =>
        [run, ...omitRun(runs, run.id)].slice(0, ACTIVE_RUN_LIMIT),
      ),
    removeRun: runId => setStored(runs => omitRun(runs, runId)),
  };
}
