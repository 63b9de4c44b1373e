import { z } from 'zod';
import { idSchema, nameSchema } from '@models/common/Fields';
import { defineCommand, defineRequest } from '@models/common/Operation';
import { API_SCOPES, STAFF_ONLY_SCOPES } from './ApiKey';

/** A request, because a command's receipt would store the token. A lost response leaves an unusable key. */
export const createApiKey = defineRequest({
  type: 'apiKey.create',
  roles: ['admin'],
  perMinute: 30,
  payload: z
    .object({
      name: nameSchema,
      scopes: z
        .array(z.enum(API_SCOPES))
        .min(1, 'scopeRequired')
        .max(API_SCOPES.length),
      customerId: idSchema.nullable().default(null),
    })
    .refine(
      ({ scopes, customerId }) =>
        !customerId || !scopes.some(scope => STAFF_ONLY_SCOPES.includes(scope)),
      { path: ['scopes'], message: 'scopeNotForCustomer' },
    ),
  result: z.object({ keyId: idSchema, token: z.string() }),
});

export const revokeApiKey = defineCommand({
  type: 'apiKey.revoke',
  roles: ['admin'],
  payload: z.object({ keyId: idSchema }),
  result: z.null(),
});
