// The server imports the engine lazily, which fails under Playwright's module loader on Node 20.
import '@server/manuals/chat/answering';
import {
  generateOrganization,
  type ScaleOrganization,
} from '../../bench/scale/generator/generateOrganization';
import {
  attachReadMeter,
  MAX_HOME_READS,
} from '../../bench/scale/screens/readMeter';
import { everythingStored } from '../journeys/accounts/support';
import { machineCards } from '../journeys/machines/steps';
import { signIn } from '../journeys/support/signIn';
import { expect, test } from '../journeys/support/test';

let organization: ScaleOrganization;
test.beforeAll(async () => {
  organization = await generateOrganization('small');
});

for (const [userKey, prefetchedText] of [
  ['admin', 'P-000109'],
  ['agent', 'P-000109'],
  ['operator', 'SN-1000059'],
]) {
  test(`the ${userKey}'s first Home, with its prefetching, takes at most ${MAX_HOME_READS} reads`, async ({
    page,
  }) => {
    const user = organization[userKey];
    const measureReads = await attachReadMeter(page, user);

    const { reads, breakdown } = await measureReads(async () => {
      await signIn(page, user);
      await expect(page.getByTestId('ticket-card')).toHaveCount(3);
      await expect(page.getByTestId('work-order')).toHaveCount(3);
      await expect(machineCards(page)).toHaveCount(4);
      await expect.poll(() => everythingStored(page)).toContain(prefetchedText);
    });

    expect(breakdown.tickets).toBeGreaterThanOrEqual(3);
    expect(reads, JSON.stringify(breakdown)).toBeLessThanOrEqual(
      MAX_HOME_READS,
    );
  });
}
