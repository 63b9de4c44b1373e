import { useState } from 'react';
import { uniq } from 'es-toolkit';
import { DateTime } from 'luxon';
import { isStaff } from '@models/accounts/Access';
import { profiles } from '@models/accounts/User';
import { DAY } from '@models/common/Time';
import {
  buildRotaQuery,
  mayManageShifts,
  type OnCallShift,
  type Period,
} from '@models/onCall/OnCallShift';
import { buildRota, getRotaPeriod, type Rota } from '@models/onCall/Rota';
import { useNavigator } from '@navigation/hooks';
import {
  type LoadPhase,
  useList,
  useRecords,
  useWholeList,
} from '@viewmodels/common/LiveViewModel';
import { useMember, useNow } from '@viewmodels/common/SessionViewModel';
import { CLOCK_INTERVAL_MS } from './OnCallStatusViewModel';

export interface RotaWeek extends Rota {
  /** Gaps are reliable only when `ready`, because the cache may lack shifts. */
  phase: LoadPhase;
  period: Period;
  timeZone: string;
  /** 0 is the seven days from today. */
  weekOffset: number;
  setWeekOffset(weekOffset: number): void;
  /** Undefined if the member may not edit the shift. */
  getShiftEditor(shift: OnCallShift): (() => void) | undefined;
  fillGap(gap: Period, day: Period): void;
  retry(): void;
}

export function useRotaWeek(): RotaWeek {
  const navigator = useNavigator();
  const member = useMember();
  const { orgId } = member;
  const now = useNow(CLOCK_INTERVAL_MS);
  const [weekOffset, setWeekOffset] = useState(0);
  const firstDay = DateTime.fromMillis(now).plus({ weeks: weekOffset });
  const period = getRotaPeriod(firstDay);

  const shifts = useWholeList(useList(buildRotaQuery(orgId, period)));
  const agents = useRecords(
    profiles,
    uniq(shifts.items.map(({ agentId }) => agentId)),
  );

  return {
    ...buildRota({
      shifts: shifts.items,
      activeAgentIds: agents.items
        .filter(({ active, role }) => active && isStaff({ role }))
        .map(({ id }) => id),
      firstDay,
      now,
    }),
    phase: shifts.phase === 'ready' ? agents.phase : shifts.phase,
    period,
    timeZone: firstDay.zone.name,
    weekOffset,
    setWeekOffset,
    getShiftEditor: ({ id: shiftId, agentId }) =>
      mayManageShifts(member, agentId)
        ? () => navigator.navigate('ShiftForm', { shiftId })
        : undefined,
    fillGap(gap, day) {
      // A night's gap is filled whole; a gap of several days, one day at a time.
      const bounds = gap.end - gap.start > DAY ? day : gap;
      const currentHour = DateTime.fromMillis(now).startOf('hour').toMillis();
      navigator.navigate('ShiftForm', {
        start: String(Math.max(gap.start, bounds.start, currentHour)),
        end: String(Math.min(gap.end, bounds.end)),
      });
    },
    retry: shifts.retry,
  };
}
