import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useRef,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import type {
  CatalogueContent,
  CatalogueItem,
} from '@models/catalogues/Catalogue';
import type { TreeRow } from '@models/catalogues/CatalogueTree';
import { PART_LIMITS } from '@models/parts/Part';
import {
  glyphs,
  layout,
  Notice,
  PagedList,
  type PagedListRef,
  PinnedArea,
  SearchField,
  sizes,
  space,
  useIsWide,
} from '@ui';
import {
  type CatalogueTree,
  useCatalogueTree,
} from '@viewmodels/catalogues/CatalogueTreeViewModel';
import { HotspotPicture } from './HotspotPicture';
import MeshView from './MeshView';
import TreeRowCard from './TreeRowCard';

interface Props {
  content: CatalogueContent;
  /** The button of the selected row. */
  renderAction(item: CatalogueItem): ReactNode;
}

/** The tree and its view, which select each other. */
export default function CatalogueBrowser(props: Props): ReactElement {
  // Node ids belong to one CAD file, so a new file resets the selection.
  return <TreeAndView key={props.content.view?.file.key} {...props} />;
}

function TreeAndView({ content, renderAction }: Props): ReactElement {
  const tree = useCatalogueTree(content);
  const { view } = content;
  const isSideBySide = useIsWide() && view !== null;
  return (
    <View style={[layout.fill, isSideBySide && styles.sideBySide]}>
      {view?.kind === 'mesh' && <MeshView file={view.file} tree={tree} />}
      {view?.kind === 'picture' && (
        <HotspotPicture
          file={view.file}
          rows={tree.visibleRows}
          selectedId={tree.selectedId}
          onPressHotspot={({ id }) => tree.selectFromView([id])}
        />
      )}
      <View style={isSideBySide ? styles.sideList : layout.fill}>
        <TreeList tree={tree} renderAction={renderAction} />
      </View>
    </View>
  );
}

function TreeList({
  tree,
  renderAction,
}: Pick<Props, 'renderAction'> & { tree: CatalogueTree }): ReactElement {
  const { t } = useTranslation(['catalogues', 'parts']);
  const listRef = useRef<PagedListRef<TreeRow>>(null);
  const { visibleRows, scrollRequest } = tree;

  const scrollToRow = useEffectEvent((rowId: string) => {
    const index = visibleRows.findIndex(({ id }) => id === rowId);
    listRef.current?.scrollToIndex({ index, viewOffset: -space.md });
  });
  useEffect(() => {
    if (scrollRequest) {
      scrollToRow(scrollRequest.rowId);
    }
  }, [scrollRequest]);

  return (
    <>
      <PinnedArea style={[layout.column, layout.stack, styles.search]}>
        <SearchField
          label={t('parts:search')}
          maxLength={PART_LIMITS.nameLength}
          value={tree.searchText}
          onChangeText={text => {
            tree.setSearchText(text);
            listRef.current?.scrollToTop();
          }}
        />
        {tree.hasTappedUnlisted && <Notice message={t('notSold')} />}
      </PinnedArea>
      <PagedList
        ref={listRef}
        list={{ items: visibleRows, phase: 'ready' }}
        keyOf={row => row.id}
        renderItem={row => (
          <TreeRowCard row={row} tree={tree}>
            {renderAction(row.item)}
          </TreeRowCard>
        )}
        empty={{
          icon: glyphs.search,
          title: t('parts:noMatch'),
          message: t('parts:noMatchHint'),
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row-reverse', justifyContent: 'flex-end' },
  sideList: { width: sizes.listPane },
  search: { paddingTop: space.md, paddingBottom: space.sm },
});
