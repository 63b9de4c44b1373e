import type { Subject } from '@server/pipeline/subject';
import { statusHandler } from './onCallStatus';
import { shiftHandlers } from './shiftHandlers';

export const onCall: Subject = { handlers: [...shiftHandlers, statusHandler] };
