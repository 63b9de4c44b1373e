import { createTranslator } from '@i18n/translator';
import { supportedLanguage } from '@models/common/Language';

/** The app's own wording in the language of this run, as in `t('accounts:signIn.title')`. */
export const { t } = createTranslator(
  supportedLanguage(process.env.SCREEN_LANG ?? ''),
);
