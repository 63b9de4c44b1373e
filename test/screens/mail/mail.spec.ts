import type { Page } from '@playwright/test';
import { DAY } from '@models/common/Time';
import { deleteMachine } from '@models/machines/MachineOperations';
import { mailboxes } from '@models/mail/Mailbox';
import { openServer } from '@server/openServer';
import { LOOPBACK } from '../../../dev/stack/addresses';
import { pick } from '../../journeys/machines/steps';
import {
  fillMailboxForm,
  getTriageCard,
  openRecipients,
  toggleImap,
} from '../../journeys/mail/support';
import { minutesAgo, shown } from '../../journeys/queues/support';
import { PHONE_ONLY, picture } from '../../journeys/support/picture';
import { button, field, signIn } from '../../journeys/support/signIn';
import { t } from '../../journeys/support/strings';
import { expect, test } from '../../journeys/support/test';
import { dialog, message } from '../../journeys/thread/support';
import { createContact } from '../../support/contacts';
import { waitForMail } from '../../support/mailbox';
import {
  composeDeliveryReport,
  createMessageId,
} from '../../support/mailSamples';
import {
  createMailboxFields,
  getStackSmtpPort,
  listTickets,
  openMailWorkshop,
  receiveMail,
  receiveSource,
} from '../../support/serviceMailbox';
import { raise, reply, resolve } from '../../support/tickets';
import { openWorkshop, overwrite } from '../../support/workshop';

const openSharedWorkshop = () =>
  openMailWorkshop(createMailboxFields(), openServer());

async function captureAt(page: Page, name: string, text: string, options = {}) {
  const element = shown(page, text).last();
  await expect(element).toBeVisible();
  await element.scrollIntoViewIfNeeded();
  await picture(page, `mail/${name}`, options);
}

test('the service mailbox', async ({ page }) => {
  const { admin, orgId } = await openWorkshop();
  await signIn(page, admin, '/service-mailbox');
  await captureAt(page, 'mailbox-new', t('mail:status.none'));
  await fillMailboxForm(page);
  await field(page, t('mail:imap.host')).fill('imaps://mail');
  await button(page, t('save')).click();
  await captureAt(page, 'mailbox-invalid', t('mail:validation.host'));

  // The stack's SMTP port does not speak TLS.
  await field(page, t('mail:imap.host')).fill(LOOPBACK);
  await field(page, t('mail:imap.port')).fill(String(getStackSmtpPort()));
  await button(page, t('mail:test.run')).click();
  await captureAt(page, 'mailbox-tested', t('mail:test.passed'));
  await toggleImap(page);
  await button(page, t('save')).click();
  await captureAt(page, 'mailbox-saved', t('mail:saved.title'));
  await page.keyboard.press('Escape');
  await button(page, t('mail:intake.enable.label')).click();
  await button(page, t('mail:intake.confirm')).click();
  await captureAt(page, 'mailbox-intake', 'whsec_');
  await overwrite(mailboxes, orgId, {
    failures: { imap: null, smtp: 'login' },
  });
  await captureAt(page, 'mailbox-failing', t('mail:failure.login'));
});

test('triage', async ({ page }) => {
  const workshop = await openSharedWorkshop();
  const { agent, admin } = workshop;
  await signIn(page, agent, '/triage');
  await captureAt(page, 'triage-empty', t('triage:empty.waiting.title'));

  const messageId = createMessageId();
  await receiveMail(workshop, { messageId });
  await receiveMail(workshop, {
    from: 'Night Shift Maintenance <night.shift.maintenance@north-plant.example>',
    subject: 'Hydraulic press loses pressure after about twenty minutes',
    text: 'Hello,\n\nthe press in hall 2 drops from 180 to 120 bar once it is warm. The log is attached.\n\nRegards',
    attachments: [{ filename: 'pressure-log.txt', content: '180 120' }],
    at: minutesAgo(600),
  });
  await receiveMail(workshop, {
    from: 'stores@plant.example',
    inReplyTo: messageId,
    text: 'We have a spare seal.',
    at: minutesAgo(20),
  });
  await receiveMail(workshop, {
    from: admin.email,
    subject: 'Fwd: Guard door',
    at: minutesAgo(10),
  });
  await receiveSource(workshop, Buffer.from([0xff, 0xfe]));
  await receiveMail(workshop, {
    subject: 'Automatic reply: Visit',
    text: 'Back on Monday.',
  });
  await page.goto('/');
  await captureAt(page, 'home', t('triage:waitingCount', { count: 4 }));
  await page.getByTestId('triage-row').click();
  await captureAt(page, 'triage-list', 'Hydraulic press');

  await getTriageCard(page, 'spare seal').click();
  const joinLabel = t('triage:join.titleFor', { ticket: '#1' });
  await captureAt(page, 'item-reply', joinLabel);
  await button(page, joinLabel).click();
  await captureAt(page, 'item-join', t('triage:join.asNote'));
  await button(page, t('triage:join.confirm')).click();
  await expect(message(page, 'spare seal')).toBeVisible();
  await page.goto('/triage');
  await getTriageCard(page, 'Guard door').click();
  await pick(page, 'machine', 'SN-001');
  await button(page, t('triage:convert.submit')).click();
  await captureAt(
    page,
    'item-refused',
    t('triage:refusals.senderNotOfCustomer'),
  );
  await button(page, t('triage:join.title')).click();
  await captureAt(page, 'item-picker', '#1 Ram stops halfway');

  await page.goto('/triage');
  await page.getByRole('tab', { name: t('triage:tab.dismissed') }).click();
  await getTriageCard(page, 'Back on Monday').click();
  await captureAt(page, 'item-dismissed', t('triage:item.restore'));
  await page.goto('/triage');
  await getTriageCard(page, 'Hydraulic press').click();
  await captureAt(page, 'item', t('triage:reason.unknownSender.message'));
  await pick(page, 'machine', 'SN-001');
  await captureAt(page, 'item-form', t('triage:join.title'));
  const itemUrl = page.url();
  await button(page, t('triage:convert.submit')).click();
  await expect(page.getByTestId('thread')).toBeVisible();
  await page.goto(itemUrl);
  await captureAt(page, 'item-filed', t('triage:filed.title'));
});

test('mail in a ticket', async ({ page }) => {
  const workshop = await openSharedWorkshop();
  const { agent, contact } = workshop;
  await receiveMail(workshop, { cc: 'Stores <stores@plant.example>' });
  const [{ id: ticketId }] = await listTickets(workshop);
  await signIn(page, agent, `/tickets/${ticketId}`);
  await captureAt(
    page,
    'ticket-header',
    t('contacts:cc.proposalCount', { count: 1 }),
  );
  await openRecipients(page);
  await captureAt(page, 'ticket-recipients', 'North Operator', PHONE_ONLY);
  await page.keyboard.press('Escape');

  await reply(agent, ticketId, 'What is the pressure?');
  const { headers } = await waitForMail(contact.email, {
    matching: /pressure/,
  });
  const messageId = headers['message-id'];
  await receiveSource(
    workshop,
    composeDeliveryReport({ recipient: contact.email, messageId }),
  );
  await receiveMail(workshop, {
    inReplyTo: messageId,
    subject: 'Automatic reply: Ram',
    text: 'Back on Monday.\n\n> What is the pressure?',
  });
  await captureAt(page, 'ticket-thread', t('mail:automatic'));
  await button(page, t('mail:original.show')).last().click();
  await captureAt(page, 'ticket-original', '> What is the pressure?');
});

test("a customer's requests for an archived machine", async ({ page }) => {
  const { admin, operator, machineId } = await openWorkshop();
  const longAgo = Date.now() - 9 * DAY;
  const closedId = await raise(operator, machineId, { at: longAgo });
  await resolve(admin, closedId, longAgo);
  await admin.run(deleteMachine, { machineId });
  await reply(operator, closedId, 'It has started again.');
  const divertedId = await raise(operator, machineId, {
    description: 'Oil under the pump.',
  });

  await signIn(page, operator, `/tickets/${closedId}`);
  await captureAt(page, 'diverted-reply', t('triage:diverted.waiting.message'));
  await page.goto(`/tickets/${divertedId}`);
  await captureAt(page, 'diverted-ticket', 'Oil under the pump.');
});

test('contacts', async ({ page }) => {
  const workshop = await openWorkshop();
  await signIn(page, workshop.agent, '/contacts');
  await captureAt(page, 'contacts-empty', t('contacts:empty.title'));
  await createContact(workshop, {
    name: 'Night Shift Maintenance Supervisor',
    email: 'night.shift.maintenance@north-plant.example',
    phone: '+49 30 23125 000',
  });
  await createContact(workshop, { email: '' });
  await captureAt(page, 'contacts-list', t('contacts:noAddress'));
  await button(page, t('contacts:new')).click();
  await field(page, t('contacts:form.email')).fill('stores');
  await button(dialog(page), t('save')).click();
  await captureAt(page, 'contacts-form', t('validation.email'));
  await page.keyboard.press('Escape');
  await button(
    page,
    t('contacts:deletion.label', { name: 'Shift Lead' }),
  ).click();
  await captureAt(page, 'contacts-delete', t('contacts:deletion.message'));
});

test('offline', async ({ page, context }) => {
  const { admin } = await openWorkshop();
  await signIn(page, admin);
  const contactsLink = button(page, t('home:shortcut.Contacts'));
  await expect(contactsLink).toBeVisible();
  await context.setOffline(true);
  await contactsLink.click();
  await captureAt(page, 'contacts-offline', t('ui:offline.title'));
  await page.goBack();
  await button(page, t('settings:title')).click();
  await button(page, t('mail:title')).click();
  await captureAt(page, 'mailbox-offline', t('ui:offline.title'));
});
