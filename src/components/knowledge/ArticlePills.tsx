import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ArticleState, ArticleSummary } from '@models/knowledge/Article';
import { glyphs, type IconName, Pill, type Tone } from '@ui';

export const ARTICLE_STATE_STYLES: Record<
  ArticleState,
  { tone: Tone; icon: IconName }
> = {
  draft: { tone: 'neutral', icon: glyphs.edit },
  edited: { tone: 'info', icon: glyphs.edit },
  published: { tone: 'success', icon: glyphs.success },
};

export default function ArticlePills({
  state,
  audience,
}: Pick<ArticleSummary, 'state' | 'audience'>): ReactElement {
  const { t } = useTranslation(['knowledge', 'documents']);
  return (
    <>
      <Pill {...ARTICLE_STATE_STYLES[state]} label={t(`state.${state}`)} />
      {audience === 'staff' && (
        <Pill
          tone="warning"
          icon={glyphs.locked}
          label={t('documents:audience.staff')}
        />
      )}
    </>
  );
}
