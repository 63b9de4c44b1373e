import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { REMOTE_ICONS } from '@components/remote/remoteIcons';
import { dotted } from '@models/history/EventWording';
import type { ArSession } from '@models/remote/ArSession';
import { sideOf, ticketLabel } from '@models/tickets/Ticket';
import { ConfirmDialog, Text } from '@ui';
import { useMember } from '@viewmodels/common/SessionViewModel';
import {
  useIncomingCall,
  useRingingSession,
} from '@viewmodels/remote/IncomingCallViewModel';

/** Mounted beside the navigator, so that a call rings over any screen. */
export default function IncomingCallOverlay(): ReactElement | null {
  const session = useRingingSession();
  return session && <RingDialog key={session.id} session={session} />;
}

function RingDialog({ session }: { session: ArSession }): ReactElement {
  const { t } = useTranslation('remote');
  const { ticket, ...call } = useIncomingCall(session);
  const side = sideOf(useMember());
  return (
    <ConfirmDialog
      topmost
      visible={call.isRinging}
      icon={REMOTE_ICONS.call}
      title={t('incoming', { name: call.callerName })}
      message={
        ticket && dotted(ticketLabel(ticket), ticket.serial, ticket.title)
      }
      confirmLabel={t('accept')}
      cancelLabel={t('decline')}
      busy={call.busy}
      error={call.error}
      onConfirm={call.acceptCall}
      onClose={call.declineCall}
    >
      <Text centered variant="caption">
        {t(`notice.${side}`)}
      </Text>
    </ConfirmDialog>
  );
}
