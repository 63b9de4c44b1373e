import type { InputOf } from '@models/common/Operation';
import type { HistoryExport } from '@models/history/HistoryExport';
import {
  exportHistory,
  getHistoryPage,
} from '@models/history/HistoryOperations';
import { verifyPages } from '@models/history/HistoryPages';
import { linkToMedia } from '@models/media/MediaOperations';
import type { Actor } from '../../../dev/sample/actors';
import { stack } from '../../support/stack';
import { note, raise, reply } from '../../support/tickets';
import { openWorkshop } from '../../support/workshop';

export const NOTE_TEXT = 'Their warranty ended in May';
export const REPLY_TEXT = 'Check the oil level first';
export const NOTE_SEQ = 3;
export const REPLY_SEQ = 4;
export const HEAD_SEQ = 5;

/** A machine whose events are: added, ticket opened, note, reply, status changed. */
export async function createTicketHistory() {
  const workshop = await openWorkshop();
  const { operator, admin, agent, machineId } = workshop;
  const ticketId = await raise(operator, machineId);
  const { messageId: noteId } = await note(admin, ticketId, NOTE_TEXT);
  const { messageId: replyId } = await reply(agent, ticketId, REPLY_TEXT);
  return { ...workshop, ticketId, noteId, replyId };
}

export const verifyAs = async (actor: Actor, machineId: string) =>
  (
    await verifyPages(machineId, cursor =>
      actor.run(getHistoryPage, { machineId, cursor }),
    )
  ).verification;

export async function downloadExport(
  actor: Actor,
  payload: InputOf<typeof exportHistory>,
) {
  const result = await actor.run(exportHistory, payload);
  const { path } = await actor.run(linkToMedia, { key: result.file.key });
  const response = await fetch(`${stack().functionsUrl}${path}`);
  return { ...result, bytes: Buffer.from(await response.arrayBuffer()) };
}

export async function exportJson(
  actor: Actor,
  machineId: string,
  includeInternal?: boolean,
) {
  const { bytes } = await downloadExport(actor, {
    machineId,
    fileType: 'json',
    includeInternal,
  });
  const text = bytes.toString();
  return { text, exported: JSON.parse(text) as HistoryExport };
}
