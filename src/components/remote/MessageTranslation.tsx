import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { getNativeName } from '@models/remote/SpokenLanguage';
import { Button, Divider, palette, space, Text } from '@ui';
import { useMember } from '@viewmodels/common/SessionViewModel';
import {
  useIsRemoteSupportEnabled,
  useLanguageCoverage,
  useSpokenLanguage,
} from '@viewmodels/remote/SpokenLanguageViewModel';
import {
  type TranslationSubject,
  useMessageTranslation,
} from '@viewmodels/remote/TranslationViewModel';
import LanguageDialog from './LanguageDialog';
import { REMOTE_ICONS } from './remoteIcons';

interface Props extends TranslationSubject {
  authorId: string;
}

/** "Translate" under someone else's text, where the host runs a translation server. */
export default function MessageTranslation({
  authorId,
  ...subject
}: Props): ReactElement | null {
  const isOwnText = useMember().id === authorId;
  const isEnabled = useIsRemoteSupportEnabled();
  const hasServer = Boolean(useLanguageCoverage()?.translation);
  // Keyed, because the thread recycles its rows.
  return isEnabled && hasServer && !isOwnText ? (
    <Translation key={subject.messageId} {...subject} />
  ) : null;
}

function Translation(subject: TranslationSubject): ReactElement {
  const { t } = useTranslation('remote');
  const [language, setLanguage] = useSpokenLanguage();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { text, busy, error, requestTranslation } = useMessageTranslation(
    subject,
    language,
  );
  const languageLabel = text
    ? t('translation.translated', { language: getNativeName(language) })
    : t('language.change');
  return (
    <>
      {!!text && (
        <>
          <Divider />
          <Text selectable color={palette.ink}>
            {text}
          </Text>
        </>
      )}
      {!text && !!error && (
        <Text role="alert" variant="caption" color={palette.mutedOnFill}>
          {error}
        </Text>
      )}
      <View style={styles.links}>
        {!text && (
          <Button
            variant="link"
            icon={REMOTE_ICONS.translate}
            label={t('translation.translate')}
            busy={busy}
            onPress={requestTranslation}
          />
        )}
        {!!(text || error) && !subject.source && (
          <Button
            variant="link"
            label={languageLabel}
            onPress={() => setIsPickerOpen(true)}
          />
        )}
      </View>
      {!!text && !!subject.source && (
        <Text variant="caption" color={palette.mutedOnFill}>
          {languageLabel}
        </Text>
      )}
      {isPickerOpen && (
        <LanguageDialog
          value={language}
          onChange={setLanguage}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.lg,
    marginVertical: -space.xs,
  },
});
