import { suggestPassages } from '@models/manuals/ChatOperations';
import { findPassages } from '@models/manuals/ChatReviewOperations';
import { sourceRefOf } from '@models/manuals/Source';
import { tickets } from '@models/tickets/Ticket';
import {
  loadReadableSource,
  sourceReads,
} from '@server/manuals/library/sources';
import { loadVisible } from '@server/pipeline/context';
import { handle } from '@server/pipeline/handler';
import { loadAnswering, loadEnquiry } from './enquiries';
import { sharingOf } from './sharing';

/** Above zero, so that the neighbour of an unknown code is never suggested. */
const FOR_TICKETS = { most: 6, leastConfidence: 0.01 };
/** What needs a pin is what the engine did not trust. */
const FOR_PINS = { most: 12, leastConfidence: 0 };

export const passageHandlers = [
  handle(findPassages, {
    reads: sourceReads,
    async apply(context, { modelId, search }) {
      const place = { machineId: null, modelId };
      const enquiry = await loadEnquiry(context, place, search);
      return (await loadAnswering()).passagesFor(enquiry, [search], FOR_PINS);
    },
  }),

  handle(suggestPassages, {
    reads: ({ ticketId }) => [[tickets, ticketId]],
    async apply(context, { ticketId, search }) {
      const ticket = await loadVisible(context, tickets, ticketId);
      const { title, description } = ticket;
      const [enquiry, isShared, { passagesFor }] = await Promise.all([
        loadEnquiry(context, ticket, search ?? title),
        sharingOf(context, ticket),
        loadAnswering(),
      ]);
      const wordings = search
        ? [search]
        : [title, description, `${title}. ${description}`];
      return Promise.all(
        passagesFor(enquiry, wordings, FOR_TICKETS).map(async passage => {
          const { recordId } = sourceRefOf(passage.citation.sourceId);
          const card = await loadReadableSource(context, recordId);
          return { ...passage, shared: isShared(card) };
        }),
      );
    },
  }),
];
