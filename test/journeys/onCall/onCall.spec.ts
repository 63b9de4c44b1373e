import { DateTime } from 'luxon';
import { DAY, HOUR } from '@models/common/Time';
import { waitForMail } from '../../support/mailbox';
import {
  addOwnShift,
  generateMobileNumber,
  HOTLINE,
  listSmsTo,
} from '../../support/onCall';
import { raise } from '../../support/tickets';
import { openWorkshop } from '../../support/workshop';
import { shown } from '../machines/steps';
import { button, field, signIn } from '../support/signIn';
import { t } from '../support/strings';
import { expect, test } from '../support/test';
import { expectStatus, message } from '../thread/support';
import {
  fillShift,
  findChannelChip,
  findVisible,
  recordDialledUrls,
  recordNotifications,
  requestSmsCode,
  selectOption,
  submitSmsCode,
} from './support';

const OPERATOR_PHONE = '+493023125999';

test('a customer calls the agent on call, and both calls end up on one ticket', async ({
  page,
  openPhone,
}) => {
  const { agent, operator } = await openWorkshop();
  const operatorPage = await openPhone();
  const agentCalls = await recordDialledUrls(page);
  const operatorCalls = await recordDialledUrls(operatorPage);

  await test.step('the agent fills the empty rota with a daily series', async () => {
    await signIn(page, agent);
    await expect(shown(page, t('onCall:status.nobody'))).toBeVisible();
    await button(page, t('onCall:rota.title')).click();
    await expect(shown(page, t('onCall:rota.gap'))).toHaveCount(7);
    await button(page, t('onCall:shift.add')).click();
    await page
      .getByRole('radio', { name: t('onCall:shift.recurrence.daily') })
      .click();
    await fillShift(page, {
      phone: '0049 30 23125000',
      repeatUntil: DateTime.now().plus({ days: 10 }).toISODate(),
    });
    await button(page, t('save')).click();
    await expect(shown(page, t('onCall:rota.covered'))).toBeVisible();
  });

  await test.step('the customer dials from Home, without a data connection', async () => {
    await signIn(operatorPage, operator);
    const callNow = button(
      operatorPage,
      t('onCall:status.callAgent', { name: agent.displayName }),
    );
    await expect(callNow).toBeVisible();
    await operatorPage.context().setOffline(true);
    await expect(shown(operatorPage, t('ui:reconnecting.title'))).toBeVisible();
    await callNow.click();
    await expect.poll(() => operatorCalls).toEqual([`tel:${HOTLINE}`]);
    await operatorPage.context().setOffline(false);
  });

  await test.step('the agent logs it as a new ticket, which still awaits a response', async () => {
    await button(page, t('calls:log.title')).click();
    await selectOption(page, t('machines:picker.machine.label'), 'SN-001');
    await selectOption(page, t('tickets:form.requester'), operator.displayName);
    await field(page, t('tickets:form.title')).fill('No pressure');
    await button(page, t('calls:log.submit')).click();
    await expectStatus(page, 'open');
  });

  await test.step('the customer requests a call on it', async () => {
    await shown(operatorPage, 'No pressure').click();
    await button(operatorPage, t('calls:request.open')).click();
    await field(operatorPage, t('calls:request.phone')).fill(OPERATOR_PHONE);
    await button(operatorPage, t('calls:request.submit')).click();
    await expect(
      findVisible(operatorPage, 'call-request-banner'),
    ).toBeVisible();
    await expect(findVisible(page, 'escalation-banner')).toBeVisible();
  });

  await test.step('the call back settles the request and the escalation', async () => {
    const name = operator.displayName;
    await button(page, t('calls:request.callBack', { name })).click();
    await field(page, t('calls:log.summary')).fill('Vented the pump together');
    await button(page, t('calls:log.submit')).click();

    await expect(message(page, 'Vented the pump together')).toBeVisible();
    expect(agentCalls).toEqual([`tel:${OPERATOR_PHONE}`]);
    await expect(findVisible(page, 'escalation-banner')).toBeHidden();
    await expectStatus(operatorPage, 'in_progress');
    await expect(findVisible(operatorPage, 'call-request-banner')).toBeHidden();
    await expect(message(operatorPage, 'Vented the pump')).toBeHidden();
  });
});

test('a critical ticket reaches the agent on call by notification, mail and SMS', async ({
  page,
}) => {
  const { agent, operator, machineId } = await openWorkshop();
  const phone = generateMobileNumber();
  await addOwnShift(agent, Date.now() - HOUR, Date.now() + DAY);
  await recordNotifications(page);

  await test.step('the agent chooses channels and verifies a number', async () => {
    await signIn(page, agent, '/settings');
    await shown(page, t('notifications:title')).click();
    await button(page, t('notifications:permission.allow')).click();
    await findChannelChip(page, 'tickets', 'device').click();
    await expect(findChannelChip(page, 'tickets', 'device')).not.toBeChecked();
    await button(page, t('notifications:sms.add')).click();
    await submitSmsCode(page, await requestSmsCode(page, phone));
    await expect(findChannelChip(page, 'urgent', 'sms')).toBeChecked();
  });

  await raise(operator, machineId);
  const ticketId = await raise(operator, machineId, { priority: 'critical' });
  const ticketPath = `/tickets/${ticketId}`;

  await test.step('mail and SMS link to the ticket', async () => {
    const mail = await waitForMail(agent.email, { matching: /^Urgent/ });
    expect(mail.text).toContain(ticketPath);
    await expect
      .poll(async () => (await listSmsTo(phone)).at(-1).text)
      .toContain(ticketPath);
  });

  await test.step('only the critical ticket notifies, and a press opens it', async () => {
    await expect
      .poll(() => page.evaluate('notifications.map(({ title }) => title)'))
      .toEqual(['Urgent: Ticket #2']);
    await page.evaluate('notifications[0].onclick()');
    await expect(page).toHaveURL(ticketPath);
  });

  await button(page, t('notifications:escalation.acknowledge')).click();
  await expect(findVisible(page, 'escalation-banner')).toBeHidden();
});
