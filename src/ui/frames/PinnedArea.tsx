import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { MaxFontScaleContext } from '../FontScaling';

const MAX_PINNED_FONT_SCALE = 1.3;

/** A view that never scrolls. It limits the font scale inside it, to leave room for the content. */
export function PinnedArea(props: ViewProps): ReactElement {
  return (
    <MaxFontScaleContext value={MAX_PINNED_FONT_SCALE}>
      <View {...props} />
    </MaxFontScaleContext>
  );
}
