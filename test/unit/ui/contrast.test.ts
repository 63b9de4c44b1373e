import { describe, expect, it } from 'vitest';
import { blends, palette, tones } from '../../../src/ui/tokens';

// WCAG 2's relative luminance and contrast ratio.
function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map(pair => {
    const level = parseInt(pair, 16) / 255;
    return level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colours) {
  const levels = colours.map(colour => luminance(colour) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

const { mark, ...blendsUnderText } = blends;
const pairs = [
  ...Object.values(tones).flatMap(tone => [
    [tone.onSolid, tone.solid],
    [tone.text, tone.tint],
    [tone.text, tone.wash],
  ]),
  ...Object.values(blendsUnderText)
    .flat()
    .map(stop => [palette.onBlue, stop]),
  [palette.muted, palette.page],
  [palette.action, palette.page],
  [palette.onNavy, palette.navy],
];

// axe cannot judge text on a gradient, so the tokens are checked here.
describe('text contrast', () => {
  it('is 21 for black on white', () => {
    expect(contrast(palette.black, palette.white)).toBeCloseTo(21);
  });

  it.each(pairs)('is 4.5 or more for %s on %s', (text, ground) => {
    expect(contrast(text, ground)).toBeGreaterThanOrEqual(4.5);
  });
});
