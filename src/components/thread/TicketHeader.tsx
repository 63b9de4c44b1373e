import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import RecipientProperties from '@components/contacts/RecipientProperties';
import TicketOrders from '@components/orders/TicketOrders';
import TicketCallButton from '@components/remote/TicketCallButton';
import { PRIORITY_LOOKS } from '@components/tickets/ticketLooks';
import TicketWorkOrders from '@components/workOrders/TicketWorkOrders';
import { type Ticket, ticketLabel } from '@models/tickets/Ticket';
import type { TicketInternals } from '@models/tickets/TicketInternals';
import {
  Button,
  Chip,
  Divider,
  glyphs,
  layout,
  RecordCard,
  space,
  tones,
} from '@ui';
import { usePersonName } from '@viewmodels/common/SessionViewModel';
import {
  starterOf,
  type TicketActions,
} from '@viewmodels/thread/TicketActionsViewModel';
import { useTicketLinks } from '@viewmodels/thread/TicketLinksViewModel';
import { useTicketNames } from '@viewmodels/thread/TicketNamesViewModel';
import { useUnsentTicketCard } from '@viewmodels/tickets/TicketCardViewModel';
import type { QueuedTicket } from '@viewmodels/tickets/TicketRowsViewModel';
import { ACTION_ICONS } from './actionLooks';
import Property from './Property';
import { GivenRating } from './Rating';
import RelatedRecords from './RelatedRecords';
import StatusButton from './StatusButton';

interface Props {
  ticket: Ticket;
  internals: TicketInternals | null;
  actions: TicketActions | null;
}

export default function TicketHeader(props: Props): ReactElement {
  const { ticket, actions } = props;
  const { t } = useTranslation('tickets');
  return (
    <RecordCard
      id={ticketLabel(ticket)}
      status={
        <StatusButton
          status={ticket.status}
          busy={actions?.busy}
          onPress={starterOf(actions, 'status')}
        />
      }
      title={ticket.title || t('card.redactedTitle')}
    >
      <Divider />
      <Properties {...props} />
      <GivenRating ticket={ticket} />
      <View style={layout.wrap}>
        <Shortcuts {...props} />
        <TicketOrders ticket={ticket} />
        <TicketCallButton ticket={ticket} />
      </View>
    </RecordCard>
  );
}

function Properties({ ticket, internals, actions }: Props): ReactElement {
  const { t } = useTranslation(['thread', 'common', 'tickets']);
  const names = useTicketNames(ticket);
  const { openMachine } = useTicketLinks();
  const { tone } = PRIORITY_LOOKS[ticket.priority];
  const unfollow = starterOf(actions, 'unfollow');
  return (
    <View style={styles.grid}>
      <Property
        wide
        label={t('facts.machine')}
        icon={glyphs.machine}
        cue={glyphs.forward}
        onPress={() => openMachine(ticket.machineId)}
      >
        {[ticket.serial, names.model].filter(Boolean).join(' · ')}
      </Property>
      {actions && (
        <>
          <Property label={t('facts.customer')} icon={glyphs.company}>
            {ticket.customerId ? names.customer : t('common:notSet')}
          </Property>
          <RecipientProperties ticket={ticket} internals={internals} />
        </>
      )}
      <Property
        label={t('facts.priority')}
        icon={ACTION_ICONS.priority}
        color={tone === 'neutral' ? undefined : tones[tone].text}
        onPress={starterOf(actions, 'priority')}
      >
        {t(`common:priority.${ticket.priority}`)}
      </Property>
      <Property
        label={t('facts.assignee')}
        icon="account-wrench-outline"
        onPress={starterOf(actions, 'assign')}
      >
        {ticket.assigneeId ? names.assignee : t('tickets:unassigned')}
      </Property>
      {internals && (
        <>
          <Property
            label={t('facts.tags')}
            icon={ACTION_ICONS.tags}
            onPress={starterOf(actions, 'tags')}
          >
            {internals.tags.join(', ') || t('facts.none')}
          </Property>
          <Property
            label={t('facts.followers')}
            icon={unfollow ? 'bell-ring-outline' : ACTION_ICONS.follow}
          >
            {internals.followerIds.length === 0 && t('facts.none')}
            {internals.followerIds.map((id, index) => (
              <ListedName key={id} id={id} isFirst={index === 0} />
            ))}
          </Property>
        </>
      )}
      <RelatedRecords ticket={ticket} />
      <TicketWorkOrders ticket={ticket} />
    </View>
  );
}

function ListedName({ id, isFirst }: { id: string; isFirst: boolean }): string {
  return `${isFirst ? '' : ', '}${usePersonName(id)}`;
}

function Shortcuts({ ticket, actions }: Props): ReactElement {
  const { t } = useTranslation('thread');
  const { openTicket } = useTicketLinks();
  const next = ticket.resolvedAt === null ? 'take' : 'article';
  const startNext =
    next === 'take' && ticket.assigneeId ? undefined : starterOf(actions, next);
  return (
    <>
      {ticket.links.map(link => (
        <Chip
          key={`${link.kind}/${link.ticketId}`}
          icon={ACTION_ICONS[link.kind.startsWith('merged') ? 'merge' : 'link']}
          label={t(`links.${link.kind}`, { number: ticketLabel(link) })}
          onPress={() => openTicket(link.ticketId)}
        />
      ))}
      {startNext && (
        <Button
          compact
          variant="outline"
          icon={ACTION_ICONS[next]}
          label={t(`actions.${next}`)}
          disabled={actions?.busy}
          onPress={startNext}
          style={layout.grow}
        />
      )}
    </>
  );
}

export function UnsentTicketHeader({
  entry,
}: {
  entry: QueuedTicket;
}): ReactElement {
  const { t } = useTranslation(['thread', 'common', 'tickets']);
  const { title, priority = 'normal' } = entry.payload;
  return (
    <RecordCard
      id={t('tickets:card.unnumbered')}
      title={title}
      facts={[
        {
          label: t('facts.machine'),
          icon: glyphs.machine,
          value: useUnsentTicketCard(entry).machine,
          wide: true,
        },
        {
          label: t('facts.priority'),
          icon: ACTION_ICONS.priority,
          value: t(`common:priority.${priority}`),
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
  },
});
