import { DAY, MINUTE } from '@models/common/Time';
import {
  addMachine,
  addMachineModel,
  claimMachine,
  decideClaim,
  deleteMachine,
} from '@models/machines/MachineOperations';
import { assignPlan } from '@models/plans/PlanOperations';
import { addPlan } from '../../server/plans/support';
import { raise, reply, resolve } from '../../support/tickets';
import { openWorkshop } from '../../support/workshop';

/** A workshop with machines in every state. `machineId` has a plan and tickets. */
export async function installedBase() {
  const workshop = await openWorkshop();
  const { admin, agent, operator, other, customerId } = workshop;
  const ago = (ms: number) => ({ at: Date.now() - ms });
  const { id: modelId } = await admin.run(addMachineModel, {
    name: 'Hydraulic press HP 400',
  });
  const add = async (serial: string, site: string) =>
    (
      await admin.run(
        addMachine,
        { serial, modelId, customerId, site, installDate: '2023-04-17' },
        ago(30 * DAY),
      )
    ).machineId;
  const claim = async (serial: string) =>
    (await operator.run(claimMachine, { serial, modelId, site: 'Tool room' }))
      .machineId as string;

  const [machineId, archivedId, claimedId, rejectedId, planId] =
    await Promise.all([
      add('HP400-23/0117', 'Hall 2, stamping line 4'),
      add('HP400-09/0031', 'Hall 1'),
      claim('HP400-26/0452'),
      claim('HP400-26/0425'),
      addPlan(admin),
    ]);
  await admin.run(assignPlan, { machineId, planId }, ago(29 * DAY));
  await admin.run(decideClaim, { machineId: rejectedId, confirmed: false });
  for (const id of [machineId, archivedId]) {
    const ticketId = await raise(operator, id, {
      title: 'Oil filter warning after service',
      ...ago(3 * DAY),
    });
    await reply(
      agent,
      ticketId,
      'Reset the counter in the service menu.',
      ago(3 * DAY - 20 * MINUTE),
    );
    await resolve(agent, ticketId, ago(2 * DAY).at);
  }
  await admin.run(deleteMachine, { machineId: archivedId });
  await raise(operator, machineId, {
    title: 'Ram stops halfway down',
    priority: 'high',
    ...ago(50 * MINUTE),
  });
  await raise(other.operator, other.machineId, {
    title: 'Light curtain trips at shift start',
  });
  return { ...workshop, modelId, machineId, archivedId, claimedId, rejectedId };
}
