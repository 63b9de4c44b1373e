import { expect, test } from 'vitest';
import { DAY, MINUTE } from '@models/common/Time';
import {
  addMachine,
  deleteMachine,
  editMachine,
} from '@models/machines/MachineOperations';
import {
  createApiClient,
  createProblem,
  fetchAllPages,
  openApiWorkshop,
  withIdempotencyKey,
} from '../../support/api';
import {
  eventsOf,
  note,
  raise,
  reply,
  resolve,
  threadOf,
  ticketOf,
} from '../../support/tickets';
import { historyOf, openWorkshop } from '../../support/workshop';
import { respondingIn, setPolicy } from '../plans/support';

const NEW_TICKET = { serial: 'SN-001', title: 'Ram stops halfway' };
const PUBLIC_MESSAGE = { body: 'It stopped again.', audience: 'everyone' };

async function openCustomerApiWorkshop() {
  const workshop = await openWorkshop();
  const { customerId } = workshop;
  return { ...workshop, api: await createApiClient(workshop, { customerId }) };
}

test('a ticket from the API is in the history with the key as actor and the erp channel', async () => {
  const { api, machineId } = await openApiWorkshop();

  const { status, body } = await api.post('/tickets', NEW_TICKET);

  expect([status, body]).toMatchObject([201, { machineId, status: 'open' }]);
  expect(await eventsOf(body.id)).toMatchObject([
    { actor: { type: 'apiKey', id: api.keyId }, channel: 'erp' },
  ]);
});

test('fault 12: one request delivered twice at once gives one ticket and one event', async () => {
  const { api, machineId } = await openApiWorkshop();
  const sendTicket = () =>
    api.post('/tickets', NEW_TICKET, withIdempotencyKey('order/17'));

  const [first, second] = await Promise.all([sendTicket(), sendTicket()]);

  expect(second.body.id).toBe(first.body.id);
  expect((await historyOf(machineId)).slice(1)).toMatchObject([
    { kind: 'ticket.opened' },
  ]);
});

test('an idempotency key with another body is refused', async () => {
  const { api } = await openApiWorkshop();
  await api.post('/tickets', NEW_TICKET, withIdempotencyKey('17'));

  const response = await api.post(
    '/tickets',
    { ...NEW_TICKET, title: 'Oil leak' },
    withIdempotencyKey('17'),
  );

  expect(response).toMatchObject(createProblem(422, 'idempotencyKeyReused'));
});

test('two API keys do not share idempotency keys', async () => {
  const workshop = await openApiWorkshop();
  const secondApi = await createApiClient(workshop);
  await workshop.api.post('/tickets', NEW_TICKET, withIdempotencyKey('17'));

  const { body } = await secondApi.post(
    '/tickets',
    NEW_TICKET,
    withIdempotencyKey('17'),
  );

  expect(body.number).toBe(2);
});

test('a repeated message is stored once and returned again, in any field order', async () => {
  const { api, operator, machineId } = await openApiWorkshop();
  const ticketId = await raise(operator, machineId);
  const sendMessage = (message: object) =>
    api.post(`/tickets/${ticketId}/messages`, message, withIdempotencyKey('1'));

  const first = await sendMessage({ body: 'On our way', audience: 'everyone' });
  const second = await sendMessage({
    audience: 'everyone',
    body: 'On our way',
  });

  expect(second).toEqual(first);
  expect(await threadOf(operator, ticketId)).toHaveLength(1);
});

test('acceptance 4: the badge is amber after 49 minutes and red after 61', async () => {
  const { api, admin } = await openApiWorkshop();
  await setPolicy(admin, respondingIn(60));
  const { body } = await api.post('/tickets', NEW_TICKET);
  const getBadge = async (minutes: number) => {
    const at = Date.parse(body.createdAt) + minutes * MINUTE;
    return (await api.get(`/tickets/${body.id}`, { at })).body.slaBadge;
  };

  expect([await getBadge(49), await getBadge(61)]).toEqual(['amber', 'red']);
});

test("acceptance 5: a staff key's public reply is the first response", async () => {
  const { api, operator, machineId } = await openApiWorkshop();
  const ticketId = await raise(operator, machineId);

  await api.post(`/tickets/${ticketId}/messages`, PUBLIC_MESSAGE);

  expect(await ticketOf(ticketId)).toMatchObject({
    status: 'in_progress',
    firstResponseAt: expect.any(Number),
  });
});

test("fault 4: a staff key's note is no first response", async () => {
  const { api, operator, machineId } = await openApiWorkshop();
  const ticketId = await raise(operator, machineId);

  const { status } = await api.post(`/tickets/${ticketId}/messages`, {
    body: 'Order 17 created',
    audience: 'staff',
  });

  expect(status).toBe(201);
  expect((await ticketOf(ticketId)).firstResponseAt).toBeNull();
});

test("fault 10: a customer key's reply reopens on day 6 and opens a linked ticket on day 8", async () => {
  const { api, agent, operator, machineId } = await openCustomerApiWorkshop();
  const replyAfterDays = async (days: number) => {
    const originId = await raise(operator, machineId);
    await resolve(agent, originId);
    const { body } = await api.post(
      `/tickets/${originId}/messages`,
      PUBLIC_MESSAGE,
      { at: Date.now() + days * DAY },
    );
    return ticketOf(body.ticketId);
  };

  expect([await replyAfterDays(6), await replyAfterDays(8)]).toMatchObject([
    { number: 1, resolvedAt: null },
    { number: 3, machineId, links: [{ kind: 'origin', number: 2 }] },
  ]);
});

test("a customer's key reads no internal note", async () => {
  const { api, agent, operator, machineId } = await openCustomerApiWorkshop();
  const ticketId = await raise(operator, machineId);
  await note(agent, ticketId, 'Out of warranty');
  await reply(agent, ticketId, 'We will call you.');

  const { body } = await api.get(`/tickets/${ticketId}/messages`);

  expect(body.items).toMatchObject([{ body: 'We will call you.' }]);
});

test("a customer's key cannot write an internal note", async () => {
  const { api } = await openCustomerApiWorkshop();
  const { body: ticket } = await api.post('/tickets', NEW_TICKET);

  const response = await api.post(`/tickets/${ticket.id}/messages`, {
    body: 'Under warranty',
    audience: 'staff',
  });

  expect(response).toMatchObject(createProblem(403, 'forbidden'));
});

test('acceptance 11: a key reaches no ticket of another customer or organisation', async () => {
  const { api: customerApi, other } = await openCustomerApiWorkshop();
  const { api: foreignApi } = await openApiWorkshop();
  const path = `/tickets/${await raise(other.operator, other.machineId)}`;

  for (const api of [customerApi, foreignApi]) {
    const responses = await Promise.all([
      api.get(path),
      api.get(`${path}/messages`),
      api.post(`${path}/messages`, PUBLIC_MESSAGE),
      api.post(`${path}/status`, { move: 'resolve' }),
    ]);
    expect(responses.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
    expect((await api.get('/tickets')).body.items).toEqual([]);
  }
});

test("a customer key's ticket for an archived machine is a conflict", async () => {
  const { api, admin, operator, machineId } = await openCustomerApiWorkshop();
  await raise(operator, machineId);
  await admin.run(deleteMachine, { machineId });

  expect(await api.post('/tickets', NEW_TICKET)).toMatchObject(
    createProblem(409, 'machineArchived'),
  );
});

test('a move that the status does not allow is a conflict', async () => {
  const { api, operator, machineId } = await openApiWorkshop();
  const ticketId = await raise(operator, machineId);

  const response = await api.post(`/tickets/${ticketId}/status`, {
    move: 'reopen',
  });

  expect(response).toMatchObject(createProblem(409, 'wrongStatus'));
});

test('paging returns each matching ticket once, also when their times are equal', async () => {
  const { api, agent, machineId, other } = await openApiWorkshop();
  const at = Date.now();
  for (const id of [machineId, machineId, other.machineId, machineId]) {
    await raise(agent, id, { at });
  }

  const tickets = await fetchAllPages(api, '/tickets?serial=SN-001&limit=1');

  expect(tickets.map(({ number }) => number).sort()).toEqual([1, 2, 4]);
});

test('a serial that has moved to another machine opens the ticket there', async () => {
  const { api, admin, machineId, modelId, customerId } =
    await openApiWorkshop();
  await api.post('/tickets', NEW_TICKET);
  await admin.run(editMachine, {
    machineId,
    modelId,
    customerId,
    serial: 'SN-009',
  });
  const successor = await admin.run(addMachine, {
    modelId,
    customerId,
    serial: NEW_TICKET.serial,
  });

  const { body } = await api.post('/tickets', NEW_TICKET);

  expect((await ticketOf(body.id)).machineId).toBe(successor.machineId);
});
