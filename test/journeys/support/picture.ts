import type { Page } from '@playwright/test';
import { projectPath } from '../../../scripts/projectPath';

// A spinner never comes to rest.
const MOST_SHOTS = 5;

/** Writes screens/NAME.png, once two shots in a row show the same. */
export async function picture(page: Page, name: string): Promise<void> {
  let previous: Buffer | undefined;
  for (let shots = 0; shots < MOST_SHOTS; shots++) {
    const shot = await page.screenshot({
      path: projectPath('screens', `${name}.png`),
      animations: 'disabled',
    });
    if (previous?.equals(shot)) {
      return;
    }
    previous = shot;
  }
}
