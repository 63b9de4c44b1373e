import { z } from 'zod';
import { logMapRun } from '@models/decisionMaps/MapOperations';
import { recordOperatingHours } from '@models/maintenance/MaintenanceOperations';
import { attachRecording } from '@models/remote/RemoteOperations';
import { openTicket, sendMessage } from '@models/tickets/TicketOperations';
import {
  completeWorkOrder,
  recordFieldWork,
} from '@models/workOrders/WorkOrderOperations';
import { idSchema } from './Fields';
import type { Envelope, Operation } from './Operation';
import { type OutboxEntry, queuedFileSchema } from './OutboxEntry';
import type { RefusalCode } from './Refusal';

/** The commands that wait in the outbox. The server must accept their payloads from every earlier release. */
export const QUEUED_COMMANDS: Operation[] = [
  attachRecording,
  completeWorkOrder,
  logMapRun,
  openTicket,
  recordFieldWork,
  recordOperatingHours,
  sendMessage,
];

const SHAPE_ISSUE_CODES = ['invalid_type', 'invalid_union', 'invalid_value'];

/** Screens render queued payloads. One that only exceeds a limit is left to the server, and can then be edited. */
function hasPayloadShape({ type, payload }: Envelope): boolean {
  const command = QUEUED_COMMANDS.find(candidate => candidate.type === type);
  const issues = command?.payload.safeParse(payload).error?.issues ?? [];
  return !issues.some(({ code }) => SHAPE_ISSUE_CODES.includes(code));
}

export const outboxEntrySchema: z.ZodType<OutboxEntry> = z
  .object({
    id: idSchema,
    type: z.string(),
    payload: z.unknown(),
    lane: z.string(),
    order: z.number(),
    writtenAt: z.number(),
    files: z.array(queuedFileSchema),
    refusal: z
      .object({
        code: z.custom<RefusalCode>(code => typeof code === 'string'),
        values: z.record(z.string(), z.union([z.string(), z.number()])),
      })
      .nullable(),
  })
  .refine(hasPayloadShape);
