export const LANGUAGES = ['en', 'de'] as const;
export type Language = (typeof LANGUAGES)[number];

export const DEFAULT_LANGUAGE: Language = 'en';

/** The language we have strings for, given a BCP-47 tag. */
export function supportedLanguage(tag: string): Language {
  const [primary] = tag.toLowerCase().split('-');
  return LANGUAGES.find(language => language === primary) ?? DEFAULT_LANGUAGE;
}

export function deviceLanguage(): Language {
  return supportedLanguage(Intl.DateTimeFormat().resolvedOptions().locale);
}
