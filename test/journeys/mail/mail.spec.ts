import { deleteMachine } from '@models/machines/MachineOperations';
import { openServer } from '@server/openServer';
import { waitForMail } from '../../support/mailbox';
import {
  composeMail,
  createMessageId,
  signIntakeRequest,
} from '../../support/mailSamples';
import {
  createMailboxFields,
  openMailWorkshop,
} from '../../support/serviceMailbox';
import { raise, resolve } from '../../support/tickets';
import { openWorkshop } from '../../support/workshop';
import { pick } from '../machines/steps';
import { shown } from '../queues/support';
import { button, field, signIn } from '../support/signIn';
import { t } from '../support/strings';
import { expect, test } from '../support/test';
import { dialog, message, send } from '../thread/support';
import {
  fillMailboxForm,
  getTriageCard,
  openRecipients,
  toggleImap,
} from './support';

test('an admin connects the mailbox, triages a mail and continues by mail', async ({
  page,
  request,
}) => {
  const { admin, orgId } = await openWorkshop();
  const from = `night-${orgId}@plant.example`.toLowerCase();
  const cc = `lead-${orgId}@plant.example`.toLowerCase();
  await signIn(page, admin);
  await button(page, t('settings:title')).click();
  await button(page, t('mail:title')).click();
  await fillMailboxForm(page);
  await toggleImap(page);
  await button(page, t('mail:test.run')).click();
  await expect(shown(page, t('mail:test.passed'))).toBeVisible();
  await button(page, t('save')).click();
  await dialog(page).getByRole('button').click();
  await expect(field(page, t('mail:account.password'))).toHaveValue('');

  await button(page, t('mail:intake.enable.label')).click();
  await button(page, t('mail:intake.confirm')).click();
  const secret = await page.getByTestId('api-token').innerText();
  const intakeUrl = await page.getByTestId('intake-url').innerText();
  async function postMail(options: Parameters<typeof composeMail>[0]) {
    const data = await composeMail({ from, ...options });
    const headers = signIntakeRequest(secret, data);
    await expect(await request.post(intakeUrl, { data, headers })).toBeOK();
  }
  const messageId = createMessageId();
  await postMail({ cc, messageId, text: 'It stops at 120 mm.' });

  await page.goto('/');
  await page.getByText(t('triage:waitingCount', { count: 1 })).click();
  await getTriageCard(page, 'Ram stops halfway').click();
  await pick(page, 'machine', 'SN-001');
  await button(page, t('triage:convert.submit')).click();
  await expect(message(page, 'It stops at 120 mm.')).toBeVisible();

  await openRecipients(page);
  await button(page, `${t('contacts:cc.approve')} ${cc}`).click();
  await expect(page.getByRole('checkbox', { name: cc })).toBeChecked();
  await button(page, t('ui:done')).click();
  await send(page, 'everyone', 'What is the pressure?');
  const reply = await waitForMail(from, { matching: /What is the pressure/ });
  expect(reply.headers['in-reply-to']).toBe(messageId);
  await waitForMail(cc, { matching: /What is the pressure/ });

  await postMail({
    inReplyTo: reply.headers['message-id'],
    text: '180 bar\n\n> What is the pressure?',
  });
  const answer = message(page, '180 bar');
  await expect(answer).not.toContainText('What is the pressure?');
  await button(answer, t('mail:original.show')).click();
  await expect(dialog(page)).toContainText('> What is the pressure?');
});

test('an agent opens a ticket for a new contact, who gets the acknowledgement', async ({
  page,
}) => {
  const { agent, machineId } = await openMailWorkshop(
    createMailboxFields(),
    openServer(),
  );
  const address = `caller-${machineId}@plant.example`.toLowerCase();
  await signIn(page, agent, `/new-ticket?machineId=${machineId}`);
  await field(page, t('tickets:form.title')).fill('Pump is loud');
  await page
    .getByRole('button', { name: `${t('tickets:form.requester')}:` })
    .click();
  await button(page, t('contacts:new')).click();
  await field(page, t('contacts:form.name')).fill('Day Shift');
  await field(page, t('contacts:form.email')).fill(address);
  await button(dialog(page), t('save')).click();
  await expect(page.getByRole('button', { name: 'Day Shift' })).toBeVisible();
  await button(page, t('tickets:form.send')).click();

  expect((await waitForMail(address)).subject).toContain('Pump is loud');
});

test('a ticket written offline for a machine that was archived meanwhile is shown as being reviewed', async ({
  page,
  context,
}) => {
  const { admin, operator, machineId } = await openWorkshop();
  await resolve(admin, await raise(operator, machineId));
  await signIn(page, operator, `/new-ticket?machineId=${machineId}`);
  await field(page, t('tickets:form.title')).fill('Oil leak');
  await expect(shown(page, 'SN-001').first()).toBeVisible();
  await context.setOffline(true);
  await button(page, t('tickets:form.send')).click();
  await admin.run(deleteMachine, { machineId });
  await context.setOffline(false);

  await expect(page.getByTestId('diverted-request')).toContainText('Oil leak', {
    timeout: 60_000,
  });
});
