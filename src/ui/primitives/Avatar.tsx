import type { ReactElement } from 'react';
import { View } from 'react-native';
import { layout } from '../layout';
import { corners, tones, type Tone } from '../tokens';
import { Text } from './Text';

interface Props {
  name: string;
  size?: number;
  tone?: Tone;
}

function initialsOf(name: string): string {
  const words = name.match(/[\p{L}\p{N}]\S*/gu) ?? [];
  const [first = '', ...others] = words.map(word => Array.from(word)[0]);
  return (first + (others.pop() ?? '')).toUpperCase();
}

/** Decorative: show the name beside it. */
export function Avatar({
  name,
  size = 36,
  tone = 'info',
}: Props): ReactElement {
  const disc = {
    width: size,
    height: size,
    borderRadius: corners.round,
    backgroundColor: tones[tone].tint,
  };
  const letters = { fontSize: Math.max(12, size * 0.36), lineHeight: size };
  return (
    <View aria-hidden style={[layout.centered, disc]}>
      <Text
        variant="meta"
        color={tones[tone].text}
        allowFontScaling={false}
        style={letters}
      >
        {initialsOf(name)}
      </Text>
    </View>
  );
}
