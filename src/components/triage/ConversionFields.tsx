import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import RequesterSelect from '@components/contacts/RequesterSelect';
import MachineSelect from '@components/machines/MachineSelect';
import { PRIORITIES } from '@models/sla/SlaPolicy';
import type { TriageItem } from '@models/triage/TriageItem';
import { FormCard, FormChips, FormText, glyphs } from '@ui';
import { NOBODY, personOrNull } from '@viewmodels/tickets/PeopleViewModel';
import type { Conversion } from '@viewmodels/triage/TriageItemViewModel';
import { useNewContactHint } from '@viewmodels/triage/TriageSenderViewModel';

interface Props {
  item: TriageItem;
  conversion: Conversion;
}

export default function ConversionFields({
  item,
  conversion: { control, customerId, senderStatus, selectMachine },
}: Props): ReactElement {
  const { t } = useTranslation(['triage', 'tickets', 'common']);
  const machine = useController({ control, name: 'machineId' });
  const requester = useController({ control, name: 'requesterId' }).field;
  const senderValue = {
    known: item.senderId,
    newContact: NOBODY,
    unrelated: null,
  }[senderStatus];
  const senderName = item.mail?.from?.name || item.mail?.from?.address;
  const newContactHint = useNewContactHint(item, customerId);
  const createsContact = senderStatus === 'newContact' && !requester.value;
  return (
    <FormCard
      icon={glyphs.ticket}
      title={t('convert.title')}
      hint={t('convert.hint')}
    >
      <MachineSelect
        required
        customerId={item.customerId ?? undefined}
        value={machine.field.value}
        onChange={selectMachine}
        error={machine.fieldState.error && t('tickets:form.chooseMachine')}
      />
      {!!customerId && (
        <RequesterSelect
          customerId={customerId}
          value={requester.value ?? senderValue}
          onChange={value => requester.onChange(personOrNull(value))}
          defaultOption={
            senderStatus === 'newContact' && senderName
              ? { value: NOBODY, label: senderName }
              : undefined
          }
          hint={
            createsContact ? newContactHint : t('tickets:form.requesterHint')
          }
        />
      )}
      <FormText
        required
        control={control}
        name="title"
        label={t('tickets:form.title')}
      />
      <FormChips
        control={control}
        name="priority"
        label={t('tickets:form.priority')}
        options={PRIORITIES.map(value => ({
          value,
          label: t(`common:priority.${value}`),
        }))}
      />
    </FormCard>
  );
}
