import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { EditableHotspotPicture } from '@components/catalogues/HotspotPicture';
import AbsentRecord from '@components/common/AbsentRecord';
import ConnectionBanner from '@components/common/ConnectionBanner';
import RecordGate from '@components/common/RecordGate';
import type { CatalogueDraft } from '@models/catalogues/Catalogue';
import { describeRow } from '@models/catalogues/CatalogueTree';
import { BarFrame, Button, glyphs, layout, Notice } from '@ui';
import {
  type DraftSource,
  useCatalogueDraft,
} from '@viewmodels/catalogues/CatalogueDraftViewModel';
import { useHotspotEditor } from '@viewmodels/catalogues/HotspotsViewModel';

export default function HotspotsScreen(): ReactElement {
  const { t } = useTranslation('catalogues');
  const source = useCatalogueDraft();
  return (
    <RecordGate source={source} title={t('hotspots.title')}>
      {draft => <HotspotsPage {...source} draft={draft} />}
    </RecordGate>
  );
}

function HotspotsPage({
  draft,
  retry,
  goBack,
}: DraftSource & { draft: CatalogueDraft }): ReactElement {
  const { t } = useTranslation('catalogues');
  const { rows, editedRow, error, addHotspot, pressHotspot } =
    useHotspotEditor(draft);
  const picture =
    editedRow && draft.view?.kind === 'picture' && draft.view.file;
  return (
    <BarFrame
      body="fixed"
      title={t('hotspots.title')}
      subtitle={editedRow && describeRow(editedRow)}
      onBack={goBack}
      banner={<ConnectionBanner />}
      footer={
        picture && (
          <View style={layout.stack}>
            <Notice
              tone={error ? 'danger' : 'info'}
              message={error ?? t('hotspots.hint')}
            />
            <Button
              icon={glyphs.check}
              label={t('hotspots.done')}
              onPress={goBack}
            />
          </View>
        )
      }
    >
      {picture ? (
        <EditableHotspotPicture
          key={picture.key}
          file={picture}
          rows={rows}
          selectedId={editedRow.id}
          onPressPicture={addHotspot}
          onPressHotspot={pressHotspot}
        />
      ) : (
        <AbsentRecord phase="missing" retry={retry} />
      )}
    </BarFrame>
  );
}
