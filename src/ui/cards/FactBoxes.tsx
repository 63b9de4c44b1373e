import type { ReactElement } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useFontScale } from '../fontScale';
import { layout, longestWordWidth, useIsWide } from '../layout';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import {
  corners,
  faces,
  palette,
  sizes,
  space,
  type IconName,
} from '../tokens';

export interface Fact {
  label: string;
  value: string;
  icon?: IconName;
  /** Takes a row of its own. */
  wide?: boolean;
}

interface Props {
  facts: readonly Fact[];
  /** Leaves out the boxes, for a denser grid. */
  plain?: boolean;
}

// The gutters, padding and gap that stand beside two facts in a card.
const MARGINS = 120;
const MIN_FACT_WIDTH = 148;

export function FactBoxes({ facts, plain }: Props): ReactElement {
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const isWide = useIsWide();
  const halfRow = (Math.min(width, sizes.listPane) - MARGINS) / 2;
  const fitsHalfRow = (text: string): boolean =>
    longestWordWidth(text, 14 * fontScale) <= halfRow;
  return (
    <View style={styles.grid}>
      {facts.map(({ label, value, icon, wide }) => (
        <View
          key={label}
          style={[
            styles.fact,
            isWide && { flexBasis: MIN_FACT_WIDTH * fontScale },
            !plain && styles.box,
            (wide || !fitsHalfRow(`${label} ${value}`)) && styles.wide,
          ]}
        >
          <View style={[layout.row, styles.name]}>
            {icon && <Icon name={icon} size={14} color={palette.accent} />}
            <Text variant="meta" style={[layout.shrink, styles.label]}>
              {label}
            </Text>
          </View>
          <Text variant="label">{value}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  fact: { flexGrow: 1, flexBasis: '40%', gap: 2 },
  wide: { flexBasis: '100%' },
  box: {
    padding: space.sm,
    borderRadius: corners.inset,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.page,
  },
  name: { gap: space.xxs },
  label: { fontFamily: faces.semiBold },
});
