import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';
import { EmbeddedPage } from '@components/device/EmbeddedPage';
import { PageBar } from '@components/documents/ReadingTools';
import ViewerBar from '@components/documents/ViewerBar';
import {
  ViewerMessage,
  ViewerSpinner,
} from '@components/documents/ViewerStates';
import { ResumableVideo } from '@components/media/ResumableVideo';
import type { Lesson } from '@models/academy/Course';
import {
  ErrorState,
  layout,
  OfflineState,
  palette,
  PinnedArea,
  space,
} from '@ui';
import { useLessonPdf } from '@viewmodels/academy/LessonMediaViewModel';
import { useIsOnline } from '@viewmodels/common/SessionViewModel';
import { useAttachmentAddress } from '@viewmodels/media/AttachmentViewModel';

interface Props {
  lesson: Lesson;
  startPosition?: number;
  onPosition?(position: number): void;
  onVideoEnded?(): void;
  onClose(): void;
  footer?: ReactNode;
}

interface MediaProps extends Pick<Props, 'lesson' | 'onVideoEnded'> {
  startPosition: number;
  onPosition(position: number): void;
  /** Mounts the media again, at the last reported position. */
  onReload(): void;
}

/** A lesson's video or PDF on a black page. Key it by the lesson. */
export default function LessonPlayer({
  startPosition = 0,
  onPosition,
  onClose,
  footer,
  ...media
}: Props): ReactElement {
  const position = useRef(startPosition);
  const [load, setLoad] = useState({ count: 0, startPosition });
  const Media = media.lesson.kind === 'video' ? VideoLesson : PdfLesson;
  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar barStyle="light-content" />
      <ViewerBar title={media.lesson.title} onClose={onClose} />
      <Media
        key={load.count}
        {...media}
        startPosition={load.startPosition}
        onPosition={reported => {
          position.current = reported;
          onPosition?.(reported);
        }}
        onReload={() =>
          setLoad({ count: load.count + 1, startPosition: position.current })
        }
      />
      {!!footer && (
        <PinnedArea style={[layout.column, styles.footer]}>{footer}</PinnedArea>
      )}
    </SafeAreaView>
  );
}

function LoadFailure({ onReload }: Pick<MediaProps, 'onReload'>): ReactElement {
  const { t } = useTranslation('academy');
  return (
    <ViewerMessage>
      {useIsOnline() ? (
        <ErrorState message={t('lesson.failed')} onRetry={onReload} />
      ) : (
        <OfflineState message={t('lesson.offline')} onRetry={onReload} />
      )}
    </ViewerMessage>
  );
}

function VideoLesson({
  lesson,
  startPosition,
  onPosition,
  onVideoEnded,
  onReload,
}: MediaProps): ReactElement {
  const { t } = useTranslation('media');
  const { uri, phase } = useAttachmentAddress(lesson.file);
  const [hasFailed, setFailed] = useState(false);
  const hasAdvanced = useRef(false);
  if (phase === 'loading') {
    return (
      <View style={layout.fill}>
        <ViewerSpinner label={t('loading')} />
      </View>
    );
  }
  return uri && !hasFailed ? (
    <ResumableVideo
      uri={uri}
      label={lesson.title}
      startPosition={startPosition}
      onPosition={position => {
        hasAdvanced.current ||= position > startPosition;
        onPosition(position);
      }}
      onEnded={() => onVideoEnded?.()}
      // A signed URL expires after 30 minutes, so a video that has played gets a new one.
      onError={() => (hasAdvanced.current ? onReload() : setFailed(true))}
    />
  ) : (
    <LoadFailure onReload={onReload} />
  );
}

function PdfLesson({
  lesson,
  startPosition,
  onPosition,
  onReload,
}: MediaProps): ReactElement {
  const { t } = useTranslation('media');
  const pdf = useLessonPdf(lesson.file, startPosition);
  const reportPage = useEffectEvent(onPosition);
  const shownPage = useRef(pdf.page);
  useEffect(() => {
    if (pdf.page !== shownPage.current) {
      shownPage.current = pdf.page;
      reportPage(pdf.page);
    }
  }, [pdf.page]);
  if (pdf.phase === 'failed' || pdf.isInterrupted) {
    return <LoadFailure onReload={onReload} />;
  }
  return (
    <>
      <View style={layout.fill}>
        {!!pdf.html && (
          <EmbeddedPage
            ref={pdf.handle}
            html={pdf.html}
            title={lesson.title}
            onMessage={pdf.hear}
            onLost={pdf.fail}
          />
        )}
        {pdf.phase === 'loading' && <ViewerSpinner label={t('loading')} />}
      </View>
      {pdf.pageCount > 0 && (
        <PageBar pdf={pdf} pages={pdf.pageCount} hasPassage={false} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.black },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
});
