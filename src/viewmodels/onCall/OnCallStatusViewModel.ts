import { useCallback, useEffect } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { minBy, uniqBy } from 'es-toolkit';
import type { ResultOf } from '@models/common/Operation';
import { isWorthRetrying, type RefusalReason } from '@models/common/Refusal';
import { MINUTE, SECOND } from '@models/common/Time';
import { listActiveShifts } from '@models/onCall/Coverage';
import {
  getOnCallStatus,
  type PublishedShift,
} from '@models/onCall/OnCallOperations';
import { useOfflineCopy } from '@viewmodels/common/KeptViewModel';
import type { LoadPhase } from '@viewmodels/common/LiveViewModel';
import {
  type Outcome,
  useOperation,
} from '@viewmodels/common/OperationViewModel';
import { useIsOnline, useNow } from '@viewmodels/common/SessionViewModel';

export const CLOCK_INTERVAL_MS = 15 * SECOND;
const REFRESH_INTERVAL_MS = 10 * MINUTE;

export interface OnCallStatus {
  phase: LoadPhase;
  /** Why the member may not use the on-call service, such as `notInPlan`. */
  refusal: RefusalReason | null;
  /** One shift per agent, primary first. */
  activeShifts: PublishedShift[];
  nextShift: PublishedShift | undefined;
  refresh(): void;
}

/** Cached on the device, so that "Call now" works where there is voice coverage but no data. */
export function useOnCallStatus(machineId: string | null = null): OnCallStatus {
  const now = useNow(CLOCK_INTERVAL_MS);
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const { run, error } = useOperation(getOnCallStatus);
  const [cached, setCached] = useOfflineCopy<
    Outcome<ResultOf<typeof getOnCallStatus>>
  >(`onCall/status/${machineId ?? 'any'}`);

  const refresh = useCallback(async () => {
    const outcome = await run({ machineId });
    if (outcome.ok || !isWorthRetrying(outcome.reason)) {
      setCached(outcome);
    }
  }, [run, machineId, setCached]);

  const refreshIndex = Math.floor(now / REFRESH_INTERVAL_MS);
  useEffect(() => {
    if (isOnline && isFocused) {
      void refresh();
    }
  }, [isOnline, isFocused, refresh, refreshIndex]);

  const refusal = cached && !cached.ok ? cached.reason : null;
  const isCacheValid = cached?.ok && now < cached.result.validUntil;
  const shifts = isCacheValid ? cached.result.shifts : [];
  const onlinePhase = error ? 'error' : 'loading';
  const pendingPhase = isOnline ? onlinePhase : 'offline';
  return {
    phase: isCacheValid || refusal ? 'ready' : pendingPhase,
    refusal,
    activeShifts: uniqBy(listActiveShifts(shifts, now), each => each.agentId),
    nextShift: minBy(
      shifts.filter(({ start }) => start > now),
      ({ start }) => start,
    ),
    refresh,
  };
}
