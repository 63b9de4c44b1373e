import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../layout';
import { sizes } from '../tokens';
import { Button, type Action } from './Button';
import { Text } from './Text';

interface Props {
  title: string;
  hint?: string;
  action?: Action;
}

export function SectionHeading({ title, hint, action }: Props): ReactElement {
  return (
    <View>
      <View style={[layout.wrap, layout.apart, styles.line]}>
        <Text
          role="heading"
          aria-level={2}
          variant="section"
          style={layout.shrink}
        >
          {title}
        </Text>
        {action && <Button {...action} variant="link" />}
      </View>
      {!!hint && <Text variant="caption">{hint}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: sizes.target, alignContent: 'center', rowGap: 0 },
});
