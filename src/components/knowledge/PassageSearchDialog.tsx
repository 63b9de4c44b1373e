import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import SearchDialog from '@components/common/SearchDialog';
import { CHAT_LIMITS } from '@models/manuals/Chat';

type Props = Pick<
  ComponentProps<typeof SearchDialog>,
  'title' | 'search' | 'results' | 'error' | 'onClose'
>;

export default function PassageSearchDialog(props: Props): ReactElement {
  const { t } = useTranslation('chat');
  return (
    <SearchDialog
      {...props}
      label={t('passages.search')}
      maxLength={CHAT_LIMITS.questionLength}
      offlineMessage={t('passages.offline')}
      empty={{
        icon: 'book-search-outline',
        title: t('passages.none'),
        message: t('passages.tryOthers'),
      }}
    />
  );
}
