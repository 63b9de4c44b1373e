import type { Route } from '@playwright/test';
import { deleteMachine } from '@models/machines/MachineOperations';
import { assignTicket, tagTicket } from '@models/tickets/TicketOperations';
import {
  attach,
  card,
  cards,
  choose,
  minutesAgo,
  platePhoto,
  queueTab,
  searchBox,
  shown,
  textFile,
} from '../../journeys/queues/support';
import { picture } from '../../journeys/support/picture';
import { button, field, signIn } from '../../journeys/support/signIn';
import { t } from '../../journeys/support/strings';
import { expect, test } from '../../journeys/support/test';
import { raise, reply, resolve } from '../../support/tickets';
import { openWorkshop, type Workshop } from '../../support/workshop';

async function fillQueues({ agent, operator, machineId, other }: Workshop) {
  await raise(other.operator, other.machineId, {
    title: 'Light curtain trips with nothing in the field, line 2 is down',
    priority: 'critical',
    at: minutesAgo(22),
  });
  const ramTicketId = await raise(operator, machineId, {
    title: 'Ram stops halfway with error E-42',
    priority: 'high',
    at: minutesAgo(50),
  });
  await agent.run(tagTicket, {
    ticketId: ramTicketId,
    add: ['hydraulics', 'warranty'],
  });
  const sealTicketId = await raise(operator, machineId, {
    title: 'Oil film on the main cylinder',
    at: minutesAgo(130),
  });
  await agent.run(assignTicket, {
    ticketId: sealTicketId,
    assigneeId: agent.id,
  });
  await reply(agent, sealTicketId, 'I will bring a seal kit on Thursday.');
  const panelTicketId = await raise(operator, machineId, {
    title: 'Touch panel reacts slowly',
    priority: 'low',
  });
  await reply(agent, panelTicketId, 'Which firmware does it show?', {
    status: 'waiting_customer',
  });
  await resolve(
    agent,
    await raise(operator, machineId, {
      title: 'Filter warning after the oil change',
    }),
  );
}

test('ticket list', async ({ page, context }) => {
  const workshop = await openWorkshop();
  const captureList = async (name: string, text: string) => {
    await expect(shown(page, text).first()).toBeVisible();
    await picture(page, `queues/tickets-${name}`);
  };
  await signIn(page, workshop.agent, '/tickets');
  await captureList('empty', t('tickets:empty.open.title'));

  await fillQueues(workshop);
  await expect(queueTab(page, 'finished')).toContainText('1');
  await captureList('filled', 'warranty');
  await queueTab(page, 'finished').click();
  await captureList('finished', 'Filter warning');
  await queueTab(page, 'open').click();

  await button(page, t('tickets:filter.title')).click();
  await choose(page, t('tickets:filter.customerId'), 'North Plant');
  await choose(page, t('tickets:filter.priority'), t('priority.high'));
  await captureList('filters', t('tickets:filter.show'));
  await button(page, t('tickets:filter.show')).click();
  await expect(cards(page)).toHaveCount(1);
  await captureList('filtered', 'E-42');
  await queueTab(page, 'mine').click();
  await captureList('filtered-empty', t('tickets:empty.filtered.title'));
  await button(page, t('tickets:filter.clear')).click();

  await queueTab(page, 'open').click();
  await button(page, t('tickets:assign.select')).click();
  await card(page, 'Light curtain').click();
  await captureList('selecting', t('tickets:assign.selected', { count: 1 }));
  await button(page, t('tickets:assign.action')).click();
  await captureList('assignee', t('tickets:assign.title'));
  await button(page, 'Service Lead').click();
  await captureList(
    'assigned',
    t('tickets:assign.assigned', { count: 1, name: 'Service Lead' }),
  );
  await button(page, t('close')).click();

  const interceptedRoute = new Promise<Route>(onRoute =>
    page.route('**/request', onRoute, { times: 1 }),
  );
  await searchBox(page).fill('oil');
  const request = await interceptedRoute;
  await captureList('search-loading', t('ui:loading'));
  await request.abort();
  await captureList('search-error', t('ui:error.loadTitle'));
  await button(page, t('retry')).click();
  await captureList('search', 'Oil film');
  await context.setOffline(true);
  await captureList('search-offline', t('tickets:list.searchedCache'));
});

test('new ticket, as an operator', async ({ page, context }) => {
  const { operator, machineId } = await openWorkshop();
  await raise(operator, machineId, { title: 'Oil film on the main cylinder' });
  await signIn(page, operator, `/tickets?machineId=${machineId}`);
  const newTicketButton = button(page, t('tickets:form.new')).first();
  const sendButton = button(page, t('tickets:form.send'));
  await newTicketButton.click();
  await expect(shown(page, t('tickets:form.alreadyOpenHint'))).toBeVisible();
  await picture(page, 'queues/new-ticket');

  await field(page, t('tickets:form.title')).fill('Ram stops halfway');
  await field(page, t('tickets:form.description')).fill(
    'Since the morning shift. The panel shows E-42.',
  );
  await attach(page, 'files', [
    await platePhoto(),
    textFile('pressure-log.csv'),
    textFile('export.csv', ''),
  ]);
  await expect(page.getByRole('alert')).toBeVisible();
  await page.getByRole('alert').scrollIntoViewIfNeeded();
  await picture(page, 'queues/new-ticket-attachments');
  await button(page, t('media:open', { name: 'plate.png' })).click();
  await expect(button(page, t('media:zoomIn'))).toBeVisible();
  await picture(page, 'queues/attachment-photo');
  await button(page, t('media:zoomIn')).click();
  await picture(page, 'queues/attachment-photo-zoomed');
  await button(page, t('close')).click();

  await button(page, t('ui:back')).click();
  await context.setOffline(true);
  await newTicketButton.click();
  await expect(shown(page, t('tickets:form.draftRestored'))).toBeVisible();
  await picture(page, 'queues/new-ticket-draft-offline');
  await sendButton.click();
  await expect(sendButton).toBeHidden();
  await button(page, t('ui:back')).click();
  await expect(cards(page)).toHaveCount(2);
  await picture(page, 'queues/tickets-unsent');
});

test('new ticket, as staff', async ({ page }) => {
  const { admin, machineId } = await openWorkshop();
  await resolve(admin, await raise(admin, machineId));
  await signIn(page, admin, '/tickets');
  await button(page, t('tickets:form.new')).first().click();
  const sendButton = button(page, t('tickets:form.send'));
  await sendButton.click();
  await expect(shown(page, t('tickets:form.chooseMachine'))).toBeVisible();
  await picture(page, 'queues/new-ticket-errors');

  await choose(page, t('tickets:filter.machineId'), 'SN-001');
  await field(page, t('tickets:form.title')).fill('Two-hand control sticks');
  await choose(page, t('tickets:form.requester'), 'North Operator');
  await picture(page, 'queues/new-ticket-staff');
  await admin.run(deleteMachine, { machineId });
  await sendButton.click();
  await expect(sendButton).toBeHidden();
  await button(page, t('ui:back')).click();
  await expect(button(page, t('tickets:outbox.sendAgain'))).toBeVisible();
  await picture(page, 'queues/tickets-refused');
  await button(page, t('discard')).click();
  await picture(page, 'queues/tickets-refused-discard');
  await button(page, t('cancel')).click();
  await button(page, t('edit')).click();
  await expect(sendButton).toBeVisible();
  await picture(page, 'queues/new-ticket-refused');
});
