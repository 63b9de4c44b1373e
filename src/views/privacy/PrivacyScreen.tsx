import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ConnectionBanner from '@components/common/ConnectionBanner';
import ExportCard from '@components/privacy/ExportCard';
import OrganizationDeletionCard from '@components/privacy/OrganizationDeletionCard';
import { ERASURE_ICON } from '@components/privacy/privacyIcons';
import { useFormats } from '@i18n/formats';
import {
  DELETION_DEADLINE_DAYS,
  getDeletionDeadline,
} from '@models/privacy/Erasure';
import { BarFrame, Button, ConfirmDialog, FormCard, Notice, Text } from '@ui';
import { usePrivacyPage } from '@viewmodels/privacy/PrivacyViewModel';

export default function PrivacyScreen(): ReactElement {
  const { t } = useTranslation('privacy');
  const { date } = useFormats();
  const { deletionRequestedAt, deletionRequest, withdrawal, ...page } =
    usePrivacyPage();
  return (
    <BarFrame
      title={t('title')}
      onBack={page.goBack}
      banner={<ConnectionBanner />}
    >
      {page.exportScopes.map(scope => (
        <ExportCard key={scope} scope={scope} />
      ))}
      <FormCard icon={ERASURE_ICON} title={t('deletion.title')}>
        <Text>{t('deletion.hint')}</Text>
        {deletionRequestedAt === null ? (
          <Button
            variant="outline"
            label={t('deletion.action')}
            onPress={() => deletionRequest.request({})}
          />
        ) : (
          <>
            <Notice
              tone="warning"
              message={t('deletion.pending', {
                date: date(getDeletionDeadline(deletionRequestedAt)),
              })}
            />
            {!!withdrawal.error && (
              <Notice tone="danger" message={withdrawal.error} />
            )}
            <Button
              variant="outline"
              label={t('deletion.withdraw')}
              busy={withdrawal.busy}
              onPress={() => withdrawal.run({})}
            />
          </>
        )}
      </FormCard>
      <OrganizationDeletionCard />
      <ConfirmDialog
        {...deletionRequest.dialog}
        destructive
        title={t('deletion.confirmTitle')}
        message={t('deletion.confirmMessage', { days: DELETION_DEADLINE_DAYS })}
        confirmLabel={t('deletion.confirm')}
      />
    </BarFrame>
  );
}
