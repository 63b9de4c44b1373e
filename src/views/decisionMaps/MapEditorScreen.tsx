import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ConnectionBanner from '@components/common/ConnectionBanner';
import HeaderMenu from '@components/common/HeaderMenu';
import RecordGate from '@components/common/RecordGate';
import DraftNodeCard from '@components/decisionMaps/DraftNodeCard';
import MapEditorDialogs from '@components/decisionMaps/MapEditorDialogs';
import { MAP_ICON, MAP_STATE_STYLES } from '@components/decisionMaps/mapStyles';
import ActionPair from '@components/machines/ActionPair';
import { getMapState, type MapDraft } from '@models/decisionMaps/DecisionMap';
import {
  DetailFrame,
  glyphs,
  IconButton,
  PagedList,
  Pill,
  RecordCard,
  SectionHeading,
} from '@ui';
import {
  type MapEditor,
  type RouteDraft,
  useMapEditor,
  useRouteDraft,
} from '@viewmodels/decisionMaps/MapEditorViewModel';
import { useModelNames } from '@viewmodels/documents/DocumentWordsViewModel';

export default function MapEditorScreen(): ReactElement {
  const { t } = useTranslation('decisionMaps');
  const source = useRouteDraft();
  return (
    <RecordGate source={source} title={t('editor.title')}>
      {draft => <EditorPage {...source} draft={draft} />}
    </RecordGate>
  );
}

function EditorPage({
  draft,
  openNode,
  goBack,
}: RouteDraft & { draft: MapDraft }): ReactElement {
  const { t } = useTranslation('decisionMaps');
  const editor = useMapEditor(draft);
  return (
    <DetailFrame
      body="list"
      title={t('editor.title')}
      onBack={goBack}
      banner={<ConnectionBanner />}
      summary={<DraftSummary draft={draft} />}
      actions={
        <>
          <IconButton
            variant="onHeader"
            icon={glyphs.add}
            label={t('editor.addStep')}
            onPress={() => openNode()}
          />
          <DraftMenu draft={draft} editor={editor} />
        </>
      }
      footer={
        <ActionPair
          second={{
            label: t('trial.title'),
            icon: 'play-outline',
            onPress: editor.openTrial,
          }}
          main={{
            label: t('editor.publish'),
            icon: glyphs.upload,
            disabled: getMapState(draft) === 'published',
            onPress: editor.requestPublication,
          }}
        />
      }
    >
      <PagedList
        list={{ items: draft.nodes, phase: 'ready' }}
        keyOf={node => node.id}
        renderItem={node => (
          <DraftNodeCard
            node={node}
            isStart={node.id === draft.startId}
            problems={editor.problems}
            onPress={() => openNode(node.id)}
          />
        )}
        empty={null}
        header={
          <SectionHeading
            title={t('stepCount', { count: draft.nodes.length })}
            action={{
              label: t('overview.title'),
              icon: MAP_ICON,
              onPress: editor.openOverview,
            }}
          />
        }
      />
      <MapEditorDialogs draft={draft} editor={editor} onOpenNode={openNode} />
    </DetailFrame>
  );
}

function DraftSummary({ draft }: { draft: MapDraft }): ReactElement {
  const { t } = useTranslation('decisionMaps');
  const state = getMapState(draft);
  const modelName = useModelNames({ modelIds: [draft.modelId] });
  return (
    <RecordCard
      id={draft.title}
      badges={
        <>
          <Pill icon={glyphs.machine} label={modelName} />
          {draft.lastVersion > 0 && (
            <Pill label={t('version', { version: draft.lastVersion })} />
          )}
          <Pill {...MAP_STATE_STYLES[state]} label={t(`state.${state}`)} />
        </>
      }
    />
  );
}

function DraftMenu({
  draft: { id: mapId, revision, publishedRevision },
  editor,
}: {
  draft: MapDraft;
  editor: MapEditor;
}): ReactElement {
  const { t } = useTranslation(['decisionMaps', 'common']);
  return (
    <HeaderMenu
      items={[
        {
          label: t('editor.rename'),
          icon: glyphs.edit,
          onPress: editor.renaming.open,
        },
        publishedRevision === null
          ? {
              label: t('common:delete'),
              icon: glyphs.remove,
              onPress: () => editor.deletion.request({ mapId, revision }),
            }
          : {
              label: t('editor.withdraw'),
              icon: MAP_STATE_STYLES.withdrawn.icon,
              onPress: () => editor.withdrawal.request({ mapId }),
            },
      ]}
    />
  );
}
