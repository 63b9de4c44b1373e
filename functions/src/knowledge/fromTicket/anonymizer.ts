import { sortBy, upperFirst, capitalize } from 'es-toolkit';
import { findPhoneNumbersInText } from 'libphonenumber-js';
import type { Language } from '@models/common/Language';
import { type Category, PLACEHOLDERS } from './strings';

/** Identifying values from the records around a ticket. */
export interface KnownIdentifiers {
  personNames: string[];
  customerName: string;
  site: string;
  serials: string[];
}

interface Span {
  category: Category;
  start: number;
  end: number;
}

// Patterns that detect names by capitalisation cannot use the `i` flag.
const GREETING =
  /^(?:[Hh](?:i|ello|ey|allo)|Dear|Good (?:morning|afternoon|evening)|Guten (?:Morgen|Tag|Abend)|Sehr geehrter?|Liebe[rs]?|Hola|Buen[oa]s (?:días|tardes|noches)|Estimad[oa]s?|Bonjour|Bonsoir|Salut|Chers?|Chères?|Buongiorno|Buonasera|Salve|Ciao|Gentil[ei]|Egregi[oa]?)(?: (?:\p{Lu}[\p{L}.'’-]*|all|there|team|und|zusammen|señor(?:a|es)?|signor[ae]?|a todos|à tous|a tutti)){0,4}\p{Zs}?(?:[,!:\n]|$)/u;
const SIGNATURE =
  /^(?:(?:(?:best|kind|warm) )?regards|(?:yours )?sincerely|best wishes|cheers|(?:mit )?(?:(?:freundliche|beste|viele|schöne)n? )?gr(?:üßen?|üssen?|uß|uss)|mfg|un (?:cordial )?saludo|saludos|atentamente|(?:bien |très )?cordialement|(?:sincères |meilleures )?salutations|bien à vous|(?:cordiali |distinti )?saluti)[,.!]?(?: [\p{L}.'’-]+){0,3} *$[^]*/imu;
const EMAIL = /[\p{L}\p{N}._%+'-]{1,64}@[\p{L}\p{N}-]+(?:\.[\p{L}\p{N}-]+)+/gu;
const TITLED_NAME =
  /\b(?:(?:Mrs?|Ms|Dr|Herrn?|Frau|Sra?|[Ss]eñora?|M\.|Mme|[Mm]onsieur|[Mm]adame|[Ss]ig(?:\.ra)?|[Ss]ignora?|[Dd]ott)\.? ){1,2}\p{Lu}[\p{L}'’-]+/gu;
const LABELLED_PHONE =
  /(?<=\b(?:t[eé]l|tel[eé]fono?|(?:t[eé]l[eé])?phone|tfno|mobile?|móvil|portable|cellulare|handy|fax|durchwahl|call (?:me|us) (?:on|at))[.:\p{Zs}]{1,4})[+(\d][\d ()/-]{1,22}\d/giu;
const POSTAL_ADDRESSES = [
  /\b\d{1,5}[a-z]? (?:\p{Lu}[\p{L}'’-]{1,30} ){1,3}(?:Street|St|Road|Rd|Avenue|Ave|Lane|Boulevard|Blvd)\b(?:,(?: [\p{Lu}\d][\p{L}\d-]*){1,4}){0,3}/gu,
  /(?:\p{Lu}[\p{L}-]{1,40} ?(?:[Ss]tra(?:ß|ss)e|[Ss]tr\.|[Aa]llee|[Gg]asse) ?\d{1,4}[a-z]?\b(?:,?\s\d{4,5} \p{Lu}[\p{L}-]+)?|\p{Lu}[\p{L}-]{1,40} \d{1,4}[a-z]?,\s\d{5} \p{Lu}\p{Ll}[\p{L}-]+)/gu,
  /\b\d{1,4}(?: bis)?,? (?:[Rr]ue|[Aa]venue|[Bb]oulevard|[Cc]hemin|[Aa]llée|[Ii]mpasse|[Qq]uai) (?:(?:de|du|des|la) |[dl]['’]){0,2}\p{Lu}[\p{L}'’-]{1,30}(?: \p{Lu}[\p{L}'’-]{1,30}){0,2}(?:,?\s\d{5} \p{Lu}[\p{L}-]+)?/gu,
  /\b(?:[Cc]alle|[Aa]venida|Avda\.|Paseo|Plaza|Via|[Vv]iale|[Pp]iazza|Corso) (?:(?:de|del|della|dei|la|las|los) |dell['’]){0,2}(?:\p{Lu}\p{Ll}[\p{L}'’-]{1,30},? ){1,3}\d{1,4}[a-z]?\b(?:,?\s\d{5} \p{Lu}[\p{L}-]+)?/gu,
];
const LEGAL_FORM =
  /(?:[\s,&]+(?:gmbh|ag|kg|se|co|ltd|limited|inc|llc|plc|corp|bv|s\.?a|s\.?l|sas|sarl|s\.?r\.?l|s\.?p\.?a)\.?)+$/i;
const DEFINITE_ARTICLE = /^(?:the|der|die|das|el|las?|los|les?|il) /i;
/** Inside a name such as "Juan de la Cruz". On their own, these words start ordinary sentences. */
const NAME_PARTICLE =
  /(?<=^| )(?:da|de|del|della|der|di|du|la|las|le|los|van|von) /gi;

/** The national formats tried for a number without a country code. */
const PHONE_COUNTRIES = ['DE', 'FR', 'GB', 'IT', 'US'] as const;
/** Many part numbers parse as valid phone numbers, but do not have this format. */
const PHONE_FORMAT = /^[+(0](?:\D*\d){8}|^(?:1.)?\d{3}[-. ]\d{3}[-. ]\d{4}$/;

/** Excludes Chinese and Japanese, which have no word boundaries. */
const WORD_CHARACTER = '[\\p{sc=Latin}\\p{sc=Cyrillic}\\p{sc=Greek}\\p{N}]';
const TOKEN_SEPARATOR = '[^\\p{L}\\p{N}\\n]{0,3}';
const NAME_LOOKBEHIND =
  '(?<=(?:\\b(?:hi|hello|hey|hallo|hola|bonjour|salut|ciao|thanks|thank you|danke|gracias|merci|grazie|ask|tell),? |@))';

/** Matches any of `phrases` as whole words, with any spacing or hyphens. Empty if there is no phrase. */
function compilePhrases(
  phrases: string[],
  flags: '' | 'i',
  lookbehind = '',
): RegExp[] {
  // Tokens hold only letters and digits, so they need no escaping.
  const alternatives = phrases
    .map(phrase => phrase.match(/[\p{L}\p{M}]+|\p{N}+/gu))
    .flatMap(tokens => tokens?.join(TOKEN_SEPARATOR) ?? [])
    .sort((a, b) => b.length - a.length)
    .join('|');
  const source = `${lookbehind}(?<!${WORD_CHARACTER})(?:${alternatives})(?!${WORD_CHARACTER})`;
  return alternatives ? [new RegExp(source, `gu${flags}`)] : [];
}

const splitName = (name: string): string[] =>
  name.match(/[\p{L}\p{M}]{2,}/gu) ?? [];

/** One part of a name matches only when capitalised, because "max" and "mark" are common words. */
const compileProperNouns = (words: string[]): RegExp[] =>
  compilePhrases(
    words.flatMap(word => [
      upperFirst(word),
      capitalize(word),
      word.toUpperCase(),
    ]),
    '',
  );

function compilePatterns(known: KnownIdentifiers): [Category, RegExp[]][] {
  const { personNames, customerName, site, serials } = known;
  const nameParts = personNames.flatMap(name =>
    splitName(name.replace(NAME_PARTICLE, '')),
  );
  const companyName = customerName.replace(LEGAL_FORM, '');
  const companyWords = splitName(companyName.replace(DEFINITE_ARTICLE, ''));
  return [
    ['email', [EMAIL]],
    ['serial', compilePhrases(serials, 'i')],
    ['phone', [LABELLED_PHONE]],
    ['address', [...compilePhrases([site], 'i'), ...POSTAL_ADDRESSES]],
    ['name', [TITLED_NAME, ...compilePhrases(personNames, 'i')]],
    ['name', compileProperNouns(nameParts)],
    ['name', compilePhrases(nameParts, 'i', NAME_LOOKBEHIND)],
    ['customer', compilePhrases([customerName, companyName], 'i')],
    ['customer', compileProperNouns(companyWords.slice(0, 1))],
  ];
}

const findPhoneSpans = (text: string): Span[] =>
  PHONE_COUNTRIES.flatMap(country => findPhoneNumbersInText(text, country))
    .map(
      ({ startsAt, endsAt }): Span => ({
        category: 'phone',
        start: startsAt,
        end: endsAt,
      }),
    )
    .filter(({ start, end }) => PHONE_FORMAT.test(text.slice(start, end)));

const findPatternSpans = (
  text: string,
  category: Category,
  patterns: RegExp[],
): Span[] =>
  patterns
    .flatMap(pattern => [...text.matchAll(pattern)])
    .map(match => ({
      category,
      start: match.index,
      end: match.index + match[0].length,
    }));

/** Overlapping spans share one placeholder: that of the earliest, then longest, span. */
function replaceSpans(text: string, spans: Span[], language: Language): string {
  let output = '';
  let offset = 0;
  const sortedSpans = sortBy(spans, ['start', span => -span.end]);
  for (const { category, start, end } of sortedSpans) {
    if (start >= offset) {
      output += text.slice(offset, start) + PLACEHOLDERS[language][category];
    }
    offset = Math.max(offset, end);
  }
  return output + text.slice(offset);
}

/** Returns a function that strips a message's greeting and signature and replaces its identifiers. */
export function createAnonymizer(
  known: KnownIdentifiers,
  language: Language,
): (message: string) => string {
  const patternsByCategory = compilePatterns(known);
  return message => {
    const text = message
      .normalize('NFC')
      .replace(GREETING, '')
      .replace(SIGNATURE, '')
      .trim();
    const spans = patternsByCategory.flatMap(([category, patterns]) =>
      findPatternSpans(text, category, patterns),
    );
    return replaceSpans(text, [...spans, ...findPhoneSpans(text)], language);
  };
}
