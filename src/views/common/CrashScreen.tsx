import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import SignOutButton from '@components/accounts/SignOutButton';
import { Button, glyphs, SignInFrame, Text } from '@ui';
import { useCrashHandling } from '@viewmodels/common/CrashViewModel';

export default function CrashScreen({
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  const { t } = useTranslation('crash');
  const { userId, clearCache } = useCrashHandling();
  return (
    <SignInFrame title={t('title')} subtitle={t('message')}>
      <Button
        icon={glyphs.retry}
        label={t('restart')}
        onPress={resetErrorBoundary}
      />
      {userId !== null && (
        <>
          <Text centered variant="caption">
            {t('clearCacheHint')}
          </Text>
          <Button
            variant="outline"
            icon="download-outline"
            label={t('clearCache')}
            disabled={!clearCache}
            onPress={() => clearCache?.().finally(resetErrorBoundary)}
          />
          <SignOutButton variant="outline" />
        </>
      )}
    </SignInFrame>
  );
}
