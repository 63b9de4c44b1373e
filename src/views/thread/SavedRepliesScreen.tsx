import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ConnectionBanner from '@components/common/ConnectionBanner';
import { SAVED_REPLY_ICON } from '@components/thread/actionLooks';
import { STATUS_LOOKS } from '@components/tickets/ticketLooks';
import { BarFrame, glyphs, IconButton, PagedList, Pill, RowCard } from '@ui';
import { useSavedReplies } from '@viewmodels/thread/SavedRepliesViewModel';

export default function SavedRepliesScreen(): ReactElement {
  const { t } = useTranslation(['thread', 'common']);
  const { list, edit, goBack } = useSavedReplies();
  const create = {
    icon: glyphs.add,
    label: t('saved.new'),
    onPress: () => edit(),
  };
  return (
    <BarFrame
      body="list"
      title={t('saved.title')}
      onBack={goBack}
      banner={<ConnectionBanner />}
      actions={<IconButton {...create} variant="onHeader" />}
    >
      <PagedList
        list={list}
        keyOf={reply => reply.id}
        renderItem={({ id, name, body, status }) => (
          <RowCard
            icon={SAVED_REPLY_ICON}
            title={name}
            body={body.replace(/\s+/g, ' ')}
            badges={
              status && (
                <Pill
                  {...STATUS_LOOKS[status]}
                  label={t(`common:status.${status}`)}
                />
              )
            }
            onPress={() => edit(id)}
          />
        )}
        empty={{
          icon: SAVED_REPLY_ICON,
          title: t('saved.emptyTitle'),
          message: t('saved.emptyMessage'),
          action: create,
        }}
      />
    </BarFrame>
  );
}
