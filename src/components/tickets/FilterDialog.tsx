import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import CustomerSelect from '@components/machines/CustomerSelect';
import MachineSelect from '@components/machines/MachineSelect';
import { PRIORITIES } from '@models/sla/SlaPolicy';
import { TICKET_STATUSES } from '@models/tickets/TicketStatus';
import { Button, Dialog, glyphs, SelectField } from '@ui';
import {
  NOBODY,
  personOrNull,
  useAssigneeChoices,
} from '@viewmodels/tickets/PeopleViewModel';
import type { QueueFilters } from '@viewmodels/tickets/TicketFiltersViewModel';
import { PRIORITY_LOOKS, STATUS_LOOKS } from './ticketLooks';

const ANY = '_any';

const unlessAny = <Value extends string>(
  value: Value | typeof ANY,
): Value | undefined => (value === ANY ? undefined : value);

export default function FilterDialog({
  filters,
}: {
  filters: QueueFilters;
}): ReactElement {
  const { t } = useTranslation('tickets');
  const close = (): void => filters.setIsOpen(false);
  return (
    <Dialog
      visible={filters.isOpen}
      title={t('filter.title')}
      onClose={close}
      cancelLabel={null}
      action={{ label: t('filter.show'), onPress: close }}
      footer={
        <Button
          variant="link"
          label={t('filter.clear')}
          disabled={filters.applied.length === 0}
          onPress={filters.clear}
        />
      }
    >
      <Fields {...filters} />
    </Dialog>
  );
}

function Fields({ values, change, isForStaff }: QueueFilters): ReactElement {
  const { t } = useTranslation(['tickets', 'common']);
  const assignees = useAssigneeChoices();
  const any = { value: ANY, label: t('filter.any'), icon: 'asterisk' } as const;
  const record = (field: 'machineId' | 'customerId') => ({
    placeholder: any.label,
    value: values[field],
    onChange: (id: string) => change({ [field]: id }),
    onClear: () => change({ [field]: undefined }),
  });
  return (
    <>
      <SelectField
        label={t('filter.status')}
        icon="list-status"
        options={[
          any,
          ...TICKET_STATUSES.map(value => ({
            ...STATUS_LOOKS[value],
            value,
            label: t(`common:status.${value}`),
          })),
        ]}
        value={values.status ?? ANY}
        onChange={status => change({ status: unlessAny(status) })}
      />
      <SelectField
        label={t('filter.priority')}
        icon="flag-outline"
        options={[
          any,
          ...PRIORITIES.map(value => ({
            ...PRIORITY_LOOKS[value],
            value,
            label: t(`common:priority.${value}`),
          })),
        ]}
        value={values.priority ?? ANY}
        onChange={priority => change({ priority: unlessAny(priority) })}
      />
      {isForStaff && <CustomerSelect existingOnly {...record('customerId')} />}
      <MachineSelect customerId={values.customerId} {...record('machineId')} />
      {isForStaff && (
        <SelectField
          label={t('filter.assigneeId')}
          icon={glyphs.person}
          options={[{ value: ANY, label: any.label }, ...assignees]}
          value={values.assigneeId === null ? NOBODY : values.assigneeId ?? ANY}
          onChange={id =>
            change({ assigneeId: unlessAny(id) && personOrNull(id) })
          }
        />
      )}
    </>
  );
}
