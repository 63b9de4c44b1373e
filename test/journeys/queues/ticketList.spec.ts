import { HOUR, MINUTE } from '@models/common/Time';
import { assignTicket, tagTicket } from '@models/tickets/TicketOperations';
import { note, raise, reply, resolve, ticketOf } from '../../support/tickets';
import { openWorkshop } from '../../support/workshop';
import { button, signIn } from '../support/signIn';
import { expect, test } from '../support/test';
import {
  card,
  cards,
  expectListed,
  filterBy,
  minutesAgo,
  queueTab,
  searchBox,
  shown,
} from './support';

test('acceptance 4: a high-priority ticket is amber after 49 minutes and red at 61', async ({
  page,
  context,
}) => {
  const { agent, operator, machineId } = await openWorkshop();
  await page.clock.install();
  await signIn(page, agent, '/tickets');
  await raise(operator, machineId, { priority: 'high' });
  await expect(cards(page).getByTestId('sla-green')).toBeVisible();

  // Online, the server would put the app's time right again.
  await context.setOffline(true);
  await page.clock.fastForward(49 * MINUTE);
  await expect(cards(page).getByTestId('sla-amber')).toContainText('At risk');
  await page.clock.fastForward(12 * MINUTE);
  await expect(cards(page).getByTestId('sla-red')).toContainText(/overdue/i);
});

test('badges and the at-risk queue are right with the phone’s clock an hour off', async ({
  openPhone,
}) => {
  const { agent, operator, machineId } = await openWorkshop();
  const ages = { red: 61, amber: 49, green: 30 };
  for (const [state, age] of Object.entries(ages)) {
    await raise(operator, machineId, {
      title: `Should be ${state}`,
      priority: 'high',
      at: minutesAgo(age),
    });
  }

  for (const error of [HOUR, -HOUR]) {
    const phone = await openPhone();
    await phone.clock.install({ time: Date.now() + error });
    await signIn(phone, agent, '/tickets');
    for (const state of Object.keys(ages)) {
      await expect(
        card(phone, `Should be ${state}`).getByTestId(`sla-${state}`),
      ).toBeVisible();
    }
    await expect(queueTab(phone, 'atRisk')).toHaveText('At risk2');
    await queueTab(phone, 'atRisk').click();
    await expectListed(phone, ['Should be red', 'Should be amber']);
    await phone.close();
  }
});

async function openDesk() {
  const workshop = await openWorkshop();
  const { agent, operator, machineId, other } = workshop;
  const leak = await raise(operator, machineId, { title: 'Oil leak' });
  const guard = await raise(other.operator, other.machineId, {
    title: 'Guard stuck',
    priority: 'critical',
  });
  const noise = await raise(operator, machineId, { title: 'Pump noise' });
  await agent.run(assignTicket, { ticketId: noise, assigneeId: agent.id });
  await reply(agent, noise, 'Which bearing?', { status: 'waiting_customer' });
  await note(agent, leak, 'Goodwill repair');
  await agent.run(tagTicket, { ticketId: leak, add: ['warranty'] });
  await resolve(agent, await raise(operator, machineId, { title: 'Lamp out' }));
  return { ...workshop, leak, guard };
}

test('an agent works through queues, filters, search and bulk assignment', async ({
  page,
  context,
}) => {
  const { agent, admin, leak, guard } = await openDesk();
  await signIn(page, agent, '/tickets?queue=finished');

  await test.step('queues, by next deadline', async () => {
    await expectListed(page, ['Lamp out']);
    await expect(queueTab(page, 'finished')).toBeInViewport({ ratio: 0.9 });
    await queueTab(page, 'open').click();
    await expectListed(page, ['Guard stuck', 'Oil leak', 'Pump noise']);
    await expect(page.getByRole('tab')).toHaveText([
      'All open3',
      'Mine1',
      'At risk0',
      'Unassigned2',
      'Waiting1',
      'Finished1',
    ]);
    await expect(card(page, 'Oil leak')).toContainText('warranty');
    await expect(card(page, 'Unread')).toHaveText(/Guard stuck/);
    await queueTab(page, 'mine').click();
    await expectListed(page, ['Pump noise']);
  });

  await test.step('filters', async () => {
    const filters = [
      ['Assignee', 'Unassigned', ['Guard stuck', 'Oil leak']],
      ['Priority', 'Normal', ['Oil leak', 'Pump noise']],
      ['Customer', 'South Plant', ['Guard stuck']],
      ['Machine', 'SN-001', ['Oil leak', 'Pump noise']],
      ['Status', 'Resolved', ['Lamp out']],
    ] as const;
    for (const [label, option, titles] of filters) {
      await filterBy(page, label, option);
      await expectListed(page, [...titles]);
      await button(page, `Remove the filter ${option}`).click();
    }
  });

  await test.step('search', async () => {
    await searchBox(page).fill('#3');
    await expectListed(page, ['Pump noise']);
    await searchBox(page).fill('sn-002');
    await expectListed(page, ['Guard stuck']);
    await searchBox(page).fill('goodwill');
    await expectListed(page, ['Oil leak']);
    await button(page, 'Clear search').click();
  });

  await test.step('bulk assignment', async () => {
    await queueTab(page, 'unassigned').click();
    await expectListed(page, ['Guard stuck', 'Oil leak']);
    await button(page, 'Select').click();
    await button(page, 'Select all').click();
    await button(page, 'Assign').click();
    await button(page, admin.displayName).click();
    await expect(
      shown(page, '2 tickets are now assigned to Service Lead.'),
    ).toBeVisible();
    await expect(queueTab(page, 'unassigned')).toHaveText('Unassigned0');
    expect(await Promise.all([leak, guard].map(ticketOf))).toMatchObject([
      { assigneeId: admin.id },
      { assigneeId: admin.id },
    ]);
  });

  await test.step('search while offline', async () => {
    await context.setOffline(true);
    await searchBox(page).fill('sn001 leak');
    await expectListed(page, ['Oil leak']);
    await expect(
      shown(page, 'saved on this device were searched'),
    ).toBeVisible();
  });
});

test('a customer has their own queues, and finds no note, tag or other customer’s ticket', async ({
  page,
}) => {
  const { operator } = await openDesk();
  await signIn(page, operator, '/tickets?queue=unassigned');

  await expectListed(page, ['Oil leak', 'Pump noise']);
  await expect(page.getByRole('tab')).toHaveText([
    'All open2',
    'Waiting for you1',
    'Finished1',
  ]);
  await expect(card(page, 'warranty')).toBeHidden();
  await expect(button(page, 'Select')).toBeHidden();
  for (const text of ['goodwill', '#2']) {
    await searchBox(page).fill('bearing');
    await expectListed(page, ['Pump noise']);
    await searchBox(page).fill(text);
    await expect(shown(page, 'No ticket found')).toBeVisible();
  }
});

test('a queue and a search go on past their first page', async ({ page }) => {
  const { agent, operator, machineId } = await openWorkshop();
  for (let station = 1; station <= 28; station++) {
    await raise(operator, machineId, { title: `Jam at station ${station}.` });
  }
  await signIn(page, agent, '/tickets');
  const scrollTo = (title: string) =>
    expect(async () => {
      await page.mouse.move(200, 500);
      await page.mouse.wheel(0, 3000);
      await expect(card(page, title)).toBeInViewport({ timeout: 500 });
    }).toPass({ timeout: 30_000 });

  await scrollTo('station 28.');
  await searchBox(page).fill('jam');
  await expect(shown(page, 'newest first')).toBeVisible();
  await scrollTo('station 1.');
});
