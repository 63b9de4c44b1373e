import { unpublishArticle } from '@models/knowledge/KnowledgeOperations';
import { PRESS_MANUAL, SECTIONS } from '../../support/chat';
import {
  askChat,
  CHAIN_ARTICLE,
  CHAIN_QUESTION,
  createArticle,
} from '../../support/knowledge';
import { raise, resolve, threadOf } from '../../support/tickets';
import { giveManual } from '../../support/manuals';
import { askQuestion, getCitation } from '../chat/support';
import { shown } from '../plans/support';
import { button, signIn } from '../support/signIn';
import { t } from '../support/strings';
import { expect, test } from '../support/test';
import { kindTab, message } from '../thread/support';
import {
  getBodyField,
  getTitleField,
  getVisible,
  goBack,
  openRemoteWorkshop,
  pressCard,
  saveGlossaryWords,
  selectModel,
  submitArticle,
} from './support';

test('a published article is cited, found and read offline until it is unpublished', async ({
  page,
  openPhone,
}) => {
  const { agent, operator, machineId } = await openRemoteWorkshop();
  const phone = await openPhone();
  const cards = getVisible(phone, 'article-card');

  await test.step('an agent drafts and publishes it', async () => {
    await signIn(page, agent);
    await button(page, t('home:shortcut.Articles')).click();
    await button(page, t('knowledge:writeArticle')).first().click();
    await getTitleField(page).fill(CHAIN_ARTICLE.title);
    await submitArticle(page, 'saveDraft');
    await button(page, t('knowledge:article.continueEditing')).click();
    await getBodyField(page).fill(CHAIN_ARTICLE.body);
    await selectModel(page, 'Press P200');
    await submitArticle(page, 'publish');
  });
  // The browser leaves the editor's history entry asynchronously.
  await expect(page).not.toHaveURL(/\/articles\/editor/);
  const articleId = new URL(page.url()).pathname.replace('/articles/', '');

  await test.step("the agent's list shows it on returning", async () => {
    await goBack(page);
    await expect(getVisible(page, 'article-card')).toHaveText([
      /Published.*Tensioning/,
    ]);
  });

  await test.step('a citation opens its section', async () => {
    await signIn(phone, operator, `/machines/${machineId}`);
    await button(phone, t('chat:title')).click();
    await getCitation(await askQuestion(phone, CHAIN_QUESTION)).click();
    await expect(getVisible(phone, 'cited-section')).toContainText('12 mm');
    await goBack(phone);
    await goBack(phone);
  });

  await test.step('the customer finds and reads it offline', async () => {
    await phone.getByRole('tab', { name: 'Manuals' }).click();
    await phone.context().setOffline(true);
    await button(phone, t('knowledge:title')).click();
    await phone.getByRole('searchbox').fill('gearbox');
    await expect(cards).toHaveCount(0);
    await phone.getByRole('searchbox').fill('lock nut');
    await cards.click();
    await expect(shown(phone, '35 Nm')).toBeVisible();
  });

  await test.step('reconnecting after unpublishing evicts the copy', async () => {
    await agent.run(unpublishArticle, { articleId });
    await phone.context().setOffline(false);
    await expect(
      shown(phone, t('knowledge:article.unavailable')),
    ).toBeVisible();
    await phone.context().setOffline(true);
    await expect(shown(phone, t('ui:offline.title'))).toBeVisible();
    await expect(shown(phone, '35 Nm')).toBeHidden();
  });
});

test('staff answer open questions with a pin, an article and a glossary term', async ({
  page,
}) => {
  const workshop = await openRemoteWorkshop();
  await giveManual(workshop, PRESS_MANUAL);
  const pinQuestion = 'Why is there gunk on the ram?';
  const articleQuestion = 'What does alarm E-77 mean?';
  const glossaryQuestion = 'When do I replace the whizzer?';
  for (const question of [
    pinQuestion,
    'gunk on ram',
    articleQuestion,
    glossaryQuestion,
  ]) {
    await askChat(workshop, question);
  }
  const getAnswerText = async (question: string) =>
    (await askChat(workshop.other, question)).text;
  const cards = getVisible(page, 'question-group-card');

  await signIn(page, workshop.agent);
  await button(page, t('home:shortcut.QuestionGroups')).click();
  await expect(cards).toHaveCount(3);
  await expect(cards.first()).toContainText('2 without an answer');

  await test.step('pin a passage', async () => {
    await pressCard(page, pinQuestion);
    await pressCard(page, t('knowledge:group.pinPassage'));
    await page.getByRole('searchbox').fill('wipe the guides');
    const passage = getVisible(page, 'passage').filter({
      hasText: SECTIONS.Cleaning,
    });
    await button(passage, t('knowledge:pins.pinPassage')).click();
    await expect(getVisible(page, 'pin-card')).toContainText(SECTIONS.Cleaning);
    expect(await getAnswerText(pinQuestion)).toContain(SECTIONS.Cleaning);
    await goBack(page);
  });

  await test.step('write an article', async () => {
    await pressCard(page, articleQuestion);
    await pressCard(page, t('knowledge:writeArticle'));
    await getBodyField(page).fill('Realign the receiver.');
    await submitArticle(page, 'publish');
    expect(await getAnswerText('alarm e77')).toContain('Realign the receiver.');
    await goBack(page);
    await goBack(page);
  });

  await test.step('add a glossary term', async () => {
    await pressCard(page, glossaryQuestion);
    await pressCard(page, t('knowledge:group.addTerm'));
    await saveGlossaryWords(page, 'whizzer, drive belt');
    await shown(page, t('knowledge:group.termSaved')).waitFor();
    expect(await getAnswerText(glossaryQuestion)).toContain(
      '2000 operating hours',
    );
    await button(page, t('knowledge:group.dismiss')).click();
    await goBack(page);
  });

  await expect(
    shown(page, t('knowledge:review.empty.open.title')),
  ).toBeVisible();
});

test('an agent cites suggested passages in a ticket, then drafts an article from it', async ({
  page,
}) => {
  const workshop = await openRemoteWorkshop();
  const { agent, operator, machineId } = workshop;
  const staffText = 'Loose flange bolts are a known batch defect.';
  await giveManual(workshop, PRESS_MANUAL);
  await createArticle(workshop, {
    title: 'Flange bolts',
    body: staffText,
    audience: 'staff',
  });
  const ticketId = await raise(operator, machineId, {
    title: 'Flange bolts loose',
    description: 'North Operator found them loose.',
  });
  const getInsertButton = (text: string) =>
    button(
      getVisible(page, 'passage').filter({ hasText: text }),
      t('chat:passages.insert'),
    );
  await signIn(page, agent, `/tickets/${ticketId}`);

  await test.step('a reply takes only a passage that the customer may read', async () => {
    await button(page, t('chat:passages.title')).click();
    await expect(getInsertButton(staffText)).toBeDisabled();
    await getInsertButton('45 Nm').click();
    await button(page, t('thread:composer.everyone.send')).click();
    await expect(message(page, '45 Nm')).toContainText('Operating manual');
  });

  await test.step('a note takes the staff-only passage', async () => {
    await kindTab(page, 'staff').click();
    await button(page, t('chat:passages.title')).click();
    await getInsertButton(staffText).click();
    await button(page, t('thread:composer.staff.send')).click();
    await expect
      .poll(() => threadOf(agent, ticketId))
      .toMatchObject([
        { audience: 'everyone', citations: [{ kind: 'document' }] },
        { audience: 'staff', citations: [{ kind: 'article' }] },
      ]);
  });

  await test.step('the draft is staff-only, without the note or the name', async () => {
    await resolve(agent, ticketId);
    await button(page, t('thread:actions.article')).click();
    await expect(getBodyField(page)).toHaveValue(
      `# Problem\n\n[name] found them loose.\n\n# Solution\n\n${SECTIONS['Flange bolts']}`,
    );
    await submitArticle(page, 'saveDraft');
    await expect(shown(page, t('knowledge:article.draftHint'))).toBeVisible();
    await expect(shown(page, t('documents:audience.staff'))).toBeVisible();
  });
});
