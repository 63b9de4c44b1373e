import { z } from 'zod';
import { ROLES } from '@models/accounts/User';
import type { Stored } from '@models/common/Collection';
import { idSchema } from '@models/common/Fields';
import { defineRequest } from '@models/common/Operation';

/** The result of `buildPrefetchQuery` for the caller. Staff need the maintenance module. */
export const getPrefetchBundle = defineRequest({
  type: 'prefetch.getBundle',
  roles: ROLES,
  payload: z.object({ knownRevision: idSchema.nullable() }),
  /** Null if `knownRevision` is current. */
  result: z.custom<{ revision: string; records: Stored[] } | null>(),
});
