import { useState } from 'react';
import { getDueDate, type WorkOrder } from '@models/workOrders/WorkOrder';
import {
  buildDueProbe,
  buildDueQuery,
} from '@models/workOrders/WorkOrderQueries';
import { type LiveList, useList } from '@viewmodels/common/LiveViewModel';
import { useMember } from '@viewmodels/common/SessionViewModel';
import { type CalendarMonth, getCalendarMonth } from './calendarMonth';

export interface PlannerCalendar {
  today: string;
  month: CalendarMonth;
  isCurrentMonth: boolean;
  selectedDate: string | null;
  /** The month's open work. In the current month it starts today, since earlier work is listed as overdue. */
  monthWork: LiveList<WorkOrder>;
  /** Selecting the selected date clears the selection. */
  toggleDate(date: string): void;
  moveMonth(monthCount: number): void;
}

export function usePlannerCalendar(
  today: string,
  isVisible: boolean,
): PlannerCalendar {
  const { orgId } = useMember();
  const [monthOffset, setMonthOffset] = useState(0);
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  const month = getCalendarMonth(today, monthOffset);
  const isCurrentMonth = monthOffset === 0;
  const range = { from: isCurrentMonth ? today : month.from, to: month.to };
  return {
    today,
    month,
    isCurrentMonth,
    selectedDate,
    monthWork: useList(isVisible ? buildDueQuery({ orgId }, range) : null),
    toggleDate: date => setSelectedDate(date === selectedDate ? null : date),
    moveMonth(monthCount) {
      setMonthOffset(monthOffset + monthCount);
      setSelectedDate(null);
    },
  };
}

/** A date that the loaded pages of `monthWork` do not cover costs a query for one document. */
export function useHasDueWork(
  { today, isCurrentMonth, monthWork: { items, hasMore } }: PlannerCalendar,
  date: string,
): boolean {
  const { orgId } = useMember();
  const loadedDates = items.map(getDueDate);
  const isBeforeLoaded = isCurrentMonth && date < today;
  const isAfterLoaded = hasMore && date > (loadedDates.at(-1) ?? '');
  const probe = useList(
    isBeforeLoaded || isAfterLoaded ? buildDueProbe({ orgId }, date) : null,
  );
  return loadedDates.includes(date) || probe.items.length > 0;
}
