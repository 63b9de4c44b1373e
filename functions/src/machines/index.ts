import type { Subject } from '@server/pipeline/subject';
import { namedRecordHandlers } from './namedRecords';
import { registrationHandlers } from './registration';
import { upkeepHandlers } from './upkeep';

export const machines: Subject = {
  handlers: [
    ...registrationHandlers,
    ...upkeepHandlers,
    ...namedRecordHandlers,
  ],
};
