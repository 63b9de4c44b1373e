import type { Page } from '@playwright/test';
import {
  chooseBuyer,
  chooseFromMenu,
  chooseRadio,
  confirmDialog,
  getMemberCards,
} from '../../journeys/admin/support';
import { picture } from '../../journeys/support/picture';
import { button, field, signIn } from '../../journeys/support/signIn';
import { t } from '../../journeys/support/strings';
import { test } from '../../journeys/support/test';
import { raise } from '../../support/tickets';
import { openWorkshop, person } from '../../support/workshop';

const waitForText = (page: Page, text: string) =>
  page.getByText(text).filter({ visible: true }).first().waitFor();

async function capture(page: Page, name: string, expectedText: string) {
  await waitForText(page, expectedText);
  await picture(page, `admin/${name}`);
}

for (const role of ['admin', 'agent', 'operator'] as const) {
  test(`Home, Settings and a machine for an ${role}`, async ({ page }) => {
    const workshop = await openWorkshop();
    await raise(workshop.operator, workshop.machineId);
    await signIn(page, workshop[role], `/machines/${workshop.machineId}`);
    await waitForText(page, 'Press P200');
    await capture(page, `machine-${role}`, 'Ram stops halfway');
    await button(page, t('ui:back')).click();
    await capture(
      page,
      `home-${role}`,
      role === 'admin' ? t('home:setup.hide') : 'Press P200',
    );
    await button(page, t('settings:title')).click();
    await capture(page, `settings-${role}`, workshop[role].email);
  });
}

test('modules', async ({ page }) => {
  await signIn(page, (await openWorkshop()).admin, '/modules');
  await capture(page, 'modules', t('settings:modules.heading'));
  await page.getByRole('switch').first().click();
  await capture(page, 'modules-disable', t('settings:modules.disableMessage'));
});

test('people', async ({ page }) => {
  const { admin, agent } = await openWorkshop();
  await signIn(page, admin, '/people');
  await capture(page, 'people', agent.email);
  await getMemberCards(page).filter({ hasText: admin.email }).click();
  await capture(page, 'person', t('people:role.action'));
  await button(page, t('people:deactivate.action')).click();
  await confirmDialog(page, t('people:deactivate.action'));
  await capture(page, 'person-last-admin', t('people:refusals.lastAdmin'));

  await page.goto('/people?group=deactivated');
  await capture(page, 'people-empty', t('people:empty.deactivated'));
  await page.goto('/people?group=customers');
  await capture(page, 'people-customers', 'South Operator');
  await button(page, t('people:invite')).click();
  await chooseRadio(page, t('role.agent'));
  await field(page, t('people:mail.addresses')).fill(
    `${person('New').email}\n${agent.email}`,
  );
  await capture(page, 'invite-mail', t('people:mail.language'));
  await button(page, t('people:mail.send')).click();
  await capture(page, 'invite-sent', t('people:mail.sent', { count: 1 }));
});

test('customers and models', async ({ page }) => {
  await signIn(page, (await openWorkshop()).admin, '/machines');
  await capture(page, 'machines', t('machines:list.group.claims'));
  await chooseFromMenu(page, t('directory:customer.many'));
  await button(page, 'North Plant').waitFor();
  await picture(page, 'admin/customers');
  await button(page, 'North Plant').click();
  await button(page, t('edit')).click();
  await field(page, t('directory:customer.erpRef')).fill('D-10042');
  await picture(page, 'admin/customer-edit');
  await button(page, t('save')).click();
  await capture(page, 'customer', 'D-10042');
  await button(page, t('directory:customer.delete')).click();
  await confirmDialog(page, t('delete'));
  await capture(page, 'customer-in-use', t('directory:refusals.customerInUse'));

  await page.goto('/models');
  await button(page, t('directory:model.add')).click();
  await field(page, t('directory:name')).fill('Lathe L40');
  await button(page, t('save')).click();
  await capture(page, 'model', t('directory:model.delete'));
  await button(page, t('directory:model.delete')).click();
  await confirmDialog(page, t('delete'));
  await page.getByRole('searchbox').fill('Lathe');
  await capture(
    page,
    'models-no-match',
    t('machines:picker.noMatch', { name: 'Lathe' }),
  );
});

test('transfer and position', async ({ page, context }) => {
  const { admin, operator, machineId } = await openWorkshop();
  await raise(operator, machineId);
  await signIn(page, admin, `/machines/${machineId}/transfer`);
  await capture(page, 'transfer', t('machines:transfer.showTickets'));
  await chooseBuyer(page, 'South Plant');
  await button(page, t('machines:menu.transfer')).click();
  await confirmDialog(page, t('machines:standing.confirm'));
  await capture(
    page,
    'transfer-refused',
    t('machines:refusals.machineHasOpenTicket', { ticket: '#1' }),
  );

  await context.grantPermissions([]);
  await page.goto(`/machine-form?machineId=${machineId}`);
  await button(page, t('machines:position.locate')).click();
  await button(page, t('save')).scrollIntoViewIfNeeded();
  await capture(page, 'position-denied', t('machines:position.denied'));
});
