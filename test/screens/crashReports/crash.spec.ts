import { corruptTitle, showTicket } from '../../journeys/crashReports/support';
import { picture } from '../../journeys/support/picture';
import { t } from '../../journeys/support/strings';
import { expect, test } from '../../journeys/support/test';

test('after an error during rendering', async ({ page }) => {
  await corruptTitle((await showTicket(page)).ticketId);
  await expect(page.getByText(t('crash:message'))).toBeVisible();
  await picture(page, 'crashReports/fallback');
});
