import type { Page } from '@playwright/test';
import { manualPdf } from '../../dev/sample/manualPdf';
import { PRESS_MANUAL } from '../../dev/sample/pressManual';
import { person } from '../support/workshop';
import { askQuestion, getCitation } from './chat/support';
import { chooseManual, expectPage, sheets, SLOW } from './documents/support';
import { openScanner, pickNew, serialField } from './machines/steps';
import { attach, card, platePhoto } from './queues/support';
import { button, field, signIn } from './support/signIn';
import { t } from './support/strings';
import { expect, test } from './support/test';
import { message, send } from './thread/support';

const COVERED_QUESTION = 'How much clearance does the press need behind it?';
const UNCOVERED_QUESTION = 'Can we book a training day in March?';
const AGENT_REPLY = 'Yes, the second week is free.';

async function createOrganization(page: Page) {
  await signIn(page, person('Service Lead'));
  await field(page, t('accounts:yourName')).fill('Service Lead');
  await page
    .getByRole('radio', { name: t('accounts:welcome.create.label') })
    .click();
  await field(page, t('accounts:welcome.organizationName')).fill(
    'Example Presses',
  );
  await button(page, t('accounts:welcome.create.action')).click();
}

async function addMachine(page: Page) {
  await button(page, t('machines:add')).click();
  await serialField(page).fill('SN-001');
  await pickNew(page, 'model', 'HP 400');
  await pickNew(page, 'customer', 'North Plant');
  await button(page, t('save')).click();
}

const selectMachineTab = (page: Page, tab: 'tickets' | 'manuals' | 'history') =>
  page.getByRole('tab', { name: t(`machines:detail.tab.${tab}`) }).click();

async function uploadManual(page: Page) {
  await selectMachineTab(page, 'manuals');
  await button(page, t('documents:upload')).click();
  await chooseManual(page, 'Press_manual.pdf', await manualPdf(PRESS_MANUAL));
  await button(page, t('documents:form.submit')).click();
  await expect(button(page, t('documents:detail.open'))).toBeVisible(SLOW);
  await button(page, 'Back').click();
}

async function createInviteCode(page: Page) {
  await button(page, t('moreActions')).click();
  await button(page, t('machines:menu.invite')).click();
  await button(page, t('accounts:invites.create')).click();
  const inviteCode = await page.getByTestId('invite-code').innerText();
  await button(page, t('ui:done')).click();
  await button(page, 'Back').click();
  return inviteCode;
}

async function joinOrganization(page: Page, inviteCode: string) {
  await signIn(page, person('Line Operator'));
  await field(page, t('accounts:yourName')).fill('Line Operator');
  await field(page, t('accounts:inviteCode')).fill(inviteCode);
  await button(page, t('accounts:welcome.join.action')).click();
}

test('a new organisation goes from sign-in to a cited answer, an answered ticket and its history', async ({
  page: adminPage,
  openPhone,
  showPlate,
}) => {
  test.slow();
  const operatorPage = await openPhone();

  await test.step('the admin adds a machine and its manual, and invites the operator', async () => {
    await createOrganization(adminPage);
    await addMachine(adminPage);
    await uploadManual(adminPage);
    await joinOrganization(operatorPage, await createInviteCode(adminPage));
  });

  await test.step('the operator scans the plate and opens the cited page', async () => {
    await showPlate(operatorPage, 'SN-001');
    await openScanner(operatorPage);
    await button(operatorPage, t('machines:detail.ask')).click();
    const answer = await askQuestion(operatorPage, COVERED_QUESTION);
    await expect(answer).toContainText('800 mm');
    await getCitation(answer).click();
    await expectPage(operatorPage, 4, PRESS_MANUAL.length);
    await expect(sheets(operatorPage).locator('mark').first()).toBeInViewport();
    await button(operatorPage, t('close')).click();
  });

  await test.step('an uncovered question becomes a ticket with a photo', async () => {
    const noAnswer = await askQuestion(operatorPage, UNCOVERED_QUESTION);
    await button(noAnswer, t('chat:openTicket')).click();
    await attach(operatorPage, 'library', [await platePhoto()]);
    await expect(button(operatorPage, 'Open plate.png')).toBeVisible();
    await button(operatorPage, t('tickets:form.send')).click();
  });

  await test.step('the reply reaches the operator without a reload', async () => {
    await selectMachineTab(adminPage, 'tickets');
    await card(adminPage, UNCOVERED_QUESTION).click(SLOW);
    await expect(button(adminPage, 'Open plate.png')).toBeVisible();
    await send(adminPage, 'everyone', AGENT_REPLY);
    await expect(message(operatorPage, AGENT_REPLY)).toBeVisible();
  });

  await test.step('the history lists the events, newest first', async () => {
    await button(adminPage, 'Back').click();
    await selectMachineTab(adminPage, 'history');
    const eventCards = adminPage
      .getByTestId('event-card')
      .filter({ visible: true });
    await expect(eventCards).toHaveText([
      /Status changed/,
      /Reply from the service team/,
      /Ticket opened/,
      /The manuals had no answer/,
      /Question answered from the manuals/,
      /Machine added/,
    ]);
  });
});
