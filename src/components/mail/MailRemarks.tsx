import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Remark } from '@components/thread/MessageCard';
import { isStaff } from '@models/accounts/Access';
import { mailOriginals } from '@models/mail/MailOriginal';
import type { Ticket } from '@models/tickets/Ticket';
import type { TicketMessage } from '@models/tickets/TicketMessage';
import { Notice } from '@ui';
import { useRecord } from '@viewmodels/common/LiveViewModel';
import { useMember, usePersonName } from '@viewmodels/common/SessionViewModel';
import OriginalMailButton from './OriginalMailButton';

function UndeliveredNotice({
  recipientId,
}: {
  recipientId: string;
}): ReactElement {
  const { t } = useTranslation('mail');
  const name = usePersonName(recipientId);
  return <Notice tone="danger" message={t('undelivered', { name })} />;
}

export function MessageMailRemarks({
  message,
}: {
  message: TicketMessage;
}): ReactElement {
  const { t } = useTranslation('mail');
  const member = useMember();
  const { id, channel, redactedAt, isAutomatic, undeliveredTo = [] } = message;
  return (
    <>
      {isAutomatic && <Remark icon="robot-outline" text={t('automatic')} />}
      {isStaff(member) &&
        undeliveredTo.map(recipientId => (
          <UndeliveredNotice key={recipientId} recipientId={recipientId} />
        ))}
      {channel === 'email' && redactedAt === null && (
        <OriginalMailButton recordId={id} />
      )}
    </>
  );
}

/** Staff can also enter a ticket with the mail channel by hand; it then has no original. */
export function OpeningMailRemarks({
  ticket: { id, channel },
}: {
  ticket: Ticket;
}): ReactElement | null {
  const { record } = useRecord(mailOriginals, channel === 'email' ? id : null);
  return record && <OriginalMailButton recordId={id} mail={record} />;
}
