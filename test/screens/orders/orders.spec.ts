import { deleteErpEndpoint } from '@models/erp/ErpOperations';
import { updateOrder } from '@models/orders/OrderOperations';
import { editPart } from '@models/parts/PartOperations';
import { setModuleFree } from '@models/plans/PlanOperations';
import { shown } from '../../journeys/machines/steps';
import { findVisible } from '../../journeys/onCall/support';
import {
  addByNumber,
  connectEndpoint,
  fillPartForm,
  restock,
} from '../../journeys/orders/support';
import { picture } from '../../journeys/support/picture';
import { button, field, signIn } from '../../journeys/support/signIn';
import { t } from '../../journeys/support/strings';
import { expect, test } from '../../journeys/support/test';
import { startErp } from '../../support/erp';
import {
  addTestPart,
  FILTER,
  openPartsWorkshop,
  placeOrder,
} from '../../support/orders';
import { raise } from '../../support/tickets';
import { openWorkshop } from '../../support/workshop';

const addMoreParts = workshop =>
  Promise.all([
    addTestPart(workshop, {
      number: '5202-2402-0027',
      name: 'Planetary gear motor with encoder, 26.9:1 ratio, 6 mm D-shaft',
      price: '1249.5',
      currency: 'USD',
      onHand: 1200,
    }),
    addTestPart(workshop, {
      number: 'HP-7100',
      name: 'Axial piston pump',
      price: null,
    }),
  ]);

test('parts and stock', async ({ page, context }) => {
  const workshop = await openWorkshop();
  await signIn(page, workshop.admin, '/parts');
  await expect(shown(page, t('parts:empty'))).toBeVisible();
  await picture(page, 'orders/parts-empty');

  await button(page, t('parts:add')).first().click();
  await fillPartForm(page, { ...FILTER, price: '1,200', stock: '1.5' });
  await expect(shown(page, t('parts:validation.wholeQuantity'))).toBeVisible();
  await picture(page, 'orders/part-form');
  await fillPartForm(page, { ...FILTER, stock: '2' });
  await expect(findVisible(page, 'stock-movement')).toHaveCount(1);
  await placeOrder({ ...workshop, partId: page.url().split('/').pop() }, 5);
  await restock(page, '1');
  await expect(shown(page, t('parts:reason.restock'))).toBeVisible();
  await picture(page, 'orders/part');
  await button(page, t('parts:count.title')).click();
  await picture(page, 'orders/part-count');

  await addMoreParts(workshop);
  await page.goto('/parts');
  await expect(findVisible(page, 'part-card')).toHaveCount(3);
  await picture(page, 'orders/parts');

  await page.goto(`/machines/${workshop.machineId}/cart`);
  await button(page, t('parts:add')).click();
  await expect(shown(page, 'Axial piston pump')).toBeVisible();
  await context.setOffline(true);
  await page.getByRole('searchbox').fill('gear');
  await expect(shown(page, 'Axial piston pump')).toBeHidden();
  await picture(page, 'orders/part-picker-offline');
});

test('the cart', async ({ page, context }) => {
  const workshop = await openPartsWorkshop(2);
  const { admin, operator, machineId, partId } = workshop;
  await addMoreParts(workshop);
  await signIn(page, operator, `/tickets/${await raise(operator, machineId)}`);
  await expect(button(page, t('orders:orderParts'))).toBeVisible();
  await picture(page, 'orders/ticket');
  await button(page, t('orders:orderParts')).click();
  await expect(shown(page, t('orders:cart.empty'))).toBeVisible();
  await picture(page, 'orders/cart-empty');

  await addByNumber(page, 'HF-9');
  await expect(page.getByRole('alert')).toBeVisible();
  await picture(page, 'orders/cart-unknown-number');
  await button(page, t('cancel')).click();
  await addByNumber(page, FILTER.number);
  await field(page, t('orders:cart.quantity')).fill('5');
  await admin.run(editPart, { ...FILTER, partId, price: '52' });
  await addByNumber(page, '5202-2402-0027');
  await addByNumber(page, 'HP-7100');
  await expect(
    shown(page, t('orders:cart.shortStock', { quantity: 1 })),
  ).toBeVisible();
  await shown(page, t('orders:cart.linkedTo')).scrollIntoViewIfNeeded();
  await picture(page, 'orders/cart');
  await button(page, t('orders:cart.submit')).click();
  await picture(page, 'orders/cart-invalid');
  await field(page, t('orders:deliverySite')).fill('Goods inwards, gate 2');
  await context.setOffline(true);
  await shown(page, t('orders:cart.offline')).scrollIntoViewIfNeeded();
  await picture(page, 'orders/cart-offline');

  await admin.run(setModuleFree, { module: 'parts', free: false });
  await context.setOffline(false);
  await expect(shown(page, t('orders:cart.unavailable'))).toBeVisible();
  await picture(page, 'orders/cart-not-in-plan');
});

test('orders', async ({ page }) => {
  const workshop = await openPartsWorkshop(3);
  const { agent } = workshop;
  await signIn(page, agent, '/orders');
  await expect(shown(page, t('orders:empty'))).toBeVisible();
  await picture(page, 'orders/list-empty');

  for (const status of ['cancelled', 'shipped'] as const) {
    await agent.run(updateOrder, {
      orderId: await placeOrder(workshop, 1),
      status,
    });
  }
  const orderId = await placeOrder(workshop, 5, { reference: 'PO-5512' });
  await agent.run(updateOrder, {
    orderId,
    status: 'confirmed',
    erpRef: 'SO-77120',
  });
  await expect(shown(page, t('orders:status.confirmed'))).toBeVisible();
  await picture(page, 'orders/list');

  await shown(page, 'ORD-3').click();
  await expect(shown(page, 'North Operator')).toBeVisible();
  await picture(page, 'orders/order');
  await button(page, t('orders:change.shipped.action')).click();
  await picture(page, 'orders/order-ship');
  await button(page, t('orders:notNow')).click();
  await findVisible(page, 'event-card').last().scrollIntoViewIfNeeded();
  await picture(page, 'orders/order-progress');
});

test('the ERP endpoint and its log', async ({ page }) => {
  const workshop = await openPartsWorkshop(3);
  const erp = await startErp();
  await signIn(page, workshop.admin, '/erp');
  await field(page, t('erp:url')).fill('erp.example.test');
  await button(page, t('erp:connect')).click();
  await expect(shown(page, t('erp:validation.invalidEndpoint'))).toBeVisible();
  await picture(page, 'orders/erp-invalid');
  await connectEndpoint(page, erp.url);
  await picture(page, 'orders/erp-secret');
  await page.reload();
  await button(page, t('erp:test')).click();
  await expect(
    shown(page, t('erp:outcome.accepted', { statusCode: 204 })),
  ).toBeVisible();
  await picture(page, 'orders/erp-tested');

  await shown(page, t('erp:log.title')).click();
  await expect(shown(page, t('erp:log.empty'))).toBeVisible();
  await picture(page, 'orders/erp-log-empty');
  await raise(workshop.operator, workshop.machineId);
  await expect(shown(page, t('erp:state.delivered'))).toBeVisible();
  erp.setFault((_, response) => response.sendStatus(500));
  await placeOrder(workshop, 1);
  await expect(
    shown(page, t('erp:outcome.errorStatus', { statusCode: 500 })),
  ).toBeVisible();
  await picture(page, 'orders/erp-log');
  await workshop.admin.run(deleteErpEndpoint, {});
  erp.stop();
});
