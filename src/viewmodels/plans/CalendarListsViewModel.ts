import { useTranslation } from 'react-i18next';
import { supportedLanguage } from '@models/common/Language';
import type { CountryHoliday } from '@models/plans/CountryHolidays';
import {
  type Choices,
  listCalendarChoices,
  listHolidays,
} from '@models/plans/PlanOperations';
import type { PolicyDraft } from '@models/plans/PolicyDraft';
import { useRequest } from '@viewmodels/common/RequestViewModel';

export interface CalendarLists {
  zones: Choices;
  countries: Choices;
  regions: Choices;
  /** Null while a chosen country's have not arrived. */
  holidays: CountryHoliday[] | null;
  /** Set when something could not be loaded. */
  retry: (() => void) | undefined;
}

/** The present value shows even before the list arrives, and when the list spells it differently. */
export const including = (
  value: string | undefined,
  choices: Choices = [],
): Choices =>
  !value || choices.some(choice => choice.value === value)
    ? choices
    : [{ value, label: value }, ...choices];

export function useCalendarLists({
  alwaysOpen,
  timeZone,
  holidayCountry,
}: PolicyDraft): CalendarLists {
  const language = supportedLanguage(useTranslation().i18n.language);
  const place = alwaysOpen ? null : holidayCountry;
  const choices = useRequest(
    listCalendarChoices,
    alwaysOpen ? null : { language },
  );
  const local = useRequest(listHolidays, place ? { place, language } : null);
  return {
    zones: including(timeZone, choices.result?.zones),
    countries: including(place?.slice(0, 2), choices.result?.countries),
    regions: including(
      place?.includes('-') ? place : undefined,
      local.result?.regions,
    ),
    holidays: place ? local.result?.holidays ?? null : [],
    retry: [choices, local].find(({ phase }) => phase === 'error')?.retry,
  };
}
