export const LANGUAGES = ['en', 'de', 'es', 'fr', 'it'] as const;
export type Language = (typeof LANGUAGES)[number];

export const DEFAULT_LANGUAGE: Language = 'en';

/** Each language's name in that language, so that a speaker finds it in any picker. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  es: 'Español',
  fr: 'Français',
  it: 'Italiano',
};

export const LANGUAGE_CHOICES = LANGUAGES.map(value => ({
  value,
  label: LANGUAGE_NAMES[value],
}));

/** The language we have strings for, given a BCP-47 tag. */
export function supportedLanguage(tag: string): Language {
  const [primary] = tag.toLowerCase().split('-');
  return LANGUAGES.find(language => language === primary) ?? DEFAULT_LANGUAGE;
}

/** French puts a no-break space before a colon. */
export const appendColon = (label: string, language: string): string =>
  language === 'fr' ? `${label}\u00a0:` : `${label}:`;

const getDeviceLocale = (): string =>
  Intl.DateTimeFormat().resolvedOptions().locale;

export function deviceLanguage(): Language {
  return supportedLanguage(getDeviceLocale());
}

/** The locale for dates and numbers: the device's, with its region, if the device is set to `language`. */
export function getFormatLocale(language: string): string {
  const deviceLocale = getDeviceLocale();
  return deviceLocale.split('-')[0] === language ? deviceLocale : language;
}
