import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useTranslation } from 'react-i18next';
import {
  LABEL_SIZE,
  type MapLayout,
  NODE_SIZE,
  type Point,
  type PositionedNode,
} from '@models/decisionMaps/MapLayout';
import { dotted } from '@models/history/EventWording';
import {
  corners,
  glyphs,
  Icon,
  layout,
  palette,
  space,
  Text,
  tones,
  Touchable,
} from '@ui';
import { getNodeKind, NODE_STYLES } from './mapStyles';

interface Props {
  diagram: MapLayout;
  onPressNode(node: PositionedNode): void;
}

const LINE_WIDTH = 2;
const ARROW_SIZE = 10;

const centerAt = (
  { x, y }: Point,
  { width, height }: { width: number; height: number },
): ViewStyle => ({
  position: 'absolute',
  left: x - width / 2,
  top: y - height / 2,
  width,
  height,
});

/** Drawn with views: on Android, react-native-svg would allocate a bitmap of the whole diagram. */
export default function MapDiagram({
  diagram: { width, height, nodes, links },
  onPressNode,
}: Props): ReactElement {
  return (
    <View style={{ width, height }}>
      {links.flatMap(({ key, points }) =>
        points
          .slice(1)
          .map((to, index) => (
            <LineSegment
              key={`${key}/${index}`}
              from={points[index] ?? to}
              to={to}
              hasArrow={index === points.length - 2}
            />
          )),
      )}
      {links.map(link => (
        <View
          key={link.key}
          style={[layout.centered, centerAt(link, LABEL_SIZE)]}
        >
          <Text
            variant="meta"
            color={palette.body}
            numberOfLines={1}
            maxFontSizeMultiplier={1}
            style={styles.linkLabel}
          >
            {link.label}
          </Text>
        </View>
      ))}
      {nodes.map(positioned => (
        <NodeBox
          key={positioned.node.id}
          {...positioned}
          onPress={() => onPressNode(positioned)}
        />
      ))}
    </View>
  );
}

function LineSegment({
  from,
  to,
  hasArrow,
}: {
  from: Point;
  to: Point;
  hasArrow: boolean;
}): ReactElement {
  const [deltaX, deltaY] = [to.x - from.x, to.y - from.y];
  const midpoint = { x: from.x + deltaX / 2, y: from.y + deltaY / 2 };
  const size = { width: Math.hypot(deltaX, deltaY), height: LINE_WIDTH };
  const transform = [{ rotate: `${Math.atan2(deltaY, deltaX)}rad` }];
  return (
    <View style={[styles.line, centerAt(midpoint, size), { transform }]}>
      {hasArrow && <View style={styles.arrow} />}
    </View>
  );
}

function NodeBox({
  node,
  isCollapsed,
  onPress,
  ...center
}: PositionedNode & { onPress(): void }): ReactElement {
  const { t } = useTranslation('decisionMaps');
  const kind = getNodeKind(node);
  const { icon, tone } = NODE_STYLES[kind];
  const shades = tones[tone];
  const name = t('step', { number: node.id });
  const text = node.text || t('node.blankText');
  return (
    <Touchable
      testID="diagram-node"
      aria-label={dotted(name, t(`kind.${kind}`), text)}
      onPress={onPress}
      style={[
        styles.node,
        isCollapsed && styles.collapsed,
        centerAt(center, NODE_SIZE),
        { borderColor: shades.solid, backgroundColor: shades.wash },
      ]}
    >
      <View style={[layout.row, styles.nodeHeader]}>
        <Icon
          name={isCollapsed ? glyphs.more : icon}
          size={16}
          color={shades.text}
        />
        <Text variant="meta" color={shades.text} maxFontSizeMultiplier={1}>
          {name}
        </Text>
        {node.options.some(({ nextId }) => nextId === node.id) && (
          <Icon name="repeat" size={16} color={shades.text} />
        )}
      </View>
      <Text
        variant="meta"
        color={palette.ink}
        numberOfLines={3}
        maxFontSizeMultiplier={1}
      >
        {text}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: { backgroundColor: palette.muted },
  arrow: {
    position: 'absolute',
    right: -1,
    top: (LINE_WIDTH - ARROW_SIZE) / 2,
    borderLeftWidth: ARROW_SIZE,
    borderTopWidth: ARROW_SIZE / 2,
    borderBottomWidth: ARROW_SIZE / 2,
    borderLeftColor: palette.muted,
    borderTopColor: palette.clear,
    borderBottomColor: palette.clear,
  },
  linkLabel: { paddingHorizontal: space.xxs, backgroundColor: palette.page },
  node: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    gap: 2,
    borderRadius: corners.inset,
    borderWidth: 1.5,
  },
  collapsed: { borderStyle: 'dashed' },
  nodeHeader: { gap: space.xxs },
});
