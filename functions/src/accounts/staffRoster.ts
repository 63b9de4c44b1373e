import { isStaff } from '@models/accounts/Access';
import { profilesByName } from '@models/accounts/AccountQueries';
import { type Role, STAFF_ROLES, type User } from '@models/accounts/User';
import { defineCollection } from '@models/common/Collection';
import type { UnitOfWork } from '@server/pipeline/unitOfWork';

/** An organisation's active staff, so that alerting all of them takes one read. `id` is the organisation's. */
interface StaffRoster {
  id: string;
  orgId: string;
  members: { id: string; role: Role }[];
}

export const staffRosters = defineCollection<StaffRoster>('staffRosters', {
  unindexed: ['members'],
});

/** About as many as fit in one document. */
const MAX_MEMBER_COUNT = 10_000;

/** Builds and stores the roster of an organisation that has none yet. */
export async function loadStaffRoster(
  work: UnitOfWork,
  orgId: string,
): Promise<StaffRoster> {
  const stored = await work.get(staffRosters, orgId);
  if (stored) {
    return stored;
  }
  const staff = await work.query({
    ...profilesByName({ orgId, role: STAFF_ROLES, active: true }),
    pageSize: MAX_MEMBER_COUNT,
  });
  const members = staff.map(({ id, role }) => ({ id, role: role as Role }));
  const roster = { id: orgId, orgId, members };
  work.put(staffRosters, roster);
  return roster;
}

export async function updateStaffRoster(
  work: UnitOfWork,
  { id, orgId, role, active }: User,
): Promise<void> {
  if (!orgId || !role) {
    return;
  }
  const roster = await loadStaffRoster(work, orgId);
  const others = roster.members.filter(member => member.id !== id);
  if (active && isStaff({ role })) {
    work.put(staffRosters, { ...roster, members: [...others, { id, role }] });
  } else if (others.length < roster.members.length) {
    work.put(staffRosters, { ...roster, members: others });
  }
}
