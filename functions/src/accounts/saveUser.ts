import { profiles, type User, users } from '@models/accounts/User';
import type { UnitOfWork } from '@server/pipeline/unitOfWork';

/** Writes a user together with the profile that others see. */
export function saveUser(work: UnitOfWork, user: User): void {
  const { id, orgId, role, customerId, displayName, active } = user;
  work.put(users, user);
  work.merge(profiles, id, { orgId, role, customerId, displayName, active });
}
