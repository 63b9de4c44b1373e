import { useContext, type ReactElement, type ReactNode, type Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { layout } from '../layout';
import { space } from '../tokens';
import { FrameContext } from './FrameContext';

interface Props {
  children: ReactNode;
  ref?: Ref<ScrollView>;
}

export function ScrollBody({ children, ref }: Props): ReactElement {
  const { top, bottomInset } = useContext(FrameContext);
  return (
    <ScrollView
      ref={ref}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: bottomInset + space.xl }}
    >
      {top}
      <View style={[layout.column, layout.stack, styles.content]}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: space.lg } });
