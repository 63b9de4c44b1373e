import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import RequestCallButton from '@components/calls/RequestCallButton';
import AbsentRecord from '@components/common/AbsentRecord';
import ConnectionBanner from '@components/common/ConnectionBanner';
import SlaClocks from '@components/sla/SlaClocks';
import ActionDialogs from '@components/thread/ActionDialogs';
import Composer from '@components/thread/Composer';
import CorrectionDialog from '@components/thread/CorrectionDialog';
import {
  OpeningCard,
  SentCard,
  UnsentCard,
  UnsentOpeningCard,
} from '@components/thread/ThreadCards';
import ThreadEvent from '@components/thread/ThreadEvent';
import ThreadList from '@components/thread/ThreadList';
import TicketBanners from '@components/thread/TicketBanners';
import TicketHeader, {
  UnsentTicketHeader,
} from '@components/thread/TicketHeader';
import TicketSummaryBar from '@components/thread/TicketSummaryBar';
import {
  DivertedOpening,
  DivertedReplies,
} from '@components/triage/DivertedRequests';
import { ticketLabel } from '@models/tickets/Ticket';
import {
  Button,
  DetailFrame,
  glyphs,
  IconButton,
  type PagedListRef,
} from '@ui';
import type { QueuedMessage, ThreadRow } from '@viewmodels/thread/threadRows';
import {
  starterOf,
  useTicketActions,
} from '@viewmodels/thread/TicketActionsViewModel';
import { useTicket } from '@viewmodels/thread/TicketViewModel';

interface Props {
  ticketId: string;
  /** Left out beside the list. */
  onBack?: () => void;
  /** Shows the header and clocks beside the conversation, not above it. */
  hasSidePanel?: boolean;
}

/** Keyed, so that no dialog or choice of note carries over to the next ticket. */
export default function TicketPane(props: Props): ReactElement {
  return <OneTicket key={props.ticketId} {...props} />;
}

function OneTicket({ ticketId, onBack, hasSidePanel }: Props): ReactElement {
  const { t } = useTranslation(['thread', 'common']);
  const detail = useTicket(ticketId);
  const { ticket, queued, internals, thread } = detail;
  const actions = useTicketActions(detail);
  const [corrected, correct] = useState<QueuedMessage | null>(null);
  const list = useRef<PagedListRef<ThreadRow>>(null);
  const frame = { title: t('title'), onBack, banner: <ConnectionBanner /> };

  if (!ticket && !queued) {
    return (
      <DetailFrame {...frame}>
        <DivertedOpening
          ticketId={detail.phase === 'missing' ? ticketId : null}
          fallback={<AbsentRecord phase={detail.phase} retry={detail.retry} />}
        />
      </DetailFrame>
    );
  }

  function renderRow(row: ThreadRow): ReactNode {
    switch (row.kind) {
      case 'opening':
        return ticket ? (
          <OpeningCard
            ticket={ticket}
            onRedact={starterOf(actions, 'redact')}
          />
        ) : (
          queued && <UnsentOpeningCard entry={queued} onDiscarded={onBack} />
        );
      case 'gap':
        return (
          <Button
            compact
            variant="quiet"
            icon={glyphs.history}
            label={t('thread.earlier')}
            onPress={thread.loadEarlier}
          />
        );
      case 'message':
        return (
          <SentCard message={row.message} onRedact={actions?.startRedaction} />
        );
      case 'event':
        return (
          <ThreadEvent event={row.event} onRedact={actions?.startRedaction} />
        );
      case 'queued':
        return <UnsentCard entry={row.entry} onEdit={correct} />;
    }
  }

  const heading = ticket && {
    title: t('numbered', { number: ticketLabel(ticket) }),
    subtitle: `${t(`common:status.${ticket.status}`)} · ${ticket.serial}`,
    banner: <TicketBanners ticket={ticket} internals={internals} />,
  };
  const header = ticket ? (
    <TicketHeader ticket={ticket} internals={internals} actions={actions} />
  ) : (
    queued && <UnsentTicketHeader entry={queued} />
  );
  const clocks = ticket && <SlaClocks ticket={ticket} />;
  return (
    <DetailFrame
      {...frame}
      {...heading}
      summary={!hasSidePanel && header}
      sidePanel={
        hasSidePanel && (
          <>
            {header}
            {clocks}
          </>
        )
      }
      body="list"
      actions={
        <>
          {thread.newestId !== null && !hasSidePanel && (
            <IconButton
              variant="onHeader"
              icon={glyphs.info}
              label={t('showDetails')}
              onPress={() => list.current?.scrollToTop({ animated: false })}
            />
          )}
          {ticket && <RequestCallButton ticket={ticket} />}
          {actions && (
            <IconButton
              variant="onHeader"
              icon={glyphs.more}
              label={t('actions.title')}
              busy={actions.busy}
              onPress={() => actions.start('menu')}
            />
          )}
        </>
      }
      footer={<Composer ticketId={ticketId} ticket={ticket} />}
    >
      <ThreadList
        listRef={list}
        thread={thread}
        hasDescription={Boolean(ticket?.description || ticket?.files.length)}
        header={!hasSidePanel && clocks}
        pinnedSummary={
          !hasSidePanel && ticket && <TicketSummaryBar ticket={ticket} />
        }
        footer={<DivertedReplies ticketId={ticketId} />}
        renderRow={renderRow}
      />
      {actions && <ActionDialogs {...actions} />}
      {corrected && (
        <CorrectionDialog entry={corrected} onClose={() => correct(null)} />
      )}
    </DetailFrame>
  );
}
