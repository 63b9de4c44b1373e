import type { Page } from '@playwright/test';
import { setModuleFree } from '@models/plans/PlanOperations';
import { cancelWorkOrder } from '@models/workOrders/WorkOrderOperations';
import { addSampleMaintenance } from '../../../dev/sample/sampleMaintenance';
import { projectPath } from '../../../scripts/projectPath';
import {
  addPartUsage,
  createPhoto,
  getVisible,
  goBack,
  openTile,
  selectTab,
} from '../../journeys/maintenance/support';
import { answer, shown, tick } from '../../journeys/plans/support';
import { attach } from '../../journeys/queues/support';
import { picture } from '../../journeys/support/picture';
import { button, field, signIn } from '../../journeys/support/signIn';
import { t } from '../../journeys/support/strings';
import { expect, test } from '../../journeys/support/test';
import { startAction } from '../../journeys/thread/support';
import {
  addRepair,
  addStockedPart,
  getUtcToday,
} from '../../support/maintenance';
import { raise } from '../../support/tickets';
import { openWorkshop } from '../../support/workshop';

async function takePicture(page: Page, visibleText: string, name: string) {
  await shown(page, visibleText).scrollIntoViewIfNeeded();
  await picture(page, `maintenance/${name}`);
}

async function openPlannedWorkshop() {
  const workshop = await openWorkshop();
  const { admin, agent, modelId, machineId } = workshop;
  await addSampleMaintenance(admin, agent, modelId, machineId);
  return workshop;
}

test('empty states and forms', async ({ page }) => {
  const { admin, operator, machineId } = await openWorkshop();
  await signIn(page, admin, '/planner');
  await takePicture(page, t('maintenance:planner.emptyHint'), 'planner-empty');
  await button(page, t('maintenance:plans.short')).click();
  await takePicture(page, t('maintenance:plans.empty'), 'plans-empty');
  await button(page, t('maintenance:plan.add')).first().click();
  await takePicture(page, t('maintenance:form.appliesTo'), 'plan-form');
  await field(page, t('maintenance:form.intervalHours')).fill('-5');
  await button(page, t('maintenance:form.save.machine')).click();
  await takePicture(
    page,
    t('maintenance:validation.intervalNotPositive'),
    'plan-form-errors',
  );

  await page.goto(`/tickets/${await raise(operator, machineId)}`);
  await startAction(page, t('thread:actions.workOrder'));
  await field(page, t('workOrders:form.title')).fill('Replace the ram seal');
  await takePicture(page, t('workOrders:assignee'), 'work-order-form');
  await button(page, t('workOrders:form.create')).click();
  await expect(button(page, t('workOrders:link.ticket'))).toBeVisible();
  await goBack(page);
  await takePicture(page, 'WO-1', 'ticket');
});

test('planner and plans', async ({ page }) => {
  const { admin, machineId } = await openPlannedWorkshop();
  await signIn(page, admin);
  await takePicture(page, 'Change the return filter', 'home');
  await button(page, t('maintenance:title')).click();
  await expect(shown(page, 'Replace the ram wiper')).toBeVisible();
  await picture(page, 'maintenance/planner');
  await page.getByRole('checkbox').nth(13).click();
  await picture(page, 'maintenance/planner-day');
  await selectTab(page, t('maintenance:planner.view.overdue'));
  await takePicture(page, 'Replace the ram wiper', 'planner-overdue');
  await button(page, t('maintenance:plans.short')).click();
  await takePicture(page, t('maintenance:plans.forMachines'), 'plans');
  await getVisible(page, 'model-plan').click();
  await takePicture(page, t('maintenance:form.modelHint'), 'model-plan-form');
  await goBack(page);
  await shown(page, 'Change the return filter').click();
  await takePicture(page, t('maintenance:due.first'), 'plan');

  await page.goto(`/machines/${machineId}?tab=maintenance`);
  await takePicture(page, 'Change the return filter', 'machine-tab');
  await button(page, t('maintenance:hours.enter')).click();
  await field(page, t('maintenance:hours.label')).fill('0');
  await page
    .getByRole('radio', { name: t('maintenance:hours.cause.replaced') })
    .click();
  await takePicture(page, t('maintenance:hours.lowerReading'), 'hours');
  await answer(page, t('save'));
  await shown(page, 'Change the return filter').click();
  await takePicture(
    page,
    t('maintenance:due.atReading', { hours: 60 }),
    'plan-replaced-meter',
  );
});

test('field work and the report', async ({ page }) => {
  const workshop = await openPlannedWorkshop();
  await addStockedPart(workshop);
  await signIn(page, workshop.agent);
  await shown(page, 'Change the return filter').click();
  await takePicture(page, t('workOrders:type.preventive'), 'work-order');
  await takePicture(page, t('maintenance:due.first'), 'work-order-schedule');
  await openTile(page, t('workOrders:checklist'));
  await tick(page, 'Release the pressure');
  await takePicture(
    page,
    t('workOrders:items.progress', { checked: 1, total: 3 }),
    'checklist',
  );
  await goBack(page);
  await openTile(page, t('workOrders:parts.tile'));
  await addPartUsage(page, 'Oil filter', '2');
  await takePicture(page, '2 × Oil filter', 'parts');
  await goBack(page);
  await openTile(page, t('workOrders:photos.title'));
  await attach(page, 'library', [
    await createPhoto(page),
    await createPhoto(page, 'housing.jpg'),
  ]);
  await expect(
    button(page, t('media:open', { name: 'housing.jpg' })),
  ).toBeVisible();
  await picture(page, 'maintenance/photos');
  await goBack(page);
  await button(page, t('workOrders:transition.signOff')).click();
  await field(page, t('workOrders:signOff.uncheckedReason')).fill(
    'The line could not be stopped.',
  );
  await takePicture(page, t('workOrders:signOff.message'), 'sign-off');
  await answer(page, t('workOrders:transition.signOff'));
  await expect(page.getByRole('status')).toHaveCount(0);
  await takePicture(page, t('workOrders:signedBy'), 'work-order-done');

  const download = page.waitForEvent('download');
  await button(page, t('workOrders:shareReport')).click();
  await (
    await download
  ).saveAs(projectPath('screens', 'maintenance', 'report.pdf'));
});

test('work done offline on a work order that was cancelled meanwhile', async ({
  page,
  context,
}) => {
  const workshop = await openWorkshop();
  const repair = await addRepair(workshop);
  await signIn(page, workshop.agent, `/work-orders/${repair.workOrderId}`);
  await button(page, t('workOrders:transition.signOff')).click();
  await context.setOffline(true);
  await answer(page, t('workOrders:transition.signOff'));
  await takePicture(
    page,
    t('workOrders:unsent.count', { count: 1 }),
    'work-order-unsent',
  );

  await workshop.admin.run(cancelWorkOrder, {
    ...repair,
    reason: 'Duplicate',
    today: getUtcToday(),
  });
  await context.setOffline(false);
  await goBack(page);
  await button(page, t('workOrders:unsent.review')).click();
  await expect(getVisible(page, 'work-order-status')).toContainText(
    t('workOrders:status.cancelled'),
  );
  await takePicture(
    page,
    t('workOrders:refusals.workOrderCancelled'),
    'work-order-refused',
  );
  await getVisible(page, 'work-order-status').click();
  await answer(page, t('workOrders:transition.reopen'));
  await expect(getVisible(page, 'work-order-status')).toContainText(
    t('workOrders:status.planned'),
  );
  await button(page, t('tickets:outbox.sendAgain')).click();
  await expect(page.getByRole('status')).toHaveCount(0);
  await expect(getVisible(page, 'work-order-status')).toContainText(
    t('workOrders:status.done'),
  );
});

test("a customer's view", async ({ page }) => {
  const { admin, operator } = await openPlannedWorkshop();
  await signIn(page, operator);
  await takePicture(page, 'Change the return filter', 'customer-home');
  await shown(page, 'Change the return filter').click();
  await takePicture(page, t('maintenance:due.first'), 'customer-work-order');
  await button(page, t('workOrders:link.machine')).click();
  await takePicture(page, 'Replace the ram wiper', 'customer-machine-tab');
  await admin.run(setModuleFree, { module: 'maintenance', free: false });
  await takePicture(page, t('maintenance:locked'), 'customer-not-in-plan');
});
