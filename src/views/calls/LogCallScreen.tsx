import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import CallDetailFields from '@components/calls/CallDetailFields';
import CallTicketFields from '@components/calls/CallTicketFields';
import AbsentRecord from '@components/common/AbsentRecord';
import ConnectionBanner from '@components/common/ConnectionBanner';
import LeaveDialog from '@components/common/LeaveDialog';
import { type Ticket, ticketLabel, tickets } from '@models/tickets/Ticket';
import { useNavigator, useParams } from '@navigation/hooks';
import { DetailFrame, FormFrame, type FrameProps, glyphs } from '@ui';
import { useLogCallForm } from '@viewmodels/calls/LogCallViewModel';
import { useRecord } from '@viewmodels/common/LiveViewModel';

export default function LogCallScreen(): ReactElement {
  const { t } = useTranslation('calls');
  const { ticketId } = useParams<'LogCall'>();
  const { record: ticket, phase, retry } = useRecord(tickets, ticketId);
  const frame = {
    title: t('log.title'),
    onBack: useNavigator().goBack,
    banner: <ConnectionBanner />,
  };
  return ticketId && !ticket ? (
    <DetailFrame {...frame}>
      <AbsentRecord phase={phase} retry={retry} />
    </DetailFrame>
  ) : (
    <CallForm {...frame} ticket={ticket} />
  );
}

function CallForm({
  ticket,
  ...frame
}: FrameProps & { ticket: Ticket | null }): ReactElement {
  const { t } = useTranslation('calls');
  const form = useLogCallForm(ticket);
  const context = ticket && [
    { icon: glyphs.ticket, label: ticketLabel(ticket) },
    { icon: glyphs.serial, label: ticket.serial },
  ];
  return (
    <FormFrame
      {...frame}
      context={context ?? undefined}
      error={form.error}
      submit={{
        label: t('log.submit'),
        busy: form.busy,
        onPress: form.submitForm,
      }}
    >
      {!ticket && <CallTicketFields {...form} />}
      <CallDetailFields {...form} />
      <LeaveDialog guard={form.guard} />
    </FormFrame>
  );
}
