import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Icon, type IconName, layout, palette, space, Text } from '@ui';

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  /** Buttons. */
  children?: ReactNode;
}

/** Fills the dark stage while there is no picture. */
export default function StageMessage({
  icon,
  title,
  message,
  children,
}: Props): ReactElement {
  return (
    <ScrollView
      role="status"
      tabIndex={0}
      contentContainerStyle={[layout.column, layout.centered, styles.content]}
    >
      <Icon name={icon} size={48} color={palette.onNavy} />
      <Text centered variant="section" color={palette.white}>
        {title}
      </Text>
      {!!message && (
        <Text centered color={palette.onBlue}>
          {message}
        </Text>
      )}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.md, paddingVertical: space.md },
});
