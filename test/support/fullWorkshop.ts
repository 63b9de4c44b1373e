// A workshop in which SN-001 has data of every module, in a database of its own.
import { randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { requestCall } from '@models/calls/CallOperations';
import { catalogueDrafts } from '@models/catalogues/Catalogue';
import {
  addCatalogueItem,
  publishCatalogue,
} from '@models/catalogues/CatalogueOperations';
import { HOUR } from '@models/common/Time';
import { logMapRun } from '@models/decisionMaps/MapOperations';
import { saveErpEndpoint } from '@models/erp/ErpOperations';
import { startImport } from '@models/imports/ImportOperations';
import { saveModelPlan } from '@models/maintenance/MaintenanceOperations';
import {
  saveGlossaryTerm,
  settleByArticle,
} from '@models/manuals/ChatReviewOperations';
import { linkToMedia } from '@models/media/MediaOperations';
import { arCaptions } from '@models/remote/Caption';
import {
  answerCall,
  attachRecording,
  changeRecording,
  leaveCall,
  startCall,
} from '@models/remote/RemoteOperations';
import { alarms } from '@models/telemetry/Alarm';
import { createAlarmTicket } from '@models/telemetry/TelemetryOperations';
import { storeSavedReply } from '@models/tickets/TicketOperations';
import { indexJobs } from '@server/manuals/library/indexing/jobs';
import { runJob } from '@server/manuals/library/indexing/runJob';
import { purgeUpload, storeFile } from '@server/media/attachments';
import { readBytes } from '@server/media/fileBytes';
import { uploads } from '@server/media/upload';
import { commitSeparately } from '@server/signIn/flows';
import { createAddressProof, linkIdentity } from '@server/signIn/identities';
import { addSampleMap } from '../../dev/sample/sampleMap';
import { publishCourse } from '../server/academy/support';
import { createRunPayload } from '../server/decisionMaps/support';
import { createApiClient } from './api';
import { askChat, createArticle } from './knowledge';
import {
  addRepair,
  getUtcToday,
  OIL_CHANGE,
  recordChange,
  savePlan,
  signOff,
} from './maintenance';
import { submitManual } from './manuals';
import { addOwnShift, generateMobileNumber } from './onCall';
import {
  addTestPart,
  assignTestPlan,
  FILTER,
  loadRecord,
  placeOrder,
} from './orders';
import { listRecords, openMailWorkshop, receiveMail } from './serviceMailbox';
import { stack } from './stack';
import { createPack, sendPack, setLimit } from './telemetry';
import { note, raise, reply } from './tickets';

/** Part of every text and file name that only SN-001's customer and staff may read. */
export const CONFIDENTIAL = 'Confidential';

const uploadText = ({ server }, actor, name: string) =>
  storeFile(server, actor, {
    name,
    contentType: 'text/plain',
    bytes: Buffer.from('180 bar'),
  });

async function addConversation(workshop) {
  const { agent, operator, machineId } = workshop;
  const phone = generateMobileNumber();
  await commitSeparately(workshop.server, attempt =>
    linkIdentity(attempt, operator.id, createAddressProof({ phone })),
  );
  const attachmentKey = await uploadText(
    workshop,
    operator,
    `${CONFIDENTIAL}.txt`,
  );
  const ticketId = await raise(operator, machineId, {
    title: `${CONFIDENTIAL} fault`,
    attachmentKeys: [attachmentKey],
  });
  const { messageId } = await reply(
    agent,
    ticketId,
    `${CONFIDENTIAL} offer for ${operator.displayName}. Regards, ${agent.displayName}`,
  );
  await note(agent, ticketId, `${CONFIDENTIAL} note`);
  await operator.run(requestCall, { ticketId, phone });
  const replyId = randomUUID();
  await agent.run(storeSavedReply, {
    replyId,
    name: 'Thanks',
    body: 'Thank you.',
  });
  await receiveMail(workshop, { from: 'unknown@elsewhere.example' });
  return { phone, attachmentKey, ticketId, messageId, replyId };
}

async function addVideoCall(workshop, ticketId: string) {
  const { server, agent, operator } = workshop;
  const { sessionId } = await agent.run(startCall, {
    ticketId,
    language: 'en',
    calleeId: operator.id,
  });
  await operator.run(answerCall, { sessionId, language: 'en' });
  await agent.run(changeRecording, { sessionId, action: 'request' });
  await operator.run(changeRecording, { sessionId, action: 'allow' });
  const speech = `${CONFIDENTIAL} words spoken in the call`;
  await server.db.doc(`${arCaptions.name}/caption`).create({
    id: 'caption',
    sessionId,
    speakerId: operator.id,
    language: 'en',
    text: speech,
    translation: null,
    at: Date.now(),
  });
  await agent.run(leaveCall, { sessionId });
  const recordingKey = await uploadText(
    workshop,
    agent,
    `${CONFIDENTIAL}.webm`,
  );
  await agent.run(attachRecording, { sessionId, recordingKey });
  return { sessionId, speech, recordingKey };
}

/** A work order for the ticket, signed off with a part that the operator ordered. */
async function addFinishedRepair(workshop, { ticketId, phone }) {
  const { agent, operator } = workshop;
  const partId = await addTestPart(workshop, { onHand: 5 });
  const repair = await addRepair(workshop, { ticketId, assigneeId: agent.id });
  const { workOrderId } = repair;
  const orderId = await placeOrder({ ...workshop, partId }, 1, {
    ticketId,
    workOrderId,
    reference: `${CONFIDENTIAL} PO 7`,
    deliverySite: `Gate 2, ${operator.displayName}, ${phone}`,
  });
  const photoKey = await uploadText(workshop, agent, 'seal.txt');
  await recordChange(agent, repair, { kind: 'addFile', key: photoKey });
  await recordChange(agent, repair, {
    kind: 'setPart',
    part: { ...FILTER, partId, quantity: 1 },
  });
  await signOff(agent, repair, { notes: `Tested by ${agent.displayName}` });
  return { partId, workOrderId, orderId, photoKey };
}

async function addMaintenancePlans(workshop) {
  const { admin, modelId } = workshop;
  const { modelPlanId } = await admin.run(saveModelPlan, {
    ...OIL_CHANGE,
    modelId,
    today: getUtcToday(),
  });
  return { modelPlanId, maintenancePlanId: await savePlan(workshop) };
}

async function addAlarm(workshop) {
  const api = await createApiClient(workshop);
  await setLimit(workshop);
  await sendPack(api, createPack([{ at: Date.now(), value: 41 }]));
  const [{ id: alarmId, machineId }] = await listRecords(workshop, alarms);
  const { ticketId } = await workshop.operator.run(createAlarmTicket, {
    alarmId,
    machineId,
    priority: 'low',
  });
  return { api, alarmId, alarmTicketId: ticketId };
}

async function runIndexJobs({ server }) {
  const { docs } = await server.db.collection(indexJobs.name).get();
  for (const { id } of docs) {
    await runJob(server, id);
    await runIndexJobs({ server });
  }
}

async function addKnowledge(workshop) {
  const { agent } = workshop;
  const documentId = await submitManual(workshop, [
    'Tighten the flange bolts crosswise to a torque of 45 Nm.',
  ]);
  await runIndexJobs(workshop);
  const articleId = await createArticle(workshop);
  const {
    id: turnId,
    conversationId,
    groupId,
  } = await askChat(workshop, `Who sells the ${CONFIDENTIAL} kevlar belt?`);
  const { pinId } = await agent.run(settleByArticle, { groupId, articleId });
  const { termId } = await agent.run(saveGlossaryTerm, {
    words: ['ram', 'slide'],
  });
  return {
    documentId,
    articleId,
    turnId,
    conversationId,
    groupId,
    pinId,
    termId,
  };
}

async function addMapRun(workshop) {
  const { server, admin, operator, modelId } = workshop;
  const { mapId } = await addSampleMap(server, admin, modelId);
  await operator.run(logMapRun, createRunPayload({ ...workshop, mapId }));
  return { mapId };
}

async function addCatalogue(workshop, partId: string) {
  const { admin, modelId } = workshop;
  await admin.run(addCatalogueItem, { modelId, partId });
  const { revision } = await loadRecord(workshop, catalogueDrafts, modelId);
  await admin.run(publishCatalogue, { modelId, revision });
}

async function addImport(workshop) {
  const fileKey = await uploadText(workshop, workshop.admin, 'machines.csv');
  return workshop.admin.run(startImport, { kind: 'machines', fileKey });
}

export async function openFullWorkshop() {
  const workshop = await openMailWorkshop();
  const { admin, agent, machineId } = workshop;
  // No trigger runs in this database, so webhooks are queued and never sent.
  await admin.run(saveErpEndpoint, {
    url: stack().functionsUrl,
    topics: ['order', 'ticket'],
  });
  const planId = await assignTestPlan(workshop, [machineId]);
  const conversation = await addConversation(workshop);
  const repair = await addFinishedRepair(workshop, conversation);
  await addCatalogue(workshop, repair.partId);
  const { courseId, lessonIds, passCourse } = await publishCourse(workshop);
  await passCourse();
  return {
    ...workshop,
    ...conversation,
    ...repair,
    ...(await addVideoCall(workshop, conversation.ticketId)),
    ...(await addMaintenancePlans(workshop)),
    ...(await addAlarm(workshop)),
    ...(await addKnowledge(workshop)),
    ...(await addMapRun(workshop)),
    ...(await addImport(workshop)),
    planId,
    courseId,
    lessonId: lessonIds[0],
    shiftId: await addOwnShift(agent, Date.now() - HOUR, Date.now() + HOUR),
  };
}

export type FullWorkshop = Awaited<ReturnType<typeof openFullWorkshop>>;

/** The file's bytes, if `actor` gets a link to it. The media Function does not serve an isolated database. */
export async function downloadFile(workshop, actor, { key }) {
  await actor.run(linkToMedia, { key });
  return buffer(
    readBytes(workshop.server, await loadRecord(workshop, uploads, key)),
  );
}

export async function purgeDiscardedUploads(workshop) {
  for (const { id } of await listRecords(workshop, uploads)) {
    await purgeUpload(workshop.server, id);
  }
}
