import { DateTime } from 'luxon';
import { logCall, requestCall } from '@models/calls/CallOperations';
import { HOUR } from '@models/common/Time';
import { machines } from '@models/machines/Machine';
import { addShifts } from '@models/onCall/OnCallOperations';
import { setModuleFree } from '@models/plans/PlanOperations';
import { shown } from '../../journeys/machines/steps';
import {
  fillShift,
  findChannelChip,
  findVisible,
  requestSmsCode,
  selectOption,
  submitSmsCode,
} from '../../journeys/onCall/support';
import { picture } from '../../journeys/support/picture';
import { button, field, signIn } from '../../journeys/support/signIn';
import { t } from '../../journeys/support/strings';
import { expect, test } from '../../journeys/support/test';
import { startAction } from '../../journeys/thread/support';
import {
  addOwnShift,
  generateMobileNumber,
  HOTLINE,
} from '../../support/onCall';
import { raise } from '../../support/tickets';
import { openWorkshop, overwrite } from '../../support/workshop';

const getDate = days =>
  DateTime.now().setZone('Europe/Berlin').plus({ days }).toISODate();

const addCurrentShift = agent =>
  addOwnShift(agent, Date.now() - HOUR, Date.now() + 2 * HOUR);

test('the rota and its form', async ({ page, context }) => {
  const { admin, agent } = await openWorkshop();
  await signIn(page, admin, '/on-call');
  await expect(shown(page, t('onCall:status.nobody'))).toBeVisible();
  await expect(findVisible(page, 'rota-day')).toHaveCount(7);
  await picture(page, 'onCall/rota-empty');

  await findVisible(page, 'rota-day').nth(1).getByRole('button').click();
  await fillShift(page, { phone: '030 23125', endDate: getDate(0) });
  await button(page, t('save')).click();
  await expect(shown(page, t('calls:validation.phoneNumber'))).toBeVisible();
  await picture(page, 'onCall/shift-invalid');

  await addCurrentShift(agent);
  await agent.run(addShifts, {
    schedule: {
      agentId: agent.id,
      phone: HOTLINE,
      timeZone: 'Europe/Berlin',
      startDate: getDate(0),
      startTime: '18:00',
      endDate: getDate(1),
      endTime: '08:00',
      recurrence: 'daily',
      repeatUntil: getDate(4),
    },
  });
  await fillShift(page, {
    phone: HOTLINE,
    startTime: '06:00',
    endDate: getDate(1),
    endTime: '14:00',
  });
  await button(page, t('save')).scrollIntoViewIfNeeded();
  await picture(page, 'onCall/shift-new');
  await button(page, t('save')).click();
  await expect(findVisible(page, 'on-call-agent')).toBeVisible();
  await picture(page, 'onCall/rota');
  await findVisible(page, 'rota-day').nth(2).scrollIntoViewIfNeeded();
  await picture(page, 'onCall/rota-overlap');

  await findVisible(page, 'rota-day')
    .nth(2)
    .getByRole('button')
    .first()
    .click();
  await button(page, t('delete')).click();
  await picture(page, 'onCall/shift-delete');
  await button(page.getByRole('dialog'), t('delete')).click();
  await expect(findVisible(page, 'rota-day')).toHaveCount(7);

  await context.setOffline(true);
  await button(page, t('onCall:rota.nextWeek')).click();
  await expect(shown(page, t('ui:offline.title'))).toBeVisible();
  await picture(page, 'onCall/rota-offline');
});

test('on-call for a customer', async ({ page }) => {
  const { admin, agent, operator, machineId } = await openWorkshop();
  await addCurrentShift(agent);
  await raise(operator, machineId);
  await signIn(page, operator);
  await expect(findVisible(page, 'on-call-agent')).toBeVisible();
  await picture(page, 'onCall/customer-home');

  await shown(page, 'Ram stops halfway').click();
  await button(page, t('calls:request.open')).click();
  await expect(findVisible(page, 'on-call-agent')).toBeVisible();
  await field(page, t('calls:request.phone')).fill('+49 30 23125999');
  await picture(page, 'onCall/request-dialog');
  await button(page, t('calls:request.submit')).click();
  await expect(findVisible(page, 'call-request-banner')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await picture(page, 'onCall/request-pending');

  await admin.run(setModuleFree, { module: 'onCall', free: false });
  await page.goto('/on-call');
  await expect(shown(page, t('onCall:status.notInPlan'))).toBeVisible();
  await picture(page, 'onCall/customer-not-in-plan');
});

test('the on-call status while loading and after a failure', async ({
  page,
}) => {
  const pendingRoutes = [];
  await page.route('**/request', route => pendingRoutes.push(route));
  await signIn(page, (await openWorkshop()).operator, '/on-call');
  await expect.poll(() => pendingRoutes.length).toBeGreaterThan(0);
  await picture(page, 'onCall/customer-loading');
  await Promise.all(pendingRoutes.map(route => route.abort()));
  await expect(shown(page, t('onCall:status.unknown'))).toBeVisible();
  await picture(page, 'onCall/customer-error');
});

test('an escalated triage item', async ({ page }) => {
  const { admin, operator, machineId } = await openWorkshop();
  await overwrite(machines, machineId, { state: 'archived' });
  const itemId = await raise(operator, machineId, { priority: 'critical' });
  await signIn(page, admin, `/triage/${itemId}`);
  await expect(findVisible(page, 'escalation-banner')).toBeVisible();
  await picture(page, 'onCall/triage-escalated');
  await button(page, t('notifications:escalation.acknowledge')).click();
  await expect(findVisible(page, 'escalation-banner')).toBeHidden();
});

test('escalation and logging a call', async ({ page }) => {
  const { agent, operator, machineId } = await openWorkshop();
  const ticketId = await raise(operator, machineId, { priority: 'critical' });
  await operator.run(requestCall, { ticketId, phone: HOTLINE });
  await agent.run(logCall, { ticketId, machineId, callType: 'unanswered' });
  await signIn(page, agent, `/tickets/${ticketId}`);
  await expect(findVisible(page, 'escalation-banner')).toBeVisible();
  await picture(page, 'onCall/ticket-escalated');

  await startAction(page, t('thread:actions.logCall'));
  await field(page, t('calls:log.summary')).fill('Vented the pump together.');
  await picture(page, 'onCall/log-on-ticket');
  await button(page, t('calls:log.submit')).click();
  await expect(findVisible(page, 'message-note')).toBeVisible();
  await picture(page, 'onCall/ticket-after-call');

  await page.goto('/log-call');
  await selectOption(page, t('machines:picker.machine.label'), 'SN-001');
  await button(page, t('calls:log.submit')).click();
  await expect(shown(page, t('validation.required'))).toBeVisible();
  await picture(page, 'onCall/log-new-ticket');
});

test('notification settings', async ({ page, context }) => {
  const { agent } = await openWorkshop();
  await addCurrentShift(agent);
  await signIn(page, agent);
  await button(page, t('onCall:status.checkAlerts')).scrollIntoViewIfNeeded();
  await picture(page, 'onCall/agent-home');
  await button(page, t('onCall:status.checkAlerts')).click();
  await expect(button(page, t('notifications:sms.add'))).toBeVisible();
  await picture(page, 'onCall/notifications');

  await button(page, t('notifications:sms.add')).click();
  const code = await requestSmsCode(page, generateMobileNumber());
  await submitSmsCode(page, code === '000000' ? '000001' : '000000');
  await expect(shown(page, t('notifications:sms.wrongCode'))).toBeVisible();
  await picture(page, 'onCall/notifications-wrong-code');
  await submitSmsCode(page, code);
  await expect(page.getByRole('dialog')).toBeHidden();
  await button(page, t('notifications:sms.remove')).scrollIntoViewIfNeeded();
  await picture(page, 'onCall/notifications-verified');

  await context.setOffline(true);
  await expect(shown(page, t('ui:reconnecting.title'))).toBeVisible();
  await findChannelChip(page, 'urgent', 'sms').click();
  await expect(shown(page, t('refusals.unreachable'))).toBeVisible();
  await picture(page, 'onCall/notifications-offline');
});
