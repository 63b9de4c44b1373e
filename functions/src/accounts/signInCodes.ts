import { randomInt, randomUUID } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';
import { SIGN_IN_CODE } from '@models/accounts/AccountOperations';
import { defineCollection } from '@models/common/Collection';
import type { Language } from '@models/common/Language';
import { Refusal } from '@models/common/Refusal';
import { DAY, HOUR, MINUTE } from '@models/common/Time';
import { atomically } from '@server/pipeline/atomically';
import {
  type RateLimit,
  rateWindowOf,
  tryToSpend,
} from '@server/pipeline/rateLimit';
import type { Server } from '@server/server';
import { isSigned, sign } from '@server/signature';

export interface Applicant {
  email: string;
  language: Language;
}

interface Challenge extends Applicant {
  id: string;
  /** Keyed, as a plain hash of six digits could be reversed by trying them all. */
  codeHash: string;
  triesLeft: number;
  validUntil: number;
  expireAt: Date;
}

export const signInChallenges = defineCollection<Challenge>(
  'signInChallenges',
  { expires: true },
);

const VALID_FOR = SIGN_IN_CODE.minutes * MINUTE;

export const CODE_LIMITS = {
  perMailboxHour: 6,
  perMailboxDay: 20,
  perNetworkHour: 600,
};

export const generateCode = (): string =>
  String(randomInt(10 ** SIGN_IN_CODE.digits)).padStart(
    SIGN_IN_CODE.digits,
    '0',
  );

export function mailboxLimits(server: Server, email: string): RateLimit[] {
  const key = sign(server, ['mailbox', email]);
  return [
    { key, most: CODE_LIMITS.perMailboxHour, perMs: HOUR, exact: true },
    { key, most: CODE_LIMITS.perMailboxDay, perMs: DAY, exact: true },
  ];
}

export function issueCode(
  server: Server,
  applicant: Applicant,
  networkAddress: string,
): Promise<{ challengeId: string; code: string }> {
  const limits = [
    ...mailboxLimits(server, applicant.email),
    {
      key: sign(server, ['network', networkAddress]),
      most: CODE_LIMITS.perNetworkHour,
      perMs: HOUR,
    },
  ];
  return atomically(server.db, async work => {
    const now = server.now();
    const allowed = await Promise.all(
      limits.map(limit => tryToSpend({ server, work, now }, limit)),
    );
    if (allowed.includes(false)) {
      throw new Refusal('tooManySignInCodes');
    }
    const id = randomUUID();
    const code = generateCode();
    const validUntil = now + VALID_FOR;
    work.put(signInChallenges, {
      ...applicant,
      id,
      codeHash: sign(server, ['signInCode', id, code]),
      triesLeft: SIGN_IN_CODE.tries,
      validUntil,
      expireAt: new Date(validUntil),
    });
    return { challengeId: id, code };
  });
}

/** Takes back a code that could not be mailed, so that retries during an outage lock nobody out. */
export function withdrawCode(
  server: Server,
  challengeId: string,
): Promise<void> {
  return atomically(server.db, async work => {
    const challenge = await work.get(signInChallenges, challengeId);
    if (challenge) {
      const issuedAt = challenge.validUntil - VALID_FOR;
      work.remove(signInChallenges, challengeId);
      for (const limit of mailboxLimits(server, challenge.email)) {
        work.merge(...rateWindowOf(limit, issuedAt), {
          count: FieldValue.increment(-1),
        });
      }
    }
  });
}

/** Spends a try, or the whole code if it is right. Either is committed before the answer is given. */
export function redeemCode(
  server: Server,
  challengeId: string,
  code: string,
): Promise<Applicant | null> {
  return atomically(server.db, async work => {
    const challenge = await work.get(signInChallenges, challengeId);
    if (!challenge || challenge.validUntil <= server.now()) {
      return null;
    }
    const isRight = isSigned(
      server,
      ['signInCode', challengeId, code],
      challenge.codeHash,
    );
    if (isRight || challenge.triesLeft <= 1) {
      work.remove(signInChallenges, challengeId);
    } else {
      work.put(signInChallenges, {
        ...challenge,
        triesLeft: challenge.triesLeft - 1,
      });
    }
    return isRight ? challenge : null;
  });
}
