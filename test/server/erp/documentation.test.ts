import { readFileSync } from 'node:fs';
import { camelCase } from 'es-toolkit';
import { expect, test } from 'vitest';
import { createApiClient } from '../../support/api';
import { assignTestPlan, placeOrder } from '../../support/orders';
import { openErpWorkshop } from './support';

const PAGE = readFileSync('docs/erp.md', 'utf8');
const INSTANT = /^\d{4}-\d\d-\d\dT[\d:.]+Z$/;
const EXCHANGE = /^(\w+) (\S+)\s+(.*?)\s*HTTP\/1\.1 (\d+)[^\n]*\s+(.*)$/s;

/** The page's code blocks of one language, with each placeholder such as ORDER_ID set to `ids.orderId`. */
const listExamples = (language, ids) =>
  [...PAGE.matchAll(new RegExp(`\`\`\`${language}\n(.*?)\`\`\``, 'gs'))].map(
    ([, text]) =>
      text.replace(/[A-Z]+_ID/g, placeholder => ids[camelCase(placeholder)]),
  );

const parseExpected = text =>
  JSON.parse(text, (_, value) =>
    INSTANT.test(value) ? expect.stringMatching(INSTANT) : value,
  );

async function openDocumentedWorkshop() {
  const workshop = await openErpWorkshop();
  return {
    ...workshop,
    orderId: await placeOrder(workshop, 5, { reference: 'PO-5512' }),
    planId: await assignTestPlan(workshop, [workshop.machineId]),
  };
}

test('an order arrives exactly as the page shows it', async () => {
  const workshop = await openDocumentedWorkshop();
  await workshop.deliverDue();
  const [example] = listExamples('json webhook', workshop);
  expect(workshop.erp.listWebhooks()).toEqual([
    { id: expect.any(String), ...parseExpected(example) },
  ]);
});

test('each request on the page gets the response that it shows', async () => {
  const workshop = await openDocumentedWorkshop();
  const api = await createApiClient(workshop);
  const examples = listExamples('http', workshop);
  expect(examples).not.toEqual([]);
  for (const example of examples) {
    const [, method, path, requestBody, status, responseBody] =
      EXCHANGE.exec(example);
    expect(
      await api.send(method, path, Buffer.from(requestBody)),
      path,
    ).toMatchObject({
      status: Number(status),
      body: parseExpected(responseBody),
    });
  }
});
