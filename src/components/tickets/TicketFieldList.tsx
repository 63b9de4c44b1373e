import type { ReactElement } from 'react';
import { useController, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import RequesterSelect from '@components/contacts/RequesterSelect';
import MachineSelect from '@components/machines/MachineSelect';
import AttachmentField from '@components/media/AttachmentField';
import { PRIORITIES } from '@models/sla/SlaPolicy';
import { FormChips, FormText } from '@ui';
import type { NewTicket } from '@viewmodels/tickets/NewTicketViewModel';
import { NOBODY, personOrNull } from '@viewmodels/tickets/PeopleViewModel';
import OpenTicketHint from './OpenTicketHint';

/** Sensors and the ERP open their tickets themselves. */
const CHANNELS_BY_HAND = ['app', 'phone', 'email'] as const;

export default function TicketFieldList({
  form,
}: {
  form: NewTicket;
}): ReactElement {
  const { t } = useTranslation(['tickets', 'common']);
  const { control, chooseMachine } = form;
  const [machineId, priority = 'normal'] = useWatch({
    control,
    name: ['machineId', 'priority'],
  });
  const { errors } = useFormState({ control });
  return (
    <>
      {chooseMachine && (
        <MachineSelect
          required
          value={machineId}
          onChange={chooseMachine}
          error={errors.machineId && t('form.chooseMachine')}
        />
      )}
      {!!machineId && (
        <OpenTicketHint machineId={machineId} ownId={form.ticketId} />
      )}
      <FormText
        required
        control={control}
        name="title"
        label={t('form.title')}
        placeholder={t('form.titlePlaceholder')}
        autoFocus={!chooseMachine && !form.discardDraft}
      />
      <FormText
        multiline
        control={control}
        name="description"
        label={t('form.description')}
        placeholder={t('form.descriptionPlaceholder')}
        minLines={3}
      />
      <AttachmentField label={t('form.attachments')} picker={form.picker} />
      <FormChips
        control={control}
        name="priority"
        label={t('form.priority')}
        hint={t(`form.priorityHint.${priority}`)}
        options={PRIORITIES.map(value => ({
          value,
          label: t(`common:priority.${value}`),
        }))}
      />
      {form.isForStaff && <IntakeFields {...form} />}
    </>
  );
}

/** How the request reached the desk, and from whom. */
function IntakeFields({ control, machine }: NewTicket): ReactElement {
  const { t } = useTranslation(['tickets', 'common']);
  const { field } = useController({ control, name: 'requesterId' });
  return (
    <>
      <FormChips
        control={control}
        name="channel"
        label={t('form.channel')}
        options={CHANNELS_BY_HAND.map(value => ({
          value,
          label: t(`common:channel.${value}`),
        }))}
      />
      {!!machine?.customerId && (
        <RequesterSelect
          customerId={machine.customerId}
          defaultOption={{ value: NOBODY, label: t('form.ownRequest') }}
          value={field.value ?? NOBODY}
          onChange={id => field.onChange(personOrNull(id))}
        />
      )}
    </>
  );
}
