import type { Collection, Stored } from '@models/common/Collection';
import type { EqualityFilter } from '@models/common/Query';
import {
  type EventTopic,
  type HistoryEvent,
  historyEvents,
} from '@models/history/HistoryEvent';
import { maintenancePlans } from '@models/maintenance/MaintenancePlan';
import { workOrders } from '@models/workOrders/WorkOrder';

export interface MachineRecord extends Stored {
  machineId: string;
  customerId: string | null;
}

/** Records whose `customerId` follows their machine's. All others stay with the previous customer. */
export interface FollowingRecords<T extends MachineRecord = MachineRecord> {
  collection: Collection<T>;
  /** Equality filters only, so that the query needs no composite index. */
  filters?: EqualityFilter[];
  /** Links to records that stay with the previous customer. */
  clearedFields?: Record<string, null>;
  isExcluded?(record: T): boolean;
}

const FOLLOWING_TOPICS: EventTopic[] = ['machine', 'workOrder', 'maintenance'];

/** The texts of a machine event are the customer's name, site and position. */
const describesCustomer = ({ topic, changes, texts }: HistoryEvent): boolean =>
  topic === 'machine' &&
  ('customerId' in changes ||
    'plan' in changes ||
    Object.keys(texts).length > 0);

const followingEvents: FollowingRecords<HistoryEvent> = {
  collection: historyEvents,
  filters: [['topic', 'in', FOLLOWING_TOPICS]],
  isExcluded: describesCustomer,
};

export const FOLLOWING_RECORDS: FollowingRecords[] = [
  {
    collection: workOrders,
    clearedFields: { ticketId: null, alarmId: null },
  },
  { collection: maintenancePlans },
  followingEvents,
];
