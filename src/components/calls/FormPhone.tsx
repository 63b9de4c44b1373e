import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormText } from '@ui';

export default function FormPhone<Values extends FieldValues, Output>(
  props: Parameters<typeof FormText<Values, Output>>[0],
): ReactElement {
  const { t } = useTranslation('calls');
  return (
    <FormText
      required
      hint={t('phoneHint')}
      inputMode="tel"
      autoComplete="tel"
      autoCorrect={false}
      {...props}
    />
  );
}
