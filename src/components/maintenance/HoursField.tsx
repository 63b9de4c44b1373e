import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  type HoursContext,
  isUnexpectedlyLow,
  LOWER_READING_CAUSES,
  optionalHoursSchema,
} from '@models/maintenance/MaintenanceForms';
import { FormChips, FormText } from '@ui';
import type { HoursFormValues } from '@viewmodels/maintenance/HoursViewModel';

/** An hour meter reading, and why it is lower than the last one. Requires a `FormProvider`. */
export default function HoursField({
  required,
  ...context
}: HoursContext & { required?: boolean }): ReactElement {
  const { t } = useTranslation('maintenance');
  const { control } = useFormContext<HoursFormValues>();
  const [hoursText, date] = useWatch({ control, name: ['hours', 'date'] });
  const hours = optionalHoursSchema.safeParse(hoursText).data ?? null;
  const { currentHours } = context;
  return (
    <>
      <FormText
        required={required}
        control={control}
        name="hours"
        inputMode="numeric"
        label={t('hours.label')}
        hint={
          currentHours > 0
            ? t('hours.current', { hours: currentHours })
            : undefined
        }
      />
      {isUnexpectedlyLow({ hours, date }, context) && (
        <FormChips
          required
          control={control}
          name="lowerReadingCause"
          label={t('hours.lowerReading')}
          options={LOWER_READING_CAUSES.map(value => ({
            value,
            label: t(`hours.cause.${value}`),
          }))}
        />
      )}
    </>
  );
}
