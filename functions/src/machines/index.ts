import type { Subject } from '@server/pipeline/subject';
import { namedRecordHandlers } from './namedRecords';
import { registrationHandlers } from './registration';
import { transferHandler } from './transfer/transferHandler';
import { upkeepHandlers } from './upkeep';

export const machines: Subject = {
  handlers: [
    ...registrationHandlers,
    ...upkeepHandlers,
    transferHandler,
    ...namedRecordHandlers,
  ],
};
