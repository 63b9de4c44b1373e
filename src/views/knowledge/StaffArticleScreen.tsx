import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AbsentRecord from '@components/common/AbsentRecord';
import ArticleFrame from '@components/knowledge/ArticleFrame';
import ArticlePills from '@components/knowledge/ArticlePills';
import { useFormats } from '@i18n/formats';
import { type Article, getArticleState } from '@models/knowledge/Article';
import {
  Button,
  ConfirmDialog,
  glyphs,
  IconButton,
  layout,
  Notice,
  Text,
} from '@ui';
import { usePersonName } from '@viewmodels/common/SessionViewModel';
import {
  type StaffArticle,
  useStaffArticle,
} from '@viewmodels/knowledge/ArticleViewModel';

interface Props extends StaffArticle {
  article: Article;
}

/** Shows the publication if there is one, because that is the text that answers cite. */
export default function StaffArticleScreen(): ReactElement {
  const viewModel = useStaffArticle();
  const { record: article } = viewModel;
  return (
    <ArticleFrame
      version={article?.publication ?? article}
      citedHeading={viewModel.citedHeading}
      onBack={viewModel.goBack}
      actions={article && <HeaderActions {...viewModel} article={article} />}
      details={article && <Status {...viewModel} article={article} />}
    >
      {article ? (
        <FooterActions {...viewModel} article={article} />
      ) : (
        <AbsentRecord {...viewModel} />
      )}
    </ArticleFrame>
  );
}

function HeaderActions({
  article: { id: articleId, revision },
  deletion,
  openEditor,
}: Props): ReactElement {
  const { t } = useTranslation('knowledge');
  return (
    <>
      <IconButton
        variant="onHeader"
        icon={glyphs.edit}
        label={t('editor.editTitle')}
        onPress={openEditor}
      />
      <IconButton
        variant="onHeader"
        icon={glyphs.remove}
        label={t('article.delete')}
        onPress={() => deletion.request({ articleId, revision })}
      />
    </>
  );
}

function Status({ article, openEditor }: Props): ReactElement {
  const { t } = useTranslation('knowledge');
  const state = getArticleState(article);
  const { audience } = article.publication ?? article;
  const date = useFormats().date(article.editedAt);
  const name = usePersonName(article.editedBy);
  return (
    <>
      <View style={layout.wrap}>
        <ArticlePills state={state} audience={audience} />
      </View>
      <Text variant="caption">{t('article.editedBy', { date, name })}</Text>
      {state !== 'published' && (
        <Notice
          message={t(`article.${state}Hint`)}
          action={{ label: t('article.continueEditing'), onPress: openEditor }}
        />
      )}
    </>
  );
}

function FooterActions({
  article: { id: articleId, ticketId, publication },
  unpublishing,
  deletion,
  openTicket,
}: Props): ReactElement {
  const { t } = useTranslation(['knowledge', 'common']);
  return (
    <>
      {ticketId !== null && (
        <Button
          variant="outline"
          icon={glyphs.ticket}
          label={t('article.openTicket')}
          onPress={() => openTicket(ticketId)}
        />
      )}
      {publication && (
        <Button
          variant="quiet"
          icon="eye-off-outline"
          label={t('article.unpublish')}
          onPress={() => unpublishing.request({ articleId })}
        />
      )}
      <ConfirmDialog
        {...unpublishing.dialog}
        title={t('article.unpublishTitle')}
        message={t('article.unpublishMessage')}
        confirmLabel={t('article.unpublish')}
      />
      <ConfirmDialog
        {...deletion.dialog}
        destructive
        title={t('article.deleteTitle')}
        message={t('article.deleteMessage')}
        confirmLabel={t('common:delete')}
      />
    </>
  );
}
