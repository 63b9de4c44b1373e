import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useTranslation } from 'react-i18next';
import { Button, Card, FormCard, glyphs, Notice, Text } from '@ui';
import { useTokenSharing } from '@viewmodels/api/ApiKeyFormViewModel';
import { API_KEY_ICON } from './ApiKeyCard';

const SHARE_ACTION =
  Platform.OS === 'web'
    ? ({ label: 'token.copy', icon: 'content-copy' } as const)
    : ({ label: 'token.share', icon: glyphs.share } as const);

interface Props {
  token: string;
  title?: string;
  hint?: string;
}

export default function TokenCard({ token, title, hint }: Props): ReactElement {
  const { t } = useTranslation('api');
  const { shareToken, isCopied, error } = useTokenSharing(token);
  return (
    <FormCard icon={API_KEY_ICON} title={title ?? t('token.title')} hint={hint}>
      <Notice tone="warning" message={t('token.shownOnce')} />
      <Card tone="info">
        <Text selectable testID="api-token" variant="label">
          {token}
        </Text>
      </Card>
      <Button
        variant="outline"
        icon={SHARE_ACTION.icon}
        label={t(SHARE_ACTION.label)}
        onPress={shareToken}
      />
      {isCopied && <Notice tone="success" message={t('token.copied')} />}
      {!!error && <Notice tone="danger" message={error} />}
    </FormCard>
  );
}
