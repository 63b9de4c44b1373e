import type { i18n } from 'i18next';
import Papa from 'papaparse';
import { MINUTE } from '@models/common/Time';
import {
  type Ratio,
  type Report,
  REPORT_DIMENSIONS,
  type ReportMetrics,
} from '@models/reports/Report';
import { getGroupLabel } from './groupLabel';

type Cell = [heading: string, value: number | null];

// Excel reads a CSV file as UTF-8 only if it starts with this.
const BYTE_ORDER_MARK = '\uFEFF';
const FORMULA_PATTERN = /^\s*[=+\-@]/;
const NUMBER_OR_DATE_PATTERN = /^[\d\s.,:/%-]+(e[+-]?\d+)?$/i;

/** A leading apostrophe stops a spreadsheet from evaluating `text` or converting it to a number or date. */
const escapeText = (text: string): string =>
  FORMULA_PATTERN.test(text) || NUMBER_OR_DATE_PATTERN.test(text)
    ? `'${text}`
    : text;

function listCells(translator: i18n, metrics: ReportMetrics): Cell[] {
  const t = translator.getFixedT(null, 'reports');
  const toRatioCells = (metric: string, { count, total }: Ratio): Cell[] => [
    [metric, count],
    [t('csv.ratioTotal', { metric }), total],
  ];
  const toMinutesCell = (metric: string, durationMs: number | null): Cell => [
    t('csv.minutes', { metric }),
    durationMs === null ? null : durationMs / MINUTE,
  ];
  const { responseTime, resolveTime } = metrics;
  return [
    [t('metric.opened'), metrics.openedCount],
    [t('metric.resolved'), metrics.resolvedCount],
    [t('metric.backlog'), metrics.backlogCount],
    ...toRatioCells(t('metric.responseTargets'), metrics.responseTargetsMet),
    ...toRatioCells(t('metric.resolveTargets'), metrics.resolveTargetsMet),
    ...toRatioCells(t('metric.allTargets'), metrics.allTargetsMet),
    toMinutesCell(t('metric.responseMedian'), responseTime.median),
    toMinutesCell(t('metric.responsePercentile90'), responseTime.percentile90),
    toMinutesCell(t('metric.resolveMedian'), resolveTime.median),
    toMinutesCell(t('metric.resolvePercentile90'), resolveTime.percentile90),
    [t('metric.ratingCount'), metrics.ratingCount],
    [t('metric.averageRating'), metrics.averageRating],
    ...toRatioCells(t('metric.questionsAnswered'), metrics.questionsAnswered),
  ];
}

/** One row for the total, named `scopeLabel`, then one for each interval and group. */
export function formatReportCsv(
  translator: i18n,
  report: Report,
  scopeLabel: string,
): string {
  const t = translator.getFixedT(null, 'reports');
  const numberFormat = new Intl.NumberFormat(translator.language, {
    useGrouping: false,
    maximumFractionDigits: 2,
  });
  const toRow = (
    breakdown: string,
    name: string,
    metrics: ReportMetrics,
  ): string[] => [
    breakdown,
    name,
    ...listCells(translator, metrics).map(([, value]) =>
      value === null ? '' : numberFormat.format(value),
    ),
  ];
  const rows = [
    [
      t('csv.breakdown'),
      t('csv.name'),
      ...listCells(translator, report.total).map(([heading]) => heading),
    ],
    toRow(t('csv.total'), escapeText(scopeLabel), report.total),
    ...report.intervals.map(({ firstDay, metrics }) =>
      toRow(t(`csv.${report.intervalUnit}`), firstDay, metrics),
    ),
    ...REPORT_DIMENSIONS.flatMap(dimension =>
      report.groups[dimension].map(group =>
        toRow(
          t(`dimension.${dimension}`),
          escapeText(getGroupLabel(translator, dimension, group)),
          group.metrics,
        ),
      ),
    ),
  ];
  // Quoting every cell keeps a name in one cell when a spreadsheet assumes another delimiter.
  return (
    BYTE_ORDER_MARK +
    Papa.unparse(rows, { delimiter: t('csv.delimiter'), quotes: true })
  );
}
