import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { deviceLanguage, supportedLanguage } from '@models/common/Language';
import { useStoreSelector } from '@store/hooks';
import { selectStage, selectUser, type Stage } from '@store/selectors';

export type { Stage };

/** How far the user has come in signing in. It also applies their language. */
export function useStage(): Stage {
  const { i18n } = useTranslation();
  const chosen = useStoreSelector(state => selectUser(state)?.language);
  useEffect(() => {
    const language = chosen ? supportedLanguage(chosen) : deviceLanguage();
    if (i18n.language !== language) {
      void i18n.changeLanguage(language);
    }
  }, [i18n, chosen]);
  return useStoreSelector(selectStage);
}
