import {
  parseEvents,
  startEnvelopeServer,
  TICKET_TEXT,
} from '../../support/sentry';
import { t } from '../support/strings';
import { expect, test } from '../support/test';
import { corruptTitle, showTicket } from './support';

let sentry;

test.beforeEach(async ({ page }) => {
  sentry = await startEnvelopeServer();
  await page.route('/settings.json', async route => {
    const settings = await (await route.fetch()).json();
    await route.fulfill({ json: { ...settings, sentryDsn: sentry.dsn } });
  });
});

test.afterEach(() => sentry.stop());

const runWithTicketText = (page, script) =>
  page.addScriptTag({ content: `(${script})(${JSON.stringify(TICKET_TEXT)})` });

const pollEvents = () => expect.poll(() => parseEvents(sentry.envelopes));

test('envelopes hold the user and organisation ids, and no ticket text', async ({
  page,
  context,
}) => {
  const { operator, ticketId } = await showTicket(page);
  expect(sentry.envelopes).toEqual([]);

  // The errors below are deliberate.
  context.removeAllListeners('weberror');
  await runWithTicketText(page, ({ title, description }) => {
    history.replaceState(null, '', `?search=${title}`);
    console.error(title);
    void Promise.reject(title);
    void Promise.reject({ [title]: description });
  });
  // The SDK ignores rejections for one tick after an error in a timer, so they go first.
  await pollEvents().toHaveLength(2);
  await runWithTicketText(page, ({ title, description }) => {
    setTimeout(() => {
      throw new TypeError(description, { cause: new Error(title) });
    });
  });
  await corruptTitle(ticketId);
  await expect(page.getByText(t('crash:message'))).toBeVisible();

  const ids = { user: { id: operator.id }, tags: { orgId: operator.orgId } };
  await pollEvents().toMatchObject(Array(4).fill(ids));
  expect(sentry.envelopes.join()).toMatch(/\/assets\/[\w-]+\.js/);
  expect(sentry.envelopes.join()).not.toMatch(TICKET_TEXT.marker);
});
