import type { Page } from '@playwright/test';
import { addMachine, deleteMachine } from '@models/machines/MachineOperations';
import { ticketsByUrgency } from '@models/tickets/TicketQueries';
import { raise, resolve } from '../../support/tickets';
import { historyOf, openWorkshop, storedAll } from '../../support/workshop';
import { lookUp, machineCards, openScanner } from '../machines/steps';
import { button, field, signIn } from '../support/signIn';
import { t } from '../support/strings';
import { expect, test } from '../support/test';
import {
  attach,
  card,
  choose,
  expectListed,
  platePhoto,
  shown,
  textFile,
} from './support';

const listTickets = (orgId: string) => storedAll(ticketsByUrgency({ orgId }));

const readCachedMachines = (page: Page, userId: string) =>
  page.evaluate(
    path =>
      new Promise<string>(onResult => {
        const openRequest = indexedDB.open('serialwright-texts');
        openRequest.onsuccess = () => {
          const transaction = openRequest.result.transaction('texts');
          const request = transaction.objectStore('texts').get(path);
          request.onsuccess = () => onResult(request.result ?? '');
        };
      }),
    `cache/${userId}/records/machines.json`,
  );

test('acceptance 10: a ticket written offline syncs once, with its photo', async ({
  page,
  context,
}) => {
  const { operator, orgId, machineId } = await openWorkshop();
  await signIn(page, operator, `/tickets?machineId=${machineId}`);
  await button(page, 'Remove the filter SN-001').click();

  await context.setOffline(true);
  await button(page, 'New ticket').first().click();
  await choose(page, 'Machine', 'SN-001');
  await field(page, 'Title').fill('No signal in hall 3');
  await attach(page, 'library', [await platePhoto()]);
  await expect(button(page, 'Open plate.png')).toBeVisible();
  await button(page, 'Send ticket').dblclick();

  await expect(page).toHaveURL(/\/tickets\/[\w-]+$/);
  await expect(shown(page, 'Not sent yet').first()).toBeVisible();
  await button(page, 'Back').click();
  await expectListed(page, ['No signal in hall 3']);
  await expect(shown(page, 'Not sent yet')).toBeVisible();
  expect(await listTickets(orgId)).toEqual([]);

  await context.setOffline(false);
  await expect(card(page, '#1').getByTestId('sla-green')).toBeVisible();
  await expectListed(page, ['No signal in hall 3']);
  const storedTickets = await listTickets(orgId);
  expect(storedTickets).toMatchObject([
    { number: 1, files: [{ name: 'plate.png' }] },
  ]);
  expect(storedTickets[0].writtenAt).toBeLessThan(storedTickets[0].createdAt);
  const kinds = (await historyOf(machineId)).map(({ kind }) => kind);
  expect(kinds.filter(kind => kind === 'ticket.opened')).toHaveLength(1);
});

test('offline, a ticket can be written for a machine that no screen has shown', async ({
  page,
  context,
}) => {
  const { admin, operator, orgId, modelId, customerId } = await openWorkshop();
  for (const serial of ['SN-003', 'SN-004', 'SN-005', 'SN-006']) {
    await admin.run(addMachine, { serial, modelId, customerId });
  }
  await signIn(page, operator);
  await expect(machineCards(page).last()).toContainText('SN-005');
  await expect
    .poll(() => readCachedMachines(page, operator.id))
    .toContain('SN-006');
  await context.setOffline(true);

  await openScanner(page);
  await lookUp(page, 'SN-006');
  await button(page, 'New ticket').click();
  await expect(field(page, 'Title')).toBeFocused();
  await page.keyboard.type('Ram is slow');
  await button(page, 'Send ticket').click();

  await context.setOffline(false);
  await expect
    .poll(() => listTickets(orgId))
    .toMatchObject([{ serial: 'SN-006', title: 'Ram is slow' }]);
});

test('from the scan, the form names an open ticket and keeps its draft past limits and leaving', async ({
  page,
  showPlate,
}) => {
  const { operator, orgId, machineId } = await openWorkshop();
  await raise(operator, machineId, { title: 'Oil leak', priority: 'high' });
  await showPlate(page, 'SN-001');
  await signIn(page, operator, '/scan');
  await button(page, 'New ticket').click();
  await expect(field(page, 'Title')).toBeFocused();
  await expect(button(page, '#1 Oil leak')).toBeVisible();

  const oversizedTitle = 'x'.repeat(201);
  await field(page, 'Title').fill(oversizedTitle);
  const logFiles = Array.from({ length: 11 }, (_, index) =>
    textFile(`${index}.log`),
  );
  await attach(page, 'files', [textFile('blank.log', ''), ...logFiles]);
  await expect(page.getByRole('alert')).toContainText('blank.log is empty.');
  await expect(page.getByRole('alert')).toContainText('Only 10 files fit');
  await button(page, 'Send ticket').click();
  await expect(shown(page, 'Use at most 200 characters.')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'New ticket').click();
  await expect(field(page, 'Title')).toHaveValue(oversizedTitle);
  await button(page, 'Remove 0.log').click();
  await field(page, 'Title').fill('Ram is slow');
  await button(page, 'Send ticket').click();
  await expect
    .poll(() => listTickets(orgId))
    .toMatchObject([
      {},
      {
        title: 'Ram is slow',
        files: logFiles.slice(1, 10).map(({ name }) => ({ name })),
      },
    ]);

  await button(page, 'Back').click();
  await button(page, 'New ticket').click();
  await expect(field(page, 'Title')).toBeEmpty();
});

test('a refused ticket stays with its reason, and can be corrected or discarded', async ({
  page,
}) => {
  const { admin, orgId, machineId, other } = await openWorkshop();
  await raise(admin, machineId).then(id => resolve(admin, id));
  await signIn(page, admin, `/tickets?machineId=${machineId}`);
  await admin.run(deleteMachine, { machineId });

  async function sendRefusedTicket(title: string) {
    await button(page, 'New ticket').first().click();
    await field(page, 'Title').fill(title);
    await page.getByRole('radio', { name: 'Phone' }).click();
    await attach(page, 'files', [textFile('call.txt')]);
    await expect(button(page, 'Open call.txt')).toBeVisible();
    await button(page, 'Send ticket').click();
    await expect(button(page, 'Send again')).toBeVisible();
    await button(page, 'Back').click();
    await expectListed(page, [title]);
    await expect(page.getByRole('alert')).toContainText(
      t('machines:refusals.machineArchived'),
    );
  }

  await sendRefusedTicket('Sent by mistake');
  await button(page, 'Discard').click();
  await button(page.getByRole('dialog'), 'Discard').click();
  await expectListed(page, []);

  await sendRefusedTicket('Wrong machine');
  await test.step('discarded edits leave the entry unchanged', async () => {
    await button(page, 'Edit').click();
    await button(page, 'Remove call.txt').click();
    await button(page, 'Back').click();
    await button(page.getByRole('dialog'), 'Discard').click();
  });
  await button(page, 'Edit').click();
  await choose(page, 'Machine', 'SN-002');
  await choose(page, 'Reported by', 'South Operator');
  await button(page, 'Send ticket').click();
  await expect
    .poll(async () => (await listTickets(orgId))[0])
    .toMatchObject({
      number: 2,
      title: 'Wrong machine',
      serial: 'SN-002',
      channel: 'phone',
      requester: { id: other.operator.id },
      files: [{ name: 'call.txt' }],
    });
});
