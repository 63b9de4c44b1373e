import { DateTime } from 'luxon';
import { DAY, MINUTE } from '@models/common/Time';
import { assignPlan } from '@models/plans/PlanOperations';
import { officeCalendar } from '@models/plans/PolicyDraft';
import { PHONE_ONLY } from '../../journeys/support/picture';
import { signIn } from '../../journeys/support/signIn';
import { t } from '../../journeys/support/strings';
import { expect, test } from '../../journeys/support/test';
import { addPlan, setPolicy } from '../../server/plans/support';
import { raise, reply } from '../../support/tickets';
import { openWorkshop } from '../../support/workshop';
import { pictureAt } from './support';

test('why this deadline', async ({ page }) => {
  const { admin, agent, operator, machineId } = await openWorkshop();
  const backdateBy = (ms: number) => ({ at: Date.now() - ms });
  const atRiskTicketId = await raise(operator, machineId, {
    priority: 'high',
    ...backdateBy(49 * MINUTE),
  });
  const planId = await addPlan(admin, { name: 'Uptime Plus', ownPolicy: true });
  const holidays = [
    {
      date: DateTime.now().minus({ days: 1 }).toISODate(),
      name: 'Stocktaking',
      fromCountry: false,
    },
  ];
  await setPolicy(
    admin,
    { calendar: { ...officeCalendar('Europe/Rome'), holidays } },
    { planId },
  );
  await admin.run(assignPlan, { machineId, planId });
  const resumedTicketId = await raise(operator, machineId, backdateBy(5 * DAY));
  await reply(agent, resumedTicketId, 'Please send a photo.', {
    status: 'waiting_customer',
    ...backdateBy(3 * DAY),
  });
  await reply(operator, resumedTicketId, 'Here it is.', backdateBy(2 * DAY));

  await signIn(page, operator, `/tickets/${resumedTicketId}`);
  await pictureAt(page, t('sla:why.short'), 'clocks');
  await page.getByTestId('clock-resolve').click();
  await expect(page.getByTestId('stretch-counted')).toContainText(
    t('duration.hours', { count: 48 }),
  );
  await pictureAt(page, t('sla:why.title'), 'why', PHONE_ONLY);
  await pictureAt(page, t('sla:timeZone'), 'why-terms', PHONE_ONLY);

  await page.goto(`/tickets/${atRiskTicketId}`);
  await pictureAt(page, t('sla:why.short'), 'clocks-at-risk');
  await page.getByTestId('clock-response').click();
  await pictureAt(page, t('sla:why.title'), 'why-around-the-clock', PHONE_ONLY);
});
