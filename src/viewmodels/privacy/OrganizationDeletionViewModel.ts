import { mayRun } from '@models/common/Operation';
import {
  cancelOrganizationDeletion,
  scheduleOrganizationDeletion,
} from '@models/privacy/PrivacyOperations';
import {
  type NameEditor,
  useNameEditor,
} from '@viewmodels/common/DialogFormViewModel';
import { useOperation } from '@viewmodels/common/OperationViewModel';
import {
  useMember,
  useOrganization,
} from '@viewmodels/common/SessionViewModel';

interface OrganizationDeletion {
  organizationName: string;
  isScheduled: boolean;
  /** Asks for the organisation's name. */
  confirmation: NameEditor;
  cancellation: { busy: boolean; error: string | undefined; run(): void };
}

/** Null for a member who may not delete the organisation. */
export function useOrganizationDeletion(): OrganizationDeletion | null {
  const member = useMember();
  const organization = useOrganization();
  const confirmation = useNameEditor(
    '',
    useOperation(scheduleOrganizationDeletion),
  );
  const cancellation = useOperation(cancelOrganizationDeletion);

  return organization && mayRun(member, scheduleOrganizationDeletion)
    ? {
        organizationName: organization.name,
        isScheduled: Boolean(organization.deletionDueAt),
        confirmation,
        cancellation: { ...cancellation, run: () => cancellation.run({}) },
      }
    : null;
}
