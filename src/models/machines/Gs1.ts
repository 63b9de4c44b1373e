/** Values by application identifier (AI). */
type Elements = Map<string, string>;

const [GTIN, SERIAL, ASSET_ID] = ['01', '21', '8004'];

/** FNC1, as decoders report it. */
const GROUP_SEPARATOR = '\u001d';
/** An ISO/IEC 15424 symbology identifier, or a leading FNC1. */
const GS1_PREFIX = new RegExp(`^(\\](C1|d2|Q3|e0)|${GROUP_SEPARATOR})`);

/** Elements that need no separator: their length, AI included, by the AI's first two digits. */
const PREDEFINED_LENGTHS: [RegExp, number][] = [
  [/^00/, 20],
  [/^(0[1-3]|41)/, 16],
  [/^04/, 18],
  [/^1[1-9]/, 8],
  [/^20/, 4],
  [/^3[1-6]/, 10],
];

function isValidGtin(gtin = ''): boolean {
  const weightedSum = [...gtin].reduce(
    (sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 3 : 1),
    0,
  );
  return /^\d{14}$/.test(gtin) && weightedSum % 10 === 0;
}

/** Splits the text between two separators: elements of predefined length, then at most one other. */
function splitElements(segment: string): string[] {
  const length = PREDEFINED_LENGTHS.find(([prefix]) =>
    prefix.test(segment),
  )?.[1];
  return length
    ? [segment.slice(0, length), ...splitElements(segment.slice(length))]
    : [segment];
}

function parseElementString(text: string): Elements {
  const elements: Elements = new Map();
  for (const element of text
    .replace(GS1_PREFIX, '')
    .split(GROUP_SEPARATOR)
    .flatMap(splitElements)) {
    const identifier = [GTIN, SERIAL, ASSET_ID].find(known =>
      element.startsWith(known),
    );
    if (identifier) {
      elements.set(identifier, element.slice(identifier.length));
    }
  }
  // The browser's decoder drops the prefix. A valid GTIN then tells a code from a bare serial such as 21007.
  return GS1_PREFIX.test(text) || isValidGtin(elements.get(GTIN))
    ? elements
    : new Map();
}

const collectElements = (text: string, pattern: RegExp): Elements =>
  new Map(
    Array.from(text.matchAll(pattern), ([, identifier = '', value = '']) => [
      identifier,
      value,
    ]),
  );

const selectSerial = (elements: Elements): string | null =>
  elements.get(SERIAL) ?? elements.get(ASSET_ID) ?? null;

function findDigitalLinkSerial(url: string): string | null {
  const [path = ''] = /\/(01\/\d{8,14}|8004)\/[^?#]+/.exec(url) ?? [];
  const serial = selectSerial(collectElements(path, /\/(\d{2,4})\/([^/]+)/g));
  try {
    return serial && decodeURIComponent(serial);
  } catch {
    return null;
  }
}

/** The serial number (AI 21) or individual asset identifier (AI 8004) in a GS1 code, or null. */
export function findGs1Serial(text: string): string | null {
  if (/^https?:\/\//i.test(text)) {
    return findDigitalLinkSerial(text);
  }
  return selectSerial(
    text.startsWith('(')
      ? collectElements(text, /\((\d{2,4})\)(.*?)(?=\(\d{2,4}\)|$)/g)
      : parseElementString(text),
  );
}
