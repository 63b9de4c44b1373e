// The syntax of ISO 10303-21 entity instances.

export interface Reference {
  ref: number;
}

/** An enumeration is its name without the dots, and a typed value is its content. */
export type StepValue = string | number | null | Reference | StepValue[];

/** The parameters of an instance, by type name. A complex instance has several types. */
export type StepRecords = Map<string, StepValue[]>;

export const STRING_OR_COMMENT = /(?:'[^']*'?)+|\/\*[^]*?(?:\*\/|$)/.source;

const TOKEN = new RegExp(`${STRING_OR_COMMENT}|[()]|[^\\s(),'/]+`, 'g');
const TYPE_NAME = /^[A-Z_!]/i;
const ESCAPE =
  /''|\\\\|\\X([24])\\([\dA-F]+)\\X0\\|\\X\\([\dA-F]{2})|\\S\\(''|.)|\\P[A-I]\\/gi;

const decodeHex = (hex: string): string =>
  String.fromCodePoint(parseInt(hex, 16));

function decodeEscape(
  escape: string,
  bytesPerCharacter?: string,
  wideHex?: string,
  latinHex?: string,
  shiftedCharacter?: string,
): string {
  if (wideHex) {
    const character = bytesPerCharacter === '2' ? /.{4}/g : /.{8}/g;
    return wideHex.replace(character, decodeHex);
  }
  if (latinHex) {
    return decodeHex(latinHex);
  }
  if (shiftedCharacter) {
    return String.fromCharCode(shiftedCharacter.charCodeAt(0) + 128);
  }
  const isDoubledCharacter = escape.length === 2;
  return isDoubledCharacter ? escape.charAt(0) : '';
}

// Writers wrap long lines anywhere, and the line breaks are not part of the string.
const decodeString = (token: string): string =>
  token
    .slice(1, -1)
    .replace(/[\r\n]/g, '')
    .replace(ESCAPE, decodeEscape);

function parseScalar(token: string): StepValue {
  switch (token[0]) {
    case "'":
      return decodeString(token);
    case '#':
      return { ref: Number(token.slice(1)) };
    case '$':
    case '*':
      return null;
    default:
      return /^\.\w+\.$/.test(token) ? token.slice(1, -1) : Number(token);
  }
}

/** Parses the text between `=` and `;`. */
export function parseRecords(body: string): StepRecords {
  const tokens = (body.match(TOKEN) ?? []).filter(
    token => !token.startsWith('/*'),
  );
  let index = 0;

  function parseValue(): StepValue {
    const token = tokens[index++];
    if (token === undefined) {
      throw new Error('A STEP instance has an unclosed parenthesis.');
    }
    if (token === '(') {
      return parseListItems();
    }
    return TYPE_NAME.test(token)
      ? parseParameters()[0] ?? null
      : parseScalar(token);
  }

  function parseListItems(): StepValue[] {
    const values: StepValue[] = [];
    while (tokens[index] !== ')') {
      values.push(parseValue());
    }
    index++;
    return values;
  }

  function parseParameters(): StepValue[] {
    if (tokens[index++] !== '(') {
      throw new Error('A STEP type name has no parameter list.');
    }
    return parseListItems();
  }

  const records: StepRecords = new Map();
  const isComplex = tokens[0] === '(';
  index = isComplex ? 1 : 0;
  while (TYPE_NAME.test(tokens[index] ?? '')) {
    records.set(tokens[index++]!.toUpperCase(), parseParameters());
  }
  return records;
}
