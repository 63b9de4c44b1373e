import {
  invitesMatching,
  profilesByName,
} from '@models/accounts/AccountQueries';
import { hideSetupSteps } from '@models/accounts/OrganizationOperations';
import { type Role, STAFF_ROLES } from '@models/accounts/User';
import type { InputOf } from '@models/common/Operation';
import type { Query } from '@models/common/Query';
import { machinesBySerial } from '@models/machines/MachineQueries';
import { mailboxByOrganization } from '@models/mail/Mailbox';
import { documentsByTitle } from '@models/manuals/Document';
import { firstPolicy } from '@models/plans/FirstPolicy';
import { slaPolicies } from '@models/plans/Subscription';
import {
  type Confirmation,
  useConfirmation,
} from '@viewmodels/common/ConfirmationViewModel';
import { useList, useRecord } from '@viewmodels/common/LiveViewModel';
import {
  useMember,
  useOrganization,
} from '@viewmodels/common/SessionViewModel';

export type SetupStep =
  | 'machines'
  | 'manuals'
  | 'terms'
  | 'team'
  | 'customers'
  | 'mailbox';

/** Whether each step is done; null until the server has answered. */
type SetupProgress = Record<SetupStep, boolean | null>;

export function useIsSetupShown(): boolean {
  const { role } = useMember();
  const organization = useOrganization();
  return role === 'admin' && !!organization && !organization.isSetupHidden;
}

/** Reads at most `count` records. */
function useHasRecords(query: Query | null, count = 1): boolean | null {
  const { items, phase } = useList(query && { ...query, pageSize: count });
  if (items.length >= count) {
    return true;
  }
  return phase === 'ready' ? false : null;
}

function useHasInvited(
  role: readonly Role[],
  memberCount: number,
): boolean | null {
  const { orgId } = useMember();
  const hasMembers = useHasRecords(
    profilesByName({ orgId, role, active: true }),
    memberCount,
  );
  const hasInvites = useHasRecords(
    hasMembers === false ? invitesMatching({ orgId, role }) : null,
  );
  return hasMembers === false ? hasInvites : hasMembers;
}

export function useSetup(): {
  progress: SetupProgress;
  hiding: Confirmation<InputOf<typeof hideSetupSteps>>;
} {
  const { orgId } = useMember();
  const hasManualsModule =
    useOrganization()?.enabledModules.includes('manuals');
  const policy = useRecord(slaPolicies, orgId).record;
  return {
    progress: {
      machines: useHasRecords(machinesBySerial({ orgId })),
      manuals: useHasRecords(
        hasManualsModule ? documentsByTitle({ orgId }) : null,
      ),
      terms: policy && policy.revision !== firstPolicy(orgId).revision,
      // The admin is the team's first member.
      team: useHasInvited(STAFF_ROLES, 2),
      customers: useHasInvited(['customer'], 1),
      mailbox: useHasRecords(mailboxByOrganization({ orgId })),
    },
    hiding: useConfirmation(hideSetupSteps),
  };
}
