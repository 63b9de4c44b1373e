import { formatPhoneNumber } from '@models/common/PhoneNumber';
import { WEB_REDIRECT_PATH } from '@models/signIn/OpenId';
import { generateMobileNumber } from '../../support/onCall';
import { openWorkshop, person, type Workshop } from '../../support/workshop';
import { askToSignOut, cutBackend } from '../accounts/support';
import { button, codeSentBy, field, signIn } from '../support/signIn';
import { t } from '../support/strings';
import { expect, test } from '../support/test';
import {
  addVirtualAuthenticator,
  backdateSession,
  getCodeField,
  getMethodCards,
  logInAtProvider,
  METHODS_PATH,
  PROVIDER,
  requestSmsCode,
} from './support';

let workshop: Workshop;

test.beforeAll(async () => {
  workshop = await openWorkshop();
});

const openProvider = page =>
  button(page, t('signIn:use.provider', PROVIDER)).click();

const expectAlert = (page, key) =>
  expect(page.getByRole('alert')).toContainText(t(key));

async function signOut(page) {
  await page.goto('/settings');
  await (await askToSignOut(page)).confirm();
  await field(page, t('accounts:email')).waitFor();
}

test('the provider opens an existing account after one mailed code, and keeps the opening link', async ({
  page,
  openPhone,
}) => {
  const { agent, machineId } = workshop;
  await page.goto(METHODS_PATH);
  await openProvider(page);
  await logInAtProvider(page, agent.email);
  await expect(field(page, t('accounts:email'))).toHaveValue(agent.email);
  const sendButton = button(page, t('accounts:signIn.sendCode'));
  await getCodeField(page).fill(await codeSentBy(sendButton, agent.email));
  await expect(getMethodCards(page)).toContainText([
    agent.email,
    PROVIDER.provider,
  ]);

  const phone = await openPhone();
  await phone.goto(`/machines/${machineId}`);
  await openProvider(phone);
  await logInAtProvider(phone, agent.email);

  await expect(
    phone.getByText('SN-001').filter({ visible: true }).first(),
  ).toBeVisible();
  await expect(phone).toHaveURL(`/machines/${machineId}`);
});

test('a refusal by the provider shows the error, and the retry signs up', async ({
  page,
}) => {
  await page.goto('/');
  await openProvider(page);
  await button(page, 'Deny access').click();
  await expectAlert(page, 'signIn:refusals.providerRefused');

  await button(page, t('retry')).click();
  await logInAtProvider(page, person('Field Technician').email);
  await button(page, t('signIn:signUp.skip')).click();

  await expect(field(page, t('accounts:yourName'))).toBeVisible();
});

test('a redirect that this tab did not start is refused', async ({ page }) => {
  await page.goto(`${WEB_REDIRECT_PATH}?code=guessed&state=guessed`);

  await expectAlert(page, 'signIn:refusals.signInFlowExpired');
});

test('a redirect with another state is refused', async ({ page }) => {
  await page.goto('/');
  await openProvider(page);
  await page.getByLabel('Company account').waitFor();
  await page.goto(`${WEB_REDIRECT_PATH}?code=guessed&state=guessed`);

  await expectAlert(page, 'signIn:refusals.signInFlowExpired');
});

test('a first start without the server shows the error and a retry', async ({
  page,
}) => {
  await cutBackend(page);
  await page.goto('/');
  await expectAlert(page, 'refusals.unreachable');

  await page.unrouteAll();
  await button(page, t('retry')).click();

  await expect(field(page, t('accounts:email'))).toBeVisible();
});

test('a user with only a phone number signs up by SMS code', async ({
  page,
}) => {
  const phone = generateMobileNumber();
  await page.goto('/settings');
  await button(page, t('signIn:use.phone')).click();
  const code = await requestSmsCode(page, phone);
  await getCodeField(page).fill(code === '000000' ? '000001' : '000000');
  await expectAlert(page, 'accounts:refusals.wrongSignInCode');
  await getCodeField(page).fill(code);

  await field(page, t('accounts:yourName')).fill('Service Lead');
  await page
    .getByRole('radio', { name: t('accounts:welcome.create.label') })
    .click();
  await field(page, t('accounts:welcome.organizationName')).fill(
    'Example Presses',
  );
  await button(page, t('accounts:welcome.create.action')).click();

  await expect(page.getByText(formatPhoneNumber(phone))).toBeVisible();
  await page.getByRole('button', { name: t('notifications:title') }).click();
  await expect(
    page.getByText(t('notifications:introWithoutEmail')),
  ).toBeVisible();
});

test('a passkey signs in until it is removed', async ({ page }) => {
  await addVirtualAuthenticator(page);
  await signIn(page, workshop.operator, METHODS_PATH);
  await button(page, t('signIn:add.passkey')).click();
  await expect(getMethodCards(page)).toHaveCount(2);
  await signOut(page);

  await page.goto(METHODS_PATH);
  await button(page, t('signIn:use.passkey')).click();
  await expect(getMethodCards(page).first()).toContainText(
    workshop.operator.email,
  );

  const method = t('signIn:kind.passkey');
  await button(page, t('signIn:remove.label', { method })).click();
  await button(page, t('signIn:remove.action')).click();
  await expect(getMethodCards(page)).toHaveCount(1);
  await signOut(page);
  await button(page, t('signIn:use.passkey')).click();
  await expectAlert(page, 'signIn:refusals.passkeyRejected');
});

test('an old session adds a number only after reauthentication', async ({
  page,
}) => {
  const { admin } = workshop;
  const phone = generateMobileNumber();
  await signIn(page, admin, METHODS_PATH);
  await backdateSession(page);
  await button(page, t('signIn:reauthentication.title')).click();
  await expect(page.getByText(t('signIn:add.phone'))).toHaveCount(0);

  const sendButton = page.getByRole('button', { name: t('signIn:use.email') });
  await getCodeField(page).fill(await codeSentBy(sendButton, admin.email));
  await button(page, t('signIn:add.phone')).click();
  await getCodeField(page).fill(await requestSmsCode(page, phone));

  await expect(getMethodCards(page)).toContainText([
    admin.email,
    formatPhoneNumber(phone),
  ]);
});

test('a member connects the provider and reauthenticates with it', async ({
  page,
}) => {
  const { email } = person('South Operator');
  await signIn(page, workshop.other.operator, METHODS_PATH);
  await button(page, t('signIn:add.provider', PROVIDER)).click();
  await logInAtProvider(page, email);
  await expect(getMethodCards(page).last()).toContainText(email);

  await backdateSession(page);
  await button(page, t('signIn:reauthentication.title')).click();
  await page
    .getByRole('button', { name: t('signIn:use.provider', PROVIDER) })
    .click();
  await logInAtProvider(page, email);

  await expect(button(page, t('signIn:add.phone'))).toBeVisible();
});
