import type { Page } from '@playwright/test';
import { createInvite } from '@models/accounts/AccountOperations';
import { users } from '@models/accounts/User';
import { signUp } from '../../../dev/sample/actors';
import {
  askToSignOut,
  cutBackend,
  everythingStored,
  leaveUnsentTicket,
  reloadWithoutBackend,
} from '../../journeys/accounts/support';
import { picture } from '../../journeys/support/picture';
import {
  button,
  codeSentBy,
  field,
  signIn,
} from '../../journeys/support/signIn';
import { t } from '../../journeys/support/strings';
import { expect, test } from '../../journeys/support/test';
import {
  openWorkshop,
  overwrite,
  person,
  type Workshop,
} from '../../support/workshop';

const FIRESTORE = /google\.firestore/;
let workshop: Workshop;

test.beforeAll(async () => {
  workshop = await openWorkshop();
});

async function pictureWith(page: Page, text: string, name: string) {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
  await picture(page, `accounts/${name}`);
}

test('sign-in', async ({ page }) => {
  const { email } = person('Visitor');
  const send = button(page, t('accounts:signIn.sendCode'));
  await page.goto('/');
  await pictureWith(page, t('accounts:email'), 'sign-in');
  await field(page, t('accounts:email')).fill('operator@');
  await send.click();
  await pictureWith(page, t('validation.email'), 'sign-in-invalid');
  await field(page, t('accounts:email')).fill(email);
  await cutBackend(page);
  await send.click();
  await pictureWith(page, t('refusals.unreachable'), 'sign-in-offline');
  await page.unrouteAll();
  await button(page, t('retry')).click();
  await pictureWith(page, t('signIn:code.title.email'), 'code');
  const code = await codeSentBy(
    button(page, t('accounts:code.sendAgain')),
    email,
  );
  await page.getByText(t('signIn:code.sentAgain')).waitFor();
  await field(page, t('accounts:code.label')).fill(
    code === '481516' ? '234200' : '481516',
  );
  await pictureWith(page, t('accounts:refusals.wrongSignInCode'), 'code-wrong');
  await button(page, t('signIn:code.change.email')).click();
  await expect(field(page, t('accounts:email'))).toHaveValue(email);
});

test('before joining', async ({ page }) => {
  const { server } = workshop;
  const newcomer = await signUp(server, person('Night Operator'));
  await page.route(FIRESTORE, route => route.abort());
  await signIn(page, newcomer);
  await pictureWith(
    page,
    t('accounts:awaiting.offline.title'),
    'awaiting-offline',
  );
  await page.unrouteAll();
  await page.reload();
  await pictureWith(page, t('accounts:welcome.title'), 'join');
  await field(page, t('accounts:yourName')).fill(newcomer.displayName);
  await field(page, t('accounts:inviteCode')).fill('7KQM-2XHD-94TB');
  await button(page, t('accounts:welcome.join.action')).click();
  await pictureWith(
    page,
    t('accounts:refusals.wrongInviteCode'),
    'join-refused',
  );
  await page
    .getByRole('radio', { name: t('accounts:welcome.create.label') })
    .click();
  await picture(page, 'accounts/create');

  await overwrite(users, newcomer.id, { active: false });
  await pictureWith(page, t('accounts:deactivated.title'), 'deactivated');
  await server.db.collection(users.name).doc(newcomer.id).delete();
  await pictureWith(page, t('accounts:awaiting.error.title'), 'awaiting-error');
  await server.auth.deleteUser(newcomer.id);
  await page.reload();
  await pictureWith(page, t('accounts:signIn.expired'), 'sign-in-expired');
});

test('account', async ({ page }) => {
  await signIn(page, workshop.operator, '/settings');
  await pictureWith(page, 'North Plant', 'account');
  await button(page, t('settings:changeName')).click();
  await picture(page, 'accounts/account-name');
  await button(page, t('cancel')).click();
  await askToSignOut(page);
  await picture(page, 'accounts/sign-out');

  await expect.poll(() => everythingStored(page)).toContain('North Plant');
  await leaveUnsentTicket(page, workshop, 'Oil on the floor');
  await leaveUnsentTicket(page, workshop, 'Guard door rattles');
  await reloadWithoutBackend(page);
  await button(page, t('ui:reconnecting.retry')).waitFor();
  await button(page, t('settings:language')).click();
  await page.getByRole('radio', { checked: false }).first().click();
  await pictureWith(page, t('refusals.unreachable'), 'account-offline');
  const { discard } = await askToSignOut(page);
  await picture(page, 'accounts/sign-out-unsent');
  await discard();
  await picture(page, 'accounts/sign-out-discard');
});

test('invitations', async ({ page }) => {
  const { admin } = workshop;
  const create = button(page, t('accounts:invites.create'));
  await signIn(page, admin, '/settings');
  await expect.poll(() => everythingStored(page)).toContain('Example Machines');
  await page.route(FIRESTORE, () => {});
  await page.goto('/invites');
  await pictureWith(page, t('accounts:invites.new'), 'invites-loading');
  await reloadWithoutBackend(page);
  await pictureWith(page, t('ui:offline.title'), 'invites-offline');
  await page.unrouteAll();
  await page.reload();
  await pictureWith(page, t('accounts:invites.none'), 'invites-empty');
  await create.click();
  await pictureWith(page, t('validation.required'), 'invites-invalid');

  await admin.run(createInvite, { role: 'agent', customerId: null });
  await page.getByRole('button', { name: `${t('role.customer')}:` }).click();
  await page.getByRole('radio', { name: 'North Plant' }).click();
  await create.click();
  const code = await page.getByTestId('invite-code').innerText();
  await picture(page, 'accounts/invite-code');
  await button(page, t('ui:done')).click();
  await pictureWith(page, code, 'invites');
  await button(page, t('accounts:invites.revokeCode', { code })).click();
  await picture(page, 'accounts/invite-revoke');
  await cutBackend(page);
  await button(page, t('accounts:invites.revoke')).click();
  await pictureWith(page, t('refusals.unreachable'), 'invite-revoke-error');
});
