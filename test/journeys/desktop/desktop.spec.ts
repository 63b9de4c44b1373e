import { raise } from '../../support/tickets';
import { openWorkshop } from '../../support/workshop';
import { cards } from '../queues/support';
import { button, field, signIn } from '../support/signIn';
import { t } from '../support/strings';
import { expect, test } from '../support/test';

test.use({ viewport: { width: 1280, height: 800 }, isMobile: false });

test('an admin works at a desk', async ({ page }) => {
  const { admin, operator, machineId } = await openWorkshop();
  await raise(operator, machineId, { title: 'Slow panel', priority: 'low' });
  await signIn(page, admin, `/new-ticket?machineId=${machineId}`);
  const getLink = (name: string) =>
    page.getByRole('navigation').getByRole('link', { name, exact: true });
  const ticketsLink = getLink(t('home:shortcut.Tickets'));

  await test.step('a sidebar link opens with the Enter key', async () => {
    await ticketsLink.press('Enter');
    await expect(ticketsLink).toHaveAttribute('aria-current', 'true');
    await expect(cards(page)).toContainText(['Slow panel']);
  });

  await test.step('a row that sorts first is first in the DOM, and focus stays', async () => {
    await cards(page).focus();
    await raise(operator, machineId, {
      title: 'Line down',
      priority: 'critical',
    });
    await expect(cards(page)).toContainText(['Line down', 'Slow panel']);
    await expect(cards(page).last()).toBeFocused();
  });

  await test.step('a sidebar link asks before it discards typed text', async () => {
    await page.goto('/machine-form');
    await field(page, t('machines:field.serial')).fill('SN-900');
    await getLink(t('home:shortcut.Machines')).click();
    await button(page, t('discard')).click();
    await expect(page).toHaveURL(/\/machines$/);
  });

  await test.step('Back leads from a sidebar destination to Home', async () => {
    await button(page, t('ui:back')).click();
    await expect(getLink(t('home:title'))).toHaveAttribute(
      'aria-current',
      'true',
    );
  });
});

test('the sidebar scrolls to its current link', async ({ page }) => {
  const { admin } = await openWorkshop();

  await signIn(page, admin, '/academy');

  await expect(
    page.getByRole('link', { name: t('academy:title'), exact: true }),
  ).toBeInViewport();
});
