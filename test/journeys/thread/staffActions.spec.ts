import { addMachine } from '@models/machines/MachineOperations';
import {
  raise,
  reply,
  threadOf,
  ticketOf,
  upload,
} from '../../support/tickets';
import { openWorkshop } from '../../support/workshop';
import { button, field, signIn } from '../support/signIn';
import { expect, test } from '../support/test';
import { dialog, expectStatus, message, startAction } from './support';

test('an agent redacts a file, a message and the description, then merges the ticket', async ({
  page,
}) => {
  const { agent, operator, machineId } = await openWorkshop();
  const intoId = await raise(operator, machineId, { title: 'Ram is stuck' });
  const ticketId = await raise(operator, machineId, {
    description: 'Call me at home.',
  });
  await reply(operator, ticketId, 'The PIN is 4711.', {
    attachmentKeys: [await upload(operator, 'passport.txt')],
  });
  await signIn(page, agent, `/tickets/${ticketId}`);

  async function redactPart(
    cardText: string,
    part: string,
    expectedText: string,
  ) {
    await button(
      message(page, cardText),
      'Redact what North Operator wrote',
    ).click();
    await page.getByRole('radio', { name: part }).click();
    await button(dialog(page), 'Redact').click();
    await expect(message(page, expectedText)).toBeVisible();
  }
  await redactPart('PIN', 'passport.txt', '1 file was redacted.');
  await redactPart('PIN', 'The whole message', 'This message was redacted.');
  await redactPart('at home', 'The description', 'This text was redacted.');
  await expect(page.getByText(/4711|passport|at home/)).toHaveCount(0);
  expect(await threadOf(agent, ticketId)).toMatchObject([
    { body: '', files: [] },
  ]);

  await startAction(page, 'Merge into another ticket');
  await dialog(page).getByText('#1 Ram is stuck').click();
  await button(page, 'Merge').click();
  await expectStatus(page, 'closed');
  expect((await ticketOf(ticketId)).mergedInto).toBe(intoId);
  await button(page, 'Open #1').click();
  await expect(button(page, 'Includes #2')).toBeVisible();
});

test('an agent takes, prioritises, renames, tags, follows, links, moves and closes a ticket', async ({
  page,
}) => {
  const workshop = await openWorkshop();
  const { admin, agent, operator, machineId, modelId, customerId } = workshop;
  await admin.run(addMachine, { serial: 'SN-003', modelId, customerId });
  await raise(operator, machineId, { title: 'Pump is loud' });
  await raise(workshop.other.operator, workshop.other.machineId);
  await signIn(page, agent, `/tickets/${await raise(operator, machineId)}`);

  await button(page, 'Assign to me').click();
  await expect(button(page, 'Assignee Field Technician')).toBeVisible();

  await button(page, 'Priority Normal').click();
  await page.getByRole('radio', { name: 'Critical' }).click();
  await expect(button(page, 'Save')).toBeDisabled();
  await field(page, 'Reason').fill('The line stands still.');
  await button(page, 'Save').click();
  await expect(button(page, 'Priority Critical')).toBeVisible();

  const events = page.getByTestId('event-line');
  await events.filter({ hasText: 'stands still' }).click();
  await button(page, 'Redact the reason').click();
  await button(dialog(page), 'Redact').click();
  await expect(page.getByText('stands still')).toHaveCount(0);

  await startAction(page, 'Edit title');
  await field(dialog(page), 'Title').fill('Ram stops with E-42');
  await button(page, 'Save').click();
  await expect(events.filter({ hasText: 'Ram stops with E-42' })).toBeVisible();

  await startAction(page, 'Edit tags');
  await field(page, 'New tag').fill('Hydraulics, warranty');
  await button(page, 'Add tag').click();
  await button(page, 'Remove the tag warranty').click();
  await button(page, 'Done').click();
  await expect(button(page, 'Tags hydraulics')).toBeVisible();

  await startAction(page, 'Follow');
  await startAction(page, 'Stop following');

  await startAction(page, 'Link a ticket');
  await expect(dialog(page).getByText(/^#/)).toHaveText(['#1 Pump is loud']);
  await dialog(page).getByText('#1 Pump is loud').click();
  await expect(button(page, 'Linked to #1')).toBeVisible();

  await startAction(page, 'Move to another machine');
  await page.getByRole('button', { name: /^Machine:/ }).click();
  await page.getByRole('radio', { name: 'SN-003' }).click();
  await button(page, 'Move').click();
  await expect(button(page, 'Machine SN-003 · Press P200')).toBeVisible();

  await page.getByTestId('ticket-status').click();
  await expect(dialog(page).getByRole('group').getByRole('button')).toHaveText([
    /Wait for the customer/,
    /Resolve/,
    /Close as duplicate/,
  ]);
  await dialog(page).getByText('Close as duplicate').click();
  await field(page, 'Reason').fill('Same as #1.');
  await button(page, 'Close ticket').click();
  await expectStatus(page, 'closed');
});

test('a saved reply is filled in from the ticket and brings its status', async ({
  page,
}) => {
  const { agent, operator, machineId } = await openWorkshop();
  await signIn(page, agent, `/tickets/${await raise(operator, machineId)}`);
  await button(page, 'Insert a saved reply').click();
  await button(page, 'New saved reply').click();
  await field(page, 'Name').fill('Ask for a photo');
  await field(page, 'Text').fill('Hello {requester}, please photograph ');
  await button(page, 'Serial').click();
  await page.getByRole('radio', { name: 'Waiting for customer' }).click();
  await button(page, 'Save').click();

  await button(page, 'Insert a saved reply').click();
  await dialog(page).getByText('Ask for a photo').click();
  await button(page, 'Send and wait').click();
  await expectStatus(page, 'waiting_customer');
  await expect(
    message(page, 'Hello North Operator, please photograph SN-001'),
  ).toBeVisible();

  await page.goto('/saved-replies');
  await page.getByText('Ask for a photo').click();
  await button(page, 'Delete').click();
  await button(dialog(page), 'Delete').click();
  await expect(page.getByText('No saved replies yet')).toBeVisible();
});
