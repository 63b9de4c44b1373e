import { z } from 'zod';
import { nameSchema, timeZoneSchema } from '@models/common/Fields';
import { defineCommand } from '@models/common/Operation';
import { MODULES } from './Organization';

export const renameOrganization = defineCommand({
  type: 'organization.rename',
  roles: ['admin'],
  payload: z.object({ name: nameSchema }),
  result: z.null(),
});

export const setTimeZone = defineCommand({
  type: 'organization.setTimeZone',
  roles: ['admin'],
  payload: z.object({ timeZone: timeZoneSchema }),
  result: z.null(),
});

/** Changes one module, so that two admins never overwrite each other's toggles. */
export const setModuleEnabled = defineCommand({
  type: 'organization.setModuleEnabled',
  roles: ['admin'],
  payload: z.object({ module: z.enum(MODULES), enabled: z.boolean() }),
  result: z.null(),
});

export const hideSetupSteps = defineCommand({
  type: 'organization.hideSetup',
  roles: ['admin'],
  payload: z.object({}),
  result: z.null(),
});
