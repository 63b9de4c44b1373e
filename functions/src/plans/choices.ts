import { DateTime } from 'luxon';
import type { Language } from '@models/common/Language';
import {
  type Choices,
  listCalendarChoices,
  listCurrencies,
  listHolidays,
} from '@models/plans/PlanOperations';
import { handle } from '@server/pipeline/handler';
import { countryCodes, publicHolidays, regionsAround } from './publicHolidays';

const byLabel = (choices: Choices, language: Language): Choices =>
  choices.sort((a, b) => a.label.localeCompare(b.label, language));

export const listZoneChoices = (locale: Language, now: number): Choices =>
  [...new Set([...Intl.supportedValuesOf('timeZone'), 'UTC'])].map(zone => ({
    value: zone,
    label: zone.replaceAll('_', ' '),
    detail: DateTime.fromMillis(now, { zone, locale }).toFormat(
      "ZZZZZ · 'UTC'ZZ",
    ),
  }));

/** Lists for pickers, which a phone's JavaScript engine cannot make. */
export const choiceHandlers = [
  handle(listCalendarChoices, {
    async apply({ now }, { language }) {
      const names = new Intl.DisplayNames(language, { type: 'region' });
      const countries = (await countryCodes()).map(value => ({
        value,
        label: names.of(value) ?? value,
      }));
      return {
        zones: listZoneChoices(language, now),
        countries: byLabel(countries, language),
      };
    },
  }),

  handle(listHolidays, {
    apply: async ({ now }, { place, language }) => ({
      holidays: await publicHolidays(place, language, now),
      regions: byLabel(await regionsAround(place, language), language),
    }),
  }),

  handle(listCurrencies, {
    async apply(_context, { language }) {
      const names = new Intl.DisplayNames(language, { type: 'currency' });
      return Intl.supportedValuesOf('currency').map(value => ({
        value,
        label: value,
        detail: names.of(value) ?? value,
      }));
    },
  }),
];
