import type { Subject } from '@server/pipeline/subject';
import { offerHandlers } from './offerHandlers';
import { partHandlers } from './partHandlers';

export const parts: Subject = { handlers: [...partHandlers, ...offerHandlers] };
