import { openWorkshop } from '../../support/workshop';
import { button, field, signIn } from '../support/signIn';
import { expect, test } from '../support/test';
import {
  firstAdmin,
  lookUp,
  machineCards,
  openScanner,
  pick,
  pickNew,
  serialField,
  shown,
} from './steps';

test('acceptance 1: a new organisation’s Home is empty and leads to the first machine', async ({
  page,
}) => {
  await signIn(page, await firstAdmin());
  await expect(shown(page, 'No machines yet')).toBeVisible();
  await expect(shown(page, 'No open tickets')).toBeVisible();

  await button(page, 'Add machine').click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Fill this in.')).toHaveCount(2);
  await serialField(page).fill(' 24/007a ');
  await pickNew(page, 'model', 'Press P200');
  await pickNew(page, 'customer', 'North Plant');
  await page.getByLabel('Install date', { exact: true }).fill('2024-03-01');
  await button(page, 'Save').click();

  for (const fact of ['24/007A', 'Mar 1, 2024', 'Press P200', 'North Plant']) {
    await expect(shown(page, fact)).toBeVisible();
  }
  await button(page, 'Back').click();
  await expect(machineCards(page)).toHaveText([/24\/007A/]);
});

test('acceptance 2: a scanned or typed " sn-001 " opens SN-001, offline too', async ({
  page,
  context,
  showPlate,
}) => {
  const { operator, machineId } = await openWorkshop();
  const expectMachineAndGoBack = async () => {
    await expect(page).toHaveURL(`/machines/${machineId}`);
    await expect(shown(page, 'SN-001')).toBeVisible();
    await expect(button(page, 'Ask the manual')).toBeVisible();
    await button(page, 'Back').click();
  };
  await signIn(page, operator);

  await showPlate(page, ' sn-001 ');
  await openScanner(page);
  await expectMachineAndGoBack();

  await context.clearPermissions();
  await context.grantPermissions([]);
  await openScanner(page);
  await expect(shown(page, 'Camera access is off')).toBeVisible();
  await lookUp(page, ' sn-001 ');
  await expectMachineAndGoBack();

  await context.setOffline(true);
  await openScanner(page);
  await lookUp(page, 'sn-777');
  await expect(shown(page, 'SN-777 is not saved on this device')).toBeVisible();
  await expect(button(page, 'Register machine')).toBeHidden();
  await lookUp(page, 'sn-001');
  await expectMachineAndGoBack();
});

test('acceptance 3: a second SN-001 is rejected, and what was typed stays', async ({
  page,
}) => {
  const { admin } = await openWorkshop();
  await signIn(page, admin, '/machines');
  await button(page, 'Add machine').click();
  await serialField(page).fill('sn-001');
  await pick(page, 'model', 'Press P200');
  await button(page, 'Save').click();
  await expect(
    shown(page, 'A machine with the serial SN-001 already exists.'),
  ).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expect(serialField(page)).toHaveValue('sn-001');
  await button(page, 'Cancel').click();
  await button(page, 'Discard').click();
  await expect(machineCards(page)).toHaveText([/SN-001/, /SN-002/]);
});

test('acceptance 11: another customer’s machine is not listed, found or opened', async ({
  page,
}) => {
  const { operator, other } = await openWorkshop();
  await signIn(page, operator, `/machines/${other.machineId}`);
  await expect(shown(page, 'Not found')).toBeVisible();
  await button(page, 'Back').click();

  await button(page, 'See all: Machines').click();
  await expect(machineCards(page)).toHaveText([/SN-001/]);
  await page.getByRole('searchbox').fill('sn-002');
  await expect(shown(page, 'No machine matches')).toBeVisible();

  await openScanner(page);
  const screenAfter = async (serial: string) => {
    await lookUp(page, serial);
    await expect(shown(page, `No machine found for ${serial}`)).toBeVisible();
    return (await page.getByTestId('serial-entry').ariaSnapshot()).replaceAll(
      serial,
      '',
    );
  };
  expect(await screenAfter('SN-999')).toBe(await screenAfter('SN-002'));

  await button(page, 'Register machine').click();
  await pick(page, 'model', 'Press P200');
  await button(page, 'Register machine').click();
  await expect(page.getByRole('alert')).toContainText(
    'could not be registered',
  );
  await expect(page.getByText('South Plant')).toHaveCount(0);
});

test('a customer registers an unknown serial, and staff confirm it', async ({
  page,
  openPhone,
  showPlate,
}) => {
  const { operator, agent } = await openWorkshop();
  const desk = await openPhone();
  await Promise.all([signIn(page, operator), signIn(desk, agent)]);

  await showPlate(page, 'NEW/0042', 'datamatrix');
  await openScanner(page);
  await button(page, 'Register machine').click();
  await pick(page, 'model', 'Press P200');
  await expect(serialField(page)).toHaveValue('NEW/0042');
  await button(page, 'Register machine').click();
  await expect(shown(page, 'Awaiting confirmation')).toBeVisible();
  await expect(button(page, 'New ticket')).toBeVisible();
  await expect(button(page, 'Ask the manual')).toBeHidden();
  await expect(button(page, 'Confirm')).toBeHidden();

  await expect(button(desk, 'Alerts (1)')).toBeVisible();
  await shown(desk, '1 machine to confirm').click();
  await expect(machineCards(desk)).toHaveText([/NEW\/0042/]);
  await machineCards(desk).click();
  await button(desk, 'Confirm').click();

  await expect(button(page, 'Ask the manual')).toBeVisible();
  await expect(shown(page, 'Awaiting confirmation')).toBeHidden();
});

test('an admin edits, archives and restores one machine, and deletes another', async ({
  page,
}) => {
  const { admin } = await openWorkshop();
  const deleteMachine = async () => {
    await button(page, 'Edit machine').click();
    await button(page, 'Delete machine').click();
    await button(page, 'Delete').click();
  };
  await signIn(page, admin, '/machines');
  await shown(page, 'SN-001').click();
  await button(page, 'Edit machine').click();
  await expect(serialField(page)).toHaveValue('SN-001');
  await field(page, 'Site').fill('Hall 2');
  await button(page, 'Save').click();
  await expect(shown(page, 'Hall 2')).toBeVisible();

  await deleteMachine();
  await expect(button(page, 'Restore machine')).toBeVisible();
  await expect(button(page, 'New ticket')).toBeHidden();
  await button(page, 'Restore machine').click();
  await expect(button(page, 'New ticket')).toBeVisible();

  await button(page, 'Back').click();
  await shown(page, 'SN-002').click();
  await deleteMachine();
  await expect(machineCards(page)).toHaveText([/SN-001/]);
});
