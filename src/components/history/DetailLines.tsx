import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { appendColon } from '@models/common/Language';
import { type Detail, detailValue } from '@models/history/EventDetails';
import { faces, palette, Text } from '@ui';

export default function DetailLines({
  details,
  linesEach,
}: {
  details: Detail[];
  linesEach?: number;
}): ReactNode {
  const { i18n } = useTranslation();
  return details.map((detail, position) => (
    <Text
      key={position}
      variant="caption"
      numberOfLines={linesEach}
      style={styles.line}
    >
      {appendColon(detail.label, i18n.language)}{' '}
      <Text variant="caption" color={palette.body}>
        {detailValue(detail)}
      </Text>
    </Text>
  ));
}

const styles = StyleSheet.create({
  line: { fontFamily: faces.medium, color: palette.mutedOnFill },
});
