import { beforeEach, expect, test } from 'vitest';
import {
  changeMemberRole,
  setMemberActive,
} from '@models/accounts/MemberOperations';
import { isSessionRevoked, users } from '@models/accounts/User';
import { alerts } from '@models/alerts/Alert';
import { summarizeAlert } from '@models/alerts/AlertSummary';
import { DAY } from '@models/common/Time';
import {
  createRecoveryCode,
  recoverAccount,
} from '@models/signIn/RecoveryOperations';
import { pendingEffects } from '@server/effects/effect';
import { bringIn, signUp } from '../../../dev/sample/actors';
import { openIsolatedWorkshop } from '../../support/maintenance';
import { loadRecord } from '../../support/orders';
import { searchDatabase } from '../../support/privacy';
import { listRecords } from '../../support/serviceMailbox';
import { decodeToken } from '../../support/signIn';
import { person, refusalOf } from '../../support/workshop';

let workshop, secondAdmin, newcomer, code: string;

const createCode = async (userId = workshop.operator.id) =>
  (await workshop.admin.run(createRecoveryCode, { userId })).code;

const redeemCode = (options = {}) =>
  newcomer.run(recoverAccount, { code }, options);

beforeEach(async () => {
  workshop = await openIsolatedWorkshop();
  const { server, admin } = workshop;
  secondAdmin = await bringIn(server, admin, person('Deputy Lead'), 'admin');
  newcomer = await signUp(server, person(''));
  code = await createCode();
});

test('the code returns a token for the account', async () => {
  expect(decodeToken(await redeemCode()).uid).toBe(workshop.operator.id);
});

test('only the new address signs in to the account afterwards', async () => {
  const { server, operator } = workshop;

  await redeemCode();

  expect((await signUp(server, newcomer)).id).toBe(operator.id);
  expect((await signUp(server, operator)).id).not.toBe(operator.id);
});

test("the account's earlier sessions end", async () => {
  const signedInAt = Date.now() - 1;

  await redeemCode();

  const user = await loadRecord(workshop, users, workshop.operator.id);
  expect(isSessionRevoked(user, signedInAt)).toBe(true);
});

test('a recovery is recorded, mailed to the old address and reported to the other admins', async () => {
  const { admin, operator } = workshop;

  await redeemCode();

  const [alert] = await listRecords(workshop, alerts);
  expect(alert).toMatchObject({
    userId: secondAdmin.id,
    actor: { id: admin.id },
  });
  expect(summarizeAlert(alert, 'en').path).toBe(`/people/${operator.id}`);
  expect(await listRecords(workshop, pendingEffects)).toMatchObject([
    { task: { mail: { to: operator.email } } },
  ]);
  expect(await loadRecord(workshop, users, operator.id)).toMatchObject({
    recovery: { adminId: admin.id },
  });
});

test('the code is stored nowhere', async () => {
  expect(await searchDatabase(workshop, [code])).toEqual([]);
});

test('a code expires after 24 hours', async () => {
  expect(await refusalOf(redeemCode({ at: Date.now() + DAY }))).toBe(
    'wrongRecoveryCode',
  );
});

test.each(
  Object.entries({
    async 'it was used'() {
      await redeemCode();
      newcomer = await signUp(workshop.server, person(''));
    },
    'a newer one exists': () => createCode(),
    'its user is deactivated': () =>
      workshop.admin.run(setMemberActive, {
        userId: workshop.operator.id,
        active: false,
      }),
    'its creator is no longer an admin': () =>
      secondAdmin.run(changeMemberRole, {
        userId: workshop.admin.id,
        role: 'agent',
        customerId: null,
      }),
  }),
)('a code is refused once %s', async (_, invalidateCode) => {
  await invalidateCode();

  expect(await refusalOf(redeemCode())).toBe('wrongRecoveryCode');
});

test('admins cannot create a code for themselves', async () => {
  expect(await refusalOf(createCode(workshop.admin.id))).toBe('forbidden');
});
