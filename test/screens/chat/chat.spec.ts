import { machines } from '@models/machines/Machine';
import { type ChatAnswer, chatTurns, turnsInOrder } from '@models/manuals/Chat';
import { deleteDocument } from '@models/manuals/DocumentOperations';
import { setModuleFree } from '@models/plans/PlanOperations';
import {
  askQuestion,
  getGroupButtons,
  getReplyCards,
  submitQuestion,
} from '../../journeys/chat/support';
import { SLOW } from '../../journeys/documents/support';
import { picture } from '../../journeys/support/picture';
import { button, signIn } from '../../journeys/support/signIn';
import { t } from '../../journeys/support/strings';
import { expect, test } from '../../journeys/support/test';
import { TORQUE_QUESTION } from '../../support/askManuals';
import {
  PRESS_MANUAL,
  publishSections,
  SECTIONS,
  UNCOVERED_QUESTION,
} from '../../support/chat';
import { giveManual, reviseManual } from '../../support/manuals';
import { torqueManual } from '../../support/pdfs/torqueManual';
import { openWorkshop, overwrite, storedAll } from '../../support/workshop';

const QUESTIONS_BY_PICTURE = {
  'chat/value': TORQUE_QUESTION,
  'chat/row': 'e22',
  'chat/steps': 'How do I change the return filter?',
  'chat/variants': 'What is the weight?',
  'chat/corrected': 'How much hydralic oil does the tank hold?',
  'chat/no-answer': UNCOVERED_QUESTION,
};

test('a conversation', async ({ page, context }) => {
  const workshop = await openWorkshop();
  await giveManual(workshop, PRESS_MANUAL);
  await signIn(page, workshop.operator, '/ask');
  await getGroupButtons(page, t('chat:start.try')).first().waitFor(SLOW);
  await picture(page, 'chat/start');

  for (const [name, question] of Object.entries(QUESTIONS_BY_PICTURE)) {
    await askQuestion(page, question);
    await picture(page, name);
  }

  const firstAnswer = getReplyCards(page).first();
  await firstAnswer
    .getByRole('radio', { name: t('chat:rating.unhelpful') })
    .click();
  await button(firstAnswer, t('chat:openTicket')).scrollIntoViewIfNeeded(SLOW);
  await picture(page, 'chat/unhelpful');

  await button(page, t('chat:newConversation')).click();
  await page.getByTestId('conversation').scrollIntoViewIfNeeded();
  await picture(page, 'chat/saved');
  await page.getByRole('button', { name: t('delete') }).click();
  await picture(page, 'chat/delete');
  await button(page, t('cancel')).click();

  await context.setOffline(true);
  await expect(page.getByText(t('chat:offline'))).toBeVisible();
  await picture(page, 'chat/offline');
});

test('a pending and a failed question', async ({ page }) => {
  const workshop = await openWorkshop();
  await publishSections(workshop, SECTIONS);
  await signIn(page, workshop.operator, '/ask');
  await getGroupButtons(page, t('chat:start.try')).first().waitFor(SLOW);

  await page.route('**/request', async route => {
    await picture(page, 'chat/searching');
    await route.abort();
  });
  await submitQuestion(page, TORQUE_QUESTION);
  await expect(page.getByRole('alert')).toBeVisible(SLOW);
  await picture(page, 'chat/error');
});

test('answers from a scan, a pin and the model server', async ({ page }) => {
  const workshop = await openWorkshop();
  await publishSections(workshop, SECTIONS);
  const { operator, orgId } = workshop;
  await signIn(page, operator, '/ask');
  await askQuestion(page, TORQUE_QUESTION);
  const conversationId = new URL(page.url()).searchParams.get(
    'conversationId',
  )!;
  const [turn] = await storedAll(
    turnsInOrder({ orgId, userId: operator.id, conversationId }),
  );

  const overrides = {
    scanned: {
      citations: [
        { ...turn.answer.citations[0], ocr: true, printedPage: '1.06' },
      ],
    },
    pinned: { pinned: true },
    written: { written: 'Use 45 Nm, and work crosswise.' },
  } satisfies Record<string, Partial<ChatAnswer>>;
  for (const name of ['scanned', 'pinned', 'written'] as const) {
    await overwrite(chatTurns, turn.id, {
      answer: { ...turn.answer, ...overrides[name] },
    });
    await expect(page.getByText(t(`chat:answer.${name}`))).toBeVisible();
    await picture(page, `chat/${name}`);
  }
});

test('answers whose source has changed', async ({ page }) => {
  const workshop = await openWorkshop();
  const { admin, operator } = workshop;
  const { documentId } = await giveManual(workshop, torqueManual(45));
  await signIn(page, operator, '/ask');
  await askQuestion(page, TORQUE_QUESTION);

  await reviseManual(workshop, documentId, torqueManual(60));
  await page.reload();
  await page.getByText(t('chat:lapse.superseded.message')).waitFor(SLOW);
  await picture(page, 'chat/superseded');

  await admin.run(deleteDocument, { documentId });
  await page.reload();
  await page.getByText(t('chat:lapse.withdrawn.message')).waitFor(SLOW);
  await picture(page, 'chat/withdrawn');
});

test('machines at which a customer cannot ask', async ({ page }) => {
  const { admin, operator, machineId } = await openWorkshop();
  await signIn(page, operator, `/ask?machineId=${machineId}`);
  await page.getByText(t('chat:noManuals.title')).waitFor(SLOW);
  await picture(page, 'chat/no-manuals');

  await admin.run(setModuleFree, { module: 'manuals', free: false });
  await page.getByText(t('chat:barred.notInPlan.title')).waitFor();
  await picture(page, 'chat/not-in-plan');

  await overwrite(machines, machineId, { state: 'claimed' });
  await page.getByText(t('chat:barred.claimUnconfirmed.title')).waitFor();
  await picture(page, 'chat/unconfirmed');
});

test('staff choose a machine or model', async ({ page }) => {
  const workshop = await openWorkshop();
  await publishSections(workshop, SECTIONS);
  await signIn(page, workshop.agent, `/ask?machineId=${workshop.machineId}`);
  await askQuestion(page, TORQUE_QUESTION);
  await page.goto('/ask');
  await expect(page.getByTestId('conversation')).toContainText('SN-001', SLOW);
  await picture(page, 'chat/choose');
});
