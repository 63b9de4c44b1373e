import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import RequesterSelect from '@components/contacts/RequesterSelect';
import MachineSelect from '@components/machines/MachineSelect';
import { PRIORITIES } from '@models/sla/SlaPolicy';
import { ticketLabel } from '@models/tickets/Ticket';
import { FormCard, FormChips, FormText, glyphs, SelectField } from '@ui';
import type { LogCallForm } from '@viewmodels/calls/LogCallViewModel';

/** No ticket id contains an underscore. */
const NEW_TICKET_OPTION = '_new';

/** Selects the machine, and one of its open tickets or a new one. */
export default function CallTicketFields(form: LogCallForm): ReactElement {
  const { t } = useTranslation(['calls', 'tickets']);
  const { machineId, ticketId, openTickets } = form;
  const hasLoadFailed = ['error', 'offline'].includes(openTickets.phase);
  return (
    <FormCard icon={glyphs.ticket} title={t('log.ticketHeading')}>
      <MachineSelect
        required
        value={machineId}
        onChange={form.selectMachine}
        error={form.hasMachineError ? t('tickets:form.chooseMachine') : null}
      />
      {!!machineId && (
        <SelectField
          label={t('log.ticket')}
          hint={
            hasLoadFailed
              ? t('log.ticketsFailed')
              : t('log.openTicketCount', { count: openTickets.items.length })
          }
          options={[
            { value: NEW_TICKET_OPTION, label: t('log.newTicket') },
            ...openTickets.items.map(ticket => ({
              value: ticket.id,
              label: `${ticketLabel(ticket)} ${ticket.title}`,
            })),
          ]}
          value={ticketId ?? NEW_TICKET_OPTION}
          onChange={id =>
            form.selectTicket(id === NEW_TICKET_OPTION ? null : id)
          }
        />
      )}
      {!ticketId && <NewTicketFields {...form} />}
    </FormCard>
  );
}

function NewTicketFields({ control, customerId }: LogCallForm): ReactElement {
  const { t } = useTranslation(['tickets', 'common']);
  const { field: requester } = useController({ control, name: 'requesterId' });
  const priorityOptions = PRIORITIES.map(value => ({
    value,
    label: t(`common:priority.${value}`),
  }));
  return (
    <>
      {!!customerId && (
        <RequesterSelect
          customerId={customerId}
          value={requester.value ?? null}
          onChange={requester.onChange}
        />
      )}
      <FormText
        required
        control={control}
        name="title"
        label={t('form.title')}
      />
      <FormChips
        control={control}
        name="priority"
        label={t('form.priority')}
        options={priorityOptions}
      />
    </>
  );
}
