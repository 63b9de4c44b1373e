import { firstAdmin, machineCards, shown } from '../../journeys/machines/steps';
import { picture } from '../../journeys/support/picture';
import { button, signIn } from '../../journeys/support/signIn';
import { t } from '../../journeys/support/strings';
import { expect, test } from '../../journeys/support/test';
import { installedBase } from '../machines/installedBase';

test('Home on first launch', async ({ page }) => {
  await signIn(page, await firstAdmin());
  await expect(button(page, t('machines:add'))).toBeVisible();
  await expect(button(page, `0 ${t('home:figure.open')}`)).toBeVisible();
  await expect(button(page, t('home:setup.step.machines'))).toBeVisible();
  await picture(page, 'home/empty');
});

for (const [who, open] of [
  ['admin', 2],
  ['operator', 1],
] as const) {
  test(`Home for an ${who}`, async ({ page, context }) => {
    await signIn(page, (await installedBase())[who]);
    await expect(machineCards(page).first()).toContainText('Hydraulic press');
    await expect(
      button(page, `${open} ${t('home:figure.open')}`),
    ).toBeVisible();
    await picture(page, `home/${who}`);

    await context.setOffline(true);
    await expect(shown(page, t('ui:reconnecting.title'))).toBeVisible();
    await button(page, t('home:shortcut.Articles')).scrollIntoViewIfNeeded();
    await picture(page, `home/${who}-offline-shortcuts`);
  });
}
