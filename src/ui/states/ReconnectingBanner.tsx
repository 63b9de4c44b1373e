import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { layout } from '../layout';
import { Icon } from '../primitives/Icon';
import { IconButton } from '../primitives/IconButton';
import { Text } from '../primitives/Text';
import { corners, glyphs, palette, sizes, space, tones } from '../tokens';

interface Props {
  /** A second line, such as how much is waiting to be sent. */
  detail?: string;
  onRetry?: () => void;
}

export function ReconnectingBanner({ detail, onRetry }: Props): ReactElement {
  const { t } = useTranslation('ui');
  return (
    <View style={[layout.row, styles.banner]}>
      <Icon name={glyphs.offline} color={palette.warning} />
      <View style={styles.words}>
        <Text role="status" variant="label" color={palette.warning}>
          {t('reconnecting.title')}
        </Text>
        {!!detail && (
          <Text variant="caption" color={palette.warning}>
            {detail}
          </Text>
        )}
      </View>
      {onRetry && (
        <IconButton
          icon={glyphs.retry}
          label={t('reconnecting.retry')}
          onPress={onRetry}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.target,
    paddingLeft: space.md,
    borderRadius: corners.well,
    borderWidth: 1,
    borderColor: tones.warning.border,
    backgroundColor: tones.warning.wash,
  },
  words: { flex: 1, paddingVertical: space.xs },
});
