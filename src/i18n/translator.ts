import { createInstance, type i18n } from 'i18next';
import { DEFAULT_LANGUAGE, deviceLanguage } from '@models/common/Language';
import de from './de';
import en from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export function createTranslator(language = deviceLanguage()): i18n {
  const translator = createInstance();
  void translator.init({
    resources: { en, de },
    lng: language,
    fallbackLng: DEFAULT_LANGUAGE,
    ns: Object.keys(en),
    defaultNS: 'common',
    initAsync: false,
    // React renders strings as text, so escaping here would show entities.
    interpolation: { escapeValue: false },
  });
  return translator;
}
