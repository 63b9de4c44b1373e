import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../layout';
import { Avatar } from '../primitives/Avatar';
import { Icon } from '../primitives/Icon';
import { Pill, type PillProps } from '../primitives/Pill';
import { Text } from '../primitives/Text';
import { corners, glyphs, palette, space, type Tone } from '../tokens';
import { Card, CardBody } from './Card';

interface Props {
  pill?: PillProps;
  author?: string;
  time?: string;
  title?: string;
  body?: string;
  /** Washes the whole card in a colour. */
  tone?: Tone;
  onPress?: () => void;
  /** Under the words. May hold buttons. */
  children?: ReactNode;
  testID?: string;
}

export function LogCard({
  pill,
  author,
  time,
  title,
  body,
  tone,
  onPress,
  children,
  testID,
}: Props): ReactElement {
  return (
    <Card tone={tone} testID={testID} style={styles.card}>
      <CardBody onPress={onPress} style={styles.main}>
        {!!(pill || author || time) && (
          <Byline pill={pill} author={author} time={time} tone={tone} />
        )}
        {!!(title || body) && (
          <View style={layout.row}>
            <View style={styles.words}>
              {!!title && <Text variant="cardTitle">{title}</Text>}
              {!!body && <Text selectable={!onPress}>{body}</Text>}
            </View>
            {onPress && <Icon name={glyphs.forward} size={22} />}
          </View>
        )}
      </CardBody>
      {Children.toArray(children).length > 0 && (
        <View style={styles.attached}>{children}</View>
      )}
    </Card>
  );
}

function Byline({
  pill,
  author,
  time,
  tone,
}: Pick<Props, 'pill' | 'author' | 'time' | 'tone'>): ReactElement {
  const when = !!time && (
    <Text variant="caption" color={palette.mutedOnFill} style={layout.shrink}>
      {time}
    </Text>
  );
  return (
    <View style={[layout.wrap, layout.apart]}>
      {!!author && (
        <View style={[layout.row, layout.shrink]}>
          <Avatar name={author} tone={tone} />
          <View style={layout.shrink}>
            <Text variant="label">{author}</Text>
            {when}
          </View>
        </View>
      )}
      {pill && <Pill {...pill} />}
      {!author && when}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: 14 },
  // Reaches to the card's edge, so that a tap anywhere near the words counts.
  main: { gap: space.sm, margin: -14, padding: 14, borderRadius: corners.card },
  words: { flex: 1, gap: space.xxs },
  attached: { gap: space.sm },
});
