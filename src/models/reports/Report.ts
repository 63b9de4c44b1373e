export const REPORT_DIMENSIONS = [
  'customerId',
  'modelId',
  'assigneeId',
  'channel',
] as const;
export type ReportDimension = (typeof REPORT_DIMENSIONS)[number];

/** A null value selects the records that have none, such as unassigned tickets. */
export type ReportFilters = Partial<Record<ReportDimension, string | null>>;

export type IntervalUnit = 'day' | 'week' | 'month';

export interface Ratio {
  count: number;
  total: number;
}

/** In milliseconds of SLA clock time. Null without samples. */
export interface DurationSummary {
  median: number | null;
  percentile90: number | null;
}

/** docs/reports.md defines each metric. */
export interface ReportMetrics {
  openedCount: number;
  resolvedCount: number;
  backlogCount: number;
  responseTargetsMet: Ratio;
  resolveTargetsMet: Ratio;
  allTargetsMet: Ratio;
  responseTime: DurationSummary;
  resolveTime: DurationSummary;
  ratingCount: number;
  averageRating: number | null;
  questionsAnswered: Ratio;
}

export interface ReportInterval {
  /** YYYY-MM-DD in the report's time zone. */
  firstDay: string;
  metrics: ReportMetrics;
}

/** The screen lists this many groups of each dimension. The CSV file has all. */
export const MAX_VISIBLE_GROUPS = 25;

export interface ReportGroup {
  key: string | null;
  /** The customer's, model's or agent's name. Null for a channel, a null `key`, and beyond `namedGroupCount`. */
  name: string | null;
  metrics: ReportMetrics;
}

export interface Report {
  total: ReportMetrics;
  intervalUnit: IntervalUnit;
  intervals: ReportInterval[];
  /** Each list is sorted by `openedCount`, descending. */
  groups: Record<ReportDimension, ReportGroup[]>;
}

export const hasActivity = (metrics: ReportMetrics): boolean =>
  [
    metrics.openedCount,
    metrics.resolvedCount,
    metrics.backlogCount,
    metrics.responseTargetsMet.total,
    metrics.resolveTargetsMet.total,
    metrics.ratingCount,
    metrics.questionsAnswered.total,
  ].some(count => count > 0);
