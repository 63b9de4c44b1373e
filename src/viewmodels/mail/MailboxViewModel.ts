import { useState } from 'react';
import { useServices } from '@context/ServicesContext';
import type { InputOf } from '@models/common/Operation';
import { type Mailbox, mailboxByOrganization } from '@models/mail/Mailbox';
import { disableIntake, rotateIntakeSecret } from '@models/mail/MailOperations';
import type { Ticket } from '@models/tickets/Ticket';
import type { TicketInternals } from '@models/tickets/TicketInternals';
import { useNavigator } from '@navigation/hooks';
import {
  type Confirmation,
  useConfirmation,
} from '@viewmodels/common/ConfirmationViewModel';
import {
  type LiveRecord,
  useFirstRecord,
} from '@viewmodels/common/LiveViewModel';
import { useMember } from '@viewmodels/common/SessionViewModel';

function useMailboxRecord(isEnabled: boolean): LiveRecord<Mailbox> {
  const { orgId } = useMember();
  return useFirstRecord(isEnabled ? mailboxByOrganization({ orgId }) : null);
}

export function useMailbox(): LiveRecord<Mailbox> & { goBack(): void } {
  const { goBack } = useNavigator();
  return { ...useMailboxRecord(true), goBack };
}

/** For staff: why this ticket's replies cannot be mailed. Null if they can, or if nobody depends on mail. */
export function useMailDeliveryProblem(
  { requester }: Ticket,
  internals: TicketInternals | null,
): 'noMailbox' | 'smtpFailing' | null {
  const hasMailRecipients =
    requester?.type === 'contact' || Boolean(internals?.ccIds.length);
  const { record, phase } = useMailboxRecord(hasMailRecipients);
  if (hasMailRecipients && phase === 'missing') {
    return 'noMailbox';
  }
  return record?.failures.smtp ? 'smtpFailing' : null;
}

interface HttpIntake {
  url: string;
  /** A new secret. It is held only in this screen's state. */
  secret: string | null;
  rotation: Confirmation<InputOf<typeof rotateIntakeSecret>>;
  disabling: Confirmation<InputOf<typeof disableIntake>>;
}

export function useHttpIntake(): HttpIntake {
  const { functionsUrl } = useServices();
  const [secret, setSecret] = useState<string | null>(null);
  return {
    url: `${functionsUrl}/mailIntake/${useMember().orgId}`,
    secret,
    rotation: useConfirmation(rotateIntakeSecret, result =>
      setSecret(result.secret),
    ),
    disabling: useConfirmation(disableIntake, () => setSecret(null)),
  };
}
