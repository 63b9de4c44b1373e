import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { API_KEY_ICON } from '@components/api/ApiKeyCard';
import AbsentRecord from '@components/common/AbsentRecord';
import ConnectionBanner from '@components/common/ConnectionBanner';
import EndpointEditor from '@components/erp/EndpointEditor';
import { BarFrame, glyphs, RowCard } from '@ui';
import { useErpPage } from '@viewmodels/erp/ErpViewModel';

export default function ErpScreen(): ReactElement {
  const { t } = useTranslation(['erp', 'api']);
  const { endpoint, ...page } = useErpPage();
  return (
    <BarFrame
      title={t('title')}
      onBack={page.goBack}
      banner={<ConnectionBanner />}
    >
      {endpoint.record || endpoint.phase === 'missing' ? (
        <EndpointEditor endpoint={endpoint.record} />
      ) : (
        <AbsentRecord {...endpoint} />
      )}
      <RowCard
        icon={glyphs.history}
        title={t('log.title')}
        body={t('log.hint')}
        onPress={page.openDeliveries}
      />
      <RowCard
        icon={API_KEY_ICON}
        title={t('api:title')}
        body={t('apiKeysHint')}
        onPress={page.openApiKeys}
      />
    </BarFrame>
  );
}
