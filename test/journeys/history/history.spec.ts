import {
  eventId,
  historyEvents,
  historyHeads,
} from '@models/history/HistoryEvent';
import { verifyBytes } from '../../../cli/verify';
import {
  createTicketHistory,
  HEAD_SEQ,
  REPLY_SEQ,
  REPLY_TEXT,
} from '../../server/history/support';
import { appendEvents, createMessageDrafts } from '../../support/history';
import { reply } from '../../support/tickets';
import { historyOf, overwrite } from '../../support/workshop';
import { button, signIn } from '../support/signIn';
import { t } from '../support/strings';
import { expect, test } from '../support/test';
import {
  closeDialog,
  compareHash,
  downloadFile,
  enterDateRange,
  getAlertCards,
  getEventCards,
  getHistoryPath,
  getTab,
  getText,
  historyWords,
} from './support';

test("a customer reads a machine's timeline", async ({ page }) => {
  const fixture = await createTicketHistory();
  const cards = getEventCards(page);
  await signIn(page, fixture.operator, `/machines/${fixture.machineId}`);

  await test.step('it lists every event except the internal note', async () => {
    await getTab(page, t('machines:detail.tab.history')).click();
    await button(page, t('machines:detail.fullHistory')).click();
    await expect(button(page, t('history:verify.action'))).toBeVisible();
    await expect(cards).toHaveCount(HEAD_SEQ - 1);
  });

  await test.step('it filters by kind', async () => {
    await getTab(page, historyWords.topic.message).click();
    await expect(cards).toHaveCount(1);
    await expect(cards).toContainText(REPLY_TEXT);
  });

  await test.step('an entry opens its ticket', async () => {
    await cards.click();
    await expect(page).toHaveURL(new RegExp(`/tickets/${fixture.ticketId}`));
    await button(page, t('ui:back')).click();
  });

  await test.step('it filters by date', async () => {
    await enterDateRange(page, '2020-01-01', '2020-01-31');
    await button(page, t('history:filter.apply')).click();
    await expect(cards).toHaveCount(0);
    await button(page, t('history:filter.clear')).click();
  });

  await test.step('it pages to the first event', async () => {
    await appendEvents(fixture, createMessageDrafts(60));
    await page.reload();
    await getText(page, 'Reading 59:').hover();
    await expect(async () => {
      await page.mouse.wheel(0, 5000);
      await expect(
        getText(page, historyWords.kind['machine.added']),
      ).toBeVisible({ timeout: 500 });
    }).toPass();
  });

  await test.step('it shows cached events after a restart without Firestore', async () => {
    await page.route(/google\.firestore/, route => route.abort());
    await page.reload();
    await expect(getText(page, 'Reading 59:')).toBeVisible();
  });
});

test('a customer verifies and exports a history', async ({ page }) => {
  const { server, operator, machineId } = await createTicketHistory();
  const { seq, hash } = (await historyOf(machineId))[REPLY_SEQ - 1];
  await signIn(page, operator, getHistoryPath(machineId));

  await test.step('the log contains an earlier hash', async () => {
    await button(page, t('history:verify.action')).click();
    await compareHash(page, hash);
    await expect(
      getText(page, t('history:verify.matchesHash', { seq })),
    ).toBeVisible();
    await closeDialog(page);
  });

  await test.step('the JSON download verifies without the server', async () => {
    await button(page, t('history:export.action')).click();
    expect(verifyBytes(await downloadFile(page, 'json'), [hash])).toMatchObject(
      { valid: true, withheldCount: 1 },
    );
  });

  await test.step('the service record downloads as a complete PDF', async () => {
    expect((await downloadFile(page, 'pdf')).toString('latin1')).toMatch(
      /^%PDF-.+%%EOF\n$/s,
    );
    await closeDialog(page);
  });

  await test.step('a cut tail contradicts the head that the device saw', async () => {
    await server.db
      .doc(`${historyEvents.name}/${eventId(machineId, HEAD_SEQ)}`)
      .delete();
    await overwrite(historyHeads, machineId, { seq, hash });
    await page.reload();
    await button(page, t('history:verify.action')).click();
    await expect(
      getText(page, t('history:verify.differsFromDevice')),
    ).toBeVisible();
  });
});

test('a customer works through the alerts inbox', async ({ page }) => {
  const { agent, operator, ticketId } = await createTicketHistory();
  const cards = getAlertCards(page);
  await signIn(page, operator);

  await test.step('Home counts new alerts live', async () => {
    await reply(agent, ticketId, 'Then check the filter');
    await reply(agent, ticketId, 'And send a photo');
    await button(page, `${t('home:alerts')} (3)`).click();
    await getTab(page, t('alerts:tab.unread')).click();
    await expect(cards).toHaveCount(3);
  });

  await test.step('opening an alert shows its ticket and marks it as read', async () => {
    await cards.first().click();
    await expect(page).toHaveURL(new RegExp(`/tickets/${ticketId}`));
    await button(page, t('ui:back')).click();
    await expect(cards).toHaveCount(2);
  });

  await test.step('one alert is marked as read without opening it', async () => {
    const title = historyWords.kind['message.sent'];
    await button(page, t('alerts:markRead', { title })).first().click();
    await expect(cards).toHaveCount(1);
  });

  await test.step('marking all as read clears the count on Home', async () => {
    await button(page, t('alerts:markAllRead')).click();
    await expect(getText(page, t('alerts:empty.unread.title'))).toBeVisible();
    await button(page, t('ui:back')).click();
    await expect(button(page, t('home:alerts'))).toBeVisible();
  });
});
