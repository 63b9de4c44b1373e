import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { MapNode } from '@models/decisionMaps/DecisionMap';
import { dotted } from '@models/history/EventWording';
import { FactBoxes, FormCard, IconWell, layout, palette, Text } from '@ui';
import { getNodeKind, NODE_STYLES } from './mapStyles';
import NodeImage from './NodeImage';

const HEADLINE_LENGTH = 160;

export default function NodeHeroCard({
  node,
  caption,
}: {
  node: MapNode;
  caption: string;
}): ReactElement {
  const { t } = useTranslation('decisionMaps');
  const { text, image, part } = node;
  return (
    <FormCard>
      <View style={layout.row}>
        <IconWell {...NODE_STYLES[getNodeKind(node)]} size={40} />
        <Text
          role="heading"
          aria-level={2}
          variant="overline"
          style={layout.shrink}
        >
          {caption}
        </Text>
      </View>
      <Text
        aria-live="polite"
        variant={text.length > HEADLINE_LENGTH ? 'body' : 'section'}
        color={palette.ink}
      >
        {text || t('node.blankText')}
      </Text>
      {image && <NodeImage key={image.key} file={image} />}
      {part && (
        <FactBoxes
          facts={[
            {
              label: t('node.part'),
              value: dotted(part.number, part.name),
              wide: true,
            },
          ]}
        />
      )}
    </FormCard>
  );
}
