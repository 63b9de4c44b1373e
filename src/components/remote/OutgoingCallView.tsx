import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ArSession } from '@models/remote/ArSession';
import { Button } from '@ui';
import { useOutgoingCall } from '@viewmodels/remote/RemoteCallViewModel';
import CallPage from './CallPage';
import { REMOTE_ICONS } from './remoteIcons';
import StageMessage from './StageMessage';

interface Props {
  session: ArSession;
  onOpenTicket(): void;
}

export default function OutgoingCallView({
  session,
  onOpenTicket,
}: Props): ReactElement {
  const { t } = useTranslation('remote');
  const call = useOutgoingCall(session);
  const name = call.calleeName;
  return (
    <CallPage title={t('title')} exit={call}>
      <StageMessage
        icon="phone-ring-outline"
        title={name ? t('calling', { name }) : t('callingTeam')}
        message={call.error}
      >
        <Button
          variant="danger"
          icon={REMOTE_ICONS.hangUp}
          label={t('hangUp')}
          busy={call.busy}
          onPress={call.hangUp}
        />
        {!!call.error && (
          <Button
            variant="quiet"
            label={t('openTicket')}
            onPress={onOpenTicket}
          />
        )}
      </StageMessage>
    </CallPage>
  );
}
