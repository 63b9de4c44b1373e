import { randomUUID } from 'node:crypto';
import { courses } from '@models/academy/Course';
import { DAY, HOUR } from '@models/common/Time';
import { webhookDeliveries } from '@models/erp/WebhookDelivery';
import { documents } from '@models/manuals/Document';
import { sourceIdOf } from '@models/manuals/Source';
import { DEFAULT_SLA_RULES } from '@models/sla/SlaPolicy';
import { triageItems } from '@models/triage/TriageItem';
import type { FullWorkshop } from '../../support/fullWorkshop';
import { getUtcToday, OIL_CHANGE } from '../../support/maintenance';
import { buildSchedule } from '../../support/onCall';
import { createSubmission, FILTER, loadRecord } from '../../support/orders';
import { createAudio } from '../../support/remote';
import { listRecords } from '../../support/serviceMailbox';
import { createRunPayload } from '../decisionMaps/support';

const today = getUtcToday();

/** A valid value for each field that names no record. A payload schema drops the fields that it does not know. */
const PLAIN_FIELDS = {
  ...OIL_CHANGE,
  ...FILTER,
  ...Object.fromEntries(
    [
      'description',
      'text',
      'body',
      'reason',
      'question',
      'search',
      'summary',
      'transcript',
      'previousTitle',
      'revision',
      'erpRef',
      'segmentId',
    ].map(name => [name, 'flange']),
  ),
  ...Object.fromEntries(
    [
      'published',
      'publish',
      'done',
      'active',
      'isHidden',
      'helpful',
      'included',
      'approved',
      'makeStart',
      'confirmed',
      'ownPolicy',
      'following',
    ].map(name => [name, true]),
  ),
  ...Object.fromEntries(
    [
      'passMark',
      'correctIndex',
      'toIndex',
      'quantity',
      'passageNumber',
      'limit',
      'hours',
      'recoveryMinutes',
      'score',
      'upper',
    ].map(name => [name, 1]),
  ),
  today,
  dueDate: today,
  doneDate: today,
  transferDate: today,
  readAt: Date.now(),
  signedAt: Date.now(),
  language: 'en',
  target: 'de',
  timeZone: 'UTC',
  role: 'customer',
  audience: 'everyone',
  priority: 'low',
  serial: 'SN-900',
  address: 'someone@example.test',
  addresses: ['someone@example.test'],
  scopes: ['tickets.read'],
  words: ['ram', 'slide'],
  options: [
    { label: 'Yes', nextId: null },
    { label: 'No', nextId: null },
  ],
  answers: [],
  ranges: [{ start: 0, end: 8 }],
  hotspot: { x: 0.5, y: 0.5 },
  nodeId: '1',
  imageKey: null,
  fileType: 'json',
  monthlyFee: '1',
  coveredModules: ['parts'],
  rules: DEFAULT_SLA_RULES,
  targetType: 'model',
  sensor: 'temperature',
  spanMs: DAY,
  endAt: null,
  action: 'request',
  move: 'close',
  audio: createAudio(),
  change: { kind: 'setChecked', index: 0, checked: true },
};

/** Returns a function that gives an operation's payload, in which every id is that of a record of `workshop`. */
export async function createPayloadBuilder(workshop: FullWorkshop) {
  const {
    agent,
    operator,
    modelId,
    customerId,
    ticketId,
    documentId,
    partId,
    alarmTicketId,
  } = workshop;
  const [document, course, [triageItem], [delivery]] = await Promise.all([
    loadRecord(workshop, documents, documentId),
    loadRecord(workshop, courses, workshop.courseId),
    listRecords(workshop, triageItems),
    listRecords(workshop, webhookDeliveries),
  ]);
  const sourceId = sourceIdOf({ recordId: documentId, revision: 1 });
  const fields = {
    ...PLAIN_FIELDS,
    ...workshop,
    ...createRunPayload(workshop),
    ...createSubmission(workshop, 1),
    userId: operator.id,
    contactId: workshop.contact.id,
    questionId: course.questions[0].id,
    personId: operator.id,
    requesterId: operator.id,
    assigneeId: agent.id,
    fromCustomerId: customerId,
    toCustomerId: workshop.other.customerId,
    toMachineId: workshop.machineId,
    otherId: alarmTicketId,
    intoId: alarmTicketId,
    itemId: triageItem.id,
    deliveryId: delivery.id,
    keyId: workshop.api.keyId,
    policyId: workshop.orgId,
    targetId: modelId,
    id: modelId,
    fileKey: document.fileKey,
    key: workshop.attachmentKey,
    sourceId,
    modelIds: [modelId],
    ticketIds: [ticketId],
    partIds: [partId],
    documentIds: [documentId],
    sourceIds: [sourceId],
    schedule: buildSchedule(agent.id, Date.now(), Date.now() + HOUR),
    cached: [{ id: workshop.articleId, publishedAt: 0 }],
  };
  /** By operation type, or by the part before its dot. */
  const overrides = {
    academy: { fileKey: course.lessons[0].file.key, position: 0 },
    catalogue: { itemId: partId },
    customer: { id: customerId },
    import: { kind: 'machines', options: undefined },
    label: {
      selection: { machineId: workshop.machineId },
      stockCode: 'L7160',
      skipCount: 0,
    },
    maintenance: { planId: workshop.maintenancePlanId },
    map: { kind: 'fix', options: [] },
    media: { contentType: 'text/plain', size: 7 },
    'machine.transfer': { reason: 'resale' },
    'order.update': { status: 'cancelled', erpRef: undefined },
    'ticket.open': { ticketId: randomUUID(), requesterId: null },
    'ticket.redact': { target: { part: 'title' } },
    'ticket.sendMessage': { messageId: randomUUID() },
  };
  return (type: string) => ({
    ...fields,
    ...overrides[type.split('.')[0]],
    ...overrides[type],
  });
}
