// Runs every registered operation, so a new one is covered without an entry here.
import { randomUUID } from 'node:crypto';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { z } from 'zod';
import { deleteLesson } from '@models/academy/CourseOperations';
import { readLessonSnippets } from '@models/academy/LearningOperations';
import { MODULES, organizations } from '@models/accounts/Organization';
import { revalidateArticles } from '@models/knowledge/KnowledgeOperations';
import { addCustomer } from '@models/machines/MachineOperations';
import { findRevisions } from '@models/manuals/DocumentOperations';
import { linkToMedia } from '@models/media/MediaOperations';
import { subjects } from '@server/subjects';
import { bringIn } from '../../../dev/sample/actors';
import {
  type FullWorkshop,
  openFullWorkshop,
} from '../../support/fullWorkshop';
import { getAdmissionRefusal } from '../../support/moduleAccess';
import { connectCall } from '../../support/remote';
import {
  openWorkshop,
  person,
  refusalOf,
  type Workshop,
} from '../../support/workshop';
import { createPayloadBuilder } from './operationPayloads';

const OPERATIONS = subjects
  .flatMap(({ handlers = [] }) => handlers.map(({ operation }) => operation))
  .filter(({ endpoint }) => endpoint !== 'signIn');

/** These answer with null for a record that the caller may not read. */
const CACHE_CHECKS = [findRevisions, revalidateArticles];

/** Whether the payload has an id at any depth. A sign-in method belongs to a user, not to an organisation. */
function namesRecord(operation) {
  const schema = z.toJSONSchema(operation.payload, {
    io: 'input',
    unrepresentable: 'any',
  });
  return (
    /"(id|key|\w+(Id|Key)s?)":\{/.test(JSON.stringify(schema)) &&
    !operation.type.startsWith('signInMethod.') &&
    !CACHE_CHECKS.includes(operation)
  );
}

/** Operations of a module that a customer may run without its plan, with the reason. */
const WITHOUT_PLAN_REFUSAL = {
  'academy.getCertificate': 'A certificate outlasts the plan.',
  'chat.rate': "It is the user's own conversation.",
  'chat.deleteConversation': "It is the user's own conversation.",
  'order.update': 'An earlier order can still be cancelled.',
  'workOrder.listDue': 'It omits the machines that are not covered.',
  'remote.getLanguageCoverage': 'It names no record.',
  'remote.attachRecording': 'The upload may finish after the call.',
  'remote.answer':
    'It needs a ringing call; remote/access.test.ts covers the plan.',
};

let workshop: FullWorkshop;
let otherOrganization: Workshop;
let getPayload;

beforeAll(async () => {
  workshop = await openFullWorkshop();
  otherOrganization = await openWorkshop(workshop.server);
  getPayload = await createPayloadBuilder(workshop);
});

/** The outcome of each operation whose refusal code is not one of `expectedCodes`, by type. */
async function findUnexpectedOutcomes(
  operations,
  getRefusal,
  expectedCodes: string[],
) {
  expect(operations).not.toEqual([]);
  const unexpected = {};
  for (const operation of operations) {
    const code = await getRefusal(operation);
    if (!expectedCodes.includes(code)) {
      unexpected[operation.type] = code;
    }
  }
  return unexpected;
}

const runAs =
  (actor, fields = {}) =>
  operation =>
    refusalOf(
      actor.run(operation, { ...getPayload(operation.type), ...fields }),
    );

/** Applies until the test ends. */
async function emptyModuleList(field: 'enabledModules' | 'freeModules') {
  const reference = workshop.server.db.doc(
    `${organizations.name}/${workshop.orgId}`,
  );
  await reference.update({ [field]: [], plansByModule: {} });
  onTestFinished(async () => {
    await reference.update({ [field]: MODULES });
  });
}

const listOperationsOf = (role: string) =>
  OPERATIONS.filter(({ roles }) => roles.includes(role));

test.each(['admin', 'agent', 'operator'])(
  'the %s is refused every operation that omits their role',
  async name => {
    const actor = workshop[name];
    const operations = OPERATIONS.filter(
      ({ roles }) => !roles.includes(actor.role),
    );

    expect(
      await findUnexpectedOutcomes(
        operations,
        operation => getAdmissionRefusal(workshop, actor, operation),
        ['forbidden'],
      ),
    ).toEqual({});
  },
);

test("an admin is refused every operation on another organisation's records", async () => {
  const operations = listOperationsOf('admin').filter(namesRecord);

  expect(
    await findUnexpectedOutcomes(operations, runAs(otherOrganization.admin), [
      'notFound',
      'uploadUnavailable',
      'notAnAgent',
    ]),
  ).toEqual({});
});

test("a customer is refused every operation on another organisation's records", async () => {
  const operations = listOperationsOf('customer').filter(namesRecord);

  expect(
    await findUnexpectedOutcomes(
      operations,
      runAs(otherOrganization.operator),
      ['notFound', 'uploadUnavailable'],
    ),
  ).toEqual({});
});

test("a customer without machines is refused every operation on another customer's records and models", async () => {
  const { server, admin } = workshop;
  const { id } = await admin.run(addCustomer, { name: 'East Plant' });
  const customer = await bringIn(
    server,
    admin,
    person('East Operator'),
    'customer',
    id,
  );
  // Any customer may claim a machine of any model.
  const operations = listOperationsOf('customer')
    .filter(namesRecord)
    .filter(({ type }) => type !== 'machine.claim');

  expect(
    await findUnexpectedOutcomes(operations, runAs(customer), [
      'notFound',
      'uploadUnavailable',
    ]),
  ).toEqual({});
});

test.each(CACHE_CHECKS)(
  "$type returns nothing of another organisation's record",
  async operation => {
    const result = await otherOrganization.admin.run(
      operation,
      getPayload(operation.type),
    );

    expect(Object.values(result)).toEqual([null]);
  },
);

test('every operation of a module is refused while that module is off', async () => {
  const { admin, operator } = workshop;
  const operations = OPERATIONS.filter(
    ({ module, type }) => module || type.startsWith('part.'),
  );
  await emptyModuleList('enabledModules');

  // The part commands serve two modules, so their handlers check for either one.
  const getRefusal = operation =>
    operation.module
      ? getAdmissionRefusal(
          workshop,
          operation.roles.includes('admin') ? admin : operator,
          operation,
        )
      : runAs(admin, { number: 'NEW-1' })(operation);

  expect(
    await findUnexpectedOutcomes(operations, getRefusal, ['moduleOff']),
  ).toEqual({});
});

test("a module's files do not open while it is off", async () => {
  const { admin, photoKey, recordingKey } = workshop;
  await emptyModuleList('enabledModules');

  for (const key of [
    photoKey,
    recordingKey,
    getPayload('document').fileKey,
    getPayload('academy').fileKey,
  ]) {
    expect(await runAs(admin, { key })(linkToMedia)).toBe('moduleOff');
  }
});

test('a customer is refused every operation of a module that is not in their plan', async () => {
  const call = await connectCall(workshop);
  const operations = listOperationsOf('customer').filter(
    ({ module, type }) => module && !(type in WITHOUT_PLAN_REFUSAL),
  );
  await emptyModuleList('freeModules');

  const fields = { sessionId: call.sessionId, turnId: randomUUID() };

  expect(
    await findUnexpectedOutcomes(operations, runAs(workshop.operator, fields), [
      'notInPlan',
    ]),
  ).toEqual({});
});

test("a deleted lesson's file cannot be read in snippets", async () => {
  const { admin, operator, courseId, lessonId } = workshop;
  expect(await runAs(operator)(readLessonSnippets)).toBeNull();

  await admin.run(deleteLesson, { courseId, lessonId });

  expect(await runAs(operator)(readLessonSnippets)).toBe('notFound');
});
