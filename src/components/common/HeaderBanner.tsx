import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { corners, layout, space, Text, type Tone, tones } from '@ui';

interface Props {
  tone: Tone;
  title: string;
  detail: string;
  testID?: string;
  /** Buttons, shown at the right. */
  children?: ReactNode;
}

/** A one-row status for a frame's `banner` slot, which stays in view while the body scrolls. */
export default function HeaderBanner({
  tone,
  title,
  detail,
  testID,
  children,
}: Props): ReactElement {
  const { wash, text } = tones[tone];
  return (
    <View
      testID={testID}
      style={[layout.row, styles.banner, { backgroundColor: wash }]}
    >
      <View role="status" style={layout.fill}>
        <Text variant="label" color={text}>
          {title}
        </Text>
        <Text selectable variant="caption" color={text}>
          {detail}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    padding: space.xxs,
    paddingLeft: space.md,
    borderRadius: corners.card,
  },
});
