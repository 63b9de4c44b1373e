import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Divider } from '../cards/Card';
import { layout } from '../layout';
import { IconWell } from '../primitives/IconWell';
import { Text } from '../primitives/Text';
import { corners, lifts, space, type IconName } from '../tokens';

interface Props {
  title?: string;
  hint?: string;
  icon?: IconName;
  children: ReactNode;
}

export function FormCard({ title, hint, icon, children }: Props): ReactElement {
  return (
    <Card style={styles.card}>
      {!!title && (
        <>
          <View style={[layout.row, layout.stack]}>
            {icon && <IconWell icon={icon} size={40} />}
            <View style={layout.fill}>
              <Text role="heading" aria-level={2} variant="bar">
                {title}
              </Text>
              {!!hint && <Text variant="caption">{hint}</Text>}
            </View>
          </View>
          <Divider />
        </>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.lg, borderRadius: corners.tile, boxShadow: lifts.form },
});
