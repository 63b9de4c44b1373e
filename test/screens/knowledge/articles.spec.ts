import {
  deleteArticle,
  unpublishArticle,
} from '@models/knowledge/KnowledgeOperations';
import { setModuleFree } from '@models/plans/PlanOperations';
import {
  getBodyField,
  getTitleField,
  getVisible,
  goBack,
  openRemoteWorkshop,
  pressCard,
  submitArticle,
} from '../../journeys/knowledge/support';
import { answer } from '../../journeys/plans/support';
import { button, signIn } from '../../journeys/support/signIn';
import { t } from '../../journeys/support/strings';
import { expect, test } from '../../journeys/support/test';
import { PRESS_MANUAL, SECTIONS } from '../../support/chat';
import {
  CHAIN_ARTICLE,
  createArticle,
  loadArticle,
  updateArticle,
} from '../../support/knowledge';
import { raise, reply, resolve } from '../../support/tickets';
import { giveManual } from '../../support/manuals';
import { captureScreen, failRequests } from './support';

const BODY = `${CHAIN_ARTICLE.body}\n\n# Tools\n- Two 19 mm spanners\n- A steel rule, long enough to reach across both sprockets`;
const LONG_TITLE =
  'Hydraulikölrücklauffilterverschmutzungsanzeige leuchtet nach dem Kaltstart';

test('articles for staff', async ({ page }) => {
  const workshop = await openRemoteWorkshop();
  const { admin, agent } = workshop;
  await signIn(page, agent, '/articles');
  await captureScreen(page, t('knowledge:list.empty'), 'list-empty');

  await button(page, t('knowledge:writeArticle')).first().click();
  await captureScreen(page, t('knowledge:editor.newTitle'), 'editor-new');
  await getTitleField(page).fill('Oil leak');
  await button(page, t('knowledge:editor.publish')).click();
  await captureScreen(page, t('knowledge:editor.saveDraft'), 'editor-invalid');
  const articleId = await createArticle(workshop, { body: BODY });
  await updateArticle(agent, articleId, {
    body: `${BODY}\n- Gloves`,
    publish: false,
  });
  await createArticle(workshop, {
    title: LONG_TITLE,
    body: 'Das Öl ist noch kalt.',
  });
  await createArticle(workshop, {
    title: 'Batch defect',
    body: '',
    audience: 'staff',
    publish: false,
  });
  await goBack(page);
  await answer(page, t('discard'));
  await captureScreen(page, 'Batch defect', 'list');
  await page.getByRole('searchbox').fill('gearbox');
  await captureScreen(page, t('knowledge:list.noMatch'), 'list-no-match');
  await page.getByRole('searchbox').fill('chain');

  await pressCard(page, CHAIN_ARTICLE.title);
  await captureScreen(
    page,
    t('knowledge:article.editedHint'),
    'article-edited',
  );
  await button(page, t('knowledge:article.unpublish')).click();
  await captureScreen(
    page,
    t('knowledge:article.unpublishTitle'),
    'article-unpublish',
  );
  await answer(page, t('knowledge:article.unpublish'));
  await captureScreen(page, t('knowledge:article.draftHint'), 'article-draft');

  await button(page, t('knowledge:editor.editTitle')).click();
  await getBodyField(page).fill(`${BODY}\n- Goggles`);
  await button(page, t('knowledge:editor.preview')).click();
  await captureScreen(page, t('chat:answer.safety'), 'editor-preview');
  await answer(page, t('close'));
  await updateArticle(agent, articleId, { publish: true });
  await captureScreen(page, t('sla:rival.keepMine'), 'editor-conflict');
  const { revision } = await loadArticle(articleId);
  await admin.run(deleteArticle, { articleId, revision });
  await captureScreen(page, t('knowledge:editor.deleted'), 'editor-deleted');
  await page.context().setOffline(true);
  await button(page, t('knowledge:editor.publish')).click();
  await captureScreen(page, t('refusals.unreachable'), 'editor-offline');
  await page.context().setOffline(false);
  await submitArticle(page, 'publish');
  await captureScreen(page, 'Goggles', 'article-published');
  await button(page, t('knowledge:article.delete')).click();
  await captureScreen(
    page,
    t('knowledge:article.deleteTitle'),
    'article-delete',
  );
  await answer(page, t('delete'));
  await page.getByText(t('knowledge:list.noMatch')).waitFor();
});

test('articles for customers', async ({ page }) => {
  const workshop = await openRemoteWorkshop();
  const { admin, operator, machineId } = workshop;
  const articleId = await createArticle(workshop, { body: BODY });
  for (let index = 10; index < 37; index++) {
    await createArticle(workshop, {
      title: `Fault E-${index}`,
      body: 'Check the guard door switch.',
    });
  }
  await signIn(page, operator, `/articles?machineId=${machineId}`);
  await captureScreen(page, 'Fault E-10', 'customer-list');
  await getVisible(page, 'article-card').first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText(CHAIN_ARTICLE.title)).toBeVisible({
      timeout: 500,
    });
  }).toPass();
  await captureScreen(page, CHAIN_ARTICLE.title, 'customer-list-second-page');
  await pressCard(page, CHAIN_ARTICLE.title);
  await captureScreen(page, t('chat:answer.safety'), 'customer-article');

  await failRequests(page);
  await page.goto('/articles');
  await captureScreen(page, t('ui:error.stale'), 'customer-list-error');
  await page.context().setOffline(true);
  await captureScreen(
    page,
    t('knowledge:list.offline'),
    'customer-list-offline',
  );
  await pressCard(page, CHAIN_ARTICLE.title);
  await captureScreen(
    page,
    t('knowledge:article.cached'),
    'customer-article-offline',
  );
  await page.unrouteAll();
  await page.context().setOffline(false);
  await page.goto(`/articles/${articleId}?heading=Tools`);
  await expect(getVisible(page, 'cited-section')).toBeInViewport({ ratio: 1 });
  await captureScreen(
    page,
    t('knowledge:article.cited'),
    'customer-article-cited',
  );

  await admin.run(unpublishArticle, { articleId });
  await page.reload();
  await captureScreen(
    page,
    t('knowledge:article.unavailable'),
    'customer-article-unavailable',
  );
  await admin.run(setModuleFree, { module: 'knowledge', free: false });
  await page.goto('/articles');
  await captureScreen(
    page,
    t('refusals.notInPlan'),
    'customer-list-not-in-plan',
  );
  await page.route('**/request', () => {});
  await page.reload();
  await page.getByRole('searchbox').waitFor();
  await captureScreen(page, t('ui:loading'), 'customer-list-loading');
});

test('passages and a draft in a ticket', async ({ page }) => {
  const workshop = await openRemoteWorkshop();
  const { agent, operator, machineId } = workshop;
  await giveManual(workshop, PRESS_MANUAL);
  await createArticle(workshop, {
    title: 'Batch defect',
    body: 'Loose flange bolts are a known defect.',
    audience: 'staff',
  });
  const ticketId = await raise(operator, machineId, {
    title: 'Flange bolts loose',
    description: 'North Operator found them loose on SN-001.',
  });
  await reply(agent, ticketId, SECTIONS['Flange bolts']);
  await resolve(agent, ticketId);
  await signIn(page, agent, `/tickets/${ticketId}`);
  await captureScreen(page, t('thread:actions.article'), 'ticket');
  await button(page, t('chat:passages.title')).click();
  await captureScreen(page, t('chat:passages.notesOnly'), 'ticket-passages');
  await answer(page, t('close'));
  await button(page, t('thread:actions.article')).click();
  await captureScreen(
    page,
    t('knowledge:editor.fromTicketTitle'),
    'ticket-draft',
  );
});
