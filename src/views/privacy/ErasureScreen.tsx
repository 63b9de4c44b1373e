import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AbsentRecord from '@components/common/AbsentRecord';
import ConnectionBanner from '@components/common/ConnectionBanner';
import DeadlinePill from '@components/privacy/DeadlinePill';
import { ERASURE_ICON } from '@components/privacy/privacyIcons';
import {
  BarFrame,
  Button,
  Checkbox,
  ConfirmDialog,
  FormCard,
  Notice,
  RowCard,
  Text,
} from '@ui';
import { useErasurePage } from '@viewmodels/privacy/ErasureViewModel';

export default function ErasureScreen(): ReactElement {
  const { t } = useTranslation('privacy');
  const { person, ...page } = useErasurePage();
  const name = person.record?.displayName;
  return (
    <BarFrame
      title={t('erasure.title')}
      onBack={page.goBack}
      banner={<ConnectionBanner />}
      footer={
        !!name && (
          <Button
            variant="danger"
            label={t('erasure.action')}
            disabled={!page.isErasable}
            onPress={page.askToErase}
          />
        )
      }
    >
      {name ? (
        <>
          <RowCard
            icon={ERASURE_ICON}
            title={name}
            badges={<DeadlinePill requestedAt={page.requestedAt} />}
          />
          {!page.isErasable && (
            <Notice
              tone="warning"
              message={t('refusals.deletionNotRequested')}
            />
          )}
          <FormCard title={t('erasure.erased')}>
            <Text>{t('erasure.erasedDetails')}</Text>
          </FormCard>
          <FormCard title={t('erasure.kept')}>
            <Text>{t('erasure.keptDetails')}</Text>
            <Checkbox
              label={t('erasure.typedText')}
              hint={t('erasure.typedTextHint')}
              value={page.includeTypedText}
              onChange={page.setIncludeTypedText}
            />
          </FormCard>
        </>
      ) : (
        <AbsentRecord {...person} />
      )}
      <ConfirmDialog
        {...page.dialog}
        destructive
        title={t('erasure.confirmTitle')}
        message={t('erasure.confirmMessage')}
        confirmLabel={t('erasure.action')}
      />
    </BarFrame>
  );
}
