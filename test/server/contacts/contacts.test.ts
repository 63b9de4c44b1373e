import { beforeAll, expect, test } from 'vitest';
import { profiles } from '@models/accounts/User';
import { contacts } from '@models/contacts/Contact';
import {
  changeCc,
  changeRequester,
  deleteContact,
} from '@models/contacts/ContactOperations';
import { ticketInternals } from '@models/tickets/TicketInternals';
import { mergeTicket } from '@models/tickets/TicketOperations';
import { createContact } from '../../support/contacts';
import { eventsOf, raise, ticketOf } from '../../support/tickets';
import {
  openWorkshop,
  refusalOf,
  stored,
  type Workshop,
} from '../../support/workshop';

let workshop: Workshop;
beforeAll(async () => {
  workshop = await openWorkshop();
});

test('staff open a ticket for a contact, whose name has a profile', async () => {
  const { agent, machineId } = workshop;
  const contact = await createContact(workshop);
  const ticketId = await raise(agent, machineId, { requesterId: contact.id });

  const { requester } = await ticketOf(ticketId);
  expect(requester).toEqual({ type: 'contact', id: contact.id });
  expect(await stored(profiles, contact.id)).toMatchObject({
    displayName: 'Shift Lead',
    active: false,
  });
});

test('staff who name no requester are the requester', async () => {
  const { agent, machineId } = workshop;
  const { requester } = await ticketOf(await raise(agent, machineId));
  expect(requester).toEqual({ type: 'user', id: agent.id });
});

test("another customer's contact is refused as requester and as Cc", async () => {
  const { agent, machineId, other } = workshop;
  const { id } = await createContact(workshop, {
    customerId: other.customerId,
  });
  const ticketId = await raise(agent, machineId);

  const refusals = await Promise.all(
    [
      raise(agent, machineId, { requesterId: id }),
      agent.run(changeRequester, { ticketId, requesterId: id }),
      agent.run(changeCc, { ticketId, personId: id, included: true }),
    ].map(refusalOf),
  );
  expect(refusals).toEqual(Array(3).fill('notARequester'));
});

test('an address belongs to one person, whatever its case', async () => {
  const contact = await createContact(workshop);
  for (const email of [contact.email.toUpperCase(), workshop.agent.email]) {
    expect(await refusalOf(createContact(workshop, { email }))).toBe(
      'addressTaken',
    );
  }
});

test("a contact cannot take a user's id", async () => {
  const contactId = workshop.operator.id;
  expect(await refusalOf(createContact(workshop, { contactId }))).toBe(
    'notFound',
  );
});

test('deleting a contact releases its address and keeps its name', async () => {
  const { id, email } = await createContact(workshop);
  await workshop.agent.run(deleteContact, { contactId: id });

  expect(await stored(contacts, id)).toBeNull();
  expect((await stored(profiles, id))?.displayName).toBe('Shift Lead');
  expect(await refusalOf(createContact(workshop, { email }))).toBeNull();
});

test('changes of requester and Cc are history events', async () => {
  const { agent, operator, machineId } = workshop;
  const { id } = await createContact(workshop);
  const ticketId = await raise(operator, machineId);
  const cc = { ticketId, personId: operator.id };
  await agent.run(changeRequester, { ticketId, requesterId: id });
  await agent.run(changeCc, { ...cc, included: true });
  await agent.run(changeCc, { ...cc, included: false });

  expect((await eventsOf(ticketId)).slice(1)).toMatchObject([
    { kind: 'ticket.requesterChanged', facts: { requesterId: id } },
    { kind: 'ticket.ccAdded', facts: { recipientId: operator.id } },
    { kind: 'ticket.ccRemoved', facts: { recipientId: operator.id } },
  ]);
});

test("a merged ticket's contact becomes a Cc recipient of the remaining ticket", async () => {
  const { agent, operator, machineId } = workshop;
  const { id } = await createContact(workshop);
  const ticketId = await raise(agent, machineId, { requesterId: id });
  const intoId = await raise(operator, machineId);
  await agent.run(mergeTicket, { ticketId, intoId });

  expect((await stored(ticketInternals, intoId))?.ccIds).toEqual([id]);
});
