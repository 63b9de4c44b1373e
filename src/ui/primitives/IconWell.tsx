import type { ReactElement } from 'react';
import { View } from 'react-native';
import { layout } from '../layout';
import { corners, tones, type IconName, type Tone } from '../tokens';
import { Icon } from './Icon';

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: number;
  round?: boolean;
}

export function IconWell({
  icon,
  tone = 'info',
  size = 48,
  round,
}: Props): ReactElement {
  const shape = {
    width: size,
    height: size,
    borderRadius: round ? corners.round : corners.well,
    backgroundColor: tones[tone].tint,
  };
  return (
    <View style={[layout.centered, shape]}>
      <Icon
        name={icon}
        size={Math.max(18, size / 2)}
        color={tones[tone].text}
      />
    </View>
  );
}
