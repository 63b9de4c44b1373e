import { editPart } from '@models/parts/PartOperations';
import { createApiClient } from '../../support/api';
import { FILTER, openPartsWorkshop, placeOrder } from '../../support/orders';
import { raise } from '../../support/tickets';
import { openWorkshop } from '../../support/workshop';
import { everythingStored } from '../accounts/support';
import { shown } from '../machines/steps';
import { findVisible } from '../onCall/support';
import { button, field, signIn } from '../support/signIn';
import { t } from '../support/strings';
import { expect, test } from '../support/test';
import {
  addByNumber,
  confirmAction,
  connectEndpoint,
  fillPartForm,
  restock,
} from './support';

test('acceptance 12: an order for 5 from a stock of 2 is submitted on backorder, then filled and shipped', async ({
  page,
  openPhone,
}) => {
  const { agent, operator, machineId } = await openWorkshop();
  const ticketId = await raise(operator, machineId);
  const staffPage = await openPhone();

  await test.step('an agent adds the part with a stock of 2', async () => {
    await signIn(staffPage, agent);
    await button(staffPage, t('parts:title')).click();
    await button(staffPage, t('parts:add')).first().click();
    await fillPartForm(staffPage, { ...FILTER, stock: '2' });
    await expect(findVisible(staffPage, 'stock-movement')).toContainText('+2');
  });

  await test.step('the operator orders 5 from the ticket, with a double tap', async () => {
    await signIn(page, operator, `/tickets/${ticketId}`);
    await button(page, t('orders:orderParts')).click();
    await addByNumber(page, 'hf-2040');
    await field(page, t('orders:cart.quantity')).fill('5');
    await expect(
      shown(page, t('orders:cart.shortStock', { quantity: 3 })),
    ).toBeVisible();
    await field(page, t('orders:deliverySite')).fill('Gate 2');
    await button(page, t('orders:cart.submit')).dblclick();

    await expect(shown(page, t('orders:status.submitted'))).toBeVisible();
    await expect(shown(page, t('orders:backorder'))).toBeVisible();
    await expect(findVisible(page, 'order-totals')).toContainText('€244.50');
    await expect(findVisible(page, 'order-line')).toContainText(
      t('parts:backorderCount', { quantity: 3 }),
    );
  });

  await test.step('a restock fills the backorder', async () => {
    await restock(staffPage, '10');
    await expect(
      shown(staffPage, t('parts:movements.stockAfter', { quantity: 7 })),
    ).toBeVisible();
    await expect(shown(page, t('orders:backorder'))).toBeHidden();
  });

  await test.step('the agent ships the one order, and the history shows it', async () => {
    await staffPage.goto('/orders');
    await expect(findVisible(staffPage, 'order-card')).toHaveCount(1);
    await findVisible(staffPage, 'order-card').click();
    await confirmAction(staffPage, t('orders:change.shipped.action'));

    await page.goBack();
    await expect(
      button(page, `ORD-1 · ${t('orders:status.shipped')}`),
    ).toBeVisible();
    await page.goto(`/machines/${machineId}/history`);
    await expect(
      findVisible(page, 'event-card').filter({ hasText: 'Entry 5' }),
    ).toContainText('Order shipped');
  });
});

test('a cart is kept offline and across a restart, and a changed price needs a second submit', async ({
  page,
  context,
}) => {
  const { admin, operator, machineId, partId } = await openPartsWorkshop(9);
  const submitButton = button(page, t('orders:cart.submit'));
  await signIn(page, operator, `/machines/${machineId}/cart?partId=${partId}`);
  await field(page, t('orders:deliverySite')).fill('Gate 2');

  await test.step('an invalid quantity blocks the order', async () => {
    await field(page, t('orders:cart.quantity')).fill('1.5');
    await submitButton.click();
    await expect(shown(page, t('orders:cart.checkFields'))).toBeVisible();
    await field(page, t('orders:cart.quantity')).fill('2');
  });

  await test.step('offline, ordering is blocked', async () => {
    await context.setOffline(true);
    await expect(shown(page, t('orders:cart.offline'))).toBeVisible();
    await expect(submitButton).toBeDisabled();
    await context.setOffline(false);
    await expect(submitButton).toBeEnabled();
  });

  await test.step('after a restart, the cart is a draft order', async () => {
    await expect.poll(() => everythingStored(page)).toContain('Gate 2');
    await page.goto('/orders');
    await shown(page, t('orders:status.draft')).click();
    await expect(field(page, t('orders:deliverySite'))).toHaveValue('Gate 2');
    await field(page, t('orders:cart.quantity')).fill('10');
    await expect(
      shown(page, t('orders:cart.shortStock', { quantity: 1 })),
    ).toBeVisible();
  });

  await test.step('the new price is shown before it is charged', async () => {
    await admin.run(editPart, { ...FILTER, partId, price: '50' });
    await submitButton.click();
    await expect(
      shown(page, t('orders:refusals.priceChanged', FILTER)),
    ).toBeVisible();
    await expect(
      shown(page, t('orders:cart.priceChanged', { price: '€48.90' })),
    ).toBeVisible();
    await submitButton.click();
    await expect(shown(page, 'ORD-1')).toBeVisible();
    await expect(findVisible(page, 'order-totals')).toContainText('€500.00');
  });
});

test('an admin connects the trial ERP, and a resent order comes back confirmed', async ({
  page,
  openPhone,
  baseURL,
}) => {
  const workshop = await openPartsWorkshop(2);
  const { token } = await createApiClient(workshop);
  const erpPage = await openPhone();
  async function configureErp(secret) {
    await erpPage.goto('/erp-receiver');
    await erpPage.getByLabel('Signing key').fill(secret);
    await erpPage.getByLabel('API key').fill(token);
    await button(erpPage, 'Save').click();
  }

  await signIn(page, workshop.admin, '/settings');
  await button(page, t('erp:title')).click();
  const secret = await connectEndpoint(
    page,
    `${baseURL}/erp-receiver/webhooks`,
  );

  await test.step('with the wrong signing key, the ERP refuses the order', async () => {
    await configureErp('whsec_d3Jvbmc=');
    await button(page, t('erp:test')).click();
    const refusalText = t('erp:outcome.errorStatus', { statusCode: 401 });
    await expect(shown(page, refusalText)).toBeVisible();
    await placeOrder(workshop, 1);
    await shown(page, t('erp:log.title')).click();
    await expect(findVisible(page, 'webhook-delivery')).toContainText(
      refusalText,
    );
  });

  await test.step('with the right key, it accepts and confirms it', async () => {
    await configureErp(secret);
    await button(page, t('erp:log.resend')).click();
    await expect(
      findVisible(page, 'webhook-delivery').filter({
        hasText: t('erp:event.order.created'),
      }),
    ).toContainText(t('erp:state.delivered'));
    await page.goto('/orders');
    await shown(page, t('orders:status.confirmed')).click();
    await expect(shown(page, 'SO-1').first()).toBeVisible();
  });
});
