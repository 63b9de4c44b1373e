import { escapeRegExp } from 'es-toolkit';
import { normalizeSerial } from '@models/machines/Machine';

/** Neither side continues the serial: "SN-001" is not named by "SN-0012" or "SN-001/B". */
const START_BOUNDARY = '(?<![A-Z0-9][-/]?|\\d[.,])';
const END_BOUNDARY = '(?![-/]?[A-Z0-9]|[.,]\\d)';
const SERIAL_LABEL =
  '(?<![A-Z])(?:S/?N|SERIAL|SERIENNUMMER|SERIENNR|S[EÉ]RIE|MATRICOLA|MAS?CHINE|NUMBER|NUMMER|NR|NO\\.)[\\s.:#]{0,4}';

/** Such a serial could be a pressure, a postcode or a word, so it counts only after a label. */
const isAmbiguous = (serial: string): boolean =>
  /^(?:\d{1,5}|\p{L}+|.{1,3})$/u.test(serial);

function isNamedIn(normalizedText: string, serial: string): boolean {
  const prefix = isAmbiguous(serial) ? SERIAL_LABEL : START_BOUNDARY;
  return (
    normalizedText.includes(serial) &&
    new RegExp(prefix + escapeRegExp(serial) + END_BOUNDARY).test(
      normalizedText,
    )
  );
}

/** The machines whose serial appears in `text`, in any letter case. */
export function findNamedMachines<T extends { serial: string }>(
  machines: readonly T[],
  text: string,
): T[] {
  const normalizedText = normalizeSerial(text)
    .replace(/[\u2010-\u2015]/g, '-')
    .replace(/\s+/g, ' ');
  return machines.filter(({ serial }) => isNamedIn(normalizedText, serial));
}
