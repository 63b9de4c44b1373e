import type { Subject } from '@server/pipeline/subject';
import { submitHandler } from './submitHandler';
import { updateHandler } from './updateHandler';

export const orders: Subject = { handlers: [submitHandler, updateHandler] };
