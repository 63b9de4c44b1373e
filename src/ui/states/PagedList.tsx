import { useContext, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { FrameContext } from '../frames/FrameContext';
import { layout } from '../layout';
import { Button } from '../primitives/Button';
import { Notice } from '../primitives/Notice';
import { Text } from '../primitives/Text';
import { space } from '../tokens';
import { ListCell } from './ListCell';
import {
  EmptyState,
  ErrorState,
  LoadingState,
  OfflineState,
  useRetryAction,
  type EmptyStateProps,
} from './PageStates';

export interface PagedItems<Item> {
  items: readonly Item[];
  phase: 'loading' | 'ready' | 'offline' | 'error';
  hasMore?: boolean;
  loadMore?: () => void;
  retry?: () => void;
}

export type PagedListRef<Item> = FlashListRef<Item>;

interface Props<Item> {
  list: PagedItems<Item>;
  /** Rows are recycled, so they must keep no state of their own. */
  renderItem: (item: Item, index: number) => ReactNode;
  keyOf: (item: Item) => string;
  /** Lets rows of one shape be recycled into each other. */
  kindOf?: (item: Item) => string;
  empty: EmptyStateProps | null;
  header?: ReactNode;
  footer?: ReactNode;
  ref?: Ref<PagedListRef<Item>>;
}

// Holding the first row in place would hide a new row that sorts above it.
const KEEP_OFFSET = { disabled: true };

export function PagedList<Item>({
  list,
  renderItem,
  keyOf,
  kindOf,
  empty,
  header,
  footer,
  ref,
}: Props<Item>): ReactElement {
  const { top, bottomInset } = useContext(FrameContext);
  const canLoadMore = list.hasMore && list.phase === 'ready';
  return (
    <FlashList
      ref={ref}
      data={list.items}
      keyExtractor={keyOf}
      getItemType={kindOf}
      CellRendererComponent={ListCell}
      renderItem={({ item, index }) => (
        <View style={[layout.column, styles.row]}>
          {renderItem(item, index)}
        </View>
      )}
      ListHeaderComponent={
        <>
          <View style={styles.top}>{top}</View>
          {!!header && (
            <View style={[layout.column, layout.stack, styles.row]}>
              {header}
            </View>
          )}
        </>
      }
      ListFooterComponent={
        <View
          style={[
            layout.column,
            layout.stack,
            { paddingBottom: bottomInset + space.md },
          ]}
        >
          {list.items.length === 0 ? (
            <NoRows list={list} empty={empty} />
          ) : (
            <AfterRows list={list} />
          )}
          {footer}
        </View>
      }
      onEndReached={canLoadMore ? list.loadMore : undefined}
      onEndReachedThreshold={0.5}
      maintainVisibleContentPosition={KEEP_OFFSET}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
    />
  );
}

function NoRows({
  list,
  empty,
}: Pick<Props<unknown>, 'list' | 'empty'>): ReactNode {
  switch (list.phase) {
    case 'loading':
      return <LoadingState />;
    case 'offline':
      return <OfflineState onRetry={list.retry} />;
    case 'error':
      return <ErrorState onRetry={list.retry} />;
    case 'ready':
      // A filter may have emptied the loaded pages while later ones still match.
      return list.hasMore ? (
        <AfterRows list={list} />
      ) : (
        empty && <EmptyState {...empty} />
      );
  }
}

function AfterRows({ list }: Pick<Props<unknown>, 'list'>): ReactNode {
  const { t } = useTranslation('ui');
  const retry = useRetryAction(list.retry);
  if (list.phase === 'error') {
    return <Notice tone="danger" message={t('error.stale')} action={retry} />;
  }
  if (!list.hasMore || !list.loadMore) {
    return null;
  }
  if (list.phase === 'offline') {
    return (
      <Text centered variant="caption">
        {t('offline.more')}
      </Text>
    );
  }
  return (
    <Button
      compact
      variant="quiet"
      label={t('showMore')}
      busy={list.phase === 'loading'}
      onPress={list.loadMore}
    />
  );
}

const styles = StyleSheet.create({
  top: { paddingBottom: space.lg },
  row: { paddingBottom: space.md },
});
