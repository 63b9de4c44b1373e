import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ConnectionBanner from '@components/common/ConnectionBanner';
import ArticleCard from '@components/knowledge/ArticleCard';
import ModelFilter from '@components/knowledge/ModelFilter';
import { ARTICLE_LIMITS } from '@models/knowledge/Article';
import {
  ChipRow,
  type EmptyStateProps,
  glyphs,
  IconButton,
  ListFrame,
  Notice,
  PagedList,
  SearchField,
} from '@ui';
import {
  type ArticleList,
  STATE_FILTERS,
  useArticles,
} from '@viewmodels/knowledge/ArticlesViewModel';

export default function ArticlesScreen(): ReactElement {
  const { t } = useTranslation('knowledge');
  const articles = useArticles();
  const { search, isAuthor, isFromCache } = articles;
  return (
    <ListFrame
      body="list"
      title={t('title')}
      subtitle={articles.serial}
      onBack={articles.goBack}
      banner={<ConnectionBanner />}
      actions={
        isAuthor && (
          <IconButton
            variant="onHeader"
            icon={glyphs.add}
            label={t('writeArticle')}
            onPress={articles.createArticle}
          />
        )
      }
      summary={
        <SearchField
          label={t('list.search')}
          maxLength={ARTICLE_LIMITS.searchLength}
          value={search.searchText}
          onChangeText={search.setSearchText}
        />
      }
    >
      <PagedList
        // A refusal is shown as an empty state, because retrying cannot succeed.
        list={search.isRefused ? { items: [], phase: 'ready' } : search}
        keyOf={article => article.id}
        renderItem={article => (
          <ArticleCard
            article={article}
            showStatus={isAuthor}
            onPress={() => articles.openArticle(article.id)}
          />
        )}
        empty={useEmptyState(articles)}
        header={isAuthor && <Filters {...articles} />}
        footer={
          <>
            {isFromCache && <Notice message={t('list.offline')} />}
            {search.isTruncated && (
              <Notice
                message={t('list.truncated', {
                  limit: ARTICLE_LIMITS.resultCount,
                })}
              />
            )}
          </>
        }
      />
    </ListFrame>
  );
}

function Filters(articles: ArticleList): ReactElement {
  const { t } = useTranslation('knowledge');
  return (
    <>
      <ChipRow
        label={t('title')}
        options={STATE_FILTERS.map(value => ({
          value,
          label: t(`list.filter.${value}`),
        }))}
        value={articles.stateFilter}
        onChange={articles.setStateFilter}
      />
      {!articles.serial && (
        <ModelFilter
          value={articles.modelFilter}
          onChange={articles.setModelFilter}
        />
      )}
    </>
  );
}

function useEmptyState({
  search,
  isAuthor,
  isFiltered,
  createArticle,
}: ArticleList): EmptyStateProps {
  const { t } = useTranslation('knowledge');
  if (search.isRefused) {
    return {
      icon: glyphs.locked,
      title: t('list.unavailable'),
      message: search.error,
    };
  }
  if (isFiltered || search.searchText.trim()) {
    return {
      icon: glyphs.search,
      title: t('list.noMatch'),
      message: t(isFiltered ? 'list.noMatchForFilter' : 'list.noMatchHint'),
    };
  }
  return {
    icon: glyphs.article,
    title: t('list.empty'),
    message: t(isAuthor ? 'list.emptyForStaff' : 'list.emptyForCustomer'),
    action: isAuthor
      ? { icon: glyphs.add, label: t('writeArticle'), onPress: createArticle }
      : undefined,
  };
}
