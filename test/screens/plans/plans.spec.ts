import { assignPlan } from '@models/plans/PlanOperations';
import {
  answer,
  pick,
  row,
  shown,
  tick,
  typeSpan,
  typeTarget,
} from '../../journeys/plans/support';
import { button, field, signIn } from '../../journeys/support/signIn';
import { t } from '../../journeys/support/strings';
import { test } from '../../journeys/support/test';
import { addPlan, respondingIn, setPolicy } from '../../server/plans/support';
import { openWorkshop } from '../../support/workshop';
import { pictureAt } from './support';

test('service terms', async ({ page }) => {
  const { admin } = await openWorkshop();
  await signIn(page, admin, '/terms');
  await pictureAt(page, t('sla:newTicketsOnly'), 'terms');
  await row(page, t('priority.critical')).click();
  await typeTarget(page, 'response', '0');
  await typeTarget(page, 'nextReply', '1', '30');
  await answer(page);
  await pictureAt(page, t('sla:validation.targetTooShort'), 'terms-targets');
  await typeTarget(page, 'response', '', '30');
  await answer(page);

  await page.route('**/request', route =>
    route.fulfill({ status: 500, json: { error: { status: 'INTERNAL' } } }),
  );
  await page.getByRole('radio', { name: t('sla:policy.setHours') }).click();
  await pictureAt(page, t('sla:policy.listsFailed'), 'terms-error');
  await page.unrouteAll();
  await button(page, t('retry')).click();
  await row(page, t('sla:timeZone')).click();
  await page.getByRole('searchbox').fill('europe/b');
  await pictureAt(page, 'Europe/Belgrade', 'terms-zone');
  await answer(page, t('close'));

  await row(page, t('sla:weekday.mon')).click();
  await button(page, t('sla:day.add')).click();
  await typeSpan(page, 2, '22:00', '02:00');
  await tick(page, t('sla:day.copy'));
  await pictureAt(page, t('sla:day.overnight'), 'terms-day');
  await answer(page);
  await pictureAt(page, t('sla:weekday.tue'), 'terms-hours');

  await pick(page, t('sla:holiday.country'), 'Ital');
  await button(page, t('sla:holiday.add')).click();
  await field(page, t('sla:holiday.name')).fill('Summer shutdown');
  await page.getByLabel(t('sla:holiday.first')).fill('2027-08-09');
  await page.getByLabel(t('sla:holiday.last')).fill('2027-08-20');
  await pictureAt(page, t('sla:holiday.first'), 'terms-closed-days');
  await answer(page, t('sla:holiday.confirmAdd'));
  await pictureAt(page, t('sla:holiday.wholeCountry'), 'terms-holidays');
  await row(page, t('sla:holiday.observed')).click();
  await pictureAt(page, t('sla:holiday.observedHint'), 'terms-holiday-list');
  await answer(page);

  await setPolicy(admin, respondingIn(45));
  await pictureAt(page, t('sla:rival.title'), 'terms-preview-and-rival');
  await button(page, t('sla:rival.takeTheirs')).click();
  await shown(page, t('duration.minutes', { count: 45 })).waitFor();
  await button(page, t('sla:policy.save')).click();
  await pictureAt(page, t('sla:policy.saved'), 'terms-saved');

  await page.route(/google\.firestore/, () => {});
  await page.goto('/plans');
  await pictureAt(page, t('ui:loading'), 'list-loading');
  await page.context().setOffline(true);
  await pictureAt(page, t('ui:offline.title'), 'list-offline');
});

test('service plans', async ({ page }) => {
  const { admin, machineId } = await openWorkshop();
  await signIn(page, admin, '/plans');
  await pictureAt(page, t('sla:plan.empty'), 'list-empty');
  const planId = await addPlan(admin, { name: 'Care', monthlyFee: '89' });
  await admin.run(assignPlan, { machineId, planId });

  await button(page, t('sla:plan.add')).first().click();
  await field(page, t('sla:plan.name')).fill('Uptime Plus');
  await field(page, t('sla:plan.fee')).fill('1,249');
  await tick(page, t('sla:module.knowledge'));
  await tick(page, t('sla:free.withdraw'));
  await button(page, t('sla:plan.save')).click();
  await pictureAt(page, t('sla:validation.tooManyDecimals'), 'form-invalid');
  await field(page, t('sla:plan.fee')).fill('1249');
  await pick(page, t('sla:plan.currency'), 'CHF');
  await pictureAt(page, t('sla:plan.covers'), 'form');
  await button(page, t('sla:plan.save')).click();

  await pictureAt(page, t('sla:plan.noMachines'), 'plan-empty');
  await pick(page, t('sla:plan.assign'), 'SN-001');
  await pictureAt(
    page,
    t('sla:plan.replaces', { plan: 'Care' }),
    'plan-assign',
  );
  await answer(page, t('sla:plan.joining.confirm'));
  await button(page, t('sla:plan.delete')).click();
  await answer(page, t('delete'));
  await pictureAt(
    page,
    t('sla:refusals.planInUse', { serial: 'SN-001' }),
    'plan-in-use',
  );
  await answer(page, t('cancel'));
  await pictureAt(page, 'North Plant', 'plan');
  await button(page, t('sla:plan.edit')).click();
  await field(page, t('sla:plan.fee')).fill('990,5');
  await pictureAt(page, t('sla:plan.basics'), 'form-edit');
  await button(page, t('sla:plan.save')).click();
  await shown(page, '990').waitFor();
  await field(page, t('sla:plan.fee')).waitFor({ state: 'hidden' });

  await button(page, t('ui:back')).click();
  await pictureAt(page, t('sla:plan.without'), 'list');
  await page.getByRole('switch', { name: t('sla:module.manuals') }).click();
  await pictureAt(page, t('sla:free.withdrawTitle'), 'list-withdraw');

  await page.goto(`/machines/${machineId}`);
  await pictureAt(page, 'Uptime Plus', 'machine-row');
  await button(page, t('sla:plan.change')).click();
  await pictureAt(page, t('sla:plan.noneHint'), 'machine-choice');
});
