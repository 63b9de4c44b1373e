import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { MapNode } from '@models/decisionMaps/DecisionMap';
import type { MapProblem } from '@models/decisionMaps/MapValidation';
import { dotted } from '@models/history/EventWording';
import { glyphs, layout, Pill, StripCard, Text } from '@ui';
import { getNodeKind, NODE_STYLES } from './mapStyles';

interface Props {
  node: MapNode;
  isStart: boolean;
  /** Of the whole map. */
  problems: MapProblem[];
  onPress(): void;
}

/** A blank node already says so in its badge. */
const FLAGGED_KINDS = ['danglingLink', 'unreachable', 'closedLoop'] as const;

const concernsNode = (problem: MapProblem, nodeId: string): boolean =>
  problem.kind === 'closedLoop'
    ? problem.loopIds.includes(nodeId)
    : problem.nodeId === nodeId;

export default function DraftNodeCard({
  node,
  isStart,
  problems,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation('decisionMaps');
  const kind = getNodeKind(node);
  const flags = FLAGGED_KINDS.filter(flag =>
    problems.some(
      problem => problem.kind === flag && concernsNode(problem, node.id),
    ),
  );
  return (
    <StripCard
      testID="map-node"
      tone={flags.length > 0 ? 'danger' : NODE_STYLES[kind].tone}
      id={t('step', { number: node.id })}
      marks={
        isStart && <Pill tone="info" icon="play" label={t('node.start')} />
      }
      badge={<Pill {...NODE_STYLES[kind]} label={t(`kind.${kind}`)} />}
      title={node.text || t('node.blankText')}
      subtitle={dotted(node.part?.number, node.part?.name)}
      onPress={onPress}
    >
      {node.options.length > 0 && (
        <View>
          {node.options.map(({ label, nextId }) => (
            <Text key={label}>
              {`${label} → ${t('step', { number: nextId })}`}
            </Text>
          ))}
        </View>
      )}
      {flags.length > 0 && (
        <View style={layout.wrap}>
          {flags.map(flag => (
            <Pill
              key={flag}
              tone="danger"
              icon={glyphs.error}
              label={t(`flag.${flag}`)}
            />
          ))}
        </View>
      )}
    </StripCard>
  );
}
