import { groupBy } from 'es-toolkit';
import { DateTime } from 'luxon';
import type { PayloadOf } from '@models/common/Operation';
import { Refusal } from '@models/common/Refusal';
import { DAY } from '@models/common/Time';
import {
  hasActivity,
  type IntervalUnit,
  type Report,
  REPORT_DIMENSIONS,
  type ReportDimension,
  type ReportFilters,
  type ReportGroup,
  type ReportInterval,
} from '@models/reports/Report';
import {
  type getReport,
  MAX_REPORT_YEARS,
} from '@models/reports/ReportOperations';
import type { Interval } from '@models/sla/Interval';
import { computeMetrics } from './metrics';
import type { ReportRow } from './rows';

/** `end` is exclusive. */
export interface Period {
  start: DateTime;
  end: DateTime;
}

const MAX_DAYS_SHOWN_DAILY = 31;
const MAX_DAYS_SHOWN_WEEKLY = 26 * 7;
const TICKET_AFTER_QUESTION_WINDOW_MS = DAY;

/** The period ends at `now` at the latest, so that targets that are not yet due are not counted as missed. */
export function resolvePeriod(
  { from, to, timeZone: zone }: Omit<PayloadOf<typeof getReport>, 'filters'>,
  now: number,
): Period {
  const start = DateTime.fromISO(from, { zone });
  const requestedEnd = DateTime.fromISO(to, { zone })
    .plus({ days: 1 })
    .startOf('day');
  const end = DateTime.fromMillis(Math.min(requestedEnd.toMillis(), now), {
    zone,
  });
  if (end > start.plus({ years: MAX_REPORT_YEARS })) {
    throw new Refusal('reportPeriodTooLong', { years: MAX_REPORT_YEARS });
  }
  return { start, end };
}

const toInterval = ({ start, end }: Period): Interval => ({
  from: start.toMillis(),
  to: end.toMillis(),
});

function selectIntervalUnit({ start, end }: Period): IntervalUnit {
  const { days } = end.diff(start, 'days');
  if (days <= MAX_DAYS_SHOWN_DAILY) {
    return 'day';
  }
  return days <= MAX_DAYS_SHOWN_WEEKLY ? 'week' : 'month';
}

function computeIntervals(
  rows: ReportRow[],
  period: Period,
  unit: IntervalUnit,
): ReportInterval[] {
  const intervals: ReportInterval[] = [];
  let { start } = period;
  while (start < period.end) {
    const end = DateTime.min(start.endOf(unit).plus(1), period.end);
    intervals.push({
      firstDay: start.toFormat('yyyy-MM-dd'),
      metrics: computeMetrics(rows, toInterval({ start, end })),
    });
    start = end;
  }
  return intervals;
}

/** Undefined where the row has no such dimension: a question has no assignee or channel. */
const getDimensionValue = (
  row: ReportFilters,
  dimension: ReportDimension,
): string | null | undefined => row[dimension];

function computeGroups(
  rows: ReportRow[],
  period: Period,
  dimension: ReportDimension,
): ReportGroup[] {
  const rowsWithDimension = rows.filter(row => dimension in row);
  const rowsByKey = groupBy(
    rowsWithDimension,
    row => getDimensionValue(row, dimension) ?? '',
  );
  return Object.entries(rowsByKey)
    .map(([key, groupRows]) => ({
      key: key || null,
      name: null,
      metrics: computeMetrics(groupRows, toInterval(period)),
    }))
    .filter(({ metrics }) => hasActivity(metrics))
    .sort(
      (first, second) => second.metrics.openedCount - first.metrics.openedCount,
    );
}

/** Marks a question as not answered if a person opened a ticket for its machine soon after it. */
function applyFollowUpTickets(rows: ReportRow[]): ReportRow[] {
  const ticketsByMachineId = groupBy(
    rows.filter(row => row.kind === 'ticket' && row.channel !== 'iot'),
    ({ machineId }) => machineId ?? '',
  );
  const hasFollowUpTicket = ({
    machineId,
    createdAt: askedAt,
  }: ReportRow): boolean =>
    (ticketsByMachineId[machineId ?? ''] ?? []).some(
      ({ createdAt }) =>
        createdAt >= askedAt &&
        createdAt < askedAt + TICKET_AFTER_QUESTION_WINDOW_MS,
    );
  return rows.map(row =>
    row.kind === 'question' && hasFollowUpTicket(row)
      ? { ...row, isAnswered: false }
      : row,
  );
}

function filterRows(rows: ReportRow[], filters: ReportFilters): ReportRow[] {
  const dimensions = REPORT_DIMENSIONS.filter(
    dimension => filters[dimension] !== undefined,
  );
  return rows.filter(row =>
    dimensions.every(
      dimension => getDimensionValue(row, dimension) === filters[dimension],
    ),
  );
}

/** The groups have no names yet. */
export function buildReport(
  allRows: ReportRow[],
  period: Period,
  filters: ReportFilters,
): Report {
  const rows = filterRows(applyFollowUpTickets(allRows), filters);
  const intervalUnit = selectIntervalUnit(period);
  return {
    total: computeMetrics(rows, toInterval(period)),
    intervalUnit,
    intervals: computeIntervals(rows, period, intervalUnit),
    groups: {
      customerId: computeGroups(rows, period, 'customerId'),
      modelId: computeGroups(rows, period, 'modelId'),
      assigneeId: computeGroups(rows, period, 'assigneeId'),
      channel: computeGroups(rows, period, 'channel'),
    },
  };
}
