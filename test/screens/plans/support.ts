import type { Page } from '@playwright/test';
import { shown } from '../../journeys/plans/support';
import { picture } from '../../journeys/support/picture';

/** A picture with this text in the middle, as far as the page scrolls. */
export async function pictureAt(
  page: Page,
  text: string,
  name: string,
  options = {},
) {
  await shown(page, text).evaluate(found =>
    found.scrollIntoView({ block: 'center' }),
  );
  await picture(page, `plans/${name}`, options);
}
