import { randomUUID } from 'node:crypto';
import { createOrganization } from '@models/accounts/AccountOperations';
import { MODULES, organizations } from '@models/accounts/Organization';
import { firstPolicy } from '@models/plans/FirstPolicy';
import { slaPolicies } from '@models/plans/Subscription';
import { handleForNewcomer } from '@server/pipeline/handler';
import { saveUser } from './saveUser';

export const organizationHandlers = [
  handleForNewcomer(createOrganization, {
    async apply({ work, user, now }, { name, displayName }) {
      const orgId = randomUUID();
      work.put(organizations, {
        id: orgId,
        name,
        enabledModules: [...MODULES],
        freeModules: [...MODULES],
        plansByModule: {},
        slaPolicyId: orgId,
        createdAt: now,
      });
      work.put(slaPolicies, firstPolicy(orgId));
      saveUser(work, { ...user, displayName, orgId, role: 'admin' });
      return { orgId };
    },
  }),
];
