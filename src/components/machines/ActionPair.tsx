import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Action, Button, layout } from '@ui';

interface Props {
  main: Action | null;
  second: Action | null;
}

/** Two buttons abreast, which stack where their labels do not fit. */
export default function ActionPair({ main, second }: Props): ReactElement {
  return (
    <View style={layout.wrap}>
      {second && <Button {...second} variant="outline" style={styles.button} />}
      {main && <Button {...main} style={styles.button} />}
    </View>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
