import { beforeEach, expect, test } from 'vitest';
import { organizations } from '@models/accounts/Organization';
import {
  deleteArticle,
  readArticle,
  revalidateArticles,
  unpublishArticle,
} from '@models/knowledge/KnowledgeOperations';
import {
  addMachineModel,
  claimMachine,
} from '@models/machines/MachineOperations';
import { assignPlan, setModuleFree } from '@models/plans/PlanOperations';
import type { Actor } from '../../../dev/sample/actors';
import {
  CHAIN_ARTICLE,
  createArticle,
  loadArticle,
  searchTitles,
  updateArticle,
} from '../../support/knowledge';
import {
  openWorkshop,
  overwrite,
  refusalOf,
  type Workshop,
} from '../../support/workshop';
import { addPlan } from '../plans/support';

let workshop: Workshop;
let articleId: string;
beforeEach(async () => {
  workshop = await openWorkshop();
  articleId = await createArticle(workshop);
});

/** The distinct refusal codes of `operations`; null stands for success. */
const collectRefusals = async (operations: Promise<unknown>[]) => [
  ...new Set(await Promise.all(operations.map(refusalOf))),
];

async function collectWriteRefusals(author: Actor) {
  const { revision } = await loadArticle(articleId);
  return collectRefusals([
    createArticle({ ...workshop, agent: author }),
    updateArticle(author, articleId, { modelIds: [], publish: false }),
    author.run(unpublishArticle, { articleId }),
    author.run(deleteArticle, { articleId, revision }),
  ]);
}

const collectReadRefusals = (reader: Actor) =>
  collectRefusals([
    searchTitles(reader),
    searchTitles(reader, { machineId: workshop.machineId }),
    reader.run(readArticle, { articleId }),
  ]);

const disableModule = () =>
  overwrite(organizations, workshop.orgId, { enabledModules: ['manuals'] });

const requirePlan = () =>
  workshop.admin.run(setModuleFree, { module: 'knowledge', free: false });

test('a customer cannot write articles', async () => {
  expect(await collectWriteRefusals(workshop.operator)).toEqual(['forbidden']);
});

test("an admin cannot write another organisation's articles or use its models", async () => {
  const { admin } = await openWorkshop();
  expect(await collectWriteRefusals(admin)).toEqual(['notFound']);
});

test("a customer cannot search through another customer's machine", async () => {
  const search = searchTitles(workshop.operator, {
    machineId: workshop.other.machineId,
  });
  expect(await refusalOf(search)).toBe('notFound');
});

test('a disabled module refuses reads and writes', async () => {
  await disableModule();
  expect(await collectReadRefusals(workshop.admin)).toEqual(['moduleOff']);
  expect(await collectWriteRefusals(workshop.admin)).toEqual(['moduleOff']);
});

test('a required plan applies to customers and not to staff', async () => {
  await requirePlan();
  expect(await collectReadRefusals(workshop.operator)).toEqual(['notInPlan']);
  expect(await collectReadRefusals(workshop.agent)).toEqual([null]);
});

test('a plan that covers the module grants access', async () => {
  const { admin, operator, machineId } = workshop;
  await requirePlan();
  const planId = await addPlan(admin, { coveredModules: ['knowledge'] });
  await admin.run(assignPlan, { machineId, planId });
  expect(await collectReadRefusals(operator)).toEqual([null]);
  expect(await searchTitles(operator)).toEqual([CHAIN_ARTICLE.title]);
});

test("an unconfirmed claim grants no access to the model's articles", async () => {
  const { admin, operator } = workshop;
  const { id: modelId } = await admin.run(addMachineModel, { name: 'Lathe' });
  const latheArticleId = await createArticle({ ...workshop, modelId });
  const { machineId } = await operator.run(claimMachine, {
    serial: 'L-1',
    modelId,
  });
  expect(await searchTitles(operator, { modelId })).toEqual([]);
  expect(
    await collectRefusals([
      searchTitles(operator, { machineId }),
      operator.run(readArticle, { articleId: latheArticleId }),
    ]),
  ).toEqual(['claimUnconfirmed', 'notFound']);
});

async function revalidateAfter(applyChange: () => Promise<unknown>) {
  const { operator } = workshop;
  const publication = await operator.run(readArticle, { articleId });
  await applyChange();
  return operator.run(revalidateArticles, { cached: [publication] });
}

test('revalidation returns nothing for an article that has only a new draft', async () => {
  const updates = await revalidateAfter(() =>
    updateArticle(workshop.agent, articleId, { body: 'New.', publish: false }),
  );
  expect(updates).toEqual({});
});

test('revalidation returns republished text', async () => {
  const updates = await revalidateAfter(() =>
    updateArticle(workshop.agent, articleId, { body: 'New.', publish: true }),
  );
  expect(updates).toMatchObject({ [articleId]: { body: 'New.' } });
});

test('revalidation evicts articles once the module is disabled', async () => {
  expect(await revalidateAfter(disableModule)).toEqual({ [articleId]: null });
});
