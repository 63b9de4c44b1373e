import { useEffect } from 'react';
import { sortBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { supportedLanguage } from '@models/common/Language';
import { getLanguageCoverage } from '@models/remote/RemoteOperations';
import {
  type LanguageCoverage,
  SPOKEN_LANGUAGES,
} from '@models/remote/SpokenLanguage';
import { useOfflineCopy } from '@viewmodels/common/KeptViewModel';
import { useRequest } from '@viewmodels/common/RequestViewModel';
import { useOrganization } from '@viewmodels/common/SessionViewModel';

const COVERAGE_KEY = 'remote/coverage';

export const useIsRemoteSupportEnabled = (): boolean =>
  useOrganization()?.enabledModules.includes('remoteSupport') ?? false;

/** The language that the user speaks in calls and reads translations in. It starts as the app's. */
export function useSpokenLanguage(): [string, (code: string) => void] {
  const { i18n } = useTranslation();
  const [language, setLanguage] = useOfflineCopy<string>('remote/language');
  return [language ?? supportedLanguage(i18n.language), setLanguage];
}

/** Null until `useCoverageRefresh` has had its first answer. */
export const useLanguageCoverage = (): LanguageCoverage | null =>
  useOfflineCopy<LanguageCoverage>(COVERAGE_KEY)[0];

/** Call it once per screen, so that rows need no request of their own. */
export function useCoverageRefresh(): void {
  const [, saveCoverage] = useOfflineCopy<LanguageCoverage>(COVERAGE_KEY);
  const isEnabled = useIsRemoteSupportEnabled();
  const { result } = useRequest(getLanguageCoverage, isEnabled ? {} : null);
  useEffect(() => {
    if (result) {
      saveCoverage(result);
    }
  }, [result, saveCoverage]);
}

const SUPPORT_LEVELS = ['full', 'translation', 'speech', 'none'] as const;

function getSupportLevel(
  coverage: LanguageCoverage | null,
  code: string,
): (typeof SUPPORT_LEVELS)[number] {
  const hasSpeech = coverage?.speech?.includes(code);
  if (coverage?.translation?.includes(code)) {
    return hasSpeech ? 'full' : 'translation';
  }
  return hasSpeech ? 'speech' : 'none';
}

interface LanguageChoice {
  value: string;
  label: string;
  detail: string;
}

/** Every language under its own name, the best covered first. */
export function useLanguageChoices(): LanguageChoice[] {
  const { t } = useTranslation('remote');
  const coverage = useLanguageCoverage();
  const languages = SPOKEN_LANGUAGES.map(language => ({
    ...language,
    level: getSupportLevel(coverage, language.code),
  }));
  return sortBy(languages, [({ level }) => SUPPORT_LEVELS.indexOf(level)]).map(
    ({ code, name, nativeName, level }) => ({
      value: code,
      label: nativeName,
      detail: `${name} · ${t(`language.support.${level}`)}`,
    }),
  );
}
