import { machines } from '@models/machines/Machine';
import { waitForMail } from '../../support/mailbox';
import { raise, resolve } from '../../support/tickets';
import { openWorkshop, person, stored } from '../../support/workshop';
import { firstAdmin, shown } from '../machines/steps';
import { button, field, signIn } from '../support/signIn';
import { t } from '../support/strings';
import { expect, test } from '../support/test';
import {
  chooseBuyer,
  chooseFromMenu,
  chooseRadio,
  confirmDialog,
  getMemberCards,
} from './support';

test('a colleague joins by a mailed link, is promoted, and is shut out at once', async ({
  page,
  openPhone,
}) => {
  const colleague = person('Night Technician');
  const colleaguePage = await openPhone();
  const teamStep = button(page, t('home:setup.step.team'));

  await test.step('the set-up step leads to the invitation, and is then done', async () => {
    await signIn(page, await firstAdmin());
    await teamStep.click();
    await field(page, t('people:mail.addresses')).fill(
      `${colleague.email}, ${person('Other').email}`,
    );
    await button(page, t('people:mail.send')).click();
    await expect(
      shown(page, t('people:mail.sent', { count: 2 })),
    ).toBeVisible();
    await page.goBack();
    await expect(
      shown(page, t('home:setup.progress', { done: 1, total: 6 })),
    ).toBeVisible();
    await expect(teamStep).toBeHidden();
  });

  await test.step('the other steps can be hidden', async () => {
    await button(page, t('home:setup.hide')).click();
    await confirmDialog(page, t('home:setup.hide'));
    await expect(page.getByText(t('home:setup.step.terms'))).toHaveCount(0);
  });

  await test.step('the link fills in the code', async () => {
    const { text } = await waitForMail(colleague.email, {
      matching: /invite=/,
    });
    await signIn(colleaguePage, colleague, text.match(/\/\?invite=\w+/)![0]);
    await field(colleaguePage, t('accounts:yourName')).fill(
      colleague.displayName,
    );
    await button(colleaguePage, t('accounts:welcome.join.action')).click();
    await button(colleaguePage, t('settings:title')).click();
    await expect(shown(colleaguePage, t('role.agent'))).toBeVisible();
  });

  await test.step('a new role shows without a reload', async () => {
    await button(page, t('settings:title')).click();
    await button(page, t('people:title')).click();
    await page.getByRole('searchbox').fill('night');
    await expect(getMemberCards(page)).toHaveText([/Night Technician/]);
    await getMemberCards(page).click();
    await chooseRadio(page, t('role.admin'));
    await button(page, t('people:role.action')).click();
    await confirmDialog(page, t('people:role.action'));
    await expect(button(colleaguePage, t('people:title'))).toBeVisible();
  });

  await button(page, t('people:deactivate.action')).click();
  await confirmDialog(page, t('people:deactivate.action'));
  await expect(
    shown(colleaguePage, t('accounts:deactivated.title')),
  ).toBeVisible();
});

test("a disabled module leaves a customer's open screen and Home at once", async ({
  page,
  openPhone,
}) => {
  const { admin, operator } = await openWorkshop();
  const operatorPage = await openPhone();
  const toggle = page.getByRole('switch', { name: t('sla:module.knowledge') });
  const shortcut = button(operatorPage, t('home:shortcut.Articles'));
  await Promise.all([
    signIn(page, admin, '/modules'),
    signIn(operatorPage, operator, '/articles'),
  ]);

  await toggle.click();
  await confirmDialog(page, t('settings:modules.disable'));
  await expect(button(operatorPage, t('settings:title'))).toBeVisible();
  await expect(shortcut).toBeHidden();
  await expect(toggle).not.toBeChecked();

  await toggle.click();
  await expect(shortcut).toBeVisible();
});

test('after a resale the seller keeps their ticket, and the buyer does not see it', async ({
  page,
  openPhone,
}) => {
  const { admin, operator, machineId, other } = await openWorkshop();
  const ticketId = await raise(operator, machineId, { title: 'Ram stops' });
  await resolve(admin, ticketId);
  const machinePath = `/machines/${machineId}`;
  const [sellerPage, buyerPage] = [await openPhone(), await openPhone()];
  await Promise.all([
    signIn(page, admin, machinePath),
    signIn(sellerPage, operator, machinePath),
  ]);
  await expect(
    button(sellerPage, t('machines:detail.newTicket')),
  ).toBeVisible();

  await chooseFromMenu(page, t('machines:menu.transfer'));
  await chooseBuyer(page, 'South Plant');
  await button(page, t('machines:menu.transfer')).click();
  await confirmDialog(page, t('machines:standing.confirm'));
  await expect(shown(page, 'Machine resold')).toBeVisible();

  await expect(shown(sellerPage, t('notFound'))).toBeVisible();
  await sellerPage.goto(`/tickets/${ticketId}`);
  await expect(shown(sellerPage, 'Ram stops').first()).toBeVisible();

  await signIn(buyerPage, other.operator, machinePath);
  await expect(
    shown(buyerPage, t('machines:detail.tickets.title')),
  ).toBeVisible();
});

test("a machine's position stays blank until location access is allowed", async ({
  page,
  context,
}) => {
  const { agent, machineId } = await openWorkshop();
  const locate = button(page, t('machines:position.locate'));
  await context.grantPermissions([]);
  await signIn(page, agent, `/machine-form?machineId=${machineId}`);
  await locate.click();
  await expect(shown(page, t('machines:position.denied'))).toBeVisible();

  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 48.137, longitude: 11.575 });
  await locate.click();
  await expect(shown(page, '48.13700, 11.57500')).toBeVisible();
  await button(page, t('save')).click();
  await expect
    .poll(() => stored(machines, machineId))
    .toMatchObject({ lat: 48.137, lng: 11.575 });
});
