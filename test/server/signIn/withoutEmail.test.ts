import { expect, test } from 'vitest';
import { users } from '@models/accounts/User';
import { raise, resolve } from '../../support/tickets';
import { createDeliveryFixture } from '../alerts/deliveryFixture';

test('users without an e-mail address get neither alerts nor resolutions by mail', async () => {
  const fixture = await createDeliveryFixture();
  const { admin, agent, operator, machineId } = fixture;
  for (const { id } of [admin, agent, operator]) {
    await fixture.mergeRecord(users, id, { email: null });
  }

  await resolve(agent, await raise(operator, machineId));
  await fixture.sweepAtMinute(2);

  expect(fixture.sentMails).toEqual([]);
});

test('a host without a mail server still sends alerts by SMS', async () => {
  const fixture = await createDeliveryFixture({ mailer: null });
  const phone = await fixture.verifyNumber(fixture.admin);

  await raise(fixture.operator, fixture.machineId, { priority: 'critical' });
  await fixture.deliverEffects();

  expect(fixture.sentSms).toMatchObject([{ to: phone }]);
});
