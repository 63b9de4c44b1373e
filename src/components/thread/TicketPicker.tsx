import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListEnd } from '@components/machines/DirectoryDialog';
import { STATUS_LOOKS } from '@components/tickets/ticketLooks';
import { type Ticket, ticketLabel } from '@models/tickets/Ticket';
import { TICKET_LIMITS } from '@models/tickets/TicketLimits';
import { ChoiceRow, Dialog, SearchField } from '@ui';
import {
  type TicketScope,
  useOtherTickets,
} from '@viewmodels/thread/OtherTicketsViewModel';

interface Props {
  title: string;
  /** The choice is among its customer's other tickets. */
  ticket: TicketScope;
  fits(other: Ticket): boolean;
  onPick(other: Ticket): void;
  onClose(): void;
  busy?: boolean;
  error?: string;
  children?: ReactNode;
}

export default function TicketPicker({
  ticket,
  fits,
  onPick,
  busy,
  children,
  ...dialog
}: Props): ReactElement {
  const { t } = useTranslation(['thread', 'tickets', 'common']);
  const { text, setText, matches } = useOtherTickets(ticket, fits);
  return (
    <Dialog
      {...dialog}
      visible
      header={
        <SearchField
          label={t('tickets:list.search')}
          placeholder={t('tickets:list.searchPlaceholder')}
          maxLength={TICKET_LIMITS.searchLength}
          value={text}
          onChangeText={setText}
        />
      }
    >
      {children}
      {matches.items.map(other => (
        <ChoiceRow
          key={other.id}
          {...STATUS_LOOKS[other.status]}
          label={`${ticketLabel(other)} ${other.title}`}
          detail={`${other.serial} · ${t(`common:status.${other.status}`)}`}
          disabled={busy}
          onPress={() => onPick(other)}
        />
      ))}
      <ListEnd
        matches={matches}
        whyEmpty={t(text.trim() ? 'picker.noneFound' : 'picker.noneOpen')}
      />
    </Dialog>
  );
}
