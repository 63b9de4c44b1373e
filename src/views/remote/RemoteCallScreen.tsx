import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AbsentRecord from '@components/common/AbsentRecord';
import ConnectionBanner from '@components/common/ConnectionBanner';
import ActiveCallView from '@components/remote/ActiveCallView';
import CallSummary from '@components/remote/CallSummary';
import OutgoingCallView from '@components/remote/OutgoingCallView';
import { REMOTE_ICONS } from '@components/remote/remoteIcons';
import { DetailFrame, EmptyState } from '@ui';
import { useRemoteCall } from '@viewmodels/remote/RemoteCallViewModel';

export default function RemoteCallScreen(): ReactElement {
  const { t } = useTranslation('remote');
  const {
    record: session,
    isOwnCall,
    goBack,
    openTicket,
    ...load
  } = useRemoteCall();
  const frame = {
    title: t('title'),
    banner: <ConnectionBanner />,
    onBack: goBack,
  };
  if (!session) {
    return (
      <DetailFrame {...frame}>
        <AbsentRecord {...load} />
      </DetailFrame>
    );
  }

  const { id, status, outcome } = session;
  const props = { session, onOpenTicket: openTicket };
  if (isOwnCall && status === 'ringing') {
    return <OutgoingCallView key={id} {...props} />;
  }
  if (isOwnCall && status === 'active') {
    return <ActiveCallView key={id} {...props} />;
  }
  if (outcome === 'completed' || outcome === 'abandoned') {
    return <CallSummary key={id} {...props} onBack={goBack} />;
  }
  return (
    <DetailFrame {...frame}>
      <EmptyState
        icon={outcome ? REMOTE_ICONS.cameraOff : REMOTE_ICONS.call}
        title={t(outcome ? `outcome.${outcome}` : 'inProgress')}
        message={t(outcome ? 'outcome.hint' : 'notParticipant')}
        action={{ label: t('openTicket'), onPress: openTicket }}
      />
    </DetailFrame>
  );
}
