import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import StatusPicker from '@components/common/StatusPicker';
import { STATUS_LOOKS } from '@components/tickets/ticketLooks';
import type { TicketStatus } from '@models/tickets/TicketStatus';

interface Props {
  status: TicketStatus;
  busy?: boolean;
  onPress?: () => void;
}

export default function StatusButton({
  status,
  ...picker
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <StatusPicker
      {...picker}
      {...STATUS_LOOKS[status]}
      testID="ticket-status"
      label={t(`status.${status}`)}
    />
  );
}
