import type { i18n } from 'i18next';
import type { Channel } from '@models/history/HistoryEvent';
import type { ReportDimension, ReportGroup } from '@models/reports/Report';

export function getGroupLabel(
  { t }: i18n,
  dimension: ReportDimension,
  { key, name }: ReportGroup,
): string {
  if (key === null) {
    return t(`reports:withoutValue.${dimension}`);
  }
  if (dimension === 'channel') {
    return t(`channel.${key as Channel}`);
  }
  // An erased assignee's name is empty.
  return name === '' ? t('someone') : name ?? t('notFound');
}
