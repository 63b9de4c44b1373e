import type { Page } from '@playwright/test';
import { DAY, HOUR } from '@models/common/Time';
import { eventId, historyEvents } from '@models/history/HistoryEvent';
import { addMachine } from '@models/machines/MachineOperations';
import {
  assignTicket,
  changePriority,
  redact,
} from '@models/tickets/TicketOperations';
import {
  closeDialog,
  compareHash,
  downloadFile,
  enterDateRange,
  getHistoryPath,
  getTab,
  getText,
  submitExport,
} from '../../journeys/history/support';
import { picture } from '../../journeys/support/picture';
import { button, signIn } from '../../journeys/support/signIn';
import { t } from '../../journeys/support/strings';
import { expect, test } from '../../journeys/support/test';
import { note, raise, reply } from '../../support/tickets';
import { openWorkshop, overwrite } from '../../support/workshop';

const TICKET_TITLE = 'Ram stops halfway and the display shows E-17';

async function createServiceHistory() {
  const workshop = await openWorkshop();
  const { admin, agent, operator, modelId, customerId } = workshop;
  const backdateBy = (ageMs: number) => ({ at: Date.now() - ageMs });
  const machine = {
    serial: 'HP400-2023-0417',
    modelId,
    customerId,
    site: 'Hall 2, line 4',
  };
  const { machineId } = await admin.run(
    addMachine,
    machine,
    backdateBy(40 * DAY),
  );
  const ticketId = await raise(operator, machineId, {
    title: TICKET_TITLE,
    ...backdateBy(2 * DAY),
  });
  const { messageId } = await reply(
    operator,
    ticketId,
    'Gate code 4711',
    backdateBy(47 * HOUR),
  );
  await admin.run(
    redact,
    { ticketId, target: { part: 'message', messageId } },
    backdateBy(46 * HOUR),
  );
  await admin.run(
    assignTicket,
    { ticketId, assigneeId: agent.id },
    backdateBy(45 * HOUR),
  );
  await admin.run(
    changePriority,
    { ticketId, priority: 'high', reason: 'The line is down' },
    backdateBy(DAY),
  );
  await note(admin, ticketId, 'Third valve this year. Offer the retrofit kit.');
  await reply(
    agent,
    ticketId,
    'Please check the oil level and send a photo of the pressure gauge.',
  );
  return { ...workshop, machineId };
}

async function captureState(page: Page, expectedText: string, name: string) {
  await expect(getText(page, expectedText)).toBeVisible();
  await picture(page, `history/${name}`);
}

test('the timeline', async ({ page, context }) => {
  const { agent, machineId } = await createServiceHistory();
  await signIn(page, agent, `/machines/${machineId}?tab=history`);
  await getText(page, 'Third valve').scrollIntoViewIfNeeded();
  await captureState(page, 'Field Technician ·', 'machine-tab');
  await button(page, t('machines:detail.fullHistory')).click();
  await captureState(page, t('history:verify.action'), 'timeline');

  await enterDateRange(page, '2020-02-01', '2020-01-31');
  await captureState(page, t('history:filter.reversed'), 'dates-reversed');
  await button(page, t('cancel')).click();
  await enterDateRange(page, '2020-01-01', '2020-01-31');
  await button(page, t('history:filter.apply')).click();
  await captureState(page, t('history:filter.noMatches'), 'no-matches');

  await page.route('**/Listen/**', () => undefined);
  await enterDateRange(page, '2020-03-01', '2020-03-31');
  await button(page, t('history:filter.apply')).click();
  await captureState(page, t('ui:loading'), 'loading');
  await context.setOffline(true);
  await captureState(page, t('ui:offline.title'), 'offline');
});

test('verification', async ({ page }) => {
  const { operator, machineId } = await createServiceHistory();
  await signIn(page, operator, getHistoryPath(machineId));
  const verifyButton = button(page, t('history:verify.action'));
  await expect(getText(page, 'Please check')).toBeVisible();
  await verifyButton.click();
  await captureState(page, t('history:verify.intact'), 'verify-intact');
  await compareHash(page, '3d4aa09');
  await captureState(page, t('history:validation.hash'), 'verify-bad-hash');
  await closeDialog(page);

  await overwrite(historyEvents, eventId(machineId, 2), { at: 0 });
  await verifyButton.click();
  await captureState(page, t('history:verify.failed'), 'verify-failed');
  await closeDialog(page);

  await page.route('**/request', () => undefined);
  await verifyButton.click();
  await captureState(page, t('history:verify.running'), 'verify-running');
  await closeDialog(page);

  await page.route('**/request', route => route.abort());
  await verifyButton.click();
  await captureState(page, t('history:verify.incomplete'), 'verify-error');
});

test('export', async ({ page }) => {
  const { agent, machineId } = await createServiceHistory();
  await signIn(page, agent, getHistoryPath(machineId));
  await button(page, t('history:export.action')).click();
  await downloadFile(page, 'pdf');
  await captureState(page, '.pdf', 'export-done');

  await overwrite(historyEvents, eventId(machineId, 2), { at: 0 });
  await downloadFile(page, 'json');
  await captureState(
    page,
    t('history:export.doneButFailed'),
    'export-tampered',
  );

  await page.route('**/request', route => route.abort());
  await submitExport(page);
  await captureState(page, t('refusals.unreachable'), 'export-error');
});

test('the alerts inbox', async ({ page, context }) => {
  const { agent } = await createServiceHistory();
  await signIn(page, agent, '/alerts');
  await expect(button(page, t('alerts:markAllRead'))).toBeVisible();
  await captureState(page, TICKET_TITLE, 'alerts');

  await page.route('**/request', route => route.abort());
  await button(page, t('alerts:markAllRead')).click();
  await captureState(page, t('refusals.unreachable'), 'alerts-error');
  await page.unroute('**/request');

  await button(page, t('alerts:markAllRead')).click();
  await getTab(page, t('alerts:tab.unread')).click();
  await captureState(
    page,
    t('alerts:empty.unread.title'),
    'alerts-none-unread',
  );

  await getTab(page, t('alerts:tab.all')).click();
  await context.setOffline(true);
  await captureState(page, t('ui:reconnecting.title'), 'alerts-offline');
});

test('an empty alerts inbox', async ({ page }) => {
  await signIn(page, (await openWorkshop()).operator, '/alerts');
  await captureState(page, t('alerts:empty.all.title'), 'alerts-empty');
});
