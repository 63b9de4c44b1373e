import type { Page } from '@playwright/test';

/** Closes `page` once the app is installed, and returns a blank page without a network. Needs `serviceWorkers: 'allow'`. */
export async function restartOffline(page: Page) {
  const context = page.context();
  await page.waitForFunction(
    () => navigator.serviceWorker.controller !== null,
    null,
    { timeout: 90_000 },
  );
  await page.close();
  await context.setOffline(true);
  // setOffline() does not apply to the service worker's own requests.
  await context.route('**/*', route => route.abort('internetdisconnected'));
  return context.newPage();
}
