import { createHash } from 'node:crypto';
import { range } from 'es-toolkit';
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { users } from '@models/accounts/User';
import { DAY, HOUR, MINUTE } from '@models/common/Time';
import { SIGN_IN_CODE } from '@models/signIn/SignInMethod';
import { CODE_LIMITS } from '@server/signIn/codeChannels';
import { signInChallenges } from '@server/signIn/codes';
import { generateMobileNumber, HOTLINE } from '../../support/onCall';
import { createSignInFixture } from '../../support/signIn';
import { refusalOf } from '../../support/workshop';

const EMAIL = 'operator@example.test';
const PHONE = generateMobileNumber();

let fixture, server, clock, send, requestCode, redeemCode;
beforeEach(() => {
  fixture = createSignInFixture();
  ({ server, clock, send, requestCode, redeemCode } = fixture);
});

const runConcurrently = (count, task) => Promise.all(range(count).map(task));

const withWrongCode = ({ challengeId, code }) => ({
  challengeId,
  code: code.replace(/^\d/, digit => (Number(digit) + 1) % 10),
});

function setLimit(kind, name, value) {
  const spy = vi.spyOn(CODE_LIMITS[kind], name, 'get').mockReturnValue(value);
  onTestFinished(() => spy.mockRestore());
}

describe.each([
  { kind: 'email', address: EMAIL, failure: 'mailUnavailable' },
  { kind: 'phone', address: PHONE, failure: 'smsNotSent' },
])('a code by $kind', ({ kind, address, failure }) => {
  const recipient = { [kind]: address };
  const { addressPerHour } = CODE_LIMITS[kind];

  test('creates a user with that address on the first sign-in', async () => {
    const userId = await fixture.signInByCode(recipient);

    expect(await fixture.readUser(userId)).toMatchObject({
      email: null,
      phone: null,
      ...recipient,
    });
  });

  test('opens the same account on the second sign-in', async () => {
    const userId = await fixture.signInByCode(recipient);

    expect(await fixture.signInByCode(recipient)).toBe(userId);
  });

  test('works for ten minutes', async () => {
    const first = await requestCode(recipient);
    const second = await requestCode(recipient);

    clock.now += 10 * MINUTE - 1;
    expect(await refusalOf(redeemCode(first))).toBeNull();
    clock.now += 1;
    expect(await refusalOf(redeemCode(second))).toBe('wrongSignInCode');
  });

  test('works once, even when sent ten times at once', async () => {
    const sent = await requestCode(recipient);
    const refusals = await runConcurrently(10, () =>
      refusalOf(redeemCode(sent)),
    );

    expect(refusals.filter(Boolean)).toEqual(Array(9).fill('wrongSignInCode'));
  });

  test.each([
    [4, null],
    [5, 'wrongSignInCode'],
    [30, 'wrongSignInCode'],
  ])('after %i concurrent guesses gives refusal %s', async (count, refusal) => {
    const sent = await requestCode(recipient);
    const guesses = await runConcurrently(count, () =>
      refusalOf(redeemCode(withWrongCode(sent))),
    );

    expect(guesses).toEqual(Array(count).fill('wrongSignInCode'));
    expect(await refusalOf(redeemCode(sent))).toBe(refusal);
  });

  test('that cannot be sent is reported, deleted and not counted', async () => {
    for (let count = 0; count <= addressPerHour; count++) {
      send.mockRejectedValueOnce(new Error('Try again later'));
      expect(await refusalOf(requestCode(recipient))).toBe(failure);
    }

    expect(await fixture.countRecords(signInChallenges)).toBe(0);
    expect(await requestCode(recipient)).toMatchObject({ isLong: false });
  });

  test('is limited per network', async () => {
    setLimit(kind, 'networkPerHour', 1);
    await requestCode(recipient);

    expect(await refusalOf(requestCode(recipient))).toBe('tooManySignInCodes');
    expect(await refusalOf(requestCode(recipient, '192.0.2.2'))).toBeNull();
  });

  test('is refused when the host has no sender', async () => {
    Object.assign(server, { mailer: null, smsSender: null });

    expect(await refusalOf(requestCode(recipient))).toBe('signInMethodOff');
  });

  describe('after someone else has exhausted the short codes', () => {
    let longCode;
    beforeEach(async () => {
      for (let count = 0; count <= addressPerHour; count++) {
        longCode = await requestCode(recipient, '192.0.2.99');
      }
    });

    test('still signs the owner in, however often the other has guessed', async () => {
      await runConcurrently(20, () =>
        refusalOf(redeemCode(withWrongCode(longCode))),
      );

      expect(await refusalOf(fixture.signInByCode(recipient))).toBeNull();
    });

    test('has 16 digits', () => {
      expect(longCode.code).toMatch(/^\d{4} \d{4} \d{4} \d{4}$/);
    });

    test('refuses a wrong guess', async () => {
      expect(await refusalOf(redeemCode(withWrongCode(longCode)))).toBe(
        'wrongSignInCode',
      );
    });

    test('is not sent again while it is valid', async () => {
      await runConcurrently(5, () => requestCode(recipient));

      expect(send).toHaveBeenCalledTimes(addressPerHour + 1);
    });

    test('does not work again after the next one was requested', async () => {
      await redeemCode(longCode);
      await requestCode(recipient);

      expect(await refusalOf(redeemCode(longCode))).toBe('wrongSignInCode');
    });

    test('expires after an hour', async () => {
      clock.now += HOUR;

      expect(await refusalOf(redeemCode(longCode))).toBe('wrongSignInCode');
    });
  });
});

test('codes are six random digits', async () => {
  const sent = await runConcurrently(30, index =>
    requestCode({ email: `${index}@example.test` }),
  );
  const codes = sent.map(({ code }) => code);

  codes.forEach(code => expect(code).toMatch(/^\d{6}$/));
  for (const index of range(SIGN_IN_CODE.digits)) {
    // Uniform digits fail this less than once in 10^12 runs.
    expect(new Set(codes.map(code => code[index])).size).toBeGreaterThan(3);
  }
});

test('a code is stored only as a hash that needs the secret', async () => {
  const sent = await requestCode({ email: EMAIL });
  const collections = await server.db.listCollections();
  const snapshots = await Promise.all(collections.map(each => each.get()));
  const storedText = JSON.stringify(
    snapshots.flatMap(({ docs }) => docs.map(doc => doc.data())),
  );

  expect(storedText).toContain(sent.challengeId);
  expect(storedText).not.toMatch(new RegExp(`\\b${sent.code}\\b`));
  expect(storedText).not.toContain(
    createHash('sha256').update(sent.code).digest('hex'),
  );
  server.settings.SIGNING_SECRET += 'other';
  expect(await refusalOf(redeemCode(sent))).toBe('wrongSignInCode');
});

test('an address gets 6 short codes an hour and 20 a day, however it is spelt and from wherever', async () => {
  const shortCodeCounts = [];
  for (const delay of [0, HOUR, HOUR, HOUR, HOUR, DAY]) {
    clock.now += delay;
    let count = 0;
    for (const index of range(8)) {
      const email = index % 2 ? EMAIL : ` ${EMAIL.toUpperCase()}`;
      const { isLong } = await requestCode({ email }, `192.0.2.${index}`);
      count += isLong ? 0 : 1;
    }
    shortCodeCounts.push(count);
  }

  expect(shortCodeCounts).toEqual([6, 6, 6, 2, 0, 6]);
});

test('concurrent requests do not exceed the limit of an address', async () => {
  await runConcurrently(10, () => requestCode({ email: EMAIL }));

  // Six short codes and the long one.
  expect(send).toHaveBeenCalledTimes(7);
});

test('the addresses of one IPv6 /64 share a limit', async () => {
  setLimit('email', 'networkPerHour', 1);
  const tryRequestFrom = ipAddress =>
    refusalOf(requestCode({ email: EMAIL }, ipAddress));
  await tryRequestFrom('2001:db8:0:1::1');

  expect(await tryRequestFrom('2001:db8:0:1:a::2')).toBe('tooManySignInCodes');
  expect(await tryRequestFrom('2001:db8:0:2::1')).toBeNull();
});

test('asking for a code reveals nothing about who has an account', async () => {
  const member = await fixture.createMember();
  const reads = vi.spyOn(server.db, 'getAll');
  const observeRequest = async email => {
    reads.mockClear();
    const sent = await requestCode({ email });
    return {
      fields: Object.keys(sent.result),
      text: sent.message.text.replace(sent.code, ''),
      refusal: await refusalOf(redeemCode(withWrongCode(sent))),
      collections: reads.mock.calls.flat().map(ref => ref.parent.id),
    };
  };
  const known = await observeRequest(member.email);

  expect(await observeRequest('unknown@example.test')).toEqual(known);
  expect(new Set(known.collections)).toEqual(
    new Set(['rateWindows', 'signInChallenges']),
  );
});

test.each([
  [{}, 'invalid'],
  [{ email: 'operator' }, 'invalid'],
  [{ email: `${EMAIL}, other@example.test` }, 'invalid'],
  [{ email: `${EMAIL}\r\nBcc: other@example.test` }, 'invalid'],
  [{ email: EMAIL, phone: HOTLINE }, 'invalid'],
  [{ phone: '0176 123' }, 'invalid'],
  [{ phone: HOTLINE }, 'notMobileNumber'],
  [{ phone: '+499001234567' }, 'notMobileNumber'],
])('%j gets no code, with refusal %s', async (recipient, refusal) => {
  expect(await refusalOf(requestCode(recipient))).toBe(refusal);
  expect(send).not.toHaveBeenCalled();
});

test('simultaneous first sign-ins make one user, in their language and with no role', async () => {
  const extraFields = { role: 'admin', orgId: 'other', id: 'x', userId: 'x' };
  const sent = [];
  while (sent.length < 3) {
    sent.push(
      await requestCode({ email: EMAIL, language: 'de', ...extraFields }),
    );
  }
  const tokens = await Promise.all(
    sent.map(answer =>
      redeemCode({ ...answer, ...extraFields, email: 'admin@example.test' }),
    ),
  );
  const { docs } = await server.db.collection(users.name).get();

  expect(sent[0].message.subject).toContain('Anmeldecode');
  expect(docs.map(doc => doc.data())).toMatchObject([
    { email: EMAIL, language: 'de', role: null, orgId: null },
  ]);
  for (const { uid, claims } of tokens) {
    expect([uid, claims]).toEqual([docs[0].id, { signedInAt: server.now() }]);
  }
});

describe('the cost of SMS', () => {
  const trySendSms = ipAddress =>
    refusalOf(requestCode({ phone: generateMobileNumber() }, ipAddress));

  test('a gateway alone does not turn on sign-in by SMS', async () => {
    server.settings.SMS_SIGN_IN_COUNTRIES = undefined;

    expect(await trySendSms()).toBe('signInMethodOff');
  });

  test('SMS_SIGN_IN_COUNTRIES restricts the destination', async () => {
    server.settings.SMS_SIGN_IN_COUNTRIES = 'AT,CH';

    expect(await trySendSms()).toBe('smsCountryBlocked');
  });

  test('SMS_DAILY_LIMIT holds across numbers and networks, also under a race', async () => {
    server.settings.SMS_DAILY_LIMIT = 3;
    await runConcurrently(6, index => trySendSms(`192.0.2.${index}`));

    expect(send).toHaveBeenCalledTimes(3);
  });
});
