import { useMemo, useState } from 'react';
import { MINUTE, SECOND } from '@models/common/Time';
import {
  type DeadlineExplanation,
  explainDeadline,
} from '@models/sla/DeadlineExplanation';
import {
  clockBadge,
  type NamedClock,
  namedClocks,
  type SlaBadge,
  slaBadge,
} from '@models/sla/SlaBadge';
import type { ClockName, TicketClocks } from '@models/sla/SlaClock';
import type { TicketCourse } from '@models/tickets/TicketStep';
import { useNow } from '@viewmodels/common/SessionViewModel';

export interface ClockedTicket {
  course: TicketCourse;
  clocks: TicketClocks;
}

export interface ClockReading {
  clock: NamedClock;
  badge: SlaBadge;
  explanation: DeadlineExplanation;
}

interface Clocks {
  readings: ClockReading[];
  explained: ClockReading | undefined;
  explain(name: ClockName | null): void;
}

export const useSlaBadge = (clocks: TicketClocks): SlaBadge =>
  slaBadge(clocks, useNow(SECOND));

export function useClocks({ course, clocks }: ClockedTicket): Clocks {
  const now = useNow(SECOND);
  // Explaining replays the whole ticket, so it is done less often than the countdown ticks.
  const lately = useNow(MINUTE / 4);
  const [asked, explain] = useState<ClockName | null>(null);
  const explainedClocks = useMemo(
    () =>
      namedClocks(clocks).flatMap(clock => {
        const explanation = explainDeadline(course, clock.name, lately);
        return explanation ? [{ clock, explanation }] : [];
      }),
    [course, clocks, lately],
  );
  const readings = explainedClocks.map(reading => ({
    ...reading,
    badge: clockBadge(reading.clock, now),
  }));
  return {
    readings,
    explained: readings.find(({ clock }) => clock.name === asked),
    explain,
  };
}
