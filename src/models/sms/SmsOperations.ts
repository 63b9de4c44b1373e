import { z } from 'zod';
import { ROLES } from '@models/accounts/User';
import { defineCommand, defineRequest } from '@models/common/Operation';
import { phoneFieldsSchema } from '@models/common/PhoneNumber';
import { shortCodeSchema } from '@models/signIn/SignInOperations';

export type SmsRefusal =
  | 'smsUnavailable'
  | 'smsNotSent'
  | 'notMobileNumber'
  | 'smsCountryBlocked'
  | 'tooManySmsCodes'
  | 'smsCodeExpired';

/** Whether the host has configured an SMS gateway. */
export const getSmsAvailability = defineRequest({
  type: 'sms.getAvailability',
  roles: ROLES,
  perMinute: 60,
  payload: z.object({}),
  result: z.object({ available: z.boolean() }),
});

/** Replaces the user's pending code. A verified number stays in use until the new one is verified. */
export const sendSmsCode = defineRequest({
  type: 'sms.sendCode',
  roles: ROLES,
  perMinute: 10,
  payload: phoneFieldsSchema,
  result: z.null(),
});

/** A wrong code is a result and not a refusal, because a refusal would roll back the attempt count. */
export const verifySmsCode = defineCommand({
  type: 'sms.verifyCode',
  roles: ROLES,
  payload: z.object({ code: shortCodeSchema }),
  result: z.object({ verified: z.boolean() }),
});

export const removeSmsNumber = defineCommand({
  type: 'sms.removeNumber',
  roles: ROLES,
  payload: z.object({}),
  result: z.null(),
});
