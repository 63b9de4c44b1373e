import { union, without } from 'es-toolkit';
import { Refusal } from '@models/common/Refusal';
import { MAX_CC_COUNT } from '@models/contacts/Contact';
import {
  changeCc,
  changeRequester,
  reviewProposedCc,
} from '@models/contacts/ContactOperations';
import {
  handleAtDesk,
  loadCase,
  loadQuietly,
  ticketReads,
} from '@server/tickets/desk';
import type { TicketCase } from '@server/tickets/ticketCase';
import { findOrCreatePerson, loadCustomerPerson, type Person } from './people';

function removeProposal(ticketCase: TicketCase, address: string | null): void {
  ticketCase.updateInternals({
    proposedCc: ticketCase.internals.proposedCc.filter(
      proposal => proposal.address !== address,
    ),
  });
}

function addCc(ticketCase: TicketCase, person: Person): void {
  const { ccIds } = ticketCase.internals;
  removeProposal(ticketCase, person.email);
  if (ccIds.includes(person.id)) {
    return;
  }
  if (ccIds.length >= MAX_CC_COUNT) {
    throw new Refusal('tooManyCc', { limit: MAX_CC_COUNT });
  }
  ticketCase.updateInternals({ ccIds: [...ccIds, person.id] });
  ticketCase.record('ticket.ccAdded', { facts: { recipientId: person.id } });
}

function removeCc(ticketCase: TicketCase, recipientId: string): void {
  const { ccIds } = ticketCase.internals;
  if (ccIds.includes(recipientId)) {
    ticketCase.updateInternals({ ccIds: without(ccIds, recipientId) });
    ticketCase.record('ticket.ccRemoved', { facts: { recipientId } });
  }
}

export const recipientHandlers = [
  handleAtDesk(changeRequester, {
    reads: ticketReads,
    async apply(desk, { ticketId, requesterId }) {
      const ticketCase = await loadCase(desk, ticketId);
      const { customerId, requester } = ticketCase.ticket;
      const { type } = await loadCustomerPerson(desk, requesterId, customerId);
      if (requester?.id === requesterId) {
        return null;
      }
      ticketCase.update({ requester: { type, id: requesterId } });
      ticketCase.record('ticket.requesterChanged', { facts: { requesterId } });
      if (type === 'user') {
        const { participantIds } = ticketCase.internals;
        ticketCase.updateInternals({
          participantIds: union(participantIds, [requesterId]),
        });
      }
      return null;
    },
  }),

  handleAtDesk(changeCc, {
    reads: ticketReads,
    async apply(desk, { ticketId, personId, included }) {
      const ticketCase = await loadQuietly(desk, ticketId);
      if (included) {
        const { customerId } = ticketCase.ticket;
        addCc(ticketCase, await loadCustomerPerson(desk, personId, customerId));
      } else {
        removeCc(ticketCase, personId);
      }
      return null;
    },
  }),

  handleAtDesk(reviewProposedCc, {
    reads: ticketReads,
    async apply(desk, { ticketId, address, approved }) {
      const ticketCase = await loadQuietly(desk, ticketId);
      const proposal = ticketCase.internals.proposedCc.find(
        candidate => candidate.address === address,
      );
      if (!proposal) {
        throw new Refusal('notFound');
      }
      if (approved) {
        const { customerId } = ticketCase.ticket;
        addCc(ticketCase, await findOrCreatePerson(desk, proposal, customerId));
      } else {
        removeProposal(ticketCase, address);
      }
      return null;
    },
  }),
];
