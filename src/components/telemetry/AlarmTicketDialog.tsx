import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PRIORITIES } from '@models/sla/SlaPolicy';
import { ChipsField, ConfirmDialog, glyphs } from '@ui';
import type { AlarmActions } from '@viewmodels/telemetry/AlarmsViewModel';

export default function AlarmTicketDialog({
  actions,
}: {
  actions: AlarmActions;
}): ReactElement | null {
  const { t } = useTranslation(['telemetry', 'common']);
  const { pending, request, dialog } = actions.ticketCreation;
  return (
    pending && (
      <ConfirmDialog
        {...dialog}
        icon={glyphs.ticket}
        title={t('alarm.createTicket')}
        message={t('alarm.ticketHint')}
        confirmLabel={t('alarm.confirmTicket')}
      >
        <ChipsField
          label={t('limit.priority')}
          options={PRIORITIES.map(value => ({
            value,
            label: t(`common:priority.${value}`),
          }))}
          value={pending.priority}
          onChange={priority => request({ ...pending, priority })}
        />
      </ConfirmDialog>
    )
  );
}
