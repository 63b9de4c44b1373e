import { without } from 'es-toolkit';
import { expect, test } from 'vitest';
import { MODULES, organizations } from '@models/accounts/Organization';
import {
  renameOrganization,
  setModuleEnabled,
} from '@models/accounts/OrganizationOperations';
import { HOUR } from '@models/common/Time';
import { getOnCallStatus } from '@models/onCall/OnCallOperations';
import { addOwnShift } from '../../support/onCall';
import { openWorkshop, refusalOf, stored } from '../../support/workshop';

test('an admin renames the organisation', async () => {
  const { admin, orgId } = await openWorkshop();
  await admin.run(renameOrganization, { name: ' Example Presses ' });

  expect((await stored(organizations, orgId))?.name).toBe('Example Presses');
});

test('a disabled module is refused, and returns with its data', async () => {
  const { admin, agent } = await openWorkshop();
  const getStatus = () => agent.run(getOnCallStatus, { machineId: null });
  await addOwnShift(agent, Date.now() - HOUR, Date.now() + HOUR);

  await admin.run(setModuleEnabled, { module: 'onCall', enabled: false });
  expect(await refusalOf(getStatus())).toBe('moduleOff');

  await admin.run(setModuleEnabled, { module: 'onCall', enabled: true });
  expect((await getStatus()).shifts).toHaveLength(1);
});

test('concurrent toggles of two modules both apply', async () => {
  const { admin, orgId } = await openWorkshop();
  await Promise.all([
    admin.run(setModuleEnabled, { module: 'iot', enabled: false }),
    admin.run(setModuleEnabled, { module: 'academy', enabled: false }),
  ]);

  expect((await stored(organizations, orgId))?.enabledModules).toEqual(
    without(MODULES, 'iot', 'academy'),
  );
});
