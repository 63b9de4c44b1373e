import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Hotspot } from '@models/catalogues/Catalogue';
import { describeRow, type TreeRow } from '@models/catalogues/CatalogueTree';
import { corners, layout, palette, sizes, Text, Touchable } from '@ui';

export interface MarkerProps {
  rows: TreeRow[];
  selectedId: string | null | undefined;
  onPressHotspot(row: TreeRow, hotspot: Hotspot): void;
}

/** Positioned within a parent of the picture's size. They keep their size on screen at any `zoom`. */
export default function HotspotMarkers({
  rows,
  selectedId,
  onPressHotspot,
  zoom = 1,
}: MarkerProps & { zoom?: number }): ReactElement[] {
  return rows.flatMap(row =>
    row.item.hotspots.map((hotspot, index) => {
      const isSelected = row.id === selectedId;
      return (
        <Touchable
          key={`${row.id}/${index}`}
          testID="hotspot"
          aria-label={describeRow(row)}
          onPress={() => onPressHotspot(row, hotspot)}
          style={[
            layout.centered,
            styles.target,
            {
              left: `${hotspot.x * 100}%`,
              top: `${hotspot.y * 100}%`,
              transform: [{ scale: 1 / zoom }],
            },
          ]}
        >
          <View
            style={[
              layout.centered,
              styles.disc,
              isSelected && styles.selected,
            ]}
          >
            <Text
              variant="meta"
              maxFontSizeMultiplier={1.3}
              color={isSelected ? palette.white : palette.ink}
            >
              {row.position}
            </Text>
          </View>
        </Touchable>
      );
    }),
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    width: sizes.target,
    height: sizes.target,
    marginLeft: -sizes.target / 2,
    marginTop: -sizes.target / 2,
  },
  disc: {
    minWidth: 28,
    minHeight: 28,
    borderWidth: 1.5,
    borderRadius: corners.round,
    borderColor: palette.ink,
    backgroundColor: palette.white,
  },
  selected: { borderColor: palette.white, backgroundColor: palette.action },
});
