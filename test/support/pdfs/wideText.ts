import type { PagePart } from '../../../dev/sample/manualPdf';

// PDF readers know these character collections by name, so no font file is needed.
const FONTS = {
  japanese: ['HeiseiMin-W3', 'UniJIS-UCS2-H', 'Japan1'],
  chinese: ['STSong-Light', 'UniGB-UCS2-H', 'GB1'],
  unmapped: ['Subset', 'Identity-H', 'Identity'],
};

/** Lines in a two-byte font. An `unmapped` one numbers its glyphs without saying which letters they are. */
export function wideText(font: keyof typeof FONTS, lines: string[]): PagePart {
  const [BaseFont, Encoding, ordering] = FONTS[font];
  const codeOf = (character: string) =>
    (character.charCodeAt(0) - (font === 'unmapped' ? 29 : 0))
      .toString(16)
      .padStart(4, '0');

  return pdf => {
    const CIDSystemInfo = {
      Registry: Buffer.from('Adobe'),
      Ordering: Buffer.from(ordering),
      Supplement: 2,
    };
    const reference = pdf.ref({
      Type: 'Font',
      Subtype: 'Type0',
      BaseFont,
      Encoding,
      DescendantFonts: [
        { Type: 'Font', Subtype: 'CIDFontType0', BaseFont, CIDSystemInfo },
      ],
    });
    reference.end(undefined);
    pdf.page.fonts[font] = reference;
    for (const line of lines) {
      pdf.y += 13;
      pdf.addContent(
        `BT /${font} 10 Tf 1 0 0 -1 ${pdf.x} ${pdf.y} Tm <${[...line]
          .map(codeOf)
          .join('')}> Tj ET`,
      );
    }
  };
}
