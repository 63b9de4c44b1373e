import type { Page } from '@playwright/test';
import { tickets } from '@models/tickets/Ticket';
import { openWorkshop, stored, type Workshop } from '../../support/workshop';
import { button, field, signIn, signInHere } from '../support/signIn';
import { t } from '../support/strings';
import { expect, test } from '../support/test';
import {
  askToSignOut,
  everythingStored,
  leaveUnsentTicket,
  reloadWithoutBackend,
} from './support';

let workshop: Workshop;

test.beforeAll(async () => {
  workshop = await openWorkshop();
});

test.beforeEach(async ({ page }) => {
  await signIn(page, workshop.operator, '/settings');
  await expectStored(page).toContain('North Plant');
});

const expectStored = (page: Page) => expect.poll(() => everythingStored(page));

test('the stored sign-in opens with the backend unreachable, and unsent work outlasts signing out', async ({
  page,
}) => {
  const ticketId = await leaveUnsentTicket(page, workshop, 'Oil on the floor');
  await reloadWithoutBackend(page);
  await expect(
    page.getByText('North Plant').filter({ visible: true }),
  ).toBeVisible();
  await expect(button(page, t('ui:reconnecting.retry'))).toBeVisible();

  const { dialog, confirm } = await askToSignOut(page);
  await expect(dialog).toContainText(t('accounts:signOut.kept', { count: 1 }));
  await confirm();
  await expect(field(page, t('accounts:email'))).toBeVisible();

  await page.unrouteAll();
  await signInHere(page, workshop.operator);
  await expect
    .poll(() => stored(tickets, ticketId))
    .toMatchObject({ title: 'Oil on the floor' });
});

test('unsent work can be discarded on signing out', async ({ page }) => {
  await leaveUnsentTicket(page, workshop, 'Oil on the floor');
  await reloadWithoutBackend(page);
  const { discard, confirm } = await askToSignOut(page);
  await discard();
  await confirm();

  await expectStored(page).not.toContain(workshop.operator.id);
});

test('signing out leaves nothing of that user, and the next one starts at Home', async ({
  page,
}) => {
  const { operator, orgId, other } = workshop;
  await (await askToSignOut(page)).confirm();
  await expect(field(page, t('accounts:email'))).toBeEmpty();
  await expectStored(page).not.toContain(orgId);

  await signInHere(page, other.operator);
  await expect(page).toHaveURL('/');
  await expectStored(page).toContain(other.operator.email);
  for (const trace of [operator.id, operator.email, 'North Plant', 'SN-001']) {
    expect(await everythingStored(page)).not.toContain(trace);
  }
});
