import { expect, test } from 'vitest';
import { setMemberActive } from '@models/accounts/MemberOperations';
import { users } from '@models/accounts/User';
import { erasures, selectDeletionRequests } from '@models/privacy/Erasure';
import {
  deleteOwnAccount,
  erasePerson,
  requestDeletion,
  withdrawDeletionRequest,
} from '@models/privacy/PrivacyOperations';
import { bringIn } from '../../../dev/sample/actors';
import { createContact } from '../../support/contacts';
import { mailsTo } from '../../support/mailbox';
import { confirmErasure } from '../../support/privacy';
import { TRIGGER_TIMEOUT } from '../../support/stack';
import { alertsOf } from '../../support/tickets';
import {
  openWorkshop,
  person,
  refusalOf,
  stored,
  storedAll,
} from '../../support/workshop';

test('a request is listed for admins and alerts them', async () => {
  const { orgId, admin, operator } = await openWorkshop();

  await operator.run(requestDeletion, {}, { at: 1000 });

  expect(await storedAll(selectDeletionRequests(orgId))).toMatchObject([
    { id: operator.id, deletionRequestedAt: 1000 },
  ]);
  expect(await alertsOf(admin)).toMatchObject([
    { kind: 'privacy.deletionRequested', refId: operator.id },
  ]);
});

test('a second request does not move the deadline', async () => {
  const { operator } = await openWorkshop();
  await operator.run(requestDeletion, {}, { at: 1000 });

  await operator.run(requestDeletion, {});

  expect((await stored(users, operator.id)).deletionRequestedAt).toBe(1000);
});

test('a withdrawn request cannot be confirmed, and its alert is gone', async () => {
  const { admin, operator } = await openWorkshop();
  await operator.run(requestDeletion, {});

  await operator.run(withdrawDeletionRequest, {});

  expect(
    await refusalOf(admin.run(erasePerson, { personId: operator.id })),
  ).toBe('deletionNotRequested');
  expect(await alertsOf(admin)).toEqual([]);
});

test('only an admin of the same organisation confirms a request', async () => {
  const [{ agent, operator }, stranger] = await Promise.all([
    openWorkshop(),
    openWorkshop(),
  ]);
  await operator.run(requestDeletion, {});

  const refusals = await Promise.all(
    [agent, operator, stranger.admin].map(actor =>
      refusalOf(actor.run(erasePerson, { personId: operator.id })),
    ),
  );

  expect(refusals).toEqual(['forbidden', 'forbidden', 'notFound']);
});

test('a deactivated user is erased without a request', async () => {
  const { admin, agent } = await openWorkshop();
  await admin.run(setMemberActive, { userId: agent.id, active: false });

  await admin.run(erasePerson, { personId: agent.id });

  expect(await stored(erasures, agent.id)).toMatchObject({
    requestedAt: null,
    confirmedBy: admin.id,
  });
});

test('a contact who has since become an active user is not erased', async () => {
  const workshop = await openWorkshop();
  const { server, admin, customerId } = workshop;
  const fields = person('Shift Lead');
  const contact = await createContact(workshop, { email: fields.email });
  await bringIn(server, admin, fields, 'customer', customerId);

  expect(
    await refusalOf(admin.run(erasePerson, { personId: contact.id })),
  ).toBe('deletionNotRequested');
});

test('an erased user cannot be reactivated', async () => {
  const workshop = await openWorkshop();
  await confirmErasure(workshop, workshop.agent);

  const reactivation = workshop.admin.run(setMemberActive, {
    userId: workshop.agent.id,
    active: true,
  });

  expect(await refusalOf(reactivation)).toBe('notFound');
});

test('the last admin cannot request deletion', async () => {
  const { admin } = await openWorkshop();

  expect(await refusalOf(admin.run(requestDeletion, {}))).toBe('lastAdmin');
});

test('two admins who erase each other at once leave one', async () => {
  const { server, admin } = await openWorkshop();
  const deputy = await bringIn(server, admin, person('Deputy Lead'), 'admin');
  await admin.run(requestDeletion, {});
  await deputy.run(requestDeletion, {});

  await Promise.allSettled([
    admin.run(erasePerson, { personId: deputy.id }),
    deputy.run(erasePerson, { personId: admin.id }),
  ]);

  const remaining = await Promise.all(
    [admin, deputy].map(({ id }) => stored(users, id)),
  );
  expect(remaining.filter(({ active }) => active)).toHaveLength(1);
});

test('the trigger deletes the Auth user and confirms the erasure by mail', async () => {
  const workshop = await openWorkshop();
  const { server, operator } = workshop;
  await server.auth.createUser({ uid: operator.id });

  await confirmErasure(workshop, operator);

  await expect
    .poll(() => mailsTo(operator.email), TRIGGER_TIMEOUT)
    .toMatchObject([{ subject: 'Your personal data has been erased' }]);
  await expect(server.auth.getUser(operator.id)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
});

test("a member cannot delete their account without an admin's confirmation", async () => {
  const { operator } = await openWorkshop();

  expect(await refusalOf(operator.run(deleteOwnAccount, {}))).toBe('forbidden');
});
