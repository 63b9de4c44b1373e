import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { type Action, Button, layout, space, useFontScale } from '@ui';

interface Props {
  main: Action;
  second: Action | null;
}

const NARROWEST_WITH_ICONS = 390;

/** Two buttons abreast. Short of room, they first drop their icons and then stack. */
export default function ActionPair({ main, second }: Props): ReactElement {
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const hasIcons = width / fontScale >= NARROWEST_WITH_ICONS;
  const button = (
    action: Action,
    variant: 'primary' | 'outline',
  ): ReactElement => (
    <Button
      {...action}
      icon={hasIcons ? action.icon : undefined}
      variant={variant}
      style={styles.button}
    />
  );
  return (
    <View style={layout.wrap}>
      {second && button(second, 'outline')}
      {button(main, 'primary')}
    </View>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: space.sm },
});
