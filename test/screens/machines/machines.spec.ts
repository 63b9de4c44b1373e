import type { Page } from '@playwright/test';
import {
  firstAdmin,
  lookUp,
  machineCards,
  openPicker,
  openScanner,
  pick,
  serialField,
  shown,
} from '../../journeys/machines/steps';
import { picture } from '../../journeys/support/picture';
import { button, signIn } from '../../journeys/support/signIn';
import { t } from '../../journeys/support/strings';
import { expect, test } from '../../journeys/support/test';
import { giveManual } from '../../support/manuals';
import { openWorkshop } from '../../support/workshop';
import { installedBase } from './installedBase';

const MODEL = 'Hydraulic press HP 400';

async function pictureWith(page: Page, text: string, name: string) {
  await expect(shown(page, text).first()).toBeVisible();
  await picture(page, `machines/${name}`);
}

const openTab = (page: Page, name: string) =>
  page.getByRole('tab', { name }).click();
const goBack = (page: Page) => button(page, t('ui:back')).click();

test('the scanner and a refused claim', async ({
  page,
  context,
  showPlate,
}) => {
  await signIn(page, (await openWorkshop()).operator);
  await showPlate(page, 'SN-002');
  await openScanner(page);
  await pictureWith(page, t('machines:lookup.unknown'), 'scanner-unknown');
  await serialField(page).fill('S');
  await serialField(page).fill('');
  await pictureWith(page, t('machines:scanner.ready'), 'scanner');

  await lookUp(page, 'SN-002');
  await button(page, t('machines:register')).click();
  await pick(page, 'model', 'Press P200');
  await button(page, t('machines:register')).click();
  await pictureWith(
    page,
    t('machines:form.claimRefused'),
    'form-claim-refused',
  );
  await goBack(page);
  await button(page, t('discard')).click();

  await context.clearPermissions();
  await context.grantPermissions([]);
  await openScanner(page);
  await pictureWith(page, t('machines:scanner.denied.title'), 'scanner-denied');
  await context.setOffline(true);
  await lookUp(page, 'SN-777');
  await pictureWith(page, t('machines:lookup.offline'), 'scanner-offline');
});

test('the list and the form', async ({ page, context }) => {
  await signIn(page, (await installedBase()).admin, '/machines');
  await pictureWith(page, MODEL, 'list');
  await button(page, t('machines:list.filter')).click();
  await pick(page, 'customer', 'North Plant');
  await openTab(page, t('machines:list.group.archived'));
  await pictureWith(page, t('machines:state.rejected'), 'list-archived');
  await page.getByRole('searchbox').fill('XY');
  await pictureWith(page, t('machines:list.noMatch.title'), 'list-no-match');

  await button(page, t('machines:add')).click();
  await pictureWith(page, t('machines:form.title'), 'form-add');
  await openPicker(page, 'model');
  await page.getByRole('dialog').getByRole('searchbox').fill('Press');
  await pictureWith(page, MODEL, 'picker');
  await page.getByRole('radio', { name: MODEL }).click();
  await serialField(page).fill('sn-001');
  await button(page, t('save')).click();
  await pictureWith(
    page,
    t('machines:refusals.duplicateSerial', { serial: 'SN-001' }),
    'form-duplicate',
  );

  await context.setOffline(true);
  await button(page, t('save')).click();
  await pictureWith(page, t('refusals.unreachable'), 'form-offline');
});

test('a machine, for staff', async ({ page }) => {
  await signIn(page, (await installedBase()).admin, '/machines');
  await machineCards(page).first().click();
  await pictureWith(page, 'Ram stops halfway down', 'machine-staff');
  await openTab(page, t('machines:detail.tab.manuals'));
  await pictureWith(
    page,
    t('machines:detail.manuals.title'),
    'machine-no-manuals',
  );
  await button(page, t('machines:edit')).click();
  await pictureWith(page, t('machines:form.hint.edit'), 'form-edit');
  await button(page, t('machines:remove.action')).click();
  await pictureWith(page, t('machines:remove.message'), 'form-delete');
  await button(page, t('delete')).click();
  await pictureWith(page, t('machines:standing.restore'), 'machine-archived');

  await goBack(page);
  await shown(page, t('machines:state.claimed')).click();
  await pictureWith(
    page,
    t('machines:detail.tickets.title'),
    'machine-to-confirm',
  );
});

test('a machine, for its operator', async ({ page }) => {
  const base = await installedBase();
  await giveManual(base, ['Check the oil level daily.', 'Change the filter.']);
  await signIn(page, base.operator, `/machines/${base.machineId}`);
  await pictureWith(page, 'Ram stops halfway down', 'machine-tickets');
  await openTab(page, t('machines:detail.tab.manuals'));
  await pictureWith(page, 'Operating manual', 'machine-manuals');

  await page.goto(`/machines/${base.claimedId}?tab=manuals`);
  await pictureWith(page, t('refusals.claimUnconfirmed'), 'machine-claimed');
  await page.goto(`/machines/${base.rejectedId}`);
  await pictureWith(
    page,
    t('machines:detail.tickets.title'),
    'machine-rejected',
  );
  await page.goto(`/machines/${base.other.machineId}`);
  await pictureWith(page, t('notFound'), 'machine-not-found');
});

test('the list with nothing to show', async ({ page, context }) => {
  await signIn(page, await firstAdmin(), '/machines');
  await pictureWith(page, t('machines:list.empty.title'), 'list-empty');
  await page.route('**/Listen/**', () => undefined);
  await openTab(page, t('machines:list.group.archived'));
  await pictureWith(page, t('ui:loading'), 'list-loading');
  await context.setOffline(true);
  await pictureWith(page, t('ui:offline.title'), 'list-offline');
});
