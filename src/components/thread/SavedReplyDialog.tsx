import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { STATUS_LOOKS } from '@components/tickets/ticketLooks';
import type { Ticket } from '@models/tickets/Ticket';
import { ChoiceDialog } from '@ui';
import type { Insertion } from '@viewmodels/thread/messageDraft';
import { useFilledReplies } from '@viewmodels/thread/SavedRepliesViewModel';
import { SAVED_REPLY_ICON } from './actionLooks';

interface Props {
  ticket: Ticket | null;
  onInsert(insertion: Insertion): void;
  onClose(): void;
}

const previewOf = (body: string): string =>
  body.replace(/\s+/g, ' ').replace(/^(.{70}).+/u, '$1…');

export default function SavedReplyDialog({
  ticket,
  onInsert,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation(['thread', 'ui']);
  const { list, edit } = useFilledReplies(ticket);
  const whyEmpty = {
    ready: t('saved.emptyMessage'),
    loading: t('ui:loading'),
    offline: t('ui:offline.message'),
    error: t('ui:error.message'),
  };
  function insert(replyId: string): void {
    const reply = list.items.find(({ id }) => id === replyId);
    if (reply) {
      onInsert({ text: reply.body, status: reply.status });
    }
  }
  return (
    <ChoiceDialog
      visible
      title={t('saved.title')}
      options={list.items.map(({ id, name, body, status }) => ({
        ...(status ? STATUS_LOOKS[status] : { icon: SAVED_REPLY_ICON }),
        value: id,
        label: name,
        detail: previewOf(body),
      }))}
      emptyMessage={whyEmpty[list.phase]}
      add={{ label: t('saved.new'), onPress: () => edit() }}
      onChange={insert}
      onClose={onClose}
    />
  );
}
