import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, View } from 'react-native';
import AnswerBlockView from '@components/chat/AnswerBlockView';
import {
  findSectionIndex,
  formatBlock,
  parseSections,
  type TextBlock,
} from '@models/knowledge/ArticleText';
import type { AnswerBlock } from '@models/manuals/Answer';
import { Card, glyphs, layout, Pill, Text } from '@ui';

interface Props {
  body: string;
  /** Highlights the section with this heading. */
  citedHeading?: string;
  onCitedLayout?(event: LayoutChangeEvent): void;
}

const ANSWER_KINDS: Record<TextBlock['kind'], AnswerBlock['kind']> = {
  paragraph: 'text',
  bullet: 'text',
  step: 'steps',
  warning: 'warning',
};

const toAnswerBlock = (block: TextBlock): AnswerBlock => ({
  role: 'context',
  kind: ANSWER_KINDS[block.kind],
  text: formatBlock(block),
  heading: null,
  cells: [],
  citation: 0,
});

/** One card per section. Blocks use the chat's component, so that steps and warnings look the same. */
export default function ArticleBody({
  body,
  citedHeading,
  onCitedLayout,
}: Props): ReactElement[] {
  const { t } = useTranslation('knowledge');
  const sections = parseSections(body);
  const citedIndex = findSectionIndex(sections, citedHeading);
  return sections.map(({ heading, blocks }, index) => {
    const isCited = index === citedIndex;
    return (
      <View key={index} onLayout={isCited ? onCitedLayout : undefined}>
        <Card
          tone={isCited ? 'info' : undefined}
          testID={isCited ? 'cited-section' : 'article-section'}
        >
          {isCited && (
            <View style={layout.wrap}>
              <Pill tone="info" icon={glyphs.chat} label={t('article.cited')} />
            </View>
          )}
          {!!heading && (
            <Text role="heading" aria-level={3} variant="bar">
              {heading}
            </Text>
          )}
          {blocks.map((block, blockIndex) => (
            <AnswerBlockView
              key={blockIndex}
              block={toAnswerBlock(block)}
              measurements={[]}
            />
          ))}
        </Card>
      </View>
    );
  });
}
