import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DateTime } from 'luxon';
import { useFormats } from '@i18n/formats';
import { MINUTE } from '@models/common/Time';
import { closedDays } from '@models/plans/CountryHolidays';
import { WEEKDAYS } from '@models/sla/BusinessCalendar';
import { businessTime } from '@models/sla/BusinessTime';
import { CLOCK_NAMES } from '@models/sla/SlaClock';
import type { Priority } from '@models/sla/SlaPolicy';
import { useNow } from '@viewmodels/common/SessionViewModel';
import type { PolicyEditor } from './PolicyViewModel';

interface Preview {
  priority: Priority;
  setPriority(priority: Priority): void;
  opened: string;
  dueTimes: { label: string; value: string }[];
  /** Why there are no due times. */
  obstacle?: string;
}

export function usePreview({ draft, rules, lists }: PolicyEditor): Preview {
  const { t } = useTranslation('sla');
  const formats = useFormats();
  const now = useNow(MINUTE / 4);
  const [priority, setPriority] = useState<Priority>('normal');
  const zone = rules?.calendar?.timeZone;
  const withWeekday = (at: number): string => {
    const day = WEEKDAYS[DateTime.fromMillis(at, { zone }).weekday - 1];
    return [day && t(`weekday.${day}`), formats.dateTime(at, zone)].join(', ');
  };
  const time = withWeekday(now);
  const preview = {
    priority,
    setPriority,
    opened: zone ? t('preview.now', { time, zone }) : time,
  };
  if (!rules || !lists.holidays) {
    return {
      ...preview,
      dueTimes: [],
      obstacle: t(rules ? 'preview.needsHolidays' : 'preview.invalid'),
    };
  }
  const holidays = closedDays(
    draft.holidays,
    lists.holidays,
    draft.workedHolidays,
  );
  const openTime = businessTime(
    rules.calendar && { ...rules.calendar, holidays },
  );
  return {
    ...preview,
    dueTimes: CLOCK_NAMES.flatMap(name => {
      const minutes = rules.targets[priority][`${name}Minutes`];
      const label = t('preview.due', { clock: t(`clock.${name}`) });
      return minutes === null
        ? []
        : [{ label, value: withWeekday(openTime.add(now, minutes * MINUTE)) }];
    }),
  };
}
