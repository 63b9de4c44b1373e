import { picture } from '../../journeys/support/picture';
import { button, signIn } from '../../journeys/support/signIn';
import { t } from '../../journeys/support/strings';
import { expect, test } from '../../journeys/support/test';
import { addRecentTickets } from '../../support/reports';
import { openWorkshop } from '../../support/workshop';

test('reports', async ({ page, context }) => {
  const selectPeriod = (days: number) =>
    page.getByRole('tab', { name: t('reports:period.days', { days }) }).click();
  async function captureState(expectedText: string, name: string) {
    const text = page.getByText(expectedText).filter({ visible: true }).first();
    await expect(text).toBeVisible();
    await text.scrollIntoViewIfNeeded();
    await picture(page, `reports/${name}`);
  }
  const workshop = await openWorkshop();
  await signIn(page, workshop.admin, '/reports');
  await captureState(t('reports:empty.title'), 'empty');

  await addRecentTickets(workshop);
  await selectPeriod(90);
  await captureState(t('reports:chart.week'), 'charts');
  await captureState(t('reports:section.times'), 'metrics');
  await captureState('South Plant', 'breakdown');

  await page.route('**/request', () => undefined);
  await page.getByTestId('report-group').first().click();
  await captureState(t('ui:loading'), 'loading');

  await page.route('**/request', route =>
    route.fulfill({
      status: 500,
      headers: { 'access-control-allow-origin': '*' },
      json: {},
    }),
  );
  await selectPeriod(7);
  await expect(button(page, t('retry'))).toBeVisible();
  await picture(page, 'reports/error');

  await context.setOffline(true);
  await captureState(t('ui:offline.message'), 'offline');
});
