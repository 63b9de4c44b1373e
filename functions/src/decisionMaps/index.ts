import { mapDrafts } from '@models/decisionMaps/DecisionMap';
import type { Subject } from '@server/pipeline/subject';
import { draftHandlers } from './drafts';
import { requireImageAccess } from './images';
import { nodeHandlers } from './nodes';
import { publishingHandlers } from './publishing';
import { logRunHandler } from './runs';

export const decisionMaps: Subject = {
  handlers: [
    ...draftHandlers,
    ...nodeHandlers,
    ...publishingHandlers,
    logRunHandler,
  ],
  fileAccess: { [mapDrafts.name]: requireImageAccess },
};
