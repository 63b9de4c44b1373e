import { markAllReadHandler } from '@server/alerts/markAllRead';
import type { Subject } from '@server/pipeline/subject';
import { exportHandler } from './exportHistory';
import { historyPageHandler } from './historyPages';

export const history: Subject = {
  handlers: [historyPageHandler, exportHandler, markAllReadHandler],
};
