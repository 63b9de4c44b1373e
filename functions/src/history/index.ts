import { markAllReadHandler } from '@server/alerts/markAllRead';
import type { Subject } from '@server/pipeline/subject';

export const history: Subject = { handlers: [markAllReadHandler] };
