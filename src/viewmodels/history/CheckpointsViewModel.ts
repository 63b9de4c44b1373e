import { useEffect } from 'react';
import { addCheckpoint } from '@models/history/Checkpoints';
import type { Checkpoint } from '@models/history/HistoryExport';
import { type Kept, useOfflineCopy } from '@viewmodels/common/KeptViewModel';

/** The heads of this machine's log that this device has seen. */
export const useCheckpoints = (machineId: string): Kept<Checkpoint[]> =>
  useOfflineCopy(`history/checkpoints/${machineId}`);

export function useCheckpointRecorder(
  machineId: string,
  newestEvent: Checkpoint | undefined,
): void {
  const [, setCheckpoints] = useCheckpoints(machineId);
  useEffect(() => {
    if (newestEvent) {
      setCheckpoints(current => addCheckpoint(current ?? [], newestEvent));
    }
  }, [newestEvent, setCheckpoints]);
}
