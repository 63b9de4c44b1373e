import { useTranslation } from 'react-i18next';
import { useFormats } from '@i18n/formats';
import { MINUTE } from '@models/common/Time';
import { weekOutline } from '@models/plans/WeekOutline';
import type { DeadlineExplanation } from '@models/sla/DeadlineExplanation';
import type { ClockReading } from './ClocksViewModel';
import { useClockWords } from './ClockWordsViewModel';

interface Line {
  label: string;
  value: string;
}

interface DeadlineStory {
  promise: string;
  verdict: string;
  start: Line;
  end: Line;
  terms: Line[];
  holidays: Line[];
  notes: string;
}

function useTermLines({
  terms,
  priority,
  targetMinutes,
}: DeadlineExplanation): Line[] {
  const { t } = useTranslation(['sla', 'common']);
  const words = useClockWords();
  const { calendar, planId, planName, policyId } = terms;
  const hours = calendar
    ? [
        ...weekOutline(calendar.week).map(({ first, last, hours: value }) => ({
          label: [...new Set([first, last])]
            .map(day => t(`weekday.${day}`))
            .join('–'),
          value,
        })),
        { label: t('timeZone'), value: calendar.timeZone },
      ]
    : [{ label: t('serviceHours'), value: t('always') }];
  return [
    { label: t('plan.one'), value: planName ?? t('plan.none') },
    {
      label: t('why.policy'),
      value: t(policyId === planId ? 'why.ownPolicy' : 'standardTerms'),
    },
    { label: t('why.priority'), value: t(`common:priority.${priority}`) },
    { label: t('why.target'), value: words.hours(targetMinutes) },
    ...hours,
  ];
}

/** A deadline in sentences. Times are in the calendar's zone, so that they fit its hours. */
export function useDeadlineStory({
  badge,
  explanation,
}: ClockReading): DeadlineStory {
  const { t } = useTranslation('sla');
  const formats = useFormats();
  const words = useClockWords();
  const { clock, from, to, end, inheritedFrom, targetMinutes } = explanation;
  const zone = explanation.terms.calendar?.timeZone;
  const target = words.hours(targetMinutes);
  return {
    promise: t(`why.promise.${clock}`, {
      within: t(zone ? 'why.withinHours' : 'why.withinAlways', { target }),
    }),
    verdict: t(`why.verdict.${badge.state}`, {
      used: words.hours(Math.floor(explanation.usedMs / MINUTE)),
      target,
      time: formats.duration(badge.leftMs ?? 0),
      due: formats.dateTime(badge.dueAt ?? to, zone),
    }),
    start: { label: t('why.start'), value: formats.dateTime(from, zone) },
    end: { label: t(`why.end.${end}`), value: formats.dateTime(to, zone) },
    terms: useTermLines(explanation),
    holidays: explanation.holidays.map(({ date, name }) => ({
      label: formats.date(date),
      value: name || t('holiday.unnamed'),
    })),
    notes: [
      inheritedFrom && t('why.inherited'),
      t(`why.rule.${clock}`),
      t('why.shownIn', {
        zone: zone ?? Intl.DateTimeFormat().resolvedOptions().timeZone,
      }),
    ]
      .filter(Boolean)
      .join(' '),
  };
}
