import { raise } from '../../support/tickets';
import { openWorkshop } from '../../support/workshop';
import { everythingStored } from '../accounts/support';
import { machineCards } from '../machines/steps';
import { card, shown } from '../queues/support';
import { restartOffline } from '../support/restartOffline';
import { button, signIn } from '../support/signIn';
import { t } from '../support/strings';
import { expect, test } from '../support/test';

test.use({ serviceWorkers: 'allow' });

test('the browser app starts without a network and shows cached records', async ({
  page,
}) => {
  const { operator, machineId } = await openWorkshop();
  await raise(operator, machineId, {
    title: 'Oil leak',
    description: 'Under the pump',
  });
  await signIn(page, operator);
  await expect.poll(() => everythingStored(page)).toContain('Oil leak');
  await expect.poll(() => everythingStored(page)).toContain('machines.json');

  const offlinePage = await restartOffline(page);
  await offlinePage.goto('/');

  await expect(machineCards(offlinePage)).toHaveText([/SN-001/]);
  await expect(button(offlinePage, t('ui:reconnecting.retry'))).toBeVisible();
  await card(offlinePage, 'Oil leak').click();
  await expect(shown(offlinePage, 'Under the pump')).toBeVisible();
});
