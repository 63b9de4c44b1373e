import { randomUUID } from 'node:crypto';
import { beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { CHAT_LIMITS, chatTurns, conversations } from '@models/manuals/Chat';
import {
  askManuals,
  deleteConversation,
  findStarters,
} from '@models/manuals/ChatOperations';
import {
  pinPassage,
  saveGlossaryTerm,
} from '@models/manuals/ChatReviewOperations';
import { TORQUE_QUESTION } from '../../support/askManuals';
import {
  startConversation,
  SECTIONS,
  publishSections,
  UNRELATED_QUESTION,
} from '../../support/chat';
import {
  historyOf,
  openWorkshop,
  overwrite,
  refusalOf,
  stored,
  type Workshop,
} from '../../support/workshop';

let workshop: Workshop;
let sourceId: string;
beforeAll(async () => {
  workshop = await openWorkshop();
  ({ sourceId } = await publishSections(workshop, {
    ...SECTIONS,
    'Anchor nuts': 'Tighten the anchor nuts to a torque of 210 Nm.',
  }));
});

const getHistoryEvents = async ({ id }: { id: string }) =>
  (await historyOf(workshop.machineId)).filter(({ refId }) => refId === id);

test('an answer is saved, and the history tells what was asked and cited', async () => {
  const turn = await startConversation(
    workshop.operator,
    workshop,
  )(` ${TORQUE_QUESTION}\n`);

  expect(turn.text).toContain('45 Nm');
  expect(await stored(chatTurns, turn.id)).toMatchObject({
    question: TORQUE_QUESTION,
    answer: turn.answer,
  });
  expect(await getHistoryEvents(turn)).toMatchObject([
    {
      kind: 'manual.asked',
      audience: 'everyone',
      customerId: workshop.customerId,
      actor: { id: workshop.operator.id },
      facts: { answered: true, sourceId, sourceKind: 'document', page: 8 },
      texts: {
        question: { value: TORQUE_QUESTION },
        citations: { value: 'Operating manual (8)' },
      },
    },
  ]);
});

test("staff's questions are in the history for staff only, and those about a model in none", async () => {
  const { agent, modelId } = workshop;
  const atMachine = await startConversation(
    agent,
    workshop,
  )(UNRELATED_QUESTION);
  const aboutModel = await startConversation(agent, { modelId })(
    TORQUE_QUESTION,
  );

  expect(await getHistoryEvents(atMachine)).toMatchObject([
    { audience: 'staff', facts: { answered: false, sourceId: null } },
  ]);
  expect(aboutModel.text).toContain('45 Nm');
  expect(await getHistoryEvents(aboutModel)).toEqual([]);
});

test('a question sent three times at once is asked once', async () => {
  const ask = startConversation(workshop.operator, workshop);
  const turnId = randomUUID();
  const [first, ...repeats] = await Promise.all(
    [1, 2, 3].map(() => ask(TORQUE_QUESTION, { turnId })),
  );

  expect(repeats).toEqual([first, first]);
  expect(await getHistoryEvents(first)).toHaveLength(1);
  expect(await stored(conversations, first.conversationId)).toMatchObject({
    title: TORQUE_QUESTION,
    turnCount: 1,
  });
});

test("a follow-up keeps its own conversation's subject", async () => {
  const aboutNuts = startConversation(workshop.operator, workshop);
  const aboutBolts = startConversation(workshop.operator, workshop);
  await aboutNuts('Where are the anchor nuts?');
  await aboutBolts('Where are the flange bolts?');

  expect((await aboutNuts('and the torque?')).text).toContain('210 Nm');
  expect((await aboutBolts('and the torque?')).text).toContain('45 Nm');
});

test('deleting a conversation deletes its turns and leaves the history', async () => {
  const ask = startConversation(workshop.operator, workshop);
  const turns = [await ask(TORQUE_QUESTION), await ask(UNRELATED_QUESTION)];
  const { conversationId } = turns[0];
  await workshop.operator.run(deleteConversation, { conversationId });

  expect(await stored(conversations, conversationId)).toBeNull();
  for (const turn of turns) {
    expect(await stored(chatTurns, turn.id)).toBeNull();
    expect(await getHistoryEvents(turn)).toHaveLength(1);
  }
});

test('every suggested question is answered', async () => {
  const { operator, machineId } = workshop;
  const { questions } = await operator.run(findStarters, { machineId });

  expect(questions).not.toEqual([]);
  for (const question of questions) {
    expect(
      (await startConversation(operator, workshop)(question)).answered,
    ).toBe(true);
  }
});

test('a warm answer takes one round of reads and no query, with pins and a glossary too', async () => {
  const { server, agent, operator, modelId, orgId } = workshop;
  for (const word of ['gizmo', 'widget', 'doodad']) {
    await agent.run(saveGlossaryTerm, { words: [word, `big ${word}`] });
    await agent.run(pinPassage, {
      modelId,
      question: word,
      sourceId,
      passageNumber: 0,
    });
  }
  const getAllSpy = vi.spyOn(server.db, 'getAll');
  const querySpy = vi.spyOn(server.db, 'collection');
  onTestFinished(() => [getAllSpy, querySpy].forEach(spy => spy.mockRestore()));
  // A fixed `at` prevents a second read, of the next minute's rate window.
  await startConversation(operator, workshop)(TORQUE_QUESTION, {
    orgId,
    at: Date.now(),
  });

  expect(getAllSpy.mock.calls.map(refs => refs.length)).toEqual([12]);
  expect(querySpy).not.toHaveBeenCalled();
});

test('a question that starts a review group takes one round of reads too', async () => {
  const { server, operator, orgId } = workshop;
  const ask = startConversation(operator, workshop);
  await ask(TORQUE_QUESTION);
  const getAllSpy = vi.spyOn(server.db, 'getAll');
  onTestFinished(() => getAllSpy.mockRestore());

  const { groupId } = await ask('Is the canteen open?', {
    orgId,
    at: Date.now(),
  });

  expect(groupId).not.toBeNull();
  expect(getAllSpy).toHaveBeenCalledOnce();
});

test('the limits on length, conversation and rate are kept', async () => {
  const { operator, machineId } = workshop.other;
  const ask = startConversation(operator, { machineId });
  const tooLong = 'x'.repeat(CHAT_LIMITS.questionLength + 1);
  expect(await refusalOf(ask(tooLong))).toBe('invalid');
  expect(await refusalOf(ask(' \n '))).toBe('invalid');

  const { conversationId, id: turnId } = await ask(tooLong.slice(1));
  await overwrite(conversations, conversationId, {
    turnCount: CHAT_LIMITS.turnsPerConversation,
  });
  expect(await refusalOf(ask(TORQUE_QUESTION))).toBe('conversationFull');

  const payload = { machineId, conversationId, turnId, question: 'Again' };
  const repeatQuestion = () =>
    refusalOf(operator.run(askManuals, payload, { at: 0 }));
  for (let count = 0; count < CHAT_LIMITS.questionsPerMinute; count++) {
    expect(await repeatQuestion()).toBeNull();
  }
  expect(await repeatQuestion()).toBe('rateLimited');
});
