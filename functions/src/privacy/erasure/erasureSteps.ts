import { enrolments } from '@models/academy/Enrolment';
import { invites } from '@models/accounts/Invite';
import { alerts } from '@models/alerts/Alert';
import { alertPreferences } from '@models/alerts/AlertPreferences';
import { chatTurns, conversations } from '@models/manuals/Chat';
import { questionGroups } from '@models/manuals/ChatReview';
import { onCallShifts } from '@models/onCall/OnCallShift';
import { orders } from '@models/orders/Order';
import { stockMovements } from '@models/parts/StockMovement';
import { dataExports } from '@models/privacy/DataExport';
import { arSessions } from '@models/remote/ArSession';
import { arSignals } from '@models/remote/ArSignal';
import { arCaptions } from '@models/remote/Caption';
import { smsNumbers } from '@models/sms/SmsNumber';
import { presence } from '@models/tickets/Presence';
import { readMarks } from '@models/tickets/ReadMark';
import { workOrders } from '@models/workOrders/WorkOrder';
import { pendingEffects } from '@server/effects/effect';
import { discardUpload } from '@server/media/attachments';
import { uploads } from '@server/media/upload';
import { smsChallenges } from '@server/sms/verification';
import { discardVolumes } from '../export/exportHandlers';
import { callSteps } from './callSteps';
import {
  defineScanStep,
  deleteOwned,
  deleteWhere,
  type ErasureStep,
  scrubFields,
} from './erasureStep';
import { historyStep } from './historyStep';
import { ticketSteps } from './ticketSteps';

const ownedRecordSteps: ErasureStep[] = [
  deleteOwned(smsNumbers, 'userId'),
  deleteOwned(smsChallenges, 'id'),
  deleteOwned(onCallShifts, 'agentId'),
  deleteOwned(alerts, 'userId'),
  deleteOwned(alertPreferences, 'userId'),
  deleteOwned(readMarks, 'userId'),
  deleteOwned(presence, 'userId'),
  deleteOwned(conversations, 'userId'),
  deleteOwned(chatTurns, 'userId'),
  deleteOwned(enrolments, 'userId'),
  deleteOwned(arSignals, 'userId'),
  deleteOwned(arCaptions, 'speakerId'),
];

const addressedRecordSteps: ErasureStep[] = [
  deleteWhere(invites, ({ email = '' }, { addresses }) =>
    addresses.includes(email),
  ),
  deleteWhere(
    pendingEffects,
    ({ task }, { addresses }) =>
      task.kind === 'mail' && addresses.includes(task.mail.to),
  ),
];

const typedTextSteps: ErasureStep[] = [
  scrubFields(workOrders, [
    'title',
    'notes',
    'uncheckedReason',
    'cancelReason',
    'files',
  ]),
  scrubFields(orders, ['deliverySite', 'reference']),
  scrubFields(stockMovements, ['note']),
  scrubFields(arSessions, ['summary', 'transcript']),
  scrubFields(questionGroups, ['question', 'examples']),
  scrubFields(uploads, ['name']),
  historyStep,
];

/** These come last, as a file that is generated during the erasure may still name the person. */
const generatedFileSteps: ErasureStep[] = [
  defineScanStep(
    dataExports,
    () => true,
    async (context, dataExport) => {
      await discardVolumes(context, dataExport);
      context.work.remove(dataExports, dataExport.id);
    },
  ),
  {
    ...defineScanStep(
      uploads,
      ({ holder }) => holder === null,
      (context, { id }) => discardUpload(context, id),
    ),
    getFilters: ({ orgId }) => [
      ['orgId', '==', orgId],
      ['isGenerated', '==', true],
      ['holder', '==', null],
    ],
  },
];

/** A stored job's cursor is an index into this list, so a later release must not move a step to a lower index. */
export const ERASURE_STEPS: ErasureStep[] = [
  ...ownedRecordSteps,
  ...addressedRecordSteps,
  ...callSteps,
  ...ticketSteps,
  ...typedTextSteps,
  ...generatedFileSteps,
];
