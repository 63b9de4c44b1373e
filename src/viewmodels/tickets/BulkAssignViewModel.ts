import { useState } from 'react';
import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { mayRun } from '@models/common/Operation';
import { TICKET_LIMITS } from '@models/tickets/TicketLimits';
import { assignTickets } from '@models/tickets/TicketOperations';
import { useOperation } from '@viewmodels/common/OperationViewModel';
import { useMember, usePersonName } from '@viewmodels/common/SessionViewModel';
import type { TicketRow } from './TicketRowsViewModel';

export interface BulkAssign {
  isOffered: boolean;
  isSelecting: boolean;
  selected: string[];
  /** No more can be selected: all are, or the limit is reached. */
  isComplete: boolean;
  isAtLimit: boolean;
  start(): void;
  stop(): void;
  toggle(ticketId: string): void;
  toggleAll(): void;
  isChoosing: boolean;
  setIsChoosing(isChoosing: boolean): void;
  assign(assigneeId: string | null): void;
  busy: boolean;
  error: string | undefined;
  /** What the last assignment did. */
  report: string;
}

interface Done {
  assigneeId: string | null;
  count: number;
  skipped: number;
}

function useReport(done: Done | null): string {
  const { t } = useTranslation('tickets');
  const name = usePersonName(done?.assigneeId);
  const { assigneeId, count = 0, skipped = 0 } = done ?? {};
  return [
    count > 0 &&
      t(assigneeId ? 'assign.assigned' : 'assign.released', { count, name }),
    skipped > 0 && t('assign.skipped', { count: skipped }),
  ]
    .filter(Boolean)
    .join(' ');
}

export function useBulkAssign(rows: readonly TicketRow[]): BulkAssign {
  const { run, busy, error, clearError } = useOperation(assignTickets);
  const [ticked, setTicked] = useState<string[] | null>(null);
  const [isChoosing, setIsChoosing] = useState(false);
  const [done, setDone] = useState<Done | null>(null);

  const listed = rows.flatMap(({ ticket }) => ticket?.id ?? []);
  // A ticket that has left the list, as when a colleague took it, is not assigned unseen.
  const selected = listed.filter(id => ticked?.includes(id));
  const isAtLimit = selected.length >= TICKET_LIMITS.bulkTickets;
  const isComplete = isAtLimit || selected.length === listed.length;

  function tick(ids: string[] | null): void {
    setTicked(ids && ids.slice(0, TICKET_LIMITS.bulkTickets));
    setDone(null);
    clearError();
  }
  // Going back ends the selection first, as in the system's own lists.
  usePreventRemove(ticked !== null, () => tick(null));

  async function assign(assigneeId: string | null): Promise<void> {
    const outcome = await run({ assigneeId, ticketIds: selected });
    if (outcome.ok) {
      const skipped = outcome.result.skippedIds.length;
      setTicked(null);
      setDone({ assigneeId, skipped, count: selected.length - skipped });
    }
  }

  return {
    isOffered: mayRun(useMember(), assignTickets) && listed.length > 0,
    isSelecting: ticked !== null,
    selected,
    isComplete,
    isAtLimit,
    start: () => tick([]),
    stop: () => tick(null),
    toggle: id =>
      tick(
        selected.includes(id)
          ? selected.filter(other => other !== id)
          : [...selected, id],
      ),
    toggleAll: () => tick(isComplete ? [] : listed),
    isChoosing,
    setIsChoosing,
    assign,
    busy,
    error,
    report: useReport(done),
  };
}
