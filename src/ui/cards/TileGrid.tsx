import type { ReactElement } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useFontScale } from '../fontScale';
import { layout, longestWordWidth } from '../layout';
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
const NARROWEST_CELL = 140;
const MOST_COLUMNS = 4;
const LABEL_SIZE = 15;
const TILE_PADDING = 14;

/** As many columns as leave every word of every label whole. */
function useColumns(tiles: readonly Tile[]): number {
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const room = Math.min(width, sizes.readable) - 2 * (space.gutter - space.xs);
  const labels = tiles.map(tile => tile.label).join(' ');
  const cell =
    longestWordWidth(labels, LABEL_SIZE * fontScale) +
    2 * (TILE_PADDING + space.xs);
  const fitting = Math.floor(room / Math.max(cell, NARROWEST_CELL));
  return Math.min(Math.max(fitting, 1), MOST_COLUMNS);
}

export function TileGrid({ tiles }: { tiles: readonly Tile[] }): ReactElement {
  const columns = useColumns(tiles);
  return (
    <View style={styles.grid}>
      {tiles.map((tile, index) => (
        <View
          key={tile.label}
          style={[styles.cell, { flexBasis: `${Math.floor(100 / columns)}%` }]}
        >
          <TileFace
            {...tile}
            flat={columns === 1}
            blend={TILE_BLENDS[index % TILE_BLENDS.length]}
          />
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
  flat,
}: Tile & { blend?: Blend; flat: boolean }): ReactElement {
  return (
    <>
      <Touchable
        aria-label={count === null ? label : `${label} (${count})`}
        onPress={onPress}
        style={styles.tile}
      >
        <Gradient
          blend={blend}
          style={[
            styles.tile,
            styles.face,
            flat && styles.flat,
            flat && add && styles.besideAdd,
          ]}
        >
          <View style={[layout.centered, styles.well]}>
            <Icon name={icon} size={26} color={palette.white} />
          </View>
          <View
            style={[
              layout.wrap,
              layout.apart,
              styles.caption,
              flat && layout.fill,
            ]}
          >
            <Text
              variant="cardTitle"
              color={palette.white}
              style={[layout.shrink, styles.label]}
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
    padding: TILE_PADDING,
  },
  flat: { minHeight: 0, flexDirection: 'row', alignItems: 'center' },
  besideAdd: { paddingRight: sizes.target + space.xl },
  caption: { minHeight: 26, alignContent: 'center' },
  label: { fontSize: LABEL_SIZE },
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
