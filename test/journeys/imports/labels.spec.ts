import { buildLabelLink } from '@models/labels/LabelLink';
import { cropLabel } from '../../support/labels';
import { openWorkshop } from '../../support/workshop';
import { shown } from '../machines/steps';
import { signIn } from '../support/signIn';
import { expect, test } from '../support/test';
import { downloadFile } from './support';

test('a label from the PDF, shown to the camera, opens its machine', async ({
  page,
  showPlate,
}) => {
  const { agent, other } = await openWorkshop();
  await signIn(page, agent, '/labels');
  const pdf = await downloadFile(page, 'Create PDF');

  await showPlate(page, await cropLabel(pdf, 'L7160', 1));
  await page.goto('/scan');

  await expect(page).toHaveURL(`/machines/${other.machineId}`);
  await expect(shown(page, 'SN-002')).toBeVisible();
});

test("a label's link opens its machine in a browser after sign-in", async ({
  page,
}) => {
  const { server, operator, machineId } = await openWorkshop();
  await signIn(
    page,
    operator,
    buildLabelLink(server.settings.APP_URL, machineId),
  );

  await expect(page).toHaveURL(`/machines/${machineId}`);
  await expect(shown(page, 'SN-001')).toBeVisible();
});

test('a GS1 DataMatrix opens the machine with its serial', async ({
  page,
  showPlate,
}) => {
  const { operator, machineId } = await openWorkshop();
  await showPlate(
    page,
    '(01)09506000134352(10)LOT21(21)SN-001',
    'gs1datamatrix',
  );
  await signIn(page, operator, '/scan');

  await expect(page).toHaveURL(`/machines/${machineId}`);
});
