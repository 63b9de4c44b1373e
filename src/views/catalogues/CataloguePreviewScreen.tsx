import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import CatalogueBrowser from '@components/catalogues/CatalogueBrowser';
import ItemEditDialog from '@components/catalogues/ItemEditDialog';
import ConnectionBanner from '@components/common/ConnectionBanner';
import RecordGate from '@components/common/RecordGate';
import {
  buildPublishedContent,
  type CatalogueDraft,
} from '@models/catalogues/Catalogue';
import { BarFrame, Button, glyphs } from '@ui';
import {
  type DraftSource,
  useCatalogueDraft,
} from '@viewmodels/catalogues/CatalogueDraftViewModel';

export default function CataloguePreviewScreen(): ReactElement {
  const { t } = useTranslation('catalogues');
  const source = useCatalogueDraft();
  return (
    <RecordGate source={source} title={t('editor.preview')}>
      {draft => <PreviewPage {...source} draft={draft} />}
    </RecordGate>
  );
}

function PreviewPage({
  draft,
  modelName,
  goBack,
}: DraftSource & { draft: CatalogueDraft }): ReactElement {
  const { t } = useTranslation(['catalogues', 'common']);
  const content = useMemo(() => buildPublishedContent(draft), [draft]);
  const [editedItemId, setEditedItemId] = useState<string | null>(null);
  return (
    <BarFrame
      body="fixed"
      fullWidth={content.view !== null}
      title={t('editor.preview')}
      subtitle={modelName}
      onBack={goBack}
      banner={<ConnectionBanner />}
    >
      <CatalogueBrowser
        content={content}
        renderAction={item => (
          <Button
            compact
            variant="outline"
            icon={glyphs.edit}
            label={t('common:edit')}
            onPress={() => setEditedItemId(item.id)}
          />
        )}
      />
      <ItemEditDialog
        draft={draft}
        itemId={editedItemId}
        onClose={() => setEditedItemId(null)}
      />
    </BarFrame>
  );
}
