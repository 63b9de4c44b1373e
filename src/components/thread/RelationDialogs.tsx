import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import MachineSelect from '@components/machines/MachineSelect';
import { type Ticket, ticketLabel } from '@models/tickets/Ticket';
import { refusalOf } from '@models/tickets/TicketMoves';
import {
  linkTickets,
  mergeTicket,
  moveTicket,
} from '@models/tickets/TicketOperations';
import { Chip, ConfirmDialog, Dialog, glyphs, layout } from '@ui';
import type { TicketActions } from '@viewmodels/thread/TicketActionsViewModel';
import { useTicketCommand } from '@viewmodels/thread/TicketCommandViewModel';
import { ACTION_ICONS } from './actionLooks';
import TicketPicker from './TicketPicker';

export function LinkDialog({ ticket, close }: TicketActions): ReactElement {
  const { t } = useTranslation('thread');
  const { run, busy, error } = useTicketCommand(linkTickets, ticket, close);
  const removable = ticket.links.filter(({ kind }) => kind === 'related');
  return (
    <TicketPicker
      title={t('actions.link')}
      ticket={ticket}
      fits={({ id }) => ticket.links.every(({ ticketId }) => ticketId !== id)}
      busy={busy}
      error={error}
      onPick={other => run({ otherId: other.id })}
      onClose={close}
    >
      {removable.length > 0 && (
        <View style={layout.wrap}>
          {removable.map(link => (
            <Chip
              key={link.ticketId}
              icon={ACTION_ICONS.link}
              trailingIcon={glyphs.close}
              label={ticketLabel(link)}
              aria-label={t('link.remove', { number: ticketLabel(link) })}
              disabled={busy}
              onPress={() => run({ otherId: link.ticketId, linked: false })}
            />
          ))}
        </View>
      )}
    </TicketPicker>
  );
}

export function MergeDialog({ ticket, close }: TicketActions): ReactElement {
  const { t } = useTranslation('thread');
  const [target, setTarget] = useState<Ticket | null>(null);
  const merging = useTicketCommand(mergeTicket, ticket, close);
  if (!target) {
    return (
      <TicketPicker
        title={t('actions.merge')}
        ticket={ticket}
        fits={({ status }) => !refusalOf('merge', status, 'staff')}
        onPick={setTarget}
        onClose={close}
      />
    );
  }
  const pair = { from: ticketLabel(ticket), into: ticketLabel(target) };
  return (
    <ConfirmDialog
      visible
      icon={ACTION_ICONS.merge}
      title={t('merge.title', pair)}
      message={t('merge.message', { ...pair, title: target.title })}
      confirmLabel={t('merge.confirm')}
      busy={merging.busy}
      error={merging.error}
      onConfirm={() => merging.run({ intoId: target.id })}
      onClose={() => {
        merging.clearError();
        setTarget(null);
      }}
    />
  );
}

export function MoveDialog({ ticket, close }: TicketActions): ReactElement {
  const { t } = useTranslation('thread');
  const [toMachineId, setToMachineId] = useState(ticket.machineId);
  const { run, busy, error } = useTicketCommand(moveTicket, ticket, close);
  return (
    <Dialog
      visible
      title={t('actions.move')}
      message={t('move.message')}
      error={error}
      action={{
        label: t('move.confirm'),
        busy,
        disabled: toMachineId === ticket.machineId,
        onPress: () => run({ toMachineId }),
      }}
      onClose={close}
    >
      <MachineSelect
        customerId={ticket.customerId}
        value={toMachineId}
        onChange={setToMachineId}
      />
    </Dialog>
  );
}
