import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmbeddedPage } from '@components/device/EmbeddedPage';
import type { StoredFile } from '@models/media/StoredFile';
import { IconButton } from '@ui';
import type { CatalogueTree } from '@viewmodels/catalogues/CatalogueTreeViewModel';
import { useMeshBridge } from '@viewmodels/catalogues/MeshViewModel';
import { ViewFailure, ViewPane } from './ViewPane';

export default function MeshView({
  file,
  tree,
}: {
  file: StoredFile;
  tree: CatalogueTree;
}): ReactElement {
  const { t } = useTranslation('catalogues');
  const { phase, html, sendCommand, ...bridge } = useMeshBridge(file, tree);
  if (phase === 'failed' || phase === 'notLoaded') {
    return <ViewFailure message={t(`view.${phase}`)} onRetry={bridge.retry} />;
  }
  return (
    <ViewPane
      isLoading={phase === 'loading'}
      tools={
        <>
          <IconButton
            variant="tinted"
            icon="fit-to-screen-outline"
            label={t('view.fitAll')}
            onPress={() => sendCommand({ type: 'fit', target: 'all' })}
          />
          {tree.selectedId !== null && (
            <IconButton
              variant="tinted"
              icon="magnify-plus-outline"
              label={t('view.fitSelection')}
              onPress={() => sendCommand({ type: 'fit', target: 'selection' })}
            />
          )}
        </>
      }
    >
      {html !== null && (
        <EmbeddedPage
          ref={bridge.pageRef}
          html={html}
          title={t('view.mesh')}
          onMessage={bridge.receiveReport}
          onLost={bridge.markFailed}
        />
      )}
    </ViewPane>
  );
}
