import type { ReactElement } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { layout } from '../layout';
import type { Action } from '../primitives/Button';
import { Gradient } from '../primitives/Gradient';
import { Icon } from '../primitives/Icon';
import { IconButton } from '../primitives/IconButton';
import { Pill } from '../primitives/Pill';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import {
  corners,
  glyphs,
  palette,
  sizes,
  space,
  type Blend,
  type IconName,
} from '../tokens';

export interface Tile {
  label: string;
  icon: IconName;
  onPress: () => void;
  count?: number | string | null;
  /** The round plus, which opens the tile's form. */
  add?: Action;
}

const TILE_BLENDS: readonly Blend[] = ['deep', 'action', 'sky', 'violet'];
const NARROWEST_TILE = 160;

export function TileGrid({ tiles }: { tiles: readonly Tile[] }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const room = Math.min(width, sizes.readable) / Math.max(fontScale, 1);
  const columns = Math.max(1, Math.floor(room / NARROWEST_TILE));
  return (
    <View style={styles.grid}>
      {tiles.map((tile, index) => (
        <View
          key={tile.label}
          style={[styles.cell, { flexBasis: `${Math.floor(100 / columns)}%` }]}
        >
          <TileFace {...tile} blend={TILE_BLENDS[index % TILE_BLENDS.length]} />
        </View>
      ))}
    </View>
  );
}

function TileFace({
  label,
  icon,
  onPress,
  count = null,
  add,
  blend = 'action',
}: Tile & { blend?: Blend }): ReactElement {
  return (
    <>
      <Touchable
        aria-label={count === null ? label : `${label} (${count})`}
        onPress={() => onPress()}
        style={styles.tile}
      >
        <Gradient blend={blend} style={[styles.tile, styles.face]}>
          <View style={[layout.centered, styles.well]}>
            <Icon name={icon} size={26} color={palette.white} />
          </View>
          <View style={[layout.wrap, layout.apart]}>
            <Text
              variant="cardTitle"
              color={palette.white}
              style={layout.shrink}
            >
              {label}
            </Text>
            {count !== null && (
              <Pill variant="onHeader" label={String(count)} />
            )}
          </View>
        </Gradient>
      </Touchable>
      {add && (
        <IconButton
          {...add}
          icon={glyphs.add}
          variant="onHeader"
          style={styles.add}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { flexGrow: 1, padding: space.xs },
  tile: { flexGrow: 1, borderRadius: corners.tile },
  face: {
    minHeight: 128,
    justifyContent: 'space-between',
    gap: space.md,
    padding: 14,
  },
  well: {
    width: sizes.target,
    height: sizes.target,
    borderRadius: corners.control,
    backgroundColor: palette.lightGlass,
  },
  add: {
    position: 'absolute',
    top: space.gutter,
    right: space.gutter,
    borderRadius: corners.round,
    backgroundColor: palette.darkGlass,
  },
});
