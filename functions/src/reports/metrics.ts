import { mean, median, percentile } from 'es-toolkit';
import type {
  DurationSummary,
  Ratio,
  ReportMetrics,
} from '@models/reports/Report';
import type { Interval } from '@models/sla/Interval';
import type { ReportRow, TicketRow } from './rows';

function summarizeDurations(
  samples: { durationMs: number }[],
): DurationSummary {
  if (samples.length === 0) {
    return { median: null, percentile90: null };
  }
  const durations = samples.map(({ durationMs }) => durationMs);
  return { median: median(durations), percentile90: percentile(durations, 90) };
}

const summarizeOutcomes = (outcomes: { isMet: boolean }[]): Ratio => ({
  count: outcomes.filter(({ isMet }) => isMet).length,
  total: outcomes.length,
});

/** Counts each event in the period in which it happened. `to` is exclusive. */
export function computeMetrics(
  rows: ReportRow[],
  { from, to }: Interval,
): ReportMetrics {
  const isInPeriod = (at: number): boolean => at >= from && at < to;
  const tickets = rows.filter(row => row.kind === 'ticket');
  const questions = rows
    .filter(row => row.kind === 'question')
    .filter(({ createdAt }) => isInPeriod(createdAt));

  function listEvents<Event extends { at: number }>(
    getEvent: (ticket: TicketRow) => Event | null,
  ): Event[] {
    return tickets
      .map(getEvent)
      .filter(
        (event): event is Event => event !== null && isInPeriod(event.at),
      );
  }

  const resolutions = listEvents(ticket => ticket.resolution);
  const scores = listEvents(ticket => ticket.rating).map(({ score }) => score);
  return {
    openedCount: tickets.filter(({ createdAt }) => isInPeriod(createdAt))
      .length,
    resolvedCount: resolutions.length,
    backlogCount: tickets.filter(
      ({ createdAt, finishedAt }) =>
        createdAt < to && (finishedAt === null || finishedAt >= to),
    ).length,
    responseTargetsMet: summarizeOutcomes(
      listEvents(ticket => ticket.responseTarget),
    ),
    resolveTargetsMet: summarizeOutcomes(
      listEvents(ticket => ticket.resolveTarget),
    ),
    allTargetsMet: summarizeOutcomes(resolutions),
    responseTime: summarizeDurations(listEvents(ticket => ticket.response)),
    resolveTime: summarizeDurations(resolutions),
    ratingCount: scores.length,
    averageRating: scores.length > 0 ? mean(scores) : null,
    questionsAnswered: {
      count: questions.filter(({ isAnswered }) => isAnswered).length,
      total: questions.length,
    },
  };
}
