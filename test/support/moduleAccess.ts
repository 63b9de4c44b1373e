import type { Module } from '@models/accounts/Organization';
import { setModuleEnabled } from '@models/accounts/OrganizationOperations';
import type { Operation } from '@models/common/Operation';
import { setModuleFree } from '@models/plans/PlanOperations';
import { UnitOfWork } from '@server/pipeline/unitOfWork';
import { handlerFor } from '@server/subjects';
import type { Actor } from '../../dev/sample/actors';
import { refusalOf, type Workshop } from './workshop';

export const disableModule = ({ admin }: Workshop, module: Module) =>
  admin.run(setModuleEnabled, { module, enabled: false });

export const makeModulePaid = ({ admin }: Workshop, module: Module) =>
  admin.run(setModuleFree, { module, free: false });

/** Calls the handler with no payload, because the role and module checks precede any use of it. */
export function getAdmissionRefusal(
  { server }: Workshop,
  actor: Actor,
  { type }: Pick<Operation, 'type'>,
) {
  const attempt = {
    server,
    work: new UnitOfWork(server.db),
    now: server.now(),
  };
  const sender = { type: 'user', id: actor.id } as const;
  return refusalOf(handlerFor(type)!.run(attempt, sender, null));
}
