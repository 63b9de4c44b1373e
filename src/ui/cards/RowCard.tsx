import {
  Children,
  createContext,
  useContext,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, useLineLimit } from '../layout';
import { Icon } from '../primitives/Icon';
import { IconWell } from '../primitives/IconWell';
import { Text } from '../primitives/Text';
import {
  corners,
  faces,
  glyphs,
  lifts,
  palette,
  space,
  type IconName,
  type Tone,
} from '../tokens';
import { Card, CardBody } from './Card';

interface Props {
  title: string;
  subtitle?: string;
  body?: string;
  icon?: IconName;
  tone?: Tone;
  /** Stands where the icon would. */
  leading?: ReactNode;
  /** Pills under the words. */
  badges?: ReactNode;
  onPress?: () => void;
  /** At the right, in place of the chevron. May hold buttons. */
  trailing?: ReactNode;
  /** Under the row. May hold buttons. */
  children?: ReactNode;
  testID?: string;
}

const IsGroupedContext = createContext(false);

/** Joins the `RowCard`s inside it into one compact card. */
export function RowCardGroup({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.group}>
      <IsGroupedContext value>{children}</IsGroupedContext>
    </View>
  );
}

export function RowCard({
  title,
  subtitle,
  body,
  icon,
  tone,
  leading,
  badges,
  onPress,
  trailing,
  children,
  testID,
}: Props): ReactElement {
  const lineLimit = useLineLimit(3);
  const isGrouped = useContext(IsGroupedContext);
  return (
    <Card
      testID={testID}
      style={[styles.card, isGrouped && styles.groupedCard]}
    >
      <View style={styles.line}>
        <CardBody
          onPress={onPress}
          style={[layout.row, styles.main, isGrouped && styles.groupedMain]}
        >
          {leading ??
            (icon && (
              <IconWell icon={icon} tone={tone} size={isGrouped ? 36 : 48} />
            ))}
          <View style={styles.words}>
            <Text variant="cardTitle">{title}</Text>
            {!!subtitle && (
              <Text variant="caption" color={palette.action}>
                {subtitle}
              </Text>
            )}
            {!!body && (
              <Text
                variant="caption"
                numberOfLines={onPress ? lineLimit : undefined}
                style={styles.body}
              >
                {body}
              </Text>
            )}
            {!!badges && (
              <View style={[layout.wrap, styles.badges]}>{badges}</View>
            )}
          </View>
          {onPress && !trailing && <Icon name={glyphs.forward} size={22} />}
        </CardBody>
        {!!trailing && (
          <View style={[layout.row, styles.trailing]}>{trailing}</View>
        )}
      </View>
      {Children.toArray(children).length > 0 && (
        <View style={[layout.stack, styles.extra]}>{children}</View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The background shows through the gaps as dividers, so rows that render nothing leave none.
  group: {
    gap: 1,
    overflow: 'hidden',
    borderRadius: corners.card,
    backgroundColor: palette.border,
    boxShadow: lifts.card,
  },
  groupedCard: { borderWidth: 0, borderRadius: 0 },
  groupedMain: { paddingVertical: space.sm },
  card: { padding: 0, gap: 0 },
  line: { flexDirection: 'row' },
  main: { flex: 1, gap: space.md, padding: 14, borderRadius: corners.card },
  words: { flex: 1, gap: 2 },
  body: { fontFamily: faces.medium },
  badges: { gap: space.xs, marginTop: space.xxs },
  trailing: { paddingRight: space.md, maxWidth: '45%' },
  extra: { paddingHorizontal: 14, paddingBottom: 14 },
});
