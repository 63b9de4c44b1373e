import { createHash, randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import {
  redeemSignInCode,
  requestSignInCode,
  SIGN_IN_CODE,
} from '@models/accounts/AccountOperations';
import { users } from '@models/accounts/User';
import { DAY, HOUR, MINUTE } from '@models/common/Time';
import { CODE_LIMITS, signInChallenges } from '@server/accounts/signInCodes';
import type { Mailer } from '@server/mail/mailer';
import { openServer } from '@server/openServer';
import type { Handler } from '@server/pipeline/handler';
import type { InputOf, Operation } from '@models/common/Operation';
import { perform } from '@server/pipeline/perform';
import { handlerFor } from '@server/subjects';
import { signUp } from '../../../dev/sample/actors';
import { isolatedDatabase } from '../../support/isolatedDatabase';
import { refusalOf } from '../../support/workshop';

const EMAIL = 'operator@example.test';

interface Challenge {
  challengeId: string;
  code: string;
}

/** A server of its own, with a clock to move and its mail in hand. */
function openReception() {
  const clock = { now: Date.UTC(2030, 0, 1) };
  const mailer = { send: vi.fn<Mailer['send']>(async () => {}) };
  const server = openServer({
    db: isolatedDatabase(),
    mailer,
    now: () => clock.now,
  });
  const visit = <O extends Operation>(
    operation: O,
    payload: InputOf<O>,
    network = 'plant',
  ) =>
    perform(
      server,
      handlerFor(operation.type) as Handler<O>,
      { type: 'visitor', id: network },
      { id: randomUUID(), payload },
    );
  const request = async (fields: object = {}, network?: string) => {
    const answer = await visit(
      requestSignInCode,
      { email: EMAIL, language: 'en', ...fields },
      network,
    );
    const [mail] = mailer.send.mock.calls.find(
      ([, id]) => id === answer.challengeId,
    )!;
    return { ...answer, answer, mail, code: mail.text.match(/\d+/)![0] };
  };
  const redeem = async ({ challengeId, code }: Challenge, fields = {}) => {
    const { token } = await visit(redeemSignInCode, {
      challengeId,
      code,
      ...fields,
    });
    return JSON.parse(Buffer.from(token.split('.')[1], 'base64url').toString());
  };
  return { server, clock, mailer, request, redeem };
}

const times = <T>(count: number, make: (index: number) => Promise<T>) =>
  Promise.all(Array.from({ length: count }, (_, index) => make(index)));

const guessAt = ({ challengeId, code }: Challenge) => ({
  challengeId,
  code: code === '000000' ? '000001' : '000000',
});

test('codes are six random digits', async () => {
  const { request } = openReception();
  const sent = await times(30, n => request({ email: `${n}@example.test` }));
  const codes = sent.map(({ code }) => code);

  codes.forEach(code => expect(code).toMatch(/^\d{6}$/));
  for (let place = 0; place < SIGN_IN_CODE.digits; place++) {
    // Fair digits fail this less than once in 10^12 runs.
    expect(new Set(codes.map(code => code[place])).size).toBeGreaterThan(3);
  }
});

test('a code is stored only as a hash that needs the secret', async () => {
  const { server, request, redeem } = openReception();
  const sent = await request();
  const tables = await Promise.all(
    (await server.db.listCollections()).map(table => table.get()),
  );
  const everything = JSON.stringify(
    tables.flatMap(({ docs }) => docs.map(doc => doc.data())),
  );

  expect(everything).toContain(sent.challengeId);
  expect(everything).not.toMatch(new RegExp(`\\b${sent.code}\\b`));
  expect(everything).not.toContain(
    createHash('sha256').update(sent.code).digest('hex'),
  );
  server.settings.SIGNING_SECRET += 'other';
  expect(await refusalOf(redeem(sent))).toBe('wrongSignInCode');
});

test('a code works for ten minutes', async () => {
  const { clock, request, redeem } = openReception();
  const [punctual, late] = await times(2, () => request());

  clock.now += 10 * MINUTE - 1;
  expect(await refusalOf(redeem(punctual))).toBeNull();
  clock.now += 1;
  expect(await refusalOf(redeem(late))).toBe('wrongSignInCode');
});

test('a code works once, even when sent ten times at once', async () => {
  const { request, redeem } = openReception();
  const sent = await request();
  const outcomes = await times(10, () => refusalOf(redeem(sent)));

  expect(outcomes.filter(Boolean)).toEqual(Array(9).fill('wrongSignInCode'));
});

test.each([
  [4, 'in turn', null],
  [4, 'at once', null],
  [5, 'in turn', 'wrongSignInCode'],
  [5, 'at once', 'wrongSignInCode'],
  [30, 'at once', 'wrongSignInCode'],
])(
  'after %i wrong tries %s, the right code meets refusal %s',
  async (count, pace, refusal) => {
    const { request, redeem } = openReception();
    const sent = await request();
    const guesses = [];
    while (guesses.length < count) {
      guesses.push(refusalOf(redeem(guessAt(sent))));
      await (pace === 'in turn' && guesses.at(-1));
    }

    expect(await Promise.all(guesses)).toEqual(
      Array(count).fill('wrongSignInCode'),
    );
    expect(await refusalOf(redeem(sent))).toBe(refusal);
  },
);

test('an address gets 6 codes an hour and 20 a day, however it is spelt and from wherever', async () => {
  const { clock, mailer, request } = openReception();
  const sentByHour = [];
  for (const wait of [0, HOUR, HOUR, HOUR, HOUR, DAY]) {
    clock.now += wait;
    mailer.send.mockClear();
    const outcomes = await times(8, n =>
      refusalOf(
        request(
          { email: n % 2 ? EMAIL : ` ${EMAIL.toUpperCase()}` },
          `network-${n}`,
        ),
      ),
    );
    expect(outcomes).toContain('tooManySignInCodes');
    sentByHour.push(mailer.send.mock.calls.length);
  }

  expect(sentByHour).toEqual([6, 6, 6, 2, 0, 6]);
  expect(await refusalOf(request({ email: 'other@example.test' }))).toBeNull();
});

test('a network has a limit of its own, across addresses', async ({
  onTestFinished,
}) => {
  const limit = vi
    .spyOn(CODE_LIMITS, 'perNetworkHour', 'get')
    .mockReturnValue(3);
  onTestFinished(() => limit.mockRestore());
  const { request } = openReception();
  await times(3, n => request({ email: `${n}@example.test` }));

  expect(await refusalOf(request())).toBe('tooManySignInCodes');
  expect(await refusalOf(request({}, 'office'))).toBeNull();
});

test('asking for a code reveals nothing about who has an account', async () => {
  const { server, request, redeem } = openReception();
  await signUp(server, { email: EMAIL, displayName: 'Operator' });
  const reads = vi.spyOn(server.db, 'getAll');
  const observe = async (email: string) => {
    reads.mockClear();
    const sent = await request({ email });
    return {
      fields: Object.keys(sent.answer),
      text: sent.mail.text.replace(sent.code, ''),
      refusal: await refusalOf(redeem(guessAt(sent))),
      read: reads.mock.calls
        .flat()
        .map(ref => 'parent' in ref && ref.parent.id),
    };
  };
  const known = await observe(EMAIL);

  expect(await observe('stranger@example.test')).toEqual(known);
  expect(new Set(known.read)).toEqual(
    new Set(['rateWindows', 'signInChallenges']),
  );
  expect((await server.db.collection(users.name).get()).size).toBe(1);
});

test('a mail failure is reported, leaves no code and uses up none', async () => {
  const { server, mailer, request, redeem } = openReception();
  for (let n = 0; n <= CODE_LIMITS.perMailboxHour; n++) {
    mailer.send.mockRejectedValueOnce(new Error('421 Try again later'));
    expect(await refusalOf(request())).toBe('mailUnavailable');
  }

  expect((await server.db.collection(signInChallenges.name).get()).size).toBe(
    0,
  );
  expect(await refusalOf(redeem(await request()))).toBeNull();
});

test.each([
  '',
  'operator',
  `${EMAIL}, other@example.test`,
  `${EMAIL}\r\nBcc: other@example.test`,
])('the address %j gets no mail', async email => {
  const { mailer, request } = openReception();

  expect(await refusalOf(request({ email }))).toBe('invalid');
  expect(mailer.send).not.toHaveBeenCalled();
});

test('simultaneous first sign-ins make one user, in their language and with no role', async () => {
  const { server, request, redeem } = openReception();
  const wishes = { role: 'admin', orgId: 'theirs', id: 'boss', userId: 'boss' };
  const sent = await times(3, () => request({ language: 'de', ...wishes }));
  const tokens = await Promise.all(
    sent.map(one => redeem(one, { ...wishes, email: 'boss@example.test' })),
  );
  const { docs } = await server.db.collection(users.name).get();

  expect(sent[0].mail).toMatchObject({
    to: EMAIL,
    subject: expect.stringContaining('Anmeldecode'),
  });
  expect(docs.map(doc => doc.data())).toMatchObject([
    { email: EMAIL, language: 'de', role: null, orgId: null },
  ]);
  for (const { uid, claims } of tokens) {
    expect([uid, claims]).toEqual([docs[0].id, undefined]);
  }
});
