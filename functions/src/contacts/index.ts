import type { Subject } from '@server/pipeline/subject';
import { contactHandlers } from './contactHandlers';
import { recipientHandlers } from './recipientHandlers';

export const contacts: Subject = {
  handlers: [...contactHandlers, ...recipientHandlers],
};
