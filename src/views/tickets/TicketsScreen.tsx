import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ConnectionBanner from '@components/common/ConnectionBanner';
import BulkAssignBar from '@components/tickets/BulkAssignBar';
import FilterDialog from '@components/tickets/FilterDialog';
import QueueHeader from '@components/tickets/QueueHeader';
import type { CardControls } from '@components/tickets/TicketCard';
import TicketRowCard from '@components/tickets/TicketRowCard';
import { TICKET_LIMITS } from '@models/tickets/TicketLimits';
import {
  EmptyState,
  type EmptyStateProps,
  glyphs,
  IconButton,
  ListFrame,
  PagedList,
  SearchField,
  sizes,
  SplitView,
  useIsDesktop,
  useIsWide,
} from '@ui';
import type { TicketRow } from '@viewmodels/tickets/TicketRowsViewModel';
import {
  type TicketDesk,
  useTickets,
} from '@viewmodels/tickets/TicketsViewModel';
import TicketPane from '@views/thread/TicketPane';

export default function TicketsScreen(): ReactElement {
  const { t } = useTranslation('tickets');
  const desk = useTickets(useIsWide());
  const hasSidePanel = useIsDesktop(sizes.listPane);
  return (
    <SplitView
      list={<TicketList desk={desk} />}
      detail={
        desk.currentId ? (
          <TicketPane ticketId={desk.currentId} hasSidePanel={hasSidePanel} />
        ) : (
          <EmptyState
            icon={glyphs.ticket}
            title={t('list.noneOpen.title')}
            message={t('list.noneOpen.message')}
          />
        )
      }
    />
  );
}

function TicketList({ desk }: { desk: TicketDesk }): ReactElement {
  const { t } = useTranslation('tickets');
  const { filters, bulk, openSavedReplies } = desk;
  return (
    <ListFrame
      body="list"
      title={t('list.title')}
      onBack={desk.goBack}
      banner={<ConnectionBanner />}
      actions={
        <>
          {openSavedReplies && (
            <IconButton
              variant="onHeader"
              icon="message-flash-outline"
              label={t('list.savedReplies')}
              onPress={openSavedReplies}
            />
          )}
          <IconButton
            variant="primary"
            icon={glyphs.add}
            label={t('form.new')}
            onPress={desk.create}
          />
        </>
      }
      summary={
        <SearchField
          label={t('list.search')}
          placeholder={t('list.searchPlaceholder')}
          maxLength={TICKET_LIMITS.searchLength}
          value={desk.text}
          onChangeText={desk.setText}
        >
          <IconButton
            variant="onHeader"
            size={sizes.field}
            icon={glyphs.filter}
            label={t('filter.title')}
            onPress={() => filters.setIsOpen(true)}
          />
        </SearchField>
      }
      footer={
        (bulk.isSelecting || !!bulk.report) && <BulkAssignBar bulk={bulk} />
      }
    >
      <PagedList
        list={desk.rows}
        keyOf={row => row.id}
        kindOf={row => (row.ticket ? 'ticket' : 'unsent')}
        renderItem={row => (
          <TicketRowCard row={row} {...controlsOf(desk, row)} />
        )}
        empty={useWhyEmpty(desk)}
        header={<QueueHeader desk={desk} />}
      />
      <FilterDialog filters={filters} />
    </ListFrame>
  );
}

function controlsOf(
  { bulk, currentId, open }: TicketDesk,
  { id, ticket }: TicketRow,
): CardControls {
  const toggle = (): void => bulk.toggle(id);
  return bulk.isSelecting && ticket
    ? {
        checked: bulk.selected.includes(id),
        onPress: toggle,
        onLongPress: toggle,
      }
    : {
        current: id === currentId,
        onPress: () => open(id),
        onLongPress: bulk.isOffered ? toggle : undefined,
      };
}

function useWhyEmpty(desk: TicketDesk): EmptyStateProps {
  const { t } = useTranslation('tickets');
  const { queue, applied, clear } = desk.filters;
  const words = (reason: typeof queue | 'filtered' | 'search') => ({
    title: t(`empty.${reason}.title`),
    message: t(`empty.${reason}.message`),
  });
  if (applied.length > 0) {
    return {
      ...words('filtered'),
      icon: glyphs.filter,
      secondaryAction: { label: t('filter.clear'), onPress: clear },
    };
  }
  if (desk.searched) {
    return { ...words('search'), icon: glyphs.search };
  }
  const create = {
    label: t('form.new'),
    icon: glyphs.add,
    onPress: desk.create,
  };
  const showAll = {
    label: t('list.showAllOpen'),
    onPress: () => desk.showQueue('open'),
  };
  return {
    ...words(queue),
    icon: glyphs.ticket,
    ...(queue === 'open' ? { action: create } : { secondaryAction: showAll }),
  };
}
