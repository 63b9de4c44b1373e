import quantities from '@server/manuals/engine/vocabulary/quantities.json';

/** Short units differ by case: "A" is a current and "a" is a word. */
const LONGEST_CASED_UNIT = 2;

const MAX_LABEL_LENGTH = 60;

const spellingKey = (unit: string): string =>
  unit.length > LONGEST_CASED_UNIT ? unit.toLowerCase() : unit;

function namesBySpelling(field: 'units' | 'alone'): Map<string, string[]> {
  const names = new Map<string, string[]>();
  for (const quantity of quantities) {
    for (const key of new Set(quantity[field]?.split(', ').map(spellingKey))) {
      names.set(key, [...(names.get(key) ?? []), quantity.name]);
    }
  }
  return names;
}

const anyOf = (spellings: Iterable<string>): string =>
  [...spellings]
    .sort((a, b) => b.length - a.length)
    .map(spelling => spelling.replaceAll('.', '\\.'))
    .join('|');

const UNITS = namesBySpelling('units');
const STANDING_ALONE = namesBySpelling('alone');

const LETTER = 'a-zà-ÿ';
const NUMBER_WORD =
  'one|two|three|four|five|six|ten|twelve|einer?|zwei|drei|vier|fünf|sechs|zehn|dos|tres|seis|deux|trois|due|tre';
const MEASURE = new RegExp(
  `(?:(?<![a-wyz\\d])\\d+[ -]?|\\b(?:${NUMBER_WORD}) (?=[${LETTER}]{3}))(${anyOf(
    UNITS.keys(),
  )})(?![${LETTER}\\d])`,
  'gi',
);
const BRACKETED_OR_LAST =
  /(?<!\S)[[(]([^\s[\]()]{1,8})[\])]|(?:^|\s)(\S{2,8})$|^(\S)$/g;
const ALONE = new RegExp(
  `\\b(${anyOf(STANDING_ALONE.keys())})(?:e[nrs]?)?\\b`,
  'gi',
);
const UNIT_AT_START = new RegExp(
  `^ ?(${anyOf(UNITS.keys())})(?![${LETTER}\\d])`,
  'i',
);

function namesIn(
  text: string,
  pattern: RegExp,
  names: Map<string, string[]>,
): string[] {
  const found: string[] = [];
  // Not matchAll: it copies these long patterns on every call.
  for (let match; (match = pattern.exec(text)); ) {
    const spelling = match.slice(1).find(Boolean) ?? '';
    found.push(...(names.get(spellingKey(spelling)) ?? []));
  }
  return found;
}

/** The quantities that a text gives a value for: "45 Nm" is a torque, "weekly" an interval. */
export function quantitiesStated(text: string): string[] {
  return [
    ...namesIn(text, MEASURE, UNITS),
    ...namesIn(text, ALONE, STANDING_ALONE),
  ];
}

/** The quantities of units that stand apart from their values, as in "Weight [kg]". */
export function quantitiesLabelled(label: string): string[] {
  return label.length > MAX_LABEL_LENGTH
    ? []
    : namesIn(label, BRACKETED_OR_LAST, UNITS);
}

/** The unit that a text begins with, in any case, or nothing. */
export function leadingUnit(text: string): string {
  return UNIT_AT_START.exec(text)?.[0] ?? '';
}
