import { useState } from 'react';
import { DateTime } from 'luxon';
import { useTranslation } from 'react-i18next';
import { isStaff } from '@models/accounts/Access';
import type { InputOf } from '@models/common/Operation';
import { MINUTE } from '@models/common/Time';
import type { DateRange } from '@models/history/DateRange';
import {
  MAX_VISIBLE_GROUPS,
  type Report,
  REPORT_DIMENSIONS,
  type ReportDimension,
  type ReportGroup,
} from '@models/reports/Report';
import { getReport } from '@models/reports/ReportOperations';
import { useNavigator } from '@navigation/hooks';
import {
  type Requested,
  useRequest,
} from '@viewmodels/common/RequestViewModel';
import { useMember, useNow } from '@viewmodels/common/SessionViewModel';
import { getGroupLabel } from './groupLabel';

export const PRESET_DAY_COUNTS = [7, 30, 90, 365];
const DEFAULT_DAY_COUNT = 30;

export interface ActiveFilter {
  dimension: ReportDimension;
  key: string | null;
  label: string;
}

/** Inclusive calendar days as YYYY-MM-DD. */
export interface ReportPeriod {
  from: string;
  to: string;
}

export interface ReportState {
  request: Requested<Report>;
  parameters: InputOf<typeof getReport>;
  period: ReportPeriod;
  /** Null for a period that matches no preset. */
  presetDayCount: number | null;
  filters: ActiveFilter[];
  /** The dimensions that the breakdown offers. */
  dimensions: ReportDimension[];
  selectPreset(dayCount: number): void;
  selectRange(range: DateRange): void;
  addFilter(dimension: ReportDimension, group: ReportGroup): void;
  removeFilter(dimension: ReportDimension): void;
  goBack(): void;
}

const getFirstDay = (lastDay: string, dayCount: number): string =>
  DateTime.fromISO(lastDay)
    .minus({ days: dayCount - 1 })
    .toISODate() ?? lastDay;

export function useReport(): ReportState {
  const { i18n } = useTranslation();
  const navigator = useNavigator();
  const member = useMember();
  const now = DateTime.fromMillis(useNow(MINUTE)) as DateTime<true>;
  const [range, selectRange] = useState<DateRange>({ from: null, to: null });
  const [filters, setFilters] = useState<ActiveFilter[]>([]);

  const today = now.toISODate();
  const to =
    range.to ?? (range.from && range.from > today ? range.from : today);
  const period = { from: range.from ?? getFirstDay(to, DEFAULT_DAY_COUNT), to };
  const parameters = {
    ...period,
    timeZone: now.zoneName,
    filters: Object.fromEntries(
      filters.map(({ dimension, key }) => [dimension, key]),
    ),
  };
  const request = useRequest(getReport, {
    ...parameters,
    namedGroupCount: MAX_VISIBLE_GROUPS,
  });
  const fixedDimensions = [
    ...filters.map(({ dimension }) => dimension),
    ...(isStaff(member) ? [] : ['customerId']),
  ];

  return {
    request,
    parameters,
    period,
    presetDayCount:
      PRESET_DAY_COUNTS.find(
        dayCount =>
          to === today && period.from === getFirstDay(today, dayCount),
      ) ?? null,
    filters,
    dimensions: REPORT_DIMENSIONS.filter(
      dimension => !fixedDimensions.includes(dimension),
    ),
    selectPreset: dayCount =>
      selectRange({ from: getFirstDay(today, dayCount), to: null }),
    selectRange,
    addFilter: (dimension, group) =>
      setFilters([
        ...filters,
        {
          dimension,
          key: group.key,
          label: getGroupLabel(i18n, dimension, group),
        },
      ]),
    removeFilter: dimension =>
      setFilters(filters.filter(filter => filter.dimension !== dimension)),
    goBack: navigator.goBack,
  };
}
