import { omit, pick } from 'es-toolkit';
import { enrolments } from '@models/academy/Enrolment';
import { maySee, type Scoped } from '@models/accounts/Access';
import { users } from '@models/accounts/User';
import { alerts } from '@models/alerts/Alert';
import { alertPreferences } from '@models/alerts/AlertPreferences';
import type { Collection, Stored } from '@models/common/Collection';
import { isWorthRetrying, reasonOf } from '@models/common/Refusal';
import { mapRuns } from '@models/decisionMaps/MapRun';
import { historyEvents } from '@models/history/HistoryEvent';
import { chatTurns } from '@models/manuals/Chat';
import { linkToMedia } from '@models/media/MediaOperations';
import { onCallShifts } from '@models/onCall/OnCallShift';
import { orders } from '@models/orders/Order';
import { arSessions } from '@models/remote/ArSession';
import { smsNumbers } from '@models/sms/SmsNumber';
import { readMarks } from '@models/tickets/ReadMark';
import { tickets } from '@models/tickets/Ticket';
import { ticketMessages } from '@models/tickets/TicketMessage';
import { workOrders } from '@models/workOrders/WorkOrder';
import { type Upload, uploads } from '@server/media/upload';
import type { Handler } from '@server/pipeline/handler';
import { perform } from '@server/pipeline/perform';
import { getIdentityKind, identities } from '@server/signIn/identities';
import { handlerFor } from '@server/subjects';
import { type Exporter, type ExportSource, isAttachment } from './exportSource';

/** The records whose field at `userIdPath` is the user's id. */
const defineSource = <T extends Stored>(
  collection: Collection<T>,
  userIdPath: string,
  convert: ExportSource<NoInfer<T>>['convert'] = record => record,
): ExportSource<T> => ({
  collection,
  getFilters: ({ id }) => [[userIdPath, '==', id]],
  convert,
});

/** An export must not disclose what the user lost access to with a change of role or customer. */
const keepIfVisible = <T extends Scoped>(
  record: T,
  { member }: Exporter,
): T | null => (maySee(member, record) ? record : null);

/** Asks for a link in the user's name, which applies the access check of the upload's holder. */
async function keepIfOpenable(
  upload: Upload,
  { server, member }: Exporter,
): Promise<Upload | null> {
  if (!isAttachment(upload)) {
    return null;
  }
  try {
    await perform(
      server,
      handlerFor(linkToMedia.type) as Handler,
      { type: 'user', id: member.id },
      { id: null, payload: { key: upload.id } },
    );
    return upload;
  } catch (error) {
    if (isWorthRetrying(reasonOf(error))) {
      throw error;
    }
    return null;
  }
}

export const USER_SOURCES: ExportSource[] = [
  defineSource(users, 'id'),
  defineSource(identities, 'userId', identity => ({
    kind: getIdentityKind(identity),
    ...pick(identity, ['label', 'authority', 'createdAt', 'lastUsedAt']),
  })),
  defineSource(smsNumbers, 'userId'),
  defineSource(alertPreferences, 'userId'),
  defineSource(onCallShifts, 'agentId'),
  defineSource(readMarks, 'userId'),
  defineSource(enrolments, 'userId'),
  defineSource(alerts, 'userId', (alert, exporter) =>
    keepIfVisible(omit(alert, ['expireAt']), exporter),
  ),
  defineSource(chatTurns, 'userId', keepIfVisible),
  defineSource(tickets, 'requester.id', keepIfVisible),
  defineSource(ticketMessages, 'authorId', keepIfVisible),
  defineSource(workOrders, 'signedBy', keepIfVisible),
  defineSource(mapRuns, 'userId', keepIfVisible),
  defineSource(orders, 'orderedBy', keepIfVisible),
  {
    ...defineSource(arSessions, 'userIds', keepIfVisible),
    getFilters: ({ id }) => [['userIds', 'array-contains', id]],
  },
  defineSource(historyEvents, 'actor.id', keepIfVisible),
  defineSource(uploads, 'uploaderId', keepIfOpenable),
];
