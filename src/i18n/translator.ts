import { mapValues } from 'es-toolkit';
import { createInstance, type i18n } from 'i18next';
import {
  DEFAULT_LANGUAGE,
  deviceLanguage,
  getFormatLocale,
  type Language,
} from '@models/common/Language';
import de from './de';
import en from './en';
import es from './es';
import fr from './fr';
import it from './it';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

interface StringTable {
  [key: string]: string | StringTable;
}

/**
 * Spanish, French and Italian select the plural form `many` for whole millions. Without such a key,
 * i18next falls back to English rather than to `other`, so each `other` form also serves as `many`.
 */
function addManyForms(table: StringTable): StringTable {
  const result: StringTable = {};
  for (const [key, value] of Object.entries(table)) {
    result[key] = typeof value === 'string' ? value : addManyForms(value);
    if (key.endsWith('_other')) {
      result[key.replace(/other$/, 'many')] = value;
    }
  }
  return result;
}

const TABLES: Record<Language, typeof en> = { en, de, es, fr, it };
const RESOURCES = mapValues(TABLES, addManyForms);

export function createTranslator(language = deviceLanguage()): i18n {
  const translator = createInstance();
  void translator.init({
    resources: RESOURCES,
    lng: language,
    fallbackLng: DEFAULT_LANGUAGE,
    ns: Object.keys(en),
    defaultNS: 'common',
    initAsync: false,
    // React renders strings as text, so escaping here would show entities.
    interpolation: { escapeValue: false },
  });
  // The built-in formatter ignores the device's region.
  translator.services.formatter?.addCached('number', (lng = language) => {
    const numberFormat = new Intl.NumberFormat(getFormatLocale(lng));
    return (value: number) => numberFormat.format(value);
  });
  return translator;
}
