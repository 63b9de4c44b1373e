import { type ReactElement, useRef, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import Svg, { Path } from 'react-native-svg';
import {
  type Point,
  type Shape,
  type ShapeGeometry,
  type ShapeKind,
  type Size,
  toPicturePoint,
} from '@models/remote/Annotation';
import type { Side } from '@models/tickets/TicketMoves';
import { buildStrokes } from './shapeStrokes';

interface Props {
  size: Size;
  shapes: Shape[];
  side: Side;
  tool: ShapeKind;
  onDraw(geometry: ShapeGeometry): void;
}

const ORIGIN: Point = { x: 0, y: 0 };

/** Covers exactly the picture. A drag draws a shape, and a tap places one of the default size. */
export default function DrawingLayer({
  size,
  shapes,
  side,
  tool,
  onDraw,
}: Props): ReactElement {
  const { t } = useTranslation('remote');
  const [draft, setDraft] = useState<ShapeGeometry | null>(null);
  const gesture = useRef({ from: ORIGIN, pageOffset: ORIGIN });

  // Android's `locationX` changes its reference view during a move, so moves use page coordinates.
  function startShape({ nativeEvent }: GestureResponderEvent): void {
    const { locationX: x, locationY: y, pageX, pageY } = nativeEvent;
    gesture.current = {
      from: toPicturePoint({ x, y }, size),
      pageOffset: { x: pageX - x, y: pageY - y },
    };
  }

  function getGeometry({ nativeEvent }: GestureResponderEvent): ShapeGeometry {
    const { from, pageOffset } = gesture.current;
    const x = nativeEvent.pageX - pageOffset.x;
    const y = nativeEvent.pageY - pageOffset.y;
    return { kind: tool, from, to: toPicturePoint({ x, y }, size) };
  }

  const strokes = buildStrokes(
    draft ? [...shapes, { ...draft, side }] : shapes,
    size,
  );
  return (
    <View
      testID="drawing-layer"
      accessible
      role="img"
      aria-label={t('drawing.picture', { count: shapes.length })}
      style={styles.layer}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startShape}
      onResponderMove={event => setDraft(getGeometry(event))}
      onResponderTerminate={() => setDraft(null)}
      onResponderRelease={event => {
        setDraft(null);
        onDraw(getGeometry(event));
      }}
    >
      <Svg {...size}>
        {strokes.map(({ path, color, width }, index) => (
          <Path
            key={index}
            d={path}
            fill="none"
            stroke={color}
            strokeWidth={width}
            strokeLinecap="round"
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, pointerEvents: 'box-only', userSelect: 'none' },
});
