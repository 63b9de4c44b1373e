import { beforeEach, expect, test } from 'vitest';
import { ARTICLE_LIMITS } from '@models/knowledge/Article';
import {
  deleteArticle,
  readArticle,
  unpublishArticle,
} from '@models/knowledge/KnowledgeOperations';
import { findLapses } from '@models/manuals/ChatOperations';
import {
  askChat,
  CHAIN_ARTICLE,
  CHAIN_QUESTION,
  createArticle,
  loadArticle,
  searchTitles,
  updateArticle,
} from '../../support/knowledge';
import { openWorkshop, refusalOf, type Workshop } from '../../support/workshop';

const REVISED_BODY = CHAIN_ARTICLE.body.replace('12 mm', '18 mm');

let workshop: Workshop;
let articleId: string;
beforeEach(async () => {
  workshop = await openWorkshop();
  articleId = await createArticle(workshop);
});

const reviseBody = (publish: boolean) =>
  updateArticle(workshop.agent, articleId, { body: REVISED_BODY, publish });

const findFirstRevisionLapse = async () => {
  const { operator, machineId } = workshop;
  const sourceId = `${articleId}-r1`;
  const lapses = await operator.run(findLapses, {
    machineId,
    sourceIds: [sourceId],
  });
  return lapses[sourceId];
};

test('a published article answers in the chat, with its citation', async () => {
  const answer = await askChat(workshop, CHAIN_QUESTION);
  expect(answer.text).toContain('12 mm');
  expect(answer.citations[0]).toMatchObject({
    kind: 'article',
    sourceId: `${articleId}-r1`,
    sourceTitle: CHAIN_ARTICLE.title,
  });
});

test("an answer from a procedure has every step and the article's warning", async () => {
  const { text } = await askChat(workshop, 'How do I adjust the tensioner?');
  expect(text).toMatch(/1\. Loosen[^]*2\. Turn[^]*3\. Tighten/);
  expect(text).toContain('Lock the main switch');
});

test('fault 18: the cited article contains the quoted text under the cited heading', async () => {
  const { citations } = await askChat(workshop, CHAIN_QUESTION);
  const { body } = await workshop.operator.run(readArticle, { articleId });
  expect(body).toContain(`# ${citations[0].heading}\n\n${citations[0].quote}`);
});

test('a saved draft leaves the published text unchanged', async () => {
  await reviseBody(false);
  const { body } = await workshop.operator.run(readArticle, { articleId });
  expect(body).toBe(CHAIN_ARTICLE.body);
  expect((await askChat(workshop, CHAIN_QUESTION)).text).toContain('12 mm');
});

test('fault 19: after republishing, only the new value is given', async () => {
  await askChat(workshop, CHAIN_QUESTION);
  await reviseBody(true);
  const answer = await askChat(workshop, CHAIN_QUESTION);
  expect(answer.text).toContain('18 mm');
  expect(JSON.stringify(answer)).not.toContain('12 mm');
});

test('republishing changed text marks saved answers as superseded', async () => {
  await reviseBody(true);
  expect(await findFirstRevisionLapse()).toBe('superseded');
});

test('republishing unchanged text keeps saved answers current', async () => {
  await updateArticle(workshop.agent, articleId, { publish: true });
  expect(await findFirstRevisionLapse()).toBeUndefined();
});

test('a source id is not reused after unpublishing', async () => {
  await workshop.agent.run(unpublishArticle, { articleId });
  await reviseBody(true);
  expect(await findFirstRevisionLapse()).toBe('superseded');
});

test('an unpublished article remains as a draft', async () => {
  await workshop.agent.run(unpublishArticle, { articleId });
  expect(await searchTitles(workshop.agent, { states: ['draft'] })).toEqual([
    CHAIN_ARTICLE.title,
  ]);
});

test('a deleted article leaves the staff search too', async () => {
  const { revision } = await loadArticle(articleId);
  await workshop.admin.run(deleteArticle, { articleId, revision });
  expect(await searchTitles(workshop.agent)).toEqual([]);
});

test('of two concurrent edits of one revision, one is refused', async () => {
  const { revision } = await loadArticle(articleId);
  const refusals = await Promise.all(
    [workshop.agent, workshop.admin].map(author =>
      refusalOf(updateArticle(author, articleId, { revision, publish: false })),
    ),
  );
  expect(refusals.filter(Boolean)).toEqual(['editedMeanwhile']);
});

test('an edit that began before unpublishing does not republish', async () => {
  const { revision } = await loadArticle(articleId);
  await workshop.admin.run(unpublishArticle, { articleId });
  const save = updateArticle(workshop.agent, articleId, {
    revision,
    publish: true,
  });
  expect(await refusalOf(save)).toBe('editedMeanwhile');
});

test('deleting a stale revision is refused', async () => {
  const { revision } = await loadArticle(articleId);
  await reviseBody(false);
  const deletion = workshop.admin.run(deleteArticle, { articleId, revision });
  expect(await refusalOf(deletion)).toBe('editedMeanwhile');
});

test('a draft requires only a title', async () => {
  const draft = { body: '', modelIds: [], publish: false };
  expect(await refusalOf(createArticle(workshop, draft))).toBeNull();
});

test('a body of maximum length is searchable to its last word', async () => {
  const partNumbers = Array.from({ length: 4000 }, (_, index) => `p${index}x`);
  const suffix = ' zeppelin';
  const body =
    partNumbers.join(' ').slice(0, ARTICLE_LIMITS.bodyLength - suffix.length) +
    suffix;
  await createArticle(workshop, { title: 'Parts', body });
  expect(await searchTitles(workshop.operator, { search: 'zeppelin' })).toEqual(
    ['Parts'],
  );
});
