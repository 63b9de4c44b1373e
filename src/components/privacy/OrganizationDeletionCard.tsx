import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ORGANIZATION_DELETION_DAYS } from '@models/privacy/PrivacyOperations';
import { Button, Dialog, FormCard, FormText, glyphs, Notice, Text } from '@ui';
import { useOrganizationDeletion } from '@viewmodels/privacy/OrganizationDeletionViewModel';
import OrganizationDeletionNotice from './OrganizationDeletionNotice';

/** Renders nothing for a member who may not delete the organisation. */
export default function OrganizationDeletionCard(): ReactElement | null {
  const { t } = useTranslation(['privacy', 'accounts', 'common']);
  const deletion = useOrganizationDeletion();
  if (!deletion) {
    return null;
  }
  const { confirmation, cancellation } = deletion;
  const values = {
    name: deletion.organizationName,
    days: ORGANIZATION_DELETION_DAYS,
  };

  return (
    <FormCard icon={glyphs.company} title={t('organization.title')}>
      {deletion.isScheduled ? (
        <>
          <OrganizationDeletionNotice />
          {!!cancellation.error && (
            <Notice tone="danger" message={cancellation.error} />
          )}
          <Button
            variant="outline"
            label={t('organization.cancel')}
            busy={cancellation.busy}
            onPress={cancellation.run}
          />
        </>
      ) : (
        <>
          <Text>{t('organization.hint', values)}</Text>
          <Button
            variant="outline"
            label={t('organization.action')}
            onPress={confirmation.open}
          />
        </>
      )}
      <Dialog
        destructive
        visible={confirmation.isOpen}
        title={t('organization.title')}
        message={t('organization.message', values)}
        error={confirmation.error}
        action={{
          label: t('common:delete'),
          busy: confirmation.busy,
          onPress: confirmation.save,
        }}
        onClose={confirmation.close}
      >
        <FormText
          control={confirmation.control}
          name="name"
          label={t('accounts:welcome.organizationName')}
          autoComplete="off"
          autoCorrect={false}
        />
      </Dialog>
    </FormCard>
  );
}
