import { rateAnswer } from '@models/manuals/ChatOperations';
import {
  goBack,
  openRemoteWorkshop,
  pressCard,
  saveGlossaryWords,
} from '../../journeys/knowledge/support';
import { answer } from '../../journeys/plans/support';
import { button, signIn } from '../../journeys/support/signIn';
import { t } from '../../journeys/support/strings';
import { test } from '../../journeys/support/test';
import { PRESS_MANUAL, SECTIONS } from '../../support/chat';
import { askChat, CHAIN_ARTICLE, createArticle } from '../../support/knowledge';
import { giveManual, reviseManual } from '../../support/manuals';
import { captureScreen, failRequests } from './support';

const UNANSWERED_QUESTION = 'Why is there gunk on the ram?';
const UNHELPFUL_QUESTION = 'What is the torque for the flange bolts?';

test('question review and pins', async ({ page }) => {
  const workshop = await openRemoteWorkshop();
  const { documentId } = await giveManual(workshop, PRESS_MANUAL);
  await createArticle(workshop, { audience: 'staff' });
  await signIn(page, workshop.agent, '/questions');
  await captureScreen(
    page,
    t('knowledge:review.empty.open.title'),
    'review-empty',
  );
  await askChat(workshop, UNANSWERED_QUESTION);
  await askChat(workshop.other, 'gunk on the ram');
  const { id: turnId } = await askChat(workshop, UNHELPFUL_QUESTION);
  await workshop.operator.run(rateAnswer, { turnId, helpful: false });
  await captureScreen(page, UNHELPFUL_QUESTION, 'review-list');

  await pressCard(page, UNHELPFUL_QUESTION);
  await captureScreen(page, t('knowledge:group.actions'), 'review-group');
  await captureScreen(page, 'Operating manual', 'review-group-examples');
  await pressCard(page, t('knowledge:group.pinArticle'));
  await captureScreen(page, CHAIN_ARTICLE.title, 'review-pin-article');
  await answer(page, t('knowledge:pins.pinArticle'));
  await goBack(page);

  await pressCard(page, UNANSWERED_QUESTION);
  await failRequests(page);
  await pressCard(page, t('knowledge:group.pinPassage'));
  await captureScreen(page, t('ui:error.loadTitle'), 'review-pin-error');
  await page.unrouteAll();
  await answer(page, t('retry'));
  await page.getByRole('searchbox').fill('football');
  await captureScreen(page, t('chat:passages.none'), 'review-pin-empty');
  await page.getByRole('searchbox').fill('wipe the guides');
  await captureScreen(page, SECTIONS.Cleaning, 'review-pin-passage');
  await button(page, t('knowledge:pins.pinPassage')).first().click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await captureScreen(page, t('knowledge:pins.current'), 'review-group-pinned');
  await goBack(page);

  await reviseManual(workshop, documentId, ['Second edition.']);
  await button(page, t('knowledge:pins.title')).click();
  await captureScreen(page, t('knowledge:pins.withdrawnHint'), 'pins');
  await button(page, t('knowledge:pins.remove')).first().click();
  await captureScreen(page, t('knowledge:pins.removeTitle'), 'pins-remove');
  await answer(page, t('knowledge:pins.remove'));
  await page
    .getByText(t('knowledge:pins.withdrawnHint'))
    .waitFor({ state: 'hidden' });
  await button(
    page.getByTestId('pin-card'),
    t('knowledge:pins.remove'),
  ).click();
  await answer(page, t('knowledge:pins.remove'));
  await captureScreen(page, t('knowledge:pins.empty'), 'pins-empty');
});

test('glossary', async ({ page }) => {
  const { agent } = await openRemoteWorkshop();
  await signIn(page, agent, '/glossary');
  await captureScreen(page, t('knowledge:glossary.empty'), 'glossary-empty');
  await button(page, t('knowledge:glossary.add')).first().click();
  await saveGlossaryWords(page, 'slide');
  await captureScreen(page, t('chat:validation.twoWords'), 'glossary-invalid');
  await saveGlossaryWords(page, 'slide, ram');
  await pressCard(page, 'slide ram');
  await saveGlossaryWords(page, 'slide, ram, Stößel');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await captureScreen(page, 'Stößel', 'glossary');
  await button(page, t('knowledge:glossary.delete', { word: 'slide' })).click();
  await captureScreen(
    page,
    t('knowledge:glossary.deleteMessage'),
    'glossary-delete',
  );
  await answer(page, t('delete'));
  await page.getByText(t('knowledge:glossary.empty')).waitFor();
});
