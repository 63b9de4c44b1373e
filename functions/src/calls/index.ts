import type { Subject } from '@server/pipeline/subject';
import { callRequestHandlers } from './callRequests';
import { logCallHandler } from './logCall';

export const calls: Subject = {
  handlers: [...callRequestHandlers, logCallHandler],
};
