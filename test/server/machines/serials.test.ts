import { expect, test } from 'vitest';
import { addMachine } from '@models/machines/MachineOperations';
import { machinesBySerial } from '@models/machines/MachineQueries';
import {
  historyOf,
  openWorkshop,
  refusalOf,
  storedAll,
} from '../../support/workshop';

test('ten simultaneous registrations of one serial leave one machine', async () => {
  const { admin, modelId, orgId } = await openWorkshop();
  const outcomes = await Promise.all(
    Array.from({ length: 10 }, () =>
      refusalOf(admin.run(addMachine, { serial: ' a/007 ', modelId })),
    ),
  );

  expect(outcomes.filter(code => code === 'duplicateSerial')).toHaveLength(9);
  const found = await storedAll(
    machinesBySerial({ orgId }, { from: 'A/007', to: 'A/007' }),
  );
  expect(found).toHaveLength(1);
  expect(await historyOf(found[0].id)).toMatchObject([
    { seq: 1, kind: 'machine.added' },
  ]);
});
