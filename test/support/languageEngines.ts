import type { LanguageEngines } from '../../dev/remote/languageServer';

export const PHRASES: Record<string, string> = {
  en: 'Please close the main valve.',
  es: 'Cierre la válvula principal, por favor.',
  de: 'Bitte schließen Sie das Hauptventil.',
  fr: 'Veuillez fermer la vanne principale.',
  it: 'Chiuda la valvola principale, per favore.',
  'zh-Hans': '请关闭主阀。',
};

/** Hears one sentence in any audio, and translates any text into that sentence. */
export const createStandInEngines = (): LanguageEngines => ({
  speechLanguages: ['en', 'es', 'de'],
  translationLanguages: Object.keys(PHRASES).map(code => ({
    code,
    targets: Object.keys(PHRASES),
  })),
  transcribe: async (_wav, language) => PHRASES[language],
  translate: async (_text, _source, target) => PHRASES[target],
});
