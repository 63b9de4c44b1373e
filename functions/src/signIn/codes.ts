import { randomInt, randomUUID } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { defineCollection } from '@models/common/Collection';
import type { PayloadOf, ResultOf } from '@models/common/Operation';
import { Refusal } from '@models/common/Refusal';
import { MINUTE } from '@models/common/Time';
import {
  type CodeFormat,
  describeRecipient,
  LONG_SIGN_IN_CODE,
  SIGN_IN_CODE,
} from '@models/signIn/SignInMethod';
import type {
  CodeAnswer,
  requestSignInCode,
} from '@models/signIn/SignInOperations';
import { atomically } from '@server/pipeline/atomically';
import {
  type RateLimit,
  rateWindowOf,
  tryToSpendAll,
} from '@server/pipeline/rateLimit';
import type { Server } from '@server/server';
import { isSigned, sign } from '@server/signature';
import { findCodeChannel, listAddressLimits } from './codeChannels';

export type Applicant = PayloadOf<typeof requestSignInCode>;

type Challenge = Applicant & {
  id: string;
  email?: string;
  phone?: string;
  /** Keyed, as a plain hash of six digits could be reversed by trying them all. */
  codeHash: string;
  /** Null for a long code. */
  triesLeft: number | null;
  validUntil: number;
  expireAt: Date;
};

export const signInChallenges = defineCollection<Challenge>(
  'signInChallenges',
  { expires: true },
);

export const generateCode = ({ digits }: CodeFormat): string =>
  Array.from({ length: digits }, () => randomInt(10)).join('');

const groupDigits = (code: string): string =>
  code.replace(/\d{4}(?=\d)/g, '$& ');

interface IssuedCode {
  challengeId: string;
  format: CodeFormat;
  /** Null if the address already holds a valid long code. */
  code: string | null;
}

/**
 * Past its limit of short codes, an address has one long code that all requests share. A third party
 * can therefore neither lock the address out nor flood it.
 */
function issueCode(
  server: Server,
  applicant: Applicant,
  senderLimits: RateLimit[],
): Promise<IssuedCode> {
  const { address } = describeRecipient(applicant);
  const addressLimits = listAddressLimits(server, applicant);
  return atomically(server.db, async work => {
    const attempt = { server, work, now: server.now() };
    const isShort = await tryToSpendAll(attempt, addressLimits);
    const format = isShort ? SIGN_IN_CODE : LONG_SIGN_IN_CODE;
    const id = isShort ? randomUUID() : sign(server, ['longCode', address]);
    const pending = isShort ? null : await work.get(signInChallenges, id);
    if (pending && pending.validUntil > attempt.now) {
      return { challengeId: id, format, code: null };
    }
    if (!(await tryToSpendAll(attempt, senderLimits))) {
      throw new Refusal('tooManySignInCodes');
    }
    const code = generateCode(format);
    const validUntil = attempt.now + format.minutes * MINUTE;
    work.put(signInChallenges, {
      ...applicant,
      id,
      codeHash: sign(server, ['signInCode', id, code]),
      triesLeft: format.tries,
      validUntil,
      expireAt: new Date(validUntil),
    });
    return { challengeId: id, format, code };
  });
}

/** Deletes a code that could not be sent, and refunds it to the address's limits. */
function withdrawCode(server: Server, challengeId: string): Promise<void> {
  return atomically(server.db, async work => {
    const challenge = await work.get(signInChallenges, challengeId);
    work.remove(signInChallenges, challengeId);
    if (challenge?.triesLeft) {
      const issuedAt = challenge.validUntil - SIGN_IN_CODE.minutes * MINUTE;
      for (const limit of listAddressLimits(server, challenge)) {
        work.merge(...rateWindowOf(limit, issuedAt), {
          count: FieldValue.increment(-1),
        });
      }
    }
  });
}

/** Looks up no account, so neither the result nor its timing shows who has one. */
export async function sendCode(
  server: Server,
  applicant: Applicant,
  ipAddress: string,
): Promise<ResultOf<typeof requestSignInCode>> {
  const { kind, address } = describeRecipient(applicant);
  const channel = findCodeChannel(server, kind);
  if (!channel) {
    throw new Refusal('signInMethodOff');
  }
  await channel.validateAddress?.(address);
  const { challengeId, format, code } = await issueCode(
    server,
    applicant,
    channel.listSenderLimits(ipAddress),
  );
  const isLong = format === LONG_SIGN_IN_CODE;
  if (code) {
    try {
      // Sent at once and not as an effect, which would store the code.
      await channel.send({
        challengeId,
        to: address,
        code: isLong ? groupDigits(code) : code,
        minutes: format.minutes,
        language: applicant.language,
      });
    } catch (error) {
      logger.error('Sending a sign-in code failed.', {
        kind,
        cause: String(error),
      });
      await withdrawCode(server, challengeId);
      throw new Refusal(channel.failureCode);
    }
  }
  return { challengeId, isLong };
}

/** Consumes a try, or the whole code if it is correct. Either is committed before this settles. */
export async function redeemCode(
  server: Server,
  { challengeId, code }: CodeAnswer,
): Promise<Applicant> {
  const applicant = await atomically(server.db, async work => {
    const challenge = await work.get(signInChallenges, challengeId);
    if (!challenge || challenge.validUntil <= server.now()) {
      return null;
    }
    const { codeHash, triesLeft } = challenge;
    const isCorrect = isSigned(
      server,
      ['signInCode', challengeId, code],
      codeHash,
    );
    if (isCorrect || triesLeft === 1) {
      work.remove(signInChallenges, challengeId);
    } else if (triesLeft !== null) {
      work.put(signInChallenges, { ...challenge, triesLeft: triesLeft - 1 });
    }
    return isCorrect ? challenge : null;
  });
  if (!applicant) {
    throw new Refusal('wrongSignInCode');
  }
  return applicant;
}
