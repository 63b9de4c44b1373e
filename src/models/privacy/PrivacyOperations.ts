import { z } from 'zod';
import { ROLES } from '@models/accounts/User';
import { idSchema, nameSchema } from '@models/common/Fields';
import { defineCommand } from '@models/common/Operation';
import { EXPORT_SCOPES } from './DataExport';

export type PrivacyRefusal =
  | 'deletionNotRequested'
  | 'tooManyExports'
  | 'wrongOrganizationName'
  | 'organizationDeletionStarted';

export const requestDataExport = defineCommand({
  type: 'privacy.requestExport',
  roles: ROLES,
  payload: z.object({ scope: z.enum(EXPORT_SCOPES) }),
  result: z.null(),
});

export const requestDeletion = defineCommand({
  type: 'privacy.requestDeletion',
  roles: ROLES,
  // Each request alerts every admin.
  perMinute: 3,
  payload: z.object({}),
  result: z.null(),
});

export const withdrawDeletionRequest = defineCommand({
  type: 'privacy.withdrawDeletionRequest',
  roles: ROLES,
  payload: z.object({}),
  result: z.null(),
});

export const erasePerson = defineCommand({
  type: 'privacy.erasePerson',
  roles: ['admin'],
  payload: z.object({
    /** A user or a contact. */
    personId: idSchema,
    /** Also replaces the name, addresses and numbers in texts that people typed. */
    includeTypedText: z.boolean().default(false),
  }),
  result: z.null(),
});

/** A user in no organisation has no admin to confirm a request. */
export const deleteOwnAccount = defineCommand({
  type: 'privacy.deleteOwnAccount',
  roles: ['newcomer'],
  payload: z.object({}),
  result: z.null(),
});

export const ORGANIZATION_DELETION_DAYS = 7;

export const scheduleOrganizationDeletion = defineCommand({
  type: 'privacy.scheduleOrganizationDeletion',
  roles: ['admin'],
  /** `name` is the organisation's, typed as a confirmation. */
  payload: z.object({ name: nameSchema }),
  // Each one mails every admin.
  perMinute: 3,
  result: z.null(),
});

export const cancelOrganizationDeletion = defineCommand({
  type: 'privacy.cancelOrganizationDeletion',
  roles: ['admin'],
  payload: z.object({}),
  result: z.null(),
});
