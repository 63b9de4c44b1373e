import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isStaff } from '@models/accounts/Access';
import { customers } from '@models/machines/Customer';
import { machines } from '@models/machines/Machine';
import {
  type Queue,
  queuesFor,
  type TicketFilters,
} from '@models/tickets/TicketQueues';
import { useNavigator, useParams } from '@navigation/hooks';
import { useRecord } from '@viewmodels/common/LiveViewModel';
import { useMember, usePersonName } from '@viewmodels/common/SessionViewModel';
import {
  fieldsSetIn,
  type FilterField,
  filtersWithin,
  queueHolding,
} from './ticketFilters';

export interface QueueFilters {
  queue: Queue;
  setQueue(queue: Queue): void;
  values: TicketFilters;
  /** The filters that are set, in words. */
  applied: { field: FilterField; label: string }[];
  /** Whether customer and assignee are offered. */
  isForStaff: boolean;
  change(changes: TicketFilters): void;
  clear(): void;
  isOpen: boolean;
  setIsOpen(isOpen: boolean): void;
}

function useApplied(filters: TicketFilters): QueueFilters['applied'] {
  const { t } = useTranslation(['tickets', 'common']);
  const { status, priority, machineId, customerId, assigneeId } = filters;
  const assignee = usePersonName(assigneeId);
  const labels = {
    status: status && t(`common:status.${status}`),
    priority: priority && t(`common:priority.${priority}`),
    machineId: useRecord(machines, machineId).record?.serial,
    customerId: useRecord(customers, customerId).record?.name,
    assigneeId: assigneeId ? assignee : t('unassigned'),
  };
  return fieldsSetIn(filters).map(field => ({
    field,
    label: labels[field] || t(`filter.${field}`),
  }));
}

/** The queue and the machine are route parameters, since other screens link to them. */
export function useQueueFilters(): QueueFilters {
  const navigator = useNavigator();
  const member = useMember();
  const params = useParams<'Tickets'>();
  const queue =
    queuesFor(member).find(known => known === params.queue) ?? 'open';
  const [chosen, setChosen] = useState<TicketFilters>({});
  const [isOpen, setIsOpen] = useState(false);
  const values = filtersWithin(queue, {
    ...chosen,
    machineId: params.machineId,
  });

  function show(next: Queue, { machineId, ...others }: TicketFilters): void {
    setChosen(others);
    navigator.setParams({ queue: next, machineId });
  }

  return {
    queue,
    setQueue: next => show(next, filtersWithin(next, values)),
    values,
    applied: useApplied(values),
    isForStaff: isStaff(member),
    change(changes) {
      const changed = { ...values, ...changes };
      show(queueHolding(changed, queue), changed);
    },
    clear: () => show(queue, {}),
    isOpen,
    setIsOpen,
  };
}
