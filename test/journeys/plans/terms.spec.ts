import { MINUTE } from '@models/common/Time';
import { slaPolicies } from '@models/plans/Subscription';
import { respondingIn, setPolicy } from '../../server/plans/support';
import { raise, ticketOf } from '../../support/tickets';
import { openWorkshop, stored } from '../../support/workshop';
import { button, field, signIn } from '../support/signIn';
import { expect, test } from '../support/test';
import {
  answer,
  pick,
  row,
  shown,
  tick,
  typeSpan,
  typeTarget,
} from './support';

test("a plan's own terms set the deadline of its machine's next ticket", async ({
  page,
}) => {
  const { admin, operator, machineId } = await openWorkshop();
  await raise(operator, machineId, { title: 'Before the plan' });
  await signIn(page, admin, '/plans');

  await button(page, 'New plan').first().click();
  await field(page, 'Name').fill('Premium');
  await field(page, 'Monthly fee').fill('249,5');
  await tick(page, 'Manuals and manual chat');
  await tick(page, 'Stop offering it for free');
  await page.getByRole('switch', { name: 'Own terms' }).click();
  await button(page, 'Save plan').click();

  await row(page, 'Normal').click();
  await typeTarget(page, 'response', '1', '30');
  await answer(page);
  await button(page, 'Save terms').click();
  await answer(page);

  await expect(shown(page, '€249.50 a month')).toBeVisible();
  await pick(page, 'Add a machine', 'SN-001');
  await answer(page, 'Assign');
  await expect(page.getByRole('dialog')).toBeHidden();
  await button(page, 'Delete plan').click();
  await answer(page, 'Delete');
  await expect(
    shown(page, 'still in use, for example by SN-001'),
  ).toBeVisible();
  await answer(page, 'Cancel');

  await button(page, 'Back').click();
  await expect(shown(page, 'Only with a plan that covers it')).toBeVisible();
  await page.getByRole('button', { name: 'Premium' }).click();

  const ticket = await ticketOf(
    await raise(operator, machineId, { title: 'On the plan' }),
  );
  expect(ticket.responseDueAt - ticket.createdAt).toBe(90 * MINUTE);
  await page.getByRole('button', { name: /^SN-001/ }).click();
  const clockOf = (name: string) =>
    page.getByRole('button', { name }).getByRole('timer');
  await expect(clockOf('Before the plan')).toHaveAccessibleName(
    /^First response: on track, 3 h 5\d min left$/,
  );
  await expect(clockOf('On the plan')).toHaveAccessibleName(
    /^First response: on track, 1 h (2\d|30) min left$/,
  );
});

test("an admin sets a calendar, and saves over a colleague's edit only knowingly", async ({
  page,
}) => {
  const { admin, orgId } = await openWorkshop();
  await signIn(page, admin, '/terms');
  await expect(row(page, 'Normal')).toContainText('4 h');
  await setPolicy(admin, respondingIn(50));
  await expect(row(page, 'Normal')).toContainText('50 min');
  await page.getByRole('radio', { name: 'At set hours' }).click();

  await row(page, 'Monday').click();
  await button(page, 'Remove period 1').click();
  await tick(page, 'Use for Monday to Friday');
  await answer(page);
  await button(page, 'Save terms').click();
  await expect(
    shown(page, 'Nothing was saved. Give at least one day'),
  ).toBeVisible();

  await row(page, 'Monday').click();
  await button(page, 'Add a period').click();
  await button(page, 'Add a period').click();
  await typeSpan(page, 2, '22:00', '06:00');
  await tick(page, 'Use for Monday to Friday');
  await answer(page);
  await row(page, 'Saturday').click();
  await button(page, 'Add a period').click();
  await typeSpan(page, 1, '00:00', '00:00');
  await answer(page);
  await pick(page, 'Time zone', 'Europe/Vienna');
  await pick(page, 'Public holidays of', 'Germany');
  await page.getByText(/\d+ public holidays/).waitFor();
  await pick(page, 'Region', 'Bayern');
  await row(page, 'Closed on').click();
  await tick(page, 'Epiphany');
  await answer(page);

  await setPolicy(admin, respondingIn(45));
  await button(page, 'Save terms').click();
  await expect(shown(page, 'A colleague changed this first')).toBeVisible();
  await button(page, 'Keep mine').click();
  await button(page, 'Save terms').click();
  await expect(shown(page, 'Terms saved')).toBeVisible();

  const { calendar } = (await stored(slaPolicies, orgId))!.rules;
  expect(calendar).toMatchObject({
    timeZone: 'Europe/Vienna',
    week: {
      fri: [
        { from: '08:00', to: '17:00' },
        { from: '22:00', to: '06:00' },
      ],
      sat: [{ from: '00:00', to: '24:00' }],
      sun: [],
    },
  });
  const names = calendar?.holidays.map(({ name }) => name);
  expect(names).toContain('Corpus Christi');
  expect(names).not.toContain('Epiphany');
});
