import { beforeEach, describe, expect, test } from 'vitest';
import { reasonOf } from '@models/common/Refusal';
import {
  deleteArticle,
  findArticles,
  readArticle,
  revalidateArticles,
  unpublishArticle,
} from '@models/knowledge/KnowledgeOperations';
import {
  addMachine,
  addMachineModel,
} from '@models/machines/MachineOperations';
import { findStarters } from '@models/manuals/ChatOperations';
import { pinPassage } from '@models/manuals/ChatReviewOperations';
import {
  askChat,
  createArticle,
  loadArticle,
  updateArticle,
} from '../../support/knowledge';
import { openWorkshop, type Workshop } from '../../support/workshop';

const SECRET_ARTICLE = {
  title: 'Zirconium spindle',
  body: 'Tighten the zirconium spindle to a torque of 777 Nm.',
};
const SECRET_PATTERN = /zirconium|777 Nm/i;
const PINNED_QUESTION = 'Why does the gizmo squeak?';

const ALL_CHANNELS = [
  'list',
  'search',
  'read',
  'revalidation',
  'suggestions',
  'answer',
  'spelling',
  'closestPages',
  'pin',
];

let workshop: Workshop;
beforeEach(async () => {
  workshop = await openWorkshop();
});

/** The names of the read channels whose response to `reader.operator` contains the secret text. */
async function findExposingChannels(
  reader: Pick<Workshop, 'operator' | 'machineId'>,
  articleId: string,
) {
  const { operator, machineId } = reader;
  const cached = [{ id: articleId, publishedAt: 0 }];
  const responses = {
    list: await operator.run(findArticles, { limit: 25 }),
    search: await operator.run(findArticles, {
      search: 'spindle',
      machineId,
      limit: 25,
    }),
    read: await operator.run(readArticle, { articleId }).catch(reasonOf),
    revalidation: await operator.run(revalidateArticles, { cached }),
    suggestions: await operator.run(findStarters, { machineId }),
    answer: await askChat(reader, 'What is the torque for the spindle?'),
    spelling: (await askChat(reader, 'torque of the zirconum spindle'))
      .corrections,
    closestPages: (await askChat(reader, 'Who sells spindle paint in Paris?'))
      .citations,
    pin: await askChat(reader, PINNED_QUESTION),
  };
  return Object.entries(responses)
    .filter(([, response]) => SECRET_PATTERN.test(JSON.stringify(response)))
    .map(([channel]) => channel);
}

async function publishPinnedSecret(
  owner: Pick<Workshop, 'agent' | 'modelId'>,
  audience: 'everyone' | 'staff' = 'everyone',
) {
  const articleId = await createArticle(owner, { ...SECRET_ARTICLE, audience });
  await owner.agent.run(pinPassage, {
    modelId: owner.modelId,
    question: PINNED_QUESTION,
    sourceId: `${articleId}-r1`,
    passageNumber: 0,
  });
  return articleId;
}

// Each test first checks an authorised reader, which also fills the server's caches.

test('a staff-only article reaches no customer', async () => {
  const articleId = await publishPinnedSecret(workshop, 'staff');
  const agentReader = { ...workshop, operator: workshop.agent };
  expect(await findExposingChannels(agentReader, articleId)).toEqual(
    ALL_CHANNELS,
  );
  expect(await findExposingChannels(workshop, articleId)).toEqual([]);
});

test("another organisation's article reaches neither customers nor staff", async () => {
  const otherWorkshop = await openWorkshop();
  const articleId = await publishPinnedSecret(otherWorkshop);
  const adminReader = { ...workshop, operator: workshop.admin };
  expect(await findExposingChannels(otherWorkshop, articleId)).toEqual(
    ALL_CHANNELS,
  );
  expect(await findExposingChannels(workshop, articleId)).toEqual([]);
  expect(await findExposingChannels(adminReader, articleId)).toEqual([]);
});

test("an article for another customer's model does not reach this customer", async () => {
  const { admin, operator, other } = workshop;
  const { id: modelId } = await admin.run(addMachineModel, { name: 'Lathe' });
  const { machineId } = await admin.run(addMachine, {
    serial: 'L-1',
    modelId,
    customerId: other.customerId,
  });
  const articleId = await publishPinnedSecret({ ...workshop, modelId });
  expect(
    await findExposingChannels({ ...other, machineId }, articleId),
  ).toEqual(ALL_CHANNELS);
  expect(await findExposingChannels(workshop, articleId)).toEqual([]);
  expect(
    await operator.run(findArticles, { modelId, limit: 25 }),
  ).toMatchObject({ articles: [] });
});

test('a draft reaches no customer', async () => {
  const articleId = await createArticle(workshop, {
    ...SECRET_ARTICLE,
    publish: false,
  });
  expect(await findExposingChannels(workshop, articleId)).toEqual([]);
});

test('unpublished changes are neither shown to a customer nor matched by their search', async () => {
  const { agent, operator } = workshop;
  const articleId = await createArticle(workshop);
  await updateArticle(agent, articleId, { ...SECRET_ARTICLE, publish: false });
  expect(await findExposingChannels(workshop, articleId)).toEqual([]);
  expect(
    await operator.run(findArticles, { search: 'zirconium', limit: 25 }),
  ).toMatchObject({ articles: [] });
});

test('a draft does not widen the audience', async () => {
  const articleId = await publishPinnedSecret(workshop, 'staff');
  await updateArticle(workshop.agent, articleId, {
    audience: 'everyone',
    publish: false,
  });
  expect(await findExposingChannels(workshop, articleId)).toEqual([]);
});

describe('revoking access takes effect on the next request', () => {
  const revocations: Record<string, (articleId: string) => Promise<unknown>> = {
    unpublishing: articleId =>
      workshop.agent.run(unpublishArticle, { articleId }),
    'publishing for staff only': articleId =>
      updateArticle(workshop.agent, articleId, {
        audience: 'staff',
        publish: true,
      }),
    'saving a staff-only draft': articleId =>
      updateArticle(workshop.agent, articleId, {
        audience: 'staff',
        publish: false,
      }),
    'saving a draft without the model': articleId =>
      updateArticle(workshop.agent, articleId, {
        modelIds: [],
        publish: false,
      }),
    'fault 19: deleting': async articleId => {
      const { revision } = await loadArticle(articleId);
      await workshop.agent.run(deleteArticle, { articleId, revision });
    },
  };

  test.each(Object.entries(revocations))('%s', async (_name, revokeAccess) => {
    const articleId = await publishPinnedSecret(workshop);
    expect(await findExposingChannels(workshop, articleId)).toEqual(
      ALL_CHANNELS,
    );
    await revokeAccess(articleId);
    expect(await findExposingChannels(workshop, articleId)).toEqual([]);
  });
});
