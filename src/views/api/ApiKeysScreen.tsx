import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ApiKeyCard, { API_KEY_ICON } from '@components/api/ApiKeyCard';
import ConnectionBanner from '@components/common/ConnectionBanner';
import {
  BarFrame,
  Card,
  ConfirmDialog,
  glyphs,
  IconButton,
  PagedList,
  SectionHeading,
  ValueRows,
} from '@ui';
import { useApiKeysPage } from '@viewmodels/api/ApiKeysViewModel';

export default function ApiKeysScreen(): ReactElement {
  const { t } = useTranslation('api');
  const { keys, baseUrl, revocation, addKey, goBack } = useApiKeysPage();
  const addAction = { icon: glyphs.add, label: t('add'), onPress: addKey };
  const keyToRevoke = keys.items.find(
    ({ id }) => id === revocation.pending?.keyId,
  );
  return (
    <BarFrame
      body="list"
      title={t('title')}
      onBack={goBack}
      banner={<ConnectionBanner />}
      actions={<IconButton variant="onHeader" {...addAction} />}
    >
      <PagedList
        list={keys}
        keyOf={({ id }) => id}
        renderItem={apiKey => (
          <ApiKeyCard
            apiKey={apiKey}
            onRevoke={() => revocation.request({ keyId: apiKey.id })}
          />
        )}
        empty={{
          icon: API_KEY_ICON,
          title: t('empty'),
          message: t('emptyHint'),
          action: addAction,
        }}
        footer={
          <>
            <SectionHeading title={t('developers')} />
            <Card>
              <ValueRows
                rows={[
                  { label: t('baseUrl'), value: baseUrl },
                  { label: t('openApi'), value: `${baseUrl}/openapi.json` },
                ]}
              />
            </Card>
          </>
        }
      />
      {keyToRevoke && (
        <ConfirmDialog
          {...revocation.dialog}
          destructive
          title={t('revokeTitle', { name: keyToRevoke.name })}
          message={t('revokeMessage')}
          confirmLabel={t('revoke')}
        />
      )}
    </BarFrame>
  );
}
