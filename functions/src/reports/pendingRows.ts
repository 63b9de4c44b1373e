import { isEqual, pick } from 'es-toolkit';
import { defineCollection } from '@models/common/Collection';
import { defineQuery } from '@models/common/Query';
import type { ChatTurn } from '@models/manuals/Chat';
import type { Ticket } from '@models/tickets/Ticket';
import type { UnitOfWork } from '@server/pipeline/unitOfWork';
import { type ReportRow, toQuestionRow, toTicketRow } from './rows';

/** A changed row, written in its command's commit. Commands never write a shared report page, so they do not conflict on it. */
export interface PendingRow {
  id: string;
  orgId: string;
  rowJson: string;
}

export const pendingReportRows = defineCollection<PendingRow>(
  'pendingReportRows',
  { unindexed: ['rowJson'] },
);

export const pendingRowsQuery = defineQuery(pendingReportRows, {
  where: ['orgId'],
  pageSize: 400,
});

export const parsePendingRow = ({ rowJson }: PendingRow): ReportRow =>
  JSON.parse(rowJson);

export function queueRow(
  work: UnitOfWork,
  orgId: string,
  row: ReportRow,
): void {
  work.merge(pendingReportRows, `${orgId}_${row.id}`, {
    orgId,
    rowJson: JSON.stringify(row),
  });
}

const getReportedFields = (ticket: Ticket): object => ({
  ...pick(ticket, [
    'machineId',
    'modelId',
    'assigneeId',
    'firstResponseAt',
    'resolvedAt',
    'closedAt',
    'rating',
  ]),
  ...pick(ticket.clocks, ['response', 'resolve']),
});

/** Writes nothing for a change that reports do not show, such as a second reply. `previous` is null for a new ticket. */
export function queueTicketRow(
  work: UnitOfWork,
  previous: Ticket | null,
  ticket: Ticket,
): void {
  if (
    !previous ||
    !isEqual(getReportedFields(previous), getReportedFields(ticket))
  ) {
    queueRow(work, ticket.orgId, toTicketRow(ticket));
  }
}

/** Reports count only customers' questions. */
export function queueQuestionRow(work: UnitOfWork, turn: ChatTurn): void {
  if (turn.customerId !== null) {
    queueRow(work, turn.orgId, toQuestionRow(turn));
  }
}
