import type { Subject } from '@server/pipeline/subject';
import { authoringHandlers } from './authoring';
import { ticketDraftHandler } from './fromTicket/ticketDraft';
import { readingHandlers } from './reading';

export const knowledge: Subject = {
  handlers: [...authoringHandlers, ...readingHandlers, ticketDraftHandler],
};
