import { z } from 'zod';
import { inviteCodeSchema } from '@models/accounts/Invite';
import { idSchema } from '@models/common/Fields';
import { defineRequest } from '@models/common/Operation';

// Both are requests, because a command's receipt would store the code or the token.

export const RECOVERY_CODE_HOURS = 24;

/** Replaces the user's previous code. */
export const createRecoveryCode = defineRequest({
  type: 'recovery.createCode',
  roles: ['admin'],
  perMinute: 10,
  payload: z.object({ userId: idSchema }),
  result: z.object({ code: z.string() }),
});

/** Replaces the account's sign-in methods with the caller's, and returns a custom token for it. */
export const recoverAccount = defineRequest({
  type: 'recovery.redeemCode',
  roles: ['newcomer'],
  payload: z.object({ code: inviteCodeSchema }),
  result: z.object({ token: z.string() }),
});
