import { type ReactElement, useRef, useState } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useTranslation } from 'react-i18next';
import { dotted } from '@models/history/EventWording';
import { type Caption, selectCaptionText } from '@models/remote/Caption';
import { getNativeName } from '@models/remote/SpokenLanguage';
import { layout, palette, sizes, space, Text, tones, Touchable } from '@ui';
import { useMember, usePersonName } from '@viewmodels/common/SessionViewModel';
import type { CallCaptions } from '@viewmodels/remote/CaptionsViewModel';

/** A fraction of the window. It is fixed, so that a new caption never moves the picture under a finger. */
const BAR_HEIGHT = 0.15;

export default function CaptionBar({
  captions: { items, language, availability, error },
}: {
  captions: CallCaptions;
}): ReactElement {
  const { t } = useTranslation('remote');
  const list = useRef<ScrollView>(null);
  const height = useWindowDimensions().height * BAR_HEIGHT;
  if (availability === 'notSetUp') {
    return (
      <Text
        centered
        variant="caption"
        color={palette.onNavy}
        style={[styles.bar, styles.hint]}
      >
        {t('captions.notSetUp')}
      </Text>
    );
  }
  return (
    <ScrollView
      ref={list}
      testID="caption-bar"
      aria-live="polite"
      tabIndex={0}
      style={[styles.bar, { height }]}
      contentContainerStyle={[layout.column, styles.content]}
      onContentSizeChange={() => list.current?.scrollToEnd({ animated: false })}
    >
      {items.length === 0 && availability === 'available' && (
        <Text variant="caption" color={palette.onNavy}>
          {t('captions.empty')}
        </Text>
      )}
      {items.map(caption => (
        <CaptionRow
          key={caption.id}
          caption={caption}
          viewerLanguage={language}
        />
      ))}
      {!!error && (
        <Text variant="caption" color={tones.warning.border}>
          {error}
        </Text>
      )}
    </ScrollView>
  );
}

interface RowProps {
  caption: Caption;
  viewerLanguage: string;
}

function CaptionRow({ caption, viewerLanguage }: RowProps): ReactElement {
  const { t } = useTranslation(['remote', 'common']);
  const [showsOriginal, setShowsOriginal] = useState(false);
  const name = usePersonName(caption.speakerId);
  const speaker = caption.speakerId === useMember().id ? t('common:you') : name;
  const { text, state } = selectCaptionText(caption, viewerLanguage);
  const language = getNativeName(caption.language);
  const note = {
    original: null,
    untranslated: t('captions.untranslated', { language }),
    translated: showsOriginal
      ? t('captions.original', { language })
      : t('captions.translated'),
  }[state];
  const content = (
    <>
      <Text variant="meta" color={palette.onNavy}>
        {dotted(speaker, note)}
      </Text>
      <Text variant="cardTitle" color={palette.white}>
        {showsOriginal ? caption.text : text}
      </Text>
    </>
  );
  return state === 'translated' ? (
    <Touchable
      testID="caption"
      onPress={() => setShowsOriginal(!showsOriginal)}
      style={styles.row}
    >
      {content}
    </Touchable>
  ) : (
    <View testID="caption" style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0, backgroundColor: palette.ink },
  hint: { paddingHorizontal: space.gutter, paddingVertical: space.sm },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
  },
  row: { justifyContent: 'center', minHeight: sizes.target },
});
