import type { ReactElement } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';
import ManualReader from '@components/documents/ManualReader';
import ViewerBar from '@components/documents/ViewerBar';
import {
  ViewerMessage,
  ViewerSpinner,
} from '@components/documents/ViewerStates';
import {
  EmptyState,
  ErrorState,
  glyphs,
  layout,
  OfflineState,
  palette,
} from '@ui';
import { useConnection } from '@viewmodels/common/ConnectionViewModel';
import { useViewer, type Viewer } from '@viewmodels/documents/ViewerViewModel';

export default function ViewerScreen(): ReactElement {
  const { t } = useTranslation('documents');
  const viewer = useViewer();
  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar barStyle="light-content" />
      {viewer.edition ? (
        <ManualReader
          key={viewer.sitting}
          viewer={viewer}
          edition={viewer.edition}
        />
      ) : (
        <>
          <ViewerBar title={t('viewer.title')} onClose={viewer.close} />
          <NoManual {...viewer} />
        </>
      )}
    </SafeAreaView>
  );
}

function NoManual({ isOnline, problem, retry }: Viewer): ReactElement {
  const { t } = useTranslation('documents');
  const connection = useConnection();
  if (!isOnline) {
    return (
      <ViewerMessage>
        <OfflineState
          message={t('viewer.offline')}
          onRetry={connection.retry}
        />
      </ViewerMessage>
    );
  }
  return problem ? (
    <ViewerMessage>
      {problem.isPassing ? (
        <ErrorState message={problem.message} onRetry={retry} />
      ) : (
        <EmptyState
          icon={glyphs.locked}
          title={t('viewer.unavailable')}
          message={problem.message}
        />
      )}
    </ViewerMessage>
  ) : (
    <View style={layout.fill}>
      <ViewerSpinner />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.black },
});
