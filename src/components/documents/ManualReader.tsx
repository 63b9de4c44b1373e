import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import BackButtonOverride from '@components/common/BackButtonOverride';
import { EmbeddedPage } from '@components/device/EmbeddedPage';
import type { Edition } from '@models/manuals/Document';
import {
  ErrorDialog,
  ErrorState,
  glyphs,
  IconButton,
  layout,
  Notice,
  space,
} from '@ui';
import {
  type PdfPage,
  usePdfPage,
} from '@viewmodels/documents/PdfPageViewModel';
import { useManualSearch } from '@viewmodels/documents/ReadingToolsViewModel';
import type { Viewer } from '@viewmodels/documents/ViewerViewModel';
import { PageBar, SearchBar } from './ReadingTools';
import ViewerBar from './ViewerBar';
import { ViewerMessage, ViewerSpinner } from './ViewerStates';

export default function ManualReader({
  viewer,
  edition,
}: {
  viewer: Viewer;
  edition: Edition;
}): ReactElement {
  const { t } = useTranslation('documents');
  const { spot, sharing } = viewer;
  const pdf = usePdfPage(edition, spot, viewer.retry);
  const search = useManualSearch(pdf);
  const isSearching = search.text !== null;
  const warning = useWarning(viewer, pdf);
  return (
    <>
      <ViewerBar title={edition.title} onClose={viewer.close}>
        <IconButton
          variant={isSearching ? 'primary' : 'onHeader'}
          icon={glyphs.search}
          label={t(isSearching ? 'viewer.endSearch' : 'viewer.search')}
          disabled={pdf.phase !== 'drawn'}
          onPress={() => search.setText(isSearching ? null : '')}
        />
        <IconButton
          variant="onHeader"
          icon={glyphs.share}
          label={t('viewer.share')}
          busy={sharing.busy}
          onPress={() => sharing.run(edition)}
        />
      </ViewerBar>
      {isSearching && <SearchBar {...search} />}
      {isSearching && (
        <BackButtonOverride onPress={() => search.setText(null)} />
      )}
      {warning && (
        <View style={[layout.column, styles.warning]}>{warning}</View>
      )}
      {pdf.phase === 'failed' ? (
        <ViewerMessage>
          <ErrorState message={t('viewer.failed')} onRetry={viewer.reload} />
        </ViewerMessage>
      ) : (
        <View style={layout.fill}>
          {!!pdf.html && (
            <EmbeddedPage
              ref={pdf.handle}
              html={pdf.html}
              title={edition.title}
              onMessage={pdf.hear}
              onLost={pdf.fail}
            />
          )}
          {pdf.phase === 'loading' && <ViewerSpinner />}
        </View>
      )}
      <PageBar
        pdf={pdf}
        pages={edition.pages}
        hasPassage={spot.boxes.length > 0}
      />
      <ErrorDialog
        visible={!!sharing.error}
        message={sharing.error}
        onClose={sharing.clearError}
      />
    </>
  );
}

/** Only the gravest, so that the page keeps its room. */
function useWarning(
  { isSuperseded, openNewest, citedEarlier }: Viewer,
  pdf: PdfPage,
): ReactElement | null {
  const { t } = useTranslation('documents');
  if (isSuperseded) {
    return openNewest ? (
      <Notice
        tone="warning"
        message={t('viewer.superseded')}
        action={{ label: t('viewer.openNewest'), onPress: openNewest }}
      />
    ) : (
      <Notice
        tone="warning"
        message={`${t('viewer.superseded')} ${t('viewer.connectForNewest')}`}
      />
    );
  }
  const reason = (
    [
      pdf.isInterrupted && 'interrupted',
      citedEarlier && 'citedEarlier',
      pdf.couldNotKeep && 'notKept',
    ] as const
  ).find(Boolean);
  return reason ? (
    <Notice tone="warning" message={t(`viewer.${reason}`)} />
  ) : null;
}

const styles = StyleSheet.create({
  warning: { paddingHorizontal: space.md, paddingBottom: space.sm },
});
