import { arSessions } from '@models/remote/ArSession';
import { loadVisible, requireAnyModule } from '@server/pipeline/context';
import type { Subject } from '@server/pipeline/subject';
import { captionHandler } from './captions';
import { inCallHandlers } from './inCall';
import { recordingHandlers } from './recording';
import { ringingHandlers } from './ringing';
import { summaryHandlers } from './summary';
import { sweepCalls } from './sweepCalls';
import { translationHandlers } from './translation';

export const remote: Subject = {
  handlers: [
    ...ringingHandlers,
    ...inCallHandlers,
    captionHandler,
    ...translationHandlers,
    ...recordingHandlers,
    ...summaryHandlers,
  ],
  sweeps: [sweepCalls],
  fileAccess: {
    [arSessions.name]: (context, id) =>
      Promise.all([
        loadVisible(context, arSessions, id),
        requireAnyModule(context, ['remoteSupport']),
      ]),
  },
};
