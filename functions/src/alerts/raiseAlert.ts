import { profilesByName } from '@models/accounts/AccountQueries';
import type { Role } from '@models/accounts/User';
import { alerts, type AlertSource } from '@models/alerts/Alert';
import type { Context } from '@server/pipeline/context';

/** Tells these users of an event that they may see, apart from whoever caused it. */
export function raiseAlert(
  { work }: Context,
  event: AlertSource,
  userIds: readonly string[],
): void {
  const { orgId, machineId, kind, refId, actor, at, changes, facts } = event;
  for (const userId of userIds.filter(id => id !== actor.id)) {
    const id = `${userId}_${event.id}`;
    work.put(alerts, {
      id,
      userId,
      read: false,
      orgId,
      machineId,
      kind,
      refId,
      actor,
      at,
      changes,
      facts,
    });
  }
}

export async function idsWithRole(
  { work, caller }: Context,
  roles: readonly Role[],
): Promise<string[]> {
  const found = await work.query(
    profilesByName({ orgId: caller.orgId, role: roles, active: true }),
  );
  return found.map(({ id }) => id);
}
