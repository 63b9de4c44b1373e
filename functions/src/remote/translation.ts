import { warn } from 'firebase-functions/logger';
import { Refusal } from '@models/common/Refusal';
import { SECOND } from '@models/common/Time';
import { machines } from '@models/machines/Machine';
import {
  getLanguageCoverage,
  translateMessage,
  type TranslationResult,
} from '@models/remote/RemoteOperations';
import { tickets } from '@models/tickets/Ticket';
import { ticketMessages } from '@models/tickets/TicketMessage';
import { requireModule } from '@server/machines/loadMachine';
import { loadVisible } from '@server/pipeline/context';
import { handle } from '@server/pipeline/handler';
import type { Server } from '@server/server';
import type { TranslationRequest } from './engines/translationServer';

const MESSAGE_TIMEOUT_MS = 30 * SECOND;

const normalizeText = (text: string): string =>
  text.toLowerCase().replace(/[\p{P}\s]/gu, '');

/** Never rejects. Engines echo what they cannot translate, so an echo is a failure. */
export async function tryTranslate(
  { translationServer }: Server,
  request: TranslationRequest,
): Promise<TranslationResult> {
  const text = await translationServer
    ?.translate(request)
    .catch((error: Error) => warn(`Translation failed: ${error.message}`));
  if (text === null) {
    return { text, failure: 'translationNotCovered' };
  }
  if (!text?.trim()) {
    return { text: null, failure: 'translationUnavailable' };
  }
  return normalizeText(text) === normalizeText(request.text)
    ? { text: null, failure: 'translationUnchanged' }
    : { text: text.trim(), failure: null };
}

export const translationHandlers = [
  handle(getLanguageCoverage, {
    async apply({ server: { speechServer, translationServer } }) {
      return {
        speech: speechServer?.languages ?? null,
        // Captions in the original language still work while the translation server is down.
        translation:
          (await translationServer?.listLanguages().catch(() => [])) ?? null,
      };
    },
  }),

  handle(translateMessage, {
    reads: ({ ticketId }) => [[tickets, ticketId]],
    async apply(context, { ticketId, messageId, source, target }) {
      const ticket = await loadVisible(context, tickets, ticketId);
      const [machine, message] = await Promise.all([
        loadVisible(context, machines, ticket.machineId),
        messageId ? loadVisible(context, ticketMessages, messageId) : null,
      ]);
      if (message && message.ticketId !== ticketId) {
        throw new Refusal('notFound');
      }
      await requireModule(context, machine, 'remoteSupport');
      return tryTranslate(context.server, {
        text: message ? message.body : ticket.description,
        source,
        target,
        timeoutMs: MESSAGE_TIMEOUT_MS,
      });
    },
  }),
];
