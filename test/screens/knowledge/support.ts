import type { Page } from '@playwright/test';
import { shown } from '../../journeys/plans/support';
import { picture } from '../../journeys/support/picture';

/** Waits for `text`, scrolls it into view and writes screens/knowledge/NAME.png. */
export async function captureScreen(page: Page, text: string, name: string) {
  await shown(page, text).scrollIntoViewIfNeeded();
  await picture(page, `knowledge/${name}`);
}

export const failRequests = (page: Page) =>
  page.route('**/request', route =>
    route.fulfill({ status: 500, json: { error: { status: 'INTERNAL' } } }),
  );
