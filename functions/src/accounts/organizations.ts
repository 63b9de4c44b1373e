import { randomUUID } from 'node:crypto';
import { createOrganization } from '@models/accounts/AccountOperations';
import {
  MODULES,
  type Organization,
  organizations,
  toggleModule,
} from '@models/accounts/Organization';
import {
  hideSetupSteps,
  renameOrganization,
  setModuleEnabled,
  setTimeZone,
} from '@models/accounts/OrganizationOperations';
import { firstPolicy } from '@models/plans/FirstPolicy';
import { slaPolicies } from '@models/plans/Subscription';
import { type Context, loadOrganization } from '@server/pipeline/context';
import { handle, handleForNewcomer } from '@server/pipeline/handler';
import { saveUser } from './saveUser';

async function updateOrganization(
  context: Context,
  getChanges: (organization: Organization) => Partial<Organization>,
): Promise<null> {
  const organization = await loadOrganization(context);
  context.work.put(organizations, {
    ...organization,
    ...getChanges(organization),
  });
  return null;
}

export const organizationHandlers = [
  handleForNewcomer(createOrganization, {
    async apply({ work, user, now }, { name, displayName, timeZone }) {
      const orgId = randomUUID();
      work.put(organizations, {
        id: orgId,
        name,
        enabledModules: [...MODULES],
        freeModules: [...MODULES],
        plansByModule: {},
        slaPolicyId: orgId,
        ...(timeZone && { timeZone }),
        createdAt: now,
      });
      work.put(slaPolicies, firstPolicy(orgId));
      await saveUser(work, { ...user, displayName, orgId, role: 'admin' });
      return { orgId };
    },
  }),

  handle(renameOrganization, {
    apply: (context, { name }) => updateOrganization(context, () => ({ name })),
  }),

  handle(setTimeZone, {
    apply: (context, { timeZone }) =>
      updateOrganization(context, () => ({ timeZone })),
  }),

  handle(setModuleEnabled, {
    apply: (context, { module, enabled }) =>
      updateOrganization(context, ({ enabledModules }) => ({
        enabledModules: toggleModule(enabledModules, module, enabled),
      })),
  }),

  handle(hideSetupSteps, {
    apply: context =>
      updateOrganization(context, () => ({ isSetupHidden: true })),
  }),
];
