import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Property from '@components/thread/Property';
import type { Ticket } from '@models/tickets/Ticket';
import type { TicketInternals } from '@models/tickets/TicketInternals';
import { glyphs, tones } from '@ui';
import { usePersonName } from '@viewmodels/common/SessionViewModel';
import { useMailDeliveryProblem } from '@viewmodels/mail/MailboxViewModel';
import RecipientsDialog from './RecipientsDialog';

interface Props {
  ticket: Ticket;
  internals: TicketInternals | null;
}

/** For staff: the requester and Cc count in a ticket's header, which open the recipients dialog. */
export default function RecipientProperties({
  ticket,
  internals,
}: Props): ReactElement {
  const { t } = useTranslation(['contacts', 'common', 'thread', 'mail']);
  const [isOpen, setIsOpen] = useState(false);
  const requesterName = usePersonName(ticket.requester?.id);
  const { customerId } = ticket;
  const ccCount = internals?.ccIds.length ?? 0;
  const proposalCount = internals?.proposedCc.length ?? 0;
  const problem = useMailDeliveryProblem(ticket, internals);
  const summary = [
    ticket.requester ? requesterName : t('common:notSet'),
    ccCount > 0 && t('cc.count', { count: ccCount }),
    proposalCount > 0 && t('cc.proposalCount', { count: proposalCount }),
    problem && t(`mail:problem.${problem}.label`),
  ];
  return (
    <>
      <Property
        label={t('thread:facts.requester')}
        icon={glyphs.person}
        color={proposalCount > 0 || problem ? tones.warning.text : undefined}
        onPress={customerId && internals ? () => setIsOpen(true) : undefined}
      >
        {summary.filter(Boolean).join('\n')}
      </Property>
      {isOpen && !!customerId && internals && (
        <RecipientsDialog
          ticket={ticket}
          internals={internals}
          customerId={customerId}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
