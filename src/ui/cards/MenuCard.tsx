import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../layout';
import { Icon } from '../primitives/Icon';
import { IconWell } from '../primitives/IconWell';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { corners, faces, glyphs, space, type IconName } from '../tokens';
import { Card, Divider } from './Card';

export interface MenuItem {
  label: string;
  hint?: string;
  icon: IconName;
  onPress: () => void;
}

interface Props {
  title: string;
  items: readonly MenuItem[];
}

/** A titled group of compact rows. Renders nothing without items. */
export function MenuCard({ title, items }: Props): ReactElement | null {
  if (items.length === 0) {
    return null;
  }
  return (
    <Card aria-label={title} style={styles.card}>
      <Text
        role="heading"
        aria-level={2}
        variant="overline"
        style={styles.title}
      >
        {title}
      </Text>
      {items.map(({ label, hint, icon, onPress }, index) => (
        <Fragment key={label}>
          {index > 0 && <Divider />}
          <Touchable
            aria-label={label}
            accessibilityHint={hint}
            onPress={onPress}
            style={[layout.row, styles.row]}
          >
            <IconWell icon={icon} size={36} />
            <View style={layout.fill}>
              <Text variant="cardTitle" style={styles.label}>
                {label}
              </Text>
              {!!hint && (
                <Text variant="caption" style={styles.hint}>
                  {hint}
                </Text>
              )}
            </View>
            <Icon name={glyphs.forward} size={22} />
          </Touchable>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  title: { paddingHorizontal: 14, paddingTop: 14, paddingBottom: space.xxs },
  row: {
    gap: space.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: corners.card,
  },
  label: { fontSize: 15 },
  hint: { fontFamily: faces.medium },
});
