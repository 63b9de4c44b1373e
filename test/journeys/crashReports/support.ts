import { tickets } from '@models/tickets/Ticket';
import { TICKET_TEXT } from '../../support/sentry';
import { raise } from '../../support/tickets';
import { openWorkshop, overwrite } from '../../support/workshop';
import { signIn } from '../support/signIn';

export async function showTicket(page) {
  const { operator, machineId } = await openWorkshop();
  const { title, description } = TICKET_TEXT;
  const ticketId = await raise(operator, machineId, { title, description });
  await signIn(page, operator, `/tickets/${ticketId}`);
  await page.getByText(title).filter({ visible: true }).first().waitFor();
  return { operator, ticketId };
}

/** React throws on an object as a child, and quotes the object's keys in the error's message. */
export const corruptTitle = ticketId =>
  overwrite(tickets, ticketId, { title: { [TICKET_TEXT.title]: true } });
