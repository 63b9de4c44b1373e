import {
  type ReactElement,
  type ReactNode,
  type RefObject,
  useContext,
  useEffect,
  useRef,
  useState,
} from 'react';
import {
  type LayoutChangeEvent,
  type NativeScrollEvent,
  StyleSheet,
  View,
} from 'react-native';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import {
  Button,
  FrameContext,
  IconButton,
  layout,
  ListCell,
  LoadingState,
  Notice,
  type PagedListRef,
  space,
  Text,
} from '@ui';
import type { ThreadRow } from '@viewmodels/thread/threadRows';
import type { Thread } from '@viewmodels/thread/ThreadViewModel';

interface Props {
  thread: Thread;
  /** Whether the ticket's opening row has text or files, which are then shown like a message. */
  hasDescription?: boolean;
  header: ReactNode;
  footer: ReactNode;
  /** Covers the top of the list while the header's title is scrolled out of view. */
  pinnedSummary: ReactNode;
  renderRow(row: ThreadRow): ReactNode;
  listRef: RefObject<PagedListRef<ThreadRow> | null>;
}

/** In heights of the list. Earlier pages come well before the gap does, so scrolling back never stops. */
const NEAR = { start: 3, end: 0.2 };

/** The scroll offset, in points, at which the header's title is out of view. */
const SUMMARY_OFFSET = 100;

const AUTOSCROLL_CONFIG = {
  autoscrollToBottomThreshold: NEAR.end,
  animateAutoScrollToBottom: false,
};

/** A scroll event can report a smaller height before `onLayout` does, although the reader has not scrolled back. */
function isNearEnd(
  { contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent,
  lastLayoutHeight: number,
): boolean {
  const height = Math.max(layoutMeasurement.height, lastLayoutHeight);
  return contentSize.height - contentOffset.y - height <= NEAR.end * height;
}

const isNearStart = ({
  contentOffset,
  layoutMeasurement: { height },
}: NativeScrollEvent): boolean => contentOffset.y <= NEAR.start * height;

/** Opens at the newest message and follows new ones, unless the reader has scrolled back. */
export default function ThreadList({
  thread,
  hasDescription = false,
  header,
  footer,
  pinnedSummary,
  renderRow,
  listRef,
}: Props): ReactElement {
  const { rows, phase, newestId, justWrittenId, loadEarlier } = thread;
  const { top } = useContext(FrameContext);
  const lastLayoutHeight = useRef(0);
  const [isLaidOut, setIsLaidOut] = useState(false);
  const [isAtEnd, setIsAtEnd] = useState(true);
  const [showsSummary, setShowsSummary] = useState(false);
  const [seenId, setSeenId] = useState(newestId);
  if (isAtEnd && seenId !== newestId) {
    setSeenId(newestId);
  }

  const hasMessages = newestId !== null;
  const isLoading = phase === 'loading';
  useEffect(() => {
    if (isLaidOut && (hasMessages || hasDescription)) {
      listRef.current?.scrollToEnd({ animated: false });
    }
  }, [listRef, isLaidOut, hasMessages, hasDescription, isLoading]);
  useEffect(() => {
    if (justWrittenId) {
      listRef.current?.scrollToEnd({ animated: false });
    }
  }, [listRef, justWrittenId]);

  // The keyboard or a taller composer shrinks the list, which would cover the newest message.
  function restoreEndPosition({ nativeEvent }: LayoutChangeEvent): void {
    lastLayoutHeight.current = nativeEvent.layout.height;
    if (isLaidOut && hasMessages && isAtEnd) {
      listRef.current?.scrollToEnd({ animated: false });
    }
  }

  return (
    <View style={layout.fill} onLayout={restoreEndPosition}>
      <FlashList
        ref={listRef}
        testID="thread"
        data={rows}
        keyExtractor={row => row.id}
        getItemType={row => row.kind}
        CellRendererComponent={ListCell}
        renderItem={({ item }) => (
          <View style={[layout.column, styles.row]}>{renderRow(item)}</View>
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            {top}
            {!!header && <View style={layout.column}>{header}</View>}
          </View>
        }
        ListFooterComponent={
          <>
            <View style={layout.column}>{footer}</View>
            <ThreadEnd {...thread} />
          </>
        }
        onLoad={() => setIsLaidOut(true)}
        onScroll={({ nativeEvent }) => {
          setIsAtEnd(isNearEnd(nativeEvent, lastLayoutHeight.current));
          setShowsSummary(nativeEvent.contentOffset.y > SUMMARY_OFFSET);
          // Not onStartReached: it fires only once while the offset stays within its threshold.
          if (!isAtEnd && isNearStart(nativeEvent)) {
            loadEarlier();
          }
        }}
        maintainVisibleContentPosition={
          hasMessages ? AUTOSCROLL_CONFIG : undefined
        }
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
      />
      {showsSummary && <View style={styles.summary}>{pinnedSummary}</View>}
      {!isAtEnd && hasMessages && (
        <WayDown
          hasNews={seenId !== newestId}
          onPress={() => listRef.current?.scrollToEnd({ animated: false })}
        />
      )}
    </View>
  );
}

function WayDown({
  hasNews,
  onPress,
}: {
  hasNews: boolean;
  onPress(): void;
}): ReactElement {
  const { t } = useTranslation('thread');
  const shared = { icon: 'arrow-down', onPress, style: styles.down } as const;
  return hasNews ? (
    <Button {...shared} compact label={t('thread.unseen')} />
  ) : (
    <IconButton {...shared} variant="overlay" label={t('thread.newest')} />
  );
}

function ThreadEnd({ phase, newestId, retry }: Thread): ReactNode {
  const { t } = useTranslation(['thread', 'ui', 'common']);
  const state = {
    ready: null,
    loading: !newestId && <LoadingState />,
    offline: (
      <Text centered variant="caption">
        {t('thread.notSaved')}
      </Text>
    ),
    error: (
      <Notice
        tone="danger"
        message={t('ui:error.stale')}
        action={{ label: t('common:retry'), onPress: retry }}
      />
    ),
  }[phase];
  return state && <View style={[layout.column, styles.row]}>{state}</View>;
}

const styles = StyleSheet.create({
  header: { gap: space.lg, paddingBottom: space.md },
  row: { paddingBottom: space.md },
  summary: { position: 'absolute', top: 0, left: 0, right: 0 },
  down: { position: 'absolute', right: space.md, bottom: space.md },
});
