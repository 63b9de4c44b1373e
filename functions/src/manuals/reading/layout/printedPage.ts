import { bestOf, countOf } from '../lists';
import type { PageMargins } from './margins';

interface Folio {
  printed: string;
  /** The chapter in "6-4", or the kind of numeral. */
  series: string;
  number: number;
}

const NUMBER = '((?:[A-Z]{1,2}|\\d{1,2}) ?[-–.] ?)?(\\d{1,4})';
const PLACES = [
  `(?:page|seite|p[aá]gina|p[aá]g\\.|第)\\s*${NUMBER}`,
  `(?:^|\\s)${NUMBER} ?(?:/|of|von|de|sur|di) ?\\d+$`,
  `^[-–—|\\s]*${NUMBER}(?=$|[-–—]$|\\s)`,
  `(?:^|\\s)${NUMBER}[-–—|\\s]*$`,
].map(pattern => new RegExp(pattern, 'i'));

const ROMAN_UNITS = [
  '',
  'i',
  'ii',
  'iii',
  'iv',
  'v',
  'vi',
  'vii',
  'viii',
  'ix',
];

function foliosIn(text: string): Folio[] {
  const [roman, tens = '', units = ''] =
    /^(x{0,3})(ix|iv|v?i{0,3})$/i.exec(text) ?? [];
  if (roman) {
    return [
      {
        printed: roman,
        series: 'roman',
        number: 10 * tens.length + ROMAN_UNITS.indexOf(units.toLowerCase()),
      },
    ];
  }
  return (/\d/.test(text) ? PLACES : []).flatMap(place => {
    const [, chapter = '', digits] = place.exec(text) ?? [];
    const series = chapter.replaceAll(' ', '');
    return digits
      ? [{ printed: series + digits, series, number: Number(digits) }]
      : [];
  });
}

const foliosOn = ({ marks }: PageMargins): Folio[] =>
  marks.flatMap(mark => foliosIn(mark.text));

/** The number in the margin that counts along with the pages nearby, or that the file's own label confirms. */
export function printedPageOf(
  own: PageMargins,
  nearby: PageMargins[],
  label: string | null,
): string | null {
  const others = nearby.map(other => ({
    distance: other.page - own.page,
    folios: foliosOn(other),
  }));
  const support = ({ printed, series, number }: Folio) =>
    Number(printed === label) +
    countOf(others, ({ distance, folios }) =>
      folios.some(
        other => other.series === series && other.number === number + distance,
      ),
    );
  const best = bestOf(foliosOn(own), support);
  return best && support(best) > 0 ? best.printed : null;
}
