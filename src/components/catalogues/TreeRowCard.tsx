import type { ReactElement, ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { getItemName } from '@models/catalogues/Catalogue';
import type { TreeRow } from '@models/catalogues/CatalogueTree';
import { dotted } from '@models/history/EventWording';
import {
  Card,
  glyphs,
  Icon,
  layout,
  palette,
  Pill,
  sizes,
  space,
  Text,
  Touchable,
} from '@ui';
import type { CatalogueTree } from '@viewmodels/catalogues/CatalogueTreeViewModel';

/** Deeper rows are not indented further, so that their text keeps its width. */
const MAX_INDENT_LEVEL = 4;

interface Props {
  row: TreeRow;
  tree: CatalogueTree;
  /** Shown while the row is selected. */
  children: ReactNode;
}

export default function TreeRowCard({
  row,
  tree,
  children,
}: Props): ReactElement {
  const { t } = useTranslation('catalogues');
  const { item, ancestors, quantity } = row;
  const isSelected = row.id === tree.selectedId;
  const isExpanded = tree.isExpanded(row);
  const indentLevel = tree.isSearching
    ? 0
    : Math.min(ancestors.length, MAX_INDENT_LEVEL);
  return (
    <Card
      testID={isSelected ? 'selected-row' : 'catalogue-row'}
      tone={isSelected ? 'info' : undefined}
      style={[
        styles.card,
        isSelected && styles.selected,
        { marginLeft: indentLevel * space.md },
      ]}
    >
      <Touchable
        aria-expanded={row.hasChildren ? isExpanded : isSelected}
        onPress={() => {
          Keyboard.dismiss();
          tree.pressRow(row);
        }}
        style={[layout.row, styles.summary]}
      >
        <View style={styles.position}>
          <Pill
            label={row.position}
            tone={isSelected ? 'info' : 'neutral'}
            variant={isSelected ? 'solid' : 'tinted'}
          />
        </View>
        <View style={layout.fill}>
          <Text variant="cardTitle">{getItemName(item)}</Text>
          <Text variant="caption" color={palette.mutedOnFill}>
            {dotted(item.part?.number, t('fitted', { quantity }))}
          </Text>
          {tree.isSearching && ancestors.length > 0 && (
            <Text variant="caption" color={palette.mutedOnFill}>
              {ancestors.map(each => getItemName(each.item)).join(' › ')}
            </Text>
          )}
        </View>
        {row.hasChildren && (
          <Icon name={isExpanded ? glyphs.collapse : glyphs.expand} size={22} />
        )}
      </Touchable>
      {isSelected && children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  selected: { borderColor: palette.accent },
  summary: { minHeight: sizes.target, gap: space.md },
  position: { maxWidth: '35%' },
});
