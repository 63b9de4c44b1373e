import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Alarm } from '@models/telemetry/Alarm';
import { Button, glyphs } from '@ui';
import type { AlarmActions } from '@viewmodels/telemetry/AlarmsViewModel';

interface Props {
  alarm: Alarm;
  actions: AlarmActions;
  compact?: boolean;
}

/** Opens the alarm's ticket, or asks `AlarmTicketDialog` to create it. */
export default function AlarmTicketButton({
  alarm,
  actions,
  compact,
}: Props): ReactElement {
  const { t } = useTranslation('telemetry');
  const { ticketId, status } = alarm;
  return ticketId ? (
    <Button
      compact={compact}
      variant="quiet"
      icon={glyphs.ticket}
      label={t('alarm.openTicket')}
      onPress={() => actions.openTicket(ticketId)}
    />
  ) : (
    <Button
      compact={compact}
      variant={status === 'active' ? 'primary' : 'outline'}
      icon={glyphs.add}
      label={t('alarm.createTicket')}
      onPress={() => actions.requestTicket(alarm)}
    />
  );
}
