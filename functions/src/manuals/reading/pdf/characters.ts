export type Alphabet = 'letters' | 'symbol' | 'dingbats';

export const UNKNOWN_CHARACTER = '\ufffd';

// Word processors store the Symbol font's codes in the private range, at U+F000 + code.
const SYMBOL_FONT: Record<number, string> = {
  0x2d: '-',
  0x44: 'Δ',
  0x57: 'Ω',
  0x61: 'α',
  0x62: 'β',
  0x66: 'φ',
  0x68: 'η',
  0x6a: 'φ',
  0x6c: 'λ',
  0x6d: 'µ',
  0x70: 'π',
  0xa3: '≤',
  0xae: '→',
  0xb0: '°',
  0xb1: '±',
  0xb3: '≥',
  0xb4: '×',
  0xb8: '÷',
  0xbb: '≈',
  0xc6: 'Ø',
  0xd2: '®',
  0xe2: '®',
};

export function alphabetOf(fontName: string): Alphabet {
  if (/dings|dingbat/i.test(fontName)) {
    return 'dingbats';
  }
  return /symbol/i.test(fontName) ? 'symbol' : 'letters';
}

function privateCharacter(code: number, alphabet: Alphabet): string {
  const byte = code - 0xf000;
  if (byte === 0x20) {
    return ' ';
  }
  if (alphabet !== 'symbol') {
    return alphabet === 'dingbats' ? '•' : UNKNOWN_CHARACTER;
  }
  const sharedWithAscii = byte > 0x20 && byte < 0x40;
  return (
    SYMBOL_FONT[byte] ?? (sharedWithAscii ? String.fromCharCode(byte) : '•')
  );
}

/** The text for one of PDFium's character codes; every kind of white space becomes a space. */
export function characterText(code: number, alphabet: Alphabet): string {
  if (code > 0x20 && code < 0x7f && alphabet !== 'dingbats') {
    return String.fromCharCode(code);
  }
  // PDFium reports a hyphen that ends a line as U+0002 or U+FFFE.
  if (code === 0x02 || code === 0xfffe || code === 0xad || code === 0x2011) {
    return '-';
  }
  if (code >= 0xe000 && code <= 0xf8ff) {
    return privateCharacter(code, alphabet);
  }
  const text = code > 0x10ffff ? UNKNOWN_CHARACTER : String.fromCodePoint(code);
  if (/[\s\u200b]/.test(text)) {
    return ' ';
  }
  if (alphabet === 'dingbats' && code < 0x2190) {
    return '•';
  }
  if (/\p{Cc}/u.test(text)) {
    return UNKNOWN_CHARACTER;
  }
  // Ligatures, and the radicals that some fonts give in place of the same ideograph.
  return /[\ufb00-\ufb06\u2f00-\u2fd5]/.test(text)
    ? text.normalize('NFKC')
    : text;
}
