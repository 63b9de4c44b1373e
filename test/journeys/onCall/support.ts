import type { Page } from '@playwright/test';
import { extractCode, listSmsTo } from '../../support/onCall';
import { button, field } from '../support/signIn';
import { t } from '../support/strings';
import { expect } from '../support/test';

/** Screens further down the stack stay in the page, hidden. */
export const findVisible = (page: Page, testId: string) =>
  page.getByTestId(testId).filter({ visible: true });

export const findChannelChip = (page: Page, category, channel) =>
  page
    .getByRole('group', { name: t(`notifications:category.${category}`) })
    .getByRole('checkbox', { name: t(`notifications:channel.${channel}`) });

/** Returns the code that the gateway received. */
export async function requestSmsCode(page: Page, phone: string) {
  await field(page, t('notifications:sms.phone')).fill(phone);
  await button(page, t('notifications:sms.sendCode')).click();
  await expect(field(page, t('notifications:sms.code'))).toBeVisible();
  return extractCode((await listSmsTo(phone)).at(-1).text);
}

export async function submitSmsCode(page: Page, code: string) {
  await field(page, t('notifications:sms.code')).fill(code);
  await button(page, t('notifications:sms.verify')).click();
}

export async function fillShift(page: Page, values: Record<string, string>) {
  for (const [name, value] of Object.entries(values)) {
    await page
      .getByLabel(t(`onCall:shift.${name}`), { exact: true })
      .fill(value);
  }
}

export async function selectOption(page: Page, label: string, option: string) {
  await page.getByRole('button', { name: `${label}:` }).click();
  await page.getByRole('radio', { name: option }).click();
}

/** Collects the `tel:` URLs that the page hands to the system. */
export async function recordDialledUrls(page: Page) {
  const urls: string[] = [];
  await page.exposeFunction('recordDialledUrl', url => urls.push(url));
  await page.addInitScript(() =>
    window.navigation.addEventListener('navigate', event => {
      if (event.destination.url.startsWith('tel:')) {
        event.preventDefault();
        window.recordDialledUrl(event.destination.url);
      }
    }),
  );
  return urls;
}

/** Headless Chromium has no notification centre. The page's notifications go to `window.notifications`. */
export const recordNotifications = (page: Page) =>
  page.addInitScript(`
    window.notifications = [];
    window.Notification = class {
      static permission = 'default';
      static requestPermission = async () => (Notification.permission = 'granted');
      constructor(title, options) {
        window.notifications.push(Object.assign(this, { title }, options));
      }
      close() {}
    };
  `);
