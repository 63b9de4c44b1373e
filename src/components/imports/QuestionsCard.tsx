import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ListsFailed from '@components/plans/ListsFailed';
import { useFormats } from '@i18n/formats';
import { DATE_ORDERS, DECIMAL_MARKS } from '@models/imports/ImportOptions';
import type { ImportQuestions } from '@models/imports/ImportPreview';
import { ChipsField, FormCard, glyphs, SelectField } from '@ui';
import { useCurrencyChoices } from '@viewmodels/common/MoneyViewModel';
import type { ImportOptionsEditor } from '@viewmodels/imports/ImportOptionsViewModel';

interface Props {
  questions: ImportQuestions;
  editor: ImportOptionsEditor;
}

export default function QuestionsCard({
  questions: { dateOrder, decimalMark, currency },
  editor: { options, answerQuestion },
}: Props): ReactElement | null {
  const { t } = useTranslation('imports');
  const formats = useFormats();
  if (!dateOrder && !decimalMark && !currency) {
    return null;
  }
  return (
    <FormCard
      icon={glyphs.question}
      title={t('questions.title')}
      hint={t('questions.hint')}
    >
      {dateOrder && (
        <ChipsField
          required
          label={t('questions.dateOrder', { replace: dateOrder })}
          value={options.dateOrder ?? null}
          onChange={value => answerQuestion({ dateOrder: value })}
          options={DATE_ORDERS.map(value => ({
            value,
            label: formats.date(dateOrder.values[value]),
          }))}
        />
      )}
      {decimalMark && (
        <ChipsField
          required
          label={t('questions.decimalMark', { replace: decimalMark })}
          value={options.decimalMark ?? null}
          onChange={value => answerQuestion({ decimalMark: value })}
          options={DECIMAL_MARKS.map(value => ({
            value,
            // Rounded and ungrouped, because a formatted number would be as ambiguous as the cell.
            label: t('questions.about', {
              number: Math.round(Number(decimalMark.values[value])),
            }),
          }))}
        />
      )}
      {currency && (
        <CurrencyQuestion
          label={t('questions.currency', { replace: currency })}
          value={options.currency ?? currency.proposed}
          onChange={value => answerQuestion({ currency: value })}
        />
      )}
    </FormCard>
  );
}

function CurrencyQuestion(field: {
  label: string;
  value: string | null;
  onChange(currency: string): void;
}): ReactElement {
  const { currencies, retryCurrencies } = useCurrencyChoices(
    field.value ?? undefined,
  );
  return (
    <>
      <SelectField required {...field} options={currencies} />
      <ListsFailed retry={retryCurrencies} />
    </>
  );
}
