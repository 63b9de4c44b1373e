import { useTranslation } from 'react-i18next';
import { useFormats } from '@i18n/formats';
import { supportedLanguage } from '@models/common/Language';
import { getDecimalMark } from '@models/common/NumberFormats';
import { type Choices, listCurrencies } from '@models/plans/PlanOperations';
import { including } from '@viewmodels/plans/CalendarListsViewModel';
import { useRequest } from './RequestViewModel';

export const DEFAULT_CURRENCY = 'EUR';

export interface CurrencyChoices {
  currencies: Choices;
  /** Set while the list has failed to load. */
  retryCurrencies: (() => void) | undefined;
}

/** Every currency, or only `selected` until the server has answered. */
export function useCurrencyChoices(
  selected: string | undefined,
): CurrencyChoices {
  const language = supportedLanguage(useTranslation().i18n.language);
  const { result, phase, retry } = useRequest(listCurrencies, { language });
  return {
    currencies: including(selected, result ?? []),
    retryCurrencies: phase === 'error' ? retry : undefined,
  };
}

/** `amount` as the initial text of an input, with the locale's decimal mark. */
export function useEditableAmount(amount: string | null | undefined): string {
  const { locale } = useFormats();
  return amount?.replace('.', getDecimalMark(locale)) ?? '';
}
