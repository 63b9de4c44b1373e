import { profiles, type User, users } from '@models/accounts/User';
import type { UnitOfWork } from '@server/pipeline/unitOfWork';
import { updateStaffRoster } from './staffRoster';

/** Writes a user together with the profile that others see, and the staff roster. */
export async function saveUser(work: UnitOfWork, user: User): Promise<void> {
  const { id, orgId, role, customerId, displayName, active } = user;
  work.put(users, user);
  work.merge(profiles, id, { orgId, role, customerId, displayName, active });
  await updateStaffRoster(work, user);
}
