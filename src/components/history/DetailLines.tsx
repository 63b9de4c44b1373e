import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { type Detail, detailValue } from '@models/history/EventDetails';
import { faces, palette, Text } from '@ui';

export default function DetailLines({
  details,
  linesEach,
}: {
  details: Detail[];
  linesEach?: number;
}): ReactNode {
  return details.map((detail, position) => (
    <Text
      key={position}
      variant="caption"
      numberOfLines={linesEach}
      style={styles.line}
    >
      {detail.label}:{' '}
      <Text variant="caption" color={palette.body}>
        {detailValue(detail)}
      </Text>
    </Text>
  ));
}

const styles = StyleSheet.create({
  line: { fontFamily: faces.medium, color: palette.mutedOnFill },
});
