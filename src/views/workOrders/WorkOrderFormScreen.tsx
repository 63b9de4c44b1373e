import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import ConnectionBanner from '@components/common/ConnectionBanner';
import LeaveDialog from '@components/common/LeaveDialog';
import MachineSelect from '@components/machines/MachineSelect';
import FormAssignee from '@components/tickets/FormAssignee';
import WorkFields from '@components/workOrders/WorkFields';
import { ticketLabel } from '@models/tickets/Ticket';
import { FormCard, FormDate, FormFrame, glyphs } from '@ui';
import { useWorkOrderForm } from '@viewmodels/workOrders/WorkOrderFormViewModel';

export default function WorkOrderFormScreen(): ReactElement {
  const { t } = useTranslation('workOrders');
  const { control, ticket, guard, submit, busy, error, goBack } =
    useWorkOrderForm();
  const { field, fieldState } = useController({ control, name: 'machineId' });
  return (
    <FormFrame
      title={t('form.new')}
      onBack={goBack}
      banner={<ConnectionBanner />}
      context={
        ticket
          ? [
              {
                icon: glyphs.ticket,
                label: `${ticketLabel(ticket)} ${ticket.title}`,
              },
            ]
          : []
      }
      submit={{ label: t('form.create'), onPress: submit, busy }}
      error={error}
    >
      <FormCard>
        <MachineSelect
          required
          disabled={ticket !== null}
          value={field.value}
          onChange={field.onChange}
          error={fieldState.error?.message}
        />
        <FormDate
          required
          control={control}
          name="dueDate"
          label={t('dueAt')}
        />
        <FormAssignee
          control={control}
          name="assigneeId"
          icon={glyphs.person}
          label={t('assignee')}
        />
      </FormCard>
      <WorkFields control={control} hint={t('visibleToCustomer')} />
      <LeaveDialog guard={guard} />
    </FormFrame>
  );
}
