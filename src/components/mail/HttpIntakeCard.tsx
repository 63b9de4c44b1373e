import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import TokenCard from '@components/api/TokenCard';
import { Button, ConfirmDialog, Field, FormCard, Text } from '@ui';
import { useHttpIntake } from '@viewmodels/mail/MailboxViewModel';

export default function HttpIntakeCard({
  isEnabled,
}: {
  isEnabled: boolean;
}): ReactElement {
  const { t } = useTranslation('mail');
  const { url, secret, rotation, disabling } = useHttpIntake();
  const rotationKey = isEnabled ? 'intake.rotate' : 'intake.enable';
  return (
    <>
      <FormCard
        icon="webhook"
        title={t('intake.title')}
        hint={t('intake.hint')}
      >
        {isEnabled && (
          <Field label={t('intake.url')}>
            <Text selectable testID="intake-url">
              {url}
            </Text>
          </Field>
        )}
        <Button
          variant="outline"
          label={t(`${rotationKey}.label`)}
          onPress={() => rotation.request({})}
        />
        {isEnabled && (
          <Button
            variant="quiet"
            label={t('intake.disable.label')}
            onPress={() => disabling.request({})}
          />
        )}
      </FormCard>
      {!!secret && <TokenCard token={secret} />}
      <ConfirmDialog
        {...rotation.dialog}
        title={t(`${rotationKey}.label`)}
        message={t(`${rotationKey}.message`)}
        confirmLabel={t('intake.confirm')}
      />
      <ConfirmDialog
        {...disabling.dialog}
        destructive
        title={t('intake.disable.label')}
        message={t('intake.disable.message')}
        confirmLabel={t('intake.confirm')}
      />
    </>
  );
}
