// These tests call the deployed Function over HTTP.
import { gzipSync } from 'node:zlib';
import { Validator } from '@seriousme/openapi-schema-validator';
import Ajv from 'ajv/dist/2020';
import addFormats from 'ajv-formats';
import { range } from 'es-toolkit';
import { beforeAll, expect, test } from 'vitest';
import { MAX_BODY_BYTES } from '@server/api/parseRequest';
import { type ApiClient, getApiUrl, openApiWorkshop } from '../../support/api';
import { assignTestPlan, FILTER, placeOrder } from '../../support/orders';
import {
  createPack,
  createReadings,
  listAlarms,
  openMonitoredWorkshop,
} from '../../support/telemetry';

const INGEST_PATH = '/readings?serial=SN-001';

const ajv = addFormats(new Ajv({ strict: false }));
let document;

beforeAll(async () => {
  document = await (await fetch(getApiUrl('/openapi.json'))).json();
});

const listOperations = () =>
  Object.entries(document.paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({
      ...operation,
      path,
      method: method.toUpperCase(),
    })),
  );

const sendRequest = (api: ApiClient, path: string, init: RequestInit) =>
  fetch(getApiUrl(path), {
    method: init.body ? 'POST' : 'GET',
    ...init,
    headers: {
      Authorization: `Bearer ${api.token}`,
      'Content-Type': 'application/json',
      ...init.headers,
    },
  });

function getSchemaErrors(schema: object, value: unknown) {
  const validate = ajv.compile({ ...schema, components: document.components });
  return validate(value) ? [] : validate.errors;
}

/** Checks the response against the documented one for its status and media type. */
async function readDocumentedBody(responses: object, response: Response) {
  const [mediaType] = response.headers.get('Content-Type').split(';');
  const { content } = responses[response.ok ? response.status : 'default'];
  const body = await response.json();
  expect(getSchemaErrors(content[mediaType].schema, body)).toEqual([]);
  return body;
}

test('the document is valid OpenAPI 3.1', async () => {
  expect(await new Validator().validate(document)).toEqual({ valid: true });
});

test('a real request and response of every operation match the document', async () => {
  const workshop = await openMonitoredWorkshop();
  const { api, modelId, machineId } = workshop;
  const calledIds = new Set<string>();
  async function callOperation(
    id: string,
    { pathId = '', query = '', body } = {},
  ) {
    const operation = listOperations().find(each => each.operationId === id);
    const { method, path, requestBody, responses } = operation;
    if (body) {
      const { schema } = requestBody.content['application/json'];
      expect(getSchemaErrors(schema, body), id).toEqual([]);
    }
    const url = `${path.replace('/v1', '').replace(/{\w+}/, pathId)}?${query}`;
    const response = await sendRequest(api, url, {
      method,
      body: JSON.stringify(body),
    });
    const result = await readDocumentedBody(responses, response);
    expect(response.ok, result.detail).toBe(true);
    expect(result.items, id).not.toEqual([]);
    calledIds.add(id);
    return result;
  }
  const query = 'serial=SN-001';

  await callOperation('createMachine', { body: { serial: 'SN-003', modelId } });
  const { serial, customerId } = await callOperation('getMachine', {
    pathId: machineId,
  });
  await callOperation('replaceMachine', {
    pathId: machineId,
    body: { serial, modelId, customerId, installDate: '2024-02-29' },
  });
  await callOperation('listMachines', { query: 'limit=1' });
  await callOperation('listModels');
  await callOperation('listCustomers');
  const { id: pathId } = await callOperation('createTicket', {
    body: { serial, title: 'Ram stops halfway' },
  });
  await callOperation('createMessage', {
    pathId,
    body: { body: 'We will call you.', audience: 'everyone' },
  });
  await callOperation('changeTicketStatus', {
    pathId,
    body: { move: 'resolve' },
  });
  await callOperation('getTicket', { pathId });
  await callOperation('listTickets', { query: 'status=resolved' });
  await callOperation('listMessages', { pathId });
  await callOperation('ingestReadings', {
    query,
    body: createPack(createReadings({ 0: 40, 60: 70, 65: 40 })),
  });
  await callOperation('listReadings', { query: `${query}&sensor=temperature` });
  await callOperation('listSensors', { query });
  await callOperation('listAlarms', { query });
  const customer = { name: 'North Plant', erpRef: 'D-1' };
  await callOperation('upsertCustomer', { body: customer });
  await callOperation('replaceCustomer', {
    pathId: customerId,
    body: customer,
  });
  await assignTestPlan(workshop, [machineId]);
  await callOperation('listPlanFees');
  const { items } = await callOperation('upsertParts', { body: [FILTER] });
  await callOperation('listParts');
  const orderId = await placeOrder({ ...workshop, partId: items[0].id }, 1);
  await callOperation('updateOrder', {
    pathId: orderId,
    body: { erpRef: 'SO-1' },
  });
  await callOperation('getOrder', { pathId: orderId });
  await callOperation('listOrders');

  expect(calledIds).toEqual(
    new Set(listOperations().map(({ operationId }) => operationId)),
  );
});

const SENML_HEADERS = { 'Content-Type': 'application/senml+json' };

test.each([
  ['no key', '/tickets', { headers: { Authorization: '' } }, 401, 'Bearer'],
  ['an unknown path', '/invoices', {}, 404, 'openapi.json'],
  ['another method', '/tickets', { method: 'DELETE' }, 405, 'GET, POST'],
  ['a page size of 101', '/tickets?limit=101', {}, 400, 'query.limit'],
  ['a made-up cursor', '/tickets?cursor=abc', {}, 400, 'query.cursor'],
  ['a misspelt parameter', '/tickets?state=open', {}, 400, 'state'],
  [
    'a missing field',
    '/tickets',
    { body: '{"serial":"A"}' },
    400,
    'body.title',
  ],
  [
    'cut-off JSON',
    INGEST_PATH,
    { body: '[{"n":', headers: SENML_HEADERS },
    400,
    'JSON',
  ],
  [
    'CSV',
    INGEST_PATH,
    { body: 'time,value', headers: { 'Content-Type': 'text/csv' } },
    415,
    'application/senml+json',
  ],
  [
    'an oversized body',
    INGEST_PATH,
    { body: ' '.repeat(MAX_BODY_BYTES + 1), headers: SENML_HEADERS },
    413,
    String(MAX_BODY_BYTES),
  ],
])(
  'a request with %s gets a documented problem that names the cause',
  async (_, path, init, status, expectedDetail) => {
    const { api } = await openApiWorkshop();
    const [{ responses }] = listOperations();

    const response = await sendRequest(api, path, init);

    expect(response.status).toBe(status);
    const { detail } = await readDocumentedBody(responses, response);
    expect(detail).toContain(expectedDetail);
  },
);

test('a gzipped pack with a byte order mark is stored', async () => {
  const { api } = await openApiWorkshop();

  const response = await sendRequest(api, INGEST_PATH, {
    body: gzipSync('\uFEFF[{"n":"speed","v":1}]'),
    headers: { ...SENML_HEADERS, 'Content-Encoding': 'gzip' },
  });

  expect(await response.json()).toMatchObject({ stored: 1 });
});

test('packs sent at once to several instances lose no reading and raise one alarm', async () => {
  const { api, machineId } = await openMonitoredWorkshop();

  await Promise.all(
    range(4).map(minute =>
      sendRequest(api, INGEST_PATH, {
        body: JSON.stringify(createPack(createReadings({ [minute]: 40 }))),
      }),
    ),
  );

  const { body } = await api.get(`${INGEST_PATH}&sensor=temperature`);
  expect(body.items).toHaveLength(4);
  expect(await listAlarms(machineId, ['active', 'merged'])).toHaveLength(1);
});
