import { embedDueSources } from '@server/manuals/modelServer/embedSources';
import type { Subject } from '@server/pipeline/subject';
import { askHandler } from './ask';
import { conversationHandlers } from './conversations';
import { glossaryHandlers } from './glossary';
import { dismissHandler } from './groups';
import { passageHandlers } from './passages';
import { pinHandlers } from './pinning';
import { shelfHandlers } from './shelf';

export const chat: Subject = {
  handlers: [
    askHandler,
    dismissHandler,
    ...conversationHandlers,
    ...glossaryHandlers,
    ...passageHandlers,
    ...pinHandlers,
    ...shelfHandlers,
  ],
  sweeps: [embedDueSources],
};
