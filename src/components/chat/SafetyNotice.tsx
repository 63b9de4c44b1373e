import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { corners, Icon, layout, palette, space, Text, tones } from '@ui';

const { solid, onSolid, wash } = tones.warning;

/** Styled as a safety label, so that it differs from the app's own notices. */
export default function SafetyNotice({ text }: { text: string }): ReactElement {
  const { t } = useTranslation('chat');
  return (
    <View role="group" aria-label={t('answer.safety')} style={styles.frame}>
      <View style={[layout.row, styles.header]}>
        <Icon name="alert" size={22} color={onSolid} />
        <Text variant="cardTitle" color={onSolid} style={layout.shrink}>
          {t('answer.safety')}
        </Text>
      </View>
      <Text selectable color={palette.ink} style={styles.body}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    borderRadius: corners.inset,
    borderWidth: 2,
    borderColor: solid,
    backgroundColor: wash,
    overflow: 'hidden',
  },
  header: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    backgroundColor: solid,
  },
  body: { padding: space.md },
});
