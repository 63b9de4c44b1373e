import { expect, it } from 'vitest';
import {
  alphabetOf,
  characterText,
} from '@server/manuals/reading/pdf/characters';

it.each([
  ['a ligature', 0xfb01, 'Helvetica', 'fi'],
  ['a no-break space', 0xa0, 'Helvetica', ' '],
  ['a radical given for its ideograph', 0x2f54, 'KozGoPro', '水'],
  ['the Symbol font’s ohm sign', 0xf057, 'SymbolMT', 'Ω'],
  ['the Symbol font’s plus-minus sign', 0xf0b1, 'SymbolMT', '±'],
  ['a dingbat stored as a letter', 0x6e, 'Wingdings', '•'],
])('mends %s', (_, code, font, text) => {
  expect(characterText(code, alphabetOf(font))).toBe(text);
});
