import { useContext, type ReactElement, type ReactNode, type Ref } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';
import { layout } from '../layout';
import { space } from '../tokens';
import { FormScrollView } from './FormScrollView';
import { FrameContext } from './FrameContext';

interface Props {
  children: ReactNode;
  ref?: Ref<ScrollView>;
}

export function ScrollBody({ children, ref }: Props): ReactElement {
  const { top, bottomInset } = useContext(FrameContext);
  return (
    <FormScrollView
      ref={ref}
      tabIndex={0}
      contentContainerStyle={{ paddingBottom: bottomInset + space.xl }}
    >
      {top}
      <View style={[layout.column, layout.stack, styles.content]}>
        {children}
      </View>
    </FormScrollView>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: space.lg } });
