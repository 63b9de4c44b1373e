import { profiles, users } from '@models/accounts/User';
import {
  openWorkshop,
  overwrite,
  person,
  stored,
} from '../../support/workshop';
import { button, codeSentBy, field, signIn } from '../support/signIn';
import { t } from '../support/strings';
import { expect, test } from '../support/test';

test('a new user signs in by mailed code and creates an organisation', async ({
  page,
}) => {
  const { email, displayName } = person('Service Lead');
  const code = field(page, t('accounts:code.label'));
  await page.goto('/');
  await field(page, t('accounts:email')).fill(email.toUpperCase());
  const first = await codeSentBy(
    button(page, t('accounts:signIn.sendCode')),
    email,
  );
  await code.fill(first === '000000' ? '000001' : '000000');
  await expect(page.getByRole('alert')).toContainText(
    t('accounts:refusals.wrongSignInCode'),
  );
  await code.press('7');
  await expect(code).toHaveValue('7');

  const second = await codeSentBy(
    button(page, t('accounts:code.sendAgain')),
    email,
  );
  await expect(code).toBeEmpty();
  await page.route(/signInWithCustomToken/, route => route.abort(), {
    times: 1,
  });
  await code.fill(second);
  await expect(page.getByRole('alert')).toContainText(
    t('refusals.unreachable'),
  );
  await button(page, t('accounts:signIn.title')).click();

  await field(page, t('accounts:yourName')).fill(displayName);
  await page
    .getByRole('radio', { name: t('accounts:welcome.create.label') })
    .click();
  await field(page, t('accounts:welcome.organizationName')).fill(
    'Example Presses',
  );
  await button(page, t('accounts:welcome.create.action')).click();
  await expect(page.getByText('Example Presses')).toBeVisible();

  await page.goto('/settings');
  await expect(page.getByText(t('role.admin'), { exact: true })).toBeVisible();
  await expect(page.getByText(email)).toBeVisible();
});

test('an admin invites an operator, who joins with the code', async ({
  page,
  openPhone,
}) => {
  const { admin, customerId } = await openWorkshop();
  const createCode = async () => {
    await button(page, t('accounts:invites.create')).click();
    const shown = await page.getByTestId('invite-code').innerText();
    await button(page, t('accounts:invites.copy')).click();
    await expect(page.getByText(t('accounts:invites.copied'))).toBeVisible();
    await button(page, t('ui:done')).click();
    return shown;
  };
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await signIn(page, admin, `/invites?customerId=${customerId}`);
  const [revoked, code] = [await createCode(), await createCode()];
  expect(await page.evaluate('navigator.clipboard.readText()')).toContain(code);
  await button(
    page,
    t('accounts:invites.revokeCode', { code: revoked }),
  ).click();
  await button(page, t('accounts:invites.revoke')).click();
  await expect(page.getByText(revoked)).toHaveCount(0);

  const phone = await openPhone();
  const joinWith = async (typed: string) => {
    await field(phone, t('accounts:inviteCode')).fill(typed);
    await button(phone, t('accounts:welcome.join.action')).click();
  };
  await signIn(phone, person('Night Operator'), '/settings');
  await field(phone, t('accounts:yourName')).fill('Night Operator');
  await joinWith(revoked);
  await expect(phone.getByRole('alert')).toContainText(
    t('accounts:refusals.wrongInviteCode'),
  );
  await joinWith(code.toLowerCase());

  await expect(
    phone.getByText('North Plant').filter({ visible: true }),
  ).toBeVisible();
  await expect(page.getByText(t('accounts:invites.none'))).toBeVisible();
});

test('a member changes name and language, and is shut out on deactivation', async ({
  page,
}) => {
  const { agent } = await openWorkshop();
  await signIn(page, agent, '/settings');
  await button(page, t('settings:changeName')).click();
  await field(page, t('accounts:yourName')).fill('  Senior Technician ');
  await button(page, t('save')).click();
  await button(page, t('settings:language')).click();
  await page.getByRole('radio', { name: 'Deutsch' }).click();

  await expect(
    page.getByRole('heading', { name: 'Einstellungen' }),
  ).toBeVisible();
  const displayName = 'Senior Technician';
  await expect
    .poll(() => stored(users, agent.id))
    .toMatchObject({ displayName, language: 'de' });
  expect(await stored(profiles, agent.id)).toMatchObject({ displayName });

  await overwrite(users, agent.id, { active: false });
  await expect(
    page.getByRole('heading', { name: 'Konto deaktiviert' }),
  ).toBeVisible();
});
