import { tickets } from '@models/tickets/Ticket';
import { TORQUE_QUESTION } from '../../support/askManuals';
import {
  PRESS_MANUAL,
  publishSections,
  SECTIONS,
  UNCOVERED_QUESTION,
  UNRELATED_QUESTION,
} from '../../support/chat';
import { giveManual, reviseManual } from '../../support/manuals';
import { torqueManual } from '../../support/pdfs/torqueManual';
import { openWorkshop, stored } from '../../support/workshop';
import { expectHighlightOn, expectPage, SLOW } from '../documents/support';
import { button, field, signIn } from '../support/signIn';
import { t } from '../support/strings';
import { expect, test } from '../support/test';
import {
  askQuestion,
  getCitation,
  getGroupButtons,
  getReplyCards,
  submitQuestion,
} from './support';

test('acceptance 6: the answer cites page 12, which opens with the passage highlighted', async ({
  page,
}) => {
  const workshop = await openWorkshop();
  await giveManual(workshop, PRESS_MANUAL);
  await signIn(page, workshop.operator, `/machines/${workshop.machineId}`);
  await button(page, t('chat:title')).click();

  const answer = await askQuestion(page, TORQUE_QUESTION);
  await expect(answer).toContainText(SECTIONS['Flange bolts']);
  await expect(answer.getByTestId('measurement')).toHaveText('45 Nm');
  await expect(getCitation(answer)).toContainText('Operating manual');
  await expect(getCitation(answer)).toContainText(
    t('chat:source.page', { page: 12 }),
  );

  await getCitation(answer).click();
  await expectPage(page, 12, 12);
  await expectHighlightOn(page, '45 Nm');
});

test('acceptance 7: no match gives the no-answer message, and a ticket with the machine, question and pages', async ({
  page,
}) => {
  const workshop = await openWorkshop();
  const { operator, machineId } = workshop;
  await giveManual(workshop, PRESS_MANUAL);
  await signIn(page, operator, `/ask?machineId=${machineId}`);

  const unrelatedReply = await askQuestion(page, UNRELATED_QUESTION);
  await expect(unrelatedReply).toContainText(t('chat:noAnswer.title'));
  await expect(button(unrelatedReply, t('chat:openTicket'))).toBeVisible();

  await askQuestion(page, TORQUE_QUESTION);
  const reply = await askQuestion(page, UNCOVERED_QUESTION);
  await expect(reply).toContainText(t('chat:noAnswer.title'));
  await expect(
    getGroupButtons(reply, t('chat:noAnswer.closest')).first(),
  ).toContainText('Drive belt');

  await button(reply, t('chat:openTicket')).click();
  await expect(field(page, t('tickets:form.title'))).toHaveValue(
    UNCOVERED_QUESTION,
  );
  await button(page, t('tickets:form.send')).click();
  await expect(page.getByTestId('ticket-status')).toBeVisible(SLOW);

  const ticketId = new URL(page.url()).pathname.split('/').at(-1)!;
  await expect
    .poll(() => stored(tickets, ticketId))
    .toMatchObject({
      machineId,
      title: UNCOVERED_QUESTION,
      description: expect.stringContaining(
        t('chat:ticket.read', { pages: 'Operating manual, page 12' }),
      ),
    });
});

test('a conversation starts from a suggestion, takes a follow-up and a rating, and is saved until deleted', async ({
  page,
}) => {
  const workshop = await openWorkshop();
  await publishSections(workshop, {
    ...SECTIONS,
    'Anchor nuts': 'Tighten the anchor nuts to a torque of 210 Nm.',
  });
  await signIn(page, workshop.operator, '/ask');

  await getGroupButtons(page, t('chat:start.try')).first().click(SLOW);
  await expect(page.getByTestId('answer')).toBeVisible(SLOW);
  await askQuestion(page, 'Where are the anchor nuts?');
  const followUp = await askQuestion(page, 'and the torque?');
  await expect(followUp).toContainText('210 Nm');

  const unhelpfulOption = followUp.getByRole('radio', {
    name: t('chat:rating.unhelpful'),
  });
  await unhelpfulOption.click();
  await expect(button(followUp, t('chat:openTicket'))).toBeVisible(SLOW);

  await button(page, t('chat:newConversation')).click();
  await page.reload();
  await page.getByText(t('chat:saved.questions', { count: 3 })).click(SLOW);
  await expect(getReplyCards(page)).toHaveCount(3);
  await expect(unhelpfulOption).toBeChecked();

  await page.goBack();
  await page.getByRole('button', { name: t('delete') }).click();
  await button(page.getByRole('dialog').last(), t('delete')).click();
  await expect(page.getByTestId('conversation')).toHaveCount(0);
});

test('a question whose request fails returns to the input, and can be sent again', async ({
  page,
}) => {
  const workshop = await openWorkshop();
  await publishSections(workshop, SECTIONS);
  await signIn(page, workshop.operator, `/ask?machineId=${workshop.machineId}`);

  await page.route('**/request', route => route.abort());
  await submitQuestion(page, TORQUE_QUESTION);
  await expect(page.getByRole('alert')).toBeVisible();
  await expect(field(page, t('chat:question'))).toHaveValue(TORQUE_QUESTION);

  await page.unroute('**/request');
  await button(page, t('chat:ask')).click();
  await expect(getReplyCards(page)).toContainText('45 Nm', SLOW);
});

test('a saved answer and its page work offline, and a new revision marks the answer as superseded', async ({
  page,
  context,
}) => {
  const workshop = await openWorkshop();
  const { documentId, document } = await giveManual(workshop, torqueManual(45));
  await signIn(
    page,
    workshop.operator,
    `/machines/${workshop.machineId}?tab=manuals`,
  );
  const manualRow = page.getByRole('button', { name: document.title });
  await manualRow.click();
  await expectPage(page, 1, 3);
  await button(page, t('close')).click();
  await expect(manualRow).toContainText(t('documents:copy.current'));
  await button(page, t('chat:title')).click();
  const answer = await askQuestion(page, TORQUE_QUESTION);

  await context.setOffline(true);
  await expect(page.getByText(t('chat:offline'))).toBeVisible();
  await getCitation(answer).click();
  await expectPage(page, 2, 3);
  await expectHighlightOn(page, '45 Nm');
  await button(page, t('close')).click();

  await reviseManual(workshop, documentId, torqueManual(60));
  await context.setOffline(false);
  await expect(answer.getByRole('alert')).toContainText(
    t('chat:lapse.superseded.message'),
    SLOW,
  );
  await button(answer, t('chat:lapse.askAgain')).click();
  await expect(getReplyCards(page).nth(1)).toContainText('60 Nm', SLOW);
});
