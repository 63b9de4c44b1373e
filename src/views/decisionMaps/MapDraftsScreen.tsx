import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ConnectionBanner from '@components/common/ConnectionBanner';
import { MAP_ICON, MAP_STATE_STYLES } from '@components/decisionMaps/mapStyles';
import { getMapState, type MapDraft } from '@models/decisionMaps/DecisionMap';
import { BarFrame, Button, glyphs, PagedList, Pill, StripCard } from '@ui';
import { useMapDrafts } from '@viewmodels/decisionMaps/MapDraftsViewModel';
import { useModelNames } from '@viewmodels/documents/DocumentWordsViewModel';

export default function MapDraftsScreen(): ReactElement {
  const { t } = useTranslation('decisionMaps');
  const { list, addMap, openEditor, goBack } = useMapDrafts();
  return (
    <BarFrame
      body="list"
      title={t('drafts.title')}
      onBack={goBack}
      banner={<ConnectionBanner />}
      footer={
        <Button icon={glyphs.add} label={t('drafts.add')} onPress={addMap} />
      }
    >
      <PagedList
        list={list}
        keyOf={draft => draft.id}
        renderItem={draft => (
          <DraftCard draft={draft} onPress={() => openEditor(draft.id)} />
        )}
        empty={{
          icon: MAP_ICON,
          title: t('drafts.empty'),
          message: t('drafts.emptyHint'),
        }}
      />
    </BarFrame>
  );
}

function DraftCard({
  draft,
  onPress,
}: {
  draft: MapDraft;
  onPress(): void;
}): ReactElement {
  const { t } = useTranslation('decisionMaps');
  const state = getMapState(draft);
  return (
    <StripCard
      testID="map-draft"
      tone={MAP_STATE_STYLES[state].tone}
      id={useModelNames({ modelIds: [draft.modelId] })}
      badge={<Pill {...MAP_STATE_STYLES[state]} label={t(`state.${state}`)} />}
      title={draft.title}
      subtitle={t('stepCount', { count: draft.nodes.length })}
      onPress={onPress}
    />
  );
}
