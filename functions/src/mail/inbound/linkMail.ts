import { uniqBy } from 'es-toolkit';
import type { Audience } from '@models/accounts/Access';
import { MAX_CC_COUNT } from '@models/contacts/Contact';
import { mailboxes } from '@models/mail/Mailbox';
import { type MailDetails, mailOriginals } from '@models/mail/MailOriginal';
import {
  belongsToCustomer,
  findPersonByAddress,
} from '@server/contacts/people';
import { findReferences, putReference } from '@server/mail/references';
import type { Context } from '@server/pipeline/context';
import type { TicketCase } from '@server/tickets/ticketCase';

const RECENT_REFERENCE_COUNT = 8;

async function addReference(
  context: Context,
  ticketCase: TicketCase,
  messageId: string,
): Promise<void> {
  const [existing] = await findReferences(context, [messageId]);
  if (!existing) {
    putReference(context, messageId, ticketCase.ticket.id);
  }
  const references = [...ticketCase.internals.mailReferences, messageId];
  ticketCase.updateInternals({
    mailReferences: [
      ...references.slice(0, 1),
      ...references.slice(1).slice(-RECENT_REFERENCE_COUNT),
    ],
  });
}

/** Proposes the mail's addresses that get no replies yet, except those of staff and other customers. */
async function proposeCc(
  context: Context,
  ticketCase: TicketCase,
  { from, recipients }: MailDetails,
): Promise<void> {
  const { orgId, customerId, requester } = ticketCase.ticket;
  const { ccIds, proposedCc } = ticketCase.internals;
  const addresses = from ? [from, ...recipients] : recipients;
  const [mailbox, people] = await Promise.all([
    context.work.get(mailboxes, orgId),
    Promise.all(
      addresses.map(({ address }) => findPersonByAddress(context, address)),
    ),
  ]);
  const proposals = addresses.filter(({ address }, index) => {
    const person = people[index] ?? null;
    return person
      ? belongsToCustomer(person, customerId) &&
          ![requester?.id, ...ccIds].includes(person.id)
      : address !== mailbox?.address;
  });
  ticketCase.updateInternals({
    proposedCc: uniqBy(
      [...proposedCc, ...proposals],
      ({ address }) => address,
    ).slice(0, MAX_CC_COUNT),
  });
}

/** Stores the original of the ticket or message `id`. A public one also threads later mail. */
export async function linkMail(
  context: Context,
  ticketCase: TicketCase,
  { id, audience }: { id: string; audience: Audience },
  mail: MailDetails,
): Promise<void> {
  const { orgId, customerId } = ticketCase.ticket;
  context.work.put(mailOriginals, { ...mail, id, orgId, customerId, audience });
  if (audience === 'staff') {
    return;
  }
  await proposeCc(context, ticketCase, mail);
  if (mail.messageId) {
    await addReference(context, ticketCase, mail.messageId);
  }
}
