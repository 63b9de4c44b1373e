import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, IconButton } from '@ui';
import type { CallRecording } from '@viewmodels/remote/RecordingViewModel';
import { REMOTE_ICONS } from './remoteIcons';

interface Props {
  recording: CallRecording;
  peerName: string;
}

/** Only a device that can record may ask. Either side may stop. */
export default function RecordingControl({
  recording: { state, canRecord, busy, error, sendAction },
  peerName,
}: Props): ReactElement | null {
  const { t } = useTranslation('remote');
  if (state === 'needsConsent') {
    return (
      <ConfirmDialog
        visible
        icon={REMOTE_ICONS.record}
        title={t('recording.consentTitle')}
        message={t('recording.consent', { name: peerName })}
        confirmLabel={t('recording.allow')}
        cancelLabel={t('decline')}
        busy={busy}
        error={error}
        onConfirm={() => sendAction('allow')}
        onClose={() => sendAction('stop')}
      />
    );
  }
  const isOff = state === 'off';
  return isOff && !canRecord ? null : (
    <IconButton
      variant={isOff ? 'onHeader' : 'danger'}
      icon={isOff ? REMOTE_ICONS.record : 'stop-circle-outline'}
      label={t(isOff ? 'recording.start' : 'recording.stop')}
      busy={busy}
      onPress={() => sendAction(isOff ? 'request' : 'stop')}
    />
  );
}
