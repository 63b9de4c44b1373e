import * as logger from 'firebase-functions/logger';
import { users } from '@models/accounts/User';
import { defineCollection } from '@models/common/Collection';
import { type Language, supportedLanguage } from '@models/common/Language';
import { Refusal } from '@models/common/Refusal';
import { MINUTE } from '@models/common/Time';
import { SIGN_IN_CODE } from '@models/signIn/SignInMethod';
import { smsNumbers } from '@models/sms/SmsNumber';
import {
  getSmsAvailability,
  removeSmsNumber,
  sendSmsCode,
  verifySmsCode,
} from '@models/sms/SmsOperations';
import { atomically } from '@server/pipeline/atomically';
import type { Context } from '@server/pipeline/context';
import { handle } from '@server/pipeline/handler';
import { isSigned, sign } from '@server/signature';
import { generateCode } from '@server/signIn/codes';
import { requireSmsDestination } from './destination';
import { tryConsumeSmsQuota } from './smsQuota';

/** A pending verification. Its id is the user's. */
interface SmsChallenge {
  id: string;
  phone: string;
  codeHash: string;
  remainingAttempts: number;
  validUntil: number;
  expireAt: Date;
}

export const smsChallenges = defineCollection<SmsChallenge>('smsChallenges', {
  expires: true,
});

// An unverified number receives no text that a user controls.
const CODE_TEXTS: Record<Language, (code: string) => string> = {
  en: code =>
    `${code} is your Serialwright code to receive alerts on this number. It works for ${SIGN_IN_CODE.minutes} minutes.`,
  de: code =>
    `${code} ist Ihr Serialwright-Code für Mitteilungen an diese Nummer. Er gilt ${SIGN_IN_CODE.minutes} Minuten lang.`,
  es: code =>
    `${code} es su clave de Serialwright para recibir avisos en este teléfono. Vale ${SIGN_IN_CODE.minutes} minutos.`,
  fr: code =>
    `${code} est votre code Serialwright pour recevoir les alertes à ce numéro. Il est valable ${SIGN_IN_CODE.minutes} minutes.`,
  it: code =>
    `${code} è il suo codice Serialwright per ricevere gli avvisi a questo numero. Vale ${SIGN_IN_CODE.minutes} minuti.`,
};

/** Commits separately from the request, so that the quota is consumed before anything is sent. */
function createChallenge(
  { server, caller, now }: Context,
  phone: string,
): Promise<string> {
  const { id: userId, orgId } = caller;
  return atomically(server.db, async work => {
    const usage = { purpose: 'code', phone, userId, orgId } as const;
    await work.get(smsChallenges, userId);
    if (!(await tryConsumeSmsQuota({ server, work, now }, usage))) {
      throw new Refusal('tooManySmsCodes');
    }
    const code = generateCode(SIGN_IN_CODE);
    const validUntil = now + SIGN_IN_CODE.minutes * MINUTE;
    work.put(smsChallenges, {
      id: userId,
      phone,
      codeHash: sign(server, ['smsCode', userId, phone, code]),
      remainingAttempts: SIGN_IN_CODE.tries,
      validUntil,
      expireAt: new Date(validUntil),
    });
    return code;
  });
}

export const verificationHandlers = [
  handle(getSmsAvailability, {
    apply: async ({ server }) => ({ available: server.smsSender !== null }),
  }),

  handle(sendSmsCode, {
    async apply(context, { phone }) {
      const { server, work, caller } = context;
      if (!server.smsSender) {
        throw new Refusal('smsUnavailable');
      }
      await requireSmsDestination(phone, server.settings.SMS_COUNTRIES);
      const code = await createChallenge(context, phone);
      const language = work.current(users, caller.id)?.language ?? '';
      const text = CODE_TEXTS[supportedLanguage(language)](code);
      try {
        await server.smsSender.send({ to: phone, text });
      } catch (error) {
        logger.error('Sending an SMS code failed.', { cause: String(error) });
        throw new Refusal('smsNotSent');
      }
      return null;
    },
  }),

  handle(verifySmsCode, {
    async apply({ server, work, caller: { id }, now }, { code }) {
      const [challenge] = await Promise.all([
        work.get(smsChallenges, id),
        work.get(smsNumbers, id),
      ]);
      if (!challenge?.remainingAttempts || challenge.validUntil <= now) {
        throw new Refusal('smsCodeExpired');
      }
      const { phone, codeHash, remainingAttempts } = challenge;
      const verified = isSigned(server, ['smsCode', id, phone, code], codeHash);
      if (verified) {
        work.put(smsNumbers, { id, userId: id, phone, verifiedAt: now });
        work.remove(smsChallenges, id);
      } else {
        work.put(smsChallenges, {
          ...challenge,
          remainingAttempts: remainingAttempts - 1,
        });
      }
      return { verified };
    },
  }),

  handle(removeSmsNumber, {
    async apply({ work, caller }) {
      work.remove(smsNumbers, caller.id);
      work.remove(smsChallenges, caller.id);
      return null;
    },
  }),
];
