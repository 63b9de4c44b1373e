import type { Page } from '@playwright/test';
import { requestSignInCode } from '@models/signIn/SignInOperations';
import { perform } from '@server/pipeline/perform';
import { CODE_LIMITS } from '@server/signIn/codeChannels';
import { handlerFor } from '@server/subjects';
import {
  cutBackend,
  everythingStored,
  reloadWithoutBackend,
} from '../../journeys/accounts/support';
import {
  addVirtualAuthenticator,
  backdateSession,
  getCodeField,
  getMethodCards,
  logInAtProvider,
  METHODS_PATH,
  PROVIDER,
  requestSmsCode,
} from '../../journeys/signIn/support';
import { picture } from '../../journeys/support/picture';
import { button, signIn } from '../../journeys/support/signIn';
import { t } from '../../journeys/support/strings';
import { expect, test } from '../../journeys/support/test';
import { generateMobileNumber } from '../../support/onCall';
import { openWorkshop, person, type Workshop } from '../../support/workshop';

let workshop: Workshop;

test.beforeAll(async () => {
  workshop = await openWorkshop();
});

async function captureOnText(page: Page, text: string, name: string) {
  await expect(
    page.getByText(text).filter({ visible: true }).last(),
  ).toBeVisible();
  await picture(page, `signIn/${name}`);
}

test('provider sign-up', async ({ page }) => {
  await cutBackend(page);
  await page.goto('/');
  await captureOnText(page, t('refusals.unreachable'), 'first-start-offline');
  await page.unrouteAll();
  await button(page, t('retry')).click();
  await captureOnText(page, t('signIn:use.passkey'), 'choices');
  await button(page, t('signIn:use.provider', PROVIDER)).click();
  await button(page, 'Deny access').click();
  await button(page, t('retry')).scrollIntoViewIfNeeded();
  await picture(page, 'signIn/provider-refused');
  await button(page, t('retry')).click();
  await logInAtProvider(page, person('Field Technician').email);
  await captureOnText(page, t('signIn:signUp.skip'), 'provider-sign-up');
});

test('SMS codes', async ({ page }) => {
  const phone = generateMobileNumber();
  await page.goto('/');
  await button(page, t('signIn:use.phone')).click();
  await captureOnText(page, t('signIn:kind.phone'), 'sms');
  await requestSmsCode(page, phone);
  await picture(page, 'signIn/sms-code');
  for (let count = 1; count < CODE_LIMITS.phone.addressPerHour; count++) {
    await perform(
      workshop.server,
      handlerFor(requestSignInCode.type),
      { type: 'visitor', id: phone },
      { id: null, payload: { phone, language: 'en' } },
    );
  }
  await button(page, t('accounts:code.sendAgain')).click();
  await page.getByText(t('signIn:code.long', { digits: 16 })).waitFor();
  await getCodeField(page).fill('4815162342481516');
  await captureOnText(
    page,
    t('accounts:refusals.wrongSignInCode'),
    'long-code',
  );
});

test('sign-in methods', async ({ page }) => {
  const { agent } = workshop;
  await addVirtualAuthenticator(page);
  await signIn(page, agent, METHODS_PATH);
  await captureOnText(page, t('signIn:add.hint'), 'methods-one');
  await button(page, t('signIn:add.phone')).click();
  await picture(page, 'signIn/add-number');
  const code = await requestSmsCode(page, generateMobileNumber());
  await picture(page, 'signIn/add-number-code');
  await getCodeField(page).fill(code);
  await expect(getMethodCards(page)).toHaveCount(2);
  await button(page, t('signIn:add.provider', PROVIDER)).click();
  await logInAtProvider(page, agent.email);
  await button(page, t('signIn:add.passkey')).click();
  await expect(getMethodCards(page)).toHaveCount(4);
  await button(page, t('signIn:add.passkey')).click();
  await captureOnText(page, t('signIn:refusals.passkeyExists'), 'methods-all');
  const method = t('signIn:kind.email');
  await button(page, t('signIn:remove.label', { method })).click();
  await picture(page, 'signIn/remove');

  await backdateSession(page);
  await captureOnText(
    page,
    t('signIn:reauthentication.reason'),
    'methods-locked',
  );
  await button(page, t('signIn:reauthentication.title')).click();
  await picture(page, 'signIn/reauthenticate');
  await expect.poll(() => everythingStored(page)).toContain('Example Machines');
  await reloadWithoutBackend(page);
  await captureOnText(page, t('ui:offline.title'), 'methods-offline');
});
