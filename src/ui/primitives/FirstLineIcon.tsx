import { useContext, type ComponentProps, type ReactElement } from 'react';
import { View } from 'react-native';
import { useFontScale } from '../fontScale';
import { MaxFontScaleContext } from '../FontScaling';
import { layout } from '../layout';
import { typeScale, type TextVariant } from '../tokens';
import { Icon } from './Icon';

interface Props extends ComponentProps<typeof Icon> {
  textVariant: TextVariant;
}

/** An icon that is centred on the first line of the `textVariant` text beside it, at any font scale. */
export function FirstLineIcon({ textVariant, ...icon }: Props): ReactElement {
  const fontScale = Math.min(useFontScale(), useContext(MaxFontScaleContext));
  const { lineHeight = 0 } = typeScale[textVariant];
  // Icons do not shrink with a font scale under 1.
  const height = lineHeight * Math.max(fontScale, 1);
  return (
    <View style={[layout.centered, { height }]}>
      <Icon {...icon} />
    </View>
  );
}
