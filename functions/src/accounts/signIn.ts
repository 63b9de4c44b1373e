import { createHash, randomUUID } from 'node:crypto';
import * as logger from 'firebase-functions/logger';
import {
  redeemSignInCode,
  requestSignInCode,
} from '@models/accounts/AccountOperations';
import { users } from '@models/accounts/User';
import { defineCollection } from '@models/common/Collection';
import { Refusal } from '@models/common/Refusal';
import { atomically } from '@server/pipeline/atomically';
import type { Attempt } from '@server/pipeline/context';
import { handleForVisitor } from '@server/pipeline/handler';
import {
  type Applicant,
  issueCode,
  redeemCode,
  withdrawCode,
} from './signInCodes';
import { signInMail } from './signInMail';

/**
 * Ties a proven address to its user. Firebase Auth's own e-mail field is not used,
 * as a client could register someone else's address there first.
 */
export const identities = defineCollection<{ id: string; userId: string }>(
  'identities',
);

export const getIdentityId = (email: string): string =>
  createHash('sha256').update(`email:${email}`).digest('hex');

/** The id of the user with this address, who is created on their first sign-in. */
export async function findOrCreateUser(
  { work, now }: Attempt,
  { email, language }: Applicant,
): Promise<string> {
  const id = getIdentityId(email);
  const known = await work.get(identities, id);
  if (known) {
    return known.userId;
  }
  const userId = randomUUID();
  work.put(identities, { id, userId });
  work.put(users, {
    id: userId,
    email,
    language,
    displayName: '',
    orgId: null,
    role: null,
    customerId: null,
    active: true,
    phoneDialable: false,
    deletionRequestedAt: null,
    createdAt: now,
  });
  return userId;
}

export const signInHandlers = [
  // No account is looked up here, so neither the answer nor its timing shows who has one.
  handleForVisitor(requestSignInCode, {
    async apply({ server, address }, applicant) {
      const { challengeId, code } = await issueCode(server, applicant, address);
      // Sent at once and not as an effect, which would store the code.
      await server.mailer
        .send(
          signInMail(applicant.email, code, applicant.language),
          challengeId,
        )
        .catch(async error => {
          logger.error('A sign-in code was not sent.', {
            cause: String(error),
          });
          await withdrawCode(server, challengeId);
          throw new Refusal('mailUnavailable');
        });
      return { challengeId };
    },
  }),

  handleForVisitor(redeemSignInCode, {
    async apply(attempt, { challengeId, code }) {
      const applicant = await redeemCode(attempt.server, challengeId, code);
      if (!applicant) {
        throw new Refusal('wrongSignInCode');
      }
      const userId = await atomically(attempt.server.db, work =>
        findOrCreateUser({ ...attempt, work }, applicant),
      );
      return { token: await attempt.server.auth.createCustomToken(userId) };
    },
  }),
];
