import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { DAY, HOUR } from '@models/common/Time';
import { deliverEffect, MAX_ATTEMPTS } from '@server/effects/deliverEffect';
import { addEffect, pendingEffects } from '@server/effects/effect';
import { openServer } from '@server/openServer';
import { atomically } from '@server/pipeline/atomically';
import { runSweep } from '@server/sweep/runSweep';
import { isolatedDatabase } from '../../support/isolatedDatabase';
import { waitForMail } from '../../support/mailbox';

const record = (server, to = 'operator@example.test') =>
  atomically(server.db, async work =>
    addEffect(
      { work, now: server.now(), caller: { orgId: 'maker' } },
      {
        kind: 'mail',
        mail: { to, subject: 'Resolved\r\nBcc: x@example.test', text: 'Done' },
      },
    ),
  );

async function pendingEffect(send) {
  const clock = { now: Date.now() };
  const server = openServer({
    db: isolatedDatabase(),
    mailer: { send },
    now: () => clock.now,
  });
  await record(server);
  const left = async () =>
    (await server.db.collection(pendingEffects.name).get()).docs.map(found =>
      found.data(),
    );
  return { server, clock, left, id: (await left())[0].id };
}

test('the trigger delivers an effect over SMTP, and its text stays out of the headers', async () => {
  const to = `${randomUUID()}@example.test`;
  await record(openServer(), to);

  const { headers, subject } = await waitForMail(to);
  expect(subject).toBe('Resolved Bcc: x@example.test');
  expect(headers).not.toHaveProperty('bcc');
  expect(headers['auto-submitted']).toBe('auto-generated');
});

test('a trigger that runs twice sends once', async () => {
  const send = vi.fn();
  const { server, id, left } = await pendingEffect(send);
  await Promise.all([deliverEffect(server, id), deliverEffect(server, id)]);

  expect(send).toHaveBeenCalledOnce();
  expect(await left()).toEqual([]);
});

test('the sweep retries a failed delivery once its wait is over', async () => {
  const send = vi.fn().mockRejectedValueOnce(new Error('421'));
  const { server, clock, left } = await pendingEffect(send);
  await runSweep(server);
  await runSweep(server);
  expect(send).toHaveBeenCalledOnce();

  clock.now += HOUR;
  await runSweep(server);
  expect(send).toHaveBeenCalledTimes(2);
  expect(await left()).toEqual([]);
});

test('an effect that never gets through is given up and kept', async () => {
  const send = vi.fn().mockRejectedValue(new Error('550'));
  const { server, clock, id, left } = await pendingEffect(send);
  for (let day = 0; day < MAX_ATTEMPTS + 2; day++) {
    await deliverEffect(server, id);
    clock.now += DAY;
  }

  expect(send).toHaveBeenCalledTimes(MAX_ATTEMPTS);
  expect(await left()).toMatchObject([{ dueAt: null }]);
});
