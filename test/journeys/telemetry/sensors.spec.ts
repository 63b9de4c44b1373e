import { getApiUrl } from '../../support/api';
import { openWorkshop } from '../../support/workshop';
import { answer, shown, tick } from '../plans/support';
import { button, field, signIn } from '../support/signIn';
import { t } from '../support/strings';
import { expect, test } from '../support/test';

async function sendTemperature(token: string, value: number) {
  const { status } = await fetch(getApiUrl('/readings?serial=SN-001'), {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${token}`,
      'Content-Type': 'application/senml+json',
    },
    body: JSON.stringify([
      { n: 'oilTemperature', u: 'Cel', v: value },
      { n: 'operatingHours', u: 'h', v: 812.4 },
    ]),
  });
  return status;
}

test('a gateway with a new key raises an alarm that becomes a ticket, until the key is revoked', async ({
  page,
  openPhone,
}) => {
  const { admin, operator, machineId } = await openWorkshop();
  const alarmTitle = 'oilTemperature above 70 °C';

  const token = await test.step('the admin creates a key', async () => {
    await signIn(page, admin);
    await button(page, t('settings:title')).click();
    await button(page, t('api:title')).click();
    await button(page, t('api:add')).first().click();
    await field(page, t('api:form.name')).fill('Hall gateway');
    await tick(page, t('api:scope.readings.write'));
    await button(page, t('api:create')).click();
    const text = await page.getByTestId('api-token').innerText();
    await button(page, t('ui:done')).click();
    await expect(page.getByTestId('api-key')).toContainText(text.slice(-4));
    await expect(page.getByText(text)).toHaveCount(0);
    return text;
  });

  await test.step('the first reading appears on the machine', async () => {
    await page.goto(`/machines/${machineId}`);
    const statusRow = page.getByTestId('machine-telemetry');
    await expect(statusRow).toContainText(t('telemetry:sensors.empty'));
    expect(await sendTemperature(token, 55)).toBe(200);
    await expect(statusRow).toContainText(
      t('telemetry:status.live', { count: 2 }),
    );
    await expect(page.getByText('812', { exact: true })).toBeVisible();
    await statusRow.click();
  });

  await test.step('a limit is drawn in the chart, which follows new readings', async () => {
    await button(page, t('telemetry:limit.add')).click();
    await field(page, t('telemetry:limit.upper')).fill('70');
    await field(page, t('telemetry:limit.checklist')).fill('Clean the cooler');
    await button(page, t('telemetry:limit.save')).click();
    await expect(
      shown(page, `${t('telemetry:limit.upper')} 70 °C`),
    ).toBeVisible();
    await sendTemperature(token, 78.5);
    await expect(
      page.getByRole('img', { name: /55 °C to 78.5 °C/ }),
    ).toBeVisible();
  });

  await test.step('the customer goes from the alert to a ticket', async () => {
    const phone = await openPhone();
    await signIn(phone, operator, '/alerts');
    await phone.getByTestId('alert-card').getByText('Alarm raised').click();
    await button(phone, t('telemetry:alarm.createTicket')).click();
    await answer(phone, t('telemetry:alarm.confirmTicket'));
    await expect(phone).toHaveURL(/tickets\//);
    await expect(shown(phone, 'read 78.5 °C')).toBeVisible();
    await phone.getByRole('button', { name: alarmTitle }).click();
    await expect(phone).toHaveURL(/alarms\//);
  });

  await test.step('the history names the key and opens the work order', async () => {
    await page.goto(`/machines/${machineId}/history`);
    const events = page.getByTestId('event-card');
    await expect(events.filter({ hasText: 'Alarm raised' })).toContainText(
      'Hall gateway',
    );
    await events.getByText('Work order created').click();
    await page.getByRole('button', { name: t('workOrders:checklist') }).click();
    await expect(shown(page, 'Clean the cooler')).toBeVisible();
    await page.goBack();
    await button(page, t('workOrders:link.ticket')).click();
    await expect(page).toHaveURL(/tickets\//);
    await expect(shown(page, alarmTitle)).toBeVisible();
  });

  await test.step('the limit is deleted', async () => {
    await page.goto('/limits');
    await page.getByTestId('limit').click();
    await button(page, t('telemetry:limit.delete')).click();
    await answer(page, t('delete'));
    await expect(shown(page, t('telemetry:limits.empty'))).toBeVisible();
  });

  await test.step('the revoked key is refused', async () => {
    await page.goto('/api-keys');
    await button(page, t('api:revokeNamed', { name: 'Hall gateway' })).click();
    await answer(page, t('api:revoke'));
    await expect(page.getByTestId('api-key')).toContainText('Revoked');
    expect(await sendTemperature(token, 55)).toBe(401);
  });
});
