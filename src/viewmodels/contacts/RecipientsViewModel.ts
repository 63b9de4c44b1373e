import {
  changeCc,
  changeRequester,
  reviewProposedCc,
} from '@models/contacts/ContactOperations';
import type { Ticket } from '@models/tickets/Ticket';
import { useTicketCommand } from '@viewmodels/thread/TicketCommandViewModel';
import {
  type PersonOption,
  useCustomerPeople,
} from './CustomerPeopleViewModel';

interface Recipients {
  /** Everyone of the ticket's customer except the requester. */
  ccOptions: PersonOption[];
  setRequester(requesterId: string): void;
  setCc(personId: string, included: boolean): void;
  reviewProposal(address: string, approved: boolean): void;
  busy: boolean;
  error: string | undefined;
}

export function useRecipients(ticket: Ticket): Recipients {
  const people = useCustomerPeople(ticket.customerId);
  const requesterCommand = useTicketCommand(changeRequester, ticket);
  const ccCommand = useTicketCommand(changeCc, ticket);
  const reviewCommand = useTicketCommand(reviewProposedCc, ticket);
  const commands = [requesterCommand, ccCommand, reviewCommand];
  return {
    ccOptions: people.filter(({ value }) => value !== ticket.requester?.id),
    setRequester: requesterId => requesterCommand.run({ requesterId }),
    setCc: (personId, included) => ccCommand.run({ personId, included }),
    reviewProposal: (address, approved) =>
      reviewCommand.run({ address, approved }),
    busy: commands.some(({ busy }) => busy),
    error: commands.find(({ error }) => error)?.error,
  };
}
