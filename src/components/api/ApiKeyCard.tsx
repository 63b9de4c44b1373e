import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '@i18n/formats';
import { API_SCOPES, type ApiKey } from '@models/api/ApiKey';
import { dotted } from '@models/history/EventWording';
import { IconButton, Pill, RowCard } from '@ui';
import { useKeyCustomerName } from '@viewmodels/api/ApiKeysViewModel';

export const API_KEY_ICON = 'key-outline';

interface Props {
  apiKey: ApiKey;
  onRevoke(): void;
}

export default function ApiKeyCard({ apiKey, onRevoke }: Props): ReactElement {
  const { t } = useTranslation('api');
  const { dateTime } = useFormats();
  const customerName = useKeyCustomerName(apiKey);
  const { name, scopes, customerId, tokenSuffix, lastUsedAt, revokedAt } =
    apiKey;
  const isActive = revokedAt === null;
  return (
    <RowCard
      testID="api-key"
      icon={API_KEY_ICON}
      tone={isActive ? 'info' : 'neutral'}
      title={name}
      subtitle={dotted(
        customerId ? customerName : t('allCustomers'),
        `…${tokenSuffix}`,
      )}
      body={
        lastUsedAt === null
          ? t('neverUsed')
          : t('lastUsed', { time: dateTime(lastUsedAt) })
      }
      badges={
        isActive ? (
          API_SCOPES.filter(scope => scopes.includes(scope)).map(scope => (
            <Pill key={scope} label={t(`scope.${scope}`)} />
          ))
        ) : (
          <Pill
            tone="danger"
            icon="cancel"
            label={t('revokedAt', { time: dateTime(revokedAt) })}
          />
        )
      }
      trailing={
        isActive && (
          <IconButton
            icon="cancel"
            label={t('revokeNamed', { name })}
            onPress={onRevoke}
          />
        )
      }
    />
  );
}
