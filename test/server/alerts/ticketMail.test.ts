import { expect, test } from 'vitest';
import { deliverDueAlerts } from '@server/alerts/deliverySweep';
import { pendingEffects } from '@server/effects/effect';
import {
  getServerAt,
  listRecords,
  listTickets,
  openMailWorkshop,
  receiveMail,
} from '../../support/serviceMailbox';
import { reply } from '../../support/tickets';
import { at } from '../tickets/support';

test('a user who gets the reply from the service mailbox gets no alert mail about it', async () => {
  const workshop = await openMailWorkshop();
  const { admin, agent, operator } = workshop;
  await receiveMail(workshop, { from: operator.email, at: at(0) });
  const [ticket] = await listTickets(workshop);
  await reply(agent, ticket.id, 'Vent the pump', { at: at(1) });
  await deliverDueAlerts(getServerAt(workshop, at(5)));

  const alertRecipients = (await listRecords(workshop, pendingEffects))
    .filter(({ task }) => task.kind === 'mail')
    .map(({ task }) => task.mail.to);
  expect(ticket.requester).toEqual({ type: 'user', id: operator.id });
  expect(alertRecipients.sort()).toEqual([admin.email, agent.email].sort());
});
