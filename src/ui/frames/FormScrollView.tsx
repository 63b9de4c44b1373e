import type { ComponentPropsWithRef, ReactElement } from 'react';
import { ScrollView } from 'react-native';

/** For content with text fields. Android and browsers scroll the focused one into view by themselves. */
export function FormScrollView(
  props: ComponentPropsWithRef<typeof ScrollView>,
): ReactElement {
  return <ScrollView keyboardShouldPersistTaps="handled" {...props} />;
}
