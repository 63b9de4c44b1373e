import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  MessageMailRemarks,
  OpeningMailRemarks,
} from '@components/mail/MailRemarks';
import UnsentRow from '@components/outbox/UnsentRow';
import MessageTranslation from '@components/remote/MessageTranslation';
import { STATUS_LOOKS } from '@components/tickets/ticketLooks';
import type { Audience } from '@models/accounts/Access';
import { sideOf, type Ticket } from '@models/tickets/Ticket';
import type { TicketMessage } from '@models/tickets/TicketMessage';
import type { Side } from '@models/tickets/TicketMoves';
import { useMember } from '@viewmodels/common/SessionViewModel';
import type { QueuedMessage } from '@viewmodels/thread/threadRows';
import { useUnsentTicketCard } from '@viewmodels/tickets/TicketCardViewModel';
import type { QueuedTicket } from '@viewmodels/tickets/TicketRowsViewModel';
import Citations from './Citations';
import MessageCard, { Remark } from './MessageCard';

function lookOf(side: Side, audience?: Audience): 'plain' | 'reply' | 'note' {
  if (audience === 'staff') {
    return 'note';
  }
  return side === 'staff' ? 'reply' : 'plain';
}

export function OpeningCard({
  ticket,
  onRedact,
}: {
  ticket: Ticket;
  onRedact?: () => void;
}): ReactElement {
  const { t } = useTranslation(['thread', 'common']);
  const channel = t(`common:channel.${ticket.channel}`);
  return (
    <MessageCard
      {...ticket}
      look="plain"
      authorId={ticket.openedBy}
      lead={
        ticket.channel === 'app'
          ? t('thread.opened')
          : t('thread.openedBy', { channel })
      }
      body={ticket.description}
      onRedact={onRedact}
    >
      {ticket.redactedTexts.includes('description') && (
        <Remark text={t('thread.redactedText')} />
      )}
      {!!ticket.description && (
        <MessageTranslation
          ticketId={ticket.id}
          messageId={null}
          authorId={ticket.openedBy}
        />
      )}
      <OpeningMailRemarks ticket={ticket} />
    </MessageCard>
  );
}

export function UnsentOpeningCard({
  entry,
  onDiscarded,
}: {
  entry: QueuedTicket;
  onDiscarded?: () => void;
}): ReactElement {
  const { t } = useTranslation('thread');
  const { edit } = useUnsentTicketCard(entry);
  return (
    <UnsentRow entry={entry} onEdit={edit} onDiscarded={onDiscarded}>
      <MessageCard
        look="plain"
        authorId={useMember().id}
        writtenAt={entry.payload.writtenAt ?? entry.writtenAt}
        lead={t('thread.opened')}
        body={entry.payload.description ?? ''}
        files={entry.files}
      />
    </UnsentRow>
  );
}

export function SentCard({
  message,
  sourceLanguage,
  onRedact,
}: {
  message: TicketMessage;
  /** Translates the message from this language without a tap. */
  sourceLanguage?: string;
  onRedact?: (message: TicketMessage) => void;
}): ReactElement {
  const { t } = useTranslation('thread');
  const isRedacted = message.redactedAt !== null;
  return (
    <MessageCard
      {...message}
      look={lookOf(message.authorSide, message.audience)}
      redactedFiles={isRedacted ? 0 : message.redactedFiles}
      onRedact={onRedact && !isRedacted ? () => onRedact(message) : undefined}
    >
      {isRedacted && <Remark text={t('thread.redactedMessage')} />}
      {!!message.body && (
        <MessageTranslation
          ticketId={message.ticketId}
          messageId={message.id}
          authorId={message.authorId}
          source={sourceLanguage}
        />
      )}
      <Citations citations={message.citations} machineId={message.machineId} />
      <MessageMailRemarks message={message} />
    </MessageCard>
  );
}

export function UnsentCard({
  entry,
  onEdit,
}: {
  entry: QueuedMessage;
  onEdit(entry: QueuedMessage): void;
}): ReactElement {
  const { t } = useTranslation(['thread', 'common']);
  const member = useMember();
  const { body, audience, status, citations = [], machineId } = entry.payload;
  return (
    <UnsentRow entry={entry} onEdit={() => onEdit(entry)}>
      <MessageCard
        look={lookOf(sideOf(member), audience)}
        authorId={member.id}
        writtenAt={entry.payload.writtenAt ?? entry.writtenAt}
        body={body}
        files={entry.files}
      >
        <Citations citations={citations} machineId={machineId} />
        {status && (
          <Remark
            icon={STATUS_LOOKS[status].icon}
            text={t('thread.setsStatus', {
              status: t(`common:status.${status}`),
            })}
          />
        )}
      </MessageCard>
    </UnsentRow>
  );
}
