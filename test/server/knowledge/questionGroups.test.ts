import { beforeEach, expect, test } from 'vitest';
import { unpublishArticle } from '@models/knowledge/KnowledgeOperations';
import { questionGroups } from '@models/manuals/ChatReview';
import {
  findPassages,
  pinPassage,
  removePin,
} from '@models/manuals/ChatReviewOperations';
import { askChat, createArticle, updateArticle } from '../../support/knowledge';
import { giveManual, reviseManual } from '../../support/manuals';
import { openWorkshop, stored, type Workshop } from '../../support/workshop';

const QUESTION = 'What does alarm E-77 mean?';
const SIMILAR_QUESTION = 'alarm e77';
/** Shares no term with QUESTION, so only a pin can make it the answer. */
const ARTICLE = {
  title: 'Light curtain',
  body: 'Wipe both lenses with a dry cloth.',
};

let workshop: Workshop;
let groupId: string;
beforeEach(async () => {
  workshop = await openWorkshop();
  groupId = (await askChat(workshop, QUESTION)).groupId!;
});

const loadGroup = async () => (await stored(questionGroups, groupId))!;
const createGroupArticle = (publish = true) =>
  createArticle(workshop, { ...ARTICLE, groupId, publish });

test('an article written for a group answers the next similar question', async () => {
  await createGroupArticle();
  const answer = await askChat(workshop.other, SIMILAR_QUESTION);
  expect(answer.pinned).toBe(true);
  expect(answer.text).toContain(ARTICLE.body);
});

test('a pinned article that starts with a warning answers with more than the warning', async () => {
  const body = `Warning: Lock the main switch.\n# Cleaning\n${ARTICLE.body}`;
  await createArticle(workshop, { ...ARTICLE, body, groupId });
  const { text } = await askChat(workshop, QUESTION);
  expect(text).toContain(ARTICLE.body);
  expect(text).toContain('Lock the main switch.');
});

test('a draft settles its group only when it is published', async () => {
  const articleId = await createGroupArticle(false);
  expect(await loadGroup()).toMatchObject({ state: 'open' });
  await updateArticle(workshop.agent, articleId, { publish: true });
  expect(await loadGroup()).toMatchObject({ state: 'settled' });
});

test('fault 19: a pinned article answers with its latest publication', async () => {
  const articleId = await createGroupArticle();
  const body = 'Realign the receiver.';
  await updateArticle(workshop.agent, articleId, { body, publish: true });
  const answer = await askChat(workshop, QUESTION);
  expect(answer.text).toContain(body);
  expect(JSON.stringify(answer)).not.toContain('lenses');
});

test('fault 21: a pin does not answer for a code that is one digit off', async () => {
  await createGroupArticle();
  const answer = await askChat(workshop, 'What does alarm E-78 mean?');
  expect(answer.answered).toBe(false);
});

test('fault 21: an article does not answer for a code that is one digit off', async () => {
  await createArticle(workshop, { ...ARTICLE, title: 'Alarm E-77' });
  expect((await askChat(workshop, 'alarm E-77')).answered).toBe(true);
  expect((await askChat(workshop, 'alarm E-78')).answered).toBe(false);
});

test('unpublishing the article reopens its group', async () => {
  const articleId = await createGroupArticle();
  await workshop.agent.run(unpublishArticle, { articleId });
  expect(await loadGroup()).toMatchObject({ state: 'open', pinId: null });
});

test('publishing again after unpublishing restores the pin', async () => {
  const articleId = await createGroupArticle();
  await workshop.agent.run(unpublishArticle, { articleId });
  await updateArticle(workshop.agent, articleId, { publish: true });
  expect((await askChat(workshop, QUESTION)).pinned).toBe(true);
});

test('publishing an edit does not restore a pin that staff removed', async () => {
  const articleId = await createGroupArticle();
  await workshop.agent.run(removePin, { pinId: (await loadGroup()).pinId! });
  await updateArticle(workshop.agent, articleId, {
    body: 'Wipe it.',
    publish: true,
  });
  expect(await loadGroup()).toMatchObject({ state: 'open', pinId: null });
});

test("an article does not settle another organisation's group", async () => {
  await createArticle(await openWorkshop(), { ...ARTICLE, groupId });
  expect(await loadGroup()).toMatchObject({ state: 'open', pinId: null });
});

test('fault 19: replacing a PDF withdraws the pins on its old revision', async () => {
  const { agent, modelId } = workshop;
  const { documentId } = await giveManual(workshop, [
    'Tighten the flange bolts to 45 Nm.',
  ]);
  const [{ citation }] = await agent.run(findPassages, {
    modelId,
    search: 'flange bolts',
  });
  await agent.run(pinPassage, {
    ...citation,
    modelId,
    groupId,
    question: QUESTION,
  });
  expect((await askChat(workshop, QUESTION)).text).toContain('45 Nm');

  await reviseManual(workshop, documentId, [
    'Tighten the flange bolts to 60 Nm.',
  ]);
  expect(await loadGroup()).toMatchObject({ state: 'open', pinId: null });
  expect((await askChat(workshop, QUESTION)).answered).toBe(false);
});
