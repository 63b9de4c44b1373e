import { expect, onTestFinished, test } from 'vitest';
import {
  deleteErpEndpoint,
  resendWebhooks,
  rotateErpSecret,
  saveErpEndpoint,
  testErpEndpoint,
} from '@models/erp/ErpOperations';
import { startErp } from '../../support/erp';
import { placeOrder } from '../../support/orders';
import { openWorkshop, refusalOf } from '../../support/workshop';
import { openErpWorkshop } from './support';

const saveUrl = (admin, url) =>
  admin.run(saveErpEndpoint, { url, topics: ['order'] });

test('the test message has a signature that the receiver accepts', async () => {
  const { admin, erp } = await openErpWorkshop();
  expect(await admin.run(testErpEndpoint, {})).toEqual({
    failure: null,
    statusCode: 204,
  });
  expect(erp.listWebhooks()).toMatchObject([
    { type: 'endpoint.test', data: {} },
  ]);
});

test('editing the endpoint keeps its secret', async () => {
  const { admin, erp } = await openErpWorkshop();
  expect(await saveUrl(admin, `${erp.url}?plant=2`)).toEqual({ secret: null });
  expect((await admin.run(testErpEndpoint, {})).failure).toBeNull();
});

test('a rotated secret replaces the old one at once', async () => {
  const { admin, erp } = await openErpWorkshop();
  const { secret } = await admin.run(rotateErpSecret, {});
  expect((await admin.run(testErpEndpoint, {})).statusCode).toBe(401);
  erp.settings.secret = secret;
  expect((await admin.run(testErpEndpoint, {})).statusCode).toBe(204);
});

test('no document holds the secret in plain text', async () => {
  const { server, erp } = await openErpWorkshop();
  const snapshots = await Promise.all(
    (await server.db.listCollections()).map(collection => collection.get()),
  );
  const dump = JSON.stringify(
    snapshots.flatMap(({ docs }) => docs.map(document => document.data())),
  );
  expect(dump).toContain(erp.url);
  expect(dump).not.toContain(erp.settings.secret.replace('whsec_', ''));
});

test('the request keeps the host name, path and query of the address', async () => {
  const { admin, erp } = await openErpWorkshop();
  const url = `${erp.url.replace('127.0.0.1', 'localhost')}?plant=2`;
  let requestedUrl;
  erp.setFault((request, response) => {
    requestedUrl = `http://${request.host}${request.originalUrl}`;
    response.end();
  });
  await saveUrl(admin, url);
  await admin.run(testErpEndpoint, {});
  expect(requestedUrl).toBe(url);
});

test('a redirect is a failure and is not followed', async () => {
  const { admin, erp } = await openErpWorkshop();
  const target = await startErp();
  onTestFinished(target.stop);
  erp.setFault((_, response) => response.redirect(307, target.url));
  expect(await admin.run(testErpEndpoint, {})).toEqual({
    failure: 'redirect',
    statusCode: 307,
  });
  expect(target.attemptIds).toEqual([]);
});

test('a response body that never ends does not delay the outcome', async () => {
  const { admin, erp } = await openErpWorkshop();
  erp.setFault((_, response) => response.write('accepted'));
  expect(await admin.run(testErpEndpoint, {})).toEqual({
    failure: null,
    statusCode: 200,
  });
});

test.each([
  ['200 OK\r\nTransfer-Encoding: chunked\r\n\r\nnot a chunk', null],
  ['101 Switching\r\nConnection: upgrade\r\nUpgrade: x\r\n\r\n', 'connection'],
])('the raw response %j gives the failure %s', async (text, expected) => {
  const { admin, erp } = await openErpWorkshop();
  erp.setFault(({ socket }) => socket.write(`HTTP/1.1 ${text}`));
  expect((await admin.run(testErpEndpoint, {})).failure).toBe(expected);
});

test('an https address without TLS is reported as such', async () => {
  const { admin, erp } = await openErpWorkshop();
  await saveUrl(admin, erp.url.replace('http:', 'https:'));
  expect((await admin.run(testErpEndpoint, {})).failure).toBe('tls');
});

test('in production a loopback address cannot be saved', async () => {
  const { admin, erp, server } = await openErpWorkshop();
  server.settings.ALLOW_LOOPBACK_HOSTS = false;
  expect(await refusalOf(saveUrl(admin, erp.url))).toBe('hostNotPublic');
});

test('the address is checked again before each attempt', async () => {
  const { admin, erp, server } = await openErpWorkshop();
  server.settings.ALLOW_LOOPBACK_HOSTS = false;
  expect((await admin.run(testErpEndpoint, {})).failure).toBe('hostNotPublic');
  expect(erp.attemptIds).toEqual([]);
});

test('malformed addresses are refused', async () => {
  const { admin } = await openErpWorkshop();
  for (const url of [
    'localhost',
    'ftp://localhost/',
    'https://user:password@localhost/',
    'https://localhost:99999/',
  ]) {
    expect(await refusalOf(saveUrl(admin, url)), url).toBe('invalid');
  }
});

test('nothing is sent or queued after disconnecting', async () => {
  const workshop = await openErpWorkshop();
  await placeOrder(workshop, 1);
  await workshop.admin.run(deleteErpEndpoint, {});
  await placeOrder(workshop, 1);
  await workshop.deliverDue();
  expect(workshop.erp.attemptIds).toEqual([]);
  expect(await workshop.listDeliveries()).toMatchObject([
    { lastAttempt: { failure: 'noEndpoint' } },
  ]);
});

test('only an admin manages the endpoint', async () => {
  const { agent, erp } = await openErpWorkshop();
  for (const operation of [
    saveErpEndpoint,
    rotateErpSecret,
    testErpEndpoint,
    deleteErpEndpoint,
    resendWebhooks,
  ]) {
    const call = agent.run(operation, { url: erp.url, topics: ['order'] });
    expect(await refusalOf(call), operation.type).toBe('forbidden');
  }
});

test("another organisation's admin cannot resend a delivery", async () => {
  const workshop = await openErpWorkshop();
  const rival = await openWorkshop(workshop.server);
  await placeOrder(workshop, 1);
  const [{ id: deliveryId }] = await workshop.listDeliveries();
  expect(await refusalOf(rival.admin.run(resendWebhooks, { deliveryId }))).toBe(
    'notFound',
  );
});
