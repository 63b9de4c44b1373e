import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { palette } from '../tokens';
import { Gradient } from './Gradient';

const RIVETS = [
  [20.5, 32.5],
  [75.5, 32.5],
  [20.5, 63.5],
  [75.5, 63.5],
];
const BAR_CODE =
  'M28 36h4v24h-4zM35 36h2v24h-2zM40 36h6v24h-6zM49 36h2v24h-2zM54 36h4v24h-4zM61 36h2v24h-2zM65 36h3v24h-3z';

/** A riveted serial plate. web/public/icon.svg is the same drawing. */
export function BrandMark({ size = 48 }: { size?: number }): ReactElement {
  return (
    <Gradient
      aria-hidden
      blend="mark"
      style={{ width: size, height: size, borderRadius: size / 4 }}
    >
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Rect
          x={13}
          y={25}
          width={70}
          height={46}
          rx={8}
          fill={palette.white}
        />
        {RIVETS.map(([x, y]) => (
          <Circle
            key={`${x},${y}`}
            cx={x}
            cy={y}
            r={2.5}
            fill={palette.accent}
          />
        ))}
        <Path d={BAR_CODE} fill={palette.navy} />
      </Svg>
    </Gradient>
  );
}
