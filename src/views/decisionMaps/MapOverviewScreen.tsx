import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import ConnectionBanner from '@components/common/ConnectionBanner';
import RecordGate from '@components/common/RecordGate';
import DiagramViewport from '@components/decisionMaps/DiagramViewport';
import MapDiagram from '@components/decisionMaps/MapDiagram';
import type { MapDraft } from '@models/decisionMaps/DecisionMap';
import { layOutMap } from '@models/decisionMaps/MapLayout';
import { BarFrame, IconButton, Text } from '@ui';
import {
  type RouteDraft,
  useRouteDraft,
} from '@viewmodels/decisionMaps/MapEditorViewModel';

export default function MapOverviewScreen(): ReactElement {
  const { t } = useTranslation('decisionMaps');
  const source = useRouteDraft();
  return (
    <RecordGate source={source} title={t('overview.title')}>
      {draft => <OverviewPage {...source} draft={draft} />}
    </RecordGate>
  );
}

function OverviewPage({
  draft,
  openNode,
  goBack,
}: RouteDraft & { draft: MapDraft }): ReactElement {
  const { t } = useTranslation('decisionMaps');
  const [chosenRootId, setRootId] = useState<string | null>(null);
  const rootId =
    draft.nodes.find(({ id }) => id === chosenRootId)?.id ?? draft.startId;
  const diagram = useMemo(() => layOutMap(draft, rootId), [draft, rootId]);
  const root = diagram.nodes.find(({ node }) => node.id === rootId);
  return (
    <BarFrame
      body="fixed"
      title={t('overview.title')}
      subtitle={draft.title}
      onBack={goBack}
      banner={<ConnectionBanner />}
      actions={
        rootId !== draft.startId && (
          <IconButton
            variant="onHeader"
            icon="arrow-collapse-up"
            label={t('overview.toStart')}
            onPress={() => setRootId(null)}
          />
        )
      }
      footer={
        diagram.nodes.some(({ isCollapsed }) => isCollapsed) && (
          <Text variant="caption">{t('overview.partial')}</Text>
        )
      }
    >
      <DiagramViewport
        key={rootId}
        width={diagram.width}
        height={diagram.height}
        focusX={root?.x ?? 0}
      >
        <MapDiagram
          diagram={diagram}
          onPressNode={({ node, isCollapsed }) =>
            isCollapsed ? setRootId(node.id) : openNode(node.id)
          }
        />
      </DiagramViewport>
    </BarFrame>
  );
}
