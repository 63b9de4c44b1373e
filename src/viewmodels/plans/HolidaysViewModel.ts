import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '@i18n/formats';
import { DAY, HOUR } from '@models/common/Time';
import { closuresOf, distinctHolidays } from '@models/plans/CountryHolidays';
import type { Choices } from '@models/plans/PlanOperations';
import type { Holiday } from '@models/sla/BusinessCalendar';
import { useNow } from '@viewmodels/common/SessionViewModel';
import type { PolicyEditor } from './PolicyViewModel';

interface CountryDays {
  country: string | null;
  setCountry(country: string | null): void;
  /** Each holiday once, by its next date. */
  coming: Choices;
  closedKeys: string[];
  setClosedKeys(keys: string[]): void;
  isChoosing: boolean;
  setChoosing(isChoosing: boolean): void;
}

export function useCountryDays({
  draft,
  change,
  lists,
}: PolicyEditor): CountryDays {
  const formats = useFormats();
  const now = useNow(HOUR);
  const [isChoosing, setChoosing] = useState(false);
  const country = draft.holidayCountry?.slice(0, 2) ?? null;
  const coming = (lists.holidays ?? [])
    .flatMap(({ key, name, dates }) => {
      const next = dates.find(date => Date.parse(date) + DAY > now);
      return next ? [{ key, name, next }] : [];
    })
    .sort((a, b) => Date.parse(a.next) - Date.parse(b.next));
  const keys = coming.map(({ key }) => key);
  return {
    country,
    setCountry(chosen) {
      if (chosen !== country) {
        change({ holidayCountry: chosen, workedHolidays: [] });
      }
    },
    coming: coming.map(({ key, name, next }) => ({
      value: key,
      label: name,
      detail: formats.date(next),
    })),
    closedKeys: keys.filter(key => !draft.workedHolidays.includes(key)),
    setClosedKeys: closed =>
      change({
        workedHolidays: [...new Set([...draft.workedHolidays, ...keys])].filter(
          key => !closed.includes(key),
        ),
      }),
    isChoosing,
    setChoosing,
  };
}

interface OwnDays {
  closures: { name: string; dates: string; remove(): void }[];
  add(days: Holiday[]): void;
  isAdding: boolean;
  setAdding(isAdding: boolean): void;
}

export function useOwnDays({
  draft: { holidays },
  change,
}: PolicyEditor): OwnDays {
  const { t } = useTranslation('sla');
  const formats = useFormats();
  const [isAdding, setAdding] = useState(false);
  return {
    closures: closuresOf(holidays).map(({ name, first, last }) => ({
      name: name || t('holiday.unnamed'),
      dates: [...new Set([first, last])].map(formats.date).join(' – '),
      remove: () =>
        change({
          holidays: holidays.filter(({ date }) => date < first || date > last),
        }),
    })),
    add(days) {
      change({ holidays: distinctHolidays([...holidays, ...days]) });
      setAdding(false);
    },
    isAdding,
    setAdding,
  };
}
