import { organizations } from '@models/accounts/Organization';
import {
  addCustomer,
  addMachine,
  addMachineModel,
} from '@models/machines/MachineOperations';
import { raise } from '../../support/tickets';
import { openWorkshop, overwrite } from '../../support/workshop';
import { machineCards } from '../machines/steps';
import { button, signIn } from '../support/signIn';
import { expect, test } from '../support/test';

test('Home shows the next deadlines and follows changes', async ({ page }) => {
  const { admin, orgId, machineId } = await openWorkshop();
  for (const name of ['A', 'B', 'C', 'D', 'E', 'F', 'G'].reverse()) {
    const [model, customer] = await Promise.all([
      admin.run(addMachineModel, { name }),
      admin.run(addCustomer, { name }),
    ]);
    const added = await admin.run(addMachine, {
      serial: `${name}-1`,
      modelId: model.id,
      customerId: customer.id,
    });
    await raise(admin, added.machineId, { title: `Fault ${name}` });
  }

  await signIn(page, admin);
  const tickets = page.getByTestId('ticket-card');
  await expect(tickets).toHaveText([/Fault G.*G-1 · G/, /Fault F/, /Fault E/]);
  await expect(machineCards(page)).toHaveText([/A-1/, /B-1/, /C-1/, /D-1/]);
  await expect(button(page, '7 Open tickets')).toBeVisible();

  await raise(admin, machineId, { title: 'Line down', priority: 'critical' });
  await expect(tickets).toHaveText([/Line down/, /Fault G/, /Fault F/]);
  await expect(button(page, '8 Open tickets')).toBeVisible();

  await expect(button(page, 'Documents')).toBeVisible();
  await overwrite(organizations, orgId, { enabledModules: ['knowledge'] });
  await expect(button(page, 'Documents')).toBeHidden();
  await expect(button(page, 'Ask the manual')).toBeHidden();
  await expect(button(page, 'Knowledge base')).toBeVisible();
});
