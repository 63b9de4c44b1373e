import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Divider } from '../cards/Card';
import { FactBoxes, type Fact } from '../cards/FactBoxes';
import { layout } from '../layout';
import { Text } from '../primitives/Text';
import { palette, space } from '../tokens';

interface Props {
  id: string;
  /** Faces the id: a status button or pill. */
  status?: ReactNode;
  title?: string;
  badges?: ReactNode;
  facts?: readonly Fact[];
  children?: ReactNode;
}

/** The white card of a detail header. */
export function RecordCard({
  id,
  status,
  title,
  badges,
  facts,
  children,
}: Props): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={[layout.wrap, layout.apart]}>
        <Text
          selectable
          variant="section"
          color={palette.action}
          style={layout.shrink}
        >
          {id}
        </Text>
        {status}
      </View>
      {!!title && (
        <Text selectable variant="cardTitle">
          {title}
        </Text>
      )}
      {!!badges && <View style={[layout.wrap, styles.badges]}>{badges}</View>}
      {!!facts?.length && (
        <>
          <Divider />
          <FactBoxes plain facts={facts} />
        </>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: 14, borderWidth: 0 },
  badges: { gap: space.xs },
});
