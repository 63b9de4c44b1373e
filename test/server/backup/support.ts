import { randomBytes, randomUUID } from 'node:crypto';
import { saveProgress } from '@models/academy/LearningOperations';
import { createInvite } from '@models/accounts/AccountOperations';
import { alertPreferences } from '@models/alerts/AlertPreferences';
import { DAY, HOUR, MINUTE } from '@models/common/Time';
import { logMapRun } from '@models/decisionMaps/MapOperations';
import { importRuns } from '@models/imports/ImportRun';
import { saveMailbox } from '@models/mail/MailOperations';
import { PART_BYTES } from '@models/media/StoredFile';
import { arSessions } from '@models/remote/ArSession';
import { arCaptions } from '@models/remote/Caption';
import { smsNumbers } from '@models/sms/SmsNumber';
import { markId, readMarks } from '@models/tickets/ReadMark';
import { storeSavedReply } from '@models/tickets/TicketOperations';
import { deliverDueAlerts } from '@server/alerts/deliverySweep';
import { deliverEffect } from '@server/effects/deliverEffect';
import { pendingEffects } from '@server/effects/effect';
import { processImportJob } from '@server/imports/processImportJob';
import { storeFile } from '@server/media/attachments';
import { compactPendingRows } from '@server/reports/compaction';
import { addSampleCall } from '../../../dev/sample/sampleCall';
import { addSampleCourse } from '../../../dev/sample/sampleCourse';
import { addSampleImport } from '../../../dev/sample/sampleImport';
import { addSampleMaintenance } from '../../../dev/sample/sampleMaintenance';
import { addSampleMap } from '../../../dev/sample/sampleMap';
import { addSampleTelemetry } from '../../../dev/sample/sampleTelemetry';
import { createApiClient } from '../../support/api';
import {
  PRESS_MANUAL,
  startConversation,
  UNCOVERED_QUESTION,
} from '../../support/chat';
import { createContact } from '../../support/contacts';
import { connectErp } from '../../support/erp';
import { createArticle } from '../../support/knowledge';
import { runIndexJobs, submitManual } from '../../support/manuals';
import { addOwnShift, generateMobileNumber } from '../../support/onCall';
import { assignTestPlan, placeOrder } from '../../support/orders';
import { eraseUser } from '../../support/privacy';
import {
  createMailboxFields,
  getServerAt,
  listRecords,
  receiveMail,
} from '../../support/serviceMailbox';
import { note, raise, reply } from '../../support/tickets';
import { openCatalogueFixture } from '../catalogues/support';

/** Longer than one entry of a backup. */
export const VIDEO_BYTES = randomBytes(8 * PART_BYTES + 17);

async function addTickets(workshop) {
  const { server, agent, operator, machineId } = workshop;
  const videoKey = await storeFile(server, operator, {
    name: 'ram.mp4',
    contentType: 'video/mp4',
    bytes: VIDEO_BYTES,
  });
  const at = Date.now() - 10 * MINUTE;
  const ticketId = await raise(operator, machineId, {
    at,
    attachmentKeys: [videoKey],
  });
  await addSampleCall(agent, operator, ticketId, { at });
  await reply(agent, ticketId, 'Prüfen Sie den Ölstand.\n図 2');
  await note(agent, ticketId, 'The seal is probably worn.');
  await agent.run(storeSavedReply, {
    replyId: randomUUID(),
    name: 'Ask for a photo',
    body: 'Please send a photo.',
    status: null,
  });
  await compactPendingRows(server);
  await receiveMail(workshop, { subject: 'SN-001 leaks' });
  await receiveMail(workshop, { from: 'unknown@elsewhere.example' });
  return { ticketId, videoKey };
}

async function addContent(workshop) {
  const { server, admin, operator, modelId, machineId } = workshop;
  await submitManual(workshop, PRESS_MANUAL);
  await runIndexJobs(server);
  await createArticle(workshop);
  await startConversation(operator, { machineId })(UNCOVERED_QUESTION);
  const { mapId } = await addSampleMap(server, admin, modelId);
  await operator.run(logMapRun, {
    mapId,
    runId: randomUUID(),
    machineId,
    version: 1,
    path: ['1', '3', '6'],
    choices: [1, 0],
    finishedAt: Date.now(),
  });
  const { courseId, lessonIds } = await addSampleCourse(server, admin, [
    modelId,
  ]);
  await operator.run(saveProgress, {
    courseId,
    lessonId: lessonIds[0],
    position: null,
    done: true,
  });
}

async function addFieldService(workshop) {
  const { server, admin, agent, modelId, machineId } = workshop;
  await assignTestPlan(workshop, [machineId]);
  await placeOrder(workshop, 2);
  await addSampleMaintenance(admin, agent, modelId, machineId);
  await addSampleTelemetry(server, admin, modelId, machineId);
  await addOwnShift(agent, Date.now() - HOUR, Date.now() + DAY);
  await workshop.convertFile();
  await workshop.publishDraft();
  await addSampleImport(server, admin);
  const [{ jobId }] = await listRecords(workshop, importRuns);
  await processImportJob(server, jobId);
}

/** Records that a client, an SMS gateway or a speech server would otherwise have to produce. */
async function addPersonalRecords(workshop, ticketId: string) {
  const { server, orgId } = workshop;
  const userId = workshop.operator.id;
  const [session] = await listRecords(workshop, arSessions);
  const putRecord = ({ name }, record) =>
    server.db.doc(`${name}/${record.id}`).set(record);
  await putRecord(alertPreferences, {
    id: userId,
    userId,
    device: [],
    email: [],
    sms: [],
  });
  await putRecord(smsNumbers, {
    id: userId,
    userId,
    phone: generateMobileNumber(),
    verifiedAt: 1,
  });
  await putRecord(readMarks, {
    id: markId(userId, ticketId),
    orgId,
    userId,
    ticketId,
    readThrough: 1,
  });
  await putRecord(arCaptions, {
    id: randomUUID(),
    sessionId: session.id,
    speakerId: userId,
    language: 'en',
    text: 'It stops here.',
    translation: null,
    at: 1,
  });
}

/** Leaves no alert, mail or webhook pending. */
async function deliverMessages(workshop) {
  await deliverDueAlerts(getServerAt(workshop, Date.now() + DAY));
  for (const { id, dueAt } of await listRecords(workshop, pendingEffects)) {
    const now = Math.max(dueAt, Date.now());
    await deliverEffect(getServerAt(workshop, now), id);
  }
}

/** An organisation that has used every module, alone in a database without triggers. Stop its `erp` when done. */
export async function populateOrganization() {
  const fixture = await openCatalogueFixture();
  const workshop = { ...fixture, contact: await createContact(fixture) };
  const erp = await connectErp(workshop);
  await workshop.admin.run(saveMailbox, createMailboxFields());
  await workshop.admin.run(createInvite, { role: 'agent', customerId: null });
  const apiClient = await createApiClient(workshop);
  await apiClient.send(
    'POST',
    '/customers',
    { name: 'East Plant' },
    { headers: { 'Idempotency-Key': randomUUID() } },
  );
  const { ticketId, videoKey } = await addTickets(workshop);
  await addContent(workshop);
  await addFieldService(workshop);
  await addPersonalRecords(workshop, ticketId);
  await raise(workshop.other.operator, workshop.other.machineId);
  await eraseUser(workshop, workshop.other.operator, {
    includeTypedText: true,
  });
  await deliverMessages(workshop);
  return { ...workshop, erp, videoKey, apiToken: apiClient.token };
}
