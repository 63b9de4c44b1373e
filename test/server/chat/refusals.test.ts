import { randomUUID } from 'node:crypto';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { MODULES, organizations } from '@models/accounts/Organization';
import type { Operation } from '@models/common/Operation';
import { machines } from '@models/machines/Machine';
import {
  askManuals,
  deleteConversation,
  findLapses,
  findStarters,
  rateAnswer,
  suggestPassages,
} from '@models/manuals/ChatOperations';
import {
  deleteGlossaryTerm,
  dismissGroup,
  findPassages,
  pinPassage,
  removePin,
  saveGlossaryTerm,
  settleByArticle,
} from '@models/manuals/ChatReviewOperations';
import { assignPlan, setModuleFree } from '@models/plans/PlanOperations';
import type { Actor } from '../../../dev/sample/actors';
import { TORQUE_QUESTION } from '../../support/askManuals';
import {
  startConversation,
  SECTIONS,
  publishSections,
  UNRELATED_QUESTION,
} from '../../support/chat';
import { raise } from '../../support/tickets';
import {
  openWorkshop,
  overwrite,
  refusalOf,
  type Workshop,
} from '../../support/workshop';
import { addPlan } from '../plans/support';

const SCOPED_OPERATIONS = [askManuals, findStarters, findLapses];
const OWNER_OPERATIONS = [rateAnswer, deleteConversation];
const STAFF_OPERATIONS = [
  suggestPassages,
  findPassages,
  dismissGroup,
  pinPassage,
  settleByArticle,
  removePin,
  saveGlossaryTerm,
  deleteGlossaryTerm,
];
const ALL_OPERATIONS = [
  ...SCOPED_OPERATIONS,
  ...OWNER_OPERATIONS,
  ...STAFF_OPERATIONS,
];

let workshop: Workshop;
let otherOrganization: Workshop;
/** Fits every operation, as each drops the fields that it does not know. */
let payload: object;
beforeAll(async () => {
  [workshop, otherOrganization] = await Promise.all([
    openWorkshop(),
    openWorkshop(),
  ]);
  const { agent, operator, machineId, modelId } = workshop;
  const { sourceId, recordId } = await publishSections(workshop, SECTIONS, {
    kind: 'article',
  });
  const ask = startConversation(operator, workshop);
  const { id: turnId, conversationId, question } = await ask(TORQUE_QUESTION);
  const pin = { modelId, question, sourceId, passageNumber: 0 };
  const words = ['ram', 'slide'];
  payload = {
    ...pin,
    ...(await agent.run(pinPassage, pin)),
    ...(await agent.run(saveGlossaryTerm, { words })),
    groupId: (await ask(UNRELATED_QUESTION)).groupId,
    ticketId: await raise(operator, machineId),
    articleId: recordId,
    sourceIds: [sourceId],
    search: question,
    helpful: true,
    machineId,
    conversationId,
    turnId,
    words,
  };
});

async function expectOutcome(
  code: string | null,
  actor: Actor,
  operations: Operation[],
  fields: object = {},
) {
  for (const operation of operations) {
    const outcome = await refusalOf(
      actor.run(operation, { ...payload, ...fields }),
    );
    expect(outcome, operation.type).toBe(code);
  }
}

const createTurnIds = () => ({
  conversationId: randomUUID(),
  turnId: randomUUID(),
});

test('a customer can neither review nor ask about a whole model', async () => {
  await expectOutcome('forbidden', workshop.operator, STAFF_OPERATIONS);
  await expectOutcome('forbidden', workshop.operator, SCOPED_OPERATIONS, {
    ...createTurnIds(),
    machineId: null,
  });
});

test('another customer and another organisation find nothing', async () => {
  await expectOutcome(
    'notFound',
    workshop.other.operator,
    SCOPED_OPERATIONS,
    createTurnIds(),
  );
  await expectOutcome('notFound', otherOrganization.admin, ALL_OPERATIONS);
  await expectOutcome('notFound', otherOrganization.admin, SCOPED_OPERATIONS, {
    ...createTurnIds(),
    machineId: null,
  });
  await expectOutcome('passageGone', otherOrganization.admin, [pinPassage], {
    groupId: null,
  });
});

test("not even an admin repeats, continues, rates or deletes another's conversation", async () => {
  await expectOutcome('notFound', workshop.admin, [
    askManuals,
    ...OWNER_OPERATIONS,
  ]);
  await expectOutcome('notFound', workshop.admin, [askManuals], {
    turnId: randomUUID(),
  });
});

test('a question needs a machine or model, and a conversation keeps its own', async () => {
  const ask = startConversation(workshop.agent, workshop);
  await ask(TORQUE_QUESTION);
  for (const machineId of [workshop.other.machineId, null]) {
    expect(await refusalOf(ask(TORQUE_QUESTION, { machineId }))).toBe(
      'invalid',
    );
  }
  await expectOutcome('invalid', workshop.agent, SCOPED_OPERATIONS, {
    machineId: null,
    modelId: null,
  });
});

test('everything is refused while the module is off', async () => {
  await overwrite(organizations, workshop.orgId, {
    enabledModules: ['knowledge'],
  });
  onTestFinished(async () => {
    await overwrite(organizations, workshop.orgId, {
      enabledModules: [...MODULES],
    });
  });
  await expectOutcome('moduleOff', workshop.admin, ALL_OPERATIONS);
});

test('a customer waits until the claim is confirmed', async () => {
  const { operator, machineId } = workshop.other;
  await overwrite(machines, machineId, { state: 'claimed' });
  await expectOutcome('claimUnconfirmed', operator, SCOPED_OPERATIONS, {
    ...createTurnIds(),
    machineId,
  });
});

test('where manuals are sold, a customer needs the plan and staff do not', async () => {
  const { admin, agent, operator, machineId } = workshop;
  await admin.run(setModuleFree, { module: 'manuals', free: false });
  await expectOutcome(
    'notInPlan',
    operator,
    SCOPED_OPERATIONS,
    createTurnIds(),
  );
  await expectOutcome(null, agent, SCOPED_OPERATIONS, createTurnIds());

  await admin.run(assignPlan, { machineId, planId: await addPlan(admin) });
  await expectOutcome(null, operator, SCOPED_OPERATIONS, createTurnIds());
});
