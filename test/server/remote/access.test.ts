import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, test } from 'vitest';
import { setModuleEnabled } from '@models/accounts/OrganizationOperations';
import {
  assignPlan,
  savePlan,
  setModuleFree,
} from '@models/plans/PlanOperations';
import {
  addCallFrame,
  answerCall,
  captionSpeech,
  changeRecording,
  editCallSummary,
  getIceConfiguration,
  leaveCall,
  redactCall,
  setCallLanguage,
  startCall,
  translateMessage,
} from '@models/remote/RemoteOperations';
import {
  connectCall,
  createAudio,
  getSession,
  ringOperator,
} from '../../support/remote';
import { note, raise } from '../../support/tickets';
import { openWorkshop, refusalOf } from '../../support/workshop';

const IN_CALL_OPERATIONS = [
  getIceConfiguration,
  captionSpeech,
  setCallLanguage,
  addCallFrame,
  changeRecording,
];

/** The distinct refusal codes of `operations`, each sent with a valid payload. */
async function listRefusals(user, operations, call) {
  const payload = {
    machineId: randomUUID(),
    segmentId: randomUUID(),
    messageId: randomUUID(),
    audio: createAudio(),
    language: 'en',
    target: 'es',
    action: 'request',
    summary: '',
    transcript: '',
    ...call,
  };
  const codes = await Promise.all(
    operations.map(operation => refusalOf(user.run(operation, payload))),
  );
  return [...new Set(codes)];
}

describe('someone outside a call', () => {
  let workshop, outsiders, activeCall, ringingCall;
  beforeAll(async () => {
    workshop = await openWorkshop();
    activeCall = await connectCall(workshop);
    outsiders = {
      'an admin': workshop.admin,
      'another customer': workshop.other.operator,
      'another organisation': (await openWorkshop()).admin,
    };
    ringingCall = await ringOperator(workshop);
  });

  test.each([
    ['an admin', 'callOver'],
    ['another customer', 'notFound'],
    ['another organisation', 'notFound'],
  ])('%s cannot answer it', async (name, code) => {
    expect(
      await listRefusals(outsiders[name], [answerCall], ringingCall),
    ).toEqual([code]);
  });

  test.each([
    ['an admin', 'forbidden'],
    ['another customer', 'notFound'],
    ['another organisation', 'notFound'],
  ])('%s can use none of its operations', async (name, code) => {
    expect(
      await listRefusals(outsiders[name], IN_CALL_OPERATIONS, activeCall),
    ).toEqual([code]);
  });

  test('an admin cannot hang it up', async () => {
    await workshop.admin.run(leaveCall, activeCall);
    expect((await getSession(activeCall.sessionId)).status).toBe('active');
  });

  test("staff cannot ring another customer's user", async () => {
    const { agent, operator, other, machineId } = workshop;
    const call = {
      ticketId: await raise(operator, machineId),
      calleeId: other.operator.id,
    };
    expect(await listRefusals(agent, [startCall], call)).toEqual([
      'nobodyToCall',
    ]);
  });

  test('a customer can neither edit nor redact a summary', async () => {
    const operations = [editCallSummary, redactCall];
    expect(
      await listRefusals(workshop.operator, operations, activeCall),
    ).toEqual(['forbidden']);
  });

  test('a customer cannot translate an internal note', async () => {
    const internal = await note(
      workshop.agent,
      activeCall.ticketId,
      'Out of warranty',
    );
    expect(
      await listRefusals(workshop.operator, [translateMessage], internal),
    ).toEqual(['notFound']);
  });
});

describe('a machine whose plan lacks the module', () => {
  let workshop, activeCall, ringingCall;
  beforeAll(async () => {
    workshop = await openWorkshop();
    activeCall = await connectCall(workshop);
    ringingCall = await ringOperator(workshop);
    await workshop.admin.run(setModuleFree, {
      module: 'remoteSupport',
      free: false,
    });
  });

  test('its call cannot be answered', async () => {
    expect(
      await listRefusals(workshop.operator, [answerCall], ringingCall),
    ).toEqual(['notInPlan']);
  });

  test.each(['agent', 'operator'])(
    'the %s can neither start nor use a call',
    async role => {
      const call = { ...activeCall, calleeId: workshop.operator.id };
      const operations = [startCall, ...IN_CALL_OPERATIONS];
      expect(await listRefusals(workshop[role], operations, call)).toEqual([
        'notInPlan',
      ]);
    },
  );

  test('its customer cannot translate', async () => {
    const description = { ...activeCall, messageId: null };
    expect(
      await listRefusals(workshop.operator, [translateMessage], description),
    ).toEqual(['notInPlan']);
  });
});

test('a plan that covers the module allows a call', async () => {
  const workshop = await openWorkshop();
  const { admin, machineId } = workshop;
  await admin.run(setModuleFree, { module: 'remoteSupport', free: false });
  const { planId } = await admin.run(savePlan, {
    name: 'Remote care',
    coveredModules: ['remoteSupport'],
    ownPolicy: false,
    monthlyFee: '99',
    currency: 'EUR',
  });
  await admin.run(assignPlan, { machineId, planId });
  const { sessionId } = await connectCall(workshop);
  expect((await getSession(sessionId)).status).toBe('active');
});

test('with the module off, a call can only be ended', async () => {
  const workshop = await openWorkshop();
  const call = await connectCall(workshop);
  await workshop.admin.run(setModuleEnabled, {
    module: 'remoteSupport',
    enabled: false,
  });
  const operations = [
    startCall,
    answerCall,
    translateMessage,
    editCallSummary,
    ...IN_CALL_OPERATIONS,
  ];
  expect(await listRefusals(workshop.agent, operations, call)).toEqual([
    'moduleOff',
  ]);
  expect(await listRefusals(workshop.agent, [leaveCall], call)).toEqual([null]);
});
