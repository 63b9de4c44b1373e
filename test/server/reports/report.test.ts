import { expect, test } from 'vitest';
import { DAY, HOUR } from '@models/common/Time';
import {
  addMachineModel,
  editMachine,
} from '@models/machines/MachineOperations';
import { rateAnswer } from '@models/manuals/ChatOperations';
import { getReport } from '@models/reports/ReportOperations';
import { mergeTicket } from '@models/tickets/TicketOperations';
import { compactOrganization } from '@server/reports/compaction';
import { TORQUE_QUESTION } from '../../support/askManuals';
import {
  publishSections,
  SECTIONS,
  startConversation,
  UNRELATED_QUESTION,
} from '../../support/chat';
import { raise, reply, resolve } from '../../support/tickets';
import { openWorkshop } from '../../support/workshop';

const toDay = instant => new Date(instant).toISOString().slice(0, 10);

const requestReport = (actor, filters = {}, fields = {}) =>
  actor.run(getReport, {
    from: toDay(Date.now() - 7 * DAY),
    to: toDay(Date.now() + DAY),
    timeZone: 'UTC',
    filters,
    ...fields,
  });

test('an overdue ticket counts as missed before any sweep', async () => {
  const { admin, operator, machineId } = await openWorkshop();
  await raise(operator, machineId, { at: Date.now() - 5 * HOUR });

  expect((await requestReport(admin)).total).toMatchObject({
    responseTargetsMet: { count: 0, total: 1 },
    resolveTargetsMet: { total: 0 },
  });
});

test('the resolve time excludes waiting for the customer', async () => {
  const { agent, operator, machineId } = await openWorkshop();
  const createdAt = Date.now() - DAY;
  const ticketId = await raise(operator, machineId, { at: createdAt });
  await reply(agent, ticketId, 'Which code?', {
    status: 'waiting_customer',
    at: createdAt + HOUR,
  });
  await reply(operator, ticketId, 'E04', { at: createdAt + 10 * HOUR });
  await resolve(agent, ticketId, createdAt + 12 * HOUR);

  expect((await requestReport(agent)).total.resolveTime.median).toBe(3 * HOUR);
});

test('the backlog includes an open ticket from an earlier month', async () => {
  const { server, orgId, admin, operator, machineId } = await openWorkshop();
  await raise(operator, machineId, { at: Date.now() - 200 * DAY });
  await compactOrganization(server, orgId);

  expect((await requestReport(admin)).total).toMatchObject({
    openedCount: 0,
    backlogCount: 1,
  });
});

test('a merged ticket leaves the backlog without meeting a target', async () => {
  const { agent, operator, machineId } = await openWorkshop();
  const intoId = await raise(operator, machineId);
  await agent.run(mergeTicket, {
    ticketId: await raise(operator, machineId),
    intoId,
  });

  expect((await requestReport(agent)).total).toMatchObject({
    openedCount: 2,
    backlogCount: 1,
    resolvedCount: 0,
    responseTargetsMet: { total: 0 },
    resolveTargetsMet: { total: 0 },
  });
});

test('a ticket follows the corrected model of its machine', async () => {
  const { admin, operator, machineId, customerId } = await openWorkshop();
  await raise(operator, machineId);
  const model = await admin.run(addMachineModel, { name: 'Press P300' });
  await admin.run(editMachine, {
    machineId,
    customerId,
    serial: 'SN-001',
    modelId: model.id,
  });

  expect((await requestReport(admin)).groups.modelId).toMatchObject([
    { name: 'Press P300' },
  ]);
});

test("a customer's report excludes other customers, whatever the filter", async () => {
  const { operator, machineId, other } = await openWorkshop();
  await raise(operator, machineId);
  await raise(other.operator, other.machineId);

  const ownReport = await requestReport(operator);
  const filteredReport = await requestReport(operator, {
    customerId: other.customerId,
  });

  expect(ownReport).toMatchObject({
    total: { openedCount: 1 },
    groups: { customerId: [{ name: 'North Plant' }] },
  });
  expect(filteredReport).toMatchObject({
    total: { openedCount: 0 },
    groups: { customerId: [] },
  });
});

test("only a customer's answered question that is not rated unhelpful counts as answered", async () => {
  const workshop = await openWorkshop();
  const { agent, operator, machineId } = workshop;
  await publishSections(workshop, SECTIONS);
  const askQuestion = (actor, question) =>
    startConversation(actor, { machineId })(question);
  await askQuestion(operator, TORQUE_QUESTION);
  await askQuestion(operator, UNRELATED_QUESTION);
  await askQuestion(agent, TORQUE_QUESTION);
  const unhelpfulTurn = await askQuestion(operator, TORQUE_QUESTION);
  await operator.run(rateAnswer, { turnId: unhelpfulTurn.id, helpful: false });

  expect((await requestReport(agent)).total.questionsAnswered).toEqual({
    count: 1,
    total: 3,
  });
});

test('groups beyond namedGroupCount keep their figures but have no name', async () => {
  const { admin, operator, machineId, other } = await openWorkshop();
  await raise(operator, machineId);
  await raise(operator, machineId);
  await raise(other.operator, other.machineId);

  const { groups } = await requestReport(admin, {}, { namedGroupCount: 1 });

  expect(groups.customerId).toMatchObject([
    { name: 'North Plant', metrics: { openedCount: 2 } },
    { name: null, metrics: { openedCount: 1 } },
  ]);
});
