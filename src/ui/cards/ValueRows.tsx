import { isValidElement, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../layout';
import { Text } from '../primitives/Text';
import { palette, space } from '../tokens';

export interface ValueRow {
  label: string;
  value: string | number | ReactElement;
}

export function ValueRows({
  rows,
}: {
  rows: readonly ValueRow[];
}): ReactElement {
  return (
    <View>
      {rows.map(({ label, value }, index) => (
        <View
          key={index}
          style={[
            layout.wrap,
            layout.apart,
            styles.row,
            index > 0 && styles.ruled,
          ]}
        >
          <Text
            variant="caption"
            color={palette.mutedOnFill}
            style={layout.shrink}
          >
            {label}
          </Text>
          {isValidElement(value) ? (
            value
          ) : (
            <Text selectable variant="label" style={layout.shrink}>
              {value}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10, columnGap: space.lg, rowGap: 2 },
  ruled: { borderTopWidth: 1, borderTopColor: palette.border },
});
