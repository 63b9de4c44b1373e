import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceDialog } from '@ui';
import { useLanguageChoices } from '@viewmodels/remote/SpokenLanguageViewModel';

interface Props {
  value: string;
  onChange(code: string): void;
  onClose(): void;
}

export default function LanguageDialog(props: Props): ReactElement {
  const { t } = useTranslation('remote');
  return (
    <ChoiceDialog
      {...props}
      visible
      title={t('language.title')}
      options={useLanguageChoices()}
    />
  );
}
