import { randomUUID } from 'node:crypto';
import pRetry from 'p-retry';
import { alertsNewestFirst } from '@models/alerts/Alert';
import type { InputOf } from '@models/common/Operation';
import { reasonOf } from '@models/common/Refusal';
import { eventsNewestFirst } from '@models/history/HistoryQueries';
import { tickets } from '@models/tickets/Ticket';
import {
  changeStatus,
  openTicket,
  sendMessage,
} from '@models/tickets/TicketOperations';
import { threadQuery } from '@models/tickets/TicketQueries';
import { storeFile } from '@server/media/attachments';
import { openServer } from '@server/openServer';
import { sweepTicket } from '@server/tickets/sweep';
import type { Actor } from '../../dev/sample/actors';
import { stored, storedAll } from './workshop';

/** Any field of the payload, and the time at which the server gets it. */
type Options<Payload> = Partial<Payload> & { at?: number };
type MessageOptions = Options<InputOf<typeof sendMessage>>;

/** Opens a ticket and gives its id. */
export async function raise(
  actor: Actor,
  machineId: string,
  { at, ...fields }: Options<InputOf<typeof openTicket>> = {},
) {
  const opening = {
    ticketId: randomUUID(),
    machineId,
    title: 'Ram stops halfway',
    ...fields,
  };
  return (await actor.run(openTicket, opening, { at })).ticketId;
}

export async function reply(
  actor: Actor,
  ticketId: string,
  body: string,
  { at, ...fields }: MessageOptions = {},
) {
  const draft = { ticketId, messageId: randomUUID(), body, ...fields };
  const result = await actor.run(sendMessage, draft, { at });
  return { ...result, messageId: draft.messageId };
}

export const note = (
  actor: Actor,
  ticketId: string,
  body: string,
  options: MessageOptions = {},
) => reply(actor, ticketId, body, { ...options, audience: 'staff' });

export const resolve = (actor: Actor, ticketId: string, at?: number) =>
  actor.run(changeStatus, { ticketId, move: 'resolve' }, { at });

/** A finished upload of this actor's. Gives its key, for `attachmentKeys`. */
export const upload = (
  actor: Actor,
  name = 'readings.txt',
  contentType = 'text/plain',
  bytes: Uint8Array = Buffer.from('180 bar'),
) => storeFile(openServer(), actor, { name, contentType, bytes });

export async function ticketOf(ticketId: string) {
  const ticket = await stored(tickets, ticketId);
  if (!ticket) {
    throw new Error(`There is no ticket ${ticketId}.`);
  }
  return ticket;
}

/** What this actor sees of the thread, oldest first. */
export const threadOf = async (actor: Actor, ticketId: string) =>
  (await storedAll(threadQuery(actor, ticketId))).reverse();

/** Oldest first. */
export const eventsOf = async (ticketId: string) =>
  (await storedAll(eventsNewestFirst({ refId: ticketId }))).reverse();

/** Oldest first. */
export const alertsOf = async ({ orgId, id: userId }: Actor) =>
  (await storedAll(alertsNewestFirst({ orgId, userId }))).reverse();

/** The sweep's work on one ticket. The whole sweep at another time would age other tests' tickets. */
export const sweepAt = async (ticketId: string, at: number) =>
  sweepTicket(openServer({ now: () => at }), await ticketOf(ticketId));

/** Sends again while the server says that it is busy, as the outbox does. */
export const sendUntilAnswered = <Result>(send: () => Promise<Result>) =>
  pRetry(send, { shouldRetry: ({ error }) => reasonOf(error).code === 'busy' });
