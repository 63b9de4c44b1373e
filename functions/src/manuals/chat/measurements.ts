import {
  leadingUnit,
  quantitiesStated,
} from '@server/manuals/engine/text/units';

/** Includes the sign, digit groups and fractions: a highlight on part of a number would mislead. */
const NUMBER = String.raw`[-−–+±]?\d+(?:[.,/' ]\d+)*`;
const RANGE_SEPARATOR = String.raw` ?(?:[-–~～x×…]|\.\.\.|to|bis) ?`;
const NUMBER_OR_RANGE = new RegExp(
  String.raw`(?<![A-Za-z\d.,/-])${NUMBER}(?:${RANGE_SEPARATOR}${NUMBER})*`,
  'g',
);
/** Continues a known unit into an unknown one, as in "kg/m". */
const UNIT_CONTINUATION = /[/²³·]/;

/** Returns each number or range in `text` that has a unit, such as "40 - 50 hours". */
export function findMeasurements(text: string): string[] {
  return [...text.matchAll(NUMBER_OR_RANGE)].flatMap(match => {
    const [number] = match;
    const unit = leadingUnit(text.slice(match.index + number.length));
    const measurement = number + unit;
    const nextCharacter = text.charAt(match.index + measurement.length);
    const hasKnownUnit =
      quantitiesStated(measurement).length > 0 &&
      !UNIT_CONTINUATION.test(nextCharacter);
    return hasKnownUnit ? measurement : [];
  });
}
