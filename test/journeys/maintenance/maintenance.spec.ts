import { readFile } from 'node:fs/promises';
import { DateTime } from 'luxon';
import { parts } from '@models/parts/Part';
import { addStockedPart } from '../../support/maintenance';
import { extractPdfText } from '../../support/pdfText';
import { openWorkshop, stored } from '../../support/workshop';
import { pick } from '../machines/steps';
import { answer, shown, tick } from '../plans/support';
import { attach } from '../queues/support';
import { button, field, signIn } from '../support/signIn';
import { t } from '../support/strings';
import { expect, test } from '../support/test';
import {
  addPartUsage,
  createPhoto,
  getVisible,
  goBack,
  openTile,
  selectTab,
} from './support';

test("from the admin's first plan, through work done offline, to the History entry", async ({
  page,
  openPhone,
}) => {
  const workshop = await openWorkshop();
  const { partId } = await addStockedPart(workshop, 10);
  const phone = await openPhone();

  await test.step('the admin applies a plan to a model', async () => {
    await signIn(page, workshop.admin);
    await button(page, t('maintenance:title')).click();
    await button(page, t('maintenance:plan.add')).click();
    await page
      .getByRole('radio', { name: t('maintenance:form.target.model') })
      .click();
    await pick(page, 'model', 'Press P200');
    await field(page, t('workOrders:form.title')).fill('Oil change');
    await field(page, t('workOrders:checklist')).fill(
      'Drain the oil\nTest run',
    );
    await field(page, t('maintenance:form.intervalDays')).fill('0');
    await button(page, t('maintenance:form.save.model')).click();
    await expect(
      shown(page, t('maintenance:validation.intervalNotPositive')),
    ).toBeVisible();
    await field(page, t('maintenance:form.intervalDays')).fill('7');
    await button(page, t('maintenance:form.save.model')).click();
    await expect(shown(page, 'Applied to 2 machines')).toBeVisible();
  });

  await test.step('the admin assigns its work order', async () => {
    await getVisible(page, 'maintenance-plan').getByText('SN-001').click();
    await getVisible(page, 'work-order').click();
    await button(page, t('workOrders:assign')).click();
    await page.getByRole('radio', { name: 'Field Technician' }).click();
  });

  await test.step('the technician does the work with no signal', async () => {
    await signIn(phone, workshop.agent, '/planner?view=mine');
    await getVisible(phone, 'work-order').click();
    await openTile(phone, t('workOrders:parts.tile'));
    await button(phone, t('workOrders:parts.add')).click();
    await expect(shown(phone, 'Oil filter')).toBeVisible();
    await answer(phone, t('close'));

    await phone.context().setOffline(true);
    await addPartUsage(phone, 'Oil filter', '2');
    await goBack(phone);
    await openTile(phone, t('workOrders:checklist'));
    await tick(phone, 'Drain the oil');
    await goBack(phone);
    await openTile(phone, t('workOrders:photos.title'));
    await attach(phone, 'library', [await createPhoto(phone)]);
    await expect(
      button(phone, t('media:open', { name: 'filter.jpg' })),
    ).toBeVisible();
    await goBack(phone);
    await openTile(phone, t('workOrders:time.tile'));
    await field(phone, t('workOrders:time.minutes')).fill('45');
    await answer(phone, t('save'));

    await button(phone, t('workOrders:transition.signOff')).click();
    await answer(phone, t('workOrders:transition.signOff'));
    await expect(shown(phone, t('validation.required'))).toBeVisible();
    await field(phone, t('workOrders:signOff.uncheckedReason')).fill(
      'No power',
    );
    await field(phone, t('maintenance:hours.label')).fill('1200');
    await answer(phone, t('workOrders:transition.signOff'));
    await expect(getVisible(phone, 'work-order-status')).toContainText(
      t('workOrders:status.done'),
    );
    await expect(
      shown(phone, t('workOrders:unsent.count', { count: 6 })),
    ).toBeVisible();
  });

  await test.step('reconnecting reduces stock and gives the report', async () => {
    await phone.context().setOffline(false);
    await expect
      .poll(async () => (await stored(parts, partId)).stock, {
        timeout: 60_000,
      })
      .toBe(8);
    const download = phone.waitForEvent('download');
    await button(phone, t('workOrders:shareReport')).click();
    const report = await readFile(await (await download).path());
    expect(await extractPdfText(report)).toMatch(
      /Oil change.*0:45 h.*2 × F-100 Oil filter/,
    );
    expect(report.includes('DCTDecode')).toBe(true);
  });

  await test.step('the machine has the next work order and the History entry', async () => {
    await button(page, t('workOrders:link.machine')).click();
    await expect(getVisible(page, 'work-order')).toHaveText([
      /WO-3.*Planned/,
      /Done/,
    ]);
    await selectTab(page, t('machines:detail.tab.history'));
    await expect(shown(page, 'Work signed off')).toBeVisible();
    await expect(shown(page, '2 × F-100 Oil filter')).toBeVisible();
  });
});

// Berlin and Los Angeles change to daylight-saving time in March. Kiritimati is at UTC+14.
for (const timezoneId of [
  'Europe/Berlin',
  'America/Los_Angeles',
  'Pacific/Kiritimati',
]) {
  test(`acceptance 9: 30 days after 1 March is 31 March, in ${timezoneId}`, async ({
    openPhone,
  }) => {
    const { admin, machineId } = await openWorkshop();
    const year = DateTime.utc().year - 1;
    const page = await openPhone({ timezoneId });
    await signIn(page, admin, `/maintenance-plans/form?machineId=${machineId}`);
    await field(page, t('workOrders:form.title')).fill('Oil change');
    await field(page, t('maintenance:form.intervalDays')).fill('30');
    await field(page, t('maintenance:plan.lastDone')).fill(`${year}-03-01`);
    await button(page, t('maintenance:form.save.machine')).click();

    await expect(getVisible(page, 'work-order')).toContainText(
      `Mar 31, ${year}`,
    );
    await expect(getVisible(page, 'limit-days')).toContainText(
      `last service on Mar 1, ${year}`,
    );
  });
}
