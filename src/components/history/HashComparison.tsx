import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hashFormSchema } from '@models/history/HistoryExport';
import { Button, FormText } from '@ui';
import { useSchemaForm } from '@viewmodels/common/FormViewModel';

/** Takes a hash from a resolution mail or an earlier export. */
export default function HashComparison({
  onCompare,
}: {
  onCompare(hash: string): void;
}): ReactElement {
  const { t } = useTranslation('history');
  const [isExpanded, setIsExpanded] = useState(false);
  const form = useSchemaForm(hashFormSchema, { hash: '' });
  const submit = form.handleSubmit(({ hash }) => onCompare(hash));
  if (!isExpanded) {
    return (
      <Button
        variant="link"
        label={t('verify.compareEarlier')}
        onPress={() => setIsExpanded(true)}
      />
    );
  }
  return (
    <>
      <FormText
        control={form.control}
        name="hash"
        label={t('verify.hashLabel')}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={() => submit()}
      />
      <Button
        compact
        variant="outline"
        label={t('verify.compare')}
        onPress={() => submit()}
      />
    </>
  );
}
