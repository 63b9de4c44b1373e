import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { once } from 'es-toolkit';
import { create as createFont, type Font } from 'fontkit';

const { resolve } = createRequire(import.meta.url);

export const FONT_PATHS = {
  regular: resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  bold: resolve('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf'),
  // Despite its name, this file holds all 65,000 glyphs. PDFKit embeds its WOFF2 twin as blanks.
  fallback: resolve(
    '@fontsource/unifontex/files/unifontex-latin-400-normal.woff',
  ),
};

export interface FontRun {
  text: string;
  /** `escaped` text stands for characters that neither font has. */
  source: 'primary' | 'fallback' | 'escaped';
}

const getPrimaryFont = once(
  () => createFont(readFileSync(FONT_PATHS.regular)) as Font,
);
const getFallbackFont = once(
  () => createFont(readFileSync(FONT_PATHS.fallback)) as Font,
);

/** Control and private-use characters have no agreed glyph, whatever a font maps them to. */
const canPrint = (font: Font, character: string): boolean =>
  !/[\p{Cc}\p{Co}]/u.test(character) &&
  font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0);

function formatCodePoint(character: string): string {
  const hex = (character.codePointAt(0) ?? 0).toString(16).toUpperCase();
  return `[U+${hex.padStart(4, '0')}]`;
}

function toFontRun(character: string): FontRun {
  if (canPrint(getPrimaryFont(), character)) {
    return { text: character, source: 'primary' };
  }
  return canPrint(getFallbackFont(), character)
    ? { text: character, source: 'fallback' }
    : { text: formatCodePoint(character), source: 'escaped' };
}

/** Splits one line by the font that can print it. A character in neither font becomes `[U+XXXX]`. */
export function splitIntoFontRuns(line: string): FontRun[] {
  const normalized = line
    .normalize('NFC')
    .replace(/\p{Variation_Selector}/gu, '');
  const characters = Array.from(normalized, toFontRun);
  const runs: FontRun[] = [];
  for (const [index, { text, source }] of characters.entries()) {
    const run = runs.at(-1);
    // A space inside a run stays in it, so that a right-to-left phrase is laid out as a whole.
    const isInnerSpace =
      text === ' ' && characters[index + 1]?.source === run?.source;
    if (run && (run.source === source || isInnerSpace)) {
      run.text += text;
    } else {
      runs.push({ text, source });
    }
  }
  return runs;
}
