import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AbsentRecord from '@components/common/AbsentRecord';
import ArticleFrame from '@components/knowledge/ArticleFrame';
import { useFormats } from '@i18n/formats';
import { Button, EmptyState, glyphs, Notice, Text } from '@ui';
import { useCustomerArticle } from '@viewmodels/knowledge/ArticleViewModel';

export default function CustomerArticleScreen(): ReactElement {
  const { t } = useTranslation(['knowledge', 'chat']);
  const formats = useFormats();
  const viewModel = useCustomerArticle();
  const { publication, isStale, isRefused, error } = viewModel;
  return (
    <ArticleFrame
      version={publication}
      citedHeading={viewModel.citedHeading}
      onBack={viewModel.goBack}
      details={
        publication && (
          <>
            <Text variant="caption">
              {t('article.publishedOn', {
                date: formats.date(publication.publishedAt),
              })}
            </Text>
            {isStale && <Notice message={t('article.cached')} />}
          </>
        )
      }
    >
      {isRefused && (
        <EmptyState
          icon={glyphs.locked}
          title={t('article.unavailable')}
          message={error}
        />
      )}
      {!isRefused && !publication && <AbsentRecord {...viewModel} />}
      {publication && (
        <Button
          variant="outline"
          icon={glyphs.ticket}
          label={t('chat:openTicket')}
          onPress={viewModel.createTicket}
        />
      )}
    </ArticleFrame>
  );
}
