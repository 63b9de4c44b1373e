import type { ReactElement } from 'react';
import type { ArticleSummary } from '@models/knowledge/Article';
import { StripCard, Text } from '@ui';
import { useModelNames } from '@viewmodels/documents/DocumentWordsViewModel';
import ArticlePills, { ARTICLE_STATE_STYLES } from './ArticlePills';

interface Props {
  article: ArticleSummary;
  /** Shows the state and audience, which only vary for staff. */
  showStatus: boolean;
  onPress(): void;
}

export default function ArticleCard({
  article,
  showStatus,
  onPress,
}: Props): ReactElement {
  return (
    <StripCard
      testID="article-card"
      tone={showStatus ? ARTICLE_STATE_STYLES[article.state].tone : 'info'}
      marks={showStatus && <ArticlePills {...article} />}
      title={article.title}
      subtitle={useModelNames(article)}
      onPress={onPress}
    >
      {!!article.preview && <Text>{article.preview}</Text>}
    </StripCard>
  );
}
