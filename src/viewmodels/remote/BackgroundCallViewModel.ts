import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { backgroundCall } from '@services/device/call/backgroundCall';
import type { LiveCall } from '@services/remote/liveCall';

/** Continues the call while the user is in another app, such as the camera. */
export function useBackgroundCall(
  call: LiveCall | null,
  hasMicrophone: boolean,
): void {
  const { t } = useTranslation('remote');
  const keepAlive = useEffectEvent(() =>
    backgroundCall.keepAlive({
      title: t('inProgress'),
      channelName: t('title'),
    }),
  );
  useEffect(() => (hasMicrophone ? keepAlive() : undefined), [hasMicrophone]);
  useEffect(
    () => backgroundCall.onCameraLost(() => call?.restartCamera()),
    [call],
  );
}
