import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Ticket } from '@models/tickets/Ticket';
import { Button, Dialog, layout, Notice, SelectField } from '@ui';
import {
  useCallRejoin,
  useCallStart,
  useCanStartCall,
} from '@viewmodels/remote/TicketCallViewModel';
import { REMOTE_ICONS } from './remoteIcons';

export default function TicketCallButton({
  ticket,
}: {
  ticket: Ticket;
}): ReactElement | null {
  const { t } = useTranslation('remote');
  const [isOpen, setIsOpen] = useState(false);
  const isInCall = useCallRejoin(ticket.id) !== null;
  return useCanStartCall(ticket) ? (
    <>
      {!isInCall && (
        <Button
          compact
          variant="outline"
          icon={REMOTE_ICONS.call}
          label={t('start.open')}
          onPress={() => setIsOpen(true)}
          style={layout.grow}
        />
      )}
      {isOpen && (
        <StartCallDialog ticket={ticket} onClose={() => setIsOpen(false)} />
      )}
    </>
  ) : null;
}

function StartCallDialog({
  ticket,
  onClose,
}: {
  ticket: Ticket;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation('remote');
  const { callees, obstacle, ...start } = useCallStart(ticket, onClose);
  return (
    <Dialog
      visible
      icon={REMOTE_ICONS.call}
      title={t('title')}
      message={t(callees ? 'notice.staff' : 'notice.customer')}
      error={start.error}
      action={{
        label: t('start.confirm'),
        busy: start.busy,
        disabled: obstacle !== null,
        onPress: start.placeCall,
      }}
      onClose={onClose}
    >
      {obstacle && <Notice tone="warning" message={t(`start.${obstacle}`)} />}
      {callees && !obstacle && (
        <SelectField
          label={t('start.callee')}
          options={callees}
          value={start.calleeId}
          onChange={start.selectCallee}
        />
      )}
    </Dialog>
  );
}
