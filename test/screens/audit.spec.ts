import { findLayoutFaults } from '../journeys/support/findLayoutFaults';
import { expect, test } from '../journeys/support/test';

const VIEWPORT = '<meta name="viewport" content="width=device-width">';

const FAULTY_PAGES = {
  'target "OK" is 44x30':
    '<button style="width: 44px; height: 30px">OK</button>',
  'is clipped': '<div style="width: 40px; overflow: hidden">Maintenance</div>',
  'overflows its box':
    '<div style="width: 40px; background: gray">Maintenance</div>',
  'is split across lines':
    '<div style="width: 40px; overflow-wrap: break-word">Maintenance</div>',
  overlaps: '<div style="height: 2px">First</div><div>Second</div>',
  'page scrolls sideways': '<div style="width: 500px; height: 10px"></div>',
};

for (const [expectedFault, html] of Object.entries(FAULTY_PAGES)) {
  test(`the layout audit reports "${expectedFault}"`, async ({ page }) => {
    await page.setContent(`<!DOCTYPE html>${VIEWPORT}${html}`);
    expect(await page.evaluate(findLayoutFaults)).toEqual([
      expect.stringContaining(expectedFault),
    ]);
  });
}
