import { beforeAll, beforeEach, expect, test } from 'vitest';
import { addMachineModel } from '@models/machines/MachineOperations';
import { CHAT_LIMITS } from '@models/manuals/Chat';
import { rateAnswer } from '@models/manuals/ChatOperations';
import {
  glossaryTerms,
  groupsMostAskedFirst,
  pins,
} from '@models/manuals/ChatReview';
import {
  deleteGlossaryTerm,
  dismissGroup,
  findPassages,
  pinPassage,
  removePin,
  saveGlossaryTerm,
  settleByArticle,
} from '@models/manuals/ChatReviewOperations';
import { glossarySheet, pinSheet } from '@server/manuals/chat/sheets';
import { withdrawSource } from '@server/manuals/library/sources';
import { atomically } from '@server/pipeline/atomically';
import { TORQUE_QUESTION } from '../../support/askManuals';
import {
  startConversation,
  SECTIONS,
  publishSections,
  UNRELATED_QUESTION,
} from '../../support/chat';
import {
  openWorkshop,
  refusalOf,
  stored,
  storedAll,
  type Workshop,
} from '../../support/workshop';

const UNANSWERED_QUESTION = 'Why is there gunk on the ram?';

let workshop: Workshop;
let manual: Awaited<ReturnType<typeof publishSections>>;
beforeAll(async () => {
  workshop = await openWorkshop();
});
beforeEach(async ({ task }) => {
  workshop.modelId = (
    await workshop.admin.run(addMachineModel, { name: task.id })
  ).id;
  manual = await publishSections(workshop, SECTIONS);
});

const ask = (question: string) =>
  startConversation(workshop.admin, { modelId: workshop.modelId })(question);
const getGroups = () =>
  storedAll(
    groupsMostAskedFirst({ orgId: workshop.orgId, modelId: workshop.modelId }),
  );
const pinCleaning = (fields: object = {}) =>
  workshop.agent.run(pinPassage, {
    modelId: workshop.modelId,
    question: UNANSWERED_QUESTION,
    sourceId: manual.sourceId,
    passageNumber: Object.keys(SECTIONS).indexOf('Cleaning'),
    ...fields,
  });

test('similar unanswered questions form one group, also when asked at once', async () => {
  await Promise.all(
    [UNANSWERED_QUESTION, 'ram gunk', 'gunk on the rams'].map(ask),
  );
  for (const question of ['Error E-77', 'Error E-78', '???', TORQUE_QUESTION]) {
    await ask(question);
  }
  const [largestGroup, ...others] = await getGroups();

  expect(largestGroup).toMatchObject({
    count: 3,
    unanswered: 3,
    state: 'open',
  });
  expect(largestGroup.examples).toHaveLength(3);
  expect(others.map(({ question }) => question).sort()).toEqual([
    'Error E-77',
    'Error E-78',
  ]);
});

test('an unhelpful answer counts once, until the rating changes', async () => {
  const { id: turnId } = await ask(TORQUE_QUESTION);
  await workshop.admin.run(rateAnswer, { turnId, helpful: false });
  await workshop.admin.run(rateAnswer, { turnId, helpful: false });
  expect(await getGroups()).toMatchObject([
    {
      count: 1,
      unhelpful: 1,
      examples: [{ shortfall: 'unhelpful', cited: { page: 8 } }],
    },
  ]);

  await workshop.admin.run(rateAnswer, { turnId, helpful: true });
  expect(await getGroups()).toEqual([]);
  await workshop.admin.run(rateAnswer, { turnId, helpful: false });
  expect(await getGroups()).toMatchObject([{ count: 1 }]);
});

test('a dismissed group counts on, and can be brought back', async () => {
  const groupId = (await ask(UNRELATED_QUESTION)).groupId!;
  await workshop.agent.run(dismissGroup, { groupId });
  await ask(UNRELATED_QUESTION);
  expect(await getGroups()).toMatchObject([{ state: 'dismissed', count: 2 }]);

  await workshop.agent.run(dismissGroup, { groupId, dismissed: false });
  expect(await getGroups()).toMatchObject([{ state: 'open' }]);
});

test('a pinned passage answers the next similar question, until it is removed', async () => {
  const { agent, modelId } = workshop;
  const { groupId } = await ask(UNANSWERED_QUESTION);
  const replacedPin = await pinCleaning({ groupId, passageNumber: 0 });
  const [found] = await agent.run(findPassages, {
    modelId,
    search: 'wipe guides',
  });
  const { pinId } = await pinCleaning({ groupId, ...found.citation });

  expect(await stored(pins, replacedPin.pinId)).toBeNull();
  expect(await getGroups()).toMatchObject([{ state: 'settled', pinId }]);
  expect(await ask('ram gunk')).toMatchObject({
    pinned: true,
    text: expect.stringContaining(SECTIONS.Cleaning),
  });
  expect((await ask(TORQUE_QUESTION)).pinned).toBe(false);

  await agent.run(removePin, { pinId });
  expect(await getGroups()).toMatchObject([{ state: 'open', pinId: null }]);
  expect((await ask(UNANSWERED_QUESTION)).answered).toBe(false);
});

test('a pin overrules the engine, and only a complaint about the pin reopens its group', async () => {
  const rateUnhelpful = ({ id }: { id: string }) =>
    workshop.admin.run(rateAnswer, { turnId: id, helpful: false });
  const earlier = await ask(TORQUE_QUESTION);
  await rateUnhelpful(await ask(TORQUE_QUESTION));
  await pinCleaning({
    question: TORQUE_QUESTION,
    groupId: (await getGroups())[0].id,
  });
  await rateUnhelpful(earlier);
  expect(await getGroups()).toMatchObject([{ state: 'settled' }]);

  const later = await ask(TORQUE_QUESTION);
  await rateUnhelpful(later);
  expect(later.blocks[0].text).toBe(SECTIONS.Cleaning);
  expect(await getGroups()).toMatchObject([{ state: 'open', count: 3 }]);
});

test('a new revision withdraws its pins, and a new title does not', async () => {
  const { recordId } = manual;
  const { pinId } = await pinCleaning({
    groupId: (await ask(UNANSWERED_QUESTION)).groupId,
  });
  await publishSections(workshop, SECTIONS, { recordId, title: 'Renamed' });
  expect((await ask(UNANSWERED_QUESTION)).pinned).toBe(true);

  await publishSections(workshop, SECTIONS, { recordId, revision: 2 });
  expect(await stored(pins, pinId)).toMatchObject({ withdrawn: true });
  expect(await getGroups()).toMatchObject([{ state: 'open', pinId: null }]);
  expect((await ask(UNANSWERED_QUESTION)).answered).toBe(false);
  expect(await refusalOf(pinCleaning())).toBe('passageGone');
});

test('an article settles a group through its edits, until it is withdrawn', async () => {
  const groupId = (await ask(UNANSWERED_QUESTION)).groupId!;
  const settle = (articleId: string) =>
    workshop.agent.run(settleByArticle, { groupId, articleId });
  expect(await refusalOf(settle(manual.recordId))).toBe('articleNotForModel');
  expect(await refusalOf(settle('draft'))).toBe('articleNotForModel');

  const { recordId } = await publishSections(
    workshop,
    { Residue: 'Use spirit.' },
    { kind: 'article' },
  );
  const { pinId } = await settle(recordId);
  await publishSections(
    workshop,
    { Residue: 'Use citrus cleaner.' },
    { kind: 'article', recordId, revision: 2 },
  );
  const { text, citations } = await ask(UNANSWERED_QUESTION);
  expect(text).toContain('citrus');
  expect(citations[0].kind).toBe('article');
  expect(await getGroups()).toMatchObject([{ state: 'settled' }]);

  await atomically(workshop.server.db, work => withdrawSource(work, recordId));
  expect(await stored(pins, pinId)).toMatchObject({ withdrawn: true });
  expect(await getGroups()).toMatchObject([{ state: 'open' }]);
});

test("the company's own word is understood while it is in the glossary", async () => {
  const { agent } = workshop;
  const question = 'What is the torque for the lollipops?';
  const { termId } = await agent.run(saveGlossaryTerm, {
    words: ['lollipop', 'banana'],
  });
  expect((await ask(question)).answered).toBe(false);

  await agent.run(saveGlossaryTerm, {
    termId,
    words: ['Lollipop', 'flange bolt', 'lollipop '],
  });
  expect((await ask(question)).text).toContain('45 Nm');
  expect(await stored(glossaryTerms, termId)).toMatchObject({
    words: ['Lollipop', 'flange bolt'],
  });

  await agent.run(deleteGlossaryTerm, { termId });
  expect((await ask(question)).answered).toBe(false);
});

test('pins and terms that cannot work, or are one too many, are refused', async () => {
  const { server, agent, orgId, modelId } = workshop;
  const addTerm = (...words: string[]) =>
    refusalOf(agent.run(saveGlossaryTerm, { words }));
  expect(await refusalOf(pinCleaning({ question: '???' }))).toBe(
    'questionTooVague',
  );
  expect(await refusalOf(pinCleaning({ passageNumber: 8 }))).toBe(
    'passageGone',
  );
  expect(await addTerm('Ram', 'ram')).toBe('invalid');

  await Promise.all([pinCleaning(), addTerm('ram', 'slide')]);
  await atomically(server.db, async work => {
    for (const [sheet, limit] of [
      [pinSheet(modelId), CHAT_LIMITS.pinsPerModel],
      [glossarySheet(orgId), CHAT_LIMITS.glossaryTerms],
    ] as const) {
      sheet.save(work, orgId, Array(limit).fill((await sheet.load(work))[0]));
    }
  });
  expect(await refusalOf(pinCleaning())).toBe('tooManyPins');
  expect(await addTerm('bed', 'table')).toBe('glossaryFull');
});
